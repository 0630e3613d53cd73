import type {AppThunk} from '../core';
import {removeAccountFeedback} from '../feedback/feedback.thunks';
import {calibrationsCleared} from '../pods/pods.slice';
import {selectHasActiveRun} from '../recording/recording.slice';
import {discardShareImage} from '../share/share.thunks';
import {clearDeletedAccount, clearSignedOutAccount} from '../sync/sync.thunks';
import {accountStatusChanged, selectAccountStatus, selectUserId, signedOut} from './account.slice';

/** After `failed`, the operation stays stored and `resumeAccountOperation` continues it. */
export type AccountOperationResult = 'done' | 'recording' | 'failed';

/** Removes from the phone what the cloud also holds. The rest waits, hidden, for its account. */
export function clearAccountData(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {syncEngine}) => {
    await syncEngine.cancelSync();
    await Promise.all([
      dispatch(removeAccountFeedback({userId, keepQueued: true})),
      dispatch(clearSignedOutAccount(userId)),
    ]);
  };
}

function eraseAccountData(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services, removeArchivedState}) => {
    dispatch(calibrationsCleared());
    await Promise.all([
      dispatch(removeAccountFeedback({userId, keepQueued: false})),
      dispatch(clearDeletedAccount(userId)),
    ]);
    await dispatch(discardShareImage());
    await removeArchivedState();
    await services.media.files.removeOldFiles(0);
  };
}

function deleteCloudAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services, syncEngine}) => {
    await syncEngine.cancelSync();
    await services.accountApi.deleteAccount();
    // A parallel attempt may have completed the whole deletion by now.
    if (selectAccountStatus(getState()) === 'deleting') {
      dispatch(accountStatusChanged('deleted'));
    }
  };
}

/** Continues the sign-out or deletion that the account's status names. Every step can be repeated. */
export function resumeAccountOperation(): AppThunk<Promise<AccountOperationResult>> {
  return async (dispatch, getState, {services, saveState}) => {
    const userId = selectUserId(getState());
    try {
      await saveState();
      if (selectAccountStatus(getState()) === 'deleting') {
        await dispatch(deleteCloudAccount());
      }
      const status = selectAccountStatus(getState());
      if (userId === null || (status !== 'deleted' && status !== 'signingOut')) {
        return 'done';
      }
      if (selectHasActiveRun(getState())) {
        return 'recording';
      }
      await dispatch(status === 'deleted' ? eraseAccountData(userId) : clearAccountData(userId));
      await services.accountApi.signOut();
      dispatch(signedOut());
      await saveState();
      return 'done';
    } catch (error) {
      services.crashReporter.recordError(error, 'account-operation');
      return 'failed';
    }
  };
}

function startAccountOperation(
  status: 'signingOut' | 'deleting',
): AppThunk<Promise<AccountOperationResult>> {
  return async (dispatch, getState) => {
    if (selectHasActiveRun(getState())) {
      return 'recording';
    }
    const currentStatus = selectAccountStatus(getState());
    if (status === 'deleting' && (currentStatus === 'revoked' || currentStatus === 'signingOut')) {
      return 'failed';
    }
    if (currentStatus === 'signedIn' || currentStatus === 'revoked') {
      dispatch(accountStatusChanged(status));
    }
    return dispatch(resumeAccountOperation());
  };
}

export function signOut() {
  return startAccountOperation('signingOut');
}

/** Needs a sign-in that is not revoked. Guest runs belong to no account, and stay. */
export function deleteAccount() {
  return startAccountOperation('deleting');
}
