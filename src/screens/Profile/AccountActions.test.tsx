import {fireEvent, screen} from '@testing-library/react-native';
import {actAndFlush, pressControl, renderApp} from '../../../dev/testing/renderApp';
import {createSignedInTestCore} from '../../../dev/testing/signInTestUser';

async function openProfile() {
  const core = await createSignedInTestCore();
  await renderApp(core, 'Profile');
  return core;
}

async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await actAndFlush(() => fireEvent.changeText(field, text));
}

/** The dialog's button follows the row that has the same name. */
function pressConfirmation(name) {
  return actAndFlush(() => fireEvent.press(screen.getAllByRole('button', {name}).at(-1)));
}

async function submitDeletion(confirmation) {
  await pressControl('Delete account');
  await typeText('Type DELETE to confirm', confirmation);
  await pressConfirmation('Delete account');
}

test('saves a display name without its extra spaces', async () => {
  const core = await openProfile();
  await pressControl('Add your name');
  await typeText('Display name', '  Trail   Runner ');

  await pressControl('Save');

  expect(core.getState().profile.displayName).toBe('Trail Runner');
});

test('a confirmed sign-out shows the guest prompt', async () => {
  await openProfile();
  await pressControl('Sign out');

  await pressConfirmation('Sign out');

  expect(screen.getByText('Running as a guest')).toBeOnTheScreen();
});

test('deletion needs the confirmation word', async () => {
  const {services} = await openProfile();

  await submitDeletion('yes');

  expect(screen.getByText('Type the word DELETE to continue.')).toBeOnTheScreen();
  expect(services.accountApi.deletedUserIds).toEqual([]);
});

test('a failed deletion can be tried again', async () => {
  const {services, userId} = await openProfile();
  services.accountApi.faults.isUnreachable = true;
  await submitDeletion('Delete');
  services.accountApi.faults.isUnreachable = false;

  await pressControl('Try again');

  expect(services.accountApi.deletedUserIds).toEqual([userId]);
});

test('a revoked sign-in leads to Sign in with its address filled in', async () => {
  const {services} = await openProfile();
  await actAndFlush(() => services.accountApi.setSession(null));

  await pressControl('Sign in again');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('runner@example.com');
});

test('a deletion whose session has ended asks for a new sign-in', async () => {
  const {services} = await openProfile();
  services.accountApi.faults.isUnreachable = true;
  await submitDeletion('Delete');
  services.accountApi.faults.isUnreachable = false;
  await actAndFlush(() => services.accountApi.setSession(null));

  await pressControl('Try again');

  expect(screen.getByText(/Sign in again, then delete your account/)).toBeOnTheScreen();
});
