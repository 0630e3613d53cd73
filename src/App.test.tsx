import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {createRunnerCore} from '../dev/testing/createRunnerCore';
import {
  createTestCore,
  createTestServices,
  launchTestCore,
  restartTestCore,
} from '../dev/testing/createTestCore';
import {actAndFlush, pressControl, renderComponent} from '../dev/testing/renderApp';
import {App} from './App';
import {createCore} from './core/createCore';
import {editProfile} from './core/profile/profile.thunks';
import {settingsChanged} from './core/settings/settings.slice';
import {ErrorBoundary} from './screens/Launch/ErrorBoundary';

async function renderCore(core) {
  render(<App core={core} />);
  await actAndFlush();
  return core;
}

describe('launch', () => {
  test('shows progress until stored state is read', async () => {
    await renderCore(createCore(createTestServices()));

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('leads a guest from Welcome to Home', async () => {
    await renderCore(await createTestCore());

    await pressControl('Continue as guest');

    expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
  });

  test('skips Welcome once it has been seen', async () => {
    const core = await createTestCore();
    core.dispatch(settingsChanged({hasSeenWelcome: true}));
    await core.saveState();

    await renderCore(await restartTestCore(core));

    expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
  });

  test('can be repeated after a failed read', async () => {
    const services = createTestServices();
    services.storage.faults.areReadsFailing = true;
    await renderCore(await launchTestCore(services));
    services.storage.faults.areReadsFailing = false;

    await pressControl('Try again');

    expect(await screen.findByText('Every step, measured.')).toBeOnTheScreen();
  });

  test('sets unreadable state aside only after a confirmation', async () => {
    const services = createTestServices();
    services.storage.rows.set('state/runs', 'corrupt');
    await renderCore(await launchTestCore(services));
    await pressControl('Continue without it');
    expect(services.storage.rows.get('state/runs')).toBe('corrupt');

    await pressControl('Set aside and continue');

    expect(await screen.findByText('Every step, measured.')).toBeOnTheScreen();
  });
});

test('a failed write shows a notice until its retry succeeds', async () => {
  const {services, dispatch, saveState} = await renderCore(await createTestCore());
  await pressControl('Continue as guest');

  services.storage.faults.areWritesFailing = true;
  await actAndFlush(() => {
    dispatch(editProfile({units: 'mi'}));
    return saveState().catch(() => undefined);
  });
  expect(screen.getByText('Changes aren’t saved yet')).toBeOnTheScreen();

  services.storage.faults.areWritesFailing = false;
  await actAndFlush(() => services.clock.advanceTime(5000));
  expect(screen.queryByText('Changes aren’t saved yet')).toBeNull();
});

describe('a screen that throws', () => {
  const error = new Error('render failed');

  async function renderBrokenScreen(core) {
    const fault = {isActive: true};
    function BrokenScreen() {
      if (fault.isActive) {
        throw error;
      }
      return <Text>Recovered</Text>;
    }
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderComponent(
      core,
      <ErrorBoundary crashReporter={core.services.crashReporter}>
        <BrokenScreen />
      </ErrorBoundary>,
    );
    consoleError.mockRestore();
    return fault;
  }

  test('is reported', async () => {
    const core = await createTestCore();

    await renderBrokenScreen(core);

    expect(core.services.crashReporter.recordedErrors).toEqual([{error, context: 'render'}]);
  });

  test('leaves a recording running', async () => {
    const core = await createRunnerCore();
    core.recording.startRun({mode: 'indoor', workout: null, isLocationUsed: false});
    await renderBrokenScreen(core);

    await actAndFlush(() => core.services.clock.advanceTime(10_000));

    expect(screen.getByText(/^Your run is still being recorded/)).toBeOnTheScreen();
    expect(core.getState().recording.activeRun.figures.durationS).toBe(10);
  });

  test('is rendered again by Try again', async () => {
    const fault = await renderBrokenScreen(await createTestCore());
    fault.isActive = false;

    await pressControl('Try again');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
