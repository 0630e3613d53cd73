import {MAX_RUN_DURATION_S} from '../runs/run';

/** Differences below this are timer resolution, not sleep. */
const MIN_SLEEP_S = 0.05;
/** A packet this much earlier than the restored clock shows that the wall clock was set. */
const MIN_REWIND_S = 2;
/** How long after the first packet that follows a disagreement the pods may correct the clock. */
const CORRECTION_PERIOD_MS = 10_000;

export interface Instant {
  monotonicMs: number;
  wallMs: number;
}

/**
 * Seconds since Start, pauses included. It follows the monotonic clock, which may stand still while
 * the phone sleeps. The wall clock counts sleep but can be set, so where it runs ahead, the
 * difference is only an allowance that a pod's uptime has to confirm.
 */
export interface RunClock {
  elapsedS: number;
  instant: Instant;
  /** How far a pod's uptime may move `elapsedS` forward and back. */
  maxAdvanceS: number;
  maxRewindS: number;
  /** Monotonic time; null until a packet follows the latest disagreement. */
  correctionEndMs: number | null;
}

export function createRunClock(instant: Instant): RunClock {
  return {elapsedS: 0, instant, maxAdvanceS: 0, maxRewindS: 0, correctionEndMs: null};
}

export function advanceClock(clock: RunClock, instant: Instant) {
  const monotonicIntervalS = (instant.monotonicMs - clock.instant.monotonicMs) / 1000;
  const wallLeadS = (instant.wallMs - clock.instant.wallMs) / 1000 - monotonicIntervalS;
  clock.elapsedS += monotonicIntervalS;
  clock.instant = instant;
  if (wallLeadS > MIN_SLEEP_S) {
    clock.maxAdvanceS += wallLeadS;
    clock.correctionEndMs = null;
  }
}

/**
 * Continues in a new process, and returns the gap. The monotonic clock may have slept or restarted,
 * so it gives only the gap's minimum; the wall clock proposes the rest.
 */
export function restoreClock(clock: RunClock, instant: Instant) {
  const minGapS = Math.max(0, (instant.monotonicMs - clock.instant.monotonicMs) / 1000);
  const gapS = Math.max(minGapS, (instant.wallMs - clock.instant.wallMs) / 1000);
  clock.elapsedS += gapS;
  clock.instant = instant;
  clock.maxAdvanceS = MAX_RUN_DURATION_S;
  clock.maxRewindS += gapS - minGapS;
  clock.correctionEndMs = null;
  return gapS;
}

/** True if a pod's uptime agrees with the monotonic clock alone: then the wall clock was set. */
export function matchesMonotonicTime(clock: RunClock, podTimeS: number) {
  return Math.abs(clock.elapsedS - clock.maxRewindS - podTimeS) <= MIN_REWIND_S;
}

/** Forbids a rewind, because something has been recorded at the current time. */
export function commitClock(clock: RunClock) {
  clock.maxRewindS = 0;
}

/** Moves the clock, within its allowances, to `podTimeS`: a packet's time by the pod's uptime. */
export function correctClock(clock: RunClock, podTimeS: number) {
  const errorS = podTimeS - clock.elapsedS;
  if (errorS > 0) {
    const advanceS = Math.min(errorS, clock.maxAdvanceS);
    clock.elapsedS += advanceS;
    clock.maxAdvanceS -= advanceS;
  } else if (errorS < -MIN_REWIND_S) {
    clock.elapsedS -= Math.min(-errorS, clock.maxRewindS);
  }
  clock.correctionEndMs ??= clock.instant.monotonicMs + CORRECTION_PERIOD_MS;
  if (clock.instant.monotonicMs > clock.correctionEndMs) {
    clock.maxAdvanceS = 0;
  }
}
