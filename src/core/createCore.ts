import type {Services} from '../services/services';
import {createTaskQueue} from '../utils/taskQueue';
import {startAccountListeners} from './account/account.listeners';
import {startAppListeners} from './app/app.listeners';
import {launchStatusChanged} from './app/app.slice';
import {createCalibrationController} from './calibration/calibrationController';
import type {Core} from './core';
import {createStore} from './createStore';
import {startFeedbackListeners} from './feedback/feedback.listeners';
import {createPodLink} from './pods/podLink';
import {startPushListeners} from './push/push.listeners';
import {startRecordingListeners} from './recording/recording.listeners';
import {createRecordingController} from './recording/recordingController';
import {cleanUpSharedFiles} from './share/share.thunks';
import {createSyncEngine} from './sync/syncEngine';

/** Runs outside React, because iOS can relaunch the app for Bluetooth without any UI. */
export function createCore(services: Services): Core {
  // Thunks need the core and the core needs the store, so this object is filled in below.
  const core = {} as Core;
  const {store, context, rehydrateStore} = createStore(services, core);
  const podLink = createPodLink(context);
  const enqueueLaunch = createTaskQueue();

  async function restoreData(archiveUnreadable: boolean) {
    try {
      return (
        (await rehydrateStore(archiveUnreadable)) &&
        (await core.recording.restoreRun(archiveUnreadable))
      );
    } catch (error) {
      services.crashReporter.recordError(error, 'launch');
      return false;
    }
  }

  async function launchOnce(archiveUnreadable: boolean) {
    if (store.getState().app.launchStatus === 'ready') {
      return;
    }
    store.dispatch(launchStatusChanged('loading'));
    if (!(await restoreData(archiveUnreadable))) {
      store.dispatch(launchStatusChanged('unreadable'));
      return;
    }
    startAppListeners(context);
    podLink.start();
    startRecordingListeners(core);
    startAccountListeners(core);
    core.syncEngine.start();
    startFeedbackListeners(core);
    startPushListeners(core);
    void context.dispatch(cleanUpSharedFiles());
    store.dispatch(launchStatusChanged('ready'));
  }

  const parts: Core = {
    ...context,
    store,
    podLink,
    calibration: createCalibrationController(context, podLink),
    recording: createRecordingController(context, podLink),
    syncEngine: createSyncEngine(context),
    launch: options => enqueueLaunch(() => launchOnce(options?.archiveUnreadable ?? false)),
  };
  return Object.assign(core, parts);
}
