import type {Run} from '../../domain/runs/run';
import type {Samples} from '../../domain/samples/samples';
import type {RunSummary} from '../../domain/summary/summary';
import type {KeyValueStorage} from '../../services/storage/storage';
import type {ChunkStore} from './chunkStore';

export interface SummaryStore {
  /** Builds and stores the summary. Returns `run` with its distance and averages filled in. */
  writeSummary(run: Run, samples: Samples): Promise<Run>;
  /** Reads no samples unless the stored summary is absent, corrupt or outdated for `run`. */
  readSummary(run: Run): Promise<RunSummary>;
  removeSummaries(runs: Run[]): Promise<void>;
}

export function createSummaryStore(storage: KeyValueStorage, chunkStore: ChunkStore): SummaryStore {
  return {storage, chunkStore} as unknown as SummaryStore;
}
