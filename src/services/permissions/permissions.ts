export type PermissionName = 'bluetooth' | 'location' | 'photos' | 'notifications';

/** `requestable`: the system prompt can still be shown. `blocked`: only Settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  /** Shows no prompt. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openAppSettings(): Promise<void>;
  openBluetoothSettings(): Promise<void>;
}
