import {createUniqueEmail, getAdminAuth} from '../../dev/emulators/testClients';
import {
  COLD_START_TIMEOUT_MS,
  enterDeliveredCode,
  openFeedback,
  openSignedIn,
  requestEmailCode,
  sendFeedback,
} from '../support/account';
import type {AppDriver} from '../support/appDriver';
import type {CaptureOptions} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

const NO_UNITS: CaptureOptions = {units: ['km']};
const TOP_ONLY: CaptureOptions = {units: ['km'], isFullLength: false};

function pressButton({page}: AppDriver, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true}).last().click();
}

async function waitForToastEnd({page}: AppDriver, text: string) {
  await expect(page.getByText(text)).toBeVisible();
  await expect(page.getByText(text)).toBeHidden();
}

/** Makes one method of a service reject, as an unreachable server does. */
function failService({page}: AppDriver, service: 'accountApi' | 'feedbackApi', method: string) {
  return page.evaluate(
    target => {
      const rejectCall = () => Promise.reject(new Error('functions/internal'));
      Object.assign(window.instep.services[target.service], {[target.method]: rejectCall});
    },
    {service, method},
  );
}

test('sign-in without a configured project', async ({app, page, capture}) => {
  await app.open();
  await page.evaluate(() => (window.instep.services.accountApi.isAvailable = false));
  await pressButton(app, 'Sign in or sign up');
  await capture('signIn-unavailable', NO_UNITS);
});

test.describe('with the emulators', {tag: '@firebase'}, () => {
  // The Auth emulator answers a disabled user with status 400.
  test.use({allowedConsolePattern: /status of 400/});

  test('sign-in', async ({app, page, capture}) => {
    const email = createUniqueEmail();
    await app.openAsGuest();
    await app.addTrainingHistory(1);
    await app.openTab('Profile');
    await capture('account-guest', TOP_ONLY);
    await pressButton(app, 'Sign in or sign up');
    await capture('signIn-email', NO_UNITS);

    await page.getByRole('radio', {name: 'Phone'}).click();
    await page.getByRole('textbox', {name: 'Phone number'}).fill('020 7946 0958');
    await pressButton(app, 'Send code');
    await capture('signIn-phoneInvalid', NO_UNITS);

    await page.getByRole('radio', {name: 'Email'}).click();
    await app.setOnline(false);
    await requestEmailCode(app, email);
    await capture('signIn-offline', NO_UNITS);

    await app.setOnline(true);
    await pressButton(app, 'Try again');
    const codeField = page.getByRole('textbox', {name: '6-digit code'});
    await codeField.fill('4829');
    await capture('signIn-code', NO_UNITS);

    await codeField.fill('482913');
    await expect(page.getByText(/4 tries left/)).toBeVisible();
    await app.fastForward(30);
    await capture('signIn-codeWrong', NO_UNITS);

    await enterDeliveredCode(app, email);
    await capture('signIn-guestUpload', NO_UNITS);
  });

  test('account', async ({app, page, capture}) => {
    await openSignedIn(app);
    await waitForToastEnd(app, 'You’re signed in');
    await app.openTab('Profile');
    await pressButton(app, 'Add your name');
    await page.getByRole('textbox', {name: 'Display name'}).fill('Trail Runner');
    await capture('account-name', NO_UNITS);
    await pressButton(app, 'Save');
    await capture('account-signedIn', NO_UNITS);
    await pressButton(app, 'Edit name');
    await page.getByRole('textbox', {name: 'Display name'}).fill('Ultramarathoner '.repeat(5));
    await pressButton(app, 'Save');
    await capture('account-longName', TOP_ONLY);

    await app.setOnline(false);
    await app.addRun({durationS: 600});
    await pressButton(app, 'Sign out');
    await capture('account-signOut', NO_UNITS);
    await pressButton(app, 'Cancel');

    await pressButton(app, 'Delete account');
    await capture('account-deleteOffline', NO_UNITS);
    await app.setOnline(true);
    await pressButton(app, 'Delete account');
    await capture('account-delete', NO_UNITS);

    await failService(app, 'accountApi', 'deleteAccount');
    await page.getByRole('textbox', {name: 'Type DELETE to confirm'}).fill('DELETE');
    await pressButton(app, 'Delete account');
    await capture('account-deleteFailed', NO_UNITS);
    await pressButton(app, 'Close');
    await capture('account-deleting', NO_UNITS);

    await page.evaluate(() => window.instep.services.accountApi.signOut());
    await app.relaunch();
    await app.openTab('Profile');
    await expect(page.getByText('Your account isn’t deleted yet')).toBeVisible({
      timeout: COLD_START_TIMEOUT_MS,
    });
    await capture('account-deletionAborted', TOP_ONLY);
  });

  test('revoked sign-in', async ({app, page, capture}) => {
    const {userId} = await openSignedIn(app);
    await getAdminAuth().updateUser(userId, {disabled: true});
    await app.relaunch();
    await app.openTab('Profile');
    await expect(page.getByText('Your sign-in has ended')).toBeVisible();
    await capture('account-revoked', NO_UNITS);
  });

  test('feedback', async ({app, page, capture}) => {
    await openSignedIn(app);
    await waitForToastEnd(app, 'You’re signed in');
    await app.addTrainingHistory(3);
    const screenshot = await page.screenshot();
    await openFeedback(app);
    await capture('feedback-empty', NO_UNITS);

    await sendFeedback(app, 'Too short');
    await capture('feedback-tooShort', TOP_ONLY);

    await page.getByRole('radio', {name: 'Device'}).click();
    await page
      .getByRole('textbox', {name: 'Your message'})
      .fill('The left pod dropped out twice on the climb, about 3 km in.');
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(app, /^Add a screenshot/);
    await (await fileChooser).setFiles({name: 'a.png', mimeType: 'image/png', buffer: screenshot});
    await pressButton(app, /^Link a run/);
    await capture('feedback-runPicker', {isFullLength: false});
    await page.getByRole('dialog').getByRole('button', {name: / km$/}).first().click();
    await capture('feedback-filled');

    await pressButton(app, 'Back');
    await capture('feedback-discard', TOP_ONLY);
    await pressButton(app, 'Keep editing');
    await pressButton(app, 'Send feedback');
    await waitForToastEnd(app, 'Thanks for your feedback');

    await app.setOnline(false);
    await page.getByRole('radio', {name: 'Suggestion'}).click();
    await sendFeedback(app, 'Please add a metronome for cadence drills.');
    await waitForToastEnd(app, 'Saved to send later');
    await capture('feedback-queued', NO_UNITS);

    await failService(app, 'feedbackApi', 'sendFeedback');
    await app.setOnline(true);
    await capture('feedback-failed', TOP_ONLY);
  });
});

test('feedback as a guest', async ({app, capture}) => {
  await app.openAsGuest();
  await openFeedback(app);
  await capture('feedback-guest', NO_UNITS);
});
