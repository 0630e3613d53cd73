import {createFakeCloud, createFakeSyncApi} from '../../../dev/standIns/fakeSyncApi';
import {
  buildIntervalWorkout,
  createSyncTestPhone,
  refuseRequest,
  restartSyncTestPhone,
  TEST_USER_ID,
} from '../../../dev/testing/syncTestPhone';
import {profileEdited} from '../profile/profile.slice';
import {workoutDeleted, workoutSaved} from '../workouts/workouts.slice';

async function setUpPhones() {
  const cloud = createFakeCloud();
  const syncApi = createFakeSyncApi(cloud);
  const phone = await createSyncTestPhone({syncApi});
  const otherPhone = await createSyncTestPhone({syncApi});
  return {phone, otherPhone, account: cloud.getAccount(TEST_USER_ID)};
}

function saveWorkout(phone, overrides, wallTimeMs = 1) {
  const workout = buildIntervalWorkout(overrides);
  phone.dispatch(workoutSaved({workout, userId: TEST_USER_ID, wallTimeMs}));
  return phone.waitUntilIdle();
}

function editProfile(phone, changes, wallTimeMs) {
  phone.dispatch(profileEdited({changes, wallTimeMs}));
}

describe('profile', () => {
  test('an older offline edit gives way to the newer one', async () => {
    const {phone, otherPhone} = await setUpPhones();
    phone.setOnline(false);
    editProfile(phone, {displayName: 'Older'}, 10);
    editProfile(otherPhone, {displayName: 'Newer'}, 20);
    await otherPhone.waitUntilIdle();

    phone.setOnline(true);
    await phone.waitUntilIdle();

    expect(phone.getState().profile.displayName).toBe('Newer');
  });

  test('an edit made during an exchange is kept', async () => {
    const {phone, account} = await setUpPhones();
    const heldRequest = phone.requests.holdNext('readProfile');
    editProfile(phone, {displayName: 'S'}, 10);
    const releaseRequest = await heldRequest;

    editProfile(phone, {displayName: 'Sam'}, 20);
    releaseRequest();
    await phone.waitUntilIdle();

    expect(phone.getState().profile.displayName).toBe('Sam');
    expect(account.profile.displayName).toBe('Sam');
  });

  test('an offline edit is uploaded after a restart', async () => {
    const {phone, account} = await setUpPhones();
    phone.setOnline(false);
    editProfile(phone, {heightCm: 172}, 10);
    await phone.saveState();

    await restartSyncTestPhone(phone);

    expect(account.profile).toEqual({heightCm: 172, updatedAt: 10});
  });
});

describe('workouts', () => {
  test('the later of two offline edits wins', async () => {
    const {phone, otherPhone} = await setUpPhones();
    phone.setOnline(false);
    await saveWorkout(phone, {name: 'Older'}, 10);
    await saveWorkout(otherPhone, {name: 'Newer'}, 20);

    phone.setOnline(true);
    await phone.waitUntilIdle();

    expect(phone.getState().workouts.entities['workout-1'].name).toBe('Newer');
  });

  test('a delete wins over a later edit', async () => {
    const {phone, otherPhone} = await setUpPhones();
    await saveWorkout(otherPhone, {}, 10);
    await phone.syncAll();
    otherPhone.dispatch(workoutDeleted({id: 'workout-1', wallTimeMs: 20}));
    await otherPhone.waitUntilIdle();

    await saveWorkout(phone, {name: 'Edited'}, 30);

    expect(phone.getState().workouts.ids).toEqual([]);
  });

  test('one that is refused does not block the others', async () => {
    const {phone, account} = await setUpPhones();
    phone.requests.setHandler(refuseRequest, ({args}) => args[1]?.id === 'refused');
    await saveWorkout(phone, {id: 'refused'});

    await saveWorkout(phone, {id: 'accepted'});

    expect(account.workouts.listRows().map(workout => workout.id)).toEqual(['accepted']);
  });
});
