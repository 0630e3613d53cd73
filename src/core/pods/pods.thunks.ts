import type {UnknownAction} from '@reduxjs/toolkit';
import type {AppThunk} from '../core';
import {selectPodActivity, type PodActivity} from './pods.selectors';
import {podCalibrated, podSidesSwapped, podUnpaired} from './pods.slice';

/**
 * An activity: refused, because the pods are in use for it. `notStored`: the change is in effect,
 * but its write failed and is being retried.
 */
export type PodChangeResult = 'done' | 'notStored' | PodActivity;

/** Applies and stores changes to the pods' setup, unless the pods are in use. */
export function changePods(...actions: UnknownAction[]): AppThunk<Promise<PodChangeResult>> {
  return async (dispatch, getState, {saveState}) => {
    const activity = selectPodActivity(getState());
    if (activity) {
      return activity;
    }
    actions.forEach(action => dispatch(action));
    return saveState().then(
      () => 'done',
      () => 'notStored',
    );
  };
}

export function unpairPod(podId: string) {
  return changePods(podUnpaired(podId));
}

export function swapPodSides() {
  return changePods(podSidesSwapped());
}

export function resetCalibration(podId: string): AppThunk<Promise<PodChangeResult>> {
  return (dispatch, _getState, {services}) => {
    const wallTimeMs = services.clock.getWallTimeMs();
    return dispatch(changePods(podCalibrated({podId, calibrationFactor: null, wallTimeMs})));
  };
}
