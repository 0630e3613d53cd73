import {createTestCore} from '../testing/createTestCore';
import {createSimulator, SIMULATED_PODS} from './simulator';

async function pairSimulatedPod(resumeFrom?) {
  const core = await createTestCore();
  const {bluetooth, clock} = core.services;
  const fixes = [];
  const simulator = createSimulator({
    bluetooth,
    sendFix: fix => fixes.push(fix),
    getTimeMs: clock.getElapsedMs,
    startTimer: clock.startNativeTimer,
    resumeFrom,
  });
  const readings = [];
  core.podLink.subscribeToReadings(({reading}) => readings.push(reading));
  simulator.updateRunner({speedMps: 4, isNoisy: false});
  await core.podLink.pairPod(SIMULATED_PODS.left);
  return {simulator, clock, readings, fixes};
}

test('a pod with a distance error of -2% counts 392 m in 400 m', async () => {
  const {simulator, clock, readings} = await pairSimulatedPod();
  simulator.updatePod('left', {distanceErrorPct: -2});

  await clock.advanceTime(100_000);

  expect(readings.at(-1)).toMatchObject({totalDistanceM: 392, speedMps: 3.92});
});

test('a pod that is not moving reports no speed', async () => {
  const {simulator, clock, readings} = await pairSimulatedPod();
  simulator.updatePod('left', {isMoving: false});

  await clock.advanceTime(10_000);

  expect(readings.at(-1)).toMatchObject({totalDistanceM: 0, speedMps: 0});
});

test('the counter and the uptime include the time for which the app was gone', async () => {
  const first = await pairSimulatedPod();
  await first.clock.advanceTime(10_000);
  const second = await pairSimulatedPod({state: first.simulator.getState(), elapsedMs: 60_000});

  await second.clock.advanceTime(1000);

  expect(second.readings.at(-1)).toMatchObject({totalDistanceM: 284, uptimeMs: 71_000});
});

test('fixes stop without a GPS signal', async () => {
  const {simulator, clock, fixes} = await pairSimulatedPod();
  await clock.advanceTime(3000);
  simulator.updateRunner({hasGpsSignal: false});

  await clock.advanceTime(3000);

  expect(fixes).toHaveLength(3);
});
