import {screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {buildWorkout} from '../../../dev/testing/builders';
import {actAndFlush, pressControl} from '../../../dev/testing/renderApp';
import {renderLiveRun} from '../../../dev/testing/renderLiveRun';
import {editProfile} from '../../core/profile/profile.thunks';
import {settingsChanged} from '../../core/settings/settings.slice';

const WORKOUT = buildWorkout({fastestSPerKm: 240, slowestSPerKm: 260});

const getBanner = () => screen.queryByRole('alert');

describe('figures', () => {
  test('show the time, distance and pace of the run', async () => {
    await renderLiveRun({durationS: 100});

    expect(screen.getByLabelText('Time, 1:40 elapsed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance, 0.40 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pace, 4:10 min/km')).toBeOnTheScreen();
  });

  test('follow the unit setting', async () => {
    const {dispatch} = await renderLiveRun({durationS: 100});

    await actAndFlush(() => dispatch(editProfile({units: 'mi'})));

    expect(screen.getByLabelText('Distance, 0.25 mi')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pace, 6:42 min/mi')).toBeOnTheScreen();
  });

  test('show no pace while the runner stands', async () => {
    const {simulator, runFor} = await renderLiveRun();

    simulator.updateRunner({speedMps: 0});
    await runFor(5);

    expect(screen.getByLabelText('Pace, -- min/km')).toBeOnTheScreen();
  });

  test('include the balance with two pods', async () => {
    const {simulator, runFor} = await renderLiveRun();
    simulator.updateRunner({contactLeftPct: 54});
    await runFor(10);

    await pressControl('Running form', 'tab');

    expect(screen.getByLabelText('Balance, 54/46 % left / right')).toBeOnTheScreen();
  });

  test('leave out the balance with one pod', async () => {
    await renderLiveRun({sides: ['single']});

    await pressControl('Running form', 'tab');

    expect(screen.getByLabelText(/^Contact time, \d+ ms/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Balance/)).toBeNull();
  });
});

describe('controls', () => {
  test('Pause stops the time', async () => {
    const {runFor} = await renderLiveRun({durationS: 10});

    await pressControl('Pause');
    await runFor(5);

    expect(screen.getByLabelText('Time, 0:10 elapsed')).toBeOnTheScreen();
    expect(getBanner()).toHaveTextContent(/Paused$/);
  });

  test('a double tap on Pause does not resume', async () => {
    const {getState} = await renderLiveRun();

    await pressControl('Pause');
    await pressControl('Resume');

    expect(getState().recording.activeRun.phase).toBe('paused');
  });

  test('Lap shows a summary of the lap', async () => {
    await renderLiveRun({durationS: 100});

    await pressControl('Lap');

    expect(screen.getByText('Lap 1 · 1:40 · 0.40 km · 4:10 /km')).toBeOnTheScreen();
  });

  test('the lap summary ends after six seconds', async () => {
    const {runFor} = await renderLiveRun();
    await pressControl('Lap');

    await runFor(6);

    expect(getBanner()).toBeNull();
  });

  test('Android’s back button does not leave the run', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderLiveRun();
    const [, handleBackPress] = addListener.mock.lastCall;

    await actAndFlush(handleBackPress);

    expect(screen.getByText('To leave, finish your run first.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Pause'})).toBeOnTheScreen();
  });

  test('the screen stays awake until the run ends', async () => {
    const {services, recording} = await renderLiveRun();
    expect(services.keepAwake.isScreenAwake).toBe(true);

    await actAndFlush(recording.discardRun);

    expect(services.keepAwake.isScreenAwake).toBe(false);
  });
});

describe('banners', () => {
  test('"Reconnecting" shows while the only pod is out of range', async () => {
    const {simulator, runFor} = await renderLiveRun({sides: ['single']});

    await actAndFlush(() => simulator.setInRange('left', false));
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();

    await actAndFlush(() => simulator.setInRange('left', true));
    await runFor(4);
    expect(getBanner()).toBeNull();
  });

  test('one lost pod of two is named', async () => {
    const {simulator} = await renderLiveRun();

    await actAndFlush(() => simulator.setInRange('right', false));

    expect(screen.getByText('Reconnecting to the right pod')).toBeOnTheScreen();
  });

  test('one lost pod of two does not hide a lost location', async () => {
    const {simulator, runFor} = await renderLiveRun({mode: 'outdoor'});

    await actAndFlush(() => simulator.setInRange('right', false));
    simulator.updateRunner({hasGpsSignal: false});
    await runFor(7);

    expect(screen.getByText('Location lost, distance from pod continues')).toBeOnTheScreen();
  });

  test('Bluetooth switched off is explained', async () => {
    const {services} = await renderLiveRun();

    await actAndFlush(() => services.bluetooth.setAdapterState('off'));

    expect(getBanner()).toHaveTextContent(/Bluetooth is off/);
  });

  test('a failed write is reported while recording continues', async () => {
    const {services, runFor} = await renderLiveRun({durationS: 10});

    services.storage.faults.areWritesFailing = true;
    await runFor(10);

    expect(getBanner()).toHaveTextContent(/Still recording, but can’t save/);
    expect(screen.getByLabelText('Time, 0:20 elapsed')).toBeOnTheScreen();
  });

  test('an automatic pause says how to resume', async () => {
    const {dispatch, recording, simulator, runFor} = await renderLiveRun();
    await actAndFlush(recording.discardRun);
    await actAndFlush(() => {
      dispatch(settingsChanged({isAutoPauseEnabled: true}));
      recording.startRun({mode: 'treadmill', workout: null, isLocationUsed: false});
    });
    await runFor(10);

    simulator.updateRunner({speedMps: 0});
    await runFor(10);

    expect(screen.getByText('Auto-paused. Start running to resume.')).toBeOnTheScreen();
  });

  test('an outdoor run without location is marked pod only, with no banner', async () => {
    await renderLiveRun({mode: 'outdoor', isLocationUsed: false, durationS: 10});

    expect(screen.getByText('Pod only')).toBeOnTheScreen();
    expect(getBanner()).toBeNull();
  });
});

describe('a workout', () => {
  test('shows the step, what remains and that the pace is in range', async () => {
    await renderLiveRun({workout: WORKOUT, durationS: 25});

    expect(screen.getByText('Run 1 of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remaining, 300 m')).toBeOnTheScreen();
    expect(screen.getByText('On pace')).toBeOnTheScreen();
  });

  test('asks a runner below the target pace to speed up', async () => {
    const {simulator, runFor} = await renderLiveRun({workout: WORKOUT});

    simulator.updateRunner({speedMps: 3});
    await runFor(5);

    expect(screen.getByText('Speed up')).toBeOnTheScreen();
  });

  test('Next step skips to the recovery', async () => {
    await renderLiveRun({workout: WORKOUT});

    await pressControl('Next step');

    expect(screen.getByText('Recovery 1 of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remaining, 0:30')).toBeOnTheScreen();
  });

  test('continues as a free run after the last step', async () => {
    await renderLiveRun({workout: WORKOUT, durationS: 330});

    expect(screen.getByText('Workout complete')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Lap'})).toBeOnTheScreen();
  });
});
