import type {Run} from '../../domain/runs/run';
import {getChunkCount} from '../../domain/samples/samples';
import type {Changes, Chunk, CloudRun} from '../../services/firebase/sync';
import {selectStoredRuns} from '../runs/runs.selectors';
import {cloudRunsReceived, uploadsStarted, uploadsStopped} from '../runs/runs.slice';
import type {RetrySchedule} from './retrySchedule';
import {createBatch, transferRuns} from './runBatches';
import {mergeChanges} from './runPull';
import {CHUNKS_PER_REQUEST, type SyncSession} from './syncSession';

/** Leaves out a chunk that is lost or not valid base64: the rest of the run is worth keeping. */
async function readChunks(session: SyncSession, run: Run, startIndex: number, endIndex: number) {
  const chunks: Chunk[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    const bytes = await session.chunkStore.readChunkBytes(run.id, index);
    if (bytes) {
      chunks.push({index, bytes});
    }
  }
  return chunks;
}

/** A run uploads without its summary, which other phones can rebuild from the chunks. */
async function readSummaryText(session: SyncSession, run: Run) {
  try {
    return run.isDownloaded ? await session.summaryStore.readSummaryText(run) : null;
  } catch (error) {
    session.reportError(error, 'sync-summary');
    return null;
  }
}

function toCloudRun({userId, syncState, isDownloaded, deleted, ...cloudRun}: Run): CloudRun {
  return cloudRun;
}

export function createRunUploader(retries: RetrySchedule) {
  /** Outlasts a session, so that a long run makes progress on a network that drops. */
  const uploadedChunkCounts = new Map<string, number>();
  const getUploadKey = ({userId}: SyncSession, runId: string) => `${userId}/${runId}`;
  /** By run ID. Runs that keep timing out go last, so that they cannot hold up the others. */
  const attemptCounts = new Map<string, number>();
  const getAttemptCount = (runId: string) => attemptCounts.get(runId) ?? 0;

  async function uploadChunks(session: SyncSession, run: Run) {
    const {userId, getState, sendRequest} = session;
    const chunkCount = getChunkCount(run.durationS);
    let startIndex = uploadedChunkCounts.get(getUploadKey(session, run.id)) ?? 0;
    while (startIndex < chunkCount && !getState().runs.entities[run.id]?.deleted) {
      const endIndex = Math.min(chunkCount, startIndex + CHUNKS_PER_REQUEST);
      const chunks = await readChunks(session, run, startIndex, endIndex);
      await sendRequest(api => api.writeChunks(userId, run.id, chunks));
      uploadedChunkCounts.set(getUploadKey(session, run.id), endIndex);
      startIndex = endIndex;
    }
  }

  /** The run document goes last, so another phone never sees a run without its samples. */
  async function uploadRun(session: SyncSession, runId: string): Promise<Changes<CloudRun>> {
    const {userId, getState, sendRequest} = session;
    const {entities, cloudCopies} = getState().runs;
    if (entities[runId] && cloudCopies[runId] !== 'complete') {
      await uploadChunks(session, entities[runId]);
    }
    // The run can have been edited or deleted while its chunks were uploading.
    const run = getState().runs.entities[runId];
    if (!run) {
      return {rows: [], deletedIds: []};
    }
    if (run.deleted) {
      await sendRequest(api => api.deleteRun(userId, runId));
      return {rows: [], deletedIds: [runId]};
    }
    const summaryText = await readSummaryText(session, run);
    return sendRequest(api => api.writeRun(userId, toCloudRun(run), summaryText));
  }

  /** Returns the IDs of the runs that were not uploaded. */
  async function uploadAllRuns(session: SyncSession, runIds: string[]) {
    try {
      // A run's owner, and the fact that the cloud may hold a part of it, must survive a kill.
      await session.saveState();
    } catch {
      // The store has reported the failed write and shows it.
      return runIds;
    }
    const results = createBatch<Changes<CloudRun>>(session, changes =>
      session.dispatch(cloudRunsReceived({userId: session.userId, ...mergeChanges(changes)})),
    );
    const failedIds = await transferRuns(session, runIds, 'sync-upload', async runId => {
      attemptCounts.set(runId, getAttemptCount(runId) + 1);
      results.addItem(await uploadRun(session, runId));
      attemptCounts.delete(runId);
      uploadedChunkCounts.delete(getUploadKey(session, runId));
      retries.resetRetry(runId);
    });
    results.flushBatch();
    return failedIds;
  }

  /**
   * Uploads the account's unsynced runs, newest first. `retriesAll` includes those that have failed
   * or are waiting for a retry.
   */
  return async function uploadRuns(session: SyncSession, retriesAll: boolean) {
    const {userId, dispatch, getState} = session;
    const isDue = (run: Run) => run.syncState === 'local' && !retries.isWaiting(run.id);
    const runs = selectStoredRuns(getState()).filter(
      run => run.userId === userId && run.syncState !== 'synced' && (retriesAll || isDue(run)),
    );
    if (runs.length === 0) {
      return;
    }
    const runIds = runs.map(run => run.id);
    runIds.sort((first, second) => getAttemptCount(first) - getAttemptCount(second));
    dispatch(uploadsStarted(runIds));
    const remainingIds = await uploadAllRuns(session, runIds);
    if (!session.isCancelled()) {
      // A failed run gets one attempt and no new backoff, so that the result shows at once.
      const failedIds = new Set(runs.filter(run => run.syncState === 'failed').map(run => run.id));
      const exhaustedIds = [
        ...remainingIds.filter(id => failedIds.has(id)),
        ...retries.recordFailures(remainingIds.filter(id => !failedIds.has(id))),
      ];
      dispatch(uploadsStopped({runIds: exhaustedIds, syncState: 'failed'}));
    }
    dispatch(uploadsStopped({runIds, syncState: 'local'}));
  };
}
