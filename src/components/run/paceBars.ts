import {getMedian} from '../../utils/statistics';
import {getAxisFraction} from '../charts/chartAxes';

const MIN_BAR_FRACTION = 0.25;
const MIN_PACE_SPAN_S = 40;
/** A slower interval gets the shortest bar, so that one long stop does not level the others. */
const MAX_PACE_TO_MEDIAN_RATIO = 1.6;

/** Returns a function from a pace to its bar's share of the full length. Faster is longer. */
export function createPaceBarScale(pacesSPerKm: (number | null)[]) {
  const paces = pacesSPerKm.filter(pace => pace !== null);
  const fastest = Math.min(...paces);
  const slowest = Math.min(Math.max(...paces), getMedian(paces) * MAX_PACE_TO_MEDIAN_RATIO);
  const range = {top: fastest, bottom: Math.max(slowest, fastest + MIN_PACE_SPAN_S)};
  return (paceSPerKm: number | null) =>
    paceSPerKm === null
      ? 0
      : MIN_BAR_FRACTION + (1 - MIN_BAR_FRACTION) * getAxisFraction(range, paceSPerKm);
}

/** Returns -1 if no interval has a pace. */
export function findFastestIndex(pacesSPerKm: (number | null)[]) {
  return pacesSPerKm.indexOf(Math.min(...pacesSPerKm.filter(pace => pace !== null)));
}
