import {ServerUnavailableError} from '../../services/firebase/sync';
import type {Unsubscribe} from '../../utils/emitter';
import type {SyncSession} from './syncSession';

const MAX_CONCURRENT_RUNS = 3;
/** After this many in a row, the remaining runs are not tried: each would wait for a timeout. */
const MAX_UNAVAILABLE_COUNT = 3;
const MIN_BATCH_INTERVAL_MS = 1000;
const BATCH_INTERVAL_PER_RUN_MS = 1;

/**
 * Collects results and hands them to `applyItems` together. Each change rewrites the whole runs
 * slice in storage, so the interval grows with the number of runs.
 */
export function createBatch<Item>(session: SyncSession, applyItems: (items: Item[]) => void) {
  const items: Item[] = [];
  let cancelTimer: Unsubscribe | undefined;

  function flushBatch() {
    cancelTimer?.();
    cancelTimer = undefined;
    if (items.length > 0) {
      applyItems(items.splice(0));
    }
  }

  function addItem(item: Item) {
    items.push(item);
    const runCount = session.getState().runs.ids.length;
    const intervalMs = Math.max(MIN_BATCH_INTERVAL_MS, runCount * BATCH_INTERVAL_PER_RUN_MS);
    cancelTimer ??= session.services.clock.startTimer(flushBatch, intervalMs);
  }

  return {addItem, flushBatch};
}

/**
 * Calls `transferRun` for a few runs at a time; one run's failure does not stop the others.
 * Returns the IDs that failed or were not tried.
 */
export async function transferRuns(
  session: SyncSession,
  runIds: string[],
  errorLabel: string,
  transferRun: (runId: string) => Promise<void>,
): Promise<string[]> {
  const remainingIds = new Set(runIds);
  const queue = runIds.values();
  let unavailableCount = 0;

  async function runWorker() {
    for (const runId of queue) {
      if (session.isCancelled() || unavailableCount >= MAX_UNAVAILABLE_COUNT) {
        return;
      }
      try {
        await transferRun(runId);
        remainingIds.delete(runId);
        unavailableCount = 0;
      } catch (error) {
        session.reportError(error, errorLabel);
        unavailableCount += Number(error instanceof ServerUnavailableError);
      }
    }
  }

  await Promise.all(Array.from({length: MAX_CONCURRENT_RUNS}, runWorker));
  return [...remainingIds];
}
