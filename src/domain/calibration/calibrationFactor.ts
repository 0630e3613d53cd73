export const TRACK_LAP_M = 400;
export const KNOWN_DISTANCE_RANGE_M = {min: 100, max: 5000};
export const FACTOR_DECIMALS = 4;

const MIN_FACTOR = 0.85;
const MAX_FACTOR = 1.15;

export function isKnownDistanceValid(distanceM: number) {
  return distanceM >= KNOWN_DISTANCE_RANGE_M.min && distanceM <= KNOWN_DISTANCE_RANGE_M.max;
}

/** Rounded as it is shown. Null if the pod measured no distance. */
export function computeCalibrationFactor(knownDistanceM: number, rawDistanceM: number) {
  return rawDistanceM > 0 ? Number((knownDistanceM / rawDistanceM).toFixed(FACTOR_DECIMALS)) : null;
}

export function isFactorValid(factor: number | null) {
  return factor !== null && factor >= MIN_FACTOR && factor <= MAX_FACTOR;
}
