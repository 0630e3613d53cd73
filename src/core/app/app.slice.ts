import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type WriteSource = 'state' | 'recording';

export interface AppState {
  /** `unreadable`: stored state could not be read, and nothing is written until it can. */
  launchStatus: 'loading' | 'ready' | 'unreadable';
  isForeground: boolean;
  isOnline: boolean;
  failedWrites: Record<WriteSource, boolean>;
}

const initialState: AppState = {
  launchStatus: 'loading',
  isForeground: true,
  isOnline: false,
  failedWrites: {state: false, recording: false},
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    launchStatusChanged(state, action: PayloadAction<AppState['launchStatus']>) {
      state.launchStatus = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    writeSucceeded(state, action: PayloadAction<WriteSource>) {
      state.failedWrites[action.payload] = false;
    },
    writeFailed(state, action: PayloadAction<WriteSource>) {
      state.failedWrites[action.payload] = true;
    },
  },
  selectors: {
    selectHasWriteFailure: ({failedWrites}) => failedWrites.state || failedWrites.recording,
  },
});

export const {launchStatusChanged, foregroundChanged, networkChanged, writeSucceeded, writeFailed} =
  appSlice.actions;
export const {selectHasWriteFailure} = appSlice.selectors;
