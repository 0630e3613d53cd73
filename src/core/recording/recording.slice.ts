import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LiveFigures} from '../../domain/recording/liveFigures';
import type {RunMode, RunPod} from '../../domain/runs/run';
import type {Coordinate} from '../../domain/summary/summary';

/** `searching`: no fix yet. `lost`: no fix for more than 5 s. `off`: location is not in use. */
export type GpsStatus = 'off' | 'searching' | 'ready' | 'lost';

/** `recovery`: the app was gone for more than 10 minutes, and the run was restored paused. */
export type PauseReason = 'manual' | 'auto' | 'recovery';

export interface ActiveRun {
  id: string;
  mode: RunMode;
  pods: RunPod[];
  workoutName: string | null;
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
  /** The run that ended last, whether by Stop or at the duration limit. Null after a discard. */
  finishedRun: {id: string; isAtDurationLimit: boolean} | null;
}

const initialState: RecordingState = {activeRun: null, gpsStatus: 'off', finishedRun: null};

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
    gpsStatusChanged(state, action: PayloadAction<GpsStatus>) {
      state.gpsStatus = action.payload;
    },
  },
  selectors: {
    selectActiveRun: state => state.activeRun,
    selectHasActiveRun: state => state.activeRun !== null,
    selectGpsStatus: state => state.gpsStatus,
  },
});

export const {activeRunUpdated, activeRunEnded, gpsStatusChanged} = recordingSlice.actions;
export const {selectActiveRun, selectHasActiveRun, selectGpsStatus} = recordingSlice.selectors;
