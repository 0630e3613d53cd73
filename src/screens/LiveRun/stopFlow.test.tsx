import {fireEvent, screen, within} from '@testing-library/react-native';
import {createRunnerCore} from '../../../dev/testing/createRunnerCore';
import {createTestCore, killTestCore} from '../../../dev/testing/createTestCore';
import {actAndFlush, pressControl, renderApp} from '../../../dev/testing/renderApp';
import {renderLiveRun} from '../../../dev/testing/renderLiveRun';
import {selectVisibleRuns} from '../../core/runs/runs.selectors';

const listDistancesM = core => selectVisibleRuns(core.getState()).map(run => run.distanceM);

async function stopByTap() {
  await pressControl('Hold to stop');
  await pressControl('Finish run');
}

async function holdStop(durationMs) {
  const button = screen.getByRole('button', {name: 'Hold to stop'});
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']});
  await actAndFlush(() => fireEvent(button, 'pressIn'));
  await actAndFlush(() => jest.advanceTimersByTime(durationMs));
  await actAndFlush(() => fireEvent(button, 'pressOut'));
  await actAndFlush(() => jest.advanceTimersByTime(5000));
  jest.useRealTimers();
}

/** A run of 100 s whose app was then gone for `downtimeS`. */
async function renderInterruptedRun(downtimeS = 1200) {
  const killedCore = await createRunnerCore();
  killedCore.recording.startRun({mode: 'treadmill', workout: null, isLocationUsed: false});
  await killedCore.services.clock.advanceTime(100_000);
  const phone = killTestCore(killedCore);
  await phone.clock.advanceTime(downtimeS * 1000);
  const core = await createTestCore(phone);
  await renderApp(core);
  return core;
}

test('holding Stop saves the run and opens its detail', async () => {
  const core = await renderLiveRun({durationS: 100});

  await holdStop(1200);

  expect(listDistancesM(core)).toEqual([400]);
  expect(screen.getByRole('heading', {name: 'Morning run'})).toBeOnTheScreen();
});

test('releasing Stop early keeps recording', async () => {
  const core = await renderLiveRun({durationS: 100});

  await holdStop(1100);

  expect(core.getState().recording.activeRun.phase).toBe('recording');
});

test('a tap on Stop finishes the run after a confirmation', async () => {
  const core = await renderLiveRun({durationS: 100});

  await stopByTap();

  expect(listDistancesM(core)).toEqual([400]);
});

test('a run under 60 seconds can be discarded', async () => {
  const core = await renderLiveRun({durationS: 59});
  await stopByTap();

  await pressControl('Discard run');

  expect(listDistancesM(core)).toEqual([]);
  expect(screen.getByRole('button', {name: 'Start run'})).toBeOnTheScreen();
});

test('a run under 60 seconds can be saved anyway', async () => {
  const core = await renderLiveRun({durationS: 30});
  await stopByTap();

  await pressControl('Save anyway');

  expect(listDistancesM(core)).toEqual([120]);
});

test('stopping during a dropout warns that distance is missing', async () => {
  const core = await renderLiveRun({sides: ['single'], durationS: 100});
  await actAndFlush(() => core.simulator.setInRange('left', false));
  await core.runFor(10);

  await stopByTap();

  expect(await screen.findByText('Some distance is missing')).toBeOnTheScreen();
  expect(core.getState().recording.activeRun.phase).toBe('recording');
});

describe('after a failed save', () => {
  async function renderFailedSave() {
    const core = await renderLiveRun({durationS: 100});
    core.services.storage.faults.areWritesFailing = true;
    await stopByTap();
    return core;
  }

  async function discardRun({runFor}) {
    await pressControl('Discard run');
    await runFor(1);
    await pressControl('Discard for good');
  }

  test('the screen says that the run is kept and what to do', async () => {
    await renderFailedSave();

    expect(screen.getByText(/^Your 0.40 km in 1:40 is still here/)).toBeOnTheScreen();
  });

  test('the save can be repeated', async () => {
    const core = await renderFailedSave();
    core.services.storage.faults.areWritesFailing = false;

    await pressControl('Try again');

    expect(core.getState().recording.activeRun).toBeNull();
    expect(listDistancesM(core)).toEqual([400]);
  });

  test('the run can be discarded', async () => {
    const core = await renderFailedSave();
    core.services.storage.faults.areWritesFailing = false;

    await discardRun(core);

    expect(screen.getByRole('button', {name: 'Start run'})).toBeOnTheScreen();
    expect(listDistancesM(core)).toEqual([]);
  });

  test('a double tap does not discard the run', async () => {
    const core = await renderFailedSave();
    core.services.storage.faults.areWritesFailing = false;

    await pressControl('Discard run');
    await pressControl('Discard for good');

    expect(core.getState().recording.activeRun.phase).toBe('saving');
  });

  test('a discard that fails too is explained', async () => {
    const core = await renderFailedSave();

    await discardRun(core);

    expect(screen.getByText('Couldn’t discard your run')).toBeOnTheScreen();
  });
});

test('a run that ends at the duration limit shows a notice', async () => {
  await renderInterruptedRun(49 * 3600);

  await pressControl('I kept running');

  expect(await screen.findByText('Run saved at 48 hours')).toBeOnTheScreen();
});

describe('after a long interruption', () => {
  test('Resume continues without the gap', async () => {
    await renderInterruptedRun();

    const dialog = within(screen.getByLabelText('Your run was interrupted'));
    await actAndFlush(() => fireEvent.press(dialog.getByRole('button', {name: 'Resume'})));

    expect(screen.getByLabelText('Time, 1:40 elapsed')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Pause'})).toBeOnTheScreen();
  });

  test('"I kept running" counts the gap', async () => {
    await renderInterruptedRun();

    await pressControl('I kept running');

    expect(screen.getByLabelText('Time, 21:40 elapsed')).toBeOnTheScreen();
  });

  test('Finish saves the run up to its checkpoint', async () => {
    const core = await renderInterruptedRun();

    await pressControl('Finish');

    expect(selectVisibleRuns(core.getState()).map(run => run.durationS)).toEqual([100]);
  });
});
