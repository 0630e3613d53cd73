import type {Fatigue} from '../analysis/fatigue';
import type {PaceBandFigures} from '../analysis/paceBands';
import {GAIT_FIELDS} from '../gait/gaitFields';
import type {PlannedStep} from '../workouts/workout';
import type {Units} from '../units';

/** Metrics with a value per second and foot. The two ratios are derived from averages of these. */
export const SAMPLED_METRICS = [...GAIT_FIELDS, 'impactG'] as const;
export type SampledMetric = (typeof SAMPLED_METRICS)[number];

export const METRICS = [...SAMPLED_METRICS, 'verticalRatioPct', 'posturePowerRatioPct'] as const;
export type Metric = (typeof METRICS)[number];
export type GaitMetric = Exclude<Metric, 'speedMps'>;
export type MetricAverages = Record<Metric, number | null>;

export const BALANCE_METRICS = [
  'contactMs',
  'strideM',
  'flightMs',
  'vertOscCm',
  'speedLossMps',
  'stiffnessKnM',
  'powerVertW',
  'powerHorizW',
  'powerLatW',
  'impactVertG',
  'impactHorizG',
  'impactLatG',
] as const;
export type BalanceMetric = (typeof BALANCE_METRICS)[number];

export interface Balance {
  leftValue: number;
  rightValue: number;
  leftPct: number;
  rightPct: number;
  isImbalanced: boolean;
}

/** A split or a lap. */
export interface Interval {
  startS: number;
  durationS: number;
  distanceM: number;
  paceSPerKm: number | null;
  cadenceSpm: number | null;
  contactMs: number | null;
  /** The left foot's share of contact time. */
  contactLeftPct: number | null;
}

export interface Lap extends Interval {
  step: PlannedStep | null;
}

/** Point i is the mean over run time `i × intervalS` to `(i + 1) × intervalS`; null is a gap. */
export type Series = (number | null)[];

/** A metric that was never measured is absent. */
export type MetricSeries = Partial<Record<Metric, Series>>;

export interface Coordinate {
  lat: number;
  lon: number;
}

export interface RouteSummary {
  /** Simplified polylines; the line breaks between them. */
  segments: Coordinate[][];
  /** Where each whole kilometer or mile was reached, by pod distance. `number` counts from 1. */
  markers: Record<Units, (Coordinate & {number: number})[]>;
}

/** Everything that a run's screens show: a pure function of its row and its samples. */
export interface RunSummary {
  distanceM: number;
  averages: MetricAverages;
  /** Null unless the run has data from two pods. */
  balance: Record<BalanceMetric, Balance | null> | null;
  splits: Record<Units, Interval[]>;
  laps: Lap[];
  seriesIntervalS: number;
  /** Both feet combined. */
  series: MetricSeries;
  /** Null unless the run has data from two pods. */
  footSeries: {left: MetricSeries; right: MetricSeries} | null;
  route: RouteSummary | null;
  /** In the order of `BEST_EFFORTS`, for the distances that the run reached. */
  bestEffortsS: number[];
  paceBands: PaceBandFigures[];
  fatigue: Fatigue;
}
