import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_CUE_SETTINGS, type CueSettings} from '../../domain/cues/cueSettings';
import type {RunMode} from '../../domain/runs/run';

/** Choices that stay on this phone. */
export interface Settings {
  hasSeenWelcome: boolean;
  runMode: RunMode;
  isAutoPauseEnabled: boolean;
  /** The `distanceScale` that new treadmill runs start with. */
  treadmillScale: number;
  cues: CueSettings;
}

const initialState: Settings = {
  hasSeenWelcome: false,
  runMode: 'outdoor',
  isAutoPauseEnabled: false,
  treadmillScale: 1,
  cues: DEFAULT_CUE_SETTINGS,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const {settingsChanged} = settingsSlice.actions;
