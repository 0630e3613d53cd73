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
import {createSignedInTestCore} from '../../../dev/testing/signInTestUser';
import {buildIntervalWorkout} from '../../../dev/testing/syncTestPhone';
import {submitFeedback} from '../feedback/feedback.thunks';
import {selectStoredRuns} from '../runs/runs.selectors';
import {selectVisibleWorkouts} from '../workouts/workouts.selectors';
import {saveWorkout} from '../workouts/workouts.thunks';
import {selectSyncUserId} from './account.slice';
import {deleteAccount} from './signOut.thunks';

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

  test('removes samples whose run row was archived', async () => {
    const core = await createSignedInTestCore();
    await core.storage.setMany({'run/archived/chunk/0': 'AAAA'});

    await core.dispatch(deleteAccount());

    expect(core.services.storage.rows.has('run/archived/chunk/0')).toBe(false);
  });

  test("keeps a guest run's samples", async () => {
    const core = await createSignedInTestCore();
    addRun(core, 'guest', {userId: null, syncState: 'local'});
    await core.storage.setMany({'run/guest/chunk/0': 'AAAA'});

    await core.dispatch(deleteAccount());

    expect(core.services.storage.rows.has('run/guest/chunk/0')).toBe(true);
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

    accountApi.setSession(null);
    await reconnect(core);

    expect([getStatus(core), listStoredRunIds(core)]).toEqual(['guest', []]);
  });
});

describe('a deletion that has not reached the server', () => {
  async function createDeletingCore() {
    const core = await createSignedInTestCore();
    const {faults} = core.services.accountApi;
    core.services.network.setOnline(false);
    addRun(core, 'unsynced', {syncState: 'local'});
    faults.isUnreachable = true;
    await core.dispatch(deleteAccount());
    faults.isUnreachable = false;
    return core;
  }

  test('removes nothing when the session ends', async () => {
    const core = await createDeletingCore();
    core.services.accountApi.setSession(null);

    await reconnect(core);

    expect(listVisibleRunIds(core)).toEqual(['unsynced']);
    expect(core.getState().account).toMatchObject({status: 'revoked', isDeletionAborted: true});
  });

  test('spares a run that is recorded meanwhile', async () => {
    const core = await createDeletingCore();
    await startRun(core);
    await core.services.clock.advanceTime(5000);
    await core.recording.finishRun();

    await reconnect(core);

    expect(getStatus(core)).toBe('guest');
    expect(selectStoredRuns(core.getState())).toMatchObject([{userId: null, durationS: 5}]);
  });
});

describe('after a deletion on another phone, a sign-in with the same address', () => {
  async function createOrphanedCore() {
    const core = await createSignedInTestCore();
    await core.services.accountApi.deleteAccount(core.userId);
    await reconnect(core);
    return core;
  }

  test('keeps only the unsynced runs, as guest runs', async () => {
    const core = await createOrphanedCore();
    addRun(core, 'synced');
    addRun(core, 'unsynced', {syncState: 'failed'});

    await signIn(core);

    expect(selectStoredRuns(core.getState())).toMatchObject([
      {id: 'unsynced', userId: null, syncState: 'local'},
    ]);
  });

  test('keeps an unsynced workout as a guest workout', async () => {
    const core = await createOrphanedCore();
    core.dispatch(saveWorkout(buildIntervalWorkout()));

    await signIn(core);

    expect(selectVisibleWorkouts(core.getState())).toMatchObject([{userId: null}]);
  });
});
