import {createSelector} from '@reduxjs/toolkit';
import type {SyncState} from '../../domain/runs/run';
import {selectSyncUserId, selectUserId} from '../account/account.slice';
import {selectHasActiveRun} from '../recording/recording.slice';
import type {RootState} from '../rootReducer';
import {selectStoredRuns} from '../runs/runs.selectors';

/**
 * `signedOut`: the account's sign-in has ended or is ending. `held`: automatic sync waits for the
 * end of a recording. `retrying`: an attempt failed and another is scheduled.
 */
export type SyncStatus =
  'guest' | 'signedOut' | 'offline' | 'syncing' | 'failed' | 'held' | 'retrying' | 'synced';

/** Null whenever no request may be sent. */
export function selectOnlineUserId(state: RootState) {
  return state.app.isOnline ? selectSyncUserId(state) : null;
}

/** The signed-in account's runs, with deletes that are not synced yet. */
export const selectRunSyncCounts = createSelector(
  [selectStoredRuns, selectUserId],
  (storedRuns, userId) => {
    const runs = storedRuns.filter(run => userId !== null && run.userId === userId);
    return {
      unsyncedCount: runs.filter(run => run.syncState !== 'synced').length,
      failedCount: runs.filter(run => run.syncState === 'failed').length,
      undownloadedCount: runs.filter(run => !run.isDownloaded && !run.deleted).length,
    };
  },
);

export function selectGuestWorkoutCount(state: RootState) {
  return Object.values(state.workouts.entities).filter(workout => workout.userId === null).length;
}

export function selectSyncStatus(state: RootState): SyncStatus {
  const {isSyncing, accountResult} = state.sync;
  const {unsyncedCount, failedCount} = selectRunSyncCounts(state);
  if (selectSyncUserId(state) === null) {
    return selectUserId(state) === null ? 'guest' : 'signedOut';
  }
  if (!state.app.isOnline) {
    return 'offline';
  }
  if (isSyncing) {
    return 'syncing';
  }
  if (failedCount > 0 || accountResult === 'failed') {
    return 'failed';
  }
  if (unsyncedCount === 0 && accountResult === 'synced') {
    return 'synced';
  }
  return selectHasActiveRun(state) ? 'held' : 'retrying';
}

/** The whole account's state, for `SyncIcon`. */
export function selectOverallSyncState(state: RootState): SyncState {
  const status = selectSyncStatus(state);
  return status === 'syncing' || status === 'failed' || status === 'synced' ? status : 'local';
}
