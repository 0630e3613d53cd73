import * as androidTypes from '@notifee/react-native/dist/types/NotificationAndroid';
import {EventType} from '@notifee/react-native/dist/types/Notification';
import {createDeviceStandIns} from '../../../dev/standIns/deviceStandIns';
import {flushPromises} from '../../../dev/standIns/simulatedClock';
import {createPhoneNotifications} from './phoneNotifications';

const {
  FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE: CONNECTED_DEVICE,
  FOREGROUND_SERVICE_TYPE_LOCATION: LOCATION,
} = androidTypes.AndroidForegroundServiceType;
const INDOOR_RUN = {
  title: 'Recording your run',
  body: '0.00 km',
  actions: [{id: 'lap', label: 'Lap'}],
  isLocationUsed: false,
};
const OUTDOOR_RUN = {...INDOOR_RUN, isLocationUsed: true};

function createFakeNotifee() {
  let runServiceTask;
  const notifee = {
    channels: new Map(),
    displayed: new Map(),
    serviceTypes: null,
    serviceStartCount: 0,
    isTaskRunning: false,
    isStartRefused: false,
    registerForegroundService: task => (runServiceTask = task),
    onForegroundEvent: handler => (notifee.sendForegroundEvent = handler),
    onBackgroundEvent: handler => (notifee.sendBackgroundEvent = handler),
    async createChannel(channel) {
      notifee.channels.set(channel.id, channel);
      return channel.id;
    },
    async displayNotification(notification) {
      if (notification.android.asForegroundService) {
        if (notifee.isStartRefused) {
          throw new Error('ForegroundServiceStartNotAllowedException');
        }
        notifee.serviceStartCount += 1;
        notifee.serviceTypes = notification.android.foregroundServiceTypes;
        if (!notifee.isTaskRunning) {
          notifee.isTaskRunning = true;
          runServiceTask().then(() => (notifee.isTaskRunning = false));
        }
      }
      notifee.displayed.set(notification.id ?? 'generated', notification);
    },
    stopForegroundService: async () => (notifee.serviceTypes = null),
    cancelNotification: async id => notifee.displayed.delete(id),
  };
  return notifee;
}

function createPhone(platform = 'android') {
  const {appState, permissions} = createDeviceStandIns();
  const notifee = createFakeNotifee();
  const notifications = createPhoneNotifications(
    {...androidTypes, EventType, default: notifee},
    {appState, permissions, device: {platform}},
  );
  return {appState, permissions, notifee, notifications};
}

describe('the foreground service', () => {
  test.each([
    ['an indoor run', INDOOR_RUN, [CONNECTED_DEVICE]],
    ['an outdoor run', OUTDOOR_RUN, [CONNECTED_DEVICE, LOCATION]],
  ])('has only the types that %s needs', async (_name, run, expectedTypes) => {
    const {notifee, notifications} = createPhone();

    await notifications.showOngoingNotification(run);

    expect(notifee.serviceTypes).toEqual(expectedTypes);
  });

  test('omits a type whose permission was revoked', async () => {
    const {notifee, notifications, permissions} = createPhone();
    permissions.statuses.location = 'blocked';

    await notifications.showOngoingNotification(OUTDOOR_RUN);

    expect(notifee.serviceTypes).toEqual([CONNECTED_DEVICE]);
  });

  test('is not started without any permitted type', async () => {
    const {notifee, notifications, permissions} = createPhone();
    permissions.statuses.bluetooth = 'blocked';

    await notifications.showOngoingNotification(INDOOR_RUN);

    expect(notifee.displayed.size).toBe(0);
  });

  test('is not started from the background', async () => {
    const {notifee, notifications, appState} = createPhone();
    appState.setForeground(false);

    await notifications.showOngoingNotification(INDOOR_RUN);

    expect(notifee.displayed.size).toBe(0);
  });

  test('is not started on iOS', async () => {
    const {notifee, notifications} = createPhone('ios');

    await notifications.showOngoingNotification(INDOOR_RUN);

    expect(notifee.displayed.size).toBe(0);
  });

  test.each([true, false])('is updated without a restart (isForeground %s)', async isForeground => {
    const {notifee, notifications, appState} = createPhone();
    await notifications.showOngoingNotification(INDOOR_RUN);
    appState.setForeground(isForeground);

    await notifications.showOngoingNotification({...INDOOR_RUN, body: '0.02 km'});

    expect(notifee.displayed.get('ongoing').body).toBe('0.02 km');
    expect(notifee.serviceStartCount).toBe(1);
  });

  test('is started at the next update after a refusal', async () => {
    const {notifee, notifications} = createPhone();
    notifee.isStartRefused = true;
    await expect(notifications.showOngoingNotification(INDOOR_RUN)).rejects.toThrow('NotAllowed');
    notifee.isStartRefused = false;

    await notifications.showOngoingNotification(INDOOR_RUN);

    expect(notifee.serviceTypes).toEqual([CONNECTED_DEVICE]);
  });

  test('keeps its task running while the notification is shown', async () => {
    const {notifee, notifications} = createPhone();

    await notifications.showOngoingNotification(INDOOR_RUN);
    await flushPromises();

    expect(notifee.isTaskRunning).toBe(true);
  });

  test('ends with its task and notification', async () => {
    const {notifee, notifications} = createPhone();
    await notifications.showOngoingNotification(INDOOR_RUN);

    await notifications.hideOngoingNotification();
    await flushPromises();

    expect(notifee).toMatchObject({serviceTypes: null, isTaskRunning: false, displayed: new Map()});
  });
});

test.each(['sendForegroundEvent', 'sendBackgroundEvent'])(
  'an action press from %s reaches the listener',
  async sendEvent => {
    const {notifee, notifications} = createPhone();
    const listener = jest.fn();
    notifications.subscribeToActions(listener);

    await notifee[sendEvent]({type: EventType.DELIVERED, detail: {}});
    await notifee[sendEvent]({type: EventType.ACTION_PRESS, detail: {pressAction: {id: 'lap'}}});

    expect(listener.mock.calls).toEqual([['lap']]);
  },
);

test('a notice uses a channel that makes a sound', async () => {
  const {notifee, notifications} = createPhone();

  await notifications.showNotice({title: 'Run saved', body: 'Your run was saved.'});

  expect(notifee.channels.get(notifee.displayed.get('generated').android.channelId)).toEqual({
    id: 'notices',
    name: 'Notices',
    importance: androidTypes.AndroidImportance.HIGH,
    sound: 'default',
  });
});
