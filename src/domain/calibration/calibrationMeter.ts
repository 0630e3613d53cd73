import {MIN_MOVING_SPEED_MPS} from '../gait/gaitFields';
import type {PodReading} from '../pods/pod';
import {MAX_PACKET_INTERVAL_S} from '../recording/limits';
import {
  advanceOdometer,
  hasRebooted,
  type Movement,
  type PodOdometer,
} from '../recording/podOdometer';

/** The longest interval at which a pod sends packets while it moves. */
const SLOWEST_PACKET_INTERVAL_S = 1;

/** One pod's raw distance between Start and Stop. Times are seconds on the caller's clock. */
export interface CalibrationMeter {
  /** `interrupted`: part of the distance cannot be known, so no factor may be derived from it. */
  status: 'measuring' | 'complete' | 'interrupted';
  odometer: PodOdometer | null;
  startS: number;
  stopS: number | null;
  distanceM: number;
}

function isMoving({speedMps}: PodOdometer) {
  return speedMps >= MIN_MOVING_SPEED_MPS;
}

function isCurrent(odometer: PodOdometer, timeS: number) {
  return timeS - odometer.timeS <= MAX_PACKET_INTERVAL_S;
}

/** The part of `movement` before `timeS`, at the speed of the packet that precedes it. */
function getDistanceBeforeM(movement: Movement, previous: PodOdometer, timeS: number) {
  if (timeS >= movement.endS) {
    return movement.distanceM;
  }
  return Math.min(movement.distanceM, previous.speedMps * Math.max(0, timeS - movement.startS));
}

/**
 * The speed often changes at Start, so a movement's mean speed would misplace most of a step. The
 * part after Start follows the speed of the packet after it, unless a dropout lies in between.
 */
function getDistanceBeforeStartM(
  movement: Movement,
  previous: PodOdometer,
  odometer: PodOdometer,
  startS: number,
) {
  const isStartInside = movement.startS < startS && startS < movement.endS;
  if (isStartInside && isCurrent(previous, movement.endS)) {
    return Math.max(0, movement.distanceM - odometer.speedMps * (movement.endS - startS));
  }
  return getDistanceBeforeM(movement, previous, startS);
}

/** `odometer` holds the pod's last packet before Start, if there was one. */
export function startMeter(odometer: PodOdometer | null, startS: number): CalibrationMeter {
  return {
    status: 'measuring',
    odometer: odometer && isCurrent(odometer, startS) ? odometer : null,
    startS,
    stopS: null,
    distanceM: 0,
  };
}

/** A moving or disconnected pod stays `measuring` until a packet from after Stop arrives. */
export function stopMeter(
  meter: CalibrationMeter,
  stopS: number,
  isConnected: boolean,
): CalibrationMeter {
  const isAtRest = isConnected && !(meter.odometer && isMoving(meter.odometer));
  return {...meter, stopS, status: isAtRest ? 'complete' : meter.status};
}

/** Completes a stopped meter from its last speed, if that packet came shortly before Stop. */
export function extrapolateMeter(meter: CalibrationMeter): CalibrationMeter {
  const {odometer, startS, stopS, status} = meter;
  if (status !== 'measuring' || !odometer || stopS === null || !isCurrent(odometer, stopS)) {
    return meter;
  }
  const remainingM = odometer.speedMps * (stopS - Math.max(startS, odometer.timeS));
  return {...meter, status: 'complete', distanceM: meter.distanceM + remainingM};
}

function addFirstPacket(meter: CalibrationMeter, odometer: PodOdometer): CalibrationMeter {
  if (meter.stopS !== null) {
    return {...meter, status: 'interrupted'};
  }
  const durationS = Math.min(odometer.timeS - meter.startS, SLOWEST_PACKET_INTERVAL_S);
  return {...meter, odometer, distanceM: odometer.speedMps * durationS};
}

function addMovement(
  meter: CalibrationMeter,
  previous: PodOdometer,
  odometer: PodOdometer,
  movement: Movement,
): CalibrationMeter {
  const {startS, stopS} = meter;
  const earlierM = meter.distanceM - getDistanceBeforeStartM(movement, previous, odometer, startS);
  if (stopS === null || odometer.timeS < stopS) {
    return {...meter, odometer, distanceM: earlierM + movement.distanceM};
  }
  if (isCurrent(previous, stopS)) {
    const distanceM = earlierM + getDistanceBeforeM(movement, previous, stopS);
    return {...meter, odometer, distanceM, status: 'complete'};
  }
  // Stop fell into a dropout. The counter is right only for a runner who waited at the finish.
  const status = isMoving(odometer) ? 'interrupted' : 'complete';
  return {...meter, odometer, distanceM: earlierM + movement.distanceM, status};
}

export function advanceMeter(
  meter: CalibrationMeter,
  reading: PodReading,
  arrivalS: number,
  isFirstOfConnection: boolean,
): CalibrationMeter {
  const previous = meter.odometer;
  const step = advanceOdometer(previous, reading, arrivalS, isFirstOfConnection);
  if (meter.status !== 'measuring' || !step) {
    return meter;
  }
  const {odometer, movement} = step;
  if (!previous || !movement) {
    return addFirstPacket(meter, odometer);
  }
  // Without a usable counter, the odometer covers only the beginning of a gap.
  const hasUnmeasuredGap =
    odometer.timeS - movement.endS > SLOWEST_PACKET_INTERVAL_S &&
    (isFirstOfConnection || isMoving(previous));
  if (hasUnmeasuredGap || hasRebooted(previous, reading, arrivalS)) {
    return {...meter, status: 'interrupted'};
  }
  return addMovement(meter, previous, odometer, movement);
}
