import {array, lazy, number, object, string, type AnyObjectSchema} from 'yup';
import {isFactorValid} from '../../domain/calibration/calibrationFactor';
import type {PodCalibration} from '../../domain/pods/pod';
import {MAX_RUN_DURATION_S, RUN_MODES} from '../../domain/runs/run';
import {MAX_BLOCK_COUNT, MAX_REPETITION_COUNT} from '../../domain/workouts/workout';
import type {CloudProfile, CloudRun, CloudWorkout} from './sync';

// firestore.rules cannot inspect the elements of a list, and the console and the Admin SDK bypass
// it. So each document is checked here before it reaches the store.

const MAX_EPOCH_MS = 8.64e15;
/** The recorder ends a run at the first event past the limit, which can be slightly later. */
const MAX_STORED_DURATION_S = MAX_RUN_DURATION_S + 3600;

const quantity = number().min(0).max(Number.MAX_SAFE_INTEGER).defined();
const positiveQuantity = quantity.positive();
const epochMs = quantity.max(MAX_EPOCH_MS);
const text = string().defined();

function defineChoice(choices: readonly string[]) {
  return text.oneOf(choices);
}

const stepEndSchemas = {
  distance: object({distanceM: positiveQuantity}),
  time: object({durationS: positiveQuantity}),
  other: object({type: defineChoice(['lap'])}).defined(),
};

const stepSchema = object({
  end: lazy((end?: {type?: unknown} | null) => {
    const type = end?.type;
    return stepEndSchemas[type === 'distance' || type === 'time' ? type : 'other'];
  }),
  targetPace: object({fastestSPerKm: quantity, slowestSPerKm: quantity}).nullable().defined(),
}).defined();

const plannedStepSchema = stepSchema.shape({
  kind: defineChoice(['warmUp', 'work', 'recovery', 'coolDown']),
  repetition: object({blockIndex: quantity, number: quantity, count: quantity})
    .nullable()
    .defined(),
});

const runPodSchema = object({
  id: text,
  side: defineChoice(['left', 'right', 'single']),
  profile: defineChoice(['gait', 'rsc']),
  calibrationFactor: positiveQuantity,
});

const runSchema = object({
  mode: defineChoice(RUN_MODES),
  title: text,
  notes: text,
  startedAt: epochMs,
  utcOffsetMin: number().min(-1440).max(1440).defined(),
  durationS: quantity.max(MAX_STORED_DURATION_S),
  distanceM: quantity,
  avgPaceSPerKm: quantity.nullable(),
  avgCadenceSpm: quantity.nullable(),
  avgStrideM: quantity.nullable(),
  distanceScale: positiveQuantity,
  pods: array(runPodSchema).max(2).defined(),
  pauses: array(object({atS: quantity, durationS: quantity})).defined(),
  laps: array(object({endS: quantity, step: plannedStepSchema.nullable()})).defined(),
  bestEffortsS: array(quantity).defined(),
  workoutName: text.nullable(),
  updatedAt: epochMs,
});

const blockSchema = object({
  repetitionCount: positiveQuantity.integer().max(MAX_REPETITION_COUNT),
  work: stepSchema,
  recovery: stepSchema.nullable(),
});

const workoutSchema = object({
  name: text,
  warmUp: stepSchema.nullable(),
  blocks: array(blockSchema).max(MAX_BLOCK_COUNT).defined(),
  coolDown: stepSchema.nullable(),
  updatedAt: epochMs,
});

const profileSchema = object({
  displayName: text.optional(),
  units: defineChoice(['km', 'mi']).optional(),
  weeklyGoalM: quantity.optional(),
  heightCm: positiveQuantity.nullable().optional(),
  weightKg: positiveQuantity.nullable().optional(),
  updatedAt: epochMs,
});

const calibrationSchema = object({
  serialNumber: text,
  calibrationFactor: quantity.test(factor => isFactorValid(factor)),
  calibratedAt: epochMs.nullable(),
  updatedAt: epochMs,
});

/** Half of a surrogate pair, which a length limit can leave behind, is not valid in Firestore. */
function removeLoneSurrogates(value: string) {
  return value.replace(/[\ud800-\udfff]/gu, '');
}

/** Converts between a row and its document, which has exactly the fields of `schema`. */
function createDocumentCodec<Row extends object>(schema: AnyObjectSchema) {
  const fieldNames = new Set(Object.keys(schema.fields));
  const strictSchema = schema.strict();

  function pickFields(source: object): Record<string, unknown> {
    return Object.fromEntries(
      Object.entries(source)
        .filter(([name]) => fieldNames.has(name))
        .map(([name, value]) => [
          name,
          typeof value === 'string' ? removeLoneSurrogates(value) : value,
        ]),
    );
  }

  return {
    /**
     * Throws for a row that `decodeDocument` would skip. It would count as synced, leave the phone at
     * sign-out and never come back.
     */
    encodeRow(row: Row) {
      const fields = pickFields(row);
      if (!strictSchema.isValidSync(fields)) {
        throw new Error('Row fails its document schema');
      }
      return fields;
    },
    /** Returns null for a malformed document. */
    decodeDocument: (data: object) =>
      strictSchema.isValidSync(data) ? (pickFields(data) as Row) : null,
  };
}

export type DocumentCodec<Row extends object> = ReturnType<typeof createDocumentCodec<Row>>;

export const runCodec = createDocumentCodec<Omit<CloudRun, 'id'>>(runSchema);
export const workoutCodec = createDocumentCodec<Omit<CloudWorkout, 'id'>>(workoutSchema);
export const profileCodec = createDocumentCodec<CloudProfile>(profileSchema);
export const calibrationCodec = createDocumentCodec<PodCalibration>(calibrationSchema);
