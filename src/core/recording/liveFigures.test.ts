import {startScriptedRun} from '../../../dev/testing/scriptedRun';
import {buildDropout, buildPodEvents} from '../../../dev/testing/traceBuilders';
import {selectIsReconnecting} from './recording.selectors';

async function getFiguresAt(timeS, events, options = {}) {
  const phone = await startScriptedRun(events, options);
  await phone.playUntil(timeS);
  return phone.getActiveRun().figures;
}

test('pace is that of the mean speed of the last 3 s', async () => {
  const pod = buildPodEvents({getReading: timeS => ({speedMps: timeS < 10 ? 4 : 7})});

  expect((await getFiguresAt(10, [pod])).paceSPerKm).toBe(200);
});

test('there is no pace below 0.5 m/s', async () => {
  const pod = buildPodEvents({getReading: () => ({speedMps: 0.49})});

  expect((await getFiguresAt(10, [pod])).paceSPerKm).toBeNull();
});

test('readings expire after 3 s without a packet, and totals stay', async () => {
  expect(await getFiguresAt(13.1, [buildPodEvents({toS: 10})])).toMatchObject({
    paceSPerKm: null,
    cadenceSpm: null,
    contactMs: null,
    distanceM: 40,
    isDistanceMissing: true,
  });
});

test('balance is the left share of contact time', async () => {
  const pods = [
    buildPodEvents({side: 'left', getReading: () => ({contactMs: 260})}),
    buildPodEvents({side: 'right', getReading: () => ({contactMs: 240})}),
  ];

  expect((await getFiguresAt(10, pods)).contactLeftPct).toBe(52);
});

test('one pod has no balance', async () => {
  expect((await getFiguresAt(10, [buildPodEvents({side: 'left'})])).contactLeftPct).toBeNull();
});

test('a remembered treadmill correction scales distance, pace and stride', async () => {
  const figures = await getFiguresAt(10, [buildPodEvents()], {settings: {treadmillScale: 0.9}});

  expect(figures).toMatchObject({distanceM: 36, paceSPerKm: 1000 / 3.6, strideM: 1.35});
});

test('a remembered treadmill correction does not apply indoors', async () => {
  const options = {mode: 'indoor', settings: {treadmillScale: 0.9}};

  expect((await getFiguresAt(10, [buildPodEvents()], options)).distanceM).toBe(40);
});

test('the run is reconnecting exactly while a pod is out of range', async () => {
  const phone = await startScriptedRun([buildPodEvents(), buildDropout('single', 10.5, 20.5)]);
  const states = [];

  for (const timeS of [10, 15, 24]) {
    await phone.playUntil(timeS);
    states.push(selectIsReconnecting(phone.getCore().getState()));
  }

  expect(states).toEqual([false, true, false]);
});

test('distance is recovered after Bluetooth was switched off', async () => {
  const phone = await startScriptedRun([buildPodEvents()]);
  const {bluetooth} = phone.getCore().services;
  await phone.playUntil(20);
  bluetooth.setAdapterState('off');
  await phone.playUntil(50);

  bluetooth.setAdapterState('on');
  await phone.playUntil(60);

  expect(phone.getActiveRun().figures.distanceM).toBeCloseTo(240, 2);
});
