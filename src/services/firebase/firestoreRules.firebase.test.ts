import {readFileSync} from 'node:fs';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {
  Bytes,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import {DOCUMENTS, OWNER_ID} from '../../../dev/emulators/rulesTestDocuments';
import {getPortOffset} from '../../../dev/portOffset';
import {getPorts, LOOPBACK_HOST} from '../../../dev/ports';

const DELETE_FLAG = {deleted: true, syncedAt: serverTimestamp()};

let environment;
let callers;

beforeAll(async () => {
  // The SDK logs each denied write as a warning.
  setLogLevel('silent');
  // A project of its own can be cleared, and has no purge trigger.
  environment = await initializeTestEnvironment({
    projectId: 'demo-instep-rules',
    firestore: {
      host: LOOPBACK_HOST,
      port: getPorts(getPortOffset()).firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  callers = {
    owner: environment.authenticatedContext(OWNER_ID).firestore(),
    otherUser: environment.authenticatedContext('other').firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
});

beforeEach(async () => {
  await environment.clearFirestore();
  await writeAsServer(DOCUMENTS.user);
  await writeAsServer({path: 'users/other', data: {}});
});

afterAll(() => environment.cleanup());

/** A null `data` deletes the document. */
function writeAsServer({path, data}) {
  return environment.withSecurityRulesDisabled(context => {
    const reference = doc(context.firestore(), path);
    return data ? setDoc(reference, data) : deleteDoc(reference);
  });
}

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    expect(error.code).toBe('permission-denied');
    return false;
  }
}

/** Writes the valid document of `kind`, with `changes`, as its owner. */
function canOwnerWrite(kind, changes = {}) {
  const {path, data} = DOCUMENTS[kind];
  const fields = Object.entries({...data, ...changes}).filter(([, value]) => value !== undefined);
  return isAllowed(setDoc(doc(callers.owner, path), Object.fromEntries(fields)));
}

function canOwnerFlagAsDeleted(kind, extraFields = {}) {
  const reference = doc(callers.owner, DOCUMENTS[kind].path);
  return isAllowed(setDoc(reference, {...DELETE_FLAG, ...extraFields}));
}

async function listAllowedOperations(firestore, kind) {
  const {path, data} = DOCUMENTS[kind];
  const reference = doc(firestore, path);
  await writeAsServer({path, data: null});
  const results = {create: await isAllowed(setDoc(reference, data))};
  await writeAsServer({path, data});
  results.get = await isAllowed(getDoc(reference));
  results.list = await isAllowed(getDocs(reference.parent));
  results.update = await isAllowed(
    setDoc(reference, 'updatedAt' in data ? {...data, updatedAt: 200} : data),
  );
  results.delete = await isAllowed(deleteDoc(reference));
  return Object.keys(results).filter(operation => results[operation]);
}

describe.each([
  ['user', ['get', 'update']],
  ['run', ['create', 'get', 'list', 'update']],
  ['chunk', ['create', 'get', 'list', 'update']],
  ['summary', ['create', 'get', 'update']],
  ['tombstone', ['get', 'list']],
  ['workout', ['create', 'get', 'list', 'update']],
  ['pod', ['create', 'get', 'list', 'update']],
  ['feedback', ['create', 'get']],
  ['signInCode', []],
  ['rateLimit', []],
  ['unknown', []],
])('%s document', (kind, ownerOperations) => {
  test(`allows its owner: ${ownerOperations.join(', ') || 'nothing'}`, async () => {
    expect(await listAllowedOperations(callers.owner, kind)).toEqual(ownerOperations);
  });

  test.each(['otherUser', 'signedOut'])('allows %s nothing', async caller => {
    expect(await listAllowedOperations(callers[caller], kind)).toEqual([]);
  });

  test("cannot be written with a deleted account's token", async () => {
    await writeAsServer({path: DOCUMENTS.user.path, data: null});

    expect(await canOwnerWrite(kind)).toBe(false);
  });
});

test('runs cannot be queried across accounts', async () => {
  expect(await isAllowed(getDocs(collectionGroup(callers.owner, 'runs')))).toBe(false);
});

describe('profile update', () => {
  const canUpdate = changes =>
    isAllowed(updateDoc(doc(callers.owner, DOCUMENTS.user.path), {updatedAt: 200, ...changes}));

  test('can set every profile field', async () => {
    const profile = {displayName: 'Sam', units: 'mi', weeklyGoalM: 0, heightCm: null, weightKg: 61};

    expect(await canUpdate(profile)).toBe(true);
  });

  test.each([
    ['a role', {role: 'admin'}],
    ['a plan', {plan: 'pro'}],
    ['a removed plan', {plan: deleteField()}],
    ['an authId', {authId: 'other'}],
    ['an unknown field', {isPro: true}],
    ['a name of 81 characters', {displayName: 'x'.repeat(81)}],
    ['unknown units', {units: 'yd'}],
    ['a negative goal', {weeklyGoalM: -1}],
    ['a height as text', {heightCm: '172'}],
    ['a weight of 501 kg', {weightKg: 501}],
  ])('is denied with %s', async (_, changes) => {
    expect(await canUpdate(changes)).toBe(false);
  });
});

describe('field limits', () => {
  test.each([
    ['run', 'the longest title and notes', {title: '跑'.repeat(80), notes: '🏃'.repeat(1000)}],
    ['run', 'no averages', {avgPaceSPerKm: null, avgCadenceSpm: null, avgStrideM: null}],
    ['run', 'the smallest correction', {distanceScale: 0.85}],
    ['run', 'laps and a workout name', {laps: [{endS: 600, step: null}], workoutName: 'Hills'}],
    ['pod', 'a reset calibration', {calibrationFactor: 1, calibratedAt: null}],
    ['feedback', '1,000 emoji and a linked run', {text: '🏃'.repeat(1000), runId: 'run-1'}],
  ])('allow a %s with %s', async (kind, _, changes) => {
    expect(await canOwnerWrite(kind, changes)).toBe(true);
  });

  test.each([
    ['run', 'a title of 81 characters', {title: 'x'.repeat(81)}],
    ['run', 'notes of 2,001 characters', {notes: 'x'.repeat(2001)}],
    ['run', 'an unknown mode', {mode: 'swim'}],
    ['run', 'a duration of 50 hours', {durationS: 180_000}],
    ['run', 'a NaN distance', {distanceM: NaN}],
    ['run', 'a correction of 1.16', {distanceScale: 1.16}],
    ['run', 'three pods', {pods: [{}, {}, {}]}],
    ['run', '5,001 laps', {laps: Array(5001).fill(0)}],
    ['run', "the phone's time as syncedAt", {syncedAt: Timestamp.fromMillis(1)}],
    ['chunk', 'an index that is not its ID', {index: 1}],
    ['chunk', 'more than 64 KiB', {bytes: Bytes.fromUint8Array(new Uint8Array(65_537))}],
    ['summary', '900,001 characters', {text: 'x'.repeat(900_001)}],
    ['workout', 'a name of 41 characters', {name: 'x'.repeat(41)}],
    ['workout', 'nine blocks', {blocks: Array(9).fill({})}],
    ['pod', 'a factor of 0.84', {calibrationFactor: 0.84}],
    ['feedback', "another user's ID", {userId: 'other'}],
    ['feedback', 'an unknown category', {category: 'praise'}],
    ['feedback', '9 characters', {text: 'x'.repeat(9)}],
    ['feedback', '2,001 characters', {text: 'x'.repeat(2001)}],
    ['feedback', "the phone's time as receivedAt", {receivedAt: Timestamp.fromMillis(1)}],
  ])('deny a %s with %s', async (kind, _, changes) => {
    expect(await canOwnerWrite(kind, changes)).toBe(false);
  });
});

describe.each(['run', 'chunk', 'summary', 'workout', 'pod', 'feedback'])('%s fields', kind => {
  async function listAcceptedFields(value) {
    const acceptedNames = [];
    for (const name of Object.keys(DOCUMENTS[kind].data)) {
      if (await canOwnerWrite(kind, {[name]: value})) {
        acceptedNames.push(name);
      }
    }
    return acceptedNames;
  }

  test('are all required', async () => {
    expect(await listAcceptedFields(undefined)).toEqual([]);
  });

  test('all have their type checked', async () => {
    expect(await listAcceptedFields({isWrongType: true})).toEqual([]);
  });

  test('exclude an unknown one', async () => {
    expect(await canOwnerWrite(kind, {plan: 'pro'})).toBe(false);
  });
});

describe.each(['user', 'run', 'workout', 'pod'])('%s updatedAt', kind => {
  test.each([
    ['older', 99],
    ['equal', 100],
  ])('is denied when %s', async (_, updatedAt) => {
    await writeAsServer(DOCUMENTS[kind]);

    expect(await canOwnerWrite(kind, {updatedAt})).toBe(false);
  });
});

describe.each(['run', 'workout'])('%s delete flag', kind => {
  test('can replace the document', async () => {
    await writeAsServer(DOCUMENTS[kind]);

    expect(await canOwnerFlagAsDeleted(kind)).toBe(true);
  });

  test('needs no document', async () => {
    expect(await canOwnerFlagAsDeleted(kind)).toBe(true);
  });

  test('carries no other field', async () => {
    expect(await canOwnerFlagAsDeleted(kind, {notes: 'x'})).toBe(false);
  });

  test('cannot be set by another user', async () => {
    const reference = doc(callers.otherUser, DOCUMENTS[kind].path);

    expect(await isAllowed(setDoc(reference, DELETE_FLAG))).toBe(false);
  });

  test('cannot be undone', async () => {
    await writeAsServer({path: DOCUMENTS[kind].path, data: DELETE_FLAG});

    expect(await canOwnerWrite(kind, {updatedAt: 200})).toBe(false);
  });
});

test.each(['run', 'chunk', 'summary'])('a tombstone denies a new %s', async kind => {
  await writeAsServer(DOCUMENTS.tombstone);

  expect(await canOwnerWrite(kind)).toBe(false);
});
