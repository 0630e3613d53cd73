import {expect} from '@playwright/test';
import {fetchLatestCode} from '../../dev/emulators/inboxClient';
import {createUniqueEmail} from '../../dev/emulators/testClients';
import {getPortOffset} from '../../dev/portOffset';
import {getPorts} from '../../dev/ports';
import type {AppDriver} from './appDriver';

/** A function's first call starts its process in the emulator. */
export const COLD_START_TIMEOUT_MS = 30_000;

/** From the Sign in screen to its code step. */
export async function requestEmailCode({page}: AppDriver, email: string) {
  await page.getByRole('textbox', {name: 'Email address'}).fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
}

/** Types the code that was delivered to `address`, and returns the signed-in user's ID. */
export async function enterDeliveredCode(app: AppDriver, address: string) {
  const codeField = app.page.getByRole('textbox', {name: '6-digit code'});
  await expect(codeField).toBeVisible({timeout: COLD_START_TIMEOUT_MS});
  await codeField.fill(await fetchLatestCode(getPorts(getPortOffset()), address));
  const userId = await app.page.waitForFunction(
    () => {
      const {account} = window.instep.core.getState();
      return account.status === 'signedIn' && account.userId;
    },
    undefined,
    {timeout: COLD_START_TIMEOUT_MS},
  );
  return (await userId.jsonValue()) as string;
}

/** Opens a fresh install, signs in, and ends on Home. The same `email` gives a second phone. */
export async function openSignedIn(app: AppDriver, email = createUniqueEmail()) {
  await app.open();
  await app.page.getByRole('button', {name: 'Sign in or sign up'}).click();
  await requestEmailCode(app, email);
  const userId = await enterDeliveredCode(app, email);
  await expect(app.page.getByRole('tab', {name: 'Home'})).toBeVisible();
  return {userId, email};
}

export async function openFeedback(app: AppDriver) {
  await app.openTab('Profile');
  await app.page.getByRole('button', {name: /^Feedback/}).click();
}

export async function sendFeedback({page}: AppDriver, text: string) {
  await page.getByRole('textbox', {name: 'Your message'}).fill(text);
  await page.getByRole('button', {name: 'Send feedback'}).click();
}
