import fc from 'fast-check';
import {buildRun, buildRunPod, buildSamples} from '../../../dev/testing/builders';
import {GAIT_FIELD_FORMATS} from '../gait/gaitFields';
import {CorruptChunkError, decodeChunk, encodeChunk} from './chunkCodec';
import {createSamples} from './samples';

const valueArbitrary = ({scale, isSigned}) =>
  fc.oneof(
    fc.constant(NaN),
    fc
      .integer({min: isSigned ? -0x8000 : 0, max: isSigned ? 0x7ffe : 0xfffe})
      .map(rawValue => rawValue / scale),
  );

const chunkArbitrary = fc
  .tuple(fc.integer({min: 0, max: 575}), fc.integer({min: 1, max: 6}), fc.integer({min: 1, max: 2}))
  .chain(([chunkIndex, secondCount, podCount]) => {
    const startS = chunkIndex * 300;
    const columnArbitrary = (arbitrary, ArrayType) =>
      fc
        .array(arbitrary, {minLength: secondCount, maxLength: secondCount})
        .map(values => ArrayType.from(values));
    const columns = GAIT_FIELD_FORMATS.map(format => [
      format.name,
      columnArbitrary(valueArbitrary(format), Float32Array),
    ]);
    const point = fc.record({
      tS: fc.integer({min: startS, max: startS + secondCount - 1}),
      lat: fc.integer({min: -9e8, max: 9e8}).map(rawValue => rawValue / 1e7),
      lon: fc.integer({min: -18e8, max: 18e8}).map(rawValue => rawValue / 1e7),
      accuracyM: fc.integer({min: 0, max: 50}),
      isSegmentStart: fc.boolean(),
    });
    return fc.record({
      startS: fc.constant(startS),
      secondCount: fc.constant(secondCount),
      distanceM: columnArbitrary(
        fc.integer({min: 0, max: 0xffff}).map(millimeters => millimeters / 1000),
        Float64Array,
      ),
      pods: fc.array(fc.record(Object.fromEntries(columns)), {
        minLength: podCount,
        maxLength: podCount,
      }),
      route: fc.array(point, {maxLength: 3}),
    });
  });

test('decodes what it encoded', () => {
  fc.assert(
    fc.property(
      chunkArbitrary,
      chunk => void expect(decodeChunk(encodeChunk(chunk))).toEqual(chunk),
    ),
  );
});

test('rejects a chunk with any one byte changed', () => {
  fc.assert(
    fc.property(chunkArbitrary, fc.nat(), fc.integer({min: 1, max: 255}), (chunk, index, mask) => {
      const bytes = encodeChunk(chunk);
      bytes[index % bytes.length] ^= mask;

      expect(() => decodeChunk(bytes)).toThrow(CorruptChunkError);
    }),
  );
});

test('rejects a chunk cut at any length', () => {
  fc.assert(
    fc.property(chunkArbitrary, fc.nat(), (chunk, length) => {
      const bytes = encodeChunk(chunk);

      expect(() => decodeChunk(bytes.subarray(0, length % bytes.length))).toThrow(
        CorruptChunkError,
      );
    }),
  );
});

test('does not add up the rounding errors of distance', () => {
  const chunk = createSamples(0, 300, 1);
  chunk.distanceM.fill(3.0004);

  const {distanceM} = decodeChunk(encodeChunk(chunk));

  expect(distanceM.reduce((sum, secondM) => sum + secondM)).toBeCloseTo(900.12, 6);
});

test('takes 33 bytes per pod and second with two pods', () => {
  const chunk = buildSamples(
    buildRun({durationS: 300, pods: [buildRunPod('left'), buildRunPod('right')]}),
  );

  expect(encodeChunk(chunk)).toHaveLength(33 * 2 * 300 + 14);
});

test('keeps the byte layout of version 1', () => {
  const chunk = buildSamples(buildRun({durationS: 1}));
  chunk.route.push({tS: 0, lat: 45, lon: -10, accuracyM: 5, isSegmentStart: true});

  expect(Buffer.from(encodeChunk(chunk)).toString('hex')).toBe(
    '01010000000001000100a00fa00f4006dc05f00087008403280046004c04fa00bc023408c80020039001640000008074d21a001f0afa0501230c9230',
  );
});
