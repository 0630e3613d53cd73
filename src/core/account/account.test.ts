import {FAKE_CODE, getFakeUserId} from '../../../dev/standIns/fakeAccountApi';
import {flushPromises} from '../../../dev/standIns/simulatedClock';
import {buildRun} from '../../../dev/testing/builders';
import {createTestCore, restartTestCore} from '../../../dev/testing/createTestCore';
import {pairTestPod} from '../../../dev/testing/pairTestPod';
import {createSignedInTestCore} from '../../../dev/testing/signInTestUser';
import {submitFeedback} from '../feedback/feedback.thunks';
import {selectStoredRuns, selectVisibleRuns} from '../runs/runs.selectors';
import {runsAdded} from '../runs/runs.slice';
import {selectAccountStatus, selectSyncUserId, selectUserId} from './account.slice';
import {requestSignInCode, signInWithCode} from './signIn.thunks';
import {deleteAccount, signOut} from './signOut.thunks';

const TARGET = {channel: 'email', address: 'runner@example.com'};
const OTHER_TARGET = {channel: 'email', address: 'other@example.com'};

const getStatus = core => selectAccountStatus(core.getState());
const listVisibleRunIds = core => selectVisibleRuns(core.getState()).map(({id}) => id);
const listStoredRunIds = core => selectStoredRuns(core.getState()).map(({id}) => id);

async function signIn(core, target = TARGET) {
  await core.dispatch(requestSignInCode(target));
  return core.dispatch(signInWithCode(target, FAKE_CODE));
}

function addRun(core, id, overrides = {}) {
  core.dispatch(
    runsAdded([buildRun({id, userId: core.userId, syncState: 'synced', ...overrides})]),
  );
}

async function startRun(core) {
  await pairTestPod(core);
  core.recording.startRun({mode: 'indoor', workout: null, isLocationUsed: false});
}

async function reconnect({services}) {
  services.network.setOnline(false);
  services.network.setOnline(true);
  await flushPromises();
}

async function createRevokedCore() {
  const core = await createSignedInTestCore();
  core.services.accountApi.revokeSession();
  await reconnect(core);
  return core;
}

describe('sign-in', () => {
  test('survives a restart', async () => {
    const core = await createTestCore();
    await signIn(core);

    const restartedCore = await restartTestCore(core, {accountApi: core.services.accountApi});

    expect(selectSyncUserId(restartedCore.getState())).toBe(getFakeUserId(TARGET.address));
  });

  test.each([
    [true, 'unreachable'],
    [false, 'offline'],
  ])('reports a failed request with isOnline %s as %s', async (isOnline, status) => {
    const core = await createTestCore();
    core.services.network.setOnline(isOnline);
    core.services.accountApi.faults.isUnreachable = true;

    expect(await core.dispatch(requestSignInCode(TARGET))).toEqual({status});
  });

  test('is kept when the session cannot be checked', async () => {
    const core = await createSignedInTestCore();
    core.services.accountApi.faults.isUnreachable = true;

    await reconnect(core);

    expect(getStatus(core)).toBe('signedIn');
  });
});

describe('a revoked sign-in', () => {
  test("stops cloud calls and keeps the account's data shown", async () => {
    const core = await createRevokedCore();

    expect(selectSyncUserId(core.getState())).toBeNull();
    expect(selectUserId(core.getState())).toBe(core.userId);
  });

  test('loses no run when it is renewed', async () => {
    const core = await createRevokedCore();
    addRun(core, 'synced');

    await signIn(core);

    expect([getStatus(core), listVisibleRunIds(core)]).toEqual(['signedIn', ['synced']]);
  });

  test('keeps its unsynced run, hidden, when another account signs in', async () => {
    const core = await createRevokedCore();
    addRun(core, 'synced');
    addRun(core, 'unsynced', {syncState: 'local'});

    await signIn(core, OTHER_TARGET);

    expect([listVisibleRunIds(core), listStoredRunIds(core)]).toEqual([[], ['unsynced']]);
  });

  test('is not replaced by another account during a run', async () => {
    const core = await createRevokedCore();
    await startRun(core);

    expect(await signIn(core, OTHER_TARGET)).toEqual({status: 'recording'});
  });

  test('cannot delete the account', async () => {
    const core = await createRevokedCore();

    expect(await core.dispatch(deleteAccount())).toBe('failed');
    expect(getStatus(core)).toBe('revoked');
  });
});

