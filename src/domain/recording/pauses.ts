import type {Pause} from '../runs/run';
import {MAX_PACKET_INTERVAL_S} from './limits';
import type {Movement} from './podOdometer';

/** `recovery`: the app was gone for more than 10 minutes, and the run was restored paused. */
export type PauseReason = 'manual' | 'auto' | 'recovery';

export interface PauseInterval {
  reason: PauseReason;
  /** The run time at which the pause holds the run. */
  atS: number;
  /** Elapsed time. `endS` is null while the pause lasts. */
  startS: number;
  endS: number | null;
}

export function getOpenPause(pauses: PauseInterval[]) {
  const lastPause = pauses[pauses.length - 1];
  return lastPause?.endS === null ? lastPause : null;
}

/** Searches from the newest pause, so a recent time takes constant time. */
export function findLatestPause(pauses: PauseInterval[], elapsedS: number) {
  for (let index = pauses.length - 1; index >= 0; index--) {
    const pause = pauses[index];
    if (pause && pause.startS < elapsedS) {
      return pause;
    }
  }
  return null;
}

/** Converts seconds since Start to run time, which excludes pauses. */
export function toRunTimeS(pauses: PauseInterval[], elapsedS: number) {
  const pause = findLatestPause(pauses, elapsedS);
  if (!pause) {
    return Math.max(0, elapsedS);
  }
  return pause.atS + Math.max(0, elapsedS - (pause.endS ?? Infinity));
}

/** A pause that lasts until Stop is left out. */
export function listClosedPauses(pauses: PauseInterval[]): Pause[] {
  return pauses.flatMap(({atS, startS, endS}) =>
    endS === null ? [] : [{atS, durationS: endS - startS}],
  );
}

/** Returns the part of `movement` that counts, in run time, or null if none does. */
export function excludePauses(
  pauses: PauseInterval[],
  movement: Movement,
  lastMovingSpeedMps: number | null,
): Movement | null {
  const startS = toRunTimeS(pauses, movement.startS);
  const endS = toRunTimeS(pauses, movement.endS);
  if (endS <= startS) {
    return null;
  }
  const durationS = movement.endS - movement.startS;
  const latestPause = findLatestPause(pauses, movement.endS);
  const hasPause = latestPause !== null && (latestPause.endS ?? Infinity) > movement.startS;
  // The counter does not say how much of a dropout's distance was covered outside the run.
  const proratedM = (movement.distanceM * (endS - startS)) / durationS;
  const atLastSpeedM =
    lastMovingSpeedMps === null
      ? proratedM
      : Math.min(movement.distanceM, (endS - startS) * lastMovingSpeedMps);
  if (hasPause && durationS > MAX_PACKET_INTERVAL_S) {
    return {startS, endS, distanceM: atLastSpeedM};
  }
  // The last speed before Start may be a walk's, which would understate the run.
  const isStartInDropout = movement.startS < -MAX_PACKET_INTERVAL_S;
  return {
    startS,
    endS,
    distanceM: isStartInDropout ? Math.max(proratedM, atLastSpeedM) : proratedM,
  };
}
