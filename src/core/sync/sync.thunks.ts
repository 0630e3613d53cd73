import {selectUserId} from '../account/account.slice';
import type {AppThunk} from '../core';
import {unpairedCalibrationsRemoved} from '../pods/pods.slice';
import {profileCleared} from '../profile/profile.slice';
import {saveAndCleanUpRuns} from '../runs/runs.cleanup';
import {accountRunsRemoved, guestRunsAdopted} from '../runs/runs.slice';
import {accountWorkoutsRemoved, guestWorkoutsAdopted} from '../workouts/workouts.slice';

// Each thunk rejects if its change could not be stored yet; the write is then retried.

/** Gives the guest's runs and workouts to the signed-in account, which queues their upload. */
export function uploadGuestRuns(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {saveState}) => {
    const userId = selectUserId(getState());
    if (userId !== null) {
      dispatch(guestRunsAdopted({userId}));
      dispatch(guestWorkoutsAdopted({userId}));
      await saveState();
    }
  };
}

function clearAccount(userId: string, keepUnsynced: boolean): AppThunk<Promise<void>> {
  return (dispatch, _getState, core) => {
    dispatch(accountRunsRemoved({userId, keepUnsynced}));
    dispatch(accountWorkoutsRemoved({userId, keepUnsynced}));
    dispatch(profileCleared());
    // A paired pod keeps its calibration, without which this phone would measure wrongly.
    dispatch(unpairedCalibrationsRemoved());
    return saveAndCleanUpRuns(core);
  };
}

/** Keeps what is not synced, hidden, for the account's next sign-in. Call after `cancelSync`. */
export function clearSignedOutAccount(userId: string) {
  return clearAccount(userId, true);
}

/** Call after `cancelSync`. */
export function clearDeletedAccount(userId: string) {
  return clearAccount(userId, false);
}
