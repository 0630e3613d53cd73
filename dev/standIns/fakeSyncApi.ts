import type {PodCalibration} from '../../src/domain/pods/pod';
import type {
  ChangePage,
  Changes,
  CloudProfile,
  CloudRun,
  CloudWorkout,
  Cursor,
  SyncApi,
} from '../../src/services/firebase/sync';

const PAGE_SIZE = 100;

/** Rows in the order of their last write. A deleted row stays as a null entry. */
function createChangeLog<Row extends {id: string; updatedAt: number}>() {
  const entries = new Map<string, {row: Row | null; sequence: number}>();
  let lastSequence = 0;

  function setEntry(id: string, row: Row | null) {
    entries.delete(id);
    entries.set(id, {row, sequence: ++lastSequence});
  }

  function getChanges(ids: string[]): Changes<Row> {
    return {
      rows: ids.flatMap(id => entries.get(id)?.row ?? []),
      deletedIds: ids.filter(isDeleted),
    };
  }

  function isDeleted(id: string) {
    return entries.get(id)?.row === null;
  }

  return {
    isDeleted,
    getRow: (id: string) => entries.get(id)?.row,
    listRows: () => getChanges([...entries.keys()]).rows,
    deleteRow: (id: string) => setEntry(id, null),
    writeRow(row: Row) {
      const storedRow = entries.get(row.id)?.row;
      if (storedRow === undefined || (storedRow && row.updatedAt > storedRow.updatedAt)) {
        setEntry(row.id, row);
      }
      return getChanges([row.id]);
    },
    listChanges(cursor: Cursor | null): ChangePage<Row> {
      const page = [...entries]
        .filter(([, {sequence}]) => sequence > (cursor?.seconds ?? 0))
        .slice(0, PAGE_SIZE);
      const [id, entry] = page.at(-1) ?? [];
      return {
        ...getChanges(page.map(([rowId]) => rowId)),
        malformedCount: 0,
        cursor: id && entry ? {seconds: entry.sequence, nanoseconds: 0, id} : cursor,
        hasMore: page.length === PAGE_SIZE,
      };
    },
  };
}

function createAccountData() {
  return {
    runs: createChangeLog<CloudRun>(),
    workouts: createChangeLog<CloudWorkout>(),
    /** By run ID, then by chunk index. */
    chunks: new Map<string, Map<number, Uint8Array>>(),
    summaryTexts: new Map<string, string>(),
    calibrations: new Map<string, PodCalibration>(),
    profile: {updatedAt: 0} as CloudProfile,
  };
}

/** The server's data. Several phones can share one. */
export function createFakeCloud() {
  const accounts = new Map<string, ReturnType<typeof createAccountData>>();
  return {
    getAccount(userId: string) {
      const account = accounts.get(userId) ?? createAccountData();
      accounts.set(userId, account);
      return account;
    },
  };
}

export type FakeCloud = ReturnType<typeof createFakeCloud>;

/** Reports a deleted run with the run changes, so its list of tombstones is always empty. */
export function createFakeSyncApi({getAccount}: FakeCloud = createFakeCloud()): SyncApi {
  return {
    async writeChunks(userId, runId, chunks) {
      const account = getAccount(userId);
      if (account.runs.isDeleted(runId)) {
        throw new Error('Firestore request failed with code permission-denied');
      }
      const storedChunks = account.chunks.get(runId) ?? new Map<number, Uint8Array>();
      chunks.forEach(({index, bytes}) => storedChunks.set(index, bytes));
      account.chunks.set(runId, storedChunks);
    },
    async writeRun(userId, run, summaryText) {
      const {runs, summaryTexts} = getAccount(userId);
      const isSummaryOutdated = runs.getRow(run.id)?.distanceScale !== run.distanceScale;
      const changes = runs.writeRow(run);
      if (runs.getRow(run.id) === run && isSummaryOutdated && summaryText) {
        summaryTexts.set(run.id, summaryText);
      }
      return changes;
    },
    async deleteRun(userId, runId) {
      const {runs, chunks, summaryTexts} = getAccount(userId);
      runs.deleteRow(runId);
      chunks.delete(runId);
      summaryTexts.delete(runId);
    },
    listRunChanges: async (userId, cursor) => getAccount(userId).runs.listChanges(cursor),
    listTombstones: async (_userId, cursor) => createChangeLog<never>().listChanges(cursor),
    readChunks: async (userId, runId, startIndex, endIndex) =>
      [...(getAccount(userId).chunks.get(runId) ?? [])]
        .filter(([index]) => index >= startIndex && index < endIndex)
        .map(([index, bytes]) => ({index, bytes})),
    readSummaryText: async (userId, runId) => getAccount(userId).summaryTexts.get(runId) ?? null,
    writeWorkout: async (userId, workout) => getAccount(userId).workouts.writeRow(workout),
    deleteWorkout: async (userId, workoutId) => getAccount(userId).workouts.deleteRow(workoutId),
    listWorkoutChanges: async (userId, cursor) => getAccount(userId).workouts.listChanges(cursor),
    readProfile: async userId => getAccount(userId).profile,
    async writeProfile(userId, edit) {
      const account = getAccount(userId);
      if (edit.updatedAt > account.profile.updatedAt) {
        account.profile = {...account.profile, ...edit};
      }
    },
    listCalibrations: async userId => [...getAccount(userId).calibrations.values()],
    async writeCalibration(userId, calibration) {
      const {calibrations} = getAccount(userId);
      if (calibration.updatedAt > (calibrations.get(calibration.serialNumber)?.updatedAt ?? -1)) {
        calibrations.set(calibration.serialNumber, calibration);
      }
    },
  };
}
