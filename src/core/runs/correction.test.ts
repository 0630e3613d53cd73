import {buildRun, buildSamples} from '../../../dev/testing/builders';
import {createTestCore, restartTestCore} from '../../../dev/testing/createTestCore';
import {settingsChanged} from '../settings/settings.slice';
import {correctRun, getDistanceScale, undoCorrection} from './correction';
import {selectVisibleRun} from './runs.selectors';
import {runsAdded} from './runs.slice';

function getRun(core) {
  return selectVisibleRun(core.getState(), 'run-1');
}

async function createCorrectedCore({shouldRemember = false} = {}) {
  const core = await createTestCore();
  await core.chunkStore.writeSamples('run-1', buildSamples(buildRun()));
  core.dispatch(runsAdded([buildRun()]));
  await core.dispatch(correctRun(getRun(core), 1.1, {shouldRemember}));
  return core;
}

describe('getDistanceScale', () => {
  it.each([
    [2040, 0.85],
    [2760, 1.15],
    [2039, null],
    [2761, null],
    [NaN, null],
  ])('maps %d m on the treadmill for 2400 m from the pod to %p', (distanceM, expected) => {
    expect(getDistanceScale(buildRun(), distanceM)).toBe(expected);
  });

  it('compares a second correction with the pod distance', () => {
    expect(getDistanceScale(buildRun({distanceM: 2640, distanceScale: 1.1}), 2160)).toBe(0.9);
  });
});

it('scales the distance, pace and stride, and keeps the cadence', async () => {
  expect(getRun(await createCorrectedCore())).toMatchObject({
    distanceM: expect.closeTo(2640),
    avgPaceSPerKm: expect.closeTo(227.27),
    avgStrideM: expect.closeTo(1.65),
    avgCadenceSpm: 160,
  });
});

it('keeps a correction across a crash', async () => {
  const core = await restartTestCore(await createCorrectedCore());

  expect(getRun(core).distanceScale).toBe(1.1);
});

it('restores the pod figures on undo', async () => {
  const core = await createCorrectedCore();

  await core.dispatch(undoCorrection(getRun(core)));

  expect(getRun(core)).toMatchObject({distanceScale: 1, distanceM: expect.closeTo(2400, 6)});
});

it.each([
  [true, 1.1],
  [false, 1],
])('with shouldRemember %p sets the scale of later runs to %d', async (shouldRemember, scale) => {
  const core = await createCorrectedCore({shouldRemember});

  expect(core.getState().settings.treadmillScale).toBe(scale);
});

it('forgets a remembered correction when it is undone', async () => {
  const core = await createCorrectedCore({shouldRemember: true});

  await core.dispatch(undoCorrection(getRun(core)));

  expect(core.getState().settings.treadmillScale).toBe(1);
});

it('keeps the scale remembered from another run on undo', async () => {
  const core = await createCorrectedCore();
  core.dispatch(settingsChanged({treadmillScale: 0.97}));

  await core.dispatch(undoCorrection(getRun(core)));

  expect(core.getState().settings.treadmillScale).toBe(0.97);
});
