import type {Units} from '../domain/units';
import {getStepDistance} from '../domain/workouts/stepDistance';
import type {PaceRange, StepEnd, WorkoutPlan, WorkoutStep} from '../domain/workouts/workout';
import {i18n} from '../i18n';
import {formatDuration, formatPace, getPaceUnit} from './formatFigures';

const {t} = i18n;

/** "400 m", "10 min", "90 s", "2:30" or "Until you tap". */
export function formatStepEnd(end: StepEnd, units: Units): string {
  if (end.type === 'lap') {
    return t('workouts.untilLap');
  }
  if (end.type === 'distance') {
    const {value, unit} = getStepDistance(end.distanceM, units);
    return `${value} ${t(`common.units.${unit}`)}`;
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
