import {ServerUnavailableError, type SyncApi} from '../../services/firebase/sync';
import {createEmitter, type Unsubscribe} from '../../utils/emitter';
import type {CoreContext} from '../core';

export const REQUEST_TIMEOUT_MS = 60_000;
/** One hour of a run: about 280 KB with two pods and a route. */
export const CHUNKS_PER_REQUEST = 12;

class SyncCancelledError extends Error {
  message = 'Sync session was cancelled';
}

/**
 * Sync work for one account. `userId` is captured here, so a request never moves to the account
 * that signs in next. A cancelled session stays cancelled.
 */
export function createSyncSession(context: CoreContext, userId: string) {
  const {clock, crashReporter, syncApi} = context.services;
  const cancellations = createEmitter();
  const reportedErrors = new Set<string>();
  let isCancelled = false;

  /** Lite cannot abort a request, so one that timed out or was cancelled may still be applied. */
  function sendRequest<Result>(request: (api: SyncApi) => Promise<Result>): Promise<Result> {
    if (isCancelled) {
      return Promise.reject(new SyncCancelledError());
    }
    const cleanups: Unsubscribe[] = [];
    return new Promise<Result>((resolve, reject) => {
      const rejectWithTimeout = () =>
        reject(new ServerUnavailableError(`No response within ${REQUEST_TIMEOUT_MS} ms`));
      cleanups.push(
        cancellations.subscribe(() => reject(new SyncCancelledError())),
        clock.startTimer(rejectWithTimeout, REQUEST_TIMEOUT_MS),
      );
      request(syncApi).then(resolve, reject);
    }).finally(() => cleanups.forEach(cleanUp => cleanUp()));
  }

  /** Reports each distinct error once, since thousands of runs can fail for one reason. */
  function reportError(error: unknown, label: string) {
    const key = `${label}: ${String(error)}`;
    if (!(error instanceof SyncCancelledError) && !reportedErrors.has(key)) {
      reportedErrors.add(key);
      crashReporter.recordError(error, label);
    }
  }

  function cancelSession() {
    isCancelled = true;
    cancellations.emit();
  }

  return {
    ...context,
    userId,
    sendRequest,
    reportError,
    cancelSession,
    isCancelled: () => isCancelled,
  };
}

export type SyncSession = ReturnType<typeof createSyncSession>;
