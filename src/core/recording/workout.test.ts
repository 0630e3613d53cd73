import {readSavedRun} from '../../../dev/replay/replayTrace';
import {buildWorkout} from '../../../dev/testing/builders';
import {startScriptedRun} from '../../../dev/testing/scriptedRun';
import {
  buildDropout,
  buildEvent,
  buildKill,
  buildPodEvents,
} from '../../../dev/testing/traceBuilders';

async function recordLaps(events, stopS, workout = buildWorkout()) {
  const phone = await startScriptedRun(events, {workout});
  await phone.playUntil(stopS);
  await phone.getCore().recording.finishRun();
  return (await readSavedRun(phone)).summary.laps;
}

function describeLaps(laps) {
  return laps.map(
    lap =>
      `${lap.step?.kind ?? 'free'} ${lap.distanceM.toFixed(0)} m ${lap.durationS.toFixed(1)} s`,
  );
}

const COMPLETED_LAPS = [
  'work 400 m 100.0 s',
  'recovery 120 m 30.0 s',
  'work 400 m 100.0 s',
  'recovery 120 m 30.0 s',
  'free 160 m 40.0 s',
];

test('each step becomes a lap, and the rest of the run one more', async () => {
  expect(describeLaps(await recordLaps([buildPodEvents({fromS: -2.7, toS: 300})], 300))).toEqual(
    COMPLETED_LAPS,
  );
});

test('steps that end during a dropout get their true boundaries', async () => {
  const events = [buildPodEvents({toS: 300}), buildDropout('single', 90.5, 240.5)];

  expect(describeLaps(await recordLaps(events, 300))).toEqual(COMPLETED_LAPS);
});

test('a workout continues after a kill', async () => {
  const events = [buildPodEvents({toS: 300}), buildKill(95.5, 140.5)];

  expect(describeLaps(await recordLaps(events, 300))).toEqual(COMPLETED_LAPS);
});

test('a 400 m step is timed within 0.2 s at a varying speed', async () => {
  const getDistanceM = timeS => 4.5 * timeS + 9 * Math.sin(timeS / 5);
  const getReading = timeS => ({totalDistanceM: 100 + getDistanceM(timeS)});
  let expectedS = 0;
  while (getDistanceM(expectedS) < 400) {
    expectedS += 0.001;
  }

  const [lap] = await recordLaps([buildPodEvents({fromS: -2.4, getReading})], 99);

  expect(Math.abs(lap.durationS - expectedS)).toBeLessThan(0.2);
});

test('Lap skips the current step', async () => {
  const laps = await recordLaps([buildPodEvents(), buildEvent(20, {type: 'lap'})], 40);

  expect(describeLaps(laps)).toEqual(['work 80 m 20.0 s', 'recovery 80 m 20.0 s']);
});

test('a double tap on Lap marks one lap', async () => {
  const taps = [20, 20.3].map(timeS => buildEvent(timeS, {type: 'lap'}));

  expect(describeLaps(await recordLaps([buildPodEvents(), taps], 50, null))).toEqual([
    'free 80 m 20.0 s',
    'free 120 m 30.0 s',
  ]);
});

test('a run without laps has no lap table', async () => {
  expect(await recordLaps([buildPodEvents()], 50, null)).toEqual([]);
});

test('the step shows what remains and whether the pace is in range', async () => {
  const workout = buildWorkout({fastestSPerKm: 220, slowestSPerKm: 240});
  const phone = await startScriptedRun([buildPodEvents()], {workout});

  await phone.playUntil(25);

  expect(phone.getActiveRun().figures.stepProgress).toMatchObject({
    remaining: 300,
    completedFraction: 0.25,
    paceStatus: 'tooSlow',
  });
});
