import type {AppThunk} from '../core';
import {removeAccountFeedback} from '../feedback/feedback.thunks';
import {calibrationsCleared} from '../pods/pods.slice';
import {selectHasActiveRun} from '../recording/recording.slice';
import {removeOrphanedRunData} from '../runs/runs.cleanup';
import {discardShareImage} from '../share/share.thunks';
import {clearDeletedAccount, clearSignedOutAccount} from '../sync/sync.thunks';
import {
  accountStatusChanged,
  deletionAborted,
  selectAccountStatus,
  selectUserId,
  signedOut,
} from './account.slice';

/**
 * After `failed`, the operation stays stored and `resumeAccountOperation` continues it.
 * `signInRequired`: the account was not deleted, because its session has ended.
 */
export type AccountOperationResult = 'done' | 'recording' | 'failed' | 'signInRequired';

function removeSharedFiles(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    await dispatch(discardShareImage());
    await services.media.files.removeOldFiles(0);
  };
}

/** Removes from the phone what the cloud also holds. The rest waits, hidden, for its account. */
export function clearAccountData(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {syncEngine}) => {
    await syncEngine.cancelSync();
    await Promise.all([
      dispatch(removeAccountFeedback({userId, keepQueued: true})),
      dispatch(clearSignedOutAccount(userId)),
    ]);
    await dispatch(removeSharedFiles());
  };
}

function eraseAccountData(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, core) => {
    dispatch(calibrationsCleared());
    await Promise.all([
      dispatch(removeAccountFeedback({userId, keepQueued: false})),
      dispatch(clearDeletedAccount(userId)),
    ]);
    await dispatch(removeSharedFiles());
    await core.removeArchivedState();
    await removeOrphanedRunData(core);
  };
}

function deleteCloudAccount(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services, syncEngine}) => {
    await syncEngine.cancelSync();
    const result = await services.accountApi.deleteAccount(userId);
    // A parallel attempt may have completed the whole deletion by now.
    const {account} = getState();
    if (account.userId === userId && account.status === 'deleting') {
      dispatch(result === 'deleted' ? accountStatusChanged('deleted') : deletionAborted());
    }
  };
}

/** Continues the sign-out or deletion that the account's status names. Every step can be repeated. */
export function resumeAccountOperation(): AppThunk<Promise<AccountOperationResult>> {
  return async (dispatch, getState, {services, saveState}) => {
    const userId = selectUserId(getState());
    try {
      await saveState();
      if (userId !== null && selectAccountStatus(getState()) === 'deleting') {
        await dispatch(deleteCloudAccount(userId));
      }
      const {status, userId: currentUserId} = getState().account;
      if (userId === null || userId !== currentUserId) {
        return 'done';
      }
      if (status !== 'deleted' && status !== 'signingOut') {
        return 'signInRequired';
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
      return 'signInRequired';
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
