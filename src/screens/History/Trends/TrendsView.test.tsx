import {fireEvent, screen, within} from '@testing-library/react-native';
import {buildRun} from '../../../../dev/testing/builders';
import {createTestCore} from '../../../../dev/testing/createTestCore';
import {actAndFlush, pressControl, renderComponent} from '../../../../dev/testing/renderApp';
import {storeTestRun} from '../../../../dev/testing/storeTestRun';
import {editProfile} from '../../../core/profile/profile.thunks';
import {runsAdded} from '../../../core/runs/runs.slice';
import {editRun} from '../../../core/runs/runs.thunks';
import {TrendsView} from './TrendsView';

/** A 2.4 km run in this week and each of the two before, with cadence rising by 2 spm a week. */
async function createCoreWithRuns() {
  const core = await createTestCore();
  core.services.clock.getWallTimeMs = () => Date.parse('2027-01-13T12:00Z');
  core.services.clock.getUtcOffsetMin = () => 0;
  for (const weekCount of [0, 1, 2]) {
    await storeTestRun(core, {daysAgo: 7 * weekCount}, () => ({cadenceSpm: 164 - 2 * weekCount}));
  }
  return core;
}

function getChart(name) {
  return screen.getByRole('adjustable', {name});
}

function expectReadout(chartName, text) {
  expect(getChart(chartName)).toHaveAccessibilityValue({text});
}

it('says how many more runs it needs', async () => {
  const core = await createTestCore();
  await storeTestRun(core);

  await renderComponent(core, <TrendsView />);

  expect(screen.getByText(/^2 more runs/)).toBeTruthy();
});

it('averages distance over the weeks since the first run, in miles', async () => {
  const core = await createCoreWithRuns();
  await core.dispatch(editProfile({units: 'mi'}));

  await renderComponent(core, <TrendsView />);

  expect(screen.getByLabelText('Total, 4.5 mi')).toBeTruthy();
  expect(screen.getByLabelText('Per week, 1.5 mi')).toBeTruthy();
});

it('totals distance by month', async () => {
  await renderComponent(await createCoreWithRuns(), <TrendsView />);

  await pressControl('Monthly', 'radio');

  expectReadout('Distance', 'January 2027, 4.8 km, 2 runs · 20:00');
});

it('does not read the figures again after a title changes', async () => {
  const core = await createCoreWithRuns();
  await renderComponent(core, <TrendsView />);
  const readFigures = jest.spyOn(core.summaryStore, 'readFigures');

  await actAndFlush(() => core.dispatch(editRun(core.getState().runs.ids[0], {title: 'Edited'})));

  expect(readFigures).not.toHaveBeenCalled();
});

it('shows how a metric changed at the main pace', async () => {
  await renderComponent(await createCoreWithRuns(), <TrendsView />);

  expectReadout('Cadence', '11 Jan – 17 Jan, 164 spm, +4 spm since 28 Dec');
});

it('steps to an earlier week for a screen reader', async () => {
  await renderComponent(await createCoreWithRuns(), <TrendsView />);

  fireEvent(getChart('Cadence'), 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}});

  expectReadout('Cadence', '4 Jan – 10 Jan, 162 spm, +2 spm since 28 Dec');
});

it('selects the week under a tap', async () => {
  await renderComponent(await createCoreWithRuns(), <TrendsView />);
  const touchArea = within(getChart('Distance')).getByTestId('bucket-touch-area');
  fireEvent(touchArea, 'layout', {nativeEvent: {layout: {width: 240, height: 150}}});

  fireEvent(touchArea, 'responderRelease', {nativeEvent: {locationX: 25}});

  expectReadout('Distance', '2 Nov – 8 Nov, 0.0 km, 0 runs');
});

it('leads from a period without runs to the earlier ones', async () => {
  const core = await createTestCore();
  for (const daysAgo of [100, 101, 102]) {
    await storeTestRun(core, {daysAgo});
  }
  await renderComponent(core, <TrendsView />);

  await pressControl('Show earlier runs');

  expect(screen.getByLabelText('Total, 7.2 km')).toBeTruthy();
});

it('shows another pace band', async () => {
  const core = await createCoreWithRuns();
  await storeTestRun(core, {daysAgo: 1}, () => ({speedMps: 3, cadenceSpm: 150}));
  await renderComponent(core, <TrendsView />);

  await pressControl('Slower pace');

  expect(screen.getByText('5:20–5:40 /km')).toBeTruthy();
  expectReadout('Cadence', '11 Jan – 17 Jan, 150 spm');
});

it('keeps the chosen metric when the period changes', async () => {
  const core = await createCoreWithRuns();
  await storeTestRun(core, {daysAgo: 100});
  await renderComponent(core, <TrendsView />);
  await pressControl('Contact time', 'radio');

  await pressControl('Earlier period');

  expectReadout('Contact time', '5 Oct – 11 Oct, 240 ms');
});

it("reads the figures of the period's runs only, and no samples", async () => {
  const core = await createCoreWithRuns();
  await storeTestRun(core, {daysAgo: 100});
  const getMany = jest.spyOn(core.services.storage, 'getMany');

  await renderComponent(core, <TrendsView />);

  expect(getMany.mock.calls).toEqual([[Array(3).fill(expect.stringMatching(/figures$/))]]);
});

it('says that a run is still in the cloud', async () => {
  const core = await createCoreWithRuns();
  await renderComponent(core, <TrendsView />);
  const startedAt = core.services.clock.getWallTimeMs();

  await actAndFlush(() => core.dispatch(runsAdded([buildRun({startedAt, isDownloaded: false})])));

  expect(screen.getByText(/^1 run is still in the cloud/)).toBeTruthy();
});

it('recovers from a failed read', async () => {
  const core = await createCoreWithRuns();
  jest.spyOn(core.services.storage, 'getMany').mockRejectedValueOnce(new Error('Read failed'));
  await renderComponent(core, <TrendsView />);

  await pressControl('Try again');

  expect(screen.getByText('Form at the same pace')).toBeTruthy();
});
