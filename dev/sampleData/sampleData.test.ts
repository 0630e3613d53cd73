import {selectVisibleRuns} from '../../src/core/runs/runs.selectors';
import {createTestCore, restartTestCore} from '../testing/createTestCore';
import {generateRun} from './generateRun';
import {createSampleData} from './sampleData';
import {SAMPLE_WORKOUT} from './trainingPlan';

const STEADY_RUN = {durationS: 600, speedMps: 4, isNoisy: false};

test('a sample run is listed with its distance after a restart', async () => {
  const core = await createTestCore();
  await createSampleData(core).addRun(STEADY_RUN);

  const restartedCore = await restartTestCore(core);

  expect(selectVisibleRuns(restartedCore.getState())).toMatchObject([{distanceM: 2400}]);
});

test('addManyRuns adds exactly runCount runs', async () => {
  const core = await createTestCore();

  await createSampleData(core).addManyRuns(11);

  expect(selectVisibleRuns(core.getState())).toHaveLength(11);
});

test('manual laps end with a partial lap at the end of the run', () => {
  const {run} = generateRun({...STEADY_RUN, lapDistanceM: 1000});

  expect(run.laps.map(lap => lap.endS)).toEqual([250, 500, 600]);
});

test('a workout has one lap per step', () => {
  const {run} = generateRun({workout: SAMPLE_WORKOUT});

  expect(run.laps).toHaveLength(14);
});

test('a gap keeps its distance and has no metrics', () => {
  const {samples} = generateRun({...STEADY_RUN, gaps: [{startS: 10, durationS: 5}]});

  expect([samples.distanceM[12], samples.pods[0].contactMs[12]]).toEqual([4, NaN]);
});

test('a long history has figures for every run', async () => {
  const core = await createTestCore();

  await createSampleData(core).addLongHistory(30);

  const figuresList = await core.summaryStore.readFigures(selectVisibleRuns(core.getState()));
  expect(figuresList.filter(figures => figures !== null)).toHaveLength(30);
});
