import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {getNextUpdatedAt} from '../../domain/runs/timestamps';
import type {Units} from '../../domain/units';

export interface Profile {
  displayName: string;
  units: Units;
  weeklyGoalM: number;
  heightCm: number | null;
  weightKg: number | null;
}

export interface ProfileState extends Profile {
  updatedAt: number;
}

const initialState: ProfileState = {
  displayName: '',
  units: 'km',
  weeklyGoalM: 20_000,
  heightCm: null,
  weightKg: null,
  updatedAt: 0,
};

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    profileEdited(state, action: PayloadAction<{changes: Partial<Profile>; wallTimeMs: number}>) {
      const {changes, wallTimeMs} = action.payload;
      Object.assign(state, changes, {updatedAt: getNextUpdatedAt(state.updatedAt, wallTimeMs)});
    },
  },
  selectors: {selectUnits: state => state.units},
});

export const {profileEdited} = profileSlice.actions;
export const {selectUnits} = profileSlice.selectors;
