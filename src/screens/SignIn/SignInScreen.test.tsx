import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeAccountApi, FAKE_CODE} from '../../../dev/standIns/fakeAccountApi';
import {buildRun} from '../../../dev/testing/builders';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {actAndFlush, pressControl, renderApp} from '../../../dev/testing/renderApp';
import {selectGuestRunCount} from '../../core/runs/runs.selectors';
import {runsAdded} from '../../core/runs/runs.slice';

const EMAIL = 'runner@example.com';

function typeText(label, text) {
  return actAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function openSignIn(overrides = {}) {
  const core = await createTestCore(overrides);
  await renderApp(core, 'SignIn');
  return core;
}

async function requestCode(email = EMAIL) {
  await typeText('Email address', email);
  await pressControl('Send code');
}

async function openCodeStep() {
  const core = await openSignIn();
  await requestCode();
  return core;
}

test('a pasted code signs in and ends on Home', async () => {
  const core = await openCodeStep();

  await typeText('6-digit code', '246 810');

  expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
  expect(core.getState().settings.hasSeenWelcome).toBe(true);
});

test('an invalid address shows its error and requests no code', async () => {
  const {services} = await openSignIn();

  await requestCode('runner@example');

  expect(screen.getByText(/It should look like/)).toBeOnTheScreen();
  expect(services.accountApi.requestedTargets).toEqual([]);
});

test('an unreachable server offers Try again with the address kept', async () => {
  const {accountApi} = (await openSignIn()).services;
  accountApi.faults.isUnreachable = true;
  await requestCode();
  accountApi.faults.isUnreachable = false;

  await pressControl('Try again');

  expect(accountApi.requestedTargets).toEqual([{channel: 'email', address: EMAIL}]);
});

test('an unreachable server offers Try again with the code kept', async () => {
  const {accountApi} = (await openCodeStep()).services;
  accountApi.faults.isUnreachable = true;
  await typeText('6-digit code', FAKE_CODE);
  accountApi.faults.isUnreachable = false;

  await pressControl('Try again');

  expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
});

test('a rate limit names the wait in minutes', async () => {
  const {accountApi} = (await openSignIn()).services;
  accountApi.faults.requestRefusal = {status: 'rateLimited', retryAfterS: 601};

  await requestCode();

  expect(screen.getByText(/Try again in 11 minutes/)).toBeOnTheScreen();
});

test('a phone sign-in without an SMS sender leads to email', async () => {
  const {accountApi} = (await openSignIn()).services;
  accountApi.faults.requestRefusal = {status: 'smsUnavailable'};
  await pressControl('Phone', 'radio');
  await typeText('Phone number', '+1 202 555 0143');
  await pressControl('Send code');

  await pressControl('Use email instead');

  expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
});

test('a wrong code is cleared and shows the remaining tries', async () => {
  await openCodeStep();

  await typeText('6-digit code', '000000');

  expect(screen.getByText('That code isn’t right. You have 4 tries left.')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('the fifth wrong code asks for a new one', async () => {
  await openCodeStep();

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await typeText('6-digit code', '000000');
  }

  expect(screen.getByText('Too many wrong tries. Send a new code.')).toBeOnTheScreen();
});

test('an expired code says so', async () => {
  (await openCodeStep()).services.accountApi.expireCodes();

  await typeText('6-digit code', FAKE_CODE);

  expect(screen.getByText('That code has expired. Send a new one.')).toBeOnTheScreen();
});

test('a new code can be requested when the countdown ends', async () => {
  const {clock, accountApi} = (await openCodeStep()).services;
  await actAndFlush(() => clock.advanceTime(29_000));
  expect(screen.getByText('New code in 0:01')).toBeOnTheScreen();
  await actAndFlush(() => clock.advanceTime(1000));

  await pressControl('Send a new code');

  expect(accountApi.requestedTargets).toHaveLength(2);
});

test.each([
  ['Upload', 0],
  ['Not now', 1],
])('answering the guest run question with %s leaves %d guest runs', async (answer, runCount) => {
  const core = await openCodeStep();
  await actAndFlush(() => core.dispatch(runsAdded([buildRun({userId: null})])));
  await typeText('6-digit code', FAKE_CODE);
  expect(await screen.findByText('Upload 1 guest run?')).toBeOnTheScreen();

  await pressControl(answer);

  expect(selectGuestRunCount(core.getState())).toBe(runCount);
});

test('a build without a project says that sign-in is unavailable', async () => {
  await openSignIn({accountApi: {...createFakeAccountApi(), isAvailable: false}});

  expect(screen.getByText('Sign-in is unavailable')).toBeOnTheScreen();
});
