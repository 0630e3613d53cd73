import {createSignedInClient, getAdminFirestore} from '../../../dev/emulators/testClients';
import {buildRunPod} from '../../../dev/testing/builders';
import {pairTestPod} from '../../../dev/testing/pairTestPod';
import {
  buildIntervalWorkout,
  createSyncTestPhone,
  dropReply,
  dropRequest,
  hangRequest,
  restartSyncTestPhone,
  sendRequest,
} from '../../../dev/testing/syncTestPhone';
import {listPlannedSteps} from '../../domain/workouts/workout';
import {signOut} from '../account/signOut.thunks';
import {podCalibrated} from '../pods/pods.slice';
import {profileEdited} from '../profile/profile.slice';
import {deleteRun, editRun} from '../runs/runs.thunks';
import {workoutDeleted, workoutSaved} from '../workouts/workouts.slice';
import {selectSyncStatus} from './sync.selectors';

const DAY_MS = 86_400_000;
/** Two chunk requests and then the run document. */
const TWO_REQUEST_RUN = {durationS: 3660};

let firstPhone;
let secondPhone;
let userId;
let userRef;

beforeAll(() => {
  // Node parses a response outside Jest's sandbox, and Lite refuses to write such arrays back
  // because they fail `instanceof Array`.
  jest.spyOn(Response.prototype, 'json').mockImplementation(async function () {
    return JSON.parse(await this.text());
  });
});

beforeEach(async () => {
  const client = await createSignedInClient();
  ({userId} = client);
  userRef = getAdminFirestore().doc(`users/${userId}`);
  // Lite keeps no state between requests, so two phones can share a signed-in client.
  firstPhone = await createSyncTestPhone({userId, syncApi: client.syncApi});
  secondPhone = await createSyncTestPhone({userId, syncApi: client.syncApi});
});

afterAll(() => {
  jest.restoreAllMocks();
  return getAdminFirestore().terminate();
});

async function syncBothPhones() {
  for (const phone of [firstPhone, secondPhone, firstPhone]) {
    phone.setOnline(true);
    await phone.syncAll();
  }
}

async function shareRunAndGoOffline() {
  await firstPhone.addRun();
  await syncBothPhones();
  firstPhone.setOnline(false);
  secondPhone.setOnline(false);
}

function editTitle(phone, title, clockOffsetMs) {
  phone.services.clock.shiftWallTime(clockOffsetMs);
  return phone.dispatch(editRun('run-1', {title}));
}

async function listTitles() {
  const snapshot = await userRef.collection('runs').doc('run-1').get();
  return [firstPhone.getRun()?.title, secondPhone.getRun()?.title, snapshot.get('title')];
}

function listRunData(phone) {
  return Object.fromEntries(
    phone.listRunKeys().map(key => [key, phone.services.storage.rows.get(key)]),
  );
}

function expectIdenticalPhones() {
  expect(firstPhone.getRun().syncState).toBe('synced');
  expect(secondPhone.getRun()).toEqual(firstPhone.getRun());
  expect(listRunData(secondPhone)).toEqual(listRunData(firstPhone));
}

/** `listDocuments` also lists an absent run document that still has subdocuments. */
async function waitUntilPurged() {
  let runRefs;
  do {
    runRefs = await userRef.collection('runs').listDocuments();
  } while (runRefs.length > 0);
}

