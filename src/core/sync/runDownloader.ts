import {getChunkCount} from '../../domain/samples/samples';
import {selectVisibleRun, selectVisibleRuns} from '../runs/runs.selectors';
import {runsDownloaded} from '../runs/runs.slice';
import {createBatch, transferRuns} from './runBatches';
import {CHUNKS_PER_REQUEST, type SyncSession} from './syncSession';

/** Stops when the run is deleted: a write after its cleanup would stay in storage for good. */
async function fetchRunData(session: SyncSession, runId: string) {
  const {userId, chunkStore, summaryStore, sendRequest} = session;
  const getRun = () => selectVisibleRun(session.getState(), runId);

  const summaryText = await sendRequest(api => api.readSummaryText(userId, runId));
  const run = getRun();
  if (!run) {
    return;
  }
  if (summaryText !== null) {
    // Without a usable summary, the run opens by rebuilding one from its chunks.
    await summaryStore
      .writeSummaryText(run, summaryText)
      .catch(error => session.reportError(error, 'sync-summary'));
  }
  const chunkCount = getChunkCount(run.durationS);
  for (let startIndex = 0; startIndex < chunkCount; startIndex += CHUNKS_PER_REQUEST) {
    const endIndex = Math.min(chunkCount, startIndex + CHUNKS_PER_REQUEST);
    const chunks = await sendRequest(api => api.readChunks(userId, runId, startIndex, endIndex));
    if (!getRun()) {
      return;
    }
    await chunkStore.writeChunkBytes(runId, chunks);
  }
}

export function createRunDownloader(session: SyncSession) {
  /** By run ID. A finished fetch stays, because its row is updated only with the next batch. */
  const fetches = new Map<string, Promise<void>>();

  async function fetchOnce(runId: string) {
    const fetch = fetches.get(runId) ?? fetchRunData(session, runId);
    fetches.set(runId, fetch);
    try {
      await fetch;
    } catch (error) {
      fetches.delete(runId);
      throw error;
    }
  }

  async function downloadRun(runId: string) {
    try {
      await fetchOnce(runId);
    } catch (error) {
      session.reportError(error, 'sync-download');
      throw error;
    }
    session.dispatch(runsDownloaded([runId]));
  }

  /** Downloads newest first, also runs that are pulled meanwhile. Returns false if any failed. */
  async function downloadAllRuns() {
    const failedIds = new Set<string>();
    const listRunIds = () =>
      selectVisibleRuns(session.getState())
        .filter(run => !run.isDownloaded && !failedIds.has(run.id))
        .map(run => run.id);
    const batch = createBatch<string>(session, runIds => session.dispatch(runsDownloaded(runIds)));

    for (let runIds = listRunIds(); runIds.length > 0; runIds = listRunIds()) {
      const remainingIds = await transferRuns(session, runIds, 'sync-download', async runId => {
        await fetchOnce(runId);
        batch.addItem(runId);
      });
      batch.flushBatch();
      remainingIds.forEach(runId => failedIds.add(runId));
    }
    return failedIds.size === 0;
  }

  return {downloadRun, downloadAllRuns};
}

export type RunDownloader = ReturnType<typeof createRunDownloader>;
