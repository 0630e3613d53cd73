const DOUBLE_TAP_INTERVAL_MS = 500;

/** Whether a tap now may be the second of a double tap that began at `Date.now()` = `timeMs`. */
export function isWithinDoubleTap(timeMs: number) {
  return Math.abs(Date.now() - timeMs) < DOUBLE_TAP_INTERVAL_MS;
}
