import type {Run} from '../runs/run';
import {listPlannedSteps, type Workout} from '../workouts/workout';
import {createDistanceMerger, type DistanceMerger} from './distanceMerger';
import {createLapTracker, type LapTracker} from './lapTracker';
import type {PauseInterval} from './pauses';
import type {PodOdometer} from './podOdometer';
import {createRouteRecorder, type RouteRecorder} from './routeRecorder';
import {createRunClock, type Instant, type RunClock} from './runClock';

export interface RunSetup extends Pick<
  Run,
  'id' | 'mode' | 'startedAt' | 'utcOffsetMin' | 'pods' | 'distanceScale' | 'workoutName'
> {
  isLocationUsed: boolean;
  isAutoPauseEnabled: boolean;
}

export interface PodTrack {
  odometer: PodOdometer | null;
  /** True until a packet has related the pod's uptime to this run's clock. */
  isNewConnection: boolean;
}

/** Everything about an active run except its samples. As JSON, this is the checkpoint. */
export interface RecorderState {
  setup: RunSetup;
  clock: RunClock;
  pauses: PauseInterval[];
  /** In the order of `setup.pods`. */
  podTracks: PodTrack[];
  distance: DistanceMerger;
  laps: LapTracker;
  route: RouteRecorder;
  /** When the runner was first seen standing, in seconds since Start. */
  standingSinceS: number | null;
  /** Set by Stop. */
  finalDurationS: number | null;
}

export function createRecorderState(
  setup: RunSetup,
  workout: Workout | null,
  now: Instant,
): RecorderState {
  return {
    setup,
    clock: createRunClock(now),
    pauses: [],
    podTracks: setup.pods.map(() => ({odometer: null, isNewConnection: true})),
    distance: createDistanceMerger(setup.pods.length),
    laps: createLapTracker(workout ? listPlannedSteps(workout) : []),
    route: createRouteRecorder(),
    standingSinceS: null,
    finalDurationS: null,
  };
}
