import type {GaitValues} from '../gait/gaitFields';

export type PodSide = 'left' | 'right' | 'single';
export type PodProfile = 'gait' | 'rsc';

export interface Pod {
  /** The Bluetooth identifier, which differs between iPhones for the same pod. */
  id: string;
  side: PodSide;
  name: string;
  profile: PodProfile;
  serialNumber: string | null;
  firmware: string | null;
  batteryPct: number | null;
  calibrationFactor: number;
  /** Epoch milliseconds. */
  calibratedAt: number | null;
  /** Epoch milliseconds. */
  pairedAt: number;
}

/** A pod's calibration as it is kept in the cloud, matched to a pod by serial number. */
export interface PodCalibration {
  serialNumber: string;
  calibrationFactor: number;
  calibratedAt: number | null;
  updatedAt: number;
}

/** One decoded, uncalibrated measurement packet of either profile. */
export interface PodReading extends GaitValues {
  /** Null for the RSC profile. */
  uptimeMs: number | null;
  /** The cumulative counter. Null for an RSC pod that does not report one. */
  totalDistanceM: number | null;
}

export interface PodReadingEvent {
  podId: string;
  reading: PodReading;
  isFirstOfConnection: boolean;
}
