import {createSlice} from '@reduxjs/toolkit';

export interface CalibrationState {
  phase: 'idle' | 'running' | 'stopping' | 'review';
}

const initialState: CalibrationState = {phase: 'idle'};

export const calibrationSlice = createSlice({
  name: 'calibration',
  initialState,
  reducers: {},
  selectors: {
    /** True while distance is being measured, which has to go on with the screen locked. */
    selectIsCalibrating: ({phase}) => phase === 'running' || phase === 'stopping',
  },
});

export const {selectIsCalibrating} = calibrationSlice.selectors;
