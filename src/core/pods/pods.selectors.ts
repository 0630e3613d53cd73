import {createSelector} from '@reduxjs/toolkit';
import {selectIsCalibrating} from '../calibration/calibration.slice';
import {selectHasActiveRun} from '../recording/recording.slice';
import type {RootState} from '../rootReducer';
import {selectPairedPods} from './pods.slice';

export type PodActivity = 'run' | 'calibration';

/** What the pods are in use for. Meanwhile they stay connected and their setup cannot change. */
export function selectPodActivity(state: RootState): PodActivity | null {
  if (selectHasActiveRun(state)) {
    return 'run';
  }
  return selectIsCalibrating(state) ? 'calibration' : null;
}

export function selectShouldConnectPods(state: RootState) {
  const isNeeded = state.app.isForeground || selectPodActivity(state) !== null;
  return isNeeded && state.podStatus.bluetooth === 'on';
}

export const selectUnpairedNearbyPods = createSelector(
  [(state: RootState) => state.podStatus.nearbyPods, selectPairedPods],
  (nearbyPods, pairedPods) => nearbyPods.filter(({id}) => pairedPods.every(pod => pod.id !== id)),
);
