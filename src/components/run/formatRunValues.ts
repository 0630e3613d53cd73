import {METERS_PER_UNIT, type Units} from '../../domain/units';
import {i18n} from '../../i18n';
import {formatDistanceWithUnit, formatNumber, NO_VALUE} from '../../utils/formatFigures';

/** The two shares to one decimal, rounded so that they add up to 100. */
export function formatShares(leftPct: number) {
  const leftText = formatNumber(leftPct, 1);
  return {leftPct: leftText, rightPct: formatNumber(100 - Number(leftText), 1)};
}

/** "400 m" below one kilometer, otherwise "1.20 km" or "0.25 mi". */
export function formatLapDistance(distanceM: number, units: Units) {
  return units === 'km' && Math.round(distanceM) < METERS_PER_UNIT.km
    ? `${formatNumber(distanceM)} ${i18n.t('common.units.m')}`
    : formatDistanceWithUnit(distanceM, units);
}

/** "+3", "-3", or "0" for a change that rounds to zero. */
export function formatChange(change: number | null, fractionDigits = 0) {
  const text = formatNumber(change, fractionDigits);
  return text !== NO_VALUE && Number(text) > 0 ? `+${text}` : text;
}
