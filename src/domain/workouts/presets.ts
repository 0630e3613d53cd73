import type {WorkoutPlan, WorkoutStep} from './workout';

export function createDistanceStep(distanceM: number): WorkoutStep {
  return {end: {type: 'distance', distanceM}, targetPace: null};
}

function createTimeStep(durationS: number): WorkoutStep {
  return {end: {type: 'time', durationS}, targetPace: null};
}

const warmUp = createTimeStep(600);
const coolDown = createTimeStep(300);

export const DEFAULT_BLOCK = {
  repetitionCount: 4,
  work: createDistanceStep(400),
  recovery: createTimeStep(90),
};
export const DEFAULT_PLAN = {warmUp, blocks: [DEFAULT_BLOCK], coolDown} satisfies WorkoutPlan;

export const PRESET_PLANS = {
  short400: {warmUp, blocks: [{...DEFAULT_BLOCK, repetitionCount: 3}], coolDown},
  long1000: {
    warmUp,
    blocks: [{repetitionCount: 5, work: createDistanceStep(1000), recovery: createTimeStep(120)}],
    coolDown,
  },
  sprints: {
    warmUp,
    blocks: [{repetitionCount: 8, work: createTimeStep(20), recovery: createTimeStep(100)}],
    coolDown,
  },
  ladder: {
    warmUp,
    blocks: [400, 800, 1200, 800, 400].map(distanceM => ({
      repetitionCount: 1,
      work: createDistanceStep(distanceM),
      recovery: createDistanceStep(200),
    })),
    coolDown,
  },
  runWalk: {
    warmUp: createTimeStep(300),
    blocks: [{repetitionCount: 6, work: createTimeStep(180), recovery: createTimeStep(60)}],
    coolDown: null,
  },
} satisfies Record<string, WorkoutPlan>;

export type PresetId = keyof typeof PRESET_PLANS;
