import {readGaitField} from '../gait/fixedPoint';
import {GAIT_FIELD_FORMATS, mapGaitFields} from '../gait/gaitFields';
import type {PodProfile, PodReading} from './pod';
import {
  GAIT_COUNTS_PER_M,
  GAIT_OFFSETS,
  GAIT_PACKET_LENGTH,
  GAIT_PACKET_VERSION,
  RSC_COUNTS_PER_M,
  RSC_COUNTS_PER_MPS,
  RSC_FLAGS,
} from './protocol';

const RSC_HEADER_LENGTH = 4;
const MAX_ONE_FOOT_CADENCE_SPM = 125;
const MAX_SLOW_STEP_LENGTH_M = 1.05;

function createEmptyReading(): PodReading {
  return Object.assign(
    mapGaitFields(() => null),
    {uptimeMs: null, totalDistanceM: null},
  );
}

function decodeGaitPacket(view: DataView): PodReading | null {
  if (view.byteLength < GAIT_PACKET_LENGTH || view.getUint8(0) !== GAIT_PACKET_VERSION) {
    return null;
  }
  const reading = createEmptyReading();
  reading.uptimeMs = view.getUint32(GAIT_OFFSETS.uptime, true);
  reading.totalDistanceM = view.getUint32(GAIT_OFFSETS.totalDistance, true) / GAIT_COUNTS_PER_M;
  GAIT_FIELD_FORMATS.forEach((format, index) => {
    reading[format.name] = readGaitField(view, GAIT_OFFSETS.firstField + 2 * index, format);
  });
  return reading;
}

/**
 * Some RSC devices count one foot (Zwift RunPod) and others both (Wahoo TICKR X). A cadence too
 * low for running, with steps too long for walking, is one foot's.
 */
function normalizeRscCadence(cadenceSpm: number, speedMps: number) {
  const isOneFoot =
    cadenceSpm < MAX_ONE_FOOT_CADENCE_SPM && (speedMps * 60) / cadenceSpm > MAX_SLOW_STEP_LENGTH_M;
  return isOneFoot ? cadenceSpm * 2 : cadenceSpm;
}

function decodeRscPacket(view: DataView): PodReading | null {
  if (view.byteLength < RSC_HEADER_LENGTH) {
    return null;
  }
  const flags = view.getUint8(0);
  const hasTotalDistance = (flags & RSC_FLAGS.hasTotalDistance) !== 0;
  const distanceOffset = RSC_HEADER_LENGTH + (flags & RSC_FLAGS.hasStride ? 2 : 0);
  if (view.byteLength < distanceOffset + (hasTotalDistance ? 4 : 0)) {
    return null;
  }
  const reading = createEmptyReading();
  reading.speedMps = view.getUint16(1, true) / RSC_COUNTS_PER_MPS;
  reading.cadenceSpm = normalizeRscCadence(view.getUint8(3), reading.speedMps);
  // Devices disagree on whether the stride field is one step or two, so it is derived instead.
  reading.strideM = reading.cadenceSpm > 0 ? (reading.speedMps * 60) / reading.cadenceSpm : null;
  if (hasTotalDistance) {
    reading.totalDistanceM = view.getUint32(distanceOffset, true) / RSC_COUNTS_PER_M;
  }
  return reading;
}

/** Returns null for a packet that is too short or has an unknown version. */
export function decodeMeasurement(profile: PodProfile, packet: Uint8Array): PodReading | null {
  const view = new DataView(packet.buffer, packet.byteOffset, packet.byteLength);
  return profile === 'gait' ? decodeGaitPacket(view) : decodeRscPacket(view);
}
