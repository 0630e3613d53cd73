import {roundSignificant} from '../../utils/statistics';
import {buildAverages, getMovingMean, type MetricColumns} from './columns';
import {METRICS, type MetricSeries} from './summary';

export const MAX_SERIES_POINT_COUNT = 180;
const MIN_SERIES_INTERVAL_S = 5;

export function getSeriesIntervalS(secondCount: number) {
  return Math.max(MIN_SERIES_INTERVAL_S, Math.ceil(secondCount / MAX_SERIES_POINT_COUNT));
}

export function buildSeries(columns: MetricColumns, isMoving: Uint8Array, intervalS: number) {
  const points = Array.from({length: Math.ceil(isMoving.length / intervalS)}, (_, pointIndex) => {
    const startIndex = pointIndex * intervalS;
    const endIndex = Math.min(isMoving.length, startIndex + intervalS);
    return buildAverages(metric => getMovingMean(columns[metric], isMoving, startIndex, endIndex));
  });
  const series: MetricSeries = {};
  for (const metric of METRICS) {
    const values = points.map(point => point[metric]);
    if (values.some(value => value !== null)) {
      series[metric] = values.map(value => (value === null ? null : roundSignificant(value)));
    }
  }
  return series;
}
