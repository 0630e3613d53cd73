import {writeGaitField} from '../../src/domain/gait/fixedPoint';
import {GAIT_FIELD_FORMATS} from '../../src/domain/gait/gaitFields';
import type {PodReading} from '../../src/domain/pods/pod';
import {
  GAIT_COUNTS_PER_M,
  GAIT_OFFSETS,
  GAIT_PACKET_LENGTH,
  GAIT_PACKET_VERSION,
  RSC_COUNTS_PER_M,
  RSC_COUNTS_PER_MPS,
  RSC_FLAGS,
} from '../../src/domain/pods/protocol';

/** An absent gait field is sent as not measured. Both counters wrap at 32 bits. */
export function encodeGaitPacket(reading: Partial<PodReading>): Uint8Array {
  const view = new DataView(new ArrayBuffer(GAIT_PACKET_LENGTH));
  const distanceCount = Math.round((reading.totalDistanceM ?? 0) * GAIT_COUNTS_PER_M);
  view.setUint8(0, GAIT_PACKET_VERSION);
  view.setUint32(GAIT_OFFSETS.uptime, Math.round(reading.uptimeMs ?? 0), true);
  view.setUint32(GAIT_OFFSETS.totalDistance, distanceCount, true);
  GAIT_FIELD_FORMATS.forEach((format, index) => {
    writeGaitField(view, GAIT_OFFSETS.firstField + 2 * index, format, reading[format.name] ?? null);
  });
  return new Uint8Array(view.buffer);
}

/** Without `totalDistanceM` the packet has no distance field. */
export function encodeRscPacket(reading: Partial<PodReading>): Uint8Array {
  const totalDistanceM = reading.totalDistanceM ?? null;
  const view = new DataView(new ArrayBuffer(totalDistanceM === null ? 4 : 8));
  view.setUint16(1, Math.round((reading.speedMps ?? 0) * RSC_COUNTS_PER_MPS), true);
  view.setUint8(3, Math.min(0xff, Math.round(reading.cadenceSpm ?? 0)));
  if (totalDistanceM !== null) {
    view.setUint8(0, RSC_FLAGS.hasTotalDistance);
    view.setUint32(4, Math.round(totalDistanceM * RSC_COUNTS_PER_M), true);
  }
  return new Uint8Array(view.buffer);
}
