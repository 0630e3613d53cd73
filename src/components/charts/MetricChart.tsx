import {useMemo} from 'react';
import type {Metric} from '../../domain/summary/summary';
import {useUnits} from '../../hooks/useUnits';
import {
  formatDisplayValue,
  getMetricLabel,
  getMetricUnit,
  toDisplayValue,
} from '../../utils/formatMetric';
import {TimeChart, type TimeChartProps} from './TimeChart';

/** In display units. Each is a change that a runner would call real. */
export const MIN_SPANS: Record<Metric, number> = {
  speedMps: 30,
  cadenceSpm: 10,
  strideM: 0.1,
  contactMs: 20,
  flightMs: 20,
  vertOscCm: 1,
  verticalRatioPct: 1,
  pitchDeg: 3,
  rollDeg: 3,
  stiffnessKnM: 1,
  speedLossMps: 0.06,
  posturePowerRatioPct: 3,
  powerVertW: 10,
  powerHorizW: 20,
  powerLatW: 6,
  impactG: 1,
  impactVertG: 1,
  impactHorizG: 1,
  impactLatG: 0.6,
};

const WALKING_SIDES: Partial<Record<Metric, TimeChartProps['walkingSide']>> = {
  speedMps: 'high',
  cadenceSpm: 'low',
  strideM: 'low',
  contactMs: 'high',
  flightMs: 'low',
  vertOscCm: 'low',
};

/** `lines` hold stored values, such as a summary's series. */
interface MetricChartProps extends Pick<
  TimeChartProps,
  'lines' | 'durationS' | 'isStatic' | 'onReadoutVisibilityChange'
> {
  metric: Metric;
}

/** A `TimeChart` with a metric's unit, format and scale. Speed is drawn as pace. */
export function MetricChart({metric, lines, ...chartProps}: MetricChartProps) {
  const units = useUnits();
  const displayLines = useMemo(
    () =>
      lines.map(line => ({
        ...line,
        values: line.values.map(value => toDisplayValue(metric, value, units)),
      })),
    [lines, metric, units],
  );
  return (
    <TimeChart
      {...chartProps}
      lines={displayLines}
      minSpan={MIN_SPANS[metric]}
      isPace={metric === 'speedMps'}
      walkingSide={WALKING_SIDES[metric]}
      label={getMetricLabel(metric)}
      unit={getMetricUnit(metric, units)}
      formatValue={value => formatDisplayValue(metric, value)}
    />
  );
}
