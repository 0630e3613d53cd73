import type {GaitField} from '../gait/gaitFields';
import type {PlannedStep} from '../workouts/workout';
import type {Units} from '../units';

export type Metric = GaitField | 'verticalRatioPct' | 'posturePowerRatioPct' | 'impactG';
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
  averages: MetricAverages;
  /** Null unless the run has data from two pods. */
  balance: Record<BalanceMetric, Balance | null> | null;
  splits: Record<Units, Interval[]>;
  laps: Lap[];
  seriesIntervalS: number;
  /** Both feet combined. A metric that was never measured is absent. */
  series: Partial<Record<Metric, Series>>;
  route: RouteSummary | null;
}
