import type {Run} from '../../domain/runs/run';
import type {AppThunk} from '../core';
import {settingsChanged} from '../settings/settings.slice';
import {editRun} from './runs.thunks';

const MIN_DISTANCE_SCALE = 0.85;
const MAX_DISTANCE_SCALE = 1.15;

/** The distance that the pods measured, without the correction. */
export function getPodDistanceM(run: Run) {
  return run.distanceM / run.distanceScale;
}

export function isCorrectable(run: Run) {
  return run.mode === 'treadmill' && run.distanceM > 0;
}

export function getCorrectionRangeM(run: Run) {
  const podDistanceM = getPodDistanceM(run);
  return {minM: podDistanceM * MIN_DISTANCE_SCALE, maxM: podDistanceM * MAX_DISTANCE_SCALE};
}

/** Returns null if `treadmillDistanceM` is outside the run's correction range. */
export function getDistanceScale(run: Run, treadmillDistanceM: number) {
  // Rounding keeps floating-point error from refusing a distance that is exactly on a limit.
  const scale = Number((treadmillDistanceM / getPodDistanceM(run)).toFixed(9));
  return scale >= MIN_DISTANCE_SCALE && scale <= MAX_DISTANCE_SCALE ? scale : null;
}

/** True if new treadmill runs start with this run's correction. */
export function isCorrectionRemembered(run: Run, treadmillScale: number) {
  return run.distanceScale !== 1 && run.distanceScale === treadmillScale;
}

/**
 * Sets the run's `distanceScale`. With `shouldRemember`, later treadmill runs start with it;
 * without, they stop using the scale that this run had. Rejects if the run's samples cannot be
 * downloaded or the change cannot be stored.
 */
export function correctRun(
  run: Run,
  distanceScale: number,
  {shouldRemember}: {shouldRemember: boolean},
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {summaryStore, syncEngine}) => {
    await syncEngine.downloadRun(run.id);
    const changes = await summaryStore.rescaleRun({...run, isDownloaded: true}, distanceScale);
    if (shouldRemember) {
      dispatch(settingsChanged({treadmillScale: distanceScale}));
    } else if (isCorrectionRemembered(run, getState().settings.treadmillScale)) {
      dispatch(settingsChanged({treadmillScale: 1}));
    }
    await dispatch(editRun(run.id, changes));
  };
}

export function undoCorrection(run: Run) {
  return correctRun(run, 1, {shouldRemember: false});
}
