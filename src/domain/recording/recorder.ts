import {mapGaitFields, type GaitValues} from '../gait/gaitFields';
import type {PodReading, PodReadingEvent} from '../pods/pod';
import type {LocationFix} from '../route/locationFix';
import {MAX_RUN_DURATION_S} from '../runs/run';
import type {Samples} from '../samples/samples';
import {getAveragePace} from '../summary/formulas';
import {finalizeDistance, mergeMovement, type Progress} from './distanceMerger';
import {advanceLaps, endLap, getLapFigures, getStepProgress} from './lapTracker';
import {MAX_PACKET_INTERVAL_S} from './limits';
import type {LiveFigures} from './liveFigures';
import {createLiveRoute} from './liveRoute';
import {applyAutoPause} from './pauseControl';
import {excludePauses, getOpenPause, toRunTimeS} from './pauses';
import {
  advanceOdometer,
  getUptimeIntervalS,
  hasRebooted,
  type Movement,
  type OdometerStep,
} from './podOdometer';
import {createRecentReadings} from './recentReadings';
import type {PodTrack, RecorderState} from './recorderState';
import {recordFix} from './routeRecorder';
import {advanceClock, commitClock, correctClock, type Instant} from './runClock';
import {createSampleBuffer} from './sampleBuffer';

function calibrateReading(reading: PodReading, factor: number): GaitValues {
  const values = mapGaitFields(field => reading[field]);
  values.speedMps &&= values.speedMps * factor;
  values.strideM &&= values.strideM * factor;
  values.cadenceSpm ||= null;
  return values;
}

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

  function correctClockByUptime({odometer}: PodTrack, reading: PodReading) {
    if (odometer && !hasRebooted(odometer, reading, clock.elapsedS)) {
      const uptimeIntervalS = getUptimeIntervalS(odometer, reading) ?? 0;
      if (uptimeIntervalS > 0) {
        correctClock(clock, odometer.timeS + uptimeIntervalS);
      }
    }
    commitClock(clock);
  }

  /** A pod's first packet of the run stands for the moments since Start, if it came promptly. */
  function getFirstMovement({odometer: {timeS, speedMps}}: OdometerStep): Movement {
    const startS = timeS <= MAX_PACKET_INTERVAL_S ? 0 : timeS;
    return {startS, endS: timeS, distanceM: speedMps * (timeS - startS)};
  }

  function addSample(podIndex: number, previousTimeS: number, timeS: number, values: GaitValues) {
    const isAfterDropout = timeS - previousTimeS > MAX_PACKET_INTERVAL_S;
    const startS = toRunTimeS(pauses, isAfterDropout ? timeS - 1 : previousTimeS);
    const endS = toRunTimeS(pauses, timeS);
    if (endS > startS && endS <= MAX_RUN_DURATION_S) {
      samples.addValues(podIndex, {startS, endS}, values);
    }
  }

  /** Returns how long ago the packet was measured, in seconds. */
  function addReading({podId, reading, isFirstOfConnection}: PodReadingEvent): number {
    const podIndex = setup.pods.findIndex(pod => pod.id === podId);
    const [pod, track] = [setup.pods[podIndex], state.podTracks[podIndex]];
    if (!pod || !track) {
      return 0;
    }
    track.isNewConnection ||= isFirstOfConnection;
    const values = calibrateReading(reading, pod.calibrationFactor);
    // The counter keeps the gap's distance until the runner has said whether it counts.
    if (getOpenPause(pauses)?.reason === 'recovery') {
      recentReadings.addValues(podIndex, clock.elapsedS, values);
      return 0;
    }
    correctClockByUptime(track, reading);
    const previous = track.odometer;
    const step = advanceOdometer(previous, reading, clock.elapsedS, track.isNewConnection);
    if (!step) {
      return 0;
    }
    const {timeS, speedMps} = step.odometer;
    const ageS = clock.elapsedS - timeS;
    track.odometer = step.odometer;
    track.isNewConnection = false;
    recentReadings.addValues(podIndex, timeS, values);

    let movement = step.movement ?? getFirstMovement(step);
    if (setup.isAutoPauseEnabled) {
      const bothFeetSpeedMps = recentReadings.getLatestValue('speedMps', timeS) ?? 0;
      movement = applyAutoPause(state, movement, bothFeetSpeedMps, ageS);
    }
    const runMovement = excludePauses(pauses, movement, previous?.lastMovingSpeedMps ?? speedMps);
    if (runMovement) {
      addRunMovement(podIndex, runMovement);
    }
    addSample(podIndex, previous?.timeS ?? 0, timeS, values);
    return ageS;
  }

  /** Gives a pod's last packet before Start, from whose counter value the run is measured. */
  function addBaseline({podId, reading}: PodReadingEvent, ageS: number) {
    const podIndex = setup.pods.findIndex(pod => pod.id === podId);
    const pod = setup.pods[podIndex];
    const odometer = advanceOdometer(null, reading, -ageS, true)?.odometer ?? null;
    if (pod) {
      state.podTracks[podIndex] = {odometer, isNewConnection: false};
      recentReadings.addValues(podIndex, -ageS, calibrateReading(reading, pod.calibrationFactor));
    }
  }

  function addFix(fix: LocationFix) {
    if (getOpenPause(pauses) || getDurationS() >= MAX_RUN_DURATION_S) {
      return;
    }
    for (const point of recordFix(state.route, pauses, {...fix, elapsedS: clock.elapsedS})) {
      samples.addRoutePoint(point);
      liveRoute.addPoint(point);
      commitClock(clock);
    }
  }

  function markLap() {
    endLap(laps, getDurationS());
    commitClock(clock);
    updateLaps(getProgress());
  }

  /** The moments between a pod's last packet and Stop count at that packet's speed. */
  function stopRecording() {
    const durationS = getDurationS();
    state.podTracks.forEach(({odometer}, podIndex) => {
      const startS = distance.podEndsS[podIndex] ?? 0;
      if (odometer && durationS - startS <= MAX_PACKET_INTERVAL_S) {
        const distanceM = odometer.speedMps * (durationS - startS);
        addRunMovement(podIndex, {startS, endS: durationS, distanceM});
      }
    });
    finalizeDistance(distance, durationS).forEach(samples.addDistance);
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
    addBaseline,
    addReading,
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
