import {findBestEfforts} from '../analysis/bestEfforts';
import {analyzeFatigue} from '../analysis/fatigue';
import {buildPaceBands} from '../analysis/paceBands';
import {listSteadyWindows} from '../analysis/steadyWindows';
import type {Run} from '../runs/run';
import type {Samples} from '../samples/samples';
import {METERS_PER_UNIT} from '../units';
import {
  buildAverages,
  buildRunColumns,
  getMovingMean,
  getPairedMeans,
  type RunColumns,
} from './columns';
import {getAveragePace, getLeftPct, isImbalanced} from './formulas';
import {buildLaps, buildSplits} from './intervals';
import {buildRouteSummary} from './routeSummary';
import {buildSeries, getSeriesIntervalS} from './series';
import {BALANCE_METRICS, type Balance, type BalanceMetric, type RunSummary} from './summary';
import {buildTimeline} from './timeline';

function getBalance({feet, secondCount}: RunColumns, metric: BalanceMetric): Balance | null {
  const means = feet && getPairedMeans(feet, metric, 0, secondCount);
  const leftPct = means && getLeftPct(means.left, means.right);
  if (!means || leftPct === null) {
    return null;
  }
  return {
    leftValue: means.left,
    rightValue: means.right,
    leftPct,
    rightPct: 100 - leftPct,
    isImbalanced: isImbalanced(leftPct),
  };
}

function buildBalance(columns: RunColumns) {
  const entries = BALANCE_METRICS.map(metric => [metric, getBalance(columns, metric)]);
  return Object.fromEntries(entries) as Record<BalanceMetric, Balance | null>;
}

export function buildRunSummary(
  run: Pick<Run, 'durationS' | 'distanceScale' | 'pods' | 'laps'>,
  samples: Samples,
): RunSummary {
  const columns = buildRunColumns(run, samples);
  const {combined, feet, isMoving, secondCount} = columns;
  const timeline = buildTimeline(samples.distanceM, run.durationS, run.distanceScale);
  const seriesIntervalS = getSeriesIntervalS(secondCount);
  const steadyWindows = listSteadyWindows(columns);
  return {
    distanceM: timeline.totalDistanceM,
    averages: buildAverages(metric => getMovingMean(combined[metric], isMoving, 0, secondCount)),
    balance: feet && buildBalance(columns),
    splits: {
      km: buildSplits(columns, timeline, METERS_PER_UNIT.km),
      mi: buildSplits(columns, timeline, METERS_PER_UNIT.mi),
    },
    laps: buildLaps(columns, timeline, run.laps),
    seriesIntervalS,
    series: buildSeries(combined, isMoving, seriesIntervalS),
    footSeries: feet && {
      left: buildSeries(feet.left, isMoving, seriesIntervalS),
      right: buildSeries(feet.right, isMoving, seriesIntervalS),
    },
    route: buildRouteSummary(samples.route, timeline),
    bestEffortsS: findBestEfforts(timeline),
    paceBands: buildPaceBands(steadyWindows),
    fatigue: analyzeFatigue(steadyWindows, run.durationS),
  };
}

/** The fields of a run's row that follow from its samples. */
export function getRowFigures(summary: RunSummary, durationS: number) {
  return {
    distanceM: summary.distanceM,
    avgPaceSPerKm: getAveragePace(durationS, summary.distanceM),
    avgCadenceSpm: summary.averages.cadenceSpm,
    avgStrideM: summary.averages.strideM,
    bestEffortsS: summary.bestEffortsS,
  } satisfies Partial<Run>;
}
