import {getCorrectionRangeM, getDistanceScale, getPodDistanceM} from '../../core/runs/correction';
import type {Run} from '../../domain/runs/run';
import {METERS_PER_UNIT, type Units} from '../../domain/units';
import {i18n} from '../../i18n';
import {formatDistance, formatNumber, getDistanceUnit} from '../../utils/formatFigures';
import {getNumberError, normalizeTypedText, parseNumber} from '../../utils/parseNumber';

export type ParsedCorrection =
  {distanceScale: number; error?: undefined} | {distanceScale?: undefined; error: string};

const UNIT_SUFFIXES: {pattern: RegExp; units: Units}[] = [
  {pattern: / ?kms?$|k$/i, units: 'km'},
  {pattern: / ?mi(les?)?$/i, units: 'mi'},
];

/** The limits are rounded inward, so that typing either one is accepted. */
function describeRange(run: Run, units: Units) {
  const {minM, maxM} = getCorrectionRangeM(run);
  const hundredthM = METERS_PER_UNIT[units] / 100;
  const min = formatNumber(Math.ceil(minM / hundredthM - 1e-9) / 100, 2);
  const max = formatNumber(Math.floor(maxM / hundredthM + 1e-9) / 100, 2);
  return i18n.t('runDetail.correction.outOfRange', {min, max, unit: getDistanceUnit(units)});
}

/** Reads a treadmill's distance in `units`, or in the unit that is typed after the number. */
export function parseCorrection(text: string, run: Run, units: Units): ParsedCorrection {
  const typedText = normalizeTypedText(text);
  const suffix = UNIT_SUFFIXES.find(({pattern}) => pattern.test(typedText));
  const numberText = suffix ? typedText.replace(suffix.pattern, '') : typedText;
  const typedUnits = suffix?.units ?? units;
  const {value} = parseNumber(numberText);
  if (value === null) {
    const podDistance = Number(formatDistance(getPodDistanceM(run), typedUnits));
    return {error: getNumberError(numberText, {min: podDistance, max: podDistance}) ?? ''};
  }
  const distanceScale = getDistanceScale(run, value * METERS_PER_UNIT[typedUnits]);
  return distanceScale === null ? {error: describeRange(run, typedUnits)} : {distanceScale};
}
