import {METERS_PER_UNIT, type Units} from '../domain/units';
import {i18n} from '../i18n';

export const NO_VALUE = '--';

export function formatNumber(value: number | null, fractionDigits = 0) {
  if (value === null || !Number.isFinite(value)) {
    return NO_VALUE;
  }
  // Converting back to a number drops the sign of a value that rounds to zero.
  return Number(value.toFixed(fractionDigits)).toFixed(fractionDigits);
}

/** At most one decimal, and none for a whole number: "40" or "12.4". */
export function formatTrimmedNumber(value: number) {
  return String(Number(value.toFixed(1)));
}

/** "59:00" or "1:35:12", rounded to the nearest second. */
export function formatDuration(durationS: number | null) {
  if (durationS === null || !Number.isFinite(durationS)) {
    return NO_VALUE;
  }
  const totalSeconds = Math.max(0, Math.round(durationS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** The figure without its unit: "11.53". */
export function formatDistance(distanceM: number, units: Units, fractionDigits = 2) {
  return formatNumber(distanceM / METERS_PER_UNIT[units], fractionDigits);
}

/** The figure without its unit: "5:07". */
export function formatPace(paceSPerKm: number | null, units: Units) {
  return formatDuration(paceSPerKm === null ? null : (paceSPerKm * METERS_PER_UNIT[units]) / 1000);
}

/** In meters with either unit setting, as on running watches. */
export function formatStride(strideM: number | null) {
  return formatNumber(strideM, 2);
}

/** "km" or "mi". */
export function getDistanceUnit(units: Units): string {
  return i18n.t(`common.units.${units}`);
}

/** "/km" or "/mi", for use after a figure. */
export function getPaceUnit(units: Units): string {
  return i18n.t(`common.units.pace.${units}`);
}

/** "min/km" or "min/mi", for use on its own. */
export function getLongPaceUnit(units: Units): string {
  return i18n.t(`common.units.paceLong.${units}`);
}

export function formatDistanceWithUnit(distanceM: number, units: Units, fractionDigits = 2) {
  return `${formatDistance(distanceM, units, fractionDigits)} ${getDistanceUnit(units)}`;
}

export function formatPaceWithUnit(paceSPerKm: number | null, units: Units) {
  return `${formatPace(paceSPerKm, units)} ${getPaceUnit(units)}`;
}
