import {MIN_MOVING_SPEED_MPS, type GaitField} from '../gait/gaitFields';
import type {Run} from '../runs/run';
import type {PodColumns, Samples} from '../samples/samples';
import {getImpactG, getLeftPct, getPosturePowerRatioPct, getVerticalRatioPct} from './formulas';
import {SAMPLED_METRICS, type MetricAverages, type SampledMetric} from './summary';

// The loops here run once per second and metric on an interpreter, where a function call costs more
// than the rest of an iteration. So they test for NaN with `value === value`, not Number.isNaN.

/** One value per second of the run; NaN means no value. */
export type MetricColumns = Record<SampledMetric, Float32Array>;

export interface FootPair<Value> {
  left: Value;
  right: Value;
}

/** A run's samples as the analyses read them: with `distanceScale` applied. */
export interface RunColumns {
  secondCount: number;
  /** 1 for the seconds that count toward averages. */
  isMoving: Uint8Array;
  combined: MetricColumns;
  /** Null unless both a left and a right pod supplied data. */
  feet: FootPair<MetricColumns> | null;
}

function mapSampledMetrics<Value>(getValue: (metric: SampledMetric) => Value) {
  const values = {} as Record<SampledMetric, Value>;
  for (const metric of SAMPLED_METRICS) {
    values[metric] = getValue(metric);
  }
  return values;
}

function averagePair(first: Float32Array, second: Float32Array) {
  const means = first.slice();
  for (let index = 0, length = means.length; index < length; index++) {
    const firstValue = first[index] as number;
    const secondValue = second[index] as number;
    if (secondValue === secondValue) {
      means[index] = firstValue === firstValue ? (firstValue + secondValue) / 2 : secondValue;
    }
  }
  return means;
}

function averageColumns([first, second]: Float32Array[], secondCount: number) {
  if (first && second) {
    return averagePair(first, second);
  }
  return first ?? new Float32Array(secondCount).fill(NaN);
}

/** Cadence 0 counts as no value. */
function getMeasuredColumn(pod: PodColumns, field: GaitField) {
  return field === 'cadenceSpm' ? pod[field].map(value => value || NaN) : pod[field];
}

/**
 * The mean of the pods that have a value in each second, or NaN. `distanceScale` is not applied.
 * The result can be the samples' own array, so callers must not modify it.
 */
export function combineFeet(samples: Samples, field: GaitField): Float32Array {
  const columns = samples.pods.map(pod => getMeasuredColumn(pod, field));
  return averageColumns(columns, samples.secondCount);
}

function buildFootColumns(pod: PodColumns, distanceScale: number): MetricColumns {
  const scaleColumn = (column: Float32Array) =>
    distanceScale === 1 ? column : column.map(value => value * distanceScale);
  return {
    ...pod,
    speedMps: scaleColumn(pod.speedMps),
    strideM: scaleColumn(pod.strideM),
    cadenceSpm: getMeasuredColumn(pod, 'cadenceSpm'),
    impactG: pod.impactVertG.map((verticalG, index) =>
      getImpactG(verticalG, pod.impactHorizG[index] ?? NaN, pod.impactLatG[index] ?? NaN),
    ),
  };
}

function hasData(columns: MetricColumns | undefined): columns is MetricColumns {
  return columns !== undefined && columns.speedMps.some(speedMps => speedMps >= 0);
}

export function buildRunColumns(
  run: Pick<Run, 'pods' | 'distanceScale'>,
  samples: Samples,
): RunColumns {
  const {secondCount} = samples;
  const pods = samples.pods.map(pod => buildFootColumns(pod, run.distanceScale));
  const left = pods[run.pods.findIndex(({side}) => side === 'left')];
  const right = pods[run.pods.findIndex(({side}) => side === 'right')];
  // From the unscaled speed, so that a treadmill correction leaves the other averages as they are.
  const isMoving = new Uint8Array(
    combineFeet(samples, 'speedMps').map(speedMps => (speedMps >= MIN_MOVING_SPEED_MPS ? 1 : 0)),
  );
  const combined = mapSampledMetrics(metric =>
    averageColumns(
      pods.map(pod => pod[metric]),
      secondCount,
    ),
  );
  const feet = hasData(left) && hasData(right) ? {left, right} : null;
  return {secondCount, isMoving, combined, feet};
}

/** The mean over the moving seconds from `startIndex` up to, but not including, `endIndex`. */
export function getMovingMean(
  column: Float32Array,
  isMoving: Uint8Array,
  startIndex: number,
  endIndex: number,
) {
  let sum = 0;
  let count = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const value = column[index] as number;
    if (value === value && isMoving[index]) {
      sum += value;
      count++;
    }
  }
  return count > 0 ? sum / count : null;
}

/** Builds every metric's average from the sampled metrics' means. */
export function buildAverages(getMean: (metric: SampledMetric) => number | null): MetricAverages {
  const means = mapSampledMetrics(getMean);
  return Object.assign(means, {
    verticalRatioPct: getVerticalRatioPct(means.vertOscCm, means.strideM),
    posturePowerRatioPct: getPosturePowerRatioPct(
      means.powerVertW,
      means.powerHorizW,
      means.powerLatW,
    ),
  });
}

/** Each foot's mean over the seconds in which both have a value; null if there are none. */
export function getPairedMeans(
  feet: FootPair<MetricColumns>,
  metric: SampledMetric,
  startIndex: number,
  endIndex: number,
): FootPair<number> | null {
  const [leftColumn, rightColumn] = [feet.left[metric], feet.right[metric]];
  let leftSum = 0;
  let rightSum = 0;
  let count = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const leftValue = leftColumn[index] as number;
    const rightValue = rightColumn[index] as number;
    // False for NaN, and for the two zeros of a standing runner, which would only dilute the means.
    if (leftValue + rightValue > 0) {
      leftSum += leftValue;
      rightSum += rightValue;
      count++;
    }
  }
  return count > 0 ? {left: leftSum / count, right: rightSum / count} : null;
}

export function getContactLeftPct({feet}: RunColumns, startIndex: number, endIndex: number) {
  const means = feet && getPairedMeans(feet, 'contactMs', startIndex, endIndex);
  return means && getLeftPct(means.left, means.right);
}