describe('sign-out', () => {
  test('ends the session and removes the synced runs', async () => {
    const core = await createSignedInTestCore();
    addRun(core, 'synced');

    expect(await core.dispatch(signOut())).toBe('done');

    expect([getStatus(core), listStoredRunIds(core)]).toEqual(['guest', []]);
    expect(core.services.accountApi.getSessionUserId()).toBeNull();
  });

  test('is harmless when started twice', async () => {
    const core = await createSignedInTestCore();

    const results = await Promise.all([core.dispatch(signOut()), core.dispatch(signOut())]);

    expect([results, getStatus(core)]).toEqual([['done', 'done'], 'guest']);
  });

  test('can be repeated after a failed write', async () => {
    const core = await createSignedInTestCore();
    core.services.storage.faults.areWritesFailing = true;
    expect(await core.dispatch(signOut())).toBe('failed');
    core.services.storage.faults.areWritesFailing = false;

    await core.dispatch(signOut());

    expect(getStatus(core)).toBe('guest');
  });
});

describe.each([
  ['sign-out', signOut],
  ['deletion', deleteAccount],
])('%s', (_, startOperation) => {
  test('is refused during a run', async () => {
    const core = await createSignedInTestCore();
    await startRun(core);

    expect(await core.dispatch(startOperation())).toBe('recording');
    expect(getStatus(core)).toBe('signedIn');
  });

  test.each([1, 2, 3, 4])('completes at the launch after a kill at write %d', async writeCount => {
    const core = await createSignedInTestCore();
    addRun(core, 'synced');
    await core.saveState();
    core.services.storage.faults.remainingWriteCount = writeCount;
    void core.dispatch(startOperation());
    await flushPromises();

    const restartedCore = await restartTestCore(core, {accountApi: core.services.accountApi});

    expect([getStatus(restartedCore), listStoredRunIds(restartedCore)]).toEqual(['guest', []]);
  });
});

describe('deletion', () => {
  test("removes the account's unsynced runs and keeps guest runs", async () => {
    const core = await createSignedInTestCore();
    addRun(core, 'unsynced', {syncState: 'local'});
    addRun(core, 'guest', {userId: null, syncState: 'local'});

    await core.dispatch(deleteAccount());

    expect(core.services.accountApi.deletedUserIds).toEqual([core.userId]);
    expect(listStoredRunIds(core)).toEqual(['guest']);
  });

  test('leaves no trace of the account in storage or the media store', async () => {
    const core = await createSignedInTestCore();
    const {media, feedbackApi, storage} = core.services;
    feedbackApi.faults.isUnreachable = true;
    const {uri: screenshotUri} = await media.imagePicker.pickImage();
    await core.dispatch(
      submitFeedback({category: 'bug', text: 'Text', screenshotUri, runId: null}),
    );
    addRun(core, 'synced');

    await core.dispatch(deleteAccount());

    expect([...storage.rows.values()].filter(row => row.includes(TARGET.address))).toEqual([]);
    expect(media.store.listUrls()).toEqual([]);
  });

  test('keeps local data and stops sync while the server is unreachable', async () => {
    const core = await createSignedInTestCore();
    addRun(core, 'synced');
    core.services.accountApi.faults.isUnreachable = true;

    expect(await core.dispatch(deleteAccount())).toBe('failed');

    expect(listVisibleRunIds(core)).toEqual(['synced']);
    expect(selectSyncUserId(core.getState())).toBeNull();
  });

  test('must finish before another sign-in', async () => {
    const core = await createSignedInTestCore();
    core.services.accountApi.faults.isDeletionReplyLost = true;
    await core.dispatch(deleteAccount());

    expect(await signIn(core)).toEqual({status: 'operationPending'});
  });

  test('is repeated on reconnecting', async () => {
    const core = await createSignedInTestCore();
    core.services.accountApi.faults.isUnreachable = true;
    await core.dispatch(deleteAccount());
    core.services.accountApi.faults.isUnreachable = false;

    await reconnect(core);

    expect(core.services.accountApi.deletedUserIds).toEqual([core.userId]);
    expect(getStatus(core)).toBe('guest');
  });

  test('cleans up the phone when the reply was lost and the session has ended', async () => {
    const core = await createSignedInTestCore();
    const {accountApi} = core.services;
    addRun(core, 'synced');
    accountApi.faults.isDeletionReplyLost = true;
    await core.dispatch(deleteAccount());

    await accountApi.refreshSession();
    await flushPromises();

    expect([getStatus(core), listStoredRunIds(core)]).toEqual(['guest', []]);
  });
});
