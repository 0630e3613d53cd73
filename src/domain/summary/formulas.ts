import {MIN_MOVING_SPEED_MPS} from '../gait/gaitFields';

type Value = number | null;

export const MAX_BALANCED_DIFFERENCE_PCT = 3;
/** Keeps an exact 51.5/48.5 balanced in spite of the 32-bit floats of the samples. */
const FLOAT_TOLERANCE_PCT = 1e-4;

export function getLeftPct(leftValue: Value, rightValue: Value) {
  if (leftValue === null || rightValue === null || leftValue + rightValue <= 0) {
    return null;
  }
  return (leftValue / (leftValue + rightValue)) * 100;
}

/** True when the two shares differ by more than 3 points, that is beyond 51.5/48.5. */
export function isImbalanced(leftPct: number) {
  return Math.abs(2 * leftPct - 100) > MAX_BALANCED_DIFFERENCE_PCT + FLOAT_TOLERANCE_PCT;
}

/** Seconds per kilometer; null while standing. */
export function getPaceFromSpeed(speedMps: Value) {
  return speedMps !== null && speedMps >= MIN_MOVING_SPEED_MPS ? 1000 / speedMps : null;
}

/** Seconds per kilometer; null below one meter, where a pace means nothing. */
export function getAveragePace(durationS: number, distanceM: number) {
  return distanceM >= 1 ? (durationS / distanceM) * 1000 : null;
}

/** Centimeters ÷ meters is already a percentage. */
export function getVerticalRatioPct(vertOscCm: Value, strideM: Value) {
  return vertOscCm !== null && strideM ? vertOscCm / strideM : null;
}

export function getPosturePowerRatioPct(verticalW: Value, horizontalW: Value, lateralW: Value) {
  if (verticalW === null || horizontalW === null || lateralW === null) {
    return null;
  }
  const totalW = verticalW + horizontalW + lateralW;
  return totalW > 0 ? ((verticalW + lateralW) / totalW) * 100 : null;
}

/** The magnitude of the three axes; NaN if one of them is NaN. */
export function getImpactG(verticalG: number, horizontalG: number, lateralG: number) {
  return Math.sqrt(verticalG * verticalG + horizontalG * horizontalG + lateralG * lateralG);
}
