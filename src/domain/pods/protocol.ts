import type {PodProfile} from './pod';

export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

function createStandardAddress(serviceId: string, characteristicId: string): CharacteristicAddress {
  return {
    serviceUuid: `0000${serviceId}-0000-1000-8000-00805f9b34fb`,
    characteristicUuid: `0000${characteristicId}-0000-1000-8000-00805f9b34fb`,
  };
}

function createGaitAddress(characteristicId: string): CharacteristicAddress {
  return {
    serviceUuid: '8f1d0001-5b7a-4c1e-9d3a-6e2f40c8a915',
    characteristicUuid: `8f1d${characteristicId}-5b7a-4c1e-9d3a-6e2f40c8a915`,
  };
}

export const MEASUREMENTS: Record<PodProfile, CharacteristicAddress> = {
  gait: createGaitAddress('0002'),
  rsc: createStandardAddress('1814', '2a53'),
};
export const RUNNER_PROFILE = createGaitAddress('0003');
export const BATTERY_LEVEL = createStandardAddress('180f', '2a19');
export const FIRMWARE_REVISION = createStandardAddress('180a', '2a26');
export const SERIAL_NUMBER = createStandardAddress('180a', '2a25');

export const POD_SERVICE_UUIDS = [MEASUREMENTS.gait.serviceUuid, MEASUREMENTS.rsc.serviceUuid];

export const GAIT_PACKET_VERSION = 1;
export const GAIT_PACKET_LENGTH = 41;
export const GAIT_OFFSETS = {uptime: 1, totalDistance: 5, firstField: 9};
export const GAIT_COUNTS_PER_M = 100;

export const RSC_FLAGS = {hasStride: 0b01, hasTotalDistance: 0b10};
export const RSC_COUNTS_PER_M = 10;
export const RSC_COUNTS_PER_MPS = 256;

/** A notification carries the MTU less a 3-byte header. */
export const NOTIFICATION_HEADER_LENGTH = 3;
const MIN_GAIT_MTU = GAIT_PACKET_LENGTH + NOTIFICATION_HEADER_LENGTH;

/** Returns null for a device that has no usable measurement service. */
export function chooseProfile(serviceUuids: string[], mtu: number): PodProfile | null {
  if (serviceUuids.includes(MEASUREMENTS.gait.serviceUuid) && mtu >= MIN_GAIT_MTU) {
    return 'gait';
  }
  return serviceUuids.includes(MEASUREMENTS.rsc.serviceUuid) ? 'rsc' : null;
}
