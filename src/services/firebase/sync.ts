import type {PodCalibration} from '../../domain/pods/pod';
import type {Profile} from '../../domain/profile/profile';
import type {Run} from '../../domain/runs/run';
import type {Workout} from '../../domain/workouts/workout';

/** A run without the fields that describe one phone's copy of it. */
export type CloudRun = Omit<Run, 'userId' | 'syncState' | 'isDownloaded' | 'deleted'>;
export type CloudWorkout = Workout & {updatedAt: number};
/** A field that was never edited is absent. */
export type CloudProfile = Partial<Profile> & {updatedAt: number};

export interface Chunk {
  index: number;
  bytes: Uint8Array;
}

/** The server timestamp and ID of the last document that was pulled. */
export interface Cursor {
  seconds: number;
  nanoseconds: number;
  id: string;
}

/** What the cloud holds for some rows. */
export interface Changes<Row> {
  rows: Row[];
  deletedIds: string[];
}

export interface ChangePage<Row> extends Changes<Row> {
  /** Documents that were skipped because they do not match their schema. */
  malformedCount: number;
  /** Null only while the collection has never had a document. */
  cursor: Cursor | null;
  hasMore: boolean;
}

/** The server was not reached or did not answer in time, so other requests would fail too. */
export class ServerUnavailableError extends Error {}

/**
 * The cloud copy of one account's data; see docs/sync.md. Every write is idempotent. No call has a
 * timeout or a retry of its own.
 */
export interface SyncApi {
  writeChunks(userId: string, runId: string, chunks: Chunk[]): Promise<void>;
  /**
   * Writes `run` unless the cloud's copy is as new or deleted, and returns what the cloud then
   * holds. `summaryText` is written only with a new run or a changed `distanceScale`.
   */
  writeRun(userId: string, run: CloudRun, summaryText: string | null): Promise<Changes<CloudRun>>;
  deleteRun(userId: string, runId: string): Promise<void>;
  listRunChanges(userId: string, cursor: Cursor | null): Promise<ChangePage<CloudRun>>;
  listTombstones(userId: string, cursor: Cursor | null): Promise<ChangePage<never>>;
  /** Returns the chunks from `startIndex` up to, but not including, `endIndex`. */
  readChunks(userId: string, runId: string, startIndex: number, endIndex: number): Promise<Chunk[]>;
  readSummaryText(userId: string, runId: string): Promise<string | null>;

  /** Like `writeRun`. */
  writeWorkout(userId: string, workout: CloudWorkout): Promise<Changes<CloudWorkout>>;
  deleteWorkout(userId: string, workoutId: string): Promise<void>;
  listWorkoutChanges(userId: string, cursor: Cursor | null): Promise<ChangePage<CloudWorkout>>;

  readProfile(userId: string): Promise<CloudProfile>;
  /** Writes the fields in `edit` unless the cloud's profile is as new. */
  writeProfile(userId: string, edit: CloudProfile): Promise<void>;

  listCalibrations(userId: string): Promise<PodCalibration[]>;
  /** Writes `calibration` unless the cloud's copy is as new. */
  writeCalibration(userId: string, calibration: PodCalibration): Promise<void>;
}
