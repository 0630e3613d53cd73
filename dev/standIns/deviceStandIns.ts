import type {LocationFix} from '../../src/domain/route/locationFix';
import type {DeviceInfo} from '../../src/services/device/device';
import type {HapticKind} from '../../src/services/haptics/haptics';
import type {
  NotificationContent,
  OngoingNotification,
  RunNotificationAction,
} from '../../src/services/notifications/notifications';
import type {PermissionName, PermissionStatus} from '../../src/services/permissions/permissions';
import {createEmitter} from '../../src/utils/emitter';

function createFakeLocation() {
  const fixes = createEmitter<LocationFix>();
  return {
    watchPosition: fixes.subscribe,
    sendFix: fixes.emit,
    isWatching: () => fixes.getListenerCount() > 0,
  };
}

function createFakePermissions() {
  const statuses: Record<PermissionName, PermissionStatus> = {
    bluetooth: 'granted',
    location: 'granted',
    photos: 'granted',
    notifications: 'granted',
  };
  const permissions = {
    statuses,
    /** What the user answers when a `requestable` permission is requested. */
    promptAnswer: 'granted' as PermissionStatus,
    openedSettings: [] as ('app' | 'bluetooth')[],
    checkPermission: async (name: PermissionName) => statuses[name],
    async requestPermission(name: PermissionName) {
      if (statuses[name] === 'requestable') {
        statuses[name] = permissions.promptAnswer;
      }
      return statuses[name];
    },
    async openAppSettings() {
      permissions.openedSettings.push('app');
    },
    async openBluetoothSettings() {
      permissions.openedSettings.push('bluetooth');
    },
  };
  return permissions;
}

function createFakeAppState() {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    setForeground(value: boolean) {
      isForeground = value;
      changes.emit(value);
    },
  };
}

function createFakeNetwork() {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener: (isOnline: boolean) => void) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      changes.emit(value);
    },
  };
}

function createFakeNotifications() {
  const actions = createEmitter<RunNotificationAction>();
  const notifications = {
    ongoingNotification: null as OngoingNotification | null,
    notices: [] as NotificationContent[],
    async showOngoingNotification(notification: OngoingNotification) {
      notifications.ongoingNotification = notification;
    },
    async hideOngoingNotification() {
      notifications.ongoingNotification = null;
    },
    async showNotice(content: NotificationContent) {
      notifications.notices.push(content);
    },
    subscribeToActions: actions.subscribe,
    pressAction: actions.emit,
  };
  return notifications;
}

/** Stand-ins for the phone's simple services. Each records its calls or has setters. */
export function createDeviceStandIns() {
  const recordedErrors: {error: unknown; context: string}[] = [];
  const playedHaptics: HapticKind[] = [];
  const spokenTexts: string[] = [];
  const keepAwake = {
    isScreenAwake: false,
    setScreenAwake(isAwake: boolean) {
      keepAwake.isScreenAwake = isAwake;
    },
  };
  const device: DeviceInfo = {
    platform: 'android',
    osVersion: '16',
    model: 'Simulated phone',
    appVersion: '1.0.0',
    buildNumber: '1',
  };
  return {
    location: createFakeLocation(),
    permissions: createFakePermissions(),
    appState: createFakeAppState(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    crashReporter: {
      recordedErrors,
      recordError: (error: unknown, context: string) => void recordedErrors.push({error, context}),
    },
    haptics: {playedHaptics, playHaptic: (kind: HapticKind) => void playedHaptics.push(kind)},
    speech: {spokenTexts, speakText: async (text: string) => void spokenTexts.push(text)},
    keepAwake,
    device,
  };
}
