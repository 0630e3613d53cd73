import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services/services';
import type {KeyValueStorage} from '../services/storage/storage';
import type {Unsubscribe} from '../utils/emitter';
import type {CalibrationController} from './calibration/calibrationController';
import type {PodLink} from './pods/podLink';
import type {RecordingController} from './recording/recordingController';
import type {RootState} from './rootReducer';
import type {ChunkStore} from './runs/chunkStore';
import type {SummaryStore} from './runs/summaryStore';
import type {SyncEngine} from './sync/syncEngine';

export type AppDispatch = ThunkDispatch<RootState, Core, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Core, UnknownAction>;

/** The store and storage, as the long-lived controllers receive them. */
export interface CoreContext {
  services: Services;
  /** `services.storage` with its calls serialized. Core code uses this one. */
  storage: KeyValueStorage;
  chunkStore: ChunkStore;
  summaryStore: SummaryStore;
  dispatch: AppDispatch;
  getState(): RootState;
  startListening: TypedStartListening<RootState, AppDispatch>;
  /** Calls `listener` whenever the selected value changes, compared by identity. */
  watchState<Value>(
    selectValue: (state: RootState) => Value,
    listener: (value: Value, previousValue: Value) => void,
  ): Unsubscribe;
  /** Stores the persisted slices now, without a JS timer. Rejects if the write fails. */
  saveState(): Promise<void>;
  removeArchivedState(): Promise<void>;
}

/** The whole app except its screens. Thunks receive it as their extra argument. */
export interface Core extends CoreContext {
  store: Store<RootState>;
  podLink: PodLink;
  calibration: CalibrationController;
  recording: RecordingController;
  syncEngine: SyncEngine;
  /**
   * Reads stored state, restores an interrupted run and connects the pods. Can be repeated while
   * `launchStatus` is `unreadable`; `archiveUnreadable` then sets the unreadable parts aside.
   */
  launch(options?: {archiveUnreadable: boolean}): Promise<void>;
}
