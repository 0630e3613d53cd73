import fc from 'fast-check';
import {buildRun} from '../../../dev/testing/builders';
import {buildIntervalWorkout} from '../../../dev/testing/syncTestPhone';
import {listPlannedSteps} from '../../domain/workouts/workout';
import {runCodec, workoutCodec} from './syncDocuments';

const [, WORK_STEP] = listPlannedSteps(buildIntervalWorkout());
const RUN = buildRun({laps: [{endS: 600, step: WORK_STEP}]});

test('a run document has every field of the row that is not specific to a phone', () => {
  const {id, userId, syncState, isDownloaded, deleted, ...sharedFields} = RUN;

  expect(runCodec.decodeDocument(runCodec.encodeRow(RUN))).toEqual(sharedFields);
});

test('decoding drops unknown fields', () => {
  const document = {...runCodec.encodeRow(RUN), isDownloaded: true};

  expect(runCodec.decodeDocument(document)).not.toHaveProperty('isDownloaded');
});

test.each([
  ['a missing field', {title: undefined}],
  ['a number as text', {durationS: '600'}],
  ['NaN', {distanceM: NaN}],
  ['an infinite number', {distanceM: Infinity}],
  ['a duration of a year', {durationS: 31_536_000}],
  ['a date out of range', {startedAt: 9e15}],
  ['a scale of 0', {distanceScale: 0}],
  ['an unknown mode', {mode: 'swim'}],
  ['a pod without a side', {pods: [{id: 'pod'}]}],
  ['a null pause', {pauses: [null]}],
  ['a step without an end', {laps: [{endS: 1, step: {...WORK_STEP, end: undefined}}]}],
  ['a step without its distance', {laps: [{endS: 1, step: {...WORK_STEP, end: {type: 'time'}}}]}],
])('a run with %s is malformed', (_, changes) => {
  expect(runCodec.decodeDocument({...runCodec.encodeRow(RUN), ...changes})).toBeNull();
});

test('a workout with a million repetitions is malformed', () => {
  const {blocks, ...workout} = buildIntervalWorkout();
  const document = {...workout, updatedAt: 1, blocks: [{...blocks[0], repetitionCount: 1e6}]};

  expect(workoutCodec.decodeDocument(document)).toBeNull();
});

test('decoding never throws, whatever a field holds', () => {
  const document = runCodec.encodeRow(RUN);
  const fieldValue = fc.oneof(
    fc.anything(),
    fc.anything().map(end => [{endS: 1, step: {...WORK_STEP, end}}]),
  );

  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(document)), fieldValue, (name, value) => {
      runCodec.decodeDocument({...document, [name]: value});
    }),
    {numRuns: 500},
  );
});
