// Stacks PNG images by joining their deflate streams, so pixels are neither decoded nor held in
// memory. docs/sharing.md describes the steps.
import {unzlibSync, zlibSync} from 'fflate';
import {ADLER32_MODULUS} from '../../utils/adler32';
import {scanDeflateStream, type DeflateLayout} from './deflateScanner';
import {
  createDataView,
  encodeHeaderChunk,
  encodePngChunk,
  parsePng,
  PNG_SIGNATURE,
  type ParsedPng,
  type PngHeader,
} from './pngChunks';

const FILTER = {none: 0, sub: 1, up: 2, average: 3, paeth: 4};
/** Deflate with the largest window, 32 KB (RFC 1950). */
const ZLIB_HEADER = Uint8Array.of(0x78, 0x01);
const ADLER32_BYTE_COUNT = 4;
const BLOCK_HEADER_BIT_COUNT = 3;
/** The LEN and NLEN fields of a stored block without data. */
const EMPTY_BLOCK_LENGTHS = [0x00, 0x00, 0xff, 0xff];

/** Includes the row's filter byte. */
function getRowByteCount({width, bitsPerPixel}: ParsedPng) {
  return 1 + Math.ceil((width * bitsPerPixel) / 8);
}

function scanZlibStream(zlibStream: Uint8Array) {
  const deflateStream = zlibStream.subarray(ZLIB_HEADER.length, -ADLER32_BYTE_COUNT);
  const layout = scanDeflateStream(deflateStream);
  const checksumOffset = ZLIB_HEADER.length + Math.ceil(layout.endBit / 8);
  return {deflateStream, layout, adler32: createDataView(zlibStream).getUint32(checksumOffset)};
}

/**
 * The Up, Average and Paeth filters read the row above, which is all zeros for an image's first
 * row but not once that image is stacked. Returns a stream whose first row uses None or Sub.
 */
function refilterFirstRow(segment: ParsedPng) {
  const rowByteCount = getRowByteCount(segment);
  const rows = unzlibSync(segment.zlibStream, {out: new Uint8Array(rowByteCount * segment.height)});
  if (rows[0] === FILTER.average) {
    const pixelByteCount = Math.ceil(segment.bitsPerPixel / 8);
    for (let index = 1 + pixelByteCount; index < rowByteCount; index++) {
      rows[index] = (rows[index] ?? 0) + ((rows[index - pixelByteCount] ?? 0) >> 1);
    }
  }
  // Below a row of zeros, Up equals None and Paeth equals Sub.
  rows[0] = rows[0] === FILTER.paeth ? FILTER.sub : FILTER.none;
  return zlibSync(rows, {level: 3});
}

/** Clears the final-block flag and appends an empty stored block, which ends on a whole byte. */
function reopenDeflateStream(deflateStream: Uint8Array, {finalFlagBit, endBit}: DeflateLayout) {
  const lengthsOffset = Math.ceil((endBit + BLOCK_HEADER_BIT_COUNT) / 8);
  const bytes = new Uint8Array(lengthsOffset + EMPTY_BLOCK_LENGTHS.length);
  bytes.set(deflateStream.subarray(0, Math.ceil(endBit / 8)));
  const [flagOffset, endOffset] = [finalFlagBit >>> 3, endBit >>> 3];
  bytes[flagOffset] = (bytes[flagOffset] ?? 0) & ~(1 << (finalFlagBit & 7));
  // Zero bits after the end are the header of a stored block that is not final.
  bytes[endOffset] = (bytes[endOffset] ?? 0) & ((1 << (endBit & 7)) - 1);
  bytes.set(EMPTY_BLOCK_LENGTHS, lengthsOffset);
  return bytes;
}

/** The Adler-32 checksum of two byte sequences in a row, from the checksum of each. */
function combineAdler32(first: number, second: number, secondByteCount: number) {
  const carriedSum = (first & 0xffff) + ADLER32_MODULUS - 1;
  const lowSum = carriedSum + (second & 0xffff);
  const highSum = (first >>> 16) + (second >>> 16) + carriedSum * secondByteCount;
  return (highSum % ADLER32_MODULUS) * 0x10000 + (lowSum % ADLER32_MODULUS);
}

/** An empty final block, then the checksum. */
function encodeZlibTrailer(adler32: number) {
  const bytes = Uint8Array.of(0x01, ...EMPTY_BLOCK_LENGTHS, 0, 0, 0, 0);
  createDataView(bytes).setUint32(bytes.length - ADLER32_BYTE_COUNT, adler32);
  return bytes;
}

function assertSameFormat(segment: PngHeader, firstSegment: PngHeader) {
  for (const field of ['width', 'bitDepth', 'colorType'] as const) {
    if (segment[field] !== firstSegment[field]) {
      throw new Error(`Segment ${field} is ${segment[field]}, expected ${firstSegment[field]}`);
    }
  }
}

export function createPngStitcher() {
  const dataChunks: Uint8Array[] = [];
  let firstSegment: ParsedPng | undefined;
  let height = 0;
  let adler32 = 1;

  /** Adds `png` below the earlier segments. Throws if it is corrupt or its format differs. */
  function addSegment(png: Uint8Array) {
    const segment = parsePng(png);
    assertSameFormat(segment, firstSegment ?? segment);
    let stream = scanZlibStream(segment.zlibStream);
    const firstFilter = stream.layout.firstByte;
    if (firstSegment && firstFilter !== FILTER.none && firstFilter !== FILTER.sub) {
      stream = scanZlibStream(refilterFirstRow(segment));
    }
    const deflateBlocks = reopenDeflateStream(stream.deflateStream, stream.layout);
    dataChunks.push(encodePngChunk('IDAT', deflateBlocks));
    adler32 = combineAdler32(adler32, stream.adler32, getRowByteCount(segment) * segment.height);
    height += segment.height;
    firstSegment ??= segment;
  }

  /** Returns the stitched file as consecutive parts, none larger than a segment. */
  function finishImage() {
    if (!firstSegment) {
      throw new Error('finishImage needs at least one segment');
    }
    const parts = [
      PNG_SIGNATURE,
      encodeHeaderChunk({...firstSegment, height}),
      ...firstSegment.colorChunks,
      encodePngChunk('IDAT', ZLIB_HEADER),
      ...dataChunks,
      encodePngChunk('IDAT', encodeZlibTrailer(adler32)),
      encodePngChunk('IEND', new Uint8Array(0)),
    ];
    return {width: firstSegment.width, height, parts};
  }

  return {addSegment, finishImage};
}