describe('a second phone', () => {
  test('gets a run with its pods, pauses, laps, samples and summary', async () => {
    const [warmUp, work] = listPlannedSteps(buildIntervalWorkout());
    await firstPhone.addRun({
      title: 'Интервалы 🏃',
      notes: '🏃'.repeat(1000),
      utcOffsetMin: -210,
      pods: [buildRunPod('left'), buildRunPod('right')],
      pauses: [{atS: 100.5, durationS: 20}],
      laps: [warmUp, work, null].map((step, index) => ({endS: 200 * (index + 1), step})),
      workoutName: '3 × 400 m',
    });

    await syncBothPhones();

    expectIdenticalPhones();
  });

  test('gets a treadmill correction, whose summary is replaced in the cloud', async () => {
    await shareRunAndGoOffline();
    const changes = await firstPhone.summaryStore.rescaleRun(firstPhone.getRun(), 1.05);

    await firstPhone.dispatch(editRun('run-1', changes));
    await syncBothPhones();

    const summary = await userRef.collection('runs/run-1/summaries').doc('current').get();
    expect(secondPhone.getRun().distanceM).toBeCloseTo(2520);
    expect(summary.get('text')).toBe(
      await secondPhone.summaryStore.readSummaryText(secondPhone.getRun()),
    );
  });

  test('gets the profile', async () => {
    const changes = {displayName: 'Sam', units: 'mi', heightCm: 172, weightKg: 61.5};

    firstPhone.dispatch(profileEdited({changes, wallTimeMs: 10}));
    await syncBothPhones();

    expect(secondPhone.getState().profile).toMatchObject(changes);
  });

  test('gets a calibration by serial number', async () => {
    await pairTestPod(firstPhone, {id: 'first-id', serialNumber: 'A/1'});
    await pairTestPod(secondPhone, {id: 'second-id', serialNumber: 'A/1'});

    firstPhone.dispatch(podCalibrated({podId: 'first-id', calibrationFactor: 1.02, wallTimeMs: 9}));
    await syncBothPhones();

    expect(secondPhone.getState().pods.paired).toMatchObject([
      {id: 'second-id', calibrationFactor: 1.02, calibratedAt: 9},
    ]);
  });

  test('gets a workout', async () => {
    const workout = buildIntervalWorkout();

    firstPhone.dispatch(workoutSaved({workout, userId, wallTimeMs: 10}));
    await syncBothPhones();

    expect(secondPhone.getState().workouts.entities).toEqual({
      'workout-1': {...workout, userId, updatedAt: 10, deleted: false, isSynced: true},
    });
  });

  test('removes a deleted workout', async () => {
    firstPhone.dispatch(workoutSaved({workout: buildIntervalWorkout(), userId, wallTimeMs: 10}));
    await syncBothPhones();

    firstPhone.dispatch(workoutDeleted({id: 'workout-1', wallTimeMs: 20}));
    await syncBothPhones();

    expect(secondPhone.getState().workouts.ids).toEqual([]);
  });

  test('skips a malformed run and gets the others', async () => {
    await firstPhone.addRun({id: 'malformed'});
    await firstPhone.waitUntilIdle();
    await userRef
      .collection('runs')
      .doc('malformed')
      .update({laps: [null]});
    await firstPhone.addRun();

    await syncBothPhones();

    expect(secondPhone.getState().runs.ids).toEqual(['run-1']);
    expect(selectSyncStatus(secondPhone.getState())).toBe('synced');
  });
});

describe('concurrent edits', () => {
  test.each([
    ['first', 2000, 1000],
    ['second', 1000, 2000],
  ])('the later one, on the %s phone, wins', async (expectedTitle, firstMs, secondMs) => {
    await shareRunAndGoOffline();

    await editTitle(firstPhone, 'first', firstMs);
    await editTitle(secondPhone, 'second', secondMs);
    await syncBothPhones();

    expect(await listTitles()).toEqual([expectedTitle, expectedTitle, expectedTitle]);
  });

  test('the first to arrive wins a tie', async () => {
    await shareRunAndGoOffline();

    await editTitle(firstPhone, 'first', 1000);
    await editTitle(secondPhone, 'second', 1000);
    await syncBothPhones();

    expect(await listTitles()).toEqual(['first', 'first', 'first']);
  });

  test('a slow clock can edit what a fast clock wrote', async () => {
    await shareRunAndGoOffline();
    await editTitle(firstPhone, 'fast', 365 * DAY_MS);
    await syncBothPhones();

    await editTitle(secondPhone, 'slow', -365 * DAY_MS);
    await syncBothPhones();

    expect(await listTitles()).toEqual(['slow', 'slow', 'slow']);
  });
});

