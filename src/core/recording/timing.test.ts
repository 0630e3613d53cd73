import {readSavedRun, replayTrace} from '../../../dev/replay/replayTrace';
import {startScriptedRun} from '../../../dev/testing/scriptedRun';
import {
  buildDropout,
  buildEvent,
  buildKill,
  buildPodEvents,
  buildTrace,
} from '../../../dev/testing/traceBuilders';

test.each([-3_600_000, 3_600_000])(
  'setting the clock by %i ms keeps the duration',
  async offsetMs => {
    const {run} = await replayTrace(
      buildTrace([buildPodEvents(), buildEvent(50.5, {type: 'clockChange', offsetMs})]),
    );

    expect(run.durationS).toBeCloseTo(100, 3);
  },
);

test.each([-3_600_000, 240_000, 3_600_000])(
  'setting the clock by %i ms while the app is dead keeps the duration',
  async offsetMs => {
    const clockChange = buildEvent(50, {type: 'clockChange', offsetMs});

    const {run} = await replayTrace(
      buildTrace([buildPodEvents(), buildKill(40.5, 60.5), clockChange]),
    );

    expect(run.durationS).toBeCloseTo(100, 1);
    expect(run.distanceM).toBeCloseTo(400, 0);
  },
);

test('setting the clock back while the app is dead keeps the duration with an RSC pod', async () => {
  const clockChange = buildEvent(50, {type: 'clockChange', offsetMs: -3_600_000});

  const {run} = await replayTrace(
    buildTrace([buildPodEvents({profile: 'rsc'}), buildKill(40.5, 60.5), clockChange]),
  );

  expect(run.durationS).toBeCloseTo(100, 1);
});

test('device sleep that the pod confirms counts as running time', async () => {
  const phone = await startScriptedRun([buildPodEvents(), buildDropout('single', 30.5, 70.5)]);
  await phone.playUntil(31);

  phone.clock.sleepDevice(39_000);
  await phone.playUntil(100);

  expect(phone.getActiveRun().figures.durationS).toBeCloseTo(100, 1);
});

test('late packets are dated by their uptime', async () => {
  const isLate = timeS => timeS > 20 && timeS <= 60;
  const pod = buildPodEvents({
    getReading: timeS => ({cadenceSpm: isLate(timeS) ? 170 : 160}),
    getArrivalS: timeS => (isLate(timeS) ? 60 : timeS),
  });

  const {samples} = await replayTrace(buildTrace([pod, buildEvent(20, {type: 'suspendTimers'})]));

  expect([...samples.pods[0].cadenceSpm.slice(19, 61)]).toEqual([
    160,
    ...new Array(40).fill(170),
    160,
  ]);
});

test('a backlog that drains slowly after a reconnection is dated by its uptime', async () => {
  const getArrivalS = timeS => (timeS > 20 ? Math.max(timeS, 60 + (timeS - 20) / 10) : timeS);

  const {samples} = await replayTrace(
    buildTrace([buildPodEvents({getArrivalS}), buildDropout('single', 20.5, 59)]),
  );

  expect([...samples.pods[0].contactMs]).toEqual(new Array(100).fill(240));
});

test('a run is finished and saved at 48 hours', async () => {
  const phone = await startScriptedRun([buildPodEvents()]);
  await phone.playUntil(100);
  phone.clock.setTimersSuspended(true);
  await phone.playUntil(49 * 3600);

  phone.getCore().services.appState.setForeground(false);
  await phone.playUntil(49 * 3600);

  expect(phone.getCore().services.notifications.notices).toEqual([
    expect.objectContaining({title: 'Run saved'}),
  ]);
  expect((await readSavedRun(phone)).run.durationS).toBe(48 * 3600);
});
