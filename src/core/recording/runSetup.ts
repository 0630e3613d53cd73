import type {RunSetup} from '../../domain/recording/recorderState';
import type {RunMode} from '../../domain/runs/run';
import type {Workout} from '../../domain/workouts/workout';
import type {CoreContext} from '../core';
import {selectPairedPods} from '../pods/pods.slice';

export interface StartOptions {
  mode: RunMode;
  workout: Workout | null;
  /** False for an outdoor run without the location permission, which is then pod-only. */
  isLocationUsed: boolean;
}

/** Copies the pods and settings that stay fixed for the whole run. */
export function createRunSetup({services, getState}: CoreContext, options: StartOptions): RunSetup {
  const {mode, workout, isLocationUsed} = options;
  const {treadmillScale, isAutoPauseEnabled} = getState().settings;
  return {
    id: services.createUuid(),
    mode,
    startedAt: Math.round(services.clock.getWallTimeMs()),
    utcOffsetMin: services.clock.getUtcOffsetMin(),
    pods: selectPairedPods(getState()).map(({id, side, profile, calibrationFactor}) => ({
      id,
      side,
      profile,
      calibrationFactor,
    })),
    distanceScale: mode === 'treadmill' ? treadmillScale : 1,
    workoutName: workout?.name ?? null,
    isLocationUsed: mode === 'outdoor' && isLocationUsed,
    isAutoPauseEnabled,
  };
}
