import {createSelector} from '@reduxjs/toolkit';
import {selectUserId} from '../account/account.slice';
import type {RootState} from '../rootReducer';
import {workoutsAdapter} from './workouts.slice';

const {selectAll} = workoutsAdapter.getSelectors((state: RootState) => state.workouts);

/** The guest's and the signed-in account's workouts, most recently edited first. */
export const selectVisibleWorkouts = createSelector([selectAll, selectUserId], (workouts, userId) =>
  workouts
    .filter(workout => !workout.deleted && (workout.userId === null || workout.userId === userId))
    .sort((first, second) => second.updatedAt - first.updatedAt),
);
