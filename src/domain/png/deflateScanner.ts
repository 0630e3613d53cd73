// Finds the block boundaries of a deflate stream (RFC 1951) without producing its output.

const BLOCK_TYPE = {stored: 0, fixed: 1, dynamic: 2};
const END_OF_BLOCK = 256;
const CODE_LENGTH_ORDER = [16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15];

/** Section 3.2.5: the number of extra bits after each literal/length and distance symbol. */
const LITERAL_EXTRA_BITS = Uint8Array.from({length: 288}, (_, symbol) =>
  symbol >= 265 && symbol < 285 ? (symbol - 261) >> 2 : 0,
);
const DISTANCE_EXTRA_BITS = Uint8Array.from({length: 32}, (_, symbol) =>
  Math.max(0, (symbol >> 1) - 1),
);

/** Section 3.2.6. */
const FIXED_LITERAL_LENGTHS = new Uint8Array(288).fill(8).fill(9, 144, 256).fill(7, 256, 280);
const FIXED_DISTANCE_LENGTHS = new Uint8Array(32).fill(5);

/**
 * Indexed by the next bits of the stream. An entry is `symbol << 5 | bitCount`, where `bitCount`
 * covers the code and its extra bits. 0 marks an unassigned code.
 */
type HuffmanTable = Uint16Array;
const SYMBOL_SHIFT = 5;
const BIT_COUNT_MASK = 0x1f;

export interface DeflateLayout {
  /** The bit offset of the last block's BFINAL flag. */
  finalFlagBit: number;
  /** The bit offset after the last block. */
  endBit: number;
  /** The first byte of the output; undefined if the output is empty. */
  firstByte: number | undefined;
}

function reverseBits(code: number, bitCount: number) {
  let reversed = 0;
  for (let index = 0; index < bitCount; index++) {
    reversed = (reversed << 1) | ((code >> index) & 1);
  }
  return reversed;
}

/** Section 3.2.2: codes are assigned in order of length, then of symbol. */
function buildHuffmanTable(codeLengths: Uint8Array, extraBits?: Uint8Array): HuffmanTable {
  const maxLength = Math.max(...codeLengths);
  const table = new Uint16Array(1 << maxLength);
  for (let length = 1, code = 0; length <= maxLength; length++, code <<= 1) {
    let symbol = codeLengths.indexOf(length);
    for (; symbol >= 0; symbol = codeLengths.indexOf(length, symbol + 1), code++) {
      const entry = (symbol << SYMBOL_SHIFT) | (length + (extraBits?.[symbol] ?? 0));
      for (let index = reverseBits(code, length); index < table.length; index += 1 << length) {
        table[index] = entry;
      }
    }
  }
  return table;
}

/** Throws if `bytes` is truncated or is not a deflate stream. */
export function scanDeflateStream(bytes: Uint8Array): DeflateLayout {
  const streamBitCount = bytes.length * 8;
  let position = 0;
  let firstByte: number | undefined;

  /** Returns at least the next 17 bits, the first of them lowest. */
  function peekBits() {
    const offset = position >>> 3;
    const word =
      (bytes[offset] ?? 0) | ((bytes[offset + 1] ?? 0) << 8) | ((bytes[offset + 2] ?? 0) << 16);
    return word >>> (position & 7);
  }

  function readBits(bitCount: number) {
    const value = peekBits() & ((1 << bitCount) - 1);
    position += bitCount;
    return value;
  }

  /** Also skips the symbol's extra bits, if the table includes them. */
  function readSymbol(table: HuffmanTable) {
    const entry = table[peekBits() & (table.length - 1)];
    if (!entry || position >= streamBitCount) {
      throw new Error(`Deflate stream has no valid code at bit ${position} of ${streamBitCount}`);
    }
    position += entry & BIT_COUNT_MASK;
    return entry >> SYMBOL_SHIFT;
  }

  /** Section 3.2.7. */
  function readCodeLengths() {
    const literalCount = readBits(5) + 257;
    const distanceCount = readBits(5) + 1;
    const lengthCodeLengths = new Uint8Array(CODE_LENGTH_ORDER.length);
    for (const symbol of CODE_LENGTH_ORDER.slice(0, readBits(4) + 4)) {
      lengthCodeLengths[symbol] = readBits(3);
    }
    const table = buildHuffmanTable(lengthCodeLengths);
    const lengths = new Uint8Array(literalCount + distanceCount);
    for (let index = 0; index < lengths.length;) {
      const symbol = readSymbol(table);
      if (symbol < 16) {
        lengths[index++] = symbol;
      } else if (symbol === 16) {
        const repeatCount = 3 + readBits(2);
        lengths.fill(lengths[index - 1] ?? 0, index, index + repeatCount);
        index += repeatCount;
      } else {
        index += symbol === 17 ? 3 + readBits(3) : 11 + readBits(7);
      }
    }
    return [lengths.subarray(0, literalCount), lengths.subarray(literalCount)] as const;
  }

  function skipCompressedBlock(literalLengths: Uint8Array, distanceLengths: Uint8Array) {
    const literalTable = buildHuffmanTable(literalLengths, LITERAL_EXTRA_BITS);
    const distanceTable = buildHuffmanTable(distanceLengths, DISTANCE_EXTRA_BITS);
    let symbol = readSymbol(literalTable);
    if (symbol < END_OF_BLOCK) {
      firstByte ??= symbol;
    }
    for (; symbol !== END_OF_BLOCK; symbol = readSymbol(literalTable)) {
      if (symbol > END_OF_BLOCK) {
        readSymbol(distanceTable);
      }
    }
  }

  function skipStoredBlock() {
    position = Math.ceil(position / 8) * 8;
    const byteCount = readBits(16);
    if ((byteCount ^ readBits(16)) !== 0xffff || position + byteCount * 8 > streamBitCount) {
      throw new Error(`Deflate stream has an invalid stored block length at bit ${position}`);
    }
    if (byteCount > 0) {
      firstByte ??= bytes[position / 8];
    }
    position += byteCount * 8;
  }

  for (;;) {
    const finalFlagBit = position;
    const isFinal = readBits(1) === 1;
    const blockType = readBits(2);
    if (blockType === BLOCK_TYPE.stored) {
      skipStoredBlock();
    } else if (blockType === BLOCK_TYPE.fixed) {
      skipCompressedBlock(FIXED_LITERAL_LENGTHS, FIXED_DISTANCE_LENGTHS);
    } else if (blockType === BLOCK_TYPE.dynamic) {
      skipCompressedBlock(...readCodeLengths());
    } else {
      throw new Error(`Deflate stream has the reserved block type at bit ${finalFlagBit}`);
    }
    if (isFinal) {
      return {finalFlagBit, endBit: position, firstByte};
    }
  }
}
