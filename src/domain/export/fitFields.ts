// Converts the app's values to FIT fields. The writer skips a field that is undefined.
import {strFromU8, strToU8} from 'fflate';
import type {Coordinate} from '../summary/summary';

const MAX_UINT8 = 0xfe;
const MAX_UINT16 = 0xfffe;
const MAX_UINT32 = 0xfffffffe;
/** A string field has at most 255 bytes, including its terminator. */
const MAX_STRING_BYTE_COUNT = 254;
const CADENCE_FRACTION_SCALE = 128;
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

type Value = number | null | undefined;

/**
 * FIT stores `value × scale` as an integer. The writer truncates that product and lets it wrap
 * around, so this adds half a step and drops a value that is missing or out of range.
 */
function prepareValue(value: Value, scale: number, maxRawValue: number) {
  const rawValue = Math.round((value ?? NaN) * scale);
  return rawValue >= 0 && rawValue <= maxRawValue ? (rawValue + 0.5) / scale : undefined;
}

export const toFitSeconds = (valueS: Value) => prepareValue(valueS, 1000, MAX_UINT32);
export const toFitDistance = (valueM: Value) => prepareValue(valueM, 100, MAX_UINT32);
export const toFitSpeed = (valueMps: Value) => prepareValue(valueMps, 1000, MAX_UINT16);
export const toFitPower = (valueW: Value) => prepareValue(valueW, 1, MAX_UINT16);
export const toFitPercent = (valuePct: Value) => prepareValue(valuePct, 100, MAX_UINT16);
export const toFitStanceTime = (valueMs: Value) => prepareValue(valueMs, 10, MAX_UINT16);

export function toFitMillimeters(valueM: Value) {
  return prepareValue((valueM ?? NaN) * 1000, 10, MAX_UINT16);
}

/** FIT counts the steps of one foot per minute, as a whole number and a fraction. */
export function toFitCadence(cadenceSpm: Value) {
  const fractionCount = Math.round(((cadenceSpm ?? NaN) / 2) * CADENCE_FRACTION_SCALE);
  const whole = Math.floor(fractionCount / CADENCE_FRACTION_SCALE);
  const fraction = (fractionCount % CADENCE_FRACTION_SCALE) / CADENCE_FRACTION_SCALE;
  return whole <= MAX_UINT8 ? {whole, fraction} : undefined;
}

export function toFitPosition(point: Coordinate | undefined) {
  return {
    position_lat: point && Math.round(point.lat * SEMICIRCLES_PER_DEGREE),
    position_long: point && Math.round(point.lon * SEMICIRCLES_PER_DEGREE),
  };
}

/** The writer stores one byte per character, so this returns UTF-8 bytes as Latin-1 text. */
export function toFitString(text: string) {
  const bytes = strToU8(text.replace(/\0/g, ''));
  let byteCount = Math.min(bytes.length, MAX_STRING_BYTE_COUNT);
  // A byte of the form 10xxxxxx continues a character, so the cut must not precede it.
  while ((bytes[byteCount] ?? 0) >> 6 === 0b10) {
    byteCount--;
  }
  return `${strFromU8(bytes.subarray(0, byteCount), true)}\0`;
}
