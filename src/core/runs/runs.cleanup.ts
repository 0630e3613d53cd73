import type {CoreContext} from '../core';
import {selectHasActiveRun} from '../recording/recording.slice';
import {listChunkKeys} from './chunkStore';
import {cleanupsFinished} from './runs.slice';

/**
 * Stores the state, then removes the chunks and summaries of the runs that it no longer shows. In
 * this order a kill never leaves a visible run without its samples. Rejects if a write fails; the
 * cleanups then stay pending.
 */
export async function saveAndCleanUpRuns(context: CoreContext) {
  const {storage, summaryStore, getState, dispatch, saveState} = context;
  const savedCleanups = new Set(getState().runs.pendingCleanups);
  await saveState();
  const runs = getState().runs.pendingCleanups.filter(run => savedCleanups.has(run));
  if (runs.length > 0) {
    await Promise.all([
      storage.removeMany(runs.flatMap(listChunkKeys)),
      summaryStore.removeSummaries(runs),
    ]);
    dispatch(cleanupsFinished(runs.map(run => run.id)));
  }
}

/** Removes the chunks and summaries that have no row, as after the runs slice was archived. */
export async function removeOrphanedRunData({storage, getState}: CoreContext) {
  const keys = await storage.getAllKeys();
  // The run that is being recorded has chunks and no row yet.
  if (selectHasActiveRun(getState())) {
    return;
  }
  const {entities} = getState().runs;
  await storage.removeMany(
    keys.filter(key => {
      const [prefix, runId = ''] = key.split('/');
      return prefix === 'run' && !entities[runId];
    }),
  );
}
