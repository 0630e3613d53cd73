import type {SignInTarget} from '../../domain/account/signInInput';
import type {RequestCodeResponse} from '../../domain/account/signInProtocol';
import type {SignInResult} from '../../services/firebase/account';
import type {AppThunk} from '../core';
import {selectHasActiveRun} from '../recording/recording.slice';
import type {RootState} from '../rootReducer';
import {unsyncedRunsReleased} from '../runs/runs.slice';
import {settingsChanged} from '../settings/settings.slice';
import {unsyncedWorkoutsReleased} from '../workouts/workouts.slice';
import {selectHasPendingOperation, signedIn} from './account.slice';
import {clearAccountData} from './signOut.thunks';

/**
 * `recording`: the sign-in would hide the account whose run is being recorded. `operationPending`:
 * a sign-out or deletion has not finished.
 */
type SignInFailure = {status: 'unreachable' | 'offline' | 'recording' | 'operationPending'};

export type RequestCodeOutcome = RequestCodeResponse | SignInFailure;
export type SignInOutcome = SignInResult | SignInFailure;

function isSwitchDuringRun(state: RootState, target: SignInTarget) {
  const currentTarget = state.account.target;
  return selectHasActiveRun(state) && !!currentTarget && currentTarget.address !== target.address;
}

/** The request is tried even when the phone reports no network, since that report can lag. */
function callServer<Result>(
  target: SignInTarget,
  sendRequest: () => Promise<Result>,
): AppThunk<Promise<Result | SignInFailure>> {
  return async (_dispatch, getState, {services}) => {
    if (selectHasPendingOperation(getState())) {
      return {status: 'operationPending'};
    }
    if (isSwitchDuringRun(getState(), target)) {
      return {status: 'recording'};
    }
    try {
      return await sendRequest();
    } catch (error) {
      if (!getState().app.isOnline) {
        return {status: 'offline'};
      }
      services.crashReporter.recordError(error, 'sign-in');
      return {status: 'unreachable'};
    }
  };
}

export function requestSignInCode(target: SignInTarget): AppThunk<Promise<RequestCodeOutcome>> {
  return (dispatch, _getState, {services}) =>
    dispatch(callServer(target, () => services.accountApi.requestCode(target)));
}

export function signInWithCode(
  target: SignInTarget,
  code: string,
): AppThunk<Promise<SignInOutcome>> {
  return async (dispatch, getState, {services, saveState}) => {
    const outcome = await dispatch(
      callServer(target, () => services.accountApi.signInWithCode(target, code)),
    );
    if (outcome.status !== 'signedIn') {
      return outcome;
    }
    // The store shows a failed write and retries it, so neither write below fails the sign-in.
    const {userId: previousUserId, target: previousTarget} = getState().account;
    if (previousUserId !== null && previousUserId !== outcome.userId) {
      if (previousTarget?.address === target.address) {
        // The address has a new account, so the previous one was deleted and cannot sign in again.
        dispatch(unsyncedRunsReleased({userId: previousUserId}));
        dispatch(unsyncedWorkoutsReleased({userId: previousUserId}));
      }
      await dispatch(clearAccountData(previousUserId)).catch(() => undefined);
    }
    dispatch(signedIn({userId: outcome.userId, target}));
    dispatch(settingsChanged({hasSeenWelcome: true}));
    await saveState().catch(() => undefined);
    return outcome;
  };
}
