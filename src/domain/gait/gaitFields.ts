/**
 * The per-foot measurements, in the order of the Gait packet and of a stored chunk. Both hold
 * `value × scale` as a 16-bit integer.
 */
export const GAIT_FIELD_FORMATS = [
  {name: 'speedMps', scale: 1000, isSigned: false},
  {name: 'cadenceSpm', scale: 10, isSigned: false},
  {name: 'strideM', scale: 1000, isSigned: false},
  {name: 'contactMs', scale: 1, isSigned: false},
  {name: 'flightMs', scale: 1, isSigned: false},
  {name: 'vertOscCm', scale: 100, isSigned: false},
  {name: 'pitchDeg', scale: 10, isSigned: true},
  {name: 'rollDeg', scale: 10, isSigned: true},
  {name: 'stiffnessKnM', scale: 100, isSigned: false},
  {name: 'speedLossMps', scale: 1000, isSigned: false},
  {name: 'powerVertW', scale: 10, isSigned: false},
  {name: 'powerHorizW', scale: 10, isSigned: false},
  {name: 'powerLatW', scale: 10, isSigned: false},
  {name: 'impactVertG', scale: 100, isSigned: false},
  {name: 'impactHorizG', scale: 100, isSigned: false},
  {name: 'impactLatG', scale: 100, isSigned: false},
] as const;

export type GaitFieldFormat = (typeof GAIT_FIELD_FORMATS)[number];
export type GaitField = GaitFieldFormat['name'];

/** Null means not measured. */
export type GaitValues = Record<GaitField, number | null>;

export const GAIT_FIELDS: readonly GaitField[] = GAIT_FIELD_FORMATS.map(({name}) => name);

/** Below this speed the runner counts as standing: no pace, and no part in averages. */
export const MIN_MOVING_SPEED_MPS = 0.5;

export function mapGaitFields<Value>(getValue: (field: GaitField) => Value) {
  const values = {} as Record<GaitField, Value>;
  for (const field of GAIT_FIELDS) {
    values[field] = getValue(field);
  }
  return values;
}
