import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {SAMPLE_WORKOUT} from '../../dev/sampleData/trainingPlan';
import {PROJECT_DIRECTORY} from '../../dev/scripts/processes';
import {runsAdded} from '../../src/core/runs/runs.slice';
import type {Run} from '../../src/domain/runs/run';
import type {AppDriver} from '../support/appDriver';
import type {CaptureOptions} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {
  captureNoiseSegments,
  measureSegmentHeightsPx,
  openExportSheet,
  openSharePreview,
  readSentFile,
} from '../support/share';

const STATE_OPTIONS: CaptureOptions = {units: ['km'], isFullLength: false};

function pressButton({page}: AppDriver, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true}).last().click({timeout: 60_000});
}

/** Writes the stitched file itself beside the screenshots. */
async function saveStitchedImage(app: AppDriver, name: string) {
  expect(Math.max(...(await measureSegmentHeightsPx(app)))).toBeLessThan(4000);
  await pressButton(app, 'Save to album');
  const directory = path.join(PROJECT_DIRECTORY, 'screenshots');
  await mkdir(directory, {recursive: true});
  await writeFile(path.join(directory, `${name}.png`), (await readSentFile(app)).bytes);
}

function updateMediaStore({page}: AppDriver, changes: {delayMs?: number; isFailing?: boolean}) {
  return page.evaluate(
    values => void Object.assign(window.instep.services.media.store, values),
    changes,
  );
}

function replaceRun({page}: AppDriver, run: Run) {
  return page.evaluate(action => void window.instep.core.dispatch(action), runsAdded([run]));
}

test.beforeEach(({app}) => app.openAsGuest());

test('share preview of a workout', async ({app, capture}) => {
  await app.addRun({title: 'Track intervals', workout: SAMPLE_WORKOUT, contactLeftPct: 52});
  await openSharePreview(app, 'Track intervals');
  await capture('share-preview', {isFullLength: false});
  await app.page.getByRole('switch', {name: 'Include route'}).click();
  await capture('share-route', STATE_OPTIONS);
  await saveStitchedImage(app, 'share-image-workout');
  await capture('share-saved', {...STATE_OPTIONS, sizes: ['large']});
});

test('share preview of an 8-hour run', async ({app}) => {
  await app.addEightHourRun({title: 'Lakeside ultra'});
  await openSharePreview(app, 'Lakeside ultra');
  await saveStitchedImage(app, 'share-image-8-hours');
});

test('share preview of a 48-hour run with a basic pod', async ({app, capture}) => {
  const title =
    'Two days on the treadmill for the children’s hospital, with everyone from the club';
  const shape = {durationS: 48 * 3600 - 1, speedMps: 2.22, mode: 'treadmill' as const};
  await app.addRun({...shape, title, sides: ['single'], profile: 'rsc'});
  await openSharePreview(app, 'Two days');
  await capture('share-48-hours', {isFullLength: false});
  await saveStitchedImage(app, 'share-image-48-hours');
});

test('share preview states', async ({app, capture}) => {
  const {page} = app;
  await app.addRun({title: 'Morning run'});
  await openSharePreview(app, 'Morning run');

  await app.setPermission('photos', 'blocked');
  await pressButton(app, 'Save to album');
  await capture('share-permission', STATE_OPTIONS);
  await pressButton(app, 'Not now');

  await updateMediaStore(app, {isFailing: true});
  await pressButton(app, 'More');
  await expect(page.getByText('The image wasn’t sent')).toBeVisible({timeout: 60_000});
  await capture('share-failed', STATE_OPTIONS);

  await updateMediaStore(app, {isFailing: false, delayMs: 600_000});
  await pressButton(app, 'More');
  await expect(page.getByText(/^9\d%$/)).toBeVisible({timeout: 60_000});
  await capture('share-progress', STATE_OPTIONS);
  await pressButton(app, 'Cancel');

  await updateMediaStore(app, {delayMs: 0});
  await pressButton(app, 'Share to chat app');
  await expect(page.getByText('WhatsApp')).toBeVisible({timeout: 60_000});
  await capture('share-chat-apps', STATE_OPTIONS);
  await pressButton(app, 'Close');

  await page.evaluate(() => (window.instep.services.media.sharing.installedChatApps = []));
  await pressButton(app, 'Share to chat app');
  await page.getByRole('button', {name: 'Choose another app'}).click({trial: true});
  await capture('share-no-chat-app', STATE_OPTIONS);
  await pressButton(app, 'Close');

  await captureNoiseSegments(app);
  await page.getByRole('switch', {name: 'Include route'}).click();
  await pressButton(app, 'Share to chat app');
  await expect(page.getByText(/^Image too large/)).toBeVisible({timeout: 60_000});
  await capture('share-too-large', STATE_OPTIONS);
});

test('share preview of a run that is not on the phone', async ({app, capture}) => {
  const {page} = app;
  const run = await app.addRun({title: 'Morning run'});
  await openSharePreview(app, 'Morning run');

  await page.evaluate(async row => {
    const {core} = window.instep;
    core.syncEngine.downloadRun = () => new Promise(() => {});
    await core.summaryStore.removeSummaries([row]);
  }, run);
  await replaceRun(app, {...run, isDownloaded: false});
  await capture('share-loading', STATE_OPTIONS);

  await app.setOnline(false);
  await capture('share-offline', STATE_OPTIONS);

  await page.evaluate(() => {
    window.instep.core.syncEngine.downloadRun = () => Promise.reject(new Error('Unavailable'));
  });
  await app.setOnline(true);
  await expect(page.getByRole('button', {name: 'Try again'}).last()).toBeVisible();
  await capture('share-download-failed', STATE_OPTIONS);
});

test('share preview of a run that was deleted', async ({app, capture}) => {
  const run = await app.addRun({title: 'Morning run'});
  await openSharePreview(app, 'Morning run');
  await replaceRun(app, {...run, deleted: true});
  await capture('share-deleted', STATE_OPTIONS);
});

test('export of one run', async ({app, capture}) => {
  await app.addRun({title: 'Morning run'});
  await openExportSheet(app, 'Morning run');
  await capture('export-formats', STATE_OPTIONS);

  await app.page.evaluate(() => (window.instep.services.media.files.isDiskFull = true));
  await pressButton(app, /^CSV/);
  await capture('export-failed', STATE_OPTIONS);
});

test('export of all runs', async ({app, capture}) => {
  await app.addRun();
  await app.addRun({daysAgo: 1, row: {isDownloaded: false}});
  await app.openTab('Profile');
  await pressButton(app, /^Export all runs/);
  await capture('export-all', STATE_OPTIONS);

  await pressButton(app, /^FIT/);
  await expect(app.page.getByText('1 run couldn’t be downloaded')).toBeVisible();
  await capture('export-all-incomplete', STATE_OPTIONS);

  await app.page.evaluate(() => {
    window.instep.core.syncEngine.downloadRun = () => new Promise(() => {});
  });
  await pressButton(app, 'Try again');
  await capture('export-all-progress', STATE_OPTIONS);
});
