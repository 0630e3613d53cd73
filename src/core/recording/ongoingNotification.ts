import {i18n} from '../../i18n';
import type {
  OngoingNotification,
  RunNotificationAction,
} from '../../services/notifications/notifications';
import {formatDistanceWithUnit, formatDuration} from '../../utils/formatFigures';
import {selectIsCalibrating} from '../calibration/calibration.slice';
import type {RootState} from '../rootReducer';
import {selectIsReconnecting} from './recording.selectors';
import type {ActiveRun} from './recording.slice';

/** Android drops notification updates that come too often. */
const UPDATE_INTERVAL_S = 5;

const PHASE_ACTIONS: Record<ActiveRun['phase'], RunNotificationAction[]> = {
  recording: ['pause', 'lap'],
  paused: ['resume'],
  saving: [],
};

function getStatus(state: RootState, {phase}: ActiveRun) {
  return phase === 'recording' && selectIsReconnecting(state) ? 'reconnecting' : phase;
}

/** Changes whenever the notification is due for an update. */
export function selectNotificationRevision(state: RootState) {
  const run = state.recording.activeRun;
  return run
    ? `${getStatus(state, run)} ${Math.floor(run.figures.durationS / UPDATE_INTERVAL_S)}`
    : selectIsCalibrating(state);
}

/** Null while nothing needs the foreground service. */
export function selectOngoingNotification(state: RootState): OngoingNotification | null {
  const run = state.recording.activeRun;
  if (run) {
    return {
      title: i18n.t(`recording.notification.${getStatus(state, run)}`),
      body: i18n.t('recording.notification.figures', {
        distance: formatDistanceWithUnit(run.figures.distanceM, state.profile.units),
        duration: formatDuration(run.figures.durationS),
      }),
      actions: PHASE_ACTIONS[run.phase].map(id => ({
        id,
        label: i18n.t(`recording.notification.${id}`),
      })),
      isLocationUsed: run.isLocationUsed,
    };
  }
  if (selectIsCalibrating(state)) {
    return {
      title: i18n.t('recording.notification.calibrating'),
      body: i18n.t('recording.notification.calibratingBody'),
      actions: [],
      isLocationUsed: false,
    };
  }
  return null;
}
