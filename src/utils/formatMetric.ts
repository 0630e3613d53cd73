import {getPaceFromSpeed} from '../domain/summary/formulas';
import type {Metric} from '../domain/summary/summary';
import {METERS_PER_UNIT, type Units} from '../domain/units';
import {i18n} from '../i18n';
import type {metrics} from '../i18n/en/metrics';

interface MetricFormat {
  unit: keyof typeof metrics.units;
  decimalCount: number;
}

/** Speed is shown as pace. The others keep their units with miles, as on running watches. */
const METRIC_FORMATS: Record<Exclude<Metric, 'speedMps'>, MetricFormat> = {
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

const NO_VALUE = '--';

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
  if (displayValue === null) {
    return NO_VALUE;
  }
  if (metric === 'speedMps') {
    const paceS = Math.round(displayValue);
    return `${Math.floor(paceS / 60)}:${String(paceS % 60).padStart(2, '0')}`;
  }
  const {decimalCount} = METRIC_FORMATS[metric];
  // Rounding first turns "-0.0" into "0.0".
  return Number(displayValue.toFixed(decimalCount)).toFixed(decimalCount);
}

/** Formats a stored value without its unit. */
export function formatMetricValue(metric: Metric, value: number | null, units: Units) {
  return formatDisplayValue(metric, toDisplayValue(metric, value, units));
}

/** Formats a stored value with its unit: "244 ms", "7.6%". */
export function formatMetric(metric: Metric, value: number | null, units: Units) {
  const unit = getMetricUnit(metric, units);
  const separator = unit === '%' || unit === '°' ? '' : ' ';
  return `${formatMetricValue(metric, value, units)}${separator}${unit}`;
}
