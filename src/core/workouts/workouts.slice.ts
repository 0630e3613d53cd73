import {createEntityAdapter, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {getNextUpdatedAt} from '../../domain/runs/timestamps';
import type {SavedWorkout, Workout} from '../../domain/workouts/workout';

export const workoutsAdapter = createEntityAdapter<SavedWorkout>();

export const workoutsSlice = createSlice({
  name: 'workouts',
  initialState: workoutsAdapter.getInitialState(),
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
      if (workout) {
        const updatedAt = getNextUpdatedAt(workout.updatedAt, action.payload.wallTimeMs);
        Object.assign(workout, {updatedAt, deleted: true, isSynced: false});
      }
    },
  },
});

export const {workoutSaved, workoutDeleted} = workoutsSlice.actions;
