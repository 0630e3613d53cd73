import type {Series} from '../../domain/summary/summary';

export interface ValueAxisOptions {
  /** The smallest range shown, so that noise on a steady run does not look like a change. */
  minSpan: number;
  /** Pace is in seconds per unit: ticks fall on round clock values, and lower values plot higher. */
  isPace?: boolean;
  /** The direction in which walking moves the values. Walk breaks do not stretch the axis. */
  walkingSide?: 'low' | 'high';
}

export interface ValueAxis {
  bottom: number;
  top: number;
  /** From `bottom` to `top`, both included. */
  ticks: number[];
}

export interface TimeAxis {
  unit: 's' | 'min' | 'h';
  ticks: {timeS: number; value: number}[];
}

const MAX_VALUE_STEP_COUNT = 5;
const MAX_TIME_STEP_COUNT = 5;
const PACE_STEPS_S = [5, 10, 15, 30, 60, 120, 180, 240, 300, 600, 900, 1800];
const TIME_STEPS_S = [
  ...[5, 10, 15, 30],
  ...[1, 2, 5, 10, 15, 20, 30].map(minutes => minutes * 60),
  ...[1, 2, 3, 6, 12].map(hours => hours * 3600),
];
/**
 * The bulk of the values is all but `share` of them at each end. The axis extends beyond the bulk
 * by at most `margin` times its range. The running side is wide, since a short sprint matters.
 */
const TAILS = {
  neutral: {share: 0.04, margin: 0.5},
  walking: {share: 0.2, margin: 0.8},
  running: {share: 0.04, margin: 4},
};

function getQuantile(sortedValues: number[], share: number) {
  return sortedValues[Math.round(share * (sortedValues.length - 1))] ?? 0;
}

/** The range of the values, without those that lie far outside the bulk. */
function getInlierRange(sortedValues: number[], {minSpan, walkingSide}: ValueAxisOptions) {
  const getTail = (side: 'low' | 'high') =>
    walkingSide ? TAILS[side === walkingSide ? 'walking' : 'running'] : TAILS.neutral;
  const [lowTail, highTail] = [getTail('low'), getTail('high')];
  const low = getQuantile(sortedValues, lowTail.share);
  const high = getQuantile(sortedValues, 1 - highTail.share);
  const bulkSpan = Math.max(high - low, minSpan);
  const inliers = sortedValues.filter(
    value => value >= low - lowTail.margin * bulkSpan && value <= high + highTail.margin * bulkSpan,
  );
  const [min, max] = [getQuantile(inliers, 0), getQuantile(inliers, 1)];
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return {min: min >= 0 ? Math.max(0, min - padding) : min - padding, max: max + padding};
}

function listDecimalSteps(span: number) {
  const magnitude = 10 ** Math.floor(Math.log10(span / MAX_VALUE_STEP_COUNT));
  return [1, 2, 5, 10, 20].map(factor => factor * magnitude);
}

/** Removes binary rounding error, such as that of 3 × 0.1. */
function roundOffError(value: number) {
  return Number(value.toFixed(9));
}

export function createValueAxis(seriesList: Series[], options: ValueAxisOptions): ValueAxis {
  const values = seriesList.flat().filter(value => value !== null);
  values.sort((first, second) => first - second);
  const {min, max} = getInlierRange(values, options);
  function getFirstTick(step: number) {
    // A pace axis starts on any whole minute: multiples of a long step could start at 0:00.
    const alignment = options.isPace ? Math.min(step, 60) : step;
    return Math.floor(roundOffError(min / alignment)) * alignment;
  }
  const getStepCount = (step: number) =>
    Math.ceil(roundOffError((max - getFirstTick(step)) / step));
  const steps = options.isPace ? PACE_STEPS_S : listDecimalSteps(max - min);
  const step = steps.find(value => getStepCount(value) <= MAX_VALUE_STEP_COUNT) ?? max - min;

  const ticks = Array.from({length: getStepCount(step) + 1}, (_, index) =>
    roundOffError(getFirstTick(step) + index * step),
  );
  if (options.isPace) {
    ticks.reverse();
  }
  return {bottom: ticks[0] ?? min, top: ticks.at(-1) ?? max, ticks};
}

/** Where `value` plots, from 0 at the bottom to 1 at the top. An outlier plots on the edge. */
export function getAxisFraction({bottom, top}: Omit<ValueAxis, 'ticks'>, value: number) {
  return Math.max(0, Math.min(1, (value - bottom) / (top - bottom)));
}

export function createTimeAxis(durationS: number): TimeAxis {
  const stepS = TIME_STEPS_S.find(value => durationS / value <= MAX_TIME_STEP_COUNT) ?? durationS;
  const unit = stepS >= 3600 ? 'h' : stepS >= 60 ? 'min' : 's';
  const secondsPerUnit = {s: 1, min: 60, h: 3600}[unit];
  const ticks = Array.from({length: Math.floor(durationS / stepS) + 1}, (_, index) => ({
    timeS: index * stepS,
    value: (index * stepS) / secondsPerUnit,
  }));
  return {unit, ticks};
}
