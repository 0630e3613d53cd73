import {Deflate, Zip, ZipPassThrough} from 'fflate';
import {concatBytes} from '../../utils/concatBytes';

const DEFLATE_METHOD = 8;
/** With the default, MS-DOS, Info-ZIP's unzip garbles a name that is not ASCII. */
const UNIX_HOST = 3;
const REGULAR_FILE_MODE = 0o100644;
/** fflate writes no ZIP64 records, so a larger offset would wrap around. */
const MAX_ARCHIVE_BYTE_COUNT = 0xffffffff;

export class ArchiveTooLargeError extends Error {}

/**
 * fflate's `ZipDeflate` collects an entry's first 96 KB and then compresses them in one long call.
 * This entry compresses each input when it arrives.
 */
class DeflatedEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;
  override os = UNIX_HOST;
  override attrs = REGULAR_FILE_MODE << 16;
  private compressor = new Deflate({level: 1}, (output, isFinal) =>
    this.ondata(null, output, isFinal),
  );

  protected override process(bytes: Uint8Array, isFinal: boolean) {
    this.compressor.push(bytes, isFinal);
    if (!isFinal) {
      this.compressor.flush();
    }
  }
}

/** Encodes a ZIP archive piece by piece. The file is the results of all calls, in order. */
export function createZipEncoder(maxByteCount = MAX_ARCHIVE_BYTE_COUNT) {
  const output: Uint8Array[] = [];
  let byteCount = 0;
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    output.push(bytes);
  });

  function takeOutput() {
    const bytes = concatBytes(output.splice(0));
    byteCount += bytes.length;
    if (byteCount > maxByteCount) {
      throw new ArchiveTooLargeError(`The archive exceeds maxByteCount ${maxByteCount}`);
    }
    return bytes;
  }

  /** An entry must end before the next one starts. */
  function startEntry(fileName: string) {
    const entry = new DeflatedEntry(fileName);
    zip.add(entry);
    function encodeBytes(bytes: Uint8Array, isFinal = false) {
      entry.push(bytes, isFinal);
      return takeOutput();
    }
    return {encodeBytes, encodeEnd: () => encodeBytes(new Uint8Array(0), true)};
  }

  function encodeDirectory() {
    zip.end();
    return takeOutput();
  }

  return {startEntry, encodeDirectory};
}
