import {
  buildIntervalWorkout,
  createPhoneWithCloud,
  hangRequest,
  restartSyncTestPhone,
  sendRequest,
  TEST_USER_ID,
} from '../../../dev/testing/syncTestPhone';
import {signOut} from '../account/signOut.thunks';
import {remoteCalibrationsMerged} from '../pods/pods.slice';
import {profileEdited} from '../profile/profile.slice';
import {deleteRun, editRun} from '../runs/runs.thunks';
import {workoutSaved} from '../workouts/workouts.slice';
import {clearDeletedAccount, uploadGuestRuns} from './sync.thunks';

const OTHER_USER_ID = 'user-2';

async function setUpPhoneWithSyncedRun() {
  const setup = await createPhoneWithCloud();
  await setup.phone.addRun();
  await setup.phone.waitUntilIdle();
  return setup;
}

function saveWorkout(phone, userId) {
  phone.dispatch(workoutSaved({workout: buildIntervalWorkout(), userId, wallTimeMs: 1}));
}

async function switchAccount(phone, userId) {
  await phone.dispatch(signOut());
  phone.requests.setHandler(sendRequest);
  phone.setOnline(true);
  await phone.signIn(userId);
}

describe('guest data', () => {
  test('stays local after a sign-in', async () => {
    const {phone, account} = await createPhoneWithCloud(null);
    await phone.addRun();

    await phone.signIn(TEST_USER_ID);

    expect(phone.getRun()).toMatchObject({userId: null, syncState: 'local'});
    expect(account.runs.listRows()).toEqual([]);
  });

  test('is uploaded on request, workouts included', async () => {
    const {phone, account} = await createPhoneWithCloud(null);
    await phone.addRun();
    saveWorkout(phone, null);
    await phone.signIn(TEST_USER_ID);

    await phone.dispatch(uploadGuestRuns());
    await phone.waitUntilIdle();

    expect(phone.getRun()).toMatchObject({userId: TEST_USER_ID, syncState: 'synced'});
    expect(account.workouts.listRows().map(workout => workout.id)).toEqual(['workout-1']);
  });

  test('has its owner stored before its first request', async () => {
    const {phone} = await createPhoneWithCloud(null);
    await phone.addRun();
    await phone.signIn(TEST_USER_ID);
    const heldRequest = phone.requests.holdNext('writeChunks');

    void phone.dispatch(uploadGuestRuns());
    await heldRequest;

    expect((await restartSyncTestPhone(phone)).getRun().userId).toBe(TEST_USER_ID);
  });

  test("does not replace the account's profile with defaults", async () => {
    const {phone, account} = await createPhoneWithCloud(null);
    account.profile = {displayName: 'Sam', units: 'km', weightKg: 61, updatedAt: 5};
    phone.dispatch(profileEdited({changes: {units: 'mi', weightKg: null}, wallTimeMs: 10}));

    await phone.signIn(TEST_USER_ID);

    expect(account.profile).toEqual({displayName: 'Sam', units: 'mi', weightKg: 61, updatedAt: 10});
  });
});

describe('sign-out', () => {
  test('removes synced runs with their samples', async () => {
    const {phone} = await setUpPhoneWithSyncedRun();

    await phone.dispatch(signOut());

    expect(phone.getRun()).toBeUndefined();
    expect(phone.listRunKeys()).toEqual([]);
  });

  test('is undone by the next sign-in, which downloads the runs again', async () => {
    const {phone} = await setUpPhoneWithSyncedRun();
    const [run, runKeys] = [phone.getRun(), phone.listRunKeys().sort()];

    await switchAccount(phone, TEST_USER_ID);

    expect(phone.getRun()).toEqual(run);
    expect(phone.listRunKeys().sort()).toEqual(runKeys);
  });

  test('does not wait for a request that hangs', async () => {
    const {phone} = await createPhoneWithCloud();
    phone.requests.setHandler(hangRequest);
    await phone.addRun();

    const result = await phone.dispatch(signOut());

    expect(result).toBe('done');
    expect(phone.getRun().syncState).toBe('local');
  });

  test('ignores a pull that is answered afterwards', async () => {
    const {phone} = await setUpPhoneWithSyncedRun();
    await phone.dispatch(signOut());
    const heldRequest = phone.requests.holdNext('listRunChanges');
    void phone.signIn(TEST_USER_ID);
    const releaseRequest = await heldRequest;

    await phone.dispatch(signOut());
    releaseRequest();
    await phone.waitUntilIdle();

    expect(phone.getState().runs.ids).toEqual([]);
  });

  test('keeps an unsynced edit until the account returns', async () => {
    const {phone, account} = await setUpPhoneWithSyncedRun();
    phone.setOnline(false);
    await phone.dispatch(editRun('run-1', {title: 'Tempo'}));

    await switchAccount(phone, TEST_USER_ID);

    expect(account.runs.getRow('run-1').title).toBe('Tempo');
  });

  test('keeps an unsynced delete until the account returns', async () => {
    const {phone, account} = await setUpPhoneWithSyncedRun();
    phone.setOnline(false);
    await phone.dispatch(deleteRun('run-1'));

    await switchAccount(phone, TEST_USER_ID);

    expect(account.runs.isDeleted('run-1')).toBe(true);
  });

  test('passes no unsynced data to the next account', async () => {
    const {phone, cloud} = await createPhoneWithCloud();
    const calibration = {
      serialNumber: 'A1',
      calibrationFactor: 1.02,
      calibratedAt: 1,
      updatedAt: 1,
    };
    phone.setOnline(false);
    await phone.addRun();
    saveWorkout(phone, TEST_USER_ID);
    phone.dispatch(profileEdited({changes: {displayName: 'Sam'}, wallTimeMs: 1}));
    phone.dispatch(remoteCalibrationsMerged([calibration]));

    await switchAccount(phone, OTHER_USER_ID);
    await phone.dispatch(uploadGuestRuns());
    await phone.syncAll();

    const {runs, workouts, profile, calibrations} = cloud.getAccount(OTHER_USER_ID);
    expect([runs.listRows(), workouts.listRows(), [...calibrations]]).toEqual([[], [], []]);
    expect(profile).toEqual({updatedAt: 0});
    expect(phone.listVisibleRuns()).toEqual([]);
  });
});

test("clearing a deleted account removes its unsynced runs and keeps the guest's", async () => {
  const {phone} = await createPhoneWithCloud();
  phone.setOnline(false);
  await phone.addRun();
  await phone.addRun({id: 'guest-run', userId: null});

  await phone.dispatch(clearDeletedAccount(TEST_USER_ID));

  expect(phone.getState().runs.ids).toEqual(['guest-run']);
  expect(phone.listRunKeys().filter(key => key.includes('run-1'))).toEqual([]);
});
