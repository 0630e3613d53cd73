import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_PROFILE, type Profile} from '../../domain/profile/profile';
import {getNextUpdatedAt} from '../../domain/runs/timestamps';
import type {CloudProfile} from '../../services/firebase/sync';

export type {Profile};

export interface ProfileState extends Profile {
  updatedAt: number;
  /**
   * The edits that are not synced yet. Only these are uploaded, so that a new phone's defaults do
   * not replace the account's values.
   */
  unsyncedChanges: Partial<Profile>;
  /** Epoch milliseconds of the last sync without an error. */
  lastSyncedAt: number | null;
}

const initialState: ProfileState = {
  ...DEFAULT_PROFILE,
  updatedAt: 0,
  unsyncedChanges: {},
  lastSyncedAt: null,
};

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    profileEdited(state, action: PayloadAction<{changes: Partial<Profile>; wallTimeMs: number}>) {
      const {changes, wallTimeMs} = action.payload;
      const changedEntries = Object.entries(changes).filter(
        ([field, value]) => state[field as keyof Profile] !== value,
      );
      Object.assign(state.unsyncedChanges, Object.fromEntries(changedEntries));
      Object.assign(state, changes, {updatedAt: getNextUpdatedAt(state.updatedAt, wallTimeMs)});
    },
    /** `sentUpdatedAt` is the local `updatedAt` when the exchange began. */
    cloudProfileReceived(
      state,
      action: PayloadAction<{profile: CloudProfile; sentUpdatedAt: number}>,
    ) {
      const {profile, sentUpdatedAt} = action.payload;
      // Otherwise the profile was edited meanwhile, and that edit starts another exchange.
      if (state.updatedAt === sentUpdatedAt) {
        Object.assign(state, profile, {unsyncedChanges: {}});
      }
    },
    syncCompleted(state, action: PayloadAction<{wallTimeMs: number}>) {
      state.lastSyncedAt = action.payload.wallTimeMs;
    },
    /** Keeps the units, in which the phone goes on showing its guest runs. */
    profileCleared: state => ({...initialState, units: state.units}),
  },
  selectors: {
    selectUnits: state => state.units,
    selectLastSyncedAt: state => state.lastSyncedAt,
  },
});

export const {profileEdited, cloudProfileReceived, syncCompleted, profileCleared} =
  profileSlice.actions;
export const {selectUnits, selectLastSyncedAt} = profileSlice.selectors;
