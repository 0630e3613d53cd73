import {mixed} from 'yup';
import {METERS_PER_UNIT, type Units} from '../../domain/units';
import type {PaceRange} from '../../domain/workouts/workout';
import {i18n} from '../../i18n';
import {formatDuration} from '../../utils/formatFigures';
import {parseNumber} from '../../utils/parseNumber';

/** A duration or pace as typed. Two fields, because number pads have no colon. */
export interface ClockText {
  minutes: string;
  seconds: string;
}

export interface PaceRangeText {
  fastest: ClockText;
  slowest: ClockText;
}

/** Per kilometer or mile: from faster than any sprinter to a slow walk. */
const PACE_LIMITS_S = {min: 90, max: 30 * 60};
export const DEFAULT_PACE_RANGE: PaceRange = {fastestSPerKm: 290, slowestSPerKm: 310};

export function toClockText(durationS: number): ClockText {
  const totalS = Math.round(durationS);
  return {minutes: String(Math.floor(totalS / 60)), seconds: String(totalS % 60).padStart(2, '0')};
}

/** An empty field is 0, and anything but a whole number is NaN. */
function parseClockPart(text: string) {
  const {value, error} = parseNumber(text, {isInteger: true});
  if (error === 'empty') {
    return 0;
  }
  return value !== null && value >= 0 ? value : NaN;
}

export function parseClockText({minutes, seconds}: ClockText) {
  return parseClockPart(minutes) * 60 + parseClockPart(seconds);
}

function getClockError(text: ClockText, limitsS: {min: number; max: number}) {
  const totalS = parseClockText(text);
  if (Number.isNaN(totalS)) {
    return i18n.t('workouts.clock.invalid');
  }
  // "90 s" is clear by itself, but "4 min 75 s" is more likely a slip.
  if (parseClockPart(text.minutes) > 0 && parseClockPart(text.seconds) > 59) {
    return i18n.t('workouts.clock.secondsRange');
  }
  return totalS >= limitsS.min && totalS <= limitsS.max
    ? null
    : i18n.t('workouts.clock.range', {
        min: formatDuration(limitsS.min),
        max: formatDuration(limitsS.max),
      });
}

export function createClockSchema(limitsS: {min: number; max: number}) {
  return mixed<ClockText>().test('clock', (text, context) => {
    const message = text && getClockError(text, limitsS);
    return !message || context.createError({message});
  });
}

/** The fields `fastest` and `slowest` of a form. */
export function createPaceRangeSchemas() {
  return {
    fastest: createClockSchema(PACE_LIMITS_S),
    slowest: createClockSchema(PACE_LIMITS_S).test(
      'order',
      i18n.t('workouts.pace.order'),
      (slowest, {parent}) =>
        !slowest || !(parseClockText(slowest) < parseClockText(parent.fastest)),
    ),
  };
}

export function toPaceRangeText(range: PaceRange, units: Units): PaceRangeText {
  const kilometersPerUnit = METERS_PER_UNIT[units] / 1000;
  return {
    fastest: toClockText(range.fastestSPerKm * kilometersPerUnit),
    slowest: toClockText(range.slowestSPerKm * kilometersPerUnit),
  };
}

export function parsePaceRangeText({fastest, slowest}: PaceRangeText, units: Units): PaceRange {
  const kilometersPerUnit = METERS_PER_UNIT[units] / 1000;
  return {
    fastestSPerKm: parseClockText(fastest) / kilometersPerUnit,
    slowestSPerKm: parseClockText(slowest) / kilometersPerUnit,
  };
}
