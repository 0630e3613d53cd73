import {formatMetric, formatMetricChange, formatPaceBand} from './formatMetric';

it.each([
  ['speedMps', 1000 / 359.6, 'km', '6:00 /km'],
  ['speedMps', 4, 'mi', '6:42 /mi'],
  ['speedMps', 0.4, 'km', '-- /km'],
  ['contactMs', 243.6, 'mi', '244 ms'],
  ['verticalRatioPct', 7.56, 'km', '7.6%'],
  ['pitchDeg', -0.04, 'km', '0.0 deg'],
  ['strideM', null, 'km', '-- m'],
])('formats %s of %d in %s as %s', (metric, value, units, expectedText) => {
  expect(formatMetric(metric, value, units)).toBe(expectedText);
});

it('takes a change from the displayed values', () => {
  expect(formatMetricChange('contactMs', 243.4, 243.6)).toBe('+1');
});

it('converts a pace band to miles', () => {
  expect(formatPaceBand(300, 'mi')).toBe('8:03–8:35 /mi');
});
