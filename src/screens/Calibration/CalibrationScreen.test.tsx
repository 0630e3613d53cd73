import {fireEvent, screen} from '@testing-library/react-native';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {pairTestPod} from '../../../dev/testing/pairTestPod';
import {actAndFlush, pressControl, renderApp} from '../../../dev/testing/renderApp';

async function openCalibration() {
  const core = await createTestCore();
  await pairTestPod(core);
  const {bluetooth, clock} = core.services;
  const sendStandingReading = totalDistanceM =>
    bluetooth.sendReading('single', {uptimeMs: clock.getElapsedMs(), totalDistanceM, speedMps: 0});
  sendStandingReading(0);
  await renderApp(core, 'Calibration');

  async function measureDistance(rawDistanceM) {
    await pressControl(/^Start$/);
    await actAndFlush(async () => {
      await clock.advanceTime(100_000);
      sendStandingReading(rawDistanceM);
    });
    await pressControl('Stop');
    await actAndFlush(() => clock.advanceTime(1000));
  }

  return {
    core,
    ...core.services,
    measureDistance,
    getPhase: () => core.getState().calibration.phase,
  };
}

async function typeCustomDistance(text) {
  await pressControl('Custom', 'radio');
  await actAndFlush(() => fireEvent.changeText(screen.getByLabelText('Distance in meters'), text));
}

test.each([
  [' 407,7 ', 407.7],
  ['１６００', 1600],
  ['5 000', 5000],
])('the custom distance "%s" starts a calibration over %d m', async (text, knownDistanceM) => {
  const {core} = await openCalibration();
  await typeCustomDistance(text);

  await pressControl(/^Start$/);

  expect(core.getState().calibration).toMatchObject({phase: 'running', knownDistanceM});
});

test.each([
  ['', 'Enter a number.'],
  ['99', 'Enter a distance from 100 to 5000 m.'],
  ['1,600', '“1,600” could mean 1600 or 1.6. Type the one you mean.'],
])('the custom distance "%s" is answered with its cause', async (text, message) => {
  const {getPhase} = await openCalibration();
  await typeCustomDistance(text);

  await pressControl(/^Start$/);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getPhase()).toBe('idle');
});

test('a double tap on Start does not stop the calibration', async () => {
  const {getPhase} = await openCalibration();

  await pressControl(/^Start$/);
  await pressControl('Stop');

  expect(getPhase()).toBe('running');
});

test('the screen stays awake while measuring', async () => {
  const {keepAwake} = await openCalibration();

  await pressControl(/^Start$/);

  expect(keepAwake.isScreenAwake).toBe(true);
});

test('going back asks first, and the measurement goes on meanwhile', async () => {
  const {getPhase} = await openCalibration();
  await pressControl(/^Start$/);

  await pressControl('Back');

  expect(await screen.findByText('Discard this calibration?')).toBeOnTheScreen();
  expect(getPhase()).toBe('running');
});

test('discarding leaves the screen and releases the wake lock', async () => {
  const {getPhase, keepAwake} = await openCalibration();
  await pressControl(/^Start$/);

  await pressControl('Back');
  await pressControl('Discard');

  expect(screen.queryByRole('heading', {name: 'Calibration'})).toBeNull();
  expect(getPhase()).toBe('idle');
  expect(keepAwake.isScreenAwake).toBe(false);
});

test('a refused result can be saved once its distance is corrected', async () => {
  const {core, measureDistance} = await openCalibration();
  await measureDistance(784);

  await pressControl('I ran a different distance');
  await typeCustomDistance('800');
  await pressControl('Use this distance');
  await pressControl('Save calibration');

  expect(core.getState().pods.paired[0].calibrationFactor).toBe(1.0204);
});

test('screens that are recreated during a calibration open on it', async () => {
  const core = await createTestCore();
  await pairTestPod(core);
  core.calibration.startCalibration();

  await renderApp(core);

  expect(screen.getByText('Run to your finish line')).toBeOnTheScreen();
});
