import type {RunFigures} from '../../domain/analysis/runFigures';
import {isImbalanced} from '../../domain/summary/formulas';
import {BALANCE_METRICS, type BalanceMetric, type Series} from '../../domain/summary/summary';
import {getMean} from '../../utils/statistics';
import type {BucketFigures} from './gaitTrend';

const RECENT_RUN_COUNT = 8;
const MIN_IMBALANCED_RUN_COUNT = 3;
const MIN_IMBALANCED_FRACTION = 0.75;

export interface PersistentImbalance {
  metric: BalanceMetric;
  /** The foot with the larger share. */
  side: 'left' | 'right';
  imbalancedRunCount: number;
  runCount: number;
}

function listLeftPcts(figuresList: RunFigures[], metric: BalanceMetric) {
  return figuresList.flatMap(({leftPcts}) => leftPcts[metric] ?? []);
}

export function listBalanceMetrics(figuresList: RunFigures[]) {
  return BALANCE_METRICS.filter(metric => figuresList.some(({leftPcts}) => metric in leftPcts));
}

/** One point per bucket: the mean of its runs' left shares. */
export function buildBalanceTrend(bucketFigures: BucketFigures, metric: BalanceMetric): Series {
  return bucketFigures.map(figuresList => {
    const leftPcts = listLeftPcts(figuresList, metric);
    return leftPcts.length > 0 ? getMean(leftPcts) : null;
  });
}

/** Metrics imbalanced toward the same foot in three quarters of the latest two-pod runs. */
export function findPersistentImbalances(figuresNewestFirst: RunFigures[]): PersistentImbalance[] {
  return BALANCE_METRICS.flatMap(metric => {
    const leftPcts = listLeftPcts(figuresNewestFirst, metric).slice(0, RECENT_RUN_COUNT);
    const imbalancedPcts = leftPcts.filter(isImbalanced);
    const leftCount = imbalancedPcts.filter(leftPct => leftPct > 50).length;
    const imbalancedRunCount = Math.max(leftCount, imbalancedPcts.length - leftCount);
    const runCount = leftPcts.length;
    if (
      imbalancedRunCount < Math.max(MIN_IMBALANCED_RUN_COUNT, runCount * MIN_IMBALANCED_FRACTION)
    ) {
      return [];
    }
    const side = leftCount === imbalancedRunCount ? 'left' : 'right';
    return {metric, side, imbalancedRunCount, runCount};
  });
}
