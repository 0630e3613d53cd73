import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {getOppositeSide} from '../../domain/pods/pairing';
import type {Pod, PodCalibration} from '../../domain/pods/pod';
import {getNextUpdatedAt} from '../../domain/runs/timestamps';

export interface PodsState {
  /** At most one left and one right pod, or one single pod; left comes first. */
  paired: Pod[];
  /** By serial number. Outlasts unpairing, and is what syncs. */
  calibrations: Record<string, PodCalibration>;
}

/** What a connection tells about a pod. Null: the pod lacks the value, or the read failed. */
export type PodDetails = Pick<Pod, 'profile' | 'serialNumber' | 'firmware' | 'batteryPct'>;

const initialState: PodsState = {paired: [], calibrations: {}};

function findPod(state: PodsState, podId: string) {
  return state.paired.find(pod => pod.id === podId);
}

function sortPods(state: PodsState) {
  state.paired.sort((first, second) => first.side.localeCompare(second.side));
}

/** Some firmware gives every unit one serial number; two such pods must not share a factor. */
function getUniqueSerialNumber(state: PodsState, serialNumber: string | null) {
  return state.paired.some(pod => pod.serialNumber === serialNumber) ? null : serialNumber;
}

function applyStoredCalibration(state: PodsState, pod: Pod) {
  const calibration = pod.serialNumber === null ? undefined : state.calibrations[pod.serialNumber];
  if (calibration) {
    pod.calibrationFactor = calibration.calibrationFactor;
    pod.calibratedAt = calibration.calibratedAt;
  }
}

function storeCalibration(state: PodsState, pod: Pod, wallTimeMs: number) {
  const {serialNumber, calibrationFactor, calibratedAt} = pod;
  if (serialNumber !== null) {
    const previousUpdatedAt = state.calibrations[serialNumber]?.updatedAt ?? 0;
    const updatedAt = getNextUpdatedAt(previousUpdatedAt, wallTimeMs);
    state.calibrations[serialNumber] = {serialNumber, calibrationFactor, calibratedAt, updatedAt};
  }
}

export const podsSlice = createSlice({
  name: 'pods',
  initialState,
  reducers: {
    podPaired(state, {payload}: PayloadAction<Pod>) {
      const pod = {...payload, serialNumber: getUniqueSerialNumber(state, payload.serialNumber)};
      applyStoredCalibration(state, pod);
      for (const otherPod of state.paired) {
        otherPod.side = getOppositeSide(pod.side);
      }
      state.paired.push(pod);
      sortPods(state);
    },
    podUnpaired(state, action: PayloadAction<string>) {
      state.paired = state.paired.filter(pod => pod.id !== action.payload);
    },
    podSidesSwapped(state) {
      for (const pod of state.paired) {
        pod.side = getOppositeSide(pod.side);
      }
      sortPods(state);
    },
    podDetailsRead(state, {payload}: PayloadAction<{podId: string} & Partial<PodDetails>>) {
      const pod = findPod(state, payload.podId);
      if (!pod) {
        return;
      }
      pod.profile = payload.profile ?? pod.profile;
      pod.firmware = payload.firmware ?? pod.firmware;
      pod.batteryPct = payload.batteryPct ?? pod.batteryPct;
      if (pod.serialNumber === null && payload.serialNumber) {
        pod.serialNumber = getUniqueSerialNumber(state, payload.serialNumber);
        if (pod.calibratedAt === null) {
          applyStoredCalibration(state, pod);
        } else {
          storeCalibration(state, pod, pod.calibratedAt);
        }
      }
    },
    /** A null `calibrationFactor` resets the pod to 1.0, without a date. */
    podCalibrated(
      state,
      action: PayloadAction<{podId: string; calibrationFactor: number | null; wallTimeMs: number}>,
    ) {
      const {podId, calibrationFactor, wallTimeMs} = action.payload;
      const pod = findPod(state, podId);
      if (pod) {
        pod.calibrationFactor = calibrationFactor ?? 1;
        pod.calibratedAt = calibrationFactor === null ? null : wallTimeMs;
        storeCalibration(state, pod, wallTimeMs);
      }
    },
    /** Last write wins on `updatedAt`. On a tie the cloud wins, so that all phones agree. */
    remoteCalibrationsMerged(state, action: PayloadAction<PodCalibration[]>) {
      for (const remote of action.payload) {
        const local = state.calibrations[remote.serialNumber];
        if (!local) {
          state.calibrations[remote.serialNumber] = remote;
        } else if (remote.updatedAt >= local.updatedAt) {
          Object.assign(local, remote);
        }
      }
      state.paired.forEach(pod => applyStoredCalibration(state, pod));
    },
    /** For sign-out: the paired pods keep their factors. */
    unpairedCalibrationsRemoved(state) {
      state.calibrations = Object.fromEntries(
        Object.entries(state.calibrations).filter(([serialNumber]) =>
          state.paired.some(pod => pod.serialNumber === serialNumber),
        ),
      );
    },
    /** For account deletion: also returns the paired pods to the factor 1.0. */
    calibrationsCleared(state) {
      state.calibrations = {};
      for (const pod of state.paired) {
        pod.calibrationFactor = 1;
        pod.calibratedAt = null;
      }
    },
  },
  selectors: {selectPairedPods: state => state.paired},
});

export const {
  podPaired,
  podUnpaired,
  podSidesSwapped,
  podDetailsRead,
  podCalibrated,
  remoteCalibrationsMerged,
  unpairedCalibrationsRemoved,
  calibrationsCleared,
} = podsSlice.actions;
export const {selectPairedPods} = podsSlice.selectors;
