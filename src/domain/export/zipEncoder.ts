import {Deflate, Zip, ZipPassThrough} from 'fflate';
import {concatBytes} from '../../utils/concatBytes';

const DEFLATE_METHOD = 8;

/**
 * fflate's `Zip` keeps every entry until the archive ends, and its `ZipDeflate` keeps about 200 KB
 * of compressor state. This entry releases that state after its last bytes.
 */
class DeflatedEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;
  private compressor: Deflate | null = null;

  protected override process(bytes: Uint8Array, isFinal: boolean) {
    this.compressor ??= new Deflate({level: 1}, (output, isLast) =>
      this.ondata(null, output, isLast),
    );
    this.compressor.push(bytes, isFinal);
    if (isFinal) {
      this.compressor = null;
    }
  }
}

/** Encodes a ZIP archive piece by piece. The file is the results of all calls, in order. */
export function createZipEncoder() {
  const output: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    output.push(bytes);
  });
  const takeOutput = () => concatBytes(output.splice(0));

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
