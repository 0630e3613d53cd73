import {i18n} from '../../i18n';
import {createTaskQueue} from '../../utils/taskQueue';
import type {Core} from '../core';
import {selectNotificationRevision, selectOngoingNotification} from './ongoingNotification';
import {selectConnectedPodCount} from './recording.selectors';

function startOngoingNotification({services, recording, getState, watchState}: Core) {
  const {notifications, crashReporter} = services;
  const enqueueTask = createTaskQueue();

  function updateNotification() {
    enqueueTask(() => {
      const notification = selectOngoingNotification(getState());
      return notification
        ? notifications.showOngoingNotification(notification)
        : notifications.hideOngoingNotification();
    }).catch(error => crashReporter.recordError(error, 'ongoing-notification'));
  }

  updateNotification();
  watchState(selectNotificationRevision, updateNotification);
  // Android starts a foreground service only while the app is visible.
  watchState(state => state.app.isForeground, updateNotification);
  const actionHandlers = {
    pause: recording.pauseRun,
    resume: recording.resumeRun,
    lap: recording.markLap,
  };
  notifications.subscribeToActions(action => actionHandlers[action]());
}

/** Tells a runner whose phone is in a pocket what Live Run would show. */
function startBackgroundNotices({services, getState, watchState}: Core) {
  function showNoticeIf(isActive: boolean, name: 'durationLimit' | 'writeFailure') {
    if (isActive && !getState().app.isForeground) {
      services.notifications
        .showNotice({
          title: i18n.t(`recording.${name}.title`),
          body: i18n.t(`recording.${name}.body`),
        })
        .catch(error => services.crashReporter.recordError(error, 'notice'));
    }
  }

  watchState(
    state => state.recording.finishedRun?.isAtDurationLimit ?? false,
    isAtLimit => showNoticeIf(isAtLimit, 'durationLimit'),
  );
  watchState(
    state => state.app.failedWrites.recording,
    hasFailed => showNoticeIf(hasFailed, 'writeFailure'),
  );
}

export function startRecordingListeners(core: Core) {
  core.watchState(state => state.app.isForeground, core.recording.refreshRun);
  core.watchState(selectConnectedPodCount, core.recording.refreshRun);
  startOngoingNotification(core);
  startBackgroundNotices(core);
}
