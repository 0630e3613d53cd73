import {buildRun} from '../../../dev/testing/builders';
import {groupRunsByMonth} from './history';

function buildRunAt(id, isoTime, overrides = {}) {
  return buildRun({id, startedAt: Date.parse(isoTime), ...overrides});
}

function listRunIds(months) {
  return months.map(({runs}) => runs.map(({id}) => id));
}

it('totals the distance of each month', () => {
  const months = groupRunsByMonth([
    buildRunAt('c', '2027-01-09T07:00Z', {distanceM: 5000}),
    buildRunAt('b', '2027-01-02T07:00Z', {distanceM: 7000}),
    buildRunAt('a', '2026-01-30T07:00Z', {distanceM: 3000}),
  ]);

  expect(months.map(({distanceM}) => distanceM)).toEqual([12_000, 3000]);
});

it('groups a run by the month of the time zone in which it started', () => {
  const months = groupRunsByMonth([
    buildRunAt('january', '2027-01-02T07:00Z'),
    buildRunAt('honolulu', '2027-01-01T05:00Z', {utcOffsetMin: -600}),
    buildRunAt('auckland', '2026-12-31T18:00Z', {utcOffsetMin: 780}),
  ]);

  expect(listRunIds(months)).toEqual([['january', 'auckland'], ['honolulu']]);
});
