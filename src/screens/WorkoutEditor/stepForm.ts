import {object} from 'yup';
import {
  createClockSchema,
  createPaceRangeSchemas,
  DEFAULT_PACE_RANGE,
  parseClockText,
  parsePaceRangeText,
  toClockText,
  toPaceRangeText,
  type ClockText,
  type PaceRangeText,
} from '../../components/workout/clockForm';
import type {Units} from '../../domain/units';
import {
  getMetersPerStepUnit,
  getStepDistance,
  type StepDistanceUnit,
} from '../../domain/workouts/stepDistance';
import type {StepEnd, WorkoutStep} from '../../domain/workouts/workout';
import {i18n} from '../../i18n';
import {createNumberSchema, parseNumber} from '../../utils/parseNumber';

const DURATION_LIMITS_S = {min: 5, max: 6 * 3600};
const DISTANCE_RULES = {
  m: {min: 20, max: 100_000, isInteger: true},
  km: {min: 0.02, max: 100, isInteger: false},
  mi: {min: 0.02, max: 60, isInteger: false},
};

export interface StepValues extends PaceRangeText {
  endType: StepEnd['type'];
  distance: string;
  distanceUnit: StepDistanceUnit;
  duration: ClockText;
  hasTarget: boolean;
}

export function toStepValues({end, targetPace}: WorkoutStep, units: Units): StepValues {
  const distance = getStepDistance(end.type === 'distance' ? end.distanceM : 400, units);
  return {
    endType: end.type,
    distance: String(distance.value),
    distanceUnit: distance.unit,
    duration: toClockText(end.type === 'time' ? end.durationS : 120),
    hasTarget: targetPace !== null,
    ...toPaceRangeText(targetPace ?? DEFAULT_PACE_RANGE, units),
  };
}

/** Validates only the fields that `values` shows. */
export function createStepSchema({endType, distanceUnit, hasTarget}: StepValues) {
  const rules = DISTANCE_RULES[distanceUnit];
  const rangeMessage = i18n.t('workouts.step.distanceRange', {
    ...rules,
    unit: i18n.t(`common.units.${distanceUnit}`),
  });
  return object({
    ...(endType === 'distance' && {distance: createNumberSchema({...rules, rangeMessage})}),
    ...(endType === 'time' && {duration: createClockSchema(DURATION_LIMITS_S)}),
    ...(hasTarget && createPaceRangeSchemas()),
  });
}

function parseStepEnd({endType, distance, distanceUnit, duration}: StepValues): StepEnd {
  if (endType === 'distance') {
    const value = parseNumber(distance, DISTANCE_RULES[distanceUnit]).value ?? 0;
    return {type: endType, distanceM: value * getMetersPerStepUnit(distanceUnit)};
  }
  return endType === 'time'
    ? {type: endType, durationS: parseClockText(duration)}
    : {type: endType};
}

export function parseStepValues(values: StepValues, units: Units): WorkoutStep {
  return {
    end: parseStepEnd(values),
    targetPace: values.hasTarget ? parsePaceRangeText(values, units) : null,
  };
}
