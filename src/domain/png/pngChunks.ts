import {strToU8} from 'fflate';
import {concatBytes} from '../../utils/concatBytes';

export const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

/** A chunk is its data length, type, data and CRC; each field but the data has 4 bytes. */
const CHUNK_OVERHEAD_BYTE_COUNT = 12;
const HEADER_BYTE_COUNT = 13;
/** Gray, RGB, gray with alpha, RGBA. Palette images (3) are absent: their palettes may differ. */
const CHANNEL_COUNT_BY_COLOR_TYPE: Record<number, number> = {0: 1, 2: 3, 4: 2, 6: 4};
/** Other ancillary chunks, such as Apple's `iDOT` offsets, would be wrong for a joined image. */
const COLOR_CHUNK_TYPES = ['cHRM', 'cICP', 'gAMA', 'iCCP', 'sBIT', 'sRGB', 'tRNS'];

const CRC_TABLE = Int32Array.from({length: 256}, (_, byte) => {
  let crc = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  }
  return crc;
});

export interface PngHeader {
  width: number;
  height: number;
  bitDepth: number;
  colorType: number;
}

export interface ParsedPng extends PngHeader {
  bitsPerPixel: number;
  /** Complete chunks, ready to be written again. */
  colorChunks: Uint8Array[];
  /** A copy of the data of all IDAT chunks. */
  zlibStream: Uint8Array;
}

export function createDataView(bytes: Uint8Array) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function computeCrc32(bytes: Uint8Array) {
  let crc = -1;
  for (let index = 0; index < bytes.length; index++) {
    crc = (CRC_TABLE[(crc ^ (bytes[index] ?? 0)) & 0xff] ?? 0) ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}

export function encodePngChunk(type: string, data: Uint8Array) {
  const chunk = new Uint8Array(CHUNK_OVERHEAD_BYTE_COUNT + data.length);
  const view = createDataView(chunk);
  view.setUint32(0, data.length);
  chunk.set(strToU8(type), 4);
  chunk.set(data, 8);
  view.setUint32(chunk.length - 4, computeCrc32(chunk.subarray(4, -4)));
  return chunk;
}

export function encodeHeaderChunk({width, height, bitDepth, colorType}: PngHeader) {
  const data = new Uint8Array(HEADER_BYTE_COUNT);
  const view = createDataView(data);
  view.setUint32(0, width);
  view.setUint32(4, height);
  view.setUint8(8, bitDepth);
  view.setUint8(9, colorType);
  return encodePngChunk('IHDR', data);
}

function listChunks(png: Uint8Array) {
  const chunks: {type: string; bytes: Uint8Array; data: Uint8Array}[] = [];
  const view = createDataView(png);
  for (let offset = PNG_SIGNATURE.length; offset + CHUNK_OVERHEAD_BYTE_COUNT <= png.length;) {
    const endOffset = offset + CHUNK_OVERHEAD_BYTE_COUNT + view.getUint32(offset);
    const bytes = png.subarray(offset, endOffset);
    const type = String.fromCharCode(...bytes.subarray(4, 8));
    if (type === 'IEND') {
      return chunks;
    }
    chunks.push({type, bytes, data: bytes.subarray(8, -4)});
    offset = endOffset;
  }
  throw new Error(`PNG of ${png.length} bytes ends before its IEND chunk`);
}

/** Throws unless `png` is a complete PNG without a palette or interlacing. */
export function parsePng(png: Uint8Array): ParsedPng {
  if (!PNG_SIGNATURE.every((byte, index) => png[index] === byte)) {
    throw new Error('Data does not start with the PNG signature');
  }
  const [header, ...chunks] = listChunks(png);
  if (header?.type !== 'IHDR' || header.data.length !== HEADER_BYTE_COUNT) {
    throw new Error('PNG does not start with a valid IHDR chunk');
  }
  const view = createDataView(header.data);
  const bitDepth = view.getUint8(8);
  const colorType = view.getUint8(9);
  const channelCount = CHANNEL_COUNT_BY_COLOR_TYPE[colorType];
  if (!channelCount) {
    throw new Error(`PNG colorType ${colorType} is not supported`);
  }
  if (view.getUint8(12) !== 0) {
    throw new Error('Interlaced PNG is not supported');
  }
  return {
    width: view.getUint32(0),
    height: view.getUint32(4),
    bitDepth,
    colorType,
    bitsPerPixel: bitDepth * channelCount,
    colorChunks: chunks
      .filter(({type}) => COLOR_CHUNK_TYPES.includes(type))
      .map(({bytes}) => bytes),
    zlibStream: concatBytes(chunks.filter(({type}) => type === 'IDAT').map(({data}) => data)),
  };
}
