import type {Core} from '../core';
import {selectHasActiveRun} from '../recording/recording.slice';
import {accountStatusChanged, selectAccountStatus} from './account.slice';
import {resumeAccountOperation} from './signOut.thunks';

/** Keeps the stored account in step with the Firebase session, and resumes what was interrupted. */
export function startAccountListeners({services, dispatch, getState, watchState}: Core) {
  const {accountApi, crashReporter} = services;

  function checkAccount() {
    const state = getState();
    const status = selectAccountStatus(state);
    const {isOnline, isForeground} = state.app;
    if (status === 'signedIn' && isOnline && isForeground) {
      accountApi.refreshSession().catch(error => crashReporter.recordError(error, 'session-check'));
    }
    const isResumable =
      status === 'signingOut' || status === 'deleted' || (status === 'deleting' && isOnline);
    if (isResumable && !selectHasActiveRun(state)) {
      void dispatch(resumeAccountOperation());
    }
  }

  function handleSessionChange(sessionUserId: string | null) {
    const {userId, status} = getState().account;
    if (sessionUserId === userId) {
      if (status === 'revoked') {
        dispatch(accountStatusChanged('signedIn'));
      }
    } else if (status === 'signedIn') {
      dispatch(accountStatusChanged('revoked'));
    }
  }

  accountApi.subscribeToSession(handleSessionChange);
  watchState(state => state.app.isOnline, checkAccount);
  watchState(state => state.app.isForeground, checkAccount);
  watchState(selectHasActiveRun, checkAccount);
  checkAccount();
}
