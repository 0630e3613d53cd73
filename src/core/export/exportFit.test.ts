import {Decoder, Stream} from '@garmin/fitsdk';
import {createSampleData} from '../../../dev/sampleData/sampleData';
import {SAMPLE_WORKOUT} from '../../../dev/sampleData/trainingPlan';
import {buildSamples} from '../../../dev/testing/builders';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {
  buildRoutePoint,
  exportFile,
  START_TIME_MS,
  storeRun,
  TWO_PODS,
} from '../../../dev/testing/exportTestRun';
import {listChunkKeys} from '../runs/chunkStore';
import {runsAdded} from '../runs/runs.slice';

const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

function decodeFit({bytes}) {
  expect(new Decoder(Stream.fromByteArray(bytes)).checkIntegrity()).toBe(true);
  const {messages, errors} = new Decoder(Stream.fromByteArray(bytes)).read();
  expect(errors).toEqual([]);
  return messages;
}

async function exportFit(runOptions) {
  return decodeFit(await exportFile(await storeRun(runOptions), 'fit'));
}

function getElapsedS(date) {
  return (date.getTime() - START_TIME_MS) / 1000;
}

test('the session holds the totals, with cadence per foot', async () => {
  const {sessionMesgs} = await exportFit({getGait: () => ({cadenceSpm: 171})});

  expect(sessionMesgs).toMatchObject([
    {
      sport: 'running',
      subSport: 'treadmill',
      startTime: new Date(START_TIME_MS),
      totalDistance: 2400,
      totalTimerTime: 600,
      avgSpeed: 4,
      avgCadence: 85,
      avgFractionalCadence: 0.5,
      avgStanceTime: 240,
      numLaps: 1,
    },
  ]);
});

test('a record holds the running dynamics of both feet combined', async () => {
  const getGait = (_timeS, side) => ({contactMs: side === 'left' ? 270 : 230});

  const {recordMesgs} = await exportFit({pods: TWO_PODS, getGait});

  expect(recordMesgs[10]).toEqual({
    timestamp: new Date(START_TIME_MS + 10_000),
    distance: 40,
    speed: 4,
    enhancedSpeed: 4,
    cadence: 80,
    fractionalCadence: 0,
    power: 300,
    stepLength: 1500,
    stanceTime: 250,
    stanceTimeBalance: 54,
    verticalOscillation: 90,
    verticalRatio: 6,
  });
});

test('a second without readings has only its time and distance', async () => {
  const {core, run} = await storeRun();
  const samples = buildSamples(run);
  Object.values(samples.pods[0]).forEach(column => column.fill(NaN, 5, 6));
  await core.chunkStore.writeSamples(run.id, samples);

  const {recordMesgs} = decodeFit(await exportFile({core, run}, 'fit'));

  expect(recordMesgs[5]).toEqual({timestamp: new Date(START_TIME_MS + 5000), distance: 20});
});

test('a pause stops the timer and delays the later records', async () => {
  const messages = await exportFit({pauses: [{atS: 100, durationS: 30}]});

  expect(
    messages.eventMesgs.map(({eventType, timestamp}) => [eventType, getElapsedS(timestamp)]),
  ).toEqual([
    ['start', 0],
    ['stopAll', 100],
    ['start', 130],
    ['stopAll', 630],
  ]);
  expect(messages.recordMesgs.slice(99, 101).map(item => getElapsedS(item.timestamp))).toEqual([
    99, 130,
  ]);
  expect(messages.sessionMesgs[0]).toMatchObject({totalTimerTime: 600, totalElapsedTime: 630});
});

test('a pause that Stop ended adds no elapsed time', async () => {
  const {sessionMesgs} = await exportFit({pauses: [{atS: 600, durationS: 30}]});

  expect(sessionMesgs[0].totalElapsedTime).toBe(600);
});

test('each lap has its own totals and pauses', async () => {
  const laps = [200.5, 600].map(endS => ({endS, step: null}));

  const {lapMesgs} = await exportFit({laps, pauses: [{atS: 400, durationS: 30}]});

  expect(lapMesgs).toMatchObject([
    {messageIndex: 0, totalDistance: 802, totalTimerTime: 200.5, totalElapsedTime: 200.5},
    {messageIndex: 1, totalDistance: 1598, totalTimerTime: 399.5, totalElapsedTime: 429.5},
  ]);
});

test('workout laps carry the intensity of their step', async () => {
  const core = await createTestCore();
  const run = await createSampleData(core).addRun({workout: SAMPLE_WORKOUT});

  const {lapMesgs} = decodeFit(await exportFile({core, run}, 'fit'));

  expect([...new Set(lapMesgs.map(({intensity}) => intensity))]).toEqual([
    'warmup',
    'active',
    'recovery',
    'cooldown',
  ]);
});

test('only the seconds with a fix have a position', async () => {
  const {recordMesgs} = await exportFit({mode: 'outdoor', route: [buildRoutePoint(301)]});

  expect(recordMesgs.filter(record => 'positionLat' in record)).toMatchObject([
    {
      distance: 1204,
      positionLat: Math.round(-33.5 * SEMICIRCLES_PER_DEGREE),
      positionLong: Math.round(151.25 * SEMICIRCLES_PER_DEGREE),
    },
  ]);
});

test('the treadmill correction scales distance, speed and step length', async () => {
  const {recordMesgs, sessionMesgs} = await exportFit({distanceScale: 1.1});

  expect(recordMesgs[100]).toMatchObject({distance: 440, speed: 4.4, stepLength: 1650});
  expect(sessionMesgs[0].totalDistance).toBe(2640);
});

test('the activity keeps the UTC offset of the run', async () => {
  const {core, run} = await storeRun();
  core.dispatch(runsAdded([{...run, utcOffsetMin: 330}]));

  const [activity] = decodeFit(await exportFile({core, run}, 'fit')).activityMesgs;

  const fitEpochS = 631_065_600;
  expect(activity.localTimestamp + fitEpochS - activity.timestamp / 1000).toBe(330 * 60);
});

test('a title over 254 bytes is cut between characters', async () => {
  const {sportMesgs} = await exportFit({title: '🏃'.repeat(80)});

  expect(sportMesgs[0].name).toBe('🏃'.repeat(63));
});

test('the records after a lost chunk include its distance', async () => {
  const {core, run} = await storeRun();
  await core.storage.removeMany(listChunkKeys(run).slice(0, 1));

  const {recordMesgs} = decodeFit(await exportFile({core, run}, 'fit'));

  expect(recordMesgs[0]).toMatchObject({
    timestamp: new Date(START_TIME_MS + 300_000),
    distance: 1200,
  });
});
