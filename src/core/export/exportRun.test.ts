import {buildRoutePoint, exportFile, storeRun, TWO_PODS} from '../../../dev/testing/exportTestRun';
import {exportRun, RunNotDownloadedError} from './export.thunks';

async function exportText(format, runOptions) {
  return Buffer.from((await exportFile(await storeRun(runOptions), format)).bytes).toString();
}

async function exportCsvRows(runOptions) {
  const lines = (await exportText('csv', runOptions)).trimEnd().split('\r\n');
  const [names, ...rows] = lines.map(line => line.split(','));
  return rows.map(cells => Object.fromEntries(names.map((name, index) => [name, cells[index]])));
}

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
