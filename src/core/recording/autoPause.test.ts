import {buildWorkout} from '../../../dev/testing/builders';
import {startScriptedRun} from '../../../dev/testing/scriptedRun';
import {
  buildDropout,
  buildEvent,
  buildKill,
  buildPodEvents,
} from '../../../dev/testing/traceBuilders';

const settings = {isAutoPauseEnabled: true};

/** Stands from 20 s to 50 s. */
function buildPodWithStop(side = 'single') {
  const getReading = timeS => ({
    speedMps: timeS > 20 && timeS <= 50 ? 0 : 4,
    totalDistanceM: 100 + 4 * (Math.min(timeS, 20) + Math.max(0, timeS - 50)),
  });
  return buildPodEvents({side, getReading});
}

async function getRunAt(timeS, events, options) {
  const phone = await startScriptedRun(events, options);
  await phone.playUntil(timeS);
  return phone.getActiveRun();
}

test('is off by default', async () => {
  expect((await getRunAt(40, [buildPodWithStop()], {})).phase).toBe('recording');
});

test('pauses after 2 s of standing', async () => {
  expect(await getRunAt(40, [buildPodWithStop()], {settings})).toMatchObject({
    pauseReason: 'auto',
    figures: {durationS: 23},
  });
});

test.each([[['single']], [['left', 'right']]])(
  'resumes without losing the first steps with pods %j',
  async sides => {
    const run = await getRunAt(60, sides.map(buildPodWithStop), {settings});

    expect(run).toMatchObject({phase: 'recording', figures: {durationS: 33, distanceM: 120}});
  },
);

test('recovers the distance of a restart during a dropout', async () => {
  const run = await getRunAt(80, [buildPodWithStop(), buildDropout('single', 40.5, 70.5)], {
    settings,
  });

  expect(run.figures).toMatchObject({durationS: 53, distanceM: 200});
});

test('recovers the distance of a dropout that begins and ends with standing', async () => {
  const getReading = timeS => ({speedMps: 0, totalDistanceM: timeS < 30 ? 0 : 120});
  const events = [buildPodEvents({getReading}), buildDropout('single', 20.5, 59.5)];

  expect((await getRunAt(80, events, {settings})).figures.distanceM).toBeCloseTo(120, 2);
});

test('waits for the runner after the app was gone for more than 10 minutes', async () => {
  const events = [
    buildPodWithStop(),
    buildPodEvents({fromS: 700, toS: 720}).slice(1),
    buildKill(40.5, 699),
  ];

  expect(await getRunAt(720, events, {settings})).toMatchObject({
    pauseReason: 'recovery',
    figures: {distanceM: 80},
  });
});

test('does not pause for a dropout', async () => {
  expect((await getRunAt(40, [buildPodEvents({toS: 20})], {settings})).phase).toBe('recording');
});

test('does not end a manual pause', async () => {
  const run = await getRunAt(60, [buildPodWithStop(), buildEvent(30, {type: 'pause'})], {settings});

  expect(run.pauseReason).toBe('manual');
});

test('lets the timer of a recovery step run', async () => {
  const events = [buildPodWithStop(), buildEvent(19, {type: 'lap'})];

  expect((await getRunAt(40, events, {settings, workout: buildWorkout()})).phase).toBe('recording');
});
