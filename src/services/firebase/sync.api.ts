import {fromByteArray} from 'base64-js';
import {FirebaseError} from 'firebase/app';
import {
  Bytes,
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase/firestore/lite';
import {ServerUnavailableError, type Changes, type Cursor, type SyncApi} from './sync';
import {
  calibrationCodec,
  profileCodec,
  runCodec,
  workoutCodec,
  type DocumentCodec,
} from './syncDocuments';

export const PAGE_SIZE = 100;
/** A document holds at most 1 MiB. A larger summary is left out, and other phones rebuild it. */
const MAX_SUMMARY_LENGTH = 900_000;
/** Lite reports a network error as `unknown`. */
const UNAVAILABLE_CODES = ['unknown', 'unavailable', 'deadline-exceeded', 'resource-exhausted'];

/** Replaces the SDK's message, which can name the user's documents, with its error code. */
async function mapErrors<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    // `instanceof FirestoreError` is never true: the base constructor replaces the prototype.
    if (!(error instanceof FirebaseError)) {
      throw error;
    }
    const ErrorType = UNAVAILABLE_CODES.includes(error.code) ? ServerUnavailableError : Error;
    throw new ErrorType(`Firestore request failed with code ${error.code}`);
  }
}

function decodeChanges<Row extends object>(
  snapshots: DocumentSnapshot[],
  codec: DocumentCodec<Row> | null,
): Changes<Row & {id: string}> {
  const changes: Changes<Row & {id: string}> = {rows: [], deletedIds: []};
  for (const snapshot of snapshots) {
    if (!codec || isDeleted(snapshot)) {
      changes.deletedIds.push(snapshot.id);
      continue;
    }
    const row = codec.decodeDocument(snapshot.data() ?? {});
    if (row) {
      changes.rows.push({...row, id: snapshot.id});
    }
  }
  return changes;
}

function isDeleted(snapshot: DocumentSnapshot) {
  return snapshot.get('deleted') === true;
}

/** Last write wins. On a tie the cloud's copy stays, so that all phones settle on the same one. */
function canOverwrite(snapshot: DocumentSnapshot, updatedAt: number) {
  return !isDeleted(snapshot) && updatedAt > (snapshot.get('updatedAt') ?? -1);
}

/** Returns the cloud's copy of a row whose write lost. */
function decodeWinner<Row extends object>(snapshot: DocumentSnapshot, codec: DocumentCodec<Row>) {
  const changes = decodeChanges([snapshot], codec);
  if (changes.rows.length + changes.deletedIds.length === 0) {
    throw new Error(`Newer document in collection ${snapshot.ref.parent.id} is malformed`);
  }
  return changes;
}

function addSyncFields(fields: object, deleted: boolean) {
  return {...fields, deleted, syncedAt: serverTimestamp()};
}

