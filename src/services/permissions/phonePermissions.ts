import type {Linking, Platform} from 'react-native';
import type * as Library from 'react-native-permissions';
import type {PermissionName, Permissions, PermissionStatus} from './permissions';

/** The parts of react-native-permissions that are used. */
export type PermissionsLibrary = Pick<
  typeof Library,
  | 'checkMultiple'
  | 'requestMultiple'
  | 'checkNotifications'
  | 'requestNotifications'
  | 'requestLocationAccuracy'
  | 'openSettings'
>;

type SystemPermissions = Record<Exclude<PermissionName, 'notifications'>, Library.Permission[]>;

const ANDROID_10_API_LEVEL = 29;
const ANDROID_12_API_LEVEL = 31;
/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'route';

const IOS_PERMISSIONS: SystemPermissions = {
  bluetooth: ['ios.permission.BLUETOOTH'],
  location: ['ios.permission.LOCATION_WHEN_IN_USE'],
  photos: ['ios.permission.PHOTO_LIBRARY_ADD_ONLY'],
};

function getAndroidPermissions(apiLevel: number): SystemPermissions {
  // Android 12 and newer ignore a request for the fine location alone.
  const location: Library.Permission[] = [
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ];
  return {
    location,
    bluetooth:
      apiLevel >= ANDROID_12_API_LEVEL
        ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
        : location,
    photos: apiLevel >= ANDROID_10_API_LEVEL ? [] : ['android.permission.WRITE_EXTERNAL_STORAGE'],
  };
}

function combineResults(
  name: PermissionName,
  results: Library.PermissionStatus[],
): PermissionStatus {
  // Missing Bluetooth hardware is not a refusal; the adapter's state reports it.
  if (results.includes('blocked') || (results.includes('unavailable') && name !== 'bluetooth')) {
    return 'blocked';
  }
  return results.includes('denied') ? 'requestable' : 'granted';
}

export function createPhonePermissions(
  library: PermissionsLibrary,
  linking: Pick<typeof Linking, 'sendIntent'>,
  platform: Pick<typeof Platform, 'OS' | 'Version'>,
): Permissions {
  const isIos = platform.OS === 'ios';
  const permissions = isIos ? IOS_PERMISSIONS : getAndroidPermissions(Number(platform.Version));

  async function checkPermission(name: PermissionName) {
    const results =
      name === 'notifications'
        ? [(await library.checkNotifications()).status]
        : Object.values(await library.checkMultiple(permissions[name]));
    return combineResults(name, results);
  }

  async function showPrompt(name: PermissionName) {
    const results =
      name === 'notifications'
        ? [(await library.requestNotifications(['alert', 'sound'])).status]
        : Object.values(await library.requestMultiple(permissions[name]));
    // While Bluetooth is off, iOS answers `unavailable` whatever the user chose.
    return results.includes('unavailable') ? checkPermission(name) : combineResults(name, results);
  }

  /** Shows a prompt only if the user has turned Precise Location off. */
  async function requestPreciseLocation(): Promise<PermissionStatus> {
    const accuracy = await library.requestLocationAccuracy({
      purposeKey: PRECISE_LOCATION_PURPOSE_KEY,
    });
    return accuracy === 'full' ? 'granted' : 'requestable';
  }

  const openAppSettings = () => library.openSettings();

  return {
    checkPermission,
    async requestPermission(name) {
      const currentStatus = await checkPermission(name);
      const status = currentStatus === 'requestable' ? await showPrompt(name) : currentStatus;
      return isIos && name === 'location' && status === 'granted'
        ? requestPreciseLocation()
        : status;
    },
    openAppSettings,
    // iOS has no public link to its Bluetooth settings.
    openBluetoothSettings: () =>
      isIos ? openAppSettings() : linking.sendIntent('android.settings.BLUETOOTH_SETTINGS'),
  };
}
