// Provides crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import * as notifee from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import {AppState, Linking, Platform} from 'react-native';
import * as blePlx from 'react-native-ble-plx';
import * as permissionsLibrary from 'react-native-permissions';
import {v4 as createUuid} from 'uuid';
import {createPhoneAppState} from './appState/phoneAppState';
import {createPhoneBluetooth} from './bluetooth/phoneBluetooth';
import {systemClock} from './clock/systemClock';
import {createPhoneCrashReporter} from './crashReporter/phoneCrashReporter';
import {readPhoneDeviceInfo} from './device/phoneDevice';
import type {FirebaseServices} from './firebase/firebaseServices';
import {phoneHaptics} from './haptics/phoneHaptics';
import {phoneKeepAwake} from './keepAwake/phoneKeepAwake';
import {createPhoneLocation} from './location/phoneLocation';
import {createPhoneMediaServices} from './media/phoneMediaServices';
import {createPhoneNetwork} from './network/phoneNetwork';
import {createPhoneNotifications} from './notifications/phoneNotifications';
import {createPhonePermissions} from './permissions/phonePermissions';
import type {Services} from './services';
import {phoneSpeech} from './speech/phoneSpeech';
import type {KeyValueStorage} from './storage/storage';

interface PhoneServicesOptions {
  /** Android's data_extraction_rules.xml names the release build's database. */
  storageName: string;
  connectFirebase(authStorage: KeyValueStorage): FirebaseServices;
}

export function createPhoneServices({
  storageName,
  connectFirebase,
}: PhoneServicesOptions): Services {
  const baseServices = {
    crashReporter: createPhoneCrashReporter(
      () => import('@react-native-firebase/crashlytics'),
      ErrorUtils,
    ),
    clock: systemClock,
    device: readPhoneDeviceInfo(),
    appState: createPhoneAppState(AppState),
    permissions: createPhonePermissions(permissionsLibrary, Linking, Platform),
  };
  return {
    ...baseServices,
    // The sign-in tokens have a database of their own, so that a transfer can leave them out.
    ...connectFirebase(createAsyncStorage(`${storageName}-auth`)),
    createUuid,
    storage: createAsyncStorage(storageName),
    bluetooth: createPhoneBluetooth(blePlx),
    location: createPhoneLocation(Geolocation, permissionsLibrary.check, baseServices),
    network: createPhoneNetwork(NetInfo),
    notifications: createPhoneNotifications(notifee, baseServices),
    haptics: phoneHaptics,
    keepAwake: phoneKeepAwake,
    speech: phoneSpeech,
    media: createPhoneMediaServices(createUuid),
  };
}
