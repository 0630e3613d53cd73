import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {buildRun} from '../../../dev/testing/builders';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {addSteadyRun} from '../../../dev/testing/openRunDetail';
import {actAndFlush, pressControl, renderApp} from '../../../dev/testing/renderApp';
import {signInTestUser} from '../../../dev/testing/signInTestUser';
import {runsAdded} from '../../core/runs/runs.slice';

const JANUARY_9 = Date.parse('2027-01-09T07:12Z');
const DAY_MS = 24 * 3600 * 1000;

function buildDailyRuns(runCount) {
  return Array.from({length: runCount}, (_, index) =>
    buildRun({id: `run-${index}`, startedAt: JANUARY_9 - index * DAY_MS}),
  );
}

async function openHistory(runs) {
  const core = await createTestCore();
  core.dispatch(runsAdded(runs));
  await renderApp(core, 'History');
  return core;
}

function pullToRefresh() {
  return actAndFlush(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
}

it('leads from the empty state to Start', async () => {
  await openHistory([]);
  expect(screen.getByText('No runs yet')).toBeOnTheScreen();

  await pressControl('Start a run');

  expect(screen.getByRole('button', {name: 'Start run'})).toBeOnTheScreen();
});

it('totals each month', async () => {
  await openHistory(buildDailyRuns(10));

  expect(screen.getAllByText(/runs? · /).map(text => text.props.children)).toEqual([
    '9 runs · 21.6 km',
    '1 run · 2.4 km',
  ]);
});

it.each([
  ['local', 'Local'],
  ['syncing', 'Syncing'],
  ['synced', 'Synced'],
  ['failed', 'Sync failed'],
])('lists a run with its figures and the sync state %s', async (syncState, label) => {
  await openHistory([buildRun({startedAt: JANUARY_9, syncState})]);

  const name = `Morning run, 2.40 km, Sat 9, 10:00, 4:10 /km, Treadmill, ${label}`;
  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

it('renders only the first rows of 2,000 runs', async () => {
  await openHistory(buildDailyRuns(2000));

  expect(screen.getAllByRole('button', {name: /^Morning run/})).toHaveLength(10);
});

it('prompts a guest to sign in on pull to refresh', async () => {
  await openHistory(buildDailyRuns(1));

  await pullToRefresh();

  expect(screen.getByText('Sign in to sync')).toBeOnTheScreen();
});

it('uploads a failed run on pull to refresh', async () => {
  const core = await createTestCore();
  await signInTestUser(core);
  await addSteadyRun(core, {row: {syncState: 'failed'}});
  await renderApp(core, 'History');

  await pullToRefresh();

  expect(screen.getByRole('button', {name: /, Synced$/})).toBeOnTheScreen();
});

it('says so when a pull to refresh finds the phone offline', async () => {
  const core = await createTestCore();
  await signInTestUser(core);
  core.services.network.setOnline(false);
  await renderApp(core, 'History');

  await pullToRefresh();

  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
});
