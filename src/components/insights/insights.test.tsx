import {screen} from '@testing-library/react-native';
import {buildRun, buildRunPod, buildSamples} from '../../../dev/testing/builders';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {pressControl, renderComponent} from '../../../dev/testing/renderApp';
import {storeTestRun} from '../../../dev/testing/storeTestRun';
import {buildRunSummary} from '../../domain/summary/buildRunSummary';
import {METRICS} from '../../domain/summary/summary';
import {BestEffortsCard} from './BestEffortsCard';
import {FatigueCard} from './FatigueCard';
import {MetricSheet} from './MetricSheet';
import {RunningFormCard} from './RunningFormCard';

const TWO_PODS = [buildRunPod('left'), buildRunPod('right')];

function summarizeRun(overrides = {}, getOverrides = undefined) {
  const run = buildRun(overrides);
  return buildRunSummary(run, buildSamples(run, getOverrides));
}

async function renderSheet(core, run, metric) {
  const summary = await core.summaryStore.readSummary(run);
  await renderComponent(
    core,
    <MetricSheet run={run} summary={summary} metric={metric} onClose={() => {}} />,
  );
}

describe('RunningFormCard', () => {
  it('selects the metric of a pressed tile', async () => {
    const onSelectMetric = jest.fn();
    await renderComponent(
      await createTestCore(),
      <RunningFormCard summary={summarizeRun()} onSelectMetric={onSelectMetric} />,
    );

    await pressControl('Contact time, 240 ms, Shorter than most');

    expect(onSelectMetric).toHaveBeenCalledWith('contactMs');
  });

  it('does not rate an average that walking raised', async () => {
    const summary = summarizeRun({durationS: 600}, timeS =>
      timeS >= 300 ? {speedMps: 1.4, cadenceSpm: 110, contactMs: 700} : {},
    );

    await renderComponent(await createTestCore(), <RunningFormCard summary={summary} />);

    expect(screen.getByLabelText('Contact time, 470 ms')).toBeOnTheScreen();
  });

  it('renders nothing without advanced metrics', async () => {
    const summary = summarizeRun({}, () => ({speedMps: 0}));

    await renderComponent(await createTestCore(), <RunningFormCard summary={summary} />);

    expect(screen.queryByText('Running form')).toBeNull();
  });
});

describe('FatigueCard', () => {
  it.each([
    [
      'what changed',
      {durationS: 1800},
      timeS => (timeS > 1000 ? {contactMs: 252, cadenceSpm: 156} : {}),
      'Late in the run, at the same pace, your contact time was 5.0% longer and your cadence was 2.5% lower.',
    ],
    [
      'toward which foot the balance moved',
      {durationS: 1800, pods: TWO_PODS},
      (timeS, side) => (timeS > 1000 ? {contactMs: side === 'left' ? 228 : 252} : {}),
      'Late in the run, at the same pace, your contact balance moved 2.5 points to the right.',
    ],
    [
      'that form held',
      {durationS: 1800},
      undefined,
      'Your form held. At the same pace, your contact time, cadence and leg stiffness stayed steady from early to late in the run.',
    ],
    ['that the run is too short', {durationS: 600}, undefined, /too little steady running/],
  ])('says %s', async (_, overrides, getOverrides, expectedText) => {
    const summary = summarizeRun(overrides, getOverrides);

    await renderComponent(await createTestCore(), <FatigueCard summary={summary} />);

    expect(screen.getByText(expectedText)).toBeTruthy();
  });
});

describe('BestEffortsCard', () => {
  it('shows the record beside an effort that did not set one', async () => {
    const core = await createTestCore();
    await storeTestRun(core, {daysAgo: 1}, () => ({speedMps: 5}));
    const run = await storeTestRun(core, {durationS: 300});

    await renderComponent(core, <BestEffortsCard run={run} />);

    expect(screen.getByText('4:10 /km · best 3:20')).toBeTruthy();
    expect(screen.queryByText('Record')).toBeNull();
  });
});

describe('MetricSheet', () => {
  it.each(METRICS)('explains %s with no missing text', async metric => {
    const core = await createTestCore();

    await renderSheet(core, await storeTestRun(core, {durationS: 60, pods: TWO_PODS}), metric);

    expect(screen.getByRole('heading', {name: 'This run'})).toBeTruthy();
    expect(screen.queryByText(/metrics\./)).toBeNull();
  });

  it('compares with earlier runs at the same pace only', async () => {
    const core = await createTestCore();
    await storeTestRun(core, {daysAgo: 0}, () => ({contactMs: 300}));
    await storeTestRun(core, {daysAgo: 2}, () => ({contactMs: 300, speedMps: 3}));
    for (const daysAgo of [3, 4, 5]) {
      await storeTestRun(core, {daysAgo}, () => ({contactMs: 243 + daysAgo}));
    }

    await renderSheet(core, await storeTestRun(core, {daysAgo: 1}), 'contactMs');

    expect(screen.getByLabelText('Your usual, 247 ms')).toBeTruthy();
    expect(screen.getByLabelText('Difference, -7 ms')).toBeTruthy();
  });

  it('says how many runs a usual value needs', async () => {
    const core = await createTestCore();

    await renderSheet(core, await storeTestRun(core), 'contactMs');

    expect(screen.getByText(/Once you have 3 earlier runs/)).toBeTruthy();
  });

  it('shows no band for a metric without a published reference', async () => {
    const core = await createTestCore();

    await renderSheet(core, await storeTestRun(core), 'stiffnessKnM');

    expect(screen.queryByText(/Source:/)).toBeNull();
  });
});
