import {createSlice} from '@reduxjs/toolkit';

export type BluetoothAvailability = 'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

export interface PodStatus {
  connection: 'disconnected' | 'connecting' | 'connected';
  isMoving: boolean;
}

export interface PodStatusState {
  bluetooth: BluetoothAvailability;
  /** By pod ID. A pod without an entry is disconnected. */
  statuses: Record<string, PodStatus>;
}

const initialState: PodStatusState = {bluetooth: 'unknown', statuses: {}};

export const podStatusSlice = createSlice({name: 'podStatus', initialState, reducers: {}});
