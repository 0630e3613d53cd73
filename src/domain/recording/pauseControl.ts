import {MIN_MOVING_SPEED_MPS} from '../gait/gaitFields';
import {getCurrentStep} from './lapTracker';
import {MAX_PACKET_INTERVAL_S} from './limits';
import {getOpenPause, toRunTimeS, type PauseInterval, type PauseReason} from './pauses';
import type {Movement} from './podOdometer';
import type {RecorderState} from './recorderState';
import {commitClock, matchesMonotonicTime, restoreClock, type Instant} from './runClock';

const AUTO_PAUSE_DELAY_S = 2;
/** After a longer absence the runner may have gone home, so the run waits for their answer. */
const MAX_RECOVERY_GAP_S = 600;

function openPause(state: RecorderState, reason: PauseReason, startS: number) {
  state.pauses.push({reason, atS: toRunTimeS(state.pauses, startS), startS, endS: null});
}

export function pauseRecording(state: RecorderState) {
  const pause = getOpenPause(state.pauses);
  if (!pause) {
    openPause(state, 'manual', state.clock.elapsedS);
    commitClock(state.clock);
  } else if (pause.reason === 'auto') {
    pause.reason = 'manual';
  }
}

export function resumeRecording(state: RecorderState, atS = state.clock.elapsedS) {
  const pause = getOpenPause(state.pauses);
  if (pause) {
    pause.endS = Math.max(pause.startS, atS);
    state.standingSinceS = null;
    commitClock(state.clock);
  }
}

/** Counts the time since the checkpoint as running time. */
export function cancelRecoveryPause(state: RecorderState) {
  if (getOpenPause(state.pauses)?.reason === 'recovery') {
    state.pauses.pop();
  }
}

/** Continues the run if `podTimeS` shows that only a wall clock change made the gap look long. */
export function reviewRecoveryPause(state: RecorderState, podTimeS: number) {
  const pause = getOpenPause(state.pauses);
  const isGapShort = pause !== null && podTimeS - pause.startS <= MAX_RECOVERY_GAP_S;
  if (isGapShort && matchesMonotonicTime(state.clock, podTimeS)) {
    cancelRecoveryPause(state);
  }
}

/** Continues from a checkpoint in a new process. */
export function recoverRecording(state: RecorderState, now: Instant) {
  const checkpointS = state.clock.elapsedS;
  const gapS = restoreClock(state.clock, now);
  state.standingSinceS = null;
  if (gapS <= MAX_RECOVERY_GAP_S) {
    return;
  }
  const pause = getOpenPause(state.pauses);
  if (!pause) {
    openPause(state, 'recovery', checkpointS);
  } else if (pause.reason === 'auto') {
    // The next step would otherwise resume the run and add everything walked since.
    pause.reason = 'recovery';
  }
}

/** A dropout that began in `pause` can hold running even if it ends with the runner standing. */
function getDropoutSpeedMps({startS, endS, distanceM}: Movement, pause: PauseInterval | null) {
  const isDropoutInPause = pause && startS >= pause.startS && endS - startS > MAX_PACKET_INTERVAL_S;
  return isDropoutInPause ? distanceM / (endS - startS) : 0;
}

/**
 * Pauses or resumes by the speed at the end of `movement`. Returns `movement`, shortened after a
 * resume to the time in which it was run, so that the first steps count in full.
 */
export function applyAutoPause(
  state: RecorderState,
  movement: Movement,
  endSpeedMps: number,
  packetAgeS: number,
) {
  const pause = getOpenPause(state.pauses);
  const speedMps = Math.max(endSpeedMps, getDropoutSpeedMps(movement, pause));
  if (speedMps >= MIN_MOVING_SPEED_MPS) {
    state.standingSinceS = null;
    if (pause?.reason !== 'auto') {
      return movement;
    }
    const startS = Math.max(movement.startS, movement.endS - movement.distanceM / speedMps);
    resumeRecording(state, startS);
    return {...movement, startS};
  }
  // Standing is part of a recovery step, and a late packet does not show that the runner stands now.
  const isRecoveryStep = getCurrentStep(state.laps)?.kind === 'recovery';
  if (pause || isRecoveryStep || packetAgeS > MAX_PACKET_INTERVAL_S) {
    state.standingSinceS = null;
    return movement;
  }
  state.standingSinceS ??= movement.endS;
  if (movement.endS - state.standingSinceS >= AUTO_PAUSE_DELAY_S) {
    openPause(state, 'auto', state.clock.elapsedS);
    commitClock(state.clock);
  }
  return movement;
}
