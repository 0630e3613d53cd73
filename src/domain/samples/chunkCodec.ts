import {readGaitField, writeGaitField} from '../gait/fixedPoint';
import {GAIT_FIELD_FORMATS} from '../gait/gaitFields';
import {computeAdler32} from '../../utils/adler32';
import {createSamples, type RoutePoint, type Samples} from './samples';

// The byte layout is specified in docs/storage.md.
const FORMAT_VERSION = 1;
const HEADER_BYTE_COUNT = 10;
const ROUTE_POINT_BYTE_COUNT = 12;
const CHECKSUM_BYTE_COUNT = 4;
const MAX_DISTANCE_MM = 0xffff;
const MAX_ACCURACY_M = 0xff;
const COORDINATE_SCALE = 1e7;

export class CorruptChunkError extends Error {}

function getByteCount(secondCount: number, podCount: number, routePointCount: number) {
  const columnCount = 1 + podCount * GAIT_FIELD_FORMATS.length;
  return (
    HEADER_BYTE_COUNT +
    2 * secondCount * columnCount +
    routePointCount * ROUTE_POINT_BYTE_COUNT +
    CHECKSUM_BYTE_COUNT
  );
}

function writeRoutePoint(view: DataView, offset: number, point: RoutePoint, startS: number) {
  view.setUint16(offset, point.tS - startS, true);
  view.setInt32(offset + 2, Math.round(point.lat * COORDINATE_SCALE), true);
  view.setInt32(offset + 6, Math.round(point.lon * COORDINATE_SCALE), true);
  view.setUint8(offset + 10, Math.min(MAX_ACCURACY_M, Math.round(point.accuracyM)));
  view.setUint8(offset + 11, Number(point.isSegmentStart));
}

function readRoutePoint(view: DataView, offset: number, startS: number): RoutePoint {
  return {
    tS: startS + view.getUint16(offset, true),
    lat: view.getInt32(offset + 2, true) / COORDINATE_SCALE,
    lon: view.getInt32(offset + 6, true) / COORDINATE_SCALE,
    accuracyM: view.getUint8(offset + 10),
    isSegmentStart: view.getUint8(offset + 11) === 1,
  };
}

/** Encodes the first `chunk.secondCount` values of each column. */
export function encodeChunk(chunk: Samples): Uint8Array {
  const {startS, secondCount, pods, route} = chunk;
  const bytes = new Uint8Array(getByteCount(secondCount, pods.length, route.length));
  const view = new DataView(bytes.buffer);
  view.setUint8(0, FORMAT_VERSION);
  view.setUint8(1, pods.length);
  view.setUint32(2, startS, true);
  view.setUint16(6, secondCount, true);
  view.setUint16(8, route.length, true);
  let offset = HEADER_BYTE_COUNT;

  // Each second takes over the rounding error of the previous one, so errors do not add up.
  let remainderMm = 0;
  for (let index = 0; index < secondCount; index++, offset += 2) {
    remainderMm += (chunk.distanceM[index] ?? 0) * 1000;
    const distanceMm = Math.max(0, Math.min(MAX_DISTANCE_MM, Math.round(remainderMm)));
    view.setUint16(offset, distanceMm, true);
    remainderMm -= distanceMm;
  }
  for (const columns of pods) {
    for (const format of GAIT_FIELD_FORMATS) {
      const column = columns[format.name];
      for (let index = 0; index < secondCount; index++, offset += 2) {
        writeGaitField(view, offset, format, column[index] ?? null);
      }
    }
  }
  for (const point of route) {
    writeRoutePoint(view, offset, point, startS);
    offset += ROUTE_POINT_BYTE_COUNT;
  }
  view.setUint32(offset, computeAdler32(bytes.subarray(0, offset)), true);
  return bytes;
}

function readHeader(bytes: Uint8Array, view: DataView) {
  const checksumOffset = bytes.length - CHECKSUM_BYTE_COUNT;
  if (checksumOffset < HEADER_BYTE_COUNT) {
    throw new CorruptChunkError(`Chunk of ${bytes.length} bytes is shorter than its header`);
  }
  if (view.getUint8(0) !== FORMAT_VERSION) {
    throw new CorruptChunkError(`Chunk version is ${view.getUint8(0)}, expected ${FORMAT_VERSION}`);
  }
  const podCount = view.getUint8(1);
  const secondCount = view.getUint16(6, true);
  const routePointCount = view.getUint16(8, true);
  const expectedByteCount = getByteCount(secondCount, podCount, routePointCount);
  if (bytes.length !== expectedByteCount) {
    throw new CorruptChunkError(`Chunk has ${bytes.length} bytes, expected ${expectedByteCount}`);
  }
  if (view.getUint32(checksumOffset, true) !== computeAdler32(bytes.subarray(0, checksumOffset))) {
    throw new CorruptChunkError('Chunk content does not match its Adler-32 checksum');
  }
  return {startS: view.getUint32(2, true), secondCount, podCount, routePointCount};
}

/** Throws `CorruptChunkError` unless `bytes` is an intact chunk of a known version. */
export function decodeChunk(bytes: Uint8Array): Samples {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const {startS, secondCount, podCount, routePointCount} = readHeader(bytes, view);
  const chunk = createSamples(startS, secondCount, podCount);
  let offset = HEADER_BYTE_COUNT;

  for (let index = 0; index < secondCount; index++, offset += 2) {
    chunk.distanceM[index] = view.getUint16(offset, true) / 1000;
  }
  for (const columns of chunk.pods) {
    for (const format of GAIT_FIELD_FORMATS) {
      const column = columns[format.name];
      for (let index = 0; index < secondCount; index++, offset += 2) {
        column[index] = readGaitField(view, offset, format) ?? NaN;
      }
    }
  }
  for (let index = 0; index < routePointCount; index++, offset += ROUTE_POINT_BYTE_COUNT) {
    chunk.route.push(readRoutePoint(view, offset, startS));
  }
  return chunk;
}
