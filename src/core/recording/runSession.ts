import type {PodReadingEvent} from '../../domain/pods/pod';
import {MAX_PACKET_INTERVAL_S} from '../../domain/recording/limits';
import {getOpenPause} from '../../domain/recording/pauses';
import type {Recorder} from '../../domain/recording/recorder';
import type {Instant} from '../../domain/recording/runClock';
import {MAX_RUN_DURATION_S} from '../../domain/runs/run';
import type {Clock} from '../../services/clock/clock';
import type {Unsubscribe} from '../../utils/emitter';
import type {CoreContext} from '../core';
import {createCuePlayer} from '../cues/cuePlayer';
import type {CheckpointStore} from './checkpointStore';
import {activeRunUpdated, type ActiveRun} from './recording.slice';

const CHECKPOINT_INTERVAL_S = 5;
/** After a late packet, cues wait this long for the rest of its burst. */
const MAX_BURST_GAP_S = 0.5;
/** Lets the display timer fire just after the duration's whole second, not just before it. */
const TICK_DELAY_MS = 5;

interface RunSessionOptions {
  checkpointStore: CheckpointStore;
  refreshGpsStatus(): void;
  onDurationLimit(): void;
}

export function getInstant(clock: Clock): Instant {
  return {monotonicMs: clock.getMonotonicTimeMs(), wallMs: clock.getWallTimeMs()};
}

function getActiveRun({state, getFigures, getRoute}: Recorder): ActiveRun {
  const {id, mode, pods, workoutName, isLocationUsed} = state.setup;
  const pauseReason = getOpenPause(state.pauses)?.reason ?? null;
  const runningPhase = pauseReason ? 'paused' : 'recording';
  const phase = state.finalDurationS === null ? runningPhase : 'saving';
  const [figures, route] = [getFigures(), getRoute()];
  return {id, mode, pods, workoutName, isLocationUsed, phase, pauseReason, figures, route};
}

/**
 * Applies events to one run's recorder, and after each updates the screen, the cues and the
 * checkpoint. Packets and fixes are enough to drive all of it; the timer serves the display.
 */
export function createRunSession(
  context: CoreContext,
  recorder: Recorder,
  options: RunSessionOptions,
) {
  const {clock} = context.services;
  const {state} = recorder;
  const cuePlayer = createCuePlayer(context, recorder);
  let cancelTick: Unsubscribe | undefined;
  let lastCheckpoint = {elapsedS: -Infinity, milestones: ''};
  let burstEndS = -Infinity;
  let isWriting = false;
  let pendingWrite = Promise.resolve();
  let isClosed = false;

  function publishRun() {
    const activeRun = getActiveRun(recorder);
    context.dispatch(activeRunUpdated(activeRun));
    options.refreshGpsStatus();
    return activeRun;
  }

  /** Writes every 5 s, and at each pause, resume and lap. */
  function writeCheckpointIfDue() {
    const {elapsedS} = state.clock;
    const milestones = [
      state.pauses.length,
      getOpenPause(state.pauses)?.reason,
      state.laps.ends.length,
    ].join();
    const isDue =
      Math.abs(elapsedS - lastCheckpoint.elapsedS) >= CHECKPOINT_INTERVAL_S ||
      milestones !== lastCheckpoint.milestones;
    // One write at a time, so that the chunks of a failed write are part of the next checkpoint.
    if (!isDue || isWriting || isClosed) {
      return;
    }
    lastCheckpoint = {elapsedS, milestones};
    isWriting = true;
    pendingWrite = options.checkpointStore
      .writeCheckpoint(recorder)
      // The failure is on screen, and the next checkpoint includes what this one held.
      .catch(() => undefined)
      .then(() => {
        isWriting = false;
        writeCheckpointIfDue();
      });
  }

  function finishEvent() {
    // First, so that an error in a subscriber or a cue cannot prevent it.
    writeCheckpointIfDue();
    const activeRun = publishRun();
    cuePlayer.playCues(activeRun, state.clock.elapsedS < burstEndS);
    if (activeRun.figures.durationS >= MAX_RUN_DURATION_S) {
      options.onDurationLimit();
    }
  }

  function applyEvent(changeRun?: (recorder: Recorder) => void) {
    if (!isClosed) {
      recorder.advanceTime(getInstant(clock));
      changeRun?.(recorder);
      finishEvent();
    }
  }

  function applyPacket(event: PodReadingEvent) {
    if (!isClosed) {
      recorder.advanceTime(getInstant(clock));
      const isLate = recorder.addReading(event) > MAX_PACKET_INTERVAL_S;
      burstEndS = isLate ? state.clock.elapsedS + MAX_BURST_GAP_S : -Infinity;
      finishEvent();
    }
  }

  function runTick() {
    applyEvent();
    if (!isClosed) {
      const isPaused = getOpenPause(state.pauses) !== null;
      const fractionS = isPaused ? 0 : recorder.getDurationS() % 1;
      cancelTick = clock.startTimer(runTick, (1 - fractionS) * 1000 + TICK_DELAY_MS);
    }
  }

  /** Fixes the run's figures at once, and resolves when no checkpoint write is in progress. */
  function stopSession() {
    if (!isClosed) {
      isClosed = true;
      cancelTick?.();
      if (state.finalDurationS === null) {
        recorder.advanceTime(getInstant(clock));
        recorder.stopRecording();
      }
      publishRun();
    }
    return pendingWrite;
  }

  return {recorder, startSession: runTick, applyEvent, applyPacket, stopSession};
}

export type RunSession = ReturnType<typeof createRunSession>;
