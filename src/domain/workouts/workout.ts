export type StepEnd =
  {type: 'distance'; distanceM: number} | {type: 'time'; durationS: number} | {type: 'lap'};

export interface PaceRange {
  fastestSPerKm: number;
  slowestSPerKm: number;
}

export interface WorkoutStep {
  end: StepEnd;
  targetPace: PaceRange | null;
}

export interface WorkoutBlock {
  repetitionCount: number;
  work: WorkoutStep;
  recovery: WorkoutStep | null;
}

export interface Workout extends WorkoutPlan {
  id: string;
  name: string;
}

export interface WorkoutPlan {
  warmUp: WorkoutStep | null;
  blocks: WorkoutBlock[];
  coolDown: WorkoutStep | null;
}

/** One of the runner's own workouts, with the fields that sync needs. */
export interface SavedWorkout extends Workout {
  userId: string | null;
  updatedAt: number;
  deleted: boolean;
  isSynced: boolean;
}

export type StepKind = 'warmUp' | 'work' | 'recovery' | 'coolDown';

/** A step of the flattened workout, in running order. */
export interface PlannedStep extends WorkoutStep {
  kind: StepKind;
  /** Null for the warm-up and the cool-down. `number` counts from 1. */
  repetition: {blockIndex: number; number: number; count: number} | null;
}

export const MAX_WORKOUT_NAME_LENGTH = 40;
export const MAX_BLOCK_COUNT = 8;
export const MAX_REPETITION_COUNT = 50;

export function listPlannedSteps({warmUp, blocks, coolDown}: WorkoutPlan): PlannedStep[] {
  const steps: PlannedStep[] = [];
  if (warmUp) {
    steps.push({...warmUp, kind: 'warmUp', repetition: null});
  }
  blocks.forEach(({repetitionCount, work, recovery}, blockIndex) => {
    for (let number = 1; number <= repetitionCount; number++) {
      const repetition = {blockIndex, number, count: repetitionCount};
      steps.push({...work, kind: 'work', repetition});
      if (recovery) {
        steps.push({...recovery, kind: 'recovery', repetition});
      }
    }
  });
  if (coolDown) {
    steps.push({...coolDown, kind: 'coolDown', repetition: null});
  }
  return steps;
}
