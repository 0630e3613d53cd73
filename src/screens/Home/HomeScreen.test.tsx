import {screen} from '@testing-library/react-native';
import {buildRun} from '../../../dev/testing/builders';
import {createRunnerCore} from '../../../dev/testing/createRunnerCore';
import {actAndFlush, pressControl, renderApp} from '../../../dev/testing/renderApp';
import {runsAdded} from '../../core/runs/runs.slice';

async function renderHome(sides = ['left', 'right']) {
  const core = await createRunnerCore(sides);
  await renderApp(core, 'Home');
  return {...core, getActiveRun: () => core.getState().recording.activeRun};
}

describe('summary', () => {
  test('the week counts runs since Monday', async () => {
    const {dispatch} = await renderHome();
    const runs = [
      buildRun({id: 'saturday', distanceM: 5000}),
      buildRun({id: 'monday', distanceM: 3400, startedAt: Date.UTC(2027, 0, 4)}),
      buildRun({id: 'sunday', distanceM: 9000, startedAt: Date.UTC(2027, 0, 3, 23, 59)}),
    ];

    await actAndFlush(() => dispatch(runsAdded(runs)));

    expect(screen.getByLabelText('This week, 8.4 of 20 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 runs this week')).toBeOnTheScreen();
  });

  test('the last run replaces the first-run card', async () => {
    const {dispatch} = await renderHome();
    expect(screen.getByText('Your first run goes here')).toBeOnTheScreen();

    await actAndFlush(() => dispatch(runsAdded([buildRun()])));

    expect(screen.getByLabelText('2.40 km')).toBeOnTheScreen();
    expect(screen.queryByText('Your first run goes here')).toBeNull();
  });
});

describe('readiness', () => {
  test('connected pods are ready', async () => {
    await renderHome();

    expect(screen.getByText('Ready to run')).toBeOnTheScreen();
  });

  test.each([
    ['Waiting for the left pod', ({simulator}) => simulator.setInRange('left', false)],
    ['Pod battery is low', ({simulator}) => simulator.setBattery('right', 9)],
    ['Bluetooth is off', ({services}) => services.bluetooth.setAdapterState('off')],
  ])('shows "%s"', async (text, causeState) => {
    const core = await renderHome();

    await actAndFlush(() => causeState(core));

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('is not used until the runner asks for it', async () => {
    const {services} = await renderHome();

    expect(services.location.isWatching()).toBe(false);
  });

  test('Find GPS waits for a fix', async () => {
    const {services} = await renderHome();

    await pressControl('Find GPS');
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();

    await actAndFlush(() => services.clock.advanceTime(3000));
    expect(screen.getByText('Ready to run, GPS found')).toBeOnTheScreen();
  });

  test.each([
    ['on another tab', () => pressControl('Profile', 'tab')],
    ['in another mode', () => pressControl('Indoor', 'radio')],
    ['in the background', ({appState}) => actAndFlush(() => appState.setForeground(false))],
  ])('is released %s', async (_name, leave) => {
    const {services} = await renderHome();
    await pressControl('Outdoor', 'radio');
    expect(services.location.isWatching()).toBe(true);

    await leave(services);

    expect(services.location.isWatching()).toBe(false);
  });
});

describe('Start', () => {
  test('opens Live Run in the chosen mode', async () => {
    await renderHome();
    await pressControl('Treadmill', 'radio');

    await pressControl('Start run');

    expect(screen.getByRole('heading', {name: 'Treadmill'})).toBeOnTheScreen();
  });

  test('leads to Device when no pod is paired', async () => {
    await renderHome([]);

    await pressControl('Start run');

    expect(screen.getByRole('tab', {name: 'Device'})).toBeSelected();
  });

  test('waits while no pod is connected', async () => {
    const {simulator, getActiveRun} = await renderHome(['single']);
    await actAndFlush(() => simulator.setInRange('left', false));

    await pressControl('Start run');

    expect(screen.getByRole('button', {name: 'Keep waiting'})).toBeOnTheScreen();
    expect(getActiveRun()).toBeNull();
  });

  test('offers to go ahead with one of two pods', async () => {
    const {simulator, getActiveRun} = await renderHome();
    await actAndFlush(() => simulator.setInRange('right', false));
    await pressControl('Start run');

    await pressControl('Start with one pod');

    expect(getActiveRun().phase).toBe('recording');
  });

  test('offers a pod-only outdoor run when location is refused', async () => {
    const {services, getActiveRun} = await renderHome();
    services.permissions.statuses.location = 'blocked';
    await pressControl('Start run');

    await pressControl('Start with pod only');

    expect(getActiveRun()).toMatchObject({mode: 'outdoor', isLocationUsed: false});
  });

  test('links to the Bluetooth settings when Bluetooth is off', async () => {
    const {services} = await renderHome();
    await actAndFlush(() => services.bluetooth.setAdapterState('off'));
    await pressControl('Start run');

    await pressControl('Open Settings');

    expect(services.permissions.openedSettings).toEqual(['bluetooth']);
  });

  test('says so when Settings does not open', async () => {
    const {services} = await renderHome();
    jest
      .spyOn(services.permissions, 'openBluetoothSettings')
      .mockRejectedValue(new Error('ENOENT'));
    await actAndFlush(() => services.bluetooth.setAdapterState('off'));

    await pressControl(/^Settings$/);

    expect(screen.getByText(/^Settings didn’t open/)).toBeOnTheScreen();
  });

  test('requests location once for a double tap', async () => {
    const {services} = await renderHome();
    const requestPermission = jest
      .spyOn(services.permissions, 'requestPermission')
      .mockReturnValue(new Promise(() => {}));

    await pressControl('Start run');
    await pressControl('Start run');

    expect(requestPermission.mock.calls).toEqual([['location']]);
  });

  test('records although the notification permission is refused', async () => {
    const {services, getActiveRun} = await renderHome();
    services.permissions.statuses.notifications = 'requestable';
    services.permissions.promptAnswer = 'blocked';

    await pressControl('Start run');

    expect(services.permissions.statuses.notifications).toBe('blocked');
    expect(getActiveRun().phase).toBe('recording');
  });
});
