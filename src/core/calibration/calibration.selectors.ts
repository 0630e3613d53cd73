import {createSelector} from '@reduxjs/toolkit';
import {computeCalibrationFactor, isFactorValid} from '../../domain/calibration/calibrationFactor';
import type {Pod} from '../../domain/pods/pod';
import {selectPairedPods} from '../pods/pods.slice';
import {selectPodStatus} from '../pods/podStatus.slice';
import {selectHasActiveRun} from '../recording/recording.slice';
import type {RootState} from '../rootReducer';

export interface PodMeasurement {
  pod: Pod;
  rawDistanceM: number;
  /** How much longer than the known distance the pod reads. */
  errorPct: number;
  factor: number | null;
  isValid: boolean;
}

export type CalibrationBlocker = 'noPod' | 'run' | 'podMissing';

function selectArePodsConnected(state: RootState) {
  return selectPairedPods(state).every(
    pod => selectPodStatus(state, pod.id).connection === 'connected',
  );
}

/** Why a calibration cannot start now, or null if it can. */
export function selectCalibrationBlocker(state: RootState): CalibrationBlocker | null {
  if (selectPairedPods(state).length === 0) {
    return 'noPod';
  }
  if (selectHasActiveRun(state)) {
    return 'run';
  }
  return selectArePodsConnected(state) ? null : 'podMissing';
}

export const selectPodMeasurements = createSelector(
  [selectPairedPods, (state: RootState) => state.calibration],
  (pods, {knownDistanceM, rawDistancesM}) =>
    pods.map((pod): PodMeasurement => {
      const rawDistanceM = rawDistancesM[pod.id] ?? 0;
      const factor = computeCalibrationFactor(knownDistanceM, rawDistanceM);
      const errorPct = (rawDistanceM / knownDistanceM - 1) * 100;
      return {pod, rawDistanceM, errorPct, factor, isValid: isFactorValid(factor)};
    }),
);

export function selectCanSaveCalibration(state: RootState) {
  const isInReview = state.calibration.phase === 'review';
  return isInReview && selectPodMeasurements(state).every(({isValid}) => isValid);
}
