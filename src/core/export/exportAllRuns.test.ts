import {Decoder, Stream} from '@garmin/fitsdk';
import {unzipSync} from 'fflate';
import {createSampleData} from '../../../dev/sampleData/sampleData';
import {buildTaskControl} from '../../../dev/testing/buildTaskControl';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {signInTestUser} from '../../../dev/testing/signInTestUser';
import {runEdited} from '../runs/runs.slice';
import {exportAllRuns} from './export.thunks';

const SHORT_RUN = {durationS: 400, speedMps: 4, isNoisy: false, startedAt: Date.UTC(2027, 0, 8, 7)};

async function createCoreWithRuns(optionsList) {
  const core = await createTestCore();
  await createSampleData(core).addRuns(optionsList.map(options => ({...SHORT_RUN, ...options})));
  return core;
}

async function exportArchive(core, format = 'fit', onProgress = () => {}) {
  const control = {...buildTaskControl(), onProgress};
  const {uri, missingRunCount} = await core.dispatch(exportAllRuns(format, control));
  const entries = unzipSync(core.services.media.files.readFile(uri).bytes);
  return {entries, missingRunCount, indexText: Buffer.from(entries['runs.csv']).toString()};
}

test('the archive has a file for each run, and numbers equal names', async () => {
  const core = await createCoreWithRuns([{title: 'Läufchen'}, {title: 'Läufchen'}]);

  const {entries} = await exportArchive(core, 'csv');

  expect(Object.keys(entries)).toEqual([
    '2027-01-08 0700 Läufchen.csv',
    '2027-01-08 0700 Läufchen (2).csv',
    'runs.csv',
  ]);
});

test('an archived FIT file is intact', async () => {
  const core = await createCoreWithRuns([{title: 'Long', durationS: 3000}]);

  const {entries} = await exportArchive(core);

  const stream = Stream.fromByteArray(entries['2027-01-08 0700 Long.fit']);
  expect(new Decoder(stream).checkIntegrity()).toBe(true);
});

test('deleted runs and those of another account are left out', async () => {
  const core = await createCoreWithRuns([{row: {deleted: true}}, {row: {userId: 'other-user'}}]);

  expect(Object.keys((await exportArchive(core)).entries)).toEqual(['runs.csv']);
});

test('a run that is deleted during the export is neither listed nor missing', async () => {
  const core = await createCoreWithRuns([{}]);
  const oldRun = await createSampleData(core).addRun({...SHORT_RUN, title: 'Old', startedAt: 1});
  const deletion = runEdited({id: oldRun.id, changes: {deleted: true}, wallTimeMs: Date.now()});

  const {missingRunCount, indexText} = await exportArchive(core, 'fit', () =>
    core.dispatch(deletion),
  );

  expect(missingRunCount).toBe(0);
  expect(indexText).not.toContain('Old');
});

test('a title and notes stay text in a spreadsheet', async () => {
  const core = await createCoreWithRuns([{title: '=SUM(A1)', notes: 'Said "go",\nwent'}]);

  const {indexText} = await exportArchive(core);

  expect(indexText).toContain(`,"'=SUM(A1)","Said ""go"",\nwent",outdoor,400,1600,250,`);
});

test('a run that cannot be downloaded is counted and listed as missing', async () => {
  const core = await createCoreWithRuns([{row: {isDownloaded: false}}]);

  const {entries, missingRunCount, indexText} = await exportArchive(core);

  expect(missingRunCount).toBe(1);
  expect(Object.keys(entries)).toEqual(['runs.csv']);
  expect(indexText).toContain('"missing: not downloaded to this phone"');
});

test('a run that is only in the cloud is downloaded into the archive', async () => {
  const firstPhone = await createTestCore();
  await signInTestUser(firstPhone);
  await createSampleData(firstPhone).addRun({...SHORT_RUN, title: 'Cloud'});
  await firstPhone.syncEngine.syncNow();
  const {syncApi} = firstPhone.services;
  const readChunks = jest.spyOn(syncApi, 'readChunks').mockRejectedValue(new Error('Unavailable'));
  const secondPhone = await createTestCore({syncApi});
  await signInTestUser(secondPhone);
  await secondPhone.syncEngine.syncNow();
  readChunks.mockRestore();

  const {entries} = await exportArchive(secondPhone);

  expect(Object.keys(entries)).toEqual(['2027-01-08 0700 Cloud.fit', 'runs.csv']);
});

test('progress follows the run time that is written', async () => {
  const core = await createCoreWithRuns([{durationS: 600}, {durationS: 600}]);
  const fractions = [];

  await core.dispatch(
    exportAllRuns('fit', {...buildTaskControl(), onProgress: value => fractions.push(value)}),
  );

  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

test('a cancelled archive leaves no file', async () => {
  const core = await createCoreWithRuns([{}, {}]);
  const controller = new AbortController();
  const control = {signal: controller.signal, onProgress: () => controller.abort()};

  await expect(core.dispatch(exportAllRuns('fit', control))).rejects.toThrow('cancelled');

  expect(core.services.media.files.listFileNames()).toEqual([]);
});
