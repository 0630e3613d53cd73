import {METERS_PER_UNIT, type Units} from '../domain/units';
import {getStepDistance} from '../domain/workouts/stepDistance';
import type {
  PaceRange,
  PlannedStep,
  StepEnd,
  WorkoutPlan,
  WorkoutStep,
} from '../domain/workouts/workout';
import {i18n} from '../i18n';
import {
  formatDistance,
  formatDuration,
  formatPace,
  getDistanceUnit,
  getPaceUnit,
} from './formatFigures';

const {t} = i18n;

/** As the workout names it: "400 m" with either unit setting. */
function formatStepDistance(distanceM: number, units: Units): string {
  const {value, unit} = getStepDistance(distanceM, units);
  return `${value} ${t(`common.units.${unit}`)}`;
}

/** "Warm-up", or "Run 2 of 6". */
export function formatStepName({kind, repetition}: PlannedStep): string {
  const name = t(`workouts.kinds.${kind}`);
  return repetition
    ? t('workouts.repetition', {kind: name, number: repetition.number, total: repetition.count})
    : name;
}

/** `remaining` is in meters for a step that ends by distance, and otherwise in seconds. */
export function formatStepRemainder(
  end: StepEnd,
  remaining: number,
  units: Units,
): {value: string; unit?: string} {
  if (end.type !== 'distance') {
    return {value: formatDuration(Math.ceil(remaining))};
  }
  const {unit} = getStepDistance(end.distanceM, units);
  return unit === 'm' || (unit === 'km' && remaining < METERS_PER_UNIT.km)
    ? {value: String(Math.ceil(remaining)), unit: t('common.units.m')}
    : {value: formatDistance(remaining, units), unit: getDistanceUnit(units)};
}

/** "400 m", "10 min", "90 s", "2:30" or "Until you tap". */
export function formatStepEnd(end: StepEnd, units: Units): string {
  if (end.type === 'lap') {
    return t('workouts.untilLap');
  }
  if (end.type === 'distance') {
    return formatStepDistance(end.distanceM, units);
  }
  if (end.durationS % 60 === 0) {
    return t('workouts.minutes', {count: end.durationS / 60});
  }
  return end.durationS < 120
    ? t('workouts.seconds', {count: end.durationS})
    : formatDuration(end.durationS);
}

/** "4:30–4:45 /km". */
export function formatPaceRange({fastestSPerKm, slowestSPerKm}: PaceRange, units: Units): string {
  const [min, max] = [formatPace(fastestSPerKm, units), formatPace(slowestSPerKm, units)];
  return t('workouts.range', {min, max, unit: getPaceUnit(units)});
}

export function formatStep({end, targetPace}: WorkoutStep, units: Units) {
  const endText = formatStepEnd(end, units);
  return targetPace ? `${endText} · ${formatPaceRange(targetPace, units)}` : endText;
}

/** "4 × 400 m" for one block, and "3 blocks" for several. */
export function formatPlanName({blocks}: WorkoutPlan, units: Units): string {
  const [block] = blocks;
  if (!block || blocks.length > 1) {
    return t('workouts.blocks', {count: blocks.length});
  }
  const {end} = block.work;
  const step = end.type === 'lap' ? t('workouts.kinds.work') : formatStepEnd(end, units);
  return t('workouts.repeated', {count: block.repetitionCount, step});
}
