import {createEntityAdapter, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Run, SyncState} from '../../domain/runs/run';
import {getNextUpdatedAt} from '../../domain/runs/timestamps';
import type {Changes, CloudRun, Cursor} from '../../services/firebase/sync';

export const runsAdapter = createEntityAdapter<Run>({
  sortComparer: (first, second) => second.startedAt - first.startedAt,
});

export type RunChanges = Partial<
  Pick<
    Run,
    | 'title'
    | 'notes'
    | 'distanceScale'
    | 'distanceM'
    | 'avgPaceSPerKm'
    | 'avgStrideM'
    | 'bestEffortsS'
    | 'deleted'
  >
>;

export interface RunCursors {
  runs: Cursor | null;
  tombstones: Cursor | null;
}

export interface CloudRunChanges extends Changes<CloudRun> {
  userId: string;
  cursors?: Partial<RunCursors>;
}

interface SyncBookkeeping {
  /** How much of an unsynced run the cloud may hold. No entry means nothing. */
  cloudCopies: Partial<Record<string, 'partial' | 'complete'>>;
  /** By user ID. */
  cursors: Partial<Record<string, RunCursors>>;
  /** Runs whose chunks and summary are still to be removed from storage. */
  pendingCleanups: Pick<Run, 'id' | 'durationS'>[];
}

const initialState = runsAdapter.getInitialState<SyncBookkeeping>({
  cloudCopies: {},
  cursors: {},
  pendingCleanups: [],
});

type RunsState = typeof initialState;

function queueCleanup(state: RunsState, {id, durationS}: Run) {
  state.pendingCleanups.push({id, durationS});
}

function cancelCleanups(state: RunsState, runIds: string[]) {
  const cancelledIds = new Set(runIds);
  if (state.pendingCleanups.some(({id}) => cancelledIds.has(id))) {
    state.pendingCleanups = state.pendingCleanups.filter(({id}) => !cancelledIds.has(id));
  }
}

function removeRuns(state: RunsState, runs: Run[]) {
  for (const run of runs) {
    queueCleanup(state, run);
    Reflect.deleteProperty(state.cloudCopies, run.id);
  }
  runsAdapter.removeMany(
    state,
    runs.map(run => run.id),
  );
}

function findRuns(state: RunsState, runIds: string[]) {
  return runIds.flatMap(id => state.entities[id] ?? []);
}

function mergeCloudRuns(state: RunsState, userId: string, cloudRuns: CloudRun[]) {
  const mergedRuns: Run[] = [];
  for (const cloudRun of cloudRuns) {
    const run = state.entities[cloudRun.id];
    const isUnchanged = run?.syncState === 'synced' && run.updatedAt >= cloudRun.updatedAt;
    if (run && (run.userId !== userId || isUnchanged)) {
      continue;
    }
    if (run && (run.deleted || run.updatedAt > cloudRun.updatedAt)) {
      state.cloudCopies[run.id] = 'complete';
      continue;
    }
    Reflect.deleteProperty(state.cloudCopies, cloudRun.id);
    const isDownloaded = run?.isDownloaded ?? false;
    mergedRuns.push({...cloudRun, userId, syncState: 'synced', isDownloaded, deleted: false});
  }
  runsAdapter.setMany(state, mergedRuns);
  // A cleanup left from a sign-out must not remove samples that are downloaded again.
  cancelCleanups(
    state,
    mergedRuns.map(run => run.id),
  );
}

export const runsSlice = createSlice({
  name: 'runs',
  initialState,
  reducers: {
    runsAdded: runsAdapter.setMany,
    runEdited(state, action: PayloadAction<{id: string; changes: RunChanges; wallTimeMs: number}>) {
      const {id, changes, wallTimeMs} = action.payload;
      const run = state.entities[id];
      if (!run || run.deleted) {
        return;
      }
      if (run.syncState === 'synced') {
        state.cloudCopies[id] = 'complete';
      }
      const updatedAt = getNextUpdatedAt(run.updatedAt, wallTimeMs);
      Object.assign(run, changes, {updatedAt, syncState: 'local'});
      if (changes.deleted && state.cloudCopies[id]) {
        queueCleanup(state, run);
      } else if (changes.deleted) {
        removeRuns(state, [run]);
      }
    },
    guestRunsAdopted(state, action: PayloadAction<{userId: string}>) {
      for (const run of Object.values(state.entities)) {
        run.userId ??= action.payload.userId;
      }
    },
    /** Makes guest runs of those that only this phone holds, and removes the account's others. */
    unsyncedRunsReleased(state, action: PayloadAction<{userId: string}>) {
      const runs = Object.values(state.entities).filter(
        run => run.userId === action.payload.userId,
      );
      const isReleased = (run: Run) =>
        run.syncState !== 'synced' && run.isDownloaded && !run.deleted;
      removeRuns(
        state,
        runs.filter(run => !isReleased(run)),
      );
      for (const run of runs.filter(isReleased)) {
        Object.assign(run, {userId: null, syncState: 'local'});
        Reflect.deleteProperty(state.cloudCopies, run.id);
      }
    },
    uploadsStarted(state, action: PayloadAction<string[]>) {
      for (const run of findRuns(state, action.payload)) {
        run.syncState = 'syncing';
        state.cloudCopies[run.id] ??= 'partial';
      }
    },
    /** Skips a run that was edited since its upload started, which is `local` again. */
    uploadsStopped(state, action: PayloadAction<{runIds: string[]; syncState: SyncState}>) {
      for (const run of findRuns(state, action.payload.runIds)) {
        if (run.syncState === 'syncing') {
          run.syncState = action.payload.syncState;
        }
      }
    },
    /** Applies pulled pages, or the cloud's answers to uploads. */
    cloudRunsReceived(state, action: PayloadAction<CloudRunChanges>) {
      const {userId, rows, deletedIds, cursors} = action.payload;
      mergeCloudRuns(state, userId, rows);
      removeRuns(
        state,
        findRuns(state, deletedIds).filter(run => run.userId === userId),
      );
      if (cursors) {
        state.cursors[userId] = {
          runs: null,
          tombstones: null,
          ...state.cursors[userId],
          ...cursors,
        };
      }
    },
    runsDownloaded(state, action: PayloadAction<string[]>) {
      for (const run of findRuns(state, action.payload)) {
        run.isDownloaded = true;
      }
    },
    accountRunsRemoved(state, action: PayloadAction<{userId: string; keepUnsynced: boolean}>) {
      const {userId, keepUnsynced} = action.payload;
      const runs = Object.values(state.entities).filter(
        run => run.userId === userId && (run.syncState === 'synced' || !keepUnsynced),
      );
      removeRuns(state, runs);
      Reflect.deleteProperty(state.cursors, userId);
    },
    cleanupsFinished(state, action: PayloadAction<string[]>) {
      cancelCleanups(state, action.payload);
    },
  },
});

export const {
  runsAdded,
  runEdited,
  guestRunsAdopted,
  unsyncedRunsReleased,
  uploadsStarted,
  uploadsStopped,
  cloudRunsReceived,
  runsDownloaded,
  accountRunsRemoved,
  cleanupsFinished,
} = runsSlice.actions;
