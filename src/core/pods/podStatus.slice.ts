import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AdapterState, ScanFailure} from '../../services/bluetooth/bluetooth';
import type {PermissionStatus} from '../../services/permissions/permissions';
import {podUnpaired} from './pods.slice';

/** `unknown` until a pod is needed. `denied` also covers a permission not requested yet. */
export type BluetoothAvailability = AdapterState;

export interface PodStatus {
  connection: 'disconnected' | 'connecting' | 'connected';
  isMoving: boolean;
  /** Packets of this connection that were too short or had an unknown version. */
  ignoredPacketCount: number;
}

export interface NearbyPod {
  id: string;
  name: string | null;
  rssiDbm: number | null;
}

export type ScanPhase = 'idle' | 'scanning' | 'finished' | ScanFailure;

export interface PodStatusState {
  bluetooth: BluetoothAvailability;
  /** Null until it is first checked. */
  permission: PermissionStatus | null;
  /** By pod ID. A pod without an entry is disconnected. */
  statuses: Record<string, PodStatus>;
  scanPhase: ScanPhase;
  /** In order of discovery, so that a row does not move under the user's finger. */
  nearbyPods: NearbyPod[];
  pairingPodId: string | null;
}

const DISCONNECTED: PodStatus = {
  connection: 'disconnected',
  isMoving: false,
  ignoredPacketCount: 0,
};

const initialState: PodStatusState = {
  bluetooth: 'unknown',
  permission: null,
  statuses: {},
  scanPhase: 'idle',
  nearbyPods: [],
  pairingPodId: null,
};

export const podStatusSlice = createSlice({
  name: 'podStatus',
  initialState,
  reducers: {
    bluetoothChanged(
      state,
      action: PayloadAction<Pick<PodStatusState, 'bluetooth' | 'permission'>>,
    ) {
      Object.assign(state, action.payload);
    },
    connectionChanged(
      state,
      action: PayloadAction<{podId: string; connection: PodStatus['connection']}>,
    ) {
      const {podId, connection} = action.payload;
      state.statuses[podId] = {...DISCONNECTED, connection};
    },
    movementChanged(state, action: PayloadAction<{podId: string; isMoving: boolean}>) {
      const status = state.statuses[action.payload.podId];
      if (status) {
        status.isMoving = action.payload.isMoving;
      }
    },
    packetIgnored(state, action: PayloadAction<string>) {
      const status = state.statuses[action.payload];
      if (status) {
        status.ignoredPacketCount += 1;
      }
    },
    scanStarted(state) {
      state.scanPhase = 'scanning';
      state.nearbyPods = state.nearbyPods.filter(pod => pod.id === state.pairingPodId);
    },
    scanEnded(state, action: PayloadAction<ScanPhase>) {
      state.scanPhase = action.payload;
    },
    podDiscovered(state, {payload}: PayloadAction<NearbyPod>) {
      const knownPod = state.nearbyPods.find(pod => pod.id === payload.id);
      if (knownPod) {
        // The name comes in the scan response, which not every report includes.
        knownPod.name = payload.name ?? knownPod.name;
        knownPod.rssiDbm = payload.rssiDbm ?? knownPod.rssiDbm;
      } else {
        state.nearbyPods.push(payload);
      }
    },
    pairingPodChanged(state, action: PayloadAction<string | null>) {
      state.pairingPodId = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(podUnpaired, (state, action) => {
      state.nearbyPods = state.nearbyPods.filter(pod => pod.id !== action.payload);
    }),
  selectors: {
    selectPodStatus: (state, podId: string) => state.statuses[podId] ?? DISCONNECTED,
  },
});

export const {
  bluetoothChanged,
  connectionChanged,
  movementChanged,
  packetIgnored,
  scanStarted,
  scanEnded,
  podDiscovered,
  pairingPodChanged,
} = podStatusSlice.actions;
export const {selectPodStatus} = podStatusSlice.selectors;
