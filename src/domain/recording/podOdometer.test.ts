import fc from 'fast-check';
import {buildReading} from '../../../dev/testing/builders';
import {advanceOdometer} from './podOdometer';

/** Each packet is `[arrivalS, reading fields, isFirstOfConnection]`. */
function listSteps(packets) {
  let odometer = null;
  return packets.flatMap(([arrivalS, fields, isFirstOfConnection = false]) => {
    const step = advanceOdometer(odometer, buildReading(fields), arrivalS, isFirstOfConnection);
    odometer = step?.odometer ?? odometer;
    return step ?? [];
  });
}

test('keeps up with a pod whose clock runs 400 ppm slow', () => {
  const packets = Array.from({length: 20_000}, (_, timeS) => [
    timeS,
    {uptimeMs: Math.round(timeS * 999.6)},
  ]);

  expect(listSteps(packets).at(-1).odometer.timeS).toBeCloseTo(19_999, 2);
});

test('dates packets across a wrap of the uptime', () => {
  const steps = listSteps([
    [0, {uptimeMs: 2 ** 32 - 500}],
    [9, {uptimeMs: 500}],
  ]);

  expect(steps[1].odometer.timeS).toBeCloseTo(1, 2);
});

test('relates uptime anew after a reboot that left no other sign', () => {
  const steps = listSteps([
    [0, {uptimeMs: 20_000}],
    [300, {uptimeMs: 90_000}, true],
    [301, {uptimeMs: 91_000}],
  ]);

  expect(steps[2].odometer.timeS).toBe(301);
});

test('never measures a negative or impossible movement, whatever the packets hold', () => {
  const packetArbitrary = fc.tuple(
    fc.integer({min: 0, max: 20_000}),
    fc.record({
      uptimeMs: fc.oneof(fc.nat(60_000), fc.nat(2 ** 32 - 1)),
      totalDistanceM: fc.oneof(fc.nat(200), fc.nat(42_949_672)),
    }),
    fc.boolean(),
  );
  fc.assert(
    fc.property(fc.array(packetArbitrary, {minLength: 2}), packets => {
      let arrivalS = 0;
      const steps = listSteps(
        packets.map(([delayMs, ...rest]) => [(arrivalS += delayMs / 1000), ...rest]),
      );

      const totalM = steps.reduce((sum, {movement}) => sum + (movement?.distanceM ?? 0), 0);
      expect(steps.filter(({movement}) => movement?.distanceM < 0)).toEqual([]);
      expect(totalM).toBeLessThanOrEqual(50 * packets.length + 12.5 * (arrivalS + 0.1));
    }),
    {numRuns: 1000},
  );
});
