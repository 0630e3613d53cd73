export interface DeviceInfo {
  platform: 'ios' | 'android';
  osVersion: string;
  model: string;
  appVersion: string;
  buildNumber: string;
}
