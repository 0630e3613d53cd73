import {
  cancelRecoveryPause,
  pauseRecording,
  recoverRecording,
  resumeRecording,
} from '../../domain/recording/pauseControl';
import {createRecorder, type Recorder} from '../../domain/recording/recorder';
import {createRecorderState} from '../../domain/recording/recorderState';
import {MAX_RUN_DURATION_S} from '../../domain/runs/run';
import type {Unsubscribe} from '../../utils/emitter';
import {createTaskQueue} from '../../utils/taskQueue';
import {selectIsCalibrating} from '../calibration/calibration.slice';
import type {CoreContext} from '../core';
import type {PodLink} from '../pods/podLink';
import {selectPairedPods} from '../pods/pods.slice';
import {runEdited} from '../runs/runs.slice';
import {createBaselineTracker} from './baselineTracker';
import {createCheckpointStore} from './checkpointStore';
import {createLocationWatcher} from './locationWatcher';
import {activeRunEnded, saveFailureChanged} from './recording.slice';
import {createRunSession, getInstant, type RunSession} from './runSession';
import {createRunSetup, type StartOptions} from './runSetup';
import {saveRun} from './saveRun';

export interface RecordingController {
  /** Restores an interrupted run at launch. Returns false if its checkpoint is unreadable. */
  restoreRun(archiveUnreadable: boolean): Promise<boolean>;
  /** Does nothing during a run or a calibration, or while no pod is paired. */
  startRun(options: StartOptions): void;
  pauseRun(): void;
  resumeRun(): void;
  /** "I kept running": resumes a run paused for recovery and counts the gap as running time. */
  resumeRunWithGap(): void;
  /** Ends the current lap, and with it the current workout step. */
  markLap(): void;
  /** Brings the live figures up to date, as after JS timers were stopped. */
  refreshRun(): void;
  /** Rejects if the run could not be stored; it then stays in the `saving` phase for a retry. */
  finishRun(): Promise<void>;
  discardRun(): Promise<void>;
  /** Looks for a fix ahead of an outdoor run and reports it as `gpsStatus`. */
  acquireLocation(): Unsubscribe;
}

export function createRecordingController(
  context: CoreContext,
  podLink: PodLink,
): RecordingController {
  const {services, dispatch, getState} = context;
  const checkpointStore = createCheckpointStore(context);
  const baselineTracker = createBaselineTracker(services.clock);
  const locationWatcher = createLocationWatcher(context, fix =>
    session?.applyEvent(recorder => recorder.addFix(fix)),
  );
  const enqueueEnding = createTaskQueue();
  let session: RunSession | null = null;
  let releaseLocation: Unsubscribe | undefined;

  podLink.subscribeToReadings(event => {
    baselineTracker.addPacket(event);
    session?.applyPacket(event);
  });

  /** Stops the run at once, then lets `storeRun` save or remove it. A double tap does so once. */
  function endRun(storeRun: (recorder: Recorder) => Promise<void>) {
    const endedSession = session;
    const lastWrite = endedSession?.stopSession();
    releaseLocation?.();
    return enqueueEnding(async () => {
      if (!endedSession || endedSession !== session) {
        return;
      }
      dispatch(saveFailureChanged(false));
      try {
        await lastWrite;
        await storeRun(endedSession.recorder);
      } catch (error) {
        services.crashReporter.recordError(error, 'run-save');
        dispatch(saveFailureChanged(true));
        throw error;
      }
    });
  }

  function finishRun() {
    return endRun(async recorder => {
      await saveRun(context, checkpointStore, recorder);
      session = null;
      const isAtDurationLimit = recorder.getDurationS() >= MAX_RUN_DURATION_S;
      dispatch(activeRunEnded({id: recorder.state.setup.id, isAtDurationLimit}));
    });
  }

  function discardRun() {
    return endRun(async recorder => {
      await checkpointStore.removeRecording(recorder);
      // A save that failed at its last step has already added the row.
      const wallTimeMs = services.clock.getWallTimeMs();
      dispatch(runEdited({id: recorder.state.setup.id, changes: {deleted: true}, wallTimeMs}));
      session = null;
      dispatch(activeRunEnded(null));
    });
  }

  /** A failure leaves `hasSaveFailed` set, and Live Run offers the retry. */
  function finishUnattendedRun() {
    return finishRun().catch(() => undefined);
  }

  async function openSession(recorder: Recorder) {
    session = createRunSession(context, recorder, {
      checkpointStore,
      refreshGpsStatus: locationWatcher.refreshStatus,
      onDurationLimit: finishUnattendedRun,
    });
    if (recorder.state.finalDurationS !== null) {
      return finishUnattendedRun();
    }
    if (recorder.state.setup.isLocationUsed) {
      releaseLocation = locationWatcher.acquireLocation();
    }
    session.startSession();
  }

  function startRun(options: StartOptions) {
    if (session || selectIsCalibrating(getState()) || selectPairedPods(getState()).length === 0) {
      return;
    }
    const setup = createRunSetup(context, options);
    const recorder = createRecorder(
      createRecorderState(setup, options.workout, getInstant(services.clock)),
    );
    baselineTracker.applyBaselines(recorder);
    void openSession(recorder);
  }

  async function restoreRun(archiveUnreadable: boolean) {
    const checkpoint = await checkpointStore.readCheckpoint();
    if (checkpoint === 'unreadable') {
      services.crashReporter.recordError(new Error('Checkpoint is unreadable'), 'state-read');
      if (archiveUnreadable) {
        await checkpointStore.archiveCheckpoint();
      }
      return archiveUnreadable;
    }
    if (checkpoint) {
      const recorder = await checkpointStore.readRecorder(checkpoint);
      if (recorder.state.finalDurationS === null) {
        recoverRecording(recorder.state, getInstant(services.clock));
      }
      await openSession(recorder);
    }
    return true;
  }

  return {
    restoreRun,
    startRun,
    pauseRun: () => session?.applyEvent(({state}) => pauseRecording(state)),
    resumeRun: () => session?.applyEvent(({state}) => resumeRecording(state)),
    resumeRunWithGap: () => session?.applyEvent(({state}) => cancelRecoveryPause(state)),
    markLap: () => session?.applyEvent(recorder => recorder.markLap()),
    refreshRun: () => session?.applyEvent(),
    finishRun,
    discardRun,
    acquireLocation: locationWatcher.acquireLocation,
  };
}
