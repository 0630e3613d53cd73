import type {LocationFix} from '../route/locationFix';
import {MAX_RUN_DURATION_S} from '../runs/run';
import type {RoutePoint, Samples} from '../samples/samples';
import {getAveragePace} from '../summary/formulas';
import {finalizeDistance, mergeMovement, type Progress} from './distanceMerger';
import {advanceLaps, endLap, getLapFigures, getStepProgress} from './lapTracker';
import {MAX_PACKET_INTERVAL_S} from './limits';
import type {LiveFigures} from './liveFigures';
import {createLiveRoute} from './liveRoute';
import {createPacketRecorder} from './packetRecorder';
import {getOpenPause, toRunTimeS} from './pauses';
import type {Movement} from './podOdometer';
import {createRecentReadings} from './recentReadings';
import type {RecorderState} from './recorderState';
import {finishRoute, recordFix} from './routeRecorder';
import {advanceClock, commitClock, type Instant} from './runClock';
import {createSampleBuffer} from './sampleBuffer';

/**
 * Turns a run's events into samples and live figures. It has no timer and does no I/O, and an
 * event's cost does not grow with the run. Call `advanceTime` before each event.
 */
export function createRecorder(state: RecorderState, storedSamples?: Samples) {
  const {setup, clock, pauses, distance, laps} = state;
  const samples = createSampleBuffer(setup.pods.length, storedSamples);
  const recentReadings = createRecentReadings(setup.pods);
  const liveRoute = createLiveRoute();
  storedSamples?.route.forEach(liveRoute.addPoint);

  function getDurationS() {
    const durationS = Math.max(toRunTimeS(pauses, clock.elapsedS), distance.progress.timeS);
    return state.finalDurationS ?? Math.min(MAX_RUN_DURATION_S, durationS);
  }

  /** How far the pods have measured the run, with the treadmill correction applied. */
  function getProgress(): Progress {
    const {timeS, distanceM} = distance.progress;
    return {timeS, distanceM: distanceM * setup.distanceScale};
  }

  function updateLaps(previousProgress: Progress) {
    const lapCount = laps.ends.length;
    advanceLaps(laps, previousProgress, getProgress(), getDurationS());
    if (laps.ends.length > lapCount) {
      commitClock(clock);
    }
  }

  function advanceTime(now: Instant) {
    advanceClock(clock, now);
    updateLaps(getProgress());
  }

  /** `movement` is uncalibrated, and in run time. */
  function addRunMovement(podIndex: number, {startS, endS, distanceM}: Movement) {
    const limitedEndS = Math.min(endS, MAX_RUN_DURATION_S);
    if (limitedEndS <= startS) {
      return;
    }
    const previousProgress = getProgress();
    const factor = setup.pods[podIndex]?.calibrationFactor ?? 1;
    const calibratedM = (distanceM * factor * (limitedEndS - startS)) / (endS - startS);
    const movement = {startS, endS: limitedEndS, distanceM: calibratedM};
    mergeMovement(distance, podIndex, movement).forEach(samples.addDistance);
    updateLaps(previousProgress);
  }

  function addRoutePoint(point: RoutePoint) {
    samples.addRoutePoint(point);
    liveRoute.addPoint(point);
    commitClock(clock);
  }

  function addFix(fix: LocationFix) {
    if (!getOpenPause(pauses) && getDurationS() < MAX_RUN_DURATION_S) {
      recordFix(state.route, pauses, {...fix, elapsedS: clock.elapsedS}).forEach(addRoutePoint);
    }
  }

  function markLap() {
    endLap(laps, getDurationS());
    commitClock(clock);
    updateLaps(getProgress());
  }

  /** The moments between a pod's last packet and Stop count at that packet's speed. */
  function stopRecording() {
    // Rounded, so that a floating-point error does not add an empty second to the samples.
    const durationS = Math.round(getDurationS() * 1000) / 1000;
    state.podTracks.forEach(({odometer}, podIndex) => {
      const startS = distance.podEndsS[podIndex] ?? 0;
      if (odometer && durationS - startS <= MAX_PACKET_INTERVAL_S) {
        const distanceM = odometer.speedMps * (durationS - startS);
        addRunMovement(podIndex, {startS, endS: durationS, distanceM});
      }
    });
    finalizeDistance(distance, durationS).forEach(samples.addDistance);
    finishRoute(state.route, pauses).forEach(addRoutePoint);
    samples.extendTo(durationS);
    state.finalDurationS = durationS;
  }

  function getFigures(): LiveFigures {
    const progress = getProgress();
    const now = {timeS: getDurationS(), distanceM: progress.distanceM};
    const readings = recentReadings.getLiveReadings(clock.elapsedS, setup.distanceScale);
    const lapIndex = laps.ends.length;
    const currentLap = getLapFigures(laps, lapIndex, now);
    return {
      ...readings,
      durationS: now.timeS,
      distanceM: now.distanceM,
      avgPaceSPerKm: getAveragePace(progress.timeS, progress.distanceM),
      currentLap,
      previousLap: lapIndex > 0 ? getLapFigures(laps, lapIndex - 1, now) : null,
      stepProgress: getStepProgress(laps, currentLap, readings.paceSPerKm),
      isDistanceMissing: now.timeS - progress.timeS > MAX_PACKET_INTERVAL_S,
    };
  }

  return {
    state,
    samples,
    advanceTime,
    ...createPacketRecorder(state, {samples, recentReadings, addRunMovement}),
    addFix,
    markLap,
    stopRecording,
    getDurationS,
    getProgress,
    getFigures,
    getRoute: liveRoute.getSegments,
  };
}

export type Recorder = ReturnType<typeof createRecorder>;
