import {screen, within} from '@testing-library/react-native';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {pairTestPod} from '../../../dev/testing/pairTestPod';
import {actAndFlush, pressControl, renderApp} from '../../../dev/testing/renderApp';

async function openDevice({paired = [], nearby = [], permission = 'granted'} = {}) {
  const core = await createTestCore();
  core.services.permissions.statuses.bluetooth = permission;
  for (const pod of paired) {
    await pairTestPod(core, pod);
  }
  nearby.forEach(core.services.bluetooth.addPod);
  await renderApp(core, 'Device');
  return core.services;
}

const getCard = side => within(screen.getByTestId(`pod-${side}`));
const BOTH_PODS = [
  {id: 'A', side: 'left'},
  {id: 'B', side: 'right'},
];

test('a second pod beside a single pod asks for its side', async () => {
  await openDevice({paired: [{id: 'A'}], nearby: [{id: 'B'}]});

  await pressControl('Pair Instep B');
  await pressControl('Right shoe, Instep A becomes the left pod');

  expect(getCard('left').getByText('Instep A')).toBeOnTheScreen();
  expect(getCard('right').getByText('Instep B')).toBeOnTheScreen();
});

test('a pod that does not answer is reported with what to do', async () => {
  const {bluetooth, clock} = await openDevice({paired: [{side: 'left'}], nearby: [{id: 'B'}]});
  bluetooth.setInRange('B', false);

  await pressControl('Pair Instep B');
  await actAndFlush(() => clock.advanceTime(10_000));

  expect(screen.getByText('Couldn’t pair Instep B')).toBeOnTheScreen();
});

test('a scan that found nothing can be repeated', async () => {
  const {bluetooth, clock} = await openDevice();
  await actAndFlush(() => clock.advanceTime(15_000));
  expect(screen.getByText('No pods found')).toBeOnTheScreen();
  bluetooth.addPod({id: 'A'});

  await pressControl('Scan again');

  expect(screen.getByRole('button', {name: 'Pair Instep A'})).toBeOnTheScreen();
});

test('leaving the tab stops the scan', async () => {
  const {bluetooth} = await openDevice();

  await pressControl('Profile', 'tab');

  expect(bluetooth.isScanning()).toBe(false);
});

test('an unpaired pod is found again', async () => {
  const {clock} = await openDevice({paired: [{id: 'A'}]});
  await actAndFlush(() => clock.advanceTime(15_000));

  await pressControl('Unpair Instep A');
  await pressControl('Unpair pod');

  expect(screen.getByRole('button', {name: 'Pair Instep A'})).toBeOnTheScreen();
});

test('only the pod that moves is marked', async () => {
  const {bluetooth} = await openDevice({paired: BOTH_PODS});

  await actAndFlush(() => bluetooth.sendReading('B', {speedMps: 1}));

  expect(getCard('left').queryByText('Moving')).toBeNull();
  expect(getCard('right').getByText('Moving')).toBeOnTheScreen();
});

test('a double tap swaps the sides once', async () => {
  await openDevice({paired: BOTH_PODS});

  await pressControl('Swap left and right');
  await pressControl('Swap left and right');

  expect(getCard('left').getByText('Instep B')).toBeOnTheScreen();
});

test('a reset returns the factor to 1.0 and removes its date', async () => {
  await openDevice({paired: [{calibrationFactor: 1.0204}]});
  expect(screen.getByLabelText('Factor · 9 Jan, 1.0204')).toBeOnTheScreen();

  await pressControl('Reset to 1.0');
  await pressControl(/^Reset$/);

  expect(screen.getByLabelText('Factor, 1.0000')).toBeOnTheScreen();
});

test('an RSC pod says that it has no advanced metrics', async () => {
  await openDevice({paired: [{profile: 'rsc'}]});

  expect(screen.getByText(/supplies no advanced metrics/)).toBeOnTheScreen();
});

test('Bluetooth that is off links to the Bluetooth settings', async () => {
  const {bluetooth, permissions} = await openDevice();
  await actAndFlush(() => bluetooth.setAdapterState('off'));

  await pressControl('Open Settings');

  expect(permissions.openedSettings).toEqual(['bluetooth']);
});

test('a refused prompt links to the settings of the app', async () => {
  const {permissions} = await openDevice({permission: 'requestable'});
  permissions.promptAnswer = 'blocked';

  await pressControl('Continue');
  await pressControl('Open Settings');

  expect(permissions.openedSettings).toEqual(['app']);
});
