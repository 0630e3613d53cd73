import type {UnknownAction} from '@reduxjs/toolkit';
import type {AppThunk} from '../core';
import {selectPodActivity, type PodActivity} from './pods.selectors';
import {podCalibrated, podSidesSwapped, podUnpaired, selectPairedPods} from './pods.slice';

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

/** Returns every paired pod to the factor 1.0. */
export function resetCalibration(): AppThunk<Promise<PodChangeResult>> {
  return (dispatch, getState, {services}) => {
    const wallTimeMs = services.clock.getWallTimeMs();
    const actions = selectPairedPods(getState()).map(pod =>
      podCalibrated({podId: pod.id, calibrationFactor: null, wallTimeMs}),
    );
    return dispatch(changePods(...actions));
  };
}
