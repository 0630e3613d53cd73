import type {TemporaryFiles} from '../../services/media/media';

/** A receiving app may read a shared file long after the share sheet has closed. */
export const SHARED_FILE_LIFETIME_MS = 60 * 60 * 1000;
/** Bounds the work between two writes, each of which frees the JS thread. */
const WRITE_BYTE_COUNT = 16 * 1024;

/** Controls a long operation, which rejects soon after `signal` is aborted. */
export interface TaskControl {
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress(fraction: number): void;
}

export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

export function throwIfAborted(signal: AbortSignal) {
  if (signal.aborted) {
    throw new Error('The task was cancelled through its signal');
  }
}

/** Returns a writer that passes its input to `writeSlice` in small slices, until aborted. */
export function createSlicedWriter(writeSlice: WriteBytes, signal: AbortSignal): WriteBytes {
  return async bytes => {
    throwIfAborted(signal);
    for (let offset = 0; offset < bytes.length; offset += WRITE_BYTE_COUNT) {
      await writeSlice(bytes.subarray(offset, offset + WRITE_BYTE_COUNT));
      throwIfAborted(signal);
    }
  };
}

/** Returns the URI of a file with what `writeContent` wrote. Leaves no file if that rejects. */
export async function writeTemporaryFile(
  files: TemporaryFiles,
  fileName: string,
  signal: AbortSignal,
  writeContent: (writeBytes: WriteBytes) => Promise<void>,
) {
  await files.removeOldFiles(SHARED_FILE_LIFETIME_MS);
  const uri = await files.createFile(fileName);
  try {
    await writeContent(createSlicedWriter(bytes => files.appendBytes(uri, bytes), signal));
    return uri;
  } catch (error) {
    await files.removeFile(uri);
    throw error;
  }
}
