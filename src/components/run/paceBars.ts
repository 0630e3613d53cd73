import {createValueAxis, getAxisFraction} from '../charts/chartAxes';

const MIN_BAR_FRACTION = 0.2;
const MIN_PACE_SPAN_S = 40;

/** Returns a function from a pace to its bar's share of the full length. Faster is longer. */
export function createPaceBarScale(pacesSPerKm: (number | null)[]) {
  const axis = createValueAxis([pacesSPerKm], {minSpan: MIN_PACE_SPAN_S, isPace: true});
  return (paceSPerKm: number | null) =>
    paceSPerKm === null
      ? 0
      : MIN_BAR_FRACTION + (1 - MIN_BAR_FRACTION) * getAxisFraction(axis, paceSPerKm);
}

/** Returns -1 if no interval has a pace. */
export function findFastestIndex(pacesSPerKm: (number | null)[]) {
  const fastestPace = pacesSPerKm.reduce<number>(
    (fastest, pace) => Math.min(fastest, pace ?? Infinity),
    Infinity,
  );
  return pacesSPerKm.indexOf(fastestPace);
}
