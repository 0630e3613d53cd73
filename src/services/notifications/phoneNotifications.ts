import type * as Notifee from '@notifee/react-native';
import {i18n} from '../../i18n';
import {createEmitter} from '../../utils/emitter';
import type {Services} from '../services';
import type {Notifications, OngoingNotification, RunNotificationAction} from './notifications';

/** The parts of @notifee/react-native that are used at runtime. */
export type NotifeeLibrary = Pick<
  typeof Notifee,
  | 'default'
  | 'AndroidForegroundServiceType'
  | 'AndroidImportance'
  | 'AndroidVisibility'
  | 'EventType'
>;

const ONGOING_NOTIFICATION_ID = 'ongoing';
const ACTION_IDS: RunNotificationAction[] = ['pause', 'resume', 'lap'];
/** The icon is a drawable of the Android project. The `default` action opens the app. */
const ANDROID_OPTIONS = {smallIcon: 'ic_notification', pressAction: {id: 'default'}};

/** Call it while the entry file runs: Android can deliver an event to an app without a UI. */
export function createPhoneNotifications(
  library: NotifeeLibrary,
  {appState, device, permissions}: Pick<Services, 'appState' | 'device' | 'permissions'>,
): Notifications {
  const {default: notifee, AndroidImportance, AndroidForegroundServiceType: ServiceType} = library;
  const channels = {
    ongoing: {importance: AndroidImportance.LOW},
    notices: {importance: AndroidImportance.HIGH, sound: 'default'},
  };
  const pressedActions = createEmitter<RunNotificationAction>();
  /** Empty while the foreground service is stopped. */
  let runningTypes: Notifee.AndroidForegroundServiceType[] = [];
  let endServiceTask: (() => void) | undefined;

  async function handleEvent({type, detail}: Notifee.Event) {
    const action = ACTION_IDS.find(id => id === detail.pressAction?.id);
    if (type === library.EventType.ACTION_PRESS && action) {
      pressedActions.emit(action);
    }
  }

  /** The service lasts as long as this task, which can start after the service was stopped. */
  async function runServiceTask() {
    if (runningTypes.length > 0) {
      await new Promise<void>(resolve => (endServiceTask = resolve));
    }
  }

  function createChannel(id: keyof typeof channels) {
    return notifee.createChannel({id, name: i18n.t(`recording.channels.${id}`), ...channels[id]});
  }

  /** Android 14 ends the app for a type whose permission is missing, as after a revocation. */
  async function getPermittedTypes(isLocationUsed: boolean) {
    const types = [];
    if ((await permissions.checkPermission('bluetooth')) === 'granted') {
      types.push(ServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE);
    }
    if (isLocationUsed && (await permissions.checkPermission('location')) === 'granted') {
      types.push(ServiceType.FOREGROUND_SERVICE_TYPE_LOCATION);
    }
    return types;
  }

  /** Without `asForegroundService`, it replaces the content and leaves the service alone. */
  async function displayOngoing(
    {title, body, actions}: OngoingNotification,
    asForegroundService: boolean,
  ) {
    await notifee.displayNotification({
      id: ONGOING_NOTIFICATION_ID,
      title,
      body,
      android: {
        ...ANDROID_OPTIONS,
        channelId: await createChannel('ongoing'),
        asForegroundService,
        foregroundServiceTypes: runningTypes,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        visibility: library.AndroidVisibility.PUBLIC,
        actions: actions.map(({id, label}) => ({title: label, pressAction: {id}})),
      },
    });
  }

  async function startService(notification: OngoingNotification, types: typeof runningTypes) {
    const previousTypes = runningTypes;
    runningTypes = types;
    try {
      await displayOngoing(notification, true);
    } catch (error) {
      runningTypes = previousTypes;
      throw error;
    }
  }

  notifee.registerForegroundService(runServiceTask);
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async showOngoingNotification(notification) {
      if (device.platform === 'ios') {
        return;
      }
      // Android 12 and newer refuse to start the service, or to add a type, from the background.
      const types = appState.isForeground()
        ? await getPermittedTypes(notification.isLocationUsed)
        : runningTypes;
      if (types.some(type => !runningTypes.includes(type))) {
        await startService(notification, types);
      } else if (runningTypes.length > 0) {
        await displayOngoing(notification, false);
      }
    },
    async hideOngoingNotification() {
      if (runningTypes.length > 0) {
        runningTypes = [];
        await notifee.stopForegroundService();
        endServiceTask?.();
        await notifee.cancelNotification(ONGOING_NOTIFICATION_ID);
      }
    },
    subscribeToActions: pressedActions.subscribe,
    async showNotice({title, body}) {
      const channelId = await createChannel('notices');
      await notifee.displayNotification({
        title,
        body,
        android: {...ANDROID_OPTIONS, channelId},
        ios: {sound: 'default'},
      });
    },
  };
}
