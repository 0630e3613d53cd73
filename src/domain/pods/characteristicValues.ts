import {strFromU8} from 'fflate';

const MAX_TEXT_LENGTH = 64;

export interface RunnerProfile {
  weightKg: number | null;
  heightCm: number | null;
}

/** Zero, which stands for a missing value, keeps the pod's default. */
export function encodeRunnerProfile({weightKg, heightCm}: RunnerProfile): Uint8Array {
  const view = new DataView(new ArrayBuffer(3));
  view.setUint16(0, Math.min(0xffff, Math.round((weightKg ?? 0) * 10)), true);
  view.setUint8(2, Math.min(0xff, Math.round(heightCm ?? 0)));
  return new Uint8Array(view.buffer);
}

export function decodeBatteryPct(value: Uint8Array): number | null {
  const batteryPct = value[0];
  return batteryPct !== undefined && batteryPct <= 100 ? batteryPct : null;
}

/** Decodes a UTF-8 Device Information value, which firmware often pads with NUL or spaces. */
export function decodeDeviceText(value: Uint8Array): string | null {
  const [text = ''] = strFromU8(value).split('\0');
  return text.trim().slice(0, MAX_TEXT_LENGTH) || null;
}
