import type {CoreContext} from '../core';
import {syncCompleted} from '../profile/profile.slice';
import {selectHasActiveRun} from '../recording/recording.slice';
import {saveAndCleanUpRuns} from '../runs/runs.cleanup';
import {selectStoredRuns, selectVisibleRun} from '../runs/runs.selectors';
import {uploadsStopped} from '../runs/runs.slice';
import {syncAccount} from './accountSync';
import {createRetrySchedule} from './retrySchedule';
import {createRunDownloader, type RunDownloader} from './runDownloader';
import {createRunUploader} from './runUploader';
import {startSyncListeners} from './sync.listeners';
import {selectOnlineUserId, selectRunSyncCounts} from './sync.selectors';
import {syncActivityChanged} from './sync.slice';
import {createSyncSession, type SyncSession} from './syncSession';

/** Keys of the retry schedule, whose other keys are run IDs. */
const ACCOUNT_KEY = 'account';
const DOWNLOADS_KEY = 'downloads';

export interface SyncEngine {
  /** Called once at launch. */
  start(): void;
  /**
   * Uploads and pulls now, failed runs included; samples then download in the background. Never
   * rejects.
   */
  syncNow(): Promise<void>;
  /** Fetches a run's samples ahead of the others. Rejects when offline or on a failure. */
  downloadRun(runId: string): Promise<void>;
  /** Resolves once no sync operation is in progress. */
  cancelSync(): Promise<void>;
}

interface Connection {
  session: SyncSession;
  downloader: RunDownloader;
  isDownloading: boolean;
}

/** Runs one pass at a time; requests that arrive during a pass share the next one. */
export function createSyncEngine(context: CoreContext): SyncEngine {
  const {services, dispatch, getState} = context;
  const retries = createRetrySchedule(services.clock, () => requestAutomaticPass(false));
  const uploadRuns = createRunUploader(retries);
  const activeTasks = new Set<Promise<unknown>>();
  let connection: Connection | null = null;
  let requestedPass: {retriesAll: boolean} | null = null;
  let activePasses: Promise<void> | null = null;

  function trackTask(task: Promise<void>) {
    const settledTask: Promise<unknown> = task
      .catch(() => undefined)
      .then(() => activeTasks.delete(settledTask));
    activeTasks.add(settledTask);
    return task;
  }

  /** Returns null when signed out or offline. */
  function getConnection() {
    const userId = selectOnlineUserId(getState());
    if (userId === null) {
      return null;
    }
    if (connection?.session.userId !== userId) {
      const session = createSyncSession(context, userId);
      connection = {session, downloader: createRunDownloader(session), isDownloading: false};
    }
    return connection;
  }

  async function cleanUpRuns() {
    if (getState().runs.pendingCleanups.length > 0) {
      // The cleanups stay pending, for the next pass or launch.
      await saveAndCleanUpRuns(context).catch(error =>
        services.crashReporter.recordError(error, 'run-cleanup'),
      );
    }
  }

  async function downloadInBackground(current: Connection) {
    current.isDownloading = true;
    dispatch(syncActivityChanged({isDownloading: true}));
    const isComplete = await current.downloader.downloadAllRuns();
    current.isDownloading = false;
    dispatch(syncActivityChanged({isDownloading: connection?.isDownloading ?? false}));
    if (isComplete) {
      retries.resetRetry(DOWNLOADS_KEY);
    } else if (!current.session.isCancelled()) {
      retries.recordFailures([DOWNLOADS_KEY]);
    }
  }

  async function syncAccountWithBackoff(session: SyncSession) {
    try {
      await syncAccount(session);
      retries.resetRetry(ACCOUNT_KEY);
      dispatch(syncActivityChanged({accountResult: 'synced'}));
      if (selectRunSyncCounts(getState()).unsyncedCount === 0) {
        dispatch(syncCompleted({wallTimeMs: services.clock.getWallTimeMs()}));
      }
    } catch (error) {
      if (!session.isCancelled()) {
        session.reportError(error, 'sync-account');
        const isExhausted = retries.recordFailures([ACCOUNT_KEY]).length > 0;
        dispatch(syncActivityChanged({accountResult: isExhausted ? 'failed' : 'retrying'}));
        // If the cause is a revoked sign-in, this ends sync and asks the user to sign in again. Its
        // own failure has the cause that was just reported.
        services.accountApi.refreshSession().catch(() => undefined);
      }
    }
  }

  async function runPass(current: Connection, retriesAll: boolean) {
    const {session} = current;
    await uploadRuns(session, retriesAll);
    await syncAccountWithBackoff(session);
    await cleanUpRuns();
    const hasDownloads = selectRunSyncCounts(getState()).undownloadedCount > 0;
    const isBusy = current.isDownloading || selectHasActiveRun(getState());
    if (hasDownloads && !isBusy && !session.isCancelled()) {
      void trackTask(downloadInBackground(current));
    }
  }

  async function runRequestedPasses() {
    try {
      while (requestedPass) {
        const {retriesAll} = requestedPass;
        const current = getConnection();
        requestedPass = null;
        if (current) {
          await runPass(current, retriesAll);
        }
      }
    } catch (error) {
      services.crashReporter.recordError(error, 'sync-pass');
    }
    activePasses = null;
    dispatch(syncActivityChanged({isSyncing: false}));
  }

  async function requestPass(retriesAll: boolean) {
    if (selectOnlineUserId(getState()) === null) {
      return;
    }
    requestedPass = {retriesAll: retriesAll || (requestedPass?.retriesAll ?? false)};
    // Starts after the current dispatch, so that changes made together share one pass.
    activePasses ??= trackTask(Promise.resolve().then(runRequestedPasses));
    dispatch(syncActivityChanged({isSyncing: true}));
    await activePasses;
  }

  /** A pass can occupy the JS thread and the storage queue, which a recording needs. */
  function requestAutomaticPass(retriesAll: boolean) {
    if (!selectHasActiveRun(getState())) {
      void requestPass(retriesAll);
    }
  }

  function cancelConnection() {
    connection?.session.cancelSession();
    connection = null;
    requestedPass = null;
    retries.resetAllRetries();
    dispatch(syncActivityChanged({accountResult: 'none'}));
  }

  function start() {
    // The process ended during these uploads.
    const interruptedRuns = selectStoredRuns(getState()).filter(run => run.syncState === 'syncing');
    dispatch(uploadsStopped({runIds: interruptedRuns.map(run => run.id), syncState: 'local'}));
    void trackTask(cleanUpRuns());
    startSyncListeners(context, {
      onAvailabilityChange() {
        cancelConnection();
        requestAutomaticPass(true);
      },
      onForeground: () => requestAutomaticPass(true),
      onLocalChange(editedRunId) {
        if (editedRunId) {
          retries.resetRetry(editedRunId);
        }
        requestAutomaticPass(false);
      },
    });
    requestAutomaticPass(true);
  }

  async function downloadRun(runId: string) {
    if (selectVisibleRun(getState(), runId)?.isDownloaded !== false) {
      return;
    }
    const current = getConnection();
    if (!current) {
      throw new Error(`Run ${runId} cannot be downloaded while offline or signed out`);
    }
    await trackTask(current.downloader.downloadRun(runId));
  }

  async function cancelSync() {
    cancelConnection();
    await Promise.all(activeTasks);
  }

  return {start, syncNow: () => requestPass(true), downloadRun, cancelSync};
}
