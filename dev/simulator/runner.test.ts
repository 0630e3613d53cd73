import {computeGait} from './gaitModel';
import {createRunner} from './runner';

const STEADY_INPUT = {
  speedMps: 4,
  contactLeftPct: 50,
  runningTimeS: 0,
  formOffset: 0,
  isNoisy: false,
};

test.each([2, 3.3, 5, 8])('at %d m/s, cadence times stride equals the speed', speedMps => {
  const {cadenceSpm, strideM} = computeGait(speedMps, 0);

  expect((cadenceSpm / 60) * strideM).toBeCloseTo(speedMps, 9);
});

test.each([2, 3.3, 5, 8])('at %d m/s, contact and flight add up to one step', speedMps => {
  const {cadenceSpm, contactMs, flightMs} = computeGait(speedMps, 0);

  expect(contactMs + flightMs).toBeCloseTo(60_000 / cadenceSpm, 9);
});

test('contact is shorter at a higher speed', () => {
  expect(computeGait(5, 0).contactMs).toBeLessThan(computeGait(3, 0).contactMs);
});

test('walking has a cadence and no contact time', () => {
  expect(computeGait(1.5, 0)).toMatchObject({cadenceSpm: 116, contactMs: null});
});

test('contact is longer late in a run', () => {
  const measureContactMs = runningTimeS =>
    createRunner(1)
      .advanceRunner(1, {...STEADY_INPUT, isNoisy: true, runningTimeS})
      .measureFoot('left').contactMs;

  expect(measureContactMs(7200)).toBeGreaterThan(measureContactMs(0));
});

test('contactLeftPct is the left share of contact time', () => {
  const {measureFoot} = createRunner(1).advanceRunner(1, {...STEADY_INPUT, contactLeftPct: 54});

  expect(measureFoot('left').contactMs / measureFoot('right').contactMs).toBeCloseTo(54 / 46, 9);
});
