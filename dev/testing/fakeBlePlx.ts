import {fromByteArray} from 'base64-js';
import {createEmitter} from '../../src/utils/emitter';

type Listener<Value> = (error: Error | null, value: Value | null) => void;

interface RestoreOptions {
  restoreStateIdentifier?: string;
  restoreStateFunction?(state: {connectedPeripherals: {id: string}[]}): void;
}

interface ScannedDevice {
  id: string;
  name: string | null;
  localName: string | null;
  rssi: number | null;
}

const DEFAULT_MTU = 23;
const BleErrorCode = {
  OperationCancelled: 2,
  DeviceDisconnected: 201,
  LocationServicesDisabled: 601,
};

function createBleError(errorCode: number) {
  return Object.assign(new Error(`BleError ${errorCode}`), {errorCode});
}

/**
 * react-native-ble-plx 3.5 with one peripheral, following its JavaScript and Android sources: each
 * attempt ends with a disconnection event, discovery and monitors last for one connection, and a
 * removed monitor gets a cancellation error.
 */
export function createFakeBlePlx(deviceId: string, serviceUuids: string[]) {
  const states = createEmitter<string>();
  const disconnections = createEmitter();
  const monitors = new Map<string, Listener<{value: string}>>();
  let scanListener: Listener<ScannedDevice> | null = null;
  let attempt: {resolve(): void; reject(error: Error): void} | null = null;
  let isDiscovered = false;

  const fake = {
    managerOptions: [] as RestoreOptions[],
    connectOptions: [] as object[],
    scanArguments: null as unknown[] | null,
    state: 'PoweredOn',
    isInRange: true,
    isConnected: false,
    /** Null makes the peripheral refuse the MTU request. */
    maxMtu: 247 as number | null,
    /** Base64, by characteristic UUID. */
    values: new Map<string, string>(),
  };

  function endConnection(errorCode: number) {
    fake.isConnected = false;
    isDiscovered = false;
    attempt?.reject(createBleError(errorCode));
    attempt = null;
    const listeners = [...monitors.values()];
    monitors.clear();
    // Native events reach JavaScript asynchronously.
    void Promise.resolve().then(() => {
      disconnections.emit();
      listeners.forEach(listener => listener(createBleError(errorCode), null));
    });
  }

  function completeAttempt() {
    if (attempt && fake.isInRange) {
      fake.isConnected = true;
      attempt.resolve();
      attempt = null;
    }
  }

  function assertState(isExpected: boolean) {
    if (!isExpected) {
      throw createBleError(BleErrorCode.DeviceDisconnected);
    }
  }

  const manager = {
    onStateChange(listener: (state: string) => void, emitCurrentState: boolean) {
      if (emitCurrentState) {
        void Promise.resolve().then(() => listener(fake.state));
      }
      return {remove: states.subscribe(listener)};
    },
    async startDeviceScan(uuids: string[], options: object, listener: Listener<ScannedDevice>) {
      fake.scanArguments = [uuids, options];
      scanListener = listener;
    },
    async stopDeviceScan() {
      fake.scanArguments = null;
      scanListener = null;
    },
    async connectToDevice(_id: string, options: object) {
      if (await Promise.resolve(fake.isConnected)) {
        endConnection(BleErrorCode.OperationCancelled);
      }
      fake.connectOptions.push(options);
      await new Promise<void>((resolve, reject) => {
        attempt = {resolve, reject};
        completeAttempt();
      });
    },
    async cancelDeviceConnection() {
      assertState(fake.isConnected || attempt !== null);
      endConnection(BleErrorCode.OperationCancelled);
    },
    onDeviceDisconnected: (_id: string, listener: Listener<{id: string}>) => ({
      remove: disconnections.subscribe(() => listener(null, {id: deviceId})),
    }),
    async discoverAllServicesAndCharacteristicsForDevice() {
      assertState(fake.isConnected);
      isDiscovered = true;
      // As on iOS, where only a scan result has `serviceUUIDs`.
      return {id: deviceId, mtu: DEFAULT_MTU, serviceUUIDs: null};
    },
    async servicesForDevice() {
      assertState(fake.isConnected && isDiscovered);
      return serviceUuids.map(uuid => ({uuid}));
    },
    async requestMTUForDevice(_id: string, mtu: number) {
      assertState(fake.isConnected && fake.maxMtu !== null);
      return {id: deviceId, mtu: Math.min(mtu, fake.maxMtu ?? DEFAULT_MTU)};
    },
    async readCharacteristicForDevice(_id: string, _serviceUuid: string, uuid: string) {
      assertState(isDiscovered && fake.values.has(uuid));
      return {value: fake.values.get(uuid)};
    },
    async writeCharacteristicWithResponseForDevice(
      _id: string,
      _serviceUuid: string,
      uuid: string,
      value: string,
    ) {
      assertState(isDiscovered);
      fake.values.set(uuid, value);
    },
    monitorCharacteristicForDevice(
      _id: string,
      _serviceUuid: string,
      uuid: string,
      listener: Listener<{value: string}>,
    ) {
      if (isDiscovered) {
        monitors.set(uuid, listener);
      }
      return {
        remove() {
          if (monitors.get(uuid) === listener && monitors.delete(uuid)) {
            listener(createBleError(BleErrorCode.OperationCancelled), null);
          }
        },
      };
    },
  };

  function BleManager(options: RestoreOptions) {
    fake.managerOptions.push(options);
    return manager;
  }

  return Object.assign(fake, {
    library: {BleManager, BleErrorCode, ScanMode: {LowLatency: 2}},
    setState(state: string) {
      fake.state = state;
      states.emit(state);
    },
    setInRange(isInRange: boolean) {
      fake.isInRange = isInRange;
      completeAttempt();
      if (!isInRange && fake.isConnected) {
        endConnection(BleErrorCode.DeviceDisconnected);
      }
    },
    /** As iOS does when it relaunches the app with a connection that outlived the process. */
    restoreConnection() {
      fake.isConnected = true;
      fake.managerOptions[0]?.restoreStateFunction?.({connectedPeripherals: [{id: deviceId}]});
    },
    failAttempt: () => endConnection(BleErrorCode.DeviceDisconnected),
    failMonitor: (uuid: string) => monitors.get(uuid)?.(createBleError(0), null),
    failScan: (errorCode: number) => scanListener?.(createBleError(errorCode), null),
    sendAdvertisement: (device: ScannedDevice) => scanListener?.(null, device),
    sendNotification: (uuid: string, value: Uint8Array) =>
      monitors.get(uuid)?.(null, {value: fromByteArray(value)}),
    getSubscriptionCount: () => monitors.size + disconnections.getListenerCount(),
  });
}
