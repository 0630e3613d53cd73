import {METERS_PER_UNIT, type Units} from '../../domain/units';

export type MeasureField = 'weeklyGoalM' | 'heightCm' | 'weightKg';

/** How a stored metric value is shown and typed. `min` and `max` are in the display unit. */
export interface Measure {
  unit: 'km' | 'mi' | 'cm' | 'in' | 'kg' | 'lb';
  storedPerUnit: number;
  min: number;
  max: number;
  isOptional: boolean;
}

export const MEASURES: Record<MeasureField, Record<Units, Measure>> = {
  weeklyGoalM: {
    km: {unit: 'km', storedPerUnit: METERS_PER_UNIT.km, min: 1, max: 500, isOptional: false},
    mi: {unit: 'mi', storedPerUnit: METERS_PER_UNIT.mi, min: 1, max: 310, isOptional: false},
  },
  heightCm: {
    km: {unit: 'cm', storedPerUnit: 1, min: 100, max: 250, isOptional: true},
    mi: {unit: 'in', storedPerUnit: 2.54, min: 40, max: 98, isOptional: true},
  },
  weightKg: {
    km: {unit: 'kg', storedPerUnit: 1, min: 25, max: 250, isOptional: true},
    mi: {unit: 'lb', storedPerUnit: 0.45359237, min: 56, max: 550, isOptional: true},
  },
};
