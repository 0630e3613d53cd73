import {getMean} from '../../utils/statistics';
import {WINDOW_DURATION_S, type SteadyWindow} from './steadyWindows';

// The method is described in docs/metrics.md.
const MIN_WARM_UP_S = 300;
const MAX_WARM_UP_S = 600;
const WARM_UP_FRACTION = 0.15;
/** Three minutes on each side. */
const MIN_PAIR_COUNT = 9;
/** Below this share of the early windows, the pairs are chance overlaps of two different paces. */
const MIN_MATCHED_FRACTION = 0.25;
/** Within a pair, as a fraction of the speed. */
const MAX_SPEED_DIFFERENCE = 0.01;
const MIN_STANDARD_ERROR_COUNT = 3;

export const FATIGUE_METRICS = [
  'contactMs',
  'cadenceSpm',
  'stiffnessKnM',
  'contactLeftPct',
] as const;
export type FatigueMetric = (typeof FATIGUE_METRICS)[number];

/** The smallest change that is reported, in percent of the early value. */
const MIN_CHANGE_PCT: Record<FatigueMetric, number> = {
  contactMs: 2,
  cadenceSpm: 1.5,
  stiffnessKnM: 4,
  // One point of an even 50/50 share.
  contactLeftPct: 2,
};

export interface FatigueComparison {
  metric: FatigueMetric;
  earlyValue: number;
  lateValue: number;
  changePct: number;
  /** True if the change is both large enough to matter and clear of the noise. */
  hasChanged: boolean;
}

export type Fatigue =
  | {status: 'tooLittleRunning' | 'pacesDiffer'}
  | {
      status: 'compared';
      paceSPerKm: number;
      /** The running time that was compared on each side. */
      matchedDurationS: number;
      comparisons: FatigueComparison[];
    };

interface Pair<Value> {
  early: Value;
  late: Value;
}

function sortBySpeed(windows: SteadyWindow[]) {
  return [...windows].sort((first, second) => first.speedMps - second.speedMps);
}

/** Pairs early and late windows of the same speed, using each window at most once. */
function matchWindows(earlyWindows: SteadyWindow[], lateWindows: SteadyWindow[]) {
  const earlyStack = sortBySpeed(earlyWindows);
  const lateStack = sortBySpeed(lateWindows);
  const pairs: Pair<SteadyWindow>[] = [];
  let early = earlyStack.pop();
  let late = lateStack.pop();
  while (early && late) {
    const speedDifference = late.speedMps / early.speedMps - 1;
    if (speedDifference > MAX_SPEED_DIFFERENCE) {
      late = lateStack.pop();
    } else if (speedDifference < -MAX_SPEED_DIFFERENCE) {
      early = earlyStack.pop();
    } else {
      pairs.push({early, late});
      early = earlyStack.pop();
      late = lateStack.pop();
    }
  }
  return pairs;
}

function getWindowValue(steadyWindow: SteadyWindow, metric: FatigueMetric) {
  return metric === 'contactLeftPct' ? steadyWindow.contactLeftPct : steadyWindow.averages[metric];
}

function getStandardError(values: number[]) {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map(value => (value - mean) ** 2)) / (values.length - 1));
}

function compareMetric(pairs: Pair<SteadyWindow>[], metric: FatigueMetric) {
  const valuePairs = pairs
    .map(({early, late}) => ({
      early: getWindowValue(early, metric),
      late: getWindowValue(late, metric),
    }))
    .filter((pair): pair is Pair<number> => Boolean(pair.early && pair.late));
  if (valuePairs.length < MIN_PAIR_COUNT) {
    return null;
  }
  const earlyValue = getMean(valuePairs.map(({early}) => early));
  const lateValue = getMean(valuePairs.map(({late}) => late));
  const changePct = (lateValue / earlyValue - 1) * 100;
  const standardError = getStandardError(valuePairs.map(({early, late}) => late - early));
  const hasChanged =
    Math.abs(changePct) >= MIN_CHANGE_PCT[metric] &&
    Math.abs(lateValue - earlyValue) >= MIN_STANDARD_ERROR_COUNT * standardError;
  return {metric, earlyValue, lateValue, changePct, hasChanged};
}

/** Compares the first and last third of the steady running after the warm-up, at matched pace. */
export function analyzeFatigue(windows: SteadyWindow[], durationS: number): Fatigue {
  const warmUpS = Math.max(MIN_WARM_UP_S, Math.min(MAX_WARM_UP_S, durationS * WARM_UP_FRACTION));
  const warmWindows = windows.filter(({startS}) => startS >= warmUpS);
  const thirdCount = Math.floor(warmWindows.length / 3);
  if (thirdCount < MIN_PAIR_COUNT) {
    return {status: 'tooLittleRunning'};
  }
  const pairs = matchWindows(warmWindows.slice(0, thirdCount), warmWindows.slice(-thirdCount));
  if (pairs.length < Math.max(MIN_PAIR_COUNT, thirdCount * MIN_MATCHED_FRACTION)) {
    return {status: 'pacesDiffer'};
  }
  return {
    status: 'compared',
    paceSPerKm: 1000 / getMean(pairs.map(({early}) => early.speedMps)),
    matchedDurationS: pairs.length * WINDOW_DURATION_S,
    comparisons: FATIGUE_METRICS.map(metric => compareMetric(pairs, metric)).filter(
      comparison => comparison !== null,
    ),
  };
}
