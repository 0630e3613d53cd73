import {fireEvent, screen, within} from '@testing-library/react-native';
import {
  actAndFlush,
  pressControl,
  renderApp,
  renderComponent,
} from '../../../dev/testing/renderApp';
import {
  createSyncTestPhone,
  hangRequest,
  refuseRequest,
  sendRequest,
  TEST_USER_ID,
} from '../../../dev/testing/syncTestPhone';
import {SyncCard} from './SyncCard';

async function createPhoneWithFailedRun() {
  const phone = await createSyncTestPhone();
  phone.requests.setHandler(refuseRequest);
  await phone.addRun();
  await phone.services.clock.advanceTime(335_000);
  return phone;
}

test("a guest's Sync button prompts sign-in", async () => {
  await renderApp(await createSyncTestPhone({userId: null}), 'Profile');

  await pressControl('Sync now');

  expect(await screen.findByText('Sign in to sync')).toBeOnTheScreen();
});

test('Sync now updates the last sync time', async () => {
  const phone = await createSyncTestPhone();
  await phone.services.clock.advanceTime(25 * 60_000);
  await renderComponent(phone, <SyncCard />);

  await pressControl('Sync now');

  expect(screen.getByText('Last synced today at 7:25')).toBeOnTheScreen();
});

test('shows the date of a sync on an earlier day', async () => {
  const phone = await createSyncTestPhone();
  await phone.services.clock.advanceTime(86_400_000);

  await renderComponent(phone, <SyncCard />);

  expect(screen.getByText('Last synced Sat 9 Jan, 7:00')).toBeOnTheScreen();
});

test('disables Sync now during a sync', async () => {
  const phone = await createSyncTestPhone();
  phone.requests.setHandler(hangRequest);
  await renderComponent(phone, <SyncCard />);

  await pressControl('Sync now');

  expect(screen.getByRole('button', {name: 'Sync now'})).toBeDisabled();
});

test('counts the runs that wait for a connection', async () => {
  const phone = await createSyncTestPhone();
  await renderComponent(phone, <SyncCard />);

  await actAndFlush(() => phone.setOnline(false));
  await actAndFlush(() => phone.addRun());

  expect(screen.getByText('1 run will sync when you’re back online.')).toBeOnTheScreen();
});

test('Try again syncs a failed run', async () => {
  const phone = await createPhoneWithFailedRun();
  await renderComponent(phone, <SyncCard />);
  phone.requests.setHandler(sendRequest);

  await pressControl('Try again');

  expect(phone.getRun().syncState).toBe('synced');
  expect(screen.queryByText('Sync failed')).toBeNull();
});

test('uploads guest runs after a confirmation', async () => {
  const phone = await createSyncTestPhone();
  await phone.addRun({userId: null});
  await phone.waitUntilIdle();
  await renderComponent(phone, <SyncCard />);

  await pressControl('Upload 1 guest run');
  const dialog = within(screen.getByLabelText('Upload 1 guest run?'));
  await actAndFlush(() => fireEvent.press(dialog.getByRole('button', {name: 'Upload'})));

  expect(phone.getRun()).toMatchObject({userId: TEST_USER_ID, syncState: 'synced'});
});
