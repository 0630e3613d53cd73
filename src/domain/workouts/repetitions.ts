import {getAveragePace} from '../summary/formulas';
import type {Lap} from '../summary/summary';
import type {PaceRange, WorkoutStep} from './workout';

/** Below this share of its planned distance or time, a step was skipped or the run ended in it. */
const MIN_COMPLETED_SHARE = 0.8;

export interface Repetition extends Lap {
  number: number;
  paceSPerKm: number;
}

export interface RepetitionComparison {
  blockIndex: number;
  step: WorkoutStep;
  /** The completed repetitions; at least two. */
  repetitions: Repetition[];
  incompleteCount: number;
  averagePaceSPerKm: number | null;
  /** Null without a target pace. */
  inTargetCount: number | null;
  /** The last repetition minus the first. */
  drift: Record<'paceSPerKm' | 'cadenceSpm' | 'contactMs', number | null>;
}

function isCompleted({distanceM, durationS}: Lap, {end}: WorkoutStep) {
  switch (end.type) {
    case 'distance':
      return distanceM >= end.distanceM * MIN_COMPLETED_SHARE;
    case 'time':
      return durationS >= end.durationS * MIN_COMPLETED_SHARE;
    case 'lap':
      return true;
  }
}

/** Allows the half second by which a displayed pace is rounded. */
function isInTarget(paceSPerKm: number, {fastestSPerKm, slowestSPerKm}: PaceRange) {
  return paceSPerKm >= fastestSPerKm - 0.5 && paceSPerKm < slowestSPerKm + 0.5;
}

function getDifference(last: number | null, first: number | null) {
  return last === null || first === null ? null : last - first;
}

function compareBlock(blockIndex: number, workLaps: Lap[]): RepetitionComparison | null {
  const step = workLaps[0]?.step;
  const repetitions = workLaps.flatMap((lap, index) =>
    step && lap.paceSPerKm !== null && isCompleted(lap, step)
      ? [{...lap, paceSPerKm: lap.paceSPerKm, number: lap.step?.repetition?.number ?? index + 1}]
      : [],
  );
  const [first, last] = [repetitions[0], repetitions.at(-1)];
  if (!step || !first || !last || first === last) {
    return null;
  }
  const {targetPace} = step;
  return {
    blockIndex,
    step,
    repetitions,
    incompleteCount: workLaps.length - repetitions.length,
    averagePaceSPerKm: getAveragePace(
      repetitions.reduce((sum, {durationS}) => sum + durationS, 0),
      repetitions.reduce((sum, {distanceM}) => sum + distanceM, 0),
    ),
    inTargetCount:
      targetPace && repetitions.filter(({paceSPerKm}) => isInTarget(paceSPerKm, targetPace)).length,
    drift: {
      paceSPerKm: last.paceSPerKm - first.paceSPerKm,
      cadenceSpm: getDifference(last.cadenceSpm, first.cadenceSpm),
      contactMs: getDifference(last.contactMs, first.contactMs),
    },
  };
}

/** One comparison for each workout block that has at least two completed repetitions. */
export function compareRepetitions(laps: Lap[]): RepetitionComparison[] {
  const workLapsByBlock = new Map<number, Lap[]>();
  for (const lap of laps) {
    if (lap.step?.kind === 'work' && lap.step.repetition) {
      const {blockIndex} = lap.step.repetition;
      workLapsByBlock.set(blockIndex, [...(workLapsByBlock.get(blockIndex) ?? []), lap]);
    }
  }
  return [...workLapsByBlock].flatMap(([index, workLaps]) => compareBlock(index, workLaps) ?? []);
}
