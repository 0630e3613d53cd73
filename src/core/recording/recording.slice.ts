import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LiveFigures} from '../../domain/recording/liveFigures';
import type {PauseReason} from '../../domain/recording/pauses';
import type {RunMode, RunPod} from '../../domain/runs/run';
import type {Coordinate} from '../../domain/summary/summary';

/** `searching`: no fix yet. `lost`: no fix for more than 5 s. `off`: location is not in use. */
export type GpsStatus = 'off' | 'searching' | 'ready' | 'lost';

export interface ActiveRun {
  id: string;
  mode: RunMode;
  pods: RunPod[];
  workoutName: string | null;
  isLocationUsed: boolean;
  /** `saving`: stopped. If the write fails, the run stays here until `finishRun` succeeds. */
  phase: 'recording' | 'paused' | 'saving';
  pauseReason: PauseReason | null;
  figures: LiveFigures;
  /** Downsampled polylines for the live map. */
  route: Coordinate[][];
}

export interface RecordingState {
  activeRun: ActiveRun | null;
  gpsStatus: GpsStatus;
  /** True while a run in the `saving` phase waits for a retry. */
  hasSaveFailed: boolean;
  /** The run that ended last, whether by Stop or at the duration limit. Null after a discard. */
  finishedRun: {id: string; isAtDurationLimit: boolean} | null;
}

const initialState: RecordingState = {
  activeRun: null,
  gpsStatus: 'off',
  hasSaveFailed: false,
  finishedRun: null,
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    activeRunUpdated(state, action: PayloadAction<ActiveRun>) {
      state.activeRun = action.payload;
      state.finishedRun = null;
    },
    activeRunEnded(state, action: PayloadAction<RecordingState['finishedRun']>) {
      state.activeRun = null;
      state.finishedRun = action.payload;
    },
    saveFailureChanged(state, action: PayloadAction<boolean>) {
      state.hasSaveFailed = action.payload;
    },
    gpsStatusChanged(state, action: PayloadAction<GpsStatus>) {
      state.gpsStatus = action.payload;
    },
  },
  selectors: {
    selectHasActiveRun: state => state.activeRun !== null,
    selectGpsStatus: state => state.gpsStatus,
  },
});

export const {activeRunUpdated, activeRunEnded, saveFailureChanged, gpsStatusChanged} =
  recordingSlice.actions;
export const {selectHasActiveRun, selectGpsStatus} = recordingSlice.selectors;
