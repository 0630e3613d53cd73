import {createEntityAdapter, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {getNextUpdatedAt} from '../../domain/runs/timestamps';
import type {SavedWorkout, Workout} from '../../domain/workouts/workout';
import type {Changes, CloudWorkout, Cursor} from '../../services/firebase/sync';

export const workoutsAdapter = createEntityAdapter<SavedWorkout>();

export interface CloudWorkoutChanges extends Changes<CloudWorkout> {
  userId: string;
  cursor?: Cursor | null;
}

export const workoutsSlice = createSlice({
  name: 'workouts',
  initialState: workoutsAdapter.getInitialState({
    /** By user ID. */
    cursors: {} as Partial<Record<string, Cursor>>,
  }),
  reducers: {
    workoutSaved(
      state,
      action: PayloadAction<{workout: Workout; userId: string | null; wallTimeMs: number}>,
    ) {
      const {workout, userId, wallTimeMs} = action.payload;
      const updatedAt = getNextUpdatedAt(state.entities[workout.id]?.updatedAt ?? 0, wallTimeMs);
      workoutsAdapter.setOne(state, {
        ...workout,
        userId,
        updatedAt,
        deleted: false,
        isSynced: false,
      });
    },
    workoutDeleted(state, action: PayloadAction<{id: string; wallTimeMs: number}>) {
      const workout = state.entities[action.payload.id];
      if (workout?.userId === null) {
        workoutsAdapter.removeOne(state, workout.id);
      } else if (workout) {
        const updatedAt = getNextUpdatedAt(workout.updatedAt, action.payload.wallTimeMs);
        Object.assign(workout, {updatedAt, deleted: true, isSynced: false});
      }
    },
    guestWorkoutsAdopted(state, action: PayloadAction<{userId: string}>) {
      for (const workout of Object.values(state.entities)) {
        workout.userId ??= action.payload.userId;
      }
    },
    /** Makes guest workouts of those that only this phone holds. */
    unsyncedWorkoutsReleased(state, action: PayloadAction<{userId: string}>) {
      for (const workout of Object.values(state.entities)) {
        if (workout.userId === action.payload.userId && !workout.isSynced && !workout.deleted) {
          workout.userId = null;
        }
      }
    },
    /** Applies a pulled page, or the cloud's answer to an upload. */
    cloudWorkoutsReceived(state, action: PayloadAction<CloudWorkoutChanges>) {
      const {userId, rows, deletedIds, cursor} = action.payload;
      for (const row of rows) {
        const workout = state.entities[row.id];
        const isKept =
          workout &&
          (workout.userId !== userId || workout.deleted || workout.updatedAt > row.updatedAt);
        if (!isKept) {
          workoutsAdapter.setOne(state, {...row, userId, deleted: false, isSynced: true});
        }
      }
      workoutsAdapter.removeMany(
        state,
        deletedIds.filter(id => state.entities[id]?.userId === userId),
      );
      if (cursor) {
        state.cursors[userId] = cursor;
      }
    },
    accountWorkoutsRemoved(state, action: PayloadAction<{userId: string; keepUnsynced: boolean}>) {
      const {userId, keepUnsynced} = action.payload;
      const removedIds = Object.values(state.entities)
        .filter(workout => workout.userId === userId && (workout.isSynced || !keepUnsynced))
        .map(workout => workout.id);
      workoutsAdapter.removeMany(state, removedIds);
      Reflect.deleteProperty(state.cursors, userId);
    },
  },
});

export const {
  workoutSaved,
  workoutDeleted,
  guestWorkoutsAdopted,
  unsyncedWorkoutsReleased,
  cloudWorkoutsReceived,
  accountWorkoutsRemoved,
} = workoutsSlice.actions;
