import {inflateSync} from 'node:zlib';
import fc from 'fast-check';
import {PNG} from 'pngjs';
import {concatBytes} from '../../utils/concatBytes';
import {encodeHeaderChunk, encodePngChunk, parsePng} from './pngChunks';
import {createPngStitcher} from './pngStitcher';

/** The signature and the IHDR chunk. */
const HEADER_END_OFFSET = 33;

/** `pattern` repeats over the RGBA bytes: a short one compresses well, a long one does not. */
function encodeSegment({width = 4, height = 3, pattern = [1, 2, 3], ...options} = {}) {
  const image = new PNG({width, height});
  image.data = Buffer.alloc(width * height * 4, Uint8Array.from(pattern));
  return PNG.sync.write(image, options);
}

function stitchSegments(segments) {
  const stitcher = createPngStitcher();
  segments.forEach(stitcher.addSegment);
  return Buffer.from(concatBytes(stitcher.finishImage().parts));
}

function insertChunk(png, chunk) {
  return concatBytes([png.subarray(0, HEADER_END_OFFSET), chunk, png.subarray(HEADER_END_OFFSET)]);
}

function decodePixels(png) {
  return PNG.sync.read(png).data;
}

const segmentOptions = fc.record({
  height: fc.integer({min: 1, max: 40}),
  pattern: fc.uint8Array({minLength: 1, maxLength: 3000, size: 'max'}),
  filterType: fc.integer({min: -1, max: 4}),
  deflateLevel: fc.integer({min: 0, max: 9}),
  deflateStrategy: fc.integer({min: 0, max: 4}),
});

const segmentLists = fc
  .tuple(
    fc.record({width: fc.integer({min: 1, max: 60}), colorType: fc.constantFrom(0, 2, 4, 6)}),
    fc.array(segmentOptions, {minLength: 1, maxLength: 4}),
  )
  .map(([format, options]) => options.map(option => encodeSegment({...format, ...option})));

test('stitched pixels equal those of the segments, for any filter, compression and color type', () => {
  fc.assert(
    fc.property(segmentLists, segments => {
      const pixels = decodePixels(stitchSegments(segments));

      expect(pixels.equals(Buffer.concat(segments.map(decodePixels)))).toBe(true);
    }),
    {numRuns: 200},
  );
});

test('zlib accepts the joined stream and its Adler-32 checksum', () => {
  fc.assert(
    fc.property(segmentLists, segments => {
      const {zlibStream} = parsePng(stitchSegments(segments));

      expect(() => inflateSync(zlibStream)).not.toThrow();
    }),
  );
});

test.each([0, 6])('joins segments of many deflate blocks at level %i', deflateLevel => {
  const [pattern] = fc.sample(fc.uint8Array({minLength: 40_001, maxLength: 40_001}), 1);
  const segment = encodeSegment({width: 300, height: 200, pattern, deflateLevel, filterType: 1});

  const pixels = decodePixels(stitchSegments([segment, segment]));

  expect(pixels.equals(Buffer.concat([segment, segment].map(decodePixels)))).toBe(true);
});

test('keeps the color chunks of the first segment', () => {
  const gammaChunk = encodePngChunk('gAMA', Uint8Array.of(0, 0, 0xb1, 0x8f));

  const png = stitchSegments([insertChunk(encodeSegment(), gammaChunk), encodeSegment()]);

  expect(PNG.sync.read(png).gamma).toBe(0.45455);
});

test('drops the iDOT chunk that iOS writes', () => {
  const segment = insertChunk(encodeSegment(), encodePngChunk('iDOT', new Uint8Array(28)));

  expect(stitchSegments([segment]).includes('iDOT')).toBe(false);
});

test.each([
  [{width: 5}, 'Segment width is 5, expected 4'],
  [{colorType: 2}, 'Segment colorType is 2, expected 6'],
])('rejects a second segment with %j', (options, expectedMessage) => {
  expect(() => stitchSegments([encodeSegment(), encodeSegment(options)])).toThrow(expectedMessage);
});

test('rejects a palette image', () => {
  const segment = encodeSegment();
  segment.set(encodeHeaderChunk({width: 4, height: 3, bitDepth: 8, colorType: 3}), 8);

  expect(() => stitchSegments([segment])).toThrow('PNG colorType 3 is not supported');
});

test('rejects an interlaced image', () => {
  const segment = encodeSegment();
  const interlaceOffset = 28;
  segment[interlaceOffset] = 1;

  expect(() => stitchSegments([segment])).toThrow('Interlaced PNG is not supported');
});

test('rejects a segment that is truncated at any length', () => {
  const segment = encodeSegment();

  for (let byteCount = 0; byteCount < segment.length; byteCount++) {
    expect(() => stitchSegments([segment.subarray(0, byteCount)])).toThrow(/PNG/);
  }
});

test('rejects image data whose deflate stream is cut short', () => {
  const segment = encodeSegment({width: 50, height: 50});
  const truncatedSegment = concatBytes([
    segment.subarray(0, HEADER_END_OFFSET),
    encodePngChunk('IDAT', parsePng(segment).zlibStream.subarray(0, -10)),
    encodePngChunk('IEND', new Uint8Array(0)),
  ]);

  expect(() => stitchSegments([truncatedSegment])).toThrow(/^Deflate stream/);
});
