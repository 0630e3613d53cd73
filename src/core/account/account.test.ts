import {getFakeUserId} from '../../../dev/standIns/fakeAccountApi';
import {flushPromises} from '../../../dev/standIns/simulatedClock';
import {
  addRun,
  getStatus,
  listStoredRunIds,
  listVisibleRunIds,
  reconnect,
  signIn,
  startRun,
  TARGET,
} from '../../../dev/testing/accountScenarios';
import {createTestCore, restartTestCore} from '../../../dev/testing/createTestCore';
import {createSignedInTestCore} from '../../../dev/testing/signInTestUser';
import {selectStoredRuns} from '../runs/runs.selectors';
import {selectSyncUserId, selectUserId} from './account.slice';
import {requestSignInCode} from './signIn.thunks';
import {deleteAccount, signOut} from './signOut.thunks';

const OTHER_TARGET = {channel: 'email', address: 'other@example.com'};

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

  test('owns a run that is finished meanwhile', async () => {
    const core = await createRevokedCore();
    await startRun(core);
    await core.services.clock.advanceTime(5000);

    await core.recording.finishRun();

    expect(selectStoredRuns(core.getState())).toMatchObject([{userId: core.userId}]);
  });

  test('is not replaced by another account during a run', async () => {
    const core = await createRevokedCore();
    await startRun(core);

    expect(await signIn(core, OTHER_TARGET)).toEqual({status: 'recording'});
  });

  test('cannot delete the account', async () => {
    const core = await createRevokedCore();

    expect(await core.dispatch(deleteAccount())).toBe('signInRequired');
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

  test('removes the exported and shared files', async () => {
    const core = await createSignedInTestCore();
    const {files} = core.services.media;
    await files.createFile('run.gpx');

    await core.dispatch(startOperation());

    expect(files.listFileNames()).toEqual([]);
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
