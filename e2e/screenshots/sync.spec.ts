import type {SyncApi} from '../../src/services/firebase/sync';
import {openSignedIn} from '../support/account';
import type {AppDriver} from '../support/appDriver';
import type {CaptureOptions} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

const OPTIONS: CaptureOptions = {units: ['km']};

function breakRequests({page}: AppDriver, name: keyof SyncApi, fault: 'hang' | 'reject') {
  return page.evaluate(
    options => {
      const handleRequest = () =>
        options.fault === 'hang' ? new Promise(() => {}) : Promise.reject(new Error('refused'));
      Object.assign(window.instep.services.syncApi, {[options.name]: handleRequest});
    },
    {name, fault},
  );
}

test('sync as a guest', async ({app, page, capture}) => {
  await app.openAsGuest();
  await app.openTab('Profile');
  await capture('sync-guest', OPTIONS);

  await page.getByRole('button', {name: 'Sync now'}).click();
  await capture('sync-sign-in-prompt', OPTIONS);
});

test('sync when signed in', {tag: '@firebase'}, async ({app, page, capture}) => {
  async function captureState(name: string, expectedText: string) {
    await expect(page.getByText(expectedText).last()).toBeVisible();
    await capture(name, OPTIONS);
  }

  await openSignedIn(app);
  await app.freezeTime();
  await app.openTab('Profile');
  await app.addRun({durationS: 600, row: {userId: null}});
  await captureState('sync-synced', 'Your account is up to date');

  await page.getByRole('button', {name: 'Upload 1 guest run'}).click();
  await captureState('sync-guest-upload', 'Upload 1 guest run?');

  await breakRequests(app, 'writeRun', 'hang');
  await page.getByRole('button', {name: 'Upload', exact: true}).click();
  await captureState('sync-syncing', 'Syncing…');

  await app.setOnline(false);
  await captureState('sync-offline', 'You’re offline');

  await breakRequests(app, 'writeRun', 'reject');
  await app.setOnline(true);
  await captureState('sync-retrying', 'Trying again shortly');

  for (const delayS of [5, 30, 300]) {
    await page.waitForFunction(() => !window.instep.core.getState().sync.isSyncing);
    await app.fastForward(delayS);
  }
  await captureState('sync-failed', '1 run couldn’t be synced');
});
