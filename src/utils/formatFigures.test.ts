import {formatDistance, formatDuration, formatNumber, formatPace} from './formatFigures';

test.each([
  [0, '0:00'],
  [59.5, '1:00'],
  [3540, '59:00'],
  [3599.6, '1:00:00'],
  [172_799, '47:59:59'],
  [null, '--'],
])('a duration of %p s is %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  [359.6, 'km', '6:00'],
  [250, 'mi', '6:42'],
  [null, 'km', '--'],
  [Infinity, 'km', '--'],
])('a pace of %p s/km in %s is %s', (paceSPerKm, units, expected) => {
  expect(formatPace(paceSPerKm, units)).toBe(expected);
});

test.each([
  ['km', '21.10'],
  ['mi', '13.11'],
])('a half marathon in %s is %s', (units, expected) => {
  expect(formatDistance(21_097.5, units)).toBe(expected);
});

test('a negative value that rounds to zero has no sign', () => {
  expect(formatNumber(-0.04, 1)).toBe('0.0');
});
