import {METERS_PER_UNIT, type Units} from '../units';

export type StepDistanceUnit = Units | 'm';

export function getMetersPerStepUnit(unit: StepDistanceUnit) {
  return unit === 'm' ? 1 : METERS_PER_UNIT[unit];
}

/**
 * A step's distance in the runner's units if it is a round figure there, and otherwise in meters:
 * a track repetition is 400 m to runners everywhere, not 0.25 mi.
 */
export function getStepDistance(
  distanceM: number,
  units: Units,
): {value: number; unit: StepDistanceUnit} {
  const value = Math.round((distanceM / METERS_PER_UNIT[units]) * 100) / 100;
  const isRound = Math.abs(value * METERS_PER_UNIT[units] - distanceM) < 0.01;
  return isRound && (units === 'mi' || value >= 1)
    ? {value, unit: units}
    : {value: Math.round(distanceM), unit: 'm'};
}
