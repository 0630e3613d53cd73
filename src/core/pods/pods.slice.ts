import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Pod, PodCalibration} from '../../domain/pods/pod';

export interface PodsState {
  /** At most one left and one right pod, or one single pod; left comes first. */
  paired: Pod[];
  /** By serial number. Outlasts unpairing, and is what syncs. */
  calibrations: Record<string, PodCalibration>;
}

const initialState: PodsState = {paired: [], calibrations: {}};

export const podsSlice = createSlice({
  name: 'pods',
  initialState,
  reducers: {
    podPaired(state, action: PayloadAction<Pod>) {
      state.paired.push(action.payload);
    },
  },
  selectors: {selectPairedPods: state => state.paired},
});

export const {podPaired} = podsSlice.actions;
export const {selectPairedPods} = podsSlice.selectors;
