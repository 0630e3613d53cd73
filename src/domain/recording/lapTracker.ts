import type {LapMark} from '../runs/run';
import {getAveragePace} from '../summary/formulas';
import {getPaceStatus} from '../workouts/paceStatus';
import type {PlannedStep, StepEnd} from '../workouts/workout';
import {interpolateDistanceM, interpolateTimeS, type Progress} from './distanceMerger';
import type {LapFigures, StepProgress} from './liveFigures';

/** A shorter lap is a double tap. */
const MIN_LAP_DURATION_S = 1;

interface LapEnd {
  endS: number;
  /** Null until a packet covers `endS`. */
  endM: number | null;
}

/** Lap N is workout step N, for as long as there are steps. Distances include `distanceScale`. */
export interface LapTracker {
  steps: PlannedStep[];
  ends: LapEnd[];
  /** How many of `ends` have their distance. */
  resolvedCount: number;
}

const RUN_START: LapEnd = {endS: 0, endM: 0};

export function createLapTracker(steps: PlannedStep[]): LapTracker {
  return {steps, ends: [], resolvedCount: 0};
}

export function getCurrentStep({steps, ends}: LapTracker) {
  return steps[ends.length] ?? null;
}

function getLapStart({ends}: LapTracker, lapIndex = ends.length) {
  return ends[lapIndex - 1] ?? RUN_START;
}

function resolveDistances(tracker: LapTracker, from: Progress, to: Progress) {
  let end = tracker.ends[tracker.resolvedCount];
  while (end && end.endS <= to.timeS) {
    end.endM ??= interpolateDistanceM(from, to, end.endS);
    end = tracker.ends[++tracker.resolvedCount];
  }
}

function findStepEnd(tracker: LapTracker, from: Progress, to: Progress, durationS: number) {
  const stepEnd = getCurrentStep(tracker)?.end;
  const {endS: startS, endM: startM} = getLapStart(tracker);
  if (stepEnd?.type === 'time' && startS + stepEnd.durationS <= durationS) {
    return {endS: startS + stepEnd.durationS, endM: null};
  }
  if (
    stepEnd?.type === 'distance' &&
    startM !== null &&
    startM + stepEnd.distanceM <= to.distanceM
  ) {
    const endM = startM + stepEnd.distanceM;
    return {endS: interpolateTimeS(from, to, endM), endM};
  }
  return null;
}

/** Ends every step whose boundary was passed while the distance went from `from` to `to`. */
export function advanceLaps(tracker: LapTracker, from: Progress, to: Progress, durationS: number) {
  resolveDistances(tracker, from, to);
  const end = findStepEnd(tracker, from, to, durationS);
  if (end) {
    tracker.ends.push(end);
    advanceLaps(tracker, from, to, durationS);
  }
}

export function endLap(tracker: LapTracker, durationS: number) {
  if (durationS - getLapStart(tracker).endS >= MIN_LAP_DURATION_S) {
    tracker.ends.push({endS: durationS, endM: null});
  }
}

/** `now` holds the run's current duration and distance. */
export function getLapFigures(tracker: LapTracker, lapIndex: number, now: Progress): LapFigures {
  const start = getLapStart(tracker, lapIndex);
  const end = tracker.ends[lapIndex];
  const durationS = (end?.endS ?? now.timeS) - start.endS;
  const distanceM = (end?.endM ?? now.distanceM) - (start.endM ?? now.distanceM);
  const paceSPerKm = getAveragePace(durationS, distanceM);
  return {number: lapIndex + 1, durationS, distanceM, paceSPerKm};
}

function measureStep(end: StepEnd, lap: LapFigures) {
  if (end.type === 'lap') {
    return {remaining: null, completedFraction: null};
  }
  const [completed, total] =
    end.type === 'time' ? [lap.durationS, end.durationS] : [lap.distanceM, end.distanceM];
  return {remaining: total - completed, completedFraction: completed / total};
}

export function getStepProgress(
  tracker: LapTracker,
  currentLap: LapFigures,
  paceSPerKm: number | null,
): StepProgress | null {
  const step = getCurrentStep(tracker);
  const stepIndex = tracker.ends.length;
  return (
    step && {
      step,
      nextStep: tracker.steps[stepIndex + 1] ?? null,
      stepIndex,
      stepCount: tracker.steps.length,
      ...measureStep(step.end, currentLap),
      paceStatus: step.targetPace && paceSPerKm ? getPaceStatus(paceSPerKm, step.targetPace) : null,
    }
  );
}

/** The laps of a run that stopped at `durationS`. A final sliver joins the lap before it. */
export function listLapMarks({steps, ends}: LapTracker, durationS: number): LapMark[] {
  if (steps.length === 0 && ends.length === 0) {
    return [];
  }
  const endsS = ends.map(({endS}) => endS).filter(endS => endS <= durationS - MIN_LAP_DURATION_S);
  return [...endsS, durationS].map((endS, index) => ({endS, step: steps[index] ?? null}));
}