describe('a delete', () => {
  test('leaves only a tombstone, from which the other phone learns of it', async () => {
    await shareRunAndGoOffline();

    await firstPhone.dispatch(deleteRun('run-1'));
    firstPhone.setOnline(true);
    await waitUntilPurged();
    await syncBothPhones();

    const tombstone = await userRef.collection('tombstones').doc('run-1').get();
    expect(Object.keys(tombstone.data())).toEqual(['syncedAt']);
    expect(secondPhone.getRun()).toBeUndefined();
    expect(secondPhone.listRunKeys()).toEqual([]);
  });

  test.each([
    ['before', () => [firstPhone, secondPhone]],
    ['after', () => [secondPhone, firstPhone]],
  ])('wins over a later edit when it arrives %s it', async (_, getPhones) => {
    await shareRunAndGoOffline();
    const [deletingPhone, editingPhone] = getPhones();

    await deletingPhone.dispatch(deleteRun('run-1'));
    await editTitle(editingPhone, 'edited', DAY_MS);
    await syncBothPhones();
    await waitUntilPurged();

    expect(await listTitles()).toEqual([undefined, undefined, undefined]);
  });

  test('purges the chunks of an upload that was never completed', async () => {
    firstPhone.requests.setHandler(dropRequest, ({name}) => name === 'writeRun');
    await firstPhone.addRun();
    await firstPhone.waitUntilIdle();

    await firstPhone.dispatch(deleteRun('run-1'));
    await waitUntilPurged();

    expect((await userRef.collection('runs/run-1/chunks').get()).size).toBe(0);
  });
});

describe.each([
  ['the first chunks', ({name, args}) => name === 'writeChunks' && args[2][0].index === 0],
  ['the last chunks', ({name, args}) => name === 'writeChunks' && args[2][0].index === 12],
  ['the run document', ({name}) => name === 'writeRun'],
])('an upload completes after, at %s,', (_, isStep) => {
  test.each([
    ['a lost request', dropRequest],
    ['a lost reply', dropReply],
  ])('%s', async (_, handler) => {
    firstPhone.requests.setHandler(handler, isStep);
    await firstPhone.addRun(TWO_REQUEST_RUN);
    await firstPhone.waitUntilIdle();
    await secondPhone.syncAll();

    firstPhone.requests.setHandler(sendRequest);
    await firstPhone.services.clock.advanceTime(5000);
    await firstPhone.waitUntilIdle();
    await secondPhone.syncAll();

    expectIdenticalPhones();
  });

  test('a kill', async () => {
    const stepCompleted = new Promise(resolve => {
      const hangAfterSending = request => request.send().then(resolve).then(hangRequest);
      firstPhone.requests.setHandler(hangAfterSending, isStep);
    });
    await firstPhone.addRun(TWO_REQUEST_RUN);
    await stepCompleted;
    await secondPhone.syncAll();

    firstPhone = await restartSyncTestPhone(firstPhone);
    await secondPhone.syncAll();

    expectIdenticalPhones();
  });
});

test('switching accounts on one phone leaks and loses nothing', async () => {
  const otherClient = await createSignedInClient();
  const {serverApi: syncApi} = firstPhone;
  await firstPhone.addRun({id: 'synced'});
  await firstPhone.waitUntilIdle();
  firstPhone.setOnline(false);
  await firstPhone.addRun({id: 'unsynced'});

  await firstPhone.dispatch(signOut());
  const otherAccountPhone = await restartSyncTestPhone(firstPhone, {
    userId: otherClient.userId,
    syncApi: otherClient.syncApi,
  });
  const runsOfOtherAccount = otherAccountPhone.listVisibleRuns();
  await otherAccountPhone.dispatch(signOut());
  const returnedPhone = await restartSyncTestPhone(otherAccountPhone, {userId, syncApi});

  const otherRunsRef = getAdminFirestore().collection(`users/${otherClient.userId}/runs`);
  expect(runsOfOtherAccount).toEqual([]);
  expect(await otherRunsRef.listDocuments()).toEqual([]);
  expect(returnedPhone.getState().runs.entities).toMatchObject({
    synced: {syncState: 'synced', isDownloaded: true},
    unsynced: {syncState: 'synced', isDownloaded: true},
  });
});
