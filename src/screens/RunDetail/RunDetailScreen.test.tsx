import {screen} from '@testing-library/react-native';
import {SAMPLE_WORKOUT} from '../../../dev/sampleData/trainingPlan';
import {createFakeCloud, createFakeSyncApi} from '../../../dev/standIns/fakeSyncApi';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {addSteadyRun, openRunDetail} from '../../../dev/testing/openRunDetail';
import {actAndFlush, pressControl, renderApp} from '../../../dev/testing/renderApp';
import {signInTestUser} from '../../../dev/testing/signInTestUser';
import {profileEdited} from '../../core/profile/profile.slice';
import {runsAdded} from '../../core/runs/runs.slice';
import {deleteRun} from '../../core/runs/runs.thunks';

function queryHeading(name) {
  return screen.queryByRole('heading', {name});
}

function listLabels(pattern) {
  return screen.queryAllByLabelText(pattern).map(element => element.props['aria-label']);
}

describe('content', () => {
  it('has a chart for each of the five metrics', async () => {
    await openRunDetail();

    expect(listLabels(/ over time, /).map(label => label.split(' over')[0])).toEqual([
      'Pace',
      'Cadence',
      'Stride',
      'Contact time',
      'Vertical oscillation',
    ]);
  });

  it('shows no card that an RSC pod has no data for', async () => {
    await openRunDetail({sides: ['single'], profile: 'rsc'});

    const headings = ['Contact time', 'Vertical oscillation', 'Running form', 'Balance', 'Route'];
    expect(headings.filter(queryHeading)).toEqual([]);
  });

  it('shows the route of an outdoor run', async () => {
    await openRunDetail({mode: 'outdoor'});

    expect(queryHeading('Route')).toBeOnTheScreen();
  });

  it('has left and right bars for all twelve balance metrics', async () => {
    await openRunDetail();

    expect(screen.getAllByRole('button', {name: /, L [\d.]+%, .+, R [\d.]+%/})).toHaveLength(12);
  });

  it('ends the splits with the partial one', async () => {
    await openRunDetail();

    expect(listLabels(/^(km \d|Last )/).map(label => label.split(', ', 2))).toEqual([
      ['km 1', '4:10 /km'],
      ['km 2', '4:10 /km'],
      ['Last 0.40 km', '4:10 /km'],
    ]);
  });

  it('splits by mile when miles are chosen', async () => {
    const {core} = await openRunDetail();

    await actAndFlush(() => core.dispatch(profileEdited({changes: {units: 'mi'}, wallTimeMs: 1})));

    expect(screen.getByLabelText(/^mi 1, 6:42 \/mi/)).toBeOnTheScreen();
  });

  it('draws only the first ten splits of a long run', async () => {
    await openRunDetail({durationS: 5000});

    expect(listLabels(/^km \d/)).toHaveLength(10);
  });

  it('opens the remaining splits in a sheet', async () => {
    await openRunDetail({durationS: 5000});

    await pressControl('Show all 20 splits');

    expect(await screen.findByLabelText(/^km 20,/)).toBeOnTheScreen();
  });

  it('lists the time, distance, pace and form of a lap', async () => {
    await openRunDetail({lapDistanceM: 800, contactLeftPct: 52});

    expect(listLabels(/^Lap 2/)).toEqual([
      expect.stringMatching(
        /^Lap 2, 3:20, 800 m, 4:10 \/km, \d+ spm · \d+ ms · L 52.0% \/ R 48.0%$/,
      ),
    ]);
  });

  it('compares the repetitions of a workout with their target', async () => {
    await openRunDetail({workout: SAMPLE_WORKOUT});

    expect(screen.getByText('6 of 6 in target')).toBeOnTheScreen();
  });

  it('reads no samples', async () => {
    const core = await createTestCore();
    const {id: runId} = await addSteadyRun(core);
    const readRows = jest.spyOn(core.services.storage, 'getMany');

    await renderApp(core, 'RunDetail', {runId});

    expect(readRows.mock.calls.flat(2).filter(key => key.includes('/chunk/'))).toEqual([]);
  });
});

describe('states', () => {
  async function openUnreadableRun() {
    const core = await createTestCore();
    const {id: runId} = await addSteadyRun(core);
    core.services.storage.faults.areReadsFailing = true;
    await renderApp(core, 'RunDetail', {runId});
    return core;
  }

  /** Opens, on an offline second phone, a run of which only the row is stored there. */
  async function openCloudRunOffline() {
    const cloud = createFakeCloud();
    const firstPhone = await createTestCore({syncApi: createFakeSyncApi(cloud)});
    await signInTestUser(firstPhone);
    const run = await addSteadyRun(firstPhone);
    await firstPhone.syncEngine.syncNow();
    const core = await createTestCore({syncApi: createFakeSyncApi(cloud)});
    core.services.network.setOnline(false);
    await signInTestUser(core);
    core.dispatch(runsAdded([{...run, syncState: 'synced', isDownloaded: false}]));
    await renderApp(core, 'RunDetail', {runId: run.id});
    return core;
  }

  it('says when the summary cannot be read', async () => {
    await openUnreadableRun();

    expect(queryHeading('Can’t open this run’s details')).toBeOnTheScreen();
  });

  it('reads the summary again on retry', async () => {
    const core = await openUnreadableRun();
    core.services.storage.faults.areReadsFailing = false;

    await pressControl('Try again');

    expect(queryHeading('Splits')).toBeOnTheScreen();
  });

  it('says that a run is not downloaded while offline', async () => {
    await openCloudRunOffline();

    expect(queryHeading('Not on this phone yet')).toBeOnTheScreen();
  });

  it('downloads the open run when the network returns', async () => {
    const core = await openCloudRunOffline();

    await actAndFlush(() => core.services.network.setOnline(true));

    expect(await screen.findByRole('heading', {name: 'Splits'})).toBeOnTheScreen();
  });

  it('says when the run was deleted while it was open', async () => {
    const {core, runId} = await openRunDetail();

    await actAndFlush(() => core.dispatch(deleteRun(runId)));

    expect(queryHeading('This run was deleted')).toBeOnTheScreen();
  });

  it('uploads a failed run on retry', async () => {
    const core = await createTestCore();
    await signInTestUser(core);
    const {id: runId} = await addSteadyRun(core, {row: {syncState: 'failed'}});
    await renderApp(core, 'RunDetail', {runId});

    await pressControl('Retry sync');

    expect(core.getState().runs.entities[runId].syncState).toBe('synced');
  });
});

it('keeps the run when the delete is cancelled', async () => {
  const {getRun} = await openRunDetail();
  await pressControl('More actions');
  await pressControl('Delete run');

  await pressControl('Cancel');

  expect(getRun().deleted).toBe(false);
});
