import {KM_ONLY} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

test('Welcome and Home on a fresh install', async ({app, page, capture}) => {
  await app.open();
  await capture('welcome', KM_ONLY);
  await page.getByRole('button', {name: 'Continue as guest'}).click();
  await capture('home-first-run', KM_ONLY);
});

test('Home with runs, in each state of readiness', async ({app, page, capture}) => {
  await app.openAsGuest();
  await app.pairPods();
  await app.addTrainingHistory(2);
  await app.addRun({mode: 'outdoor', durationS: 3540});
  await capture('home');

  await app.updateRunner({hasGpsSignal: false});
  await page.getByRole('button', {name: 'Find GPS'}).click();
  await page.evaluate(() => window.instep.simulator.setBattery('left', 9));
  await capture('home-waiting-for-gps', KM_ONLY);

  await app.setPermission('location', 'blocked');
  await page.getByRole('button', {name: 'Start run'}).click();
  await capture('home-location-refused', KM_ONLY);
  await page.getByRole('button', {name: 'Cancel'}).click();

  await app.setPodInRange('right', false);
  await capture('home-one-pod-missing', KM_ONLY);
  await page.getByRole('button', {name: 'Start run'}).click();
  await capture('home-start-with-one-pod', KM_ONLY);
  await page.getByRole('button', {name: 'Keep waiting'}).click();

  await page.evaluate(() => window.instep.services.bluetooth.setAdapterState('off'));
  await capture('home-bluetooth-off', KM_ONLY);
});

test('Profile', async ({app, page, capture}) => {
  await app.openAsGuest();
  await app.openTab('Profile');
  await capture('profile');
  await page.getByRole('button', {name: /^Weekly goal/}).click();
  await page.getByLabel('Kilometers per week').fill('1,600');
  await page.getByRole('button', {name: 'Save'}).click();
  await capture('profile-goal-error', KM_ONLY);
  await page.getByRole('button', {name: 'Close'}).click();
  await capture('profile-goal-discard', KM_ONLY);
});

test('storage failures', async ({app, page, capture}) => {
  const dispatch = (type: string, payload: string) =>
    page.evaluate(action => window.instep.core.dispatch(action), {type, payload});
  await app.openAsGuest();
  await app.pairPods('single');
  await app.fastForward(6);
  await dispatch('app/writeFailed', 'state');
  await capture('home-write-failure', KM_ONLY);
  await dispatch('app/launchStatusChanged', 'loading');
  await capture('launch-loading', KM_ONLY);
  await dispatch('app/launchStatusChanged', 'unreadable');
  await expect(page.getByRole('button', {name: 'Try again'})).toBeVisible();
  await capture('launch-unreadable', KM_ONLY);
});
