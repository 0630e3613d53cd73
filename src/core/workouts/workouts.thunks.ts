import type {Workout} from '../../domain/workouts/workout';
import {selectOwnerId} from '../account/account.slice';
import type {AppThunk} from '../core';
import {workoutDeleted, workoutSaved} from './workouts.slice';

export function saveWorkout(workout: Workout): AppThunk {
  return (dispatch, getState, {services}) => {
    const wallTimeMs = services.clock.getWallTimeMs();
    dispatch(workoutSaved({workout, userId: selectOwnerId(getState()), wallTimeMs}));
  };
}

export function deleteWorkout(id: string): AppThunk {
  return (dispatch, _getState, {services}) => {
    dispatch(workoutDeleted({id, wallTimeMs: services.clock.getWallTimeMs()}));
  };
}
