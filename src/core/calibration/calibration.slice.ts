import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {TRACK_LAP_M} from '../../domain/calibration/calibrationFactor';

export interface CalibrationState {
  /**
   * `stopping`: Stop was pressed, and a pod has yet to report the distance up to it.
   * `interrupted`: a pod restarted or lost part of the distance.
   */
  phase: 'idle' | 'running' | 'stopping' | 'review' | 'interrupted';
  knownDistanceM: number;
  /** Uncalibrated, by pod ID. */
  rawDistancesM: Record<string, number>;
}

const initialState: CalibrationState = {
  phase: 'idle',
  knownDistanceM: TRACK_LAP_M,
  rawDistancesM: {},
};

export const calibrationSlice = createSlice({
  name: 'calibration',
  initialState,
  reducers: {
    knownDistanceChanged(state, action: PayloadAction<number>) {
      state.knownDistanceM = action.payload;
    },
    measurementUpdated(state, action: PayloadAction<Omit<CalibrationState, 'knownDistanceM'>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    /** True while distance is being measured, which has to go on with the screen locked. */
    selectIsCalibrating: ({phase}) => phase === 'running' || phase === 'stopping',
  },
});

export const {knownDistanceChanged, measurementUpdated} = calibrationSlice.actions;
export const {selectIsCalibrating} = calibrationSlice.selectors;
