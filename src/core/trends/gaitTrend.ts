import type {PaceBandFigures} from '../../domain/analysis/paceBands';
import type {RunFigures} from '../../domain/analysis/runFigures';
import {METRICS, type Metric, type Series} from '../../domain/summary/summary';
import {getMedian, getWeightedMean} from '../../utils/statistics';

/** The figures of each bucket's runs: buckets oldest first, runs newest first. */
export type BucketFigures = RunFigures[][];

/** How many of the runs before a given one count toward its usual values. */
export const USUAL_VALUE_RUN_COUNT = 30;
export const MIN_USUAL_VALUE_RUN_COUNT = 3;

function listBandValues(figuresList: RunFigures[], fastestSPerKm: number, metric: Metric) {
  return figuresList.flatMap(({paceBands}) => {
    const band = paceBands.find(candidate => candidate.fastestSPerKm === fastestSPerKm);
    const value = band?.averages[metric];
    return band && value !== undefined ? {value, weight: band.durationS} : [];
  });
}

/** Every band with steady running, fastest first, and the one that has the most of it. */
export function listPaceBands(figuresList: RunFigures[]) {
  const durationsS = new Map<number, number>();
  for (const {fastestSPerKm, durationS} of figuresList.flatMap(({paceBands}) => paceBands)) {
    durationsS.set(fastestSPerKm, (durationsS.get(fastestSPerKm) ?? 0) + durationS);
  }
  const [longest] = [...durationsS].sort((first, second) => second[1] - first[1]);
  return {
    bandPaces: [...durationsS.keys()].sort((first, second) => first - second),
    mainBandPace: longest?.[0] ?? null,
  };
}

/** The gait metrics that at least one run measured in steady running. */
export function listTrendMetrics(figuresList: RunFigures[]) {
  const bands = figuresList.flatMap(({paceBands}) => paceBands);
  return METRICS.filter(metric => metric !== 'speedMps').filter(metric =>
    bands.some(({averages}) => metric in averages),
  );
}

/** One point per bucket: the metric's mean in the band, weighted by the time spent in it. */
export function buildGaitTrend(
  bucketFigures: BucketFigures,
  fastestSPerKm: number,
  metric: Metric,
): Series {
  return bucketFigures.map(figuresList => {
    const entries = listBandValues(figuresList, fastestSPerKm, metric);
    return entries.length > 0 ? getWeightedMean(entries) : null;
  });
}

/**
 * Compares a run with the median of earlier runs in the same pace band. Takes the run's longest
 * band that enough earlier runs share, and returns null if there is none.
 */
export function compareWithUsual(
  paceBands: PaceBandFigures[],
  earlierFigures: RunFigures[],
  metric: Metric,
) {
  for (const {fastestSPerKm, averages} of paceBands) {
    const value = averages[metric];
    const entries = listBandValues(earlierFigures, fastestSPerKm, metric);
    if (value !== undefined && entries.length >= MIN_USUAL_VALUE_RUN_COUNT) {
      const usualValue = getMedian(entries.map(entry => entry.value));
      return {fastestSPerKm, value, usualValue, runCount: entries.length};
    }
  }
  return null;
}
