import {fromByteArray, toByteArray} from 'base64-js';
import type {Run} from '../../domain/runs/run';
import {decodeChunk, encodeChunk} from '../../domain/samples/chunkCodec';
import {
  CHUNK_DURATION_S,
  copySamples,
  createSamples,
  getChunkCount,
  splitIntoChunks,
  type Samples,
} from '../../domain/samples/samples';
import type {CrashReporter} from '../../services/crashReporter/crashReporter';
import type {KeyValueStorage} from '../../services/storage/storage';

type StoredRun = Pick<Run, 'id' | 'durationS' | 'pods'>;

function getChunkKey(runId: string, chunkIndex: number) {
  return `run/${runId}/chunk/${chunkIndex}`;
}

/** Returns storage entries, so that a caller can write chunks atomically with other keys. */
export function createChunkEntries(runId: string, chunks: Samples[]): Record<string, string> {
  return Object.fromEntries(
    chunks.map(chunk => [
      getChunkKey(runId, chunk.startS / CHUNK_DURATION_S),
      fromByteArray(encodeChunk(chunk)),
    ]),
  );
}

export function listChunkKeys(run: Pick<Run, 'id' | 'durationS'>) {
  return Array.from({length: getChunkCount(run.durationS)}, (_, index) =>
    getChunkKey(run.id, index),
  );
}

export function createChunkStore(storage: KeyValueStorage, crashReporter: CrashReporter) {
  /** Returns null for a chunk that is absent or corrupt. Rejects if storage cannot be read. */
  async function readChunkAs<Result>(
    runId: string,
    chunkIndex: number,
    convertBytes: (bytes: Uint8Array) => Result,
  ): Promise<Result | null> {
    const key = getChunkKey(runId, chunkIndex);
    const text = (await storage.getMany([key]))[key];
    try {
      return typeof text === 'string' ? convertBytes(toByteArray(text)) : null;
    } catch (error) {
      crashReporter.recordError(error, 'chunk-decode');
      return null;
    }
  }

  function readChunkBytes(runId: string, chunkIndex: number) {
    return readChunkAs(runId, chunkIndex, bytes => bytes);
  }

  function readChunk(runId: string, chunkIndex: number) {
    return readChunkAs(runId, chunkIndex, decodeChunk);
  }

  /** Reads one chunk at a time, which keeps the JS thread responsive. A lost chunk is a gap. */
  async function readSamples(run: StoredRun): Promise<Samples> {
    const samples = createSamples(0, Math.ceil(run.durationS), run.pods.length);
    for (let chunkIndex = 0; chunkIndex < getChunkCount(run.durationS); chunkIndex++) {
      const chunk = await readChunk(run.id, chunkIndex);
      if (chunk) {
        copySamples(chunk, samples);
      }
    }
    return samples;
  }

  function writeChunkBytes(runId: string, chunks: {index: number; bytes: Uint8Array}[]) {
    const entries = chunks.map(({index, bytes}) => [
      getChunkKey(runId, index),
      fromByteArray(bytes),
    ]);
    return storage.setMany(Object.fromEntries(entries));
  }

  function writeSamples(runId: string, samples: Samples) {
    return storage.setMany(createChunkEntries(runId, splitIntoChunks(samples)));
  }

  function removeChunks(runs: StoredRun[]) {
    return storage.removeMany(runs.flatMap(listChunkKeys));
  }

  return {readChunkBytes, readChunk, readSamples, writeChunkBytes, writeSamples, removeChunks};
}

export type ChunkStore = ReturnType<typeof createChunkStore>;
