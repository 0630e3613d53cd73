import type {Clock} from '../../src/services/clock/clock';
import {concatBytes} from '../../src/utils/concatBytes';

export interface MemoryFile {
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Returns the URI of a file whose content is complete, such as an object URL in a browser. */
export type CreateUri = (file: MemoryFile) => string;

/** `TemporaryFiles` in memory. */
export function createMemoryFiles(clock: Clock, createUri?: CreateUri) {
  const entries = new Map<string, {fileName: string; parts: Uint8Array[]; createdAtMs: number}>();
  let createdCount = 0;

  function getEntry(uri: string) {
    const entry = entries.get(uri);
    if (!entry) {
      throw new Error(`No file exists at ${uri}`);
    }
    return entry;
  }

  function addEntry(fileName: string, parts: Uint8Array[], givenUri?: string) {
    const uri = givenUri ?? `memory:///${++createdCount}/${fileName}`;
    entries.set(uri, {fileName, parts, createdAtMs: clock.getWallTimeMs()});
    return uri;
  }

  function addFile(file: MemoryFile) {
    return addEntry(file.fileName, [file.bytes], createUri?.(file));
  }

  function readFile(uri: string): MemoryFile {
    const {fileName, parts} = getEntry(uri);
    return {fileName, bytes: concatBytes(parts)};
  }

  const files = {
    isDiskFull: false,
    addFile,
    readFile,
    listFileNames: () => [...entries.values()].map(({fileName}) => fileName),
    createFile: async (fileName: string) => addEntry(fileName, []),
    copyFile: async (uri: string) => addFile(readFile(uri)),
    async appendBytes(uri: string, bytes: Uint8Array) {
      if (files.isDiskFull) {
        throw new Error(`ENOSPC: no space left to write ${bytes.length} bytes to ${uri}`);
      }
      getEntry(uri).parts.push(bytes.slice());
    },
    removeFile: async (uri: string) => void entries.delete(uri),
    async removeOldFiles(minAgeMs: number) {
      for (const [uri, {createdAtMs}] of entries) {
        if (clock.getWallTimeMs() - createdAtMs >= minAgeMs) {
          entries.delete(uri);
        }
      }
    },
  };
  return files;
}
