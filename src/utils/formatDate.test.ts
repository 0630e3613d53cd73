import {formatRelativeRunDay, formatRunDate} from './formatDate';

test('a run is dated in the time zone of its start', () => {
  const run = {startedAt: Date.UTC(2026, 11, 31, 22, 12), utcOffsetMin: 540};

  expect(formatRunDate(run, 'dateTime')).toBe('Fri 1 Jan 2027, 7:12');
});

test.each([
  ['2027-01-09T00:00Z', 'Today'],
  ['2027-01-08T23:59Z', 'Yesterday'],
  ['2027-01-07T12:00Z', '7 Jan'],
  ['2026-12-30T12:00Z', '30 Dec 2026'],
])('on 9 January 2027, a run at %s is "%s"', (startTime, expected) => {
  const run = {startedAt: Date.parse(startTime), utcOffsetMin: 0};

  expect(formatRelativeRunDay(run, Date.UTC(2027, 0, 9, 7), 0)).toBe(expected);
});
