import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface SyncActivity {
  isSyncing: boolean;
  isDownloading: boolean;
  /**
   * The last result of the pull and of the profile, pods and workouts; each run has its own state.
   * `retrying`: a retry is scheduled. `failed`: none is left.
   */
  accountResult: 'none' | 'synced' | 'retrying' | 'failed';
}

const initialState: SyncActivity = {isSyncing: false, isDownloading: false, accountResult: 'none'};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncActivityChanged(state, action: PayloadAction<Partial<SyncActivity>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const {syncActivityChanged} = syncSlice.actions;
