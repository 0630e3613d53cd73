import {expect, test} from './support/fixtures';
import {openRunFromHistory} from './support/runDetail';
import {openTrends} from './support/trends';

/** 2.64 km at 5:03 /km. */
const STEADY_RUN = {mode: 'treadmill', durationS: 800, speedMps: 3.3, isNoisy: false} as const;

test.beforeEach(({app}) => app.openAsGuest());

test('a metric opens a sheet with its chart, usual value and source', async ({app, page}) => {
  for (const daysAgo of [2, 3, 4]) {
    await app.addRun({...STEADY_RUN, title: 'Earlier run', daysAgo});
  }
  await app.addRun({...STEADY_RUN, title: 'Latest run'});
  await openRunFromHistory(app, 'Latest run');

  await page.getByRole('button', {name: /^Contact time, \d+ ms/}).click();

  const sheet = page.getByRole('dialog', {name: 'Contact time'});
  await expect(sheet.getByText('How long your foot stays on the ground')).toBeVisible();
  await expect(sheet.getByRole('img', {name: 'Contact time over time'})).toBeVisible();
  await expect(sheet.getByRole('heading', {name: 'At 5:00–5:20 /km'})).toBeVisible();
  await expect(sheet.getByLabel('Difference, 0 ms')).toBeVisible();
  await expect(sheet.getByText('Source: Garmin')).toBeVisible();
  await sheet.getByRole('button', {name: 'Close'}).click();
  await expect(sheet).toBeHidden();
});

test('Trends shows distance, a lasting imbalance and the run that set a record', async ({
  app,
  page,
}) => {
  await openTrends(app);
  await expect(page.getByText('Trends start at 3 runs')).toBeVisible();

  await app.addRun({...STEADY_RUN, contactLeftPct: 53, daysAgo: 1});
  await app.addRun({...STEADY_RUN, contactLeftPct: 53, daysAgo: 8});
  await app.addRun({...STEADY_RUN, contactLeftPct: 53, daysAgo: 15, speedMps: 4, title: 'Tempo'});

  await expect(page.getByLabel('Total, 8.5 km')).toBeVisible();
  await expect(page.getByText('5:00–5:20 /km')).toBeVisible();
  await expect(
    page.getByText('Contact time was higher on the left in 3 of the last 3'),
  ).toBeVisible();
  await page.getByRole('button', {name: /^1 km, .*, 4:10$/}).click();
  await expect(page.getByRole('heading', {name: 'Tempo'})).toBeVisible();
  await expect(page.getByText('Record', {exact: true})).toHaveCount(2);
});
