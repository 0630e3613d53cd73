import {
  decodeBatteryPct,
  decodeDeviceText,
  encodeRunnerProfile,
} from '../../domain/pods/characteristicValues';
import {decodeMeasurement} from '../../domain/pods/decodeMeasurement';
import type {PodProfile, PodReading} from '../../domain/pods/pod';
import {
  BATTERY_LEVEL,
  chooseProfile,
  FIRMWARE_REVISION,
  MEASUREMENTS,
  RUNNER_PROFILE,
  SERIAL_NUMBER,
  type CharacteristicAddress,
} from '../../domain/pods/protocol';
import type {BluetoothConnection} from '../../services/bluetooth/bluetooth';
import type {CoreContext} from '../core';
import {podDetailsRead, type PodDetails} from './pods.slice';
import {packetIgnored} from './podStatus.slice';

/** `unsupported`: the device has no measurement service that this phone can use. */
export type ConnectFailure = 'unreachable' | 'unsupported';

interface PodSessionOptions {
  podId: string;
  timeoutMs: number | null;
  /** Measurements are subscribed. */
  onConnect(): void;
  onReading(reading: PodReading, isFirstOfConnection: boolean): void;
  /** Called once, when the attempt or connection has ended and a new one can start. */
  onClose(): void;
}

/** One connection attempt and, if it succeeds, that connection until it ends. */
export function openPodSession(context: CoreContext, options: PodSessionOptions) {
  const {services, dispatch, getState} = context;
  const {podId, timeoutMs} = options;
  let gaitConnection: BluetoothConnection | null = null;
  let isOpen = true;
  let hasReading = false;

  function closeSession() {
    if (isOpen) {
      isOpen = false;
      void services.bluetooth.disconnect(podId).then(options.onClose);
    }
  }

  function handlePacket(profile: PodProfile, packet: Uint8Array) {
    if (!isOpen) {
      return;
    }
    const reading = decodeMeasurement(profile, packet);
    if (!reading) {
      dispatch(packetIgnored(podId));
      return;
    }
    const isFirstOfConnection = !hasReading;
    hasReading = true;
    options.onReading(reading, isFirstOfConnection);
  }

  async function writeRunnerProfile() {
    const value = encodeRunnerProfile(getState().profile);
    // The pod goes on measuring with its last values, and the next connection writes them again.
    await gaitConnection?.writeCharacteristic(RUNNER_PROFILE, value).catch(error => {
      if (isOpen) {
        services.crashReporter.recordError(error, 'runner-profile-write');
      }
    });
  }

  async function readDetails(connection: BluetoothConnection, profile: PodProfile) {
    const readOptional = <Value>(
      address: CharacteristicAddress,
      decodeValue: (value: Uint8Array) => Value,
    ) =>
      connection
        .readCharacteristic(address)
        .then(decodeValue)
        .catch(() => null);

    const details: PodDetails = {
      profile,
      serialNumber: await readOptional(SERIAL_NUMBER, decodeDeviceText),
      firmware: await readOptional(FIRMWARE_REVISION, decodeDeviceText),
      batteryPct: await readOptional(BATTERY_LEVEL, decodeBatteryPct),
    };
    dispatch(podDetailsRead({podId, ...details}));
    connection.monitorCharacteristic(BATTERY_LEVEL, value =>
      dispatch(podDetailsRead({podId, batteryPct: decodeBatteryPct(value)})),
    );
    return details;
  }

  async function connectPod(): Promise<PodDetails | ConnectFailure> {
    const connection = await services.bluetooth
      .connect(podId, {timeoutMs, onDisconnect: closeSession})
      .catch(() => null);
    if (!connection || !isOpen) {
      closeSession();
      return 'unreachable';
    }
    const profile = chooseProfile(connection.serviceUuids, connection.mtu);
    if (!profile) {
      closeSession();
      return 'unsupported';
    }
    // Measurements come first, so that a reconnection during a run does not wait for the reads.
    const address = MEASUREMENTS[profile];
    connection.monitorCharacteristic(address, packet => handlePacket(profile, packet), closeSession);
    options.onConnect();
    gaitConnection = profile === 'gait' ? connection : null;
    await writeRunnerProfile();
    const details = await readDetails(connection, profile);
    return isOpen ? details : 'unreachable';
  }

  return {result: connectPod(), timeoutMs, closeSession, writeRunnerProfile};
}

export type PodSession = ReturnType<typeof openPodSession>;
