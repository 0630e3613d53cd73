import type {AppDriver} from './support/appDriver';
import {expect, test} from './support/fixtures';
import {chooseRunAction, openRunFromHistory, openSampleRun} from './support/runDetail';

async function recordRun(app: AppDriver, pods: 'both' | 'single') {
  await app.openAsGuest();
  await app.pairPods(pods);
  await app.updateRunner({contactLeftPct: 54});
  await app.freezeTime();
  await app.startRun('treadmill');
  await app.fastForward(90);
  await app.holdStopButton();
}

test('a two-pod run shows left and right bars and flags a metric at 54/46', async ({app, page}) => {
  await recordRun(app, 'both');

  const contactRow = page.getByRole('button', {name: /^Contact time, .*L 54\.0%, .*R 46\.0%/});
  await expect(contactRow).toContainText('Imbalance');
  await expect(page.getByRole('button', {name: /, L [\d.]+%, .+, R [\d.]+%/})).toHaveCount(12);
});

test('a single-pod run has no balance section', async ({app, page}) => {
  await recordRun(app, 'single');

  await expect(page.getByRole('heading', {name: 'Splits'})).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Balance'})).toHaveCount(0);
});

test('an edited title and notes survive a relaunch', async ({app, page}) => {
  await openSampleRun(app, {durationS: 600});
  await chooseRunAction(app, 'Edit title and notes');
  await page.getByRole('textbox', {name: 'Title'}).fill('Río loop 🏃');
  await page.getByRole('textbox', {name: 'Notes'}).fill('New shoes');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByText('Run saved')).toBeVisible();

  await app.relaunch();
  await openRunFromHistory(app, 'Río loop 🏃');

  await expect(page.getByRole('button', {name: 'Notes: New shoes'})).toBeVisible();
});

test('a deleted run disappears from History', async ({app, page}) => {
  await openSampleRun(app, {durationS: 600});

  await chooseRunAction(app, 'Delete run');
  await page.getByRole('button', {name: 'Delete', exact: true}).click();

  await expect(page.getByRole('heading', {name: 'No runs yet'})).toBeVisible();
});

test('a treadmill correction changes the distance and splits until it is undone', async ({
  app,
  page,
}) => {
  await openSampleRun(app, {mode: 'treadmill', durationS: 600, speedMps: 4, isNoisy: false});

  await page.getByRole('button', {name: 'Match the treadmill'}).click();
  await page.getByRole('textbox', {name: 'Treadmill distance'}).fill(' 2,5 ');
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByRole('group', {name: 'Distance, 2.50 km'})).toBeVisible();
  await expect(page.getByRole('group', {name: 'km 1, 4:00 /km'})).toBeVisible();

  await page.getByRole('button', {name: 'Corrected by +4.2%'}).click();
  await page.getByRole('button', {name: 'Undo correction'}).click();
  await expect(page.getByRole('group', {name: 'Distance, 2.40 km'})).toBeVisible();
  await expect(page.getByRole('group', {name: 'km 1, 4:10 /km'})).toBeVisible();
});

test('dragging across a chart reads out the value under the finger', async ({app, page}) => {
  await openSampleRun(app, {mode: 'indoor', durationS: 600, speedMps: 4, isNoisy: false});
  const chart = page.getByRole('img', {name: 'Pace over time'});

  await chart.hover();
  await page.mouse.down();
  await page.mouse.move(389, (await chart.boundingBox())?.y ?? 0, {steps: 12});

  await expect(chart).toContainText('4:10 /km10:00');
});
