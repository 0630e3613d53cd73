import {getWeightedMean} from '../../utils/statistics';
import type {Metric, RunSummary} from '../summary/summary';

/** As a fraction of the average. */
const MAX_WALKING_SHIFT = 0.05;

export type PercentileZone = 'lowest' | 'low' | 'typical' | 'high' | 'highest';
export type FootStrike = 'forefoot' | 'midfoot' | 'rearfoot';

/** Zone i lies between boundaries i − 1 and i; the first and last zone are open-ended. */
export interface Reference {
  source: 'garmin' | 'footStrike';
  boundaries: readonly number[];
  zones: readonly (PercentileZone | FootStrike)[];
}

/** `boundaries` are the 5th, 30th, 70th and 95th percentile of the value. */
function createGarminReference(boundaries: number[]): Reference {
  return {source: 'garmin', boundaries, zones: ['lowest', 'low', 'typical', 'high', 'highest']};
}

/** Only metrics with a published reference; the sources are in docs/metrics.md. */
export const REFERENCES: Partial<Record<Metric, Reference>> = {
  cadenceSpm: createGarminReference([153, 164, 174, 183]),
  contactMs: createGarminReference([218, 248, 277, 308]),
  vertOscCm: createGarminReference([6.4, 8.1, 9.7, 11.5]),
  verticalRatioPct: createGarminReference([6.1, 7.4, 8.6, 10.1]),
  pitchDeg: {source: 'footStrike', boundaries: [-1, 8], zones: ['forefoot', 'midfoot', 'rearfoot']},
};

/**
 * False if walking moved the run's average away from that of its steady running. Percentiles among
 * runners would then rate the walking.
 */
export function isRunningAverage(
  {averages, paceBands}: Pick<RunSummary, 'averages' | 'paceBands'>,
  metric: Metric,
) {
  const runningAverage = getWeightedMean(
    paceBands.flatMap(band => {
      const value = band.averages[metric];
      return value === undefined ? [] : {value, weight: band.durationS};
    }),
  );
  return Math.abs((averages[metric] ?? NaN) / runningAverage - 1) <= MAX_WALKING_SHIFT;
}

/** A value on a boundary belongs to the zone nearer the middle. */
export function getZoneIndex({boundaries}: Reference, value: number) {
  return boundaries.filter((boundary, index) =>
    index < boundaries.length / 2 ? value >= boundary : value > boundary,
  ).length;
}
