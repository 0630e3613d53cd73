import type {GaitValues} from '../../src/domain/gait/gaitFields';
import {GAIT_FIELDS} from '../../src/domain/gait/gaitFields';
import type {PodReading, PodSide} from '../../src/domain/pods/pod';
import type {Run, RunPod} from '../../src/domain/runs/run';
import {createSamples, type Samples} from '../../src/domain/samples/samples';
import type {PaceRange, Workout, WorkoutStep} from '../../src/domain/workouts/workout';
import {SIMULATED_START_TIME_MS} from '../standIns/simulatedClock';

const STEADY_GAIT: GaitValues = {
  speedMps: 4,
  cadenceSpm: 160,
  strideM: 1.5,
  contactMs: 240,
  flightMs: 135,
  vertOscCm: 9,
  pitchDeg: 4,
  rollDeg: 7,
  stiffnessKnM: 11,
  speedLossMps: 0.25,
  powerVertW: 70,
  powerHorizW: 210,
  powerLatW: 20,
  impactVertG: 8,
  impactHorizG: 4,
  impactLatG: 1,
};

export function buildReading(overrides: Partial<PodReading> = {}): PodReading {
  return {...STEADY_GAIT, uptimeMs: 60_000, totalDistanceM: 0, ...overrides};
}

export function buildRunPod(side: PodSide = 'single'): RunPod {
  return {id: side, side, profile: 'gait', calibrationFactor: 1};
}

/** A 10-minute single-pod treadmill run at `STEADY_GAIT`. */
export function buildRun(overrides: Partial<Run> = {}): Run {
  return {
    id: 'run-1',
    userId: null,
    mode: 'treadmill',
    title: 'Morning run',
    notes: '',
    startedAt: SIMULATED_START_TIME_MS,
    utcOffsetMin: 0,
    durationS: 600,
    distanceM: 2400,
    avgPaceSPerKm: 250,
    avgCadenceSpm: 160,
    avgStrideM: 1.5,
    bestEffortsS: [],
    distanceScale: 1,
    pods: [buildRunPod()],
    pauses: [],
    laps: [],
    workoutName: null,
    syncState: 'local',
    isDownloaded: true,
    updatedAt: SIMULATED_START_TIME_MS,
    deleted: false,
    ...overrides,
  };
}

/** Samples at `STEADY_GAIT`. Each second's distance follows the first pod's speed. */
export function buildSamples(
  run: Pick<Run, 'durationS' | 'pods'>,
  getOverrides: (timeS: number, side: PodSide) => Partial<GaitValues> = () => ({}),
): Samples {
  const samples = createSamples(0, Math.ceil(run.durationS), run.pods.length);
  for (let timeS = 0; timeS < samples.secondCount; timeS++) {
    const podValues = run.pods.map(({side}) => ({...STEADY_GAIT, ...getOverrides(timeS, side)}));
    samples.pods.forEach((columns, podIndex) => {
      for (const field of GAIT_FIELDS) {
        columns[field][timeS] = podValues[podIndex]?.[field] ?? NaN;
      }
    });
    samples.distanceM[timeS] = (podValues[0]?.speedMps ?? 0) * Math.min(1, run.durationS - timeS);
  }
  return samples;
}

/** 2 × (400 m, 30 s of recovery). */
export function buildWorkout(targetPace: PaceRange | null = null): Workout {
  const work: WorkoutStep = {end: {type: 'distance', distanceM: 400}, targetPace};
  const recovery: WorkoutStep = {end: {type: 'time', durationS: 30}, targetPace: null};
  const blocks = [{repetitionCount: 2, work, recovery}];
  return {id: 'workout-1', name: '2 × 400 m', warmUp: null, blocks, coolDown: null};
}
