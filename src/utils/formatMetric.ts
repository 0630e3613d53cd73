import {PACE_BAND_WIDTH_S_PER_KM} from '../domain/analysis/paceBands';
import {getPaceFromSpeed} from '../domain/summary/formulas';
import type {GaitMetric, Metric} from '../domain/summary/summary';
import {METERS_PER_UNIT, type Units} from '../domain/units';
import {i18n} from '../i18n';
import type {metrics} from '../i18n/en/metrics';
import {formatDuration, formatNumber, formatPace, formatPaceWithUnit} from './formatFigures';

interface MetricFormat {
  unit: keyof typeof metrics.units;
  decimalCount: number;
}

/** Speed is shown as pace. The others keep their units with miles, as on running watches. */
const METRIC_FORMATS: Record<GaitMetric, MetricFormat> = {
  cadenceSpm: {unit: 'spm', decimalCount: 0},
  strideM: {unit: 'm', decimalCount: 2},
  contactMs: {unit: 'ms', decimalCount: 0},
  flightMs: {unit: 'ms', decimalCount: 0},
  vertOscCm: {unit: 'cm', decimalCount: 1},
  verticalRatioPct: {unit: 'percent', decimalCount: 1},
  pitchDeg: {unit: 'degree', decimalCount: 1},
  rollDeg: {unit: 'degree', decimalCount: 1},
  stiffnessKnM: {unit: 'kNPerM', decimalCount: 1},
  speedLossMps: {unit: 'mps', decimalCount: 2},
  posturePowerRatioPct: {unit: 'percent', decimalCount: 1},
  powerVertW: {unit: 'watt', decimalCount: 0},
  powerHorizW: {unit: 'watt', decimalCount: 0},
  powerLatW: {unit: 'watt', decimalCount: 0},
  impactG: {unit: 'g', decimalCount: 1},
  impactVertG: {unit: 'g', decimalCount: 1},
  impactHorizG: {unit: 'g', decimalCount: 1},
  impactLatG: {unit: 'g', decimalCount: 1},
};

export function getMetricLabel(metric: Metric) {
  return i18n.t(`metrics.labels.${metric}`);
}

export function getMetricUnit(metric: Metric, units: Units) {
  return i18n.t(`metrics.units.${metric === 'speedMps' ? units : METRIC_FORMATS[metric].unit}`);
}

/** The number to plot: seconds per kilometer or mile for speed, otherwise the stored value. */
export function toDisplayValue(metric: Metric, value: number | null, units: Units) {
  if (metric !== 'speedMps') {
    return value;
  }
  const paceSPerKm = getPaceFromSpeed(value);
  return paceSPerKm === null ? null : (paceSPerKm * METERS_PER_UNIT[units]) / 1000;
}

/** Formats a result of `toDisplayValue`, without its unit. */
export function formatDisplayValue(metric: Metric, displayValue: number | null) {
  return metric === 'speedMps'
    ? formatDuration(displayValue)
    : formatNumber(displayValue, METRIC_FORMATS[metric].decimalCount);
}

/** Formats a stored value without its unit. */
export function formatMetricValue(metric: Metric, value: number | null, units: Units) {
  return formatDisplayValue(metric, toDisplayValue(metric, value, units));
}

/** Formats a stored value with its unit: "244 ms", "7.6%". */
export function formatMetric(metric: Metric, value: number | null, units: Units) {
  const unit = getMetricUnit(metric, units);
  const separator = unit === '%' ? '' : ' ';
  return `${formatMetricValue(metric, value, units)}${separator}${unit}`;
}

/** The signed difference of two values as they are displayed, so that the three figures agree. */
export function formatMetricChange(metric: GaitMetric, fromValue: number, toValue: number) {
  const {decimalCount} = METRIC_FORMATS[metric];
  const change = Number(toValue.toFixed(decimalCount)) - Number(fromValue.toFixed(decimalCount));
  return `${change > 0 ? '+' : ''}${formatNumber(change, decimalCount)}`;
}

/** "5:00–5:20 /km". */
export function formatPaceBand(fastestSPerKm: number, units: Units) {
  const slowestSPerKm = fastestSPerKm + PACE_BAND_WIDTH_S_PER_KM;
  return `${formatPace(fastestSPerKm, units)}–${formatPaceWithUnit(slowestSPerKm, units)}`;
}
