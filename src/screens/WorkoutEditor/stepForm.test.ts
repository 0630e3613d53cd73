import {createDistanceStep} from '../../domain/workouts/presets';
import {createStepSchema, parseStepValues, toStepValues} from './stepForm';

function buildValues(changes, units = 'km') {
  return {...toStepValues(createDistanceStep(400), units), ...changes};
}

function buildTime(minutes, seconds) {
  return {endType: 'time', duration: {minutes, seconds}};
}

test.each([
  [
    {distance: ' 1,5 ', distanceUnit: 'km'},
    {type: 'distance', distanceM: 1500},
  ],
  [{distance: '８００'}, {type: 'distance', distanceM: 800}],
  [buildTime('', '90'), {type: 'time', durationS: 90}],
  [buildTime('２', ''), {type: 'time', durationS: 120}],
  [{endType: 'lap', distance: 'hidden and invalid'}, {type: 'lap'}],
])('reads %j', (changes, expectedEnd) => {
  const values = buildValues(changes);

  expect(createStepSchema(values).isValidSync(values) && parseStepValues(values, 'km').end).toEqual(
    expectedEnd,
  );
});

test.each([
  [{distance: '1,600', distanceUnit: 'km'}, 'could mean 1600 or 1.6'],
  [{distance: '5'}, 'Enter 20 to 100000 m.'],
  [buildTime('4', '75'), 'Seconds go up to 59.'],
  [buildTime('1.5', ''), 'Use whole minutes and seconds'],
  [{hasTarget: true, slowest: {minutes: '3', seconds: '00'}}, 'needs more time than the fastest'],
])('refuses %j', (changes, expectedMessage) => {
  const values = buildValues(changes);

  expect(() => createStepSchema(values).validateSync(values)).toThrow(expectedMessage);
});

test('a step typed in miles shows as it was typed', () => {
  const values = buildValues(
    {distance: '0.25', distanceUnit: 'mi', hasTarget: true, fastest: {minutes: '7', seconds: '05'}},
    'mi',
  );

  expect(toStepValues(parseStepValues(values, 'mi'), 'mi')).toEqual(values);
});
