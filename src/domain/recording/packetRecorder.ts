import {mapGaitFields, type GaitValues} from '../gait/gaitFields';
import type {PodReading, PodReadingEvent} from '../pods/pod';
import {MAX_RUN_DURATION_S} from '../runs/run';
import {MAX_PACKET_INTERVAL_S} from './limits';
import {applyAutoPause, reviewRecoveryPause} from './pauseControl';
import {excludePauses, getOpenPause, toRunTimeS} from './pauses';
import {advanceOdometer, getPodTimeS, type Movement, type PodOdometer} from './podOdometer';
import type {RecentReadings} from './recentReadings';
import type {RecorderState} from './recorderState';
import {commitClock, correctClock} from './runClock';
import type {SampleBuffer} from './sampleBuffer';

interface PacketOutputs {
  samples: SampleBuffer;
  recentReadings: RecentReadings;
  addRunMovement(podIndex: number, movement: Movement): void;
}

function calibrateReading(reading: PodReading, factor: number): GaitValues {
  const values = mapGaitFields(field => reading[field]);
  values.speedMps &&= values.speedMps * factor;
  values.strideM &&= values.strideM * factor;
  values.cadenceSpm ||= null;
  return values;
}

/** A pod's first packet of the run stands for the moments since Start, if it came promptly. */
function getFirstMovement({timeS, speedMps}: PodOdometer): Movement {
  const startS = timeS <= MAX_PACKET_INTERVAL_S ? 0 : timeS;
  return {startS, endS: timeS, distanceM: speedMps * (timeS - startS)};
}

/** The part of the recorder that dates each packet and hands on what counts toward the run. */
export function createPacketRecorder(
  state: RecorderState,
  {samples, recentReadings, addRunMovement}: PacketOutputs,
) {
  const {setup, clock, pauses} = state;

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
    const previous = track.odometer;
    const podTimeS = previous && getPodTimeS(previous, reading, clock.elapsedS);
    if (podTimeS !== null) {
      reviewRecoveryPause(state, podTimeS);
    }
    // The counter keeps the gap's distance until the runner has said whether it counts.
    if (getOpenPause(pauses)?.reason === 'recovery') {
      recentReadings.addValues(podIndex, clock.elapsedS, values);
      return 0;
    }
    if (podTimeS !== null) {
      correctClock(clock, podTimeS);
    }
    commitClock(clock);

    const step = advanceOdometer(previous, reading, clock.elapsedS, track.isNewConnection);
    if (!step) {
      return 0;
    }
    const {odometer} = step;
    const ageS = clock.elapsedS - odometer.timeS;
    state.podTracks[podIndex] = {odometer, isNewConnection: false};
    recentReadings.addValues(podIndex, odometer.timeS, values);

    let movement = step.movement ?? getFirstMovement(odometer);
    if (setup.isAutoPauseEnabled) {
      const bothFeetSpeedMps = recentReadings.getLatestValue('speedMps', odometer.timeS) ?? 0;
      movement = applyAutoPause(state, movement, bothFeetSpeedMps, ageS);
    }
    const lastMovingSpeedMps = previous?.lastMovingSpeedMps ?? odometer.lastMovingSpeedMps;
    const runMovement = excludePauses(pauses, movement, lastMovingSpeedMps);
    if (runMovement) {
      addRunMovement(podIndex, runMovement);
    }
    addSample(podIndex, previous?.timeS ?? 0, odometer.timeS, values);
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

  return {addReading, addBaseline};
}
