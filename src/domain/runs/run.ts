import type {PodProfile, PodSide} from '../pods/pod';
import type {PlannedStep} from '../workouts/workout';

export const RUN_MODES = ['indoor', 'treadmill', 'outdoor'] as const;
export type RunMode = (typeof RUN_MODES)[number];
export type SyncState = 'local' | 'syncing' | 'synced' | 'failed';

export const MAX_RUN_DURATION_S = 48 * 3600;
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;

/** A pod as it was when the run started. */
export interface RunPod {
  id: string;
  side: PodSide;
  profile: PodProfile;
  calibrationFactor: number;
}

/** Times named `…S` on a run are run time: seconds since Start, without pauses. */
export interface Pause {
  atS: number;
  durationS: number;
}

export interface LapMark {
  endS: number;
  /** The workout step that this lap was; null for a manual lap. */
  step: PlannedStep | null;
}

/** A finished run. Its samples and summary are stored apart from this row. */
export interface Run {
  id: string;
  /** Null for a guest's run. */
  userId: string | null;
  mode: RunMode;
  title: string;
  notes: string;
  /** Epoch milliseconds. */
  startedAt: number;
  /** Minutes east of UTC at the start. */
  utcOffsetMin: number;
  durationS: number;
  /** Includes `distanceScale`, as do the average pace and stride. */
  distanceM: number;
  avgPaceSPerKm: number | null;
  avgCadenceSpm: number | null;
  avgStrideM: number | null;
  /** The run's fastest times over the distances in `BEST_EFFORTS` that it reached. */
  bestEffortsS: number[];
  /** The treadmill correction, applied over unchanged samples. 1 when there is none. */
  distanceScale: number;
  pods: RunPod[];
  pauses: Pause[];
  /** Empty without laps; otherwise the last mark ends at `durationS`. */
  laps: LapMark[];
  workoutName: string | null;
  syncState: SyncState;
  /** False for a row from the cloud whose samples are not on this phone yet. */
  isDownloaded: boolean;
  /** Epoch milliseconds. */
  updatedAt: number;
  deleted: boolean;
}
