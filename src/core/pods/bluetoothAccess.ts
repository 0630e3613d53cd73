import type {AdapterState} from '../../services/bluetooth/bluetooth';
import type {PermissionStatus} from '../../services/permissions/permissions';
import type {CoreContext} from '../core';
import {bluetoothChanged} from './podStatus.slice';

/**
 * Combines the permission and the adapter's state into `podStatus.bluetooth`. The adapter is not
 * touched before the permission is granted, because that would show the prompt on iOS.
 */
export function createBluetoothAccess({services, dispatch}: CoreContext) {
  let permission: PermissionStatus | null = null;
  let adapterState: AdapterState = 'unknown';
  let isAdapterWatched = false;

  function publishAvailability() {
    const bluetooth = permission === 'granted' ? adapterState : 'denied';
    dispatch(bluetoothChanged({bluetooth, permission}));
  }

  async function applyPermission(pendingStatus: Promise<PermissionStatus>) {
    permission = await pendingStatus.catch((error): PermissionStatus => {
      services.crashReporter.recordError(error, 'bluetooth-permission');
      return permission ?? 'requestable';
    });
    if (permission === 'granted' && !isAdapterWatched) {
      isAdapterWatched = true;
      services.bluetooth.subscribeToAdapterState(state => {
        adapterState = state;
        publishAvailability();
      });
    }
    publishAvailability();
  }

  /** Android reports a permanent refusal only to a request; a check calls it requestable. */
  async function getCheckedStatus() {
    const status = await services.permissions.checkPermission('bluetooth');
    return status === 'requestable' && permission === 'blocked' ? permission : status;
  }

  return {
    checkPermission: () => applyPermission(getCheckedStatus()),
    requestPermission: () => applyPermission(services.permissions.requestPermission('bluetooth')),
  };
}
