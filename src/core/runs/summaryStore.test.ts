import {buildRun, buildSamples} from '../../../dev/testing/builders';
import {createTestCore} from '../../../dev/testing/createTestCore';

const SUMMARY_KEY = 'run/run-1/summary';

async function createCoreWithRun(overrides = {}) {
  const core = await createTestCore();
  const draft = buildRun({distanceM: 0, avgCadenceSpm: null, ...overrides});
  const samples = buildSamples(draft);
  await core.chunkStore.writeSamples(draft.id, samples);
  const run = await core.summaryStore.writeSummary(draft, samples);
  return {...core, run, readSamples: jest.spyOn(core.chunkStore, 'readSamples')};
}

it("fills in the row's figures from the scaled samples", async () => {
  const {run} = await createCoreWithRun({distanceScale: 1.125});

  expect(run).toMatchObject({
    distanceM: 2700,
    avgPaceSPerKm: expect.closeTo(222.22),
    avgCadenceSpm: 160,
    avgStrideM: 1.6875,
    bestEffortsS: [222.2, 357.6],
  });
});

it('reads no samples for a current summary or its figures', async () => {
  const {summaryStore, run, readSamples} = await createCoreWithRun();

  await summaryStore.readSummary(run);
  await summaryStore.readFigures([run]);

  expect(readSamples).not.toHaveBeenCalled();
});

it.each([
  ['corrupt', '{"version":1,"dist'],
  ['null', 'null'],
  ['of another version', '{"version":0,"distanceScale":1,"content":{}}'],
])('rebuilds a summary that is %s, once', async (_, text) => {
  const {summaryStore, storage, run, readSamples} = await createCoreWithRun();
  await storage.setMany({[SUMMARY_KEY]: text});

  await summaryStore.readSummary(run);
  const summary = await summaryStore.readSummary(run);

  expect(summary.distanceM).toBe(2400);
  expect(readSamples).toHaveBeenCalledTimes(1);
});

it("rebuilds the summary when the row's distanceScale differs", async () => {
  const {summaryStore, run} = await createCoreWithRun();

  const summary = await summaryStore.readSummary({...run, distanceScale: 1.1, distanceM: 2640});

  expect(summary.distanceM).toBeCloseTo(2640);
});

it('returns a rebuilt summary that cannot be stored', async () => {
  const {summaryStore, storage, services, run} = await createCoreWithRun();
  await storage.removeMany([SUMMARY_KEY]);
  jest.spyOn(services.storage, 'setMany').mockRejectedValue(new Error('Disk is full'));

  expect((await summaryStore.readSummary(run)).distanceM).toBe(2400);
});

it('keeps the distance, and shows a gap, after a chunk is lost', async () => {
  const {summaryStore, storage, run} = await createCoreWithRun();
  await storage.removeMany([SUMMARY_KEY, 'run/run-1/chunk/0']);

  const summary = await summaryStore.readSummary(run);

  expect(summary.splits.km.map(({distanceM}) => distanceM)).toEqual([1000, 1000, 400]);
  expect(summary.series.speedMps[0]).toBeNull();
});

it("scales the row's whole distance after a chunk is lost", async () => {
  const {summaryStore, storage, run} = await createCoreWithRun();
  await storage.removeMany(['run/run-1/chunk/1']);

  expect((await summaryStore.rescaleRun(run, 1.05)).distanceM).toBeCloseTo(2520);
});

it('restores the figures when a correction is undone', async () => {
  const {summaryStore, run} = await createCoreWithRun();
  const correctedRun = {...run, ...(await summaryStore.rescaleRun(run, 0.9))};

  expect({...correctedRun, ...(await summaryStore.rescaleRun(correctedRun, 1))}).toEqual(run);
});

it('builds no summary for a run that is not downloaded', async () => {
  const {summaryStore} = await createTestCore();
  const run = buildRun({isDownloaded: false});

  await expect(summaryStore.readSummary(run)).rejects.toThrow('not downloaded');
  expect(await summaryStore.readFigures([run])).toEqual([null]);
});

it('serves an uploaded summary on another phone before the samples arrive', async () => {
  const {summaryStore, run} = await createCoreWithRun();
  const otherStore = (await createTestCore()).summaryStore;
  const remoteRun = {...run, isDownloaded: false};

  await otherStore.writeSummaryText(remoteRun, await summaryStore.readSummaryText(run));

  expect(await otherStore.readSummary(remoteRun)).toEqual(await summaryStore.readSummary(run));
  expect(await otherStore.readFigures([remoteRun])).toEqual(await summaryStore.readFigures([run]));
});

it('removes everything that it stored for a run', async () => {
  const {summaryStore, chunkStore, storage, run} = await createCoreWithRun();

  await summaryStore.removeSummaries([run]);
  await chunkStore.removeChunks([run]);

  expect((await storage.getAllKeys()).filter(key => key.includes(run.id))).toEqual([]);
});
