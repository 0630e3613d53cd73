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
const MAX_SPEED_DIFFERENCE = 0.015;
const MIN_STANDARD_ERROR_COUNT = 3;
/** Below this, speed was constant, and a fit would divide rounding errors. */
const MIN_LOG_SPEED_VARIANCE = 1e-6;

const FATIGUE_METRICS = ['contactMs', 'cadenceSpm', 'stiffnessKnM', 'contactLeftPct'] as const;
export type FatigueMetric = (typeof FATIGUE_METRICS)[number];

/** The smallest change that is reported, in percent of the early value. */
const MIN_CHANGE_PCT: Record<FatigueMetric, number> = {
  contactMs: 1.75,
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

function getVariance(values: number[]) {
  const mean = getMean(values);
  return getMean(values.map(value => (value - mean) ** 2));
}

/**
 * Moves each speed toward the mean by the share of the variance that is noise (regression
 * calibration). Otherwise noise alone would pair windows from two different treadmill speeds.
 */
function removeSpeedNoise(windows: SteadyWindow[]) {
  const speedsMps = windows.map(({speedMps}) => speedMps);
  const meanMps = getMean(speedsMps);
  const variance = getVariance(speedsMps);
  const noiseVariance = getMean(windows.map(({speedNoiseMps}) => speedNoiseMps ** 2));
  const reliability = variance > noiseVariance ? 1 - noiseVariance / variance : 0;
  return windows.map(steadyWindow => ({
    ...steadyWindow,
    speedMps: meanMps + reliability * (steadyWindow.speedMps - meanMps),
  }));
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
  return Math.sqrt(getVariance(values) / (values.length - 1));
}

/**
 * The exponent k in `value ∝ speed^k`, by least squares on logarithms. Each third is centered on its
 * own means, so a change between the thirds does not enter the fit.
 */
function fitSpeedExponent(thirds: SteadyWindow[][], metric: FatigueMetric) {
  let covariance = 0;
  let variance = 0;
  for (const windows of thirds) {
    const points = windows.flatMap(steadyWindow => {
      const value = getWindowValue(steadyWindow, metric);
      return value ? {x: Math.log(steadyWindow.speedMps), y: Math.log(value)} : [];
    });
    const [meanX, meanY] = [getMean(points.map(({x}) => x)), getMean(points.map(({y}) => y))];
    for (const {x, y} of points) {
      covariance += (x - meanX) * (y - meanY);
      variance += (x - meanX) ** 2;
    }
  }
  return variance > MIN_LOG_SPEED_VARIANCE ? covariance / variance : 0;
}

function compareMetric(pairs: Pair<SteadyWindow>[], metric: FatigueMetric, speedExponent: number) {
  const valuePairs = pairs.flatMap(({early, late}) => {
    const [earlyValue, lateValue] = [getWindowValue(early, metric), getWindowValue(late, metric)];
    // A runner who slows down is the slower one in most pairs; this factor removes that bias.
    const speedFactor = (early.speedMps / late.speedMps) ** speedExponent;
    return earlyValue && lateValue ? {early: earlyValue, late: lateValue * speedFactor} : [];
  });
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
  const earlyWindows = warmWindows.slice(0, thirdCount);
  const lateWindows = warmWindows.slice(-thirdCount);
  const pairs = matchWindows(removeSpeedNoise(earlyWindows), removeSpeedNoise(lateWindows));
  if (pairs.length < Math.max(MIN_PAIR_COUNT, thirdCount * MIN_MATCHED_FRACTION)) {
    return {status: 'pacesDiffer'};
  }
  return {
    status: 'compared',
    paceSPerKm: 1000 / getMean(pairs.map(({early}) => early.speedMps)),
    matchedDurationS: pairs.length * WINDOW_DURATION_S,
    comparisons: FATIGUE_METRICS.map(metric =>
      compareMetric(pairs, metric, fitSpeedExponent([earlyWindows, lateWindows], metric)),
    ).filter(comparison => comparison !== null),
  };
}
