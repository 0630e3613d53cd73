import {Decoder, Stream} from '@garmin/fitsdk';
import {createSampleData} from '../../../dev/sampleData/sampleData';
import {SAMPLE_WORKOUT} from '../../../dev/sampleData/trainingPlan';
import {buildRun, buildRunPod, buildSamples} from '../../../dev/testing/builders';
import {buildTaskControl} from '../../../dev/testing/buildTaskControl';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {runsAdded} from '../runs/runs.slice';
import {exportRun, RunNotDownloadedError} from './export.thunks';

const START_TIME_MS = Date.UTC(2027, 0, 9, 7, 0);
const TWO_PODS = [buildRunPod('left'), buildRunPod('right')];
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

function buildRoutePoint(tS, isSegmentStart = false) {
  return {tS, lat: -33.5, lon: 151.25, accuracyM: 5, isSegmentStart};
}

/** Stores a 600 s run at 4 m/s, 160 spm and 240 ms of contact. */
async function storeRun({route = [], getGait, ...runOverrides} = {}) {
  const core = await createTestCore();
  const row = buildRun(runOverrides);
  const samples = {...buildSamples(row, getGait), route};
  const run = await createSampleData(core).importRun(row, samples, {startedAt: START_TIME_MS});
  return {core, run};
}

async function exportFile({core, run}, format) {
  const {uri} = await core.dispatch(exportRun(run.id, format, buildTaskControl()));
  return core.services.media.files.readFile(uri);
}

async function exportText(format, runOptions) {
  return Buffer.from((await exportFile(await storeRun(runOptions), format)).bytes).toString();
}

async function exportCsvRows(runOptions) {
  const lines = (await exportText('csv', runOptions)).trimEnd().split('\r\n');
  const [names, ...rows] = lines.map(line => line.split(','));
  return rows.map(cells => Object.fromEntries(names.map((name, index) => [name, cells[index]])));
}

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

describe('FIT', () => {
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
});

describe('GPX', () => {
  test('a pause starts a new segment at its true time', async () => {
    const route = [buildRoutePoint(0, true), buildRoutePoint(400, true)];

    const gpx = await exportText('gpx', {route, pauses: [{atS: 400, durationS: 60}]});

    const cadence =
      '<extensions><gpxtpx:TrackPointExtension><gpxtpx:cad>80</gpxtpx:cad></gpxtpx:TrackPointExtension></extensions>';
    expect(gpx.slice(gpx.indexOf('<trkseg>')).split('\n')).toEqual([
      '<trkseg>',
      `<trkpt lat="-33.5000000" lon="151.2500000"><time>2027-01-09T07:00:00Z</time>${cadence}</trkpt>`,
      '</trkseg>',
      '<trkseg>',
      `<trkpt lat="-33.5000000" lon="151.2500000"><time>2027-01-09T07:07:40Z</time>${cadence}</trkpt>`,
      '</trkseg>',
      '</trk>',
      '</gpx>',
      '',
    ]);
  });

  test('the title and notes stay text', async () => {
    const gpx = await exportText('gpx', {title: '</name> & 走る 🏃', notes: 'a\u0000]]>\ud83c'});

    expect(gpx).toContain('<name>&lt;/name&gt; &amp; 走る 🏃</name>\n<desc>a]]&gt;</desc>');
  });
});

describe('CSV', () => {
  test('has a row for each second of each foot', async () => {
    const rows = await exportCsvRows({pods: TWO_PODS});

    expect(rows.map(row => `${row['run time (s)']} ${row.foot}`)).toEqual(
      Array.from({length: 600}, (_, timeS) => [`${timeS} left`, `${timeS} right`]).flat(),
    );
  });

  test('names each column with its unit, and leaves a missing value empty', async () => {
    const getGait = () => ({pitchDeg: -1.3, rollDeg: null});

    const [row] = await exportCsvRows({getGait, route: [buildRoutePoint(0)]});

    expect(row).toEqual({
      'timestamp (UTC)': '2027-01-09T07:00:00Z',
      'run time (s)': '0',
      foot: 'single',
      'distance (m)': '4',
      'speed (m/s)': '4',
      'cadence (steps/min)': '160',
      'stride (m)': '1.5',
      'contact time (ms)': '240',
      'flight time (ms)': '135',
      'vertical oscillation (cm)': '9',
      'foot pitch (deg)': '-1.3',
      'foot roll (deg)': '',
      'leg stiffness (kN/m)': '11',
      'speed loss (m/s)': '0.25',
      'vertical power (W)': '70',
      'horizontal power (W)': '210',
      'lateral power (W)': '20',
      'vertical impact (g)': '8',
      'horizontal impact (g)': '4',
      'lateral impact (g)': '1',
      'latitude (deg)': '-33.5000000',
      'longitude (deg)': '151.2500000',
    });
  });

  test('the last row reflects the pauses and the treadmill correction', async () => {
    const rows = await exportCsvRows({distanceScale: 1.1, pauses: [{atS: 10, durationS: 60}]});

    expect(rows.at(-1)).toMatchObject({
      'timestamp (UTC)': '2027-01-09T07:10:59Z',
      'distance (m)': '2640',
      'speed (m/s)': '4.4',
      'stride (m)': '1.65',
    });
  });
});

test.each([
  ['Morning run', '2027-01-09 0700 Morning run.csv'],
  ['../../5 × 1 km: "hard"?\n', '2027-01-09 0700 .. .. 5 × 1 km hard.csv'],
  ['朝のラン 🏃', '2027-01-09 0700 朝のラン 🏃.csv'],
  ['🏃'.repeat(80), `2027-01-09 0700 ${'🏃'.repeat(50)}.csv`],
  ['\ud83c\u202e...', '2027-01-09 0700.csv'],
])('the title %j gives the file name %j', async (title, expectedFileName) => {
  const {fileName} = await exportFile(await storeRun({title}), 'csv');

  expect(fileName).toBe(expectedFileName);
});

test('a run that cannot be downloaded is refused', async () => {
  const storedRun = await storeRun({isDownloaded: false});

  await expect(exportFile(storedRun, 'csv')).rejects.toThrow(RunNotDownloadedError);
});

test('a cancelled export leaves no file', async () => {
  const {core, run} = await storeRun();
  const controller = new AbortController();
  const control = {signal: controller.signal, onProgress: () => controller.abort()};

  await expect(core.dispatch(exportRun(run.id, 'csv', control))).rejects.toThrow('cancelled');

  expect(core.services.media.files.listFileNames()).toEqual([]);
});

test('an export on a full disk leaves no file', async () => {
  const storedRun = await storeRun();
  storedRun.core.services.media.files.isDiskFull = true;

  await expect(exportFile(storedRun, 'csv')).rejects.toThrow('ENOSPC');

  expect(storedRun.core.services.media.files.listFileNames()).toEqual([]);
});

test('an export removes the files that were shared an hour ago', async () => {
  const storedRun = await storeRun();
  await exportFile(storedRun, 'csv');
  await storedRun.core.services.clock.advanceTime(3_600_000);

  const {fileName} = await exportFile(storedRun, 'fit');

  expect(storedRun.core.services.media.files.listFileNames()).toEqual([fileName]);
});
