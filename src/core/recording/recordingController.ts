import type {RunMode} from '../../domain/runs/run';
import type {Workout} from '../../domain/workouts/workout';
import type {Unsubscribe} from '../../utils/emitter';
import type {CoreContext} from '../core';
import type {PodLink} from '../pods/podLink';

export interface StartOptions {
  mode: RunMode;
  workout: Workout | null;
  /** False for an outdoor run without the location permission, which is then pod-only. */
  isLocationUsed: boolean;
}

export interface RecordingController {
  /** Called once at launch. Restores a run that was interrupted. */
  restoreRun(): Promise<void>;
  /** Does nothing while a run is active or no pod is paired. */
  startRun(options: StartOptions): void;
  pauseRun(): void;
  resumeRun(): void;
  /** "I kept running": resumes a run paused for recovery and counts the gap as running time. */
  resumeRunWithGap(): void;
  /** Ends the current lap, and with it the current workout step. */
  markLap(): void;
  /** Rejects if the run could not be stored; it then stays in the `saving` phase for a retry. */
  finishRun(): Promise<void>;
  discardRun(): Promise<void>;
  /** Looks for a fix ahead of an outdoor run and reports it as `gpsStatus`. */
  acquireLocation(): Unsubscribe;
}

export function createRecordingController(context: CoreContext, podLink: PodLink) {
  return {context, podLink, restoreRun: async () => {}} as unknown as RecordingController;
}
