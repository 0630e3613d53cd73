import {Platform} from 'react-native';
import {getBuildNumber, getModel, getSystemVersion, getVersion} from 'react-native-device-info';
import type {DeviceInfo} from './device';

export function readPhoneDeviceInfo(): DeviceInfo {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    osVersion: getSystemVersion(),
    model: getModel(),
    appVersion: getVersion(),
    buildNumber: getBuildNumber(),
  };
}
