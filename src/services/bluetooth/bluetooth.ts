import type {CharacteristicAddress} from '../../domain/pods/protocol';
import type {Unsubscribe} from '../../utils/emitter';

export type AdapterState = 'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

export interface Advertisement {
  deviceId: string;
  name: string | null;
  rssiDbm: number | null;
}

/** `locationOff`: Android 11 and older scan only while the phone's location setting is on. */
export type ScanFailure = 'locationOff' | 'failed';

export interface ConnectOptions {
  /**
   * A native timeout, which elapses while JS timers are stopped. With null the attempt stays
   * pending in the operating system until the device is in range.
   */
  timeoutMs: number | null;
  /** Called at most once, when the established connection is lost. */
  onDisconnect(): void;
}

/** A connection whose services are discovered and whose MTU is negotiated. */
export interface BluetoothConnection {
  mtu: number;
  /** Lowercase 128-bit UUIDs. */
  serviceUuids: string[];
  readCharacteristic(address: CharacteristicAddress): Promise<Uint8Array>;
  writeCharacteristic(address: CharacteristicAddress, value: Uint8Array): Promise<void>;
  /** The monitor ends with the connection. `onError` reports that it ended before. */
  monitorCharacteristic(
    address: CharacteristicAddress,
    onValue: (value: Uint8Array) => void,
    onError?: () => void,
  ): void;
}

/** The first call of any method may show the system's Bluetooth prompt on iOS. */
export interface Bluetooth {
  /** Reports the current state, then each change. */
  subscribeToAdapterState(listener: (state: AdapterState) => void): Unsubscribe;
  /** Only one scan can run at a time. A failure ends it. */
  startScan(
    serviceUuids: string[],
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): Unsubscribe;
  /** A device's previous attempt or connection must be ended with `disconnect` first. */
  connect(deviceId: string, options: ConnectOptions): Promise<BluetoothConnection>;
  /** Ends a connection or rejects a pending attempt, without `onDisconnect`. Never rejects. */
  disconnect(deviceId: string): Promise<void>;
}
