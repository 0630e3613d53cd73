import {isKnownDistanceValid} from '../../domain/calibration/calibrationFactor';
import {
  advanceMeter,
  extrapolateMeter,
  startMeter,
  stopMeter,
  type CalibrationMeter,
} from '../../domain/calibration/calibrationMeter';
import type {PodReadingEvent} from '../../domain/pods/pod';
import {MAX_PACKET_INTERVAL_S} from '../../domain/recording/limits';
import {advanceOdometer, type PodOdometer} from '../../domain/recording/podOdometer';
import type {Unsubscribe} from '../../utils/emitter';
import type {CoreContext} from '../core';
import type {PodLink} from '../pods/podLink';
import {podCalibrated, selectPairedPods} from '../pods/pods.slice';
import {changePods, type PodChangeResult} from '../pods/pods.thunks';
import {selectPodStatus} from '../pods/podStatus.slice';
import {
  selectCalibrationBlocker,
  selectCanSaveCalibration,
  selectPodMeasurements,
} from './calibration.selectors';
import {
  knownDistanceChanged,
  measurementUpdated,
  selectIsCalibrating,
  type CalibrationState,
} from './calibration.slice';

export interface CalibrationController {
  /** Also corrects the distance during the review. Throws outside 100 to 5,000 m. */
  setKnownDistance(knownDistanceM: number): void;
  /** Does nothing while one is in progress or `selectCalibrationBlocker` gives a reason. */
  startCalibration(): void;
  stopCalibration(): void;
  discardCalibration(): void;
  /** Saves the factors of all pods or, if one is outside the valid range, of none. */
  saveCalibration(): Promise<PodChangeResult | 'refused'>;
}

function getPhase(meters: CalibrationMeter[]): CalibrationState['phase'] {
  if (meters.length === 0) {
    return 'idle';
  }
  if (meters.some(meter => meter.status === 'interrupted')) {
    return 'interrupted';
  }
  if (meters.every(meter => meter.status === 'complete')) {
    return 'review';
  }
  return meters.some(meter => meter.stopS !== null) ? 'stopping' : 'running';
}

export function createCalibrationController(
  {services, dispatch, getState}: CoreContext,
  podLink: PodLink,
): CalibrationController {
  const {clock, haptics} = services;
  /** Kept at all times, because the distance at Start is derived from the packet before it. */
  const odometers = new Map<string, PodOdometer>();
  const meters = new Map<string, CalibrationMeter>();
  let cancelExtrapolation: Unsubscribe | undefined;

  const getTimeS = () => clock.getMonotonicTimeMs() / 1000;

  function publishMeters() {
    const phase = getPhase([...meters.values()]);
    const entries = [...meters].map(([podId, meter]) => [podId, meter.distanceM]);
    dispatch(measurementUpdated({phase, rawDistancesM: Object.fromEntries(entries)}));
    if (phase === 'interrupted') {
      // The phone may be in a pocket, and the rest of the distance would be run in vain.
      haptics.playHaptic('cue');
    }
  }

  function updateMeters(updateMeter: (meter: CalibrationMeter, podId: string) => CalibrationMeter) {
    if (selectIsCalibrating(getState())) {
      meters.forEach((meter, podId) => meters.set(podId, updateMeter(meter, podId)));
      publishMeters();
    }
  }

  function handleReading({podId, reading, isFirstOfConnection}: PodReadingEvent) {
    const arrivalS = getTimeS();
    const previous = odometers.get(podId) ?? null;
    const step = advanceOdometer(previous, reading, arrivalS, isFirstOfConnection);
    if (step) {
      odometers.set(podId, step.odometer);
    }
    updateMeters((meter, meterPodId) =>
      meterPodId === podId ? advanceMeter(meter, reading, arrivalS, isFirstOfConnection) : meter,
    );
  }

  function discardCalibration() {
    cancelExtrapolation?.();
    meters.clear();
    publishMeters();
  }

  podLink.subscribeToReadings(handleReading);

  return {
    discardCalibration,
    setKnownDistance(knownDistanceM) {
      if (!isKnownDistanceValid(knownDistanceM)) {
        throw new RangeError(`knownDistanceM is ${knownDistanceM}, expected 100 to 5000`);
      }
      dispatch(knownDistanceChanged(knownDistanceM));
    },
    startCalibration() {
      if (meters.size > 0 || selectCalibrationBlocker(getState())) {
        return;
      }
      for (const {id} of selectPairedPods(getState())) {
        meters.set(id, startMeter(odometers.get(id) ?? null, getTimeS()));
      }
      publishMeters();
    },
    stopCalibration() {
      if (getState().calibration.phase !== 'running') {
        return;
      }
      updateMeters((meter, podId) =>
        stopMeter(meter, getTimeS(), selectPodStatus(getState(), podId).connection === 'connected'),
      );
      cancelExtrapolation = clock.startTimer(
        () => updateMeters(extrapolateMeter),
        MAX_PACKET_INTERVAL_S * 1000,
      );
    },
    async saveCalibration() {
      if (!selectCanSaveCalibration(getState())) {
        return 'refused';
      }
      const wallTimeMs = clock.getWallTimeMs();
      const actions = selectPodMeasurements(getState()).map(({pod, factor}) =>
        podCalibrated({podId: pod.id, calibrationFactor: factor, wallTimeMs}),
      );
      return dispatch(changePods(...actions));
    },
  };
}
