export const ADLER32_MODULUS = 65521;

/** The largest block whose sums fit a signed 32-bit integer before the modulo. */
const BLOCK_BYTE_COUNT = 3800;

/** The Adler-32 checksum of RFC 1950. */
export function computeAdler32(bytes: Uint8Array) {
  let lowSum = 1;
  let highSum = 0;
  for (let blockStart = 0; blockStart < bytes.length; blockStart += BLOCK_BYTE_COUNT) {
    const blockEnd = Math.min(bytes.length, blockStart + BLOCK_BYTE_COUNT);
    for (let index = blockStart; index < blockEnd; index++) {
      lowSum += bytes[index] ?? 0;
      highSum += lowSum;
    }
    lowSum %= ADLER32_MODULUS;
    highSum %= ADLER32_MODULUS;
  }
  return highSum * 0x10000 + lowSum;
}
