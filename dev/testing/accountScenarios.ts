import {selectAccountStatus} from '../../src/core/account/account.slice';
import {requestSignInCode, signInWithCode} from '../../src/core/account/signIn.thunks';
import {selectStoredRuns, selectVisibleRuns} from '../../src/core/runs/runs.selectors';
import {runsAdded} from '../../src/core/runs/runs.slice';
import type {SignInTarget} from '../../src/domain/account/signInInput';
import type {Run} from '../../src/domain/runs/run';
import {FAKE_CODE} from '../standIns/fakeAccountApi';
import {flushPromises} from '../standIns/simulatedClock';
import {buildRun} from './builders';
import type {TestCore} from './createTestCore';
import {pairTestPod} from './pairTestPod';

export const TARGET: SignInTarget = {channel: 'email', address: 'runner@example.com'};

export const getStatus = (core: TestCore) => selectAccountStatus(core.getState());
export const listVisibleRunIds = (core: TestCore) =>
  selectVisibleRuns(core.getState()).map(({id}) => id);
export const listStoredRunIds = (core: TestCore) =>
  selectStoredRuns(core.getState()).map(({id}) => id);

export async function signIn(core: TestCore, target = TARGET) {
  await core.dispatch(requestSignInCode(target));
  return core.dispatch(signInWithCode(target, FAKE_CODE));
}

/** Adds a row without samples to the current account. */
export function addRun(core: TestCore, id: string, overrides: Partial<Run> = {}) {
  const {userId} = core.getState().account;
  core.dispatch(runsAdded([buildRun({id, userId, syncState: 'synced', ...overrides})]));
}

export async function startRun(core: TestCore) {
  await pairTestPod(core);
  core.recording.startRun({mode: 'indoor', workout: null, isLocationUsed: false});
}

export async function reconnect({services}: TestCore) {
  services.network.setOnline(false);
  services.network.setOnline(true);
  await flushPromises();
}