export function createSyncApi(firestore: Firestore): SyncApi {
  const getDocumentRef = (userId: string, ...path: string[]) =>
    doc(firestore, 'users', userId, ...path);
  const getCollectionRef = (userId: string, ...path: string[]) =>
    collection(firestore, 'users', userId, ...path);
  const getSummaryRef = (userId: string, runId: string) =>
    getDocumentRef(userId, 'runs', runId, 'summaries', 'current');

  // The sync engine has its own backoff; Lite's retries would add 9 s to each failure.
  const runOneTransaction = <Result>(update: (transaction: Transaction) => Promise<Result>) =>
    mapErrors(runTransaction(firestore, update, {maxAttempts: 1}));

  async function readRunState(transaction: Transaction, userId: string, runId: string) {
    const [snapshot, tombstone] = await Promise.all([
      transaction.get(getDocumentRef(userId, 'runs', runId)),
      transaction.get(getDocumentRef(userId, 'tombstones', runId)),
    ]);
    return {snapshot, isRunDeleted: tombstone.exists() || isDeleted(snapshot)};
  }

  /** Without a `codec`, every document of the collection stands for a deleted row. */
  async function listChanges<Row extends object>(
    userId: string,
    collectionName: string,
    codec: DocumentCodec<Row> | null,
    cursor: Cursor | null,
  ) {
    const start = cursor
      ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)]
      : [];
    const pageQuery = query(
      getCollectionRef(userId, collectionName),
      // A range filter also leaves out a document whose `syncedAt` is not a timestamp.
      where('syncedAt', '>', new Timestamp(0, 0)),
      orderBy('syncedAt'),
      orderBy(documentId()),
      ...start,
      limit(PAGE_SIZE),
    );
    const {docs} = await mapErrors(getDocs(pageQuery));
    const changes = decodeChanges(docs, codec);
    const lastSnapshot = docs.at(-1);
    const syncedAt: Timestamp = lastSnapshot?.get('syncedAt');
    return {
      ...changes,
      malformedCount: docs.length - changes.rows.length - changes.deletedIds.length,
      cursor: lastSnapshot
        ? {seconds: syncedAt.seconds, nanoseconds: syncedAt.nanoseconds, id: lastSnapshot.id}
        : cursor,
      hasMore: docs.length === PAGE_SIZE,
    };
  }

  return {
    writeChunks(userId, runId, chunks) {
      const batch = writeBatch(firestore);
      for (const {index, bytes} of chunks) {
        const chunkRef = getDocumentRef(userId, 'runs', runId, 'chunks', String(index));
        // `Bytes.fromUint8Array` builds its string one character at a time.
        batch.set(chunkRef, {index, bytes: Bytes.fromBase64String(fromByteArray(bytes))});
      }
      return mapErrors(batch.commit());
    },

    writeRun: (userId, run, summaryText) =>
      runOneTransaction(async transaction => {
        const {snapshot, isRunDeleted} = await readRunState(transaction, userId, run.id);
        if (isRunDeleted) {
          return {rows: [], deletedIds: [run.id]};
        }
        if (!canOverwrite(snapshot, run.updatedAt)) {
          return decodeWinner(snapshot, runCodec);
        }
        const isSummaryOutdated = snapshot.get('distanceScale') !== run.distanceScale;
        if (isSummaryOutdated && summaryText && summaryText.length <= MAX_SUMMARY_LENGTH) {
          transaction.set(getSummaryRef(userId, run.id), {text: summaryText});
        }
        transaction.set(snapshot.ref, addSyncFields(runCodec.encodeRow(run), false));
        return {rows: [run], deletedIds: []};
      }),

    deleteRun: (userId, runId) =>
      runOneTransaction(async transaction => {
        const {snapshot, isRunDeleted} = await readRunState(transaction, userId, runId);
        if (!isRunDeleted) {
          transaction.set(snapshot.ref, addSyncFields({}, true));
        }
      }),

    listRunChanges: (userId, cursor) => listChanges(userId, 'runs', runCodec, cursor),

    listTombstones: (userId, cursor) => listChanges<never>(userId, 'tombstones', null, cursor),

    async readChunks(userId, runId, startIndex, endIndex) {
      const rangeQuery = query(
        getCollectionRef(userId, 'runs', runId, 'chunks'),
        where('index', '>=', startIndex),
        where('index', '<', endIndex),
      );
      const {docs} = await mapErrors(getDocs(rangeQuery));
      return docs.flatMap(snapshot => {
        const {index, bytes} = snapshot.data();
        const isWellFormed = Number.isInteger(index) && bytes instanceof Bytes;
        return isWellFormed ? [{index, bytes: bytes.toUint8Array()}] : [];
      });
    },

    async readSummaryText(userId, runId) {
      const text: unknown = (await mapErrors(getDoc(getSummaryRef(userId, runId)))).get('text');
      return typeof text === 'string' ? text : null;
    },

    writeWorkout: (userId, workout) =>
      runOneTransaction(async transaction => {
        const snapshot = await transaction.get(getDocumentRef(userId, 'workouts', workout.id));
        if (!canOverwrite(snapshot, workout.updatedAt)) {
          return decodeWinner(snapshot, workoutCodec);
        }
        transaction.set(snapshot.ref, addSyncFields(workoutCodec.encodeRow(workout), false));
        return {rows: [workout], deletedIds: []};
      }),

    deleteWorkout: (userId, workoutId) =>
      runOneTransaction(async transaction => {
        const snapshot = await transaction.get(getDocumentRef(userId, 'workouts', workoutId));
        if (!isDeleted(snapshot)) {
          transaction.set(snapshot.ref, addSyncFields({}, true));
        }
      }),

    listWorkoutChanges: (userId, cursor) => listChanges(userId, 'workouts', workoutCodec, cursor),

    async readProfile(userId) {
      const snapshot = await mapErrors(getDoc(getDocumentRef(userId)));
      const profile = profileCodec.decodeDocument({updatedAt: 0, ...snapshot.data()});
      if (!profile) {
        throw new Error('Profile fields of the user document are malformed');
      }
      return profile;
    },

    writeProfile: (userId, edit) =>
      runOneTransaction(async transaction => {
        const snapshot = await transaction.get(getDocumentRef(userId));
        if (canOverwrite(snapshot, edit.updatedAt)) {
          transaction.update(snapshot.ref, profileCodec.encodeRow(edit));
        }
      }),

    async listCalibrations(userId) {
      const {docs} = await mapErrors(getDocs(getCollectionRef(userId, 'pods')));
      return docs.flatMap(snapshot => calibrationCodec.decodeDocument(snapshot.data()) ?? []);
    },

    writeCalibration: (userId, calibration) =>
      runOneTransaction(async transaction => {
        // A pod's serial number is arbitrary text; a document ID may not hold "/" or be "..".
        const podId = `serial-${encodeURIComponent(calibration.serialNumber)}`;
        const snapshot = await transaction.get(getDocumentRef(userId, 'pods', podId));
        if (canOverwrite(snapshot, calibration.updatedAt)) {
          transaction.set(snapshot.ref, calibrationCodec.encodeRow(calibration));
        }
      }),
  };
}
