import {fromByteArray, toByteArray} from 'base64-js';
import type * as BlePlx from 'react-native-ble-plx';
import type {AdapterState, Bluetooth, BluetoothConnection, ConnectOptions} from './bluetooth';

/** The parts of react-native-ble-plx that are used at runtime. */
export type BleLibrary = Pick<typeof BlePlx, 'BleManager' | 'BleErrorCode' | 'ScanMode'>;

const RESTORE_STATE_IDENTIFIER = 'instep-pods';
/** Android stays at 23 unless asked. iOS negotiates by itself and only reports the result. */
const REQUESTED_MTU = 185;

const ADAPTER_STATES: Record<`${BlePlx.State}`, AdapterState> = {
  Unknown: 'unknown',
  PoweredOn: 'on',
  PoweredOff: 'off',
  // Android reports this while the adapter turns on or off, and iOS while its service restarts.
  Resetting: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
};

/** A pending attempt or a connection. Events of a link that was replaced are dropped. */
interface Link {
  subscriptions: BlePlx.Subscription[];
}

export function createPhoneBluetooth(library: BleLibrary): Bluetooth {
  const links = new Map<string, Link>();
  const restoredDeviceIds = new Set<string>();
  let manager: BlePlx.BleManager | undefined;

  /** Constructing the manager shows the iOS prompt. Only its first construction takes options. */
  function getManager() {
    manager ??= new library.BleManager({
      restoreStateIdentifier: RESTORE_STATE_IDENTIFIER,
      restoreStateFunction: state =>
        state?.connectedPeripherals.forEach(device => restoredDeviceIds.add(device.id)),
    });
    return manager;
  }

  function cancelConnection(deviceId: string) {
    // The library rejects when there was nothing to cancel, and on iOS for a pending attempt too.
    getManager()
      .cancelDeviceConnection(deviceId)
      .catch(() => undefined);
  }

  /** A connection that iOS restored and the app does not need would keep waking the app. */
  function releaseRestoredDevices() {
    [...restoredDeviceIds].filter(deviceId => !links.has(deviceId)).forEach(cancelConnection);
    restoredDeviceIds.clear();
  }

  function removeLink(deviceId: string) {
    const link = links.get(deviceId);
    links.delete(deviceId);
    link?.subscriptions.forEach(subscription => subscription.remove());
  }

  function createConnection(
    id: string,
    link: Link,
    {mtu, services}: {mtu: number; services: BlePlx.Service[]},
  ): BluetoothConnection {
    return {
      mtu,
      serviceUuids: services.map(({uuid}) => uuid.toLowerCase()),
      async readCharacteristic({serviceUuid, characteristicUuid}) {
        const {value} = await getManager().readCharacteristicForDevice(
          id,
          serviceUuid,
          characteristicUuid,
        );
        return toByteArray(value ?? '');
      },
      async writeCharacteristic({serviceUuid, characteristicUuid}, value) {
        await getManager().writeCharacteristicWithResponseForDevice(
          id,
          serviceUuid,
          characteristicUuid,
          fromByteArray(value),
        );
      },
      monitorCharacteristic({serviceUuid, characteristicUuid}, onValue, onError) {
        const subscription = getManager().monitorCharacteristicForDevice(
          id,
          serviceUuid,
          characteristicUuid,
          (error, characteristic) => {
            // Removing a monitor makes the library call it once more, with a cancellation error.
            if (links.get(id) !== link) {
              return;
            }
            if (error) {
              onError?.();
            } else {
              onValue(toByteArray(characteristic?.value ?? ''));
            }
          },
        );
        link.subscriptions.push(subscription);
      },
    };
  }

  async function connect(deviceId: string, {timeoutMs, onDisconnect}: ConnectOptions) {
    const link: Link = {subscriptions: []};
    links.set(deviceId, link);

    function assertLinkIsCurrent() {
      if (links.get(deviceId) === link) {
        return;
      }
      // On Android the library awaits a call before it connects, so a cancellation can come first.
      if (!links.has(deviceId)) {
        cancelConnection(deviceId);
      }
      throw new Error('Connection attempt was cancelled');
    }

    // iOS ignores `autoConnect`, and keeps an attempt without a timeout pending.
    const options = timeoutMs === null ? {autoConnect: true} : {timeout: timeoutMs};
    await getManager().connectToDevice(deviceId, options);
    assertLinkIsCurrent();
    // Subscribed only now, because Android emits a disconnection for each failed attempt too.
    link.subscriptions.push(
      getManager().onDeviceDisconnected(deviceId, () => {
        removeLink(deviceId);
        onDisconnect();
      }),
    );
    const device = await getManager().discoverAllServicesAndCharacteristicsForDevice(deviceId);
    // On iOS `device.serviceUUIDs` is null: only a scan result has it.
    const services = await getManager().servicesForDevice(deviceId);
    // A device that refuses the request keeps its MTU, which may still do for the RSC profile.
    const {mtu} = await getManager()
      .requestMTUForDevice(deviceId, REQUESTED_MTU)
      .catch(() => device);
    assertLinkIsCurrent();
    return createConnection(deviceId, link, {mtu, services});
  }

  return {
    connect,
    async disconnect(deviceId) {
      removeLink(deviceId);
      // Not awaited: iOS settles the call only on an event from the device. Calls run in order.
      cancelConnection(deviceId);
    },
    subscribeToAdapterState(listener) {
      const subscription = getManager().onStateChange(state => {
        listener(ADAPTER_STATES[state]);
        // iOS restores before it powers on, and the listener has now started its connections.
        if (ADAPTER_STATES[state] === 'on') {
          releaseRestoredDevices();
        }
      }, true);
      return () => subscription.remove();
    },
    startScan(serviceUuids, onAdvertisement, onFailure) {
      let isScanning = true;

      function reportFailure({errorCode}: BlePlx.BleError) {
        const isLocationOff = errorCode === library.BleErrorCode.LocationServicesDisabled;
        if (isScanning) {
          onFailure(isLocationOff ? 'locationOff' : 'failed');
        }
      }

      // Duplicates keep the signal strength current on iOS; Android always reports them.
      const options = {allowDuplicates: true, scanMode: library.ScanMode.LowLatency};
      getManager()
        .startDeviceScan(serviceUuids, options, (error, device) => {
          if (error) {
            reportFailure(error);
          } else if (device) {
            // 127 is Core Bluetooth's marker for an unavailable reading.
            const rssiDbm = device.rssi !== null && device.rssi < 0 ? device.rssi : null;
            onAdvertisement({deviceId: device.id, name: device.localName ?? device.name, rssiDbm});
          }
        })
        .catch(reportFailure);
      return () => {
        isScanning = false;
        // Stopping fails only when the scan has ended already.
        getManager()
          .stopDeviceScan()
          .catch(() => undefined);
      };
    },
  };
}
