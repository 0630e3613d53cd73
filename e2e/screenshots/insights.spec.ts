import type {Page} from '@playwright/test';
import type {CaptureOptions} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {openRunFromHistory} from '../support/runDetail';
import {openTrends} from '../support/trends';

const KM_ONLY: CaptureOptions = {units: ['km']};
const ONE_PICTURE: CaptureOptions = {units: ['km'], sizes: ['large'], isFullLength: false};

/** The control that opens each distinct illustration. */
const METRIC_CONTROLS = {
  pace: /^About pace/i,
  cadence: /^About cadence/i,
  stride: /^About stride/i,
  flight: /^Flight time, \d+ ms$/,
  ratio: /^Vertical ratio, /,
  pitch: /^Landing pitch, /,
  roll: /^Landing roll, /,
  stiffness: /^Leg stiffness, /,
  speedLoss: /^Speed loss, /,
  power: /^Posture power, /,
  impact: /^Impact, /,
};

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name}).first().click();
}

function scrollToCard(page: Page, name: string) {
  return page.getByRole('heading', {name}).evaluate(heading => heading.scrollIntoView());
}

/** Makes the stored figures unreadable (`reject`) or keeps them loading (`hang`). */
function breakFigures(page: Page, fault: 'reject' | 'hang') {
  return page.evaluate(kind => {
    window.instep.core.summaryStore.readFigures = () =>
      kind === 'hang' ? new Promise(() => {}) : Promise.reject(new Error('Storage is unreadable'));
  }, fault);
}

test.beforeEach(({app}) => app.openAsGuest());

test('a run among earlier ones', async ({app, page, capture}) => {
  await app.addTrainingHistory(3);
  await app.addRun({title: 'Half marathon', durationS: 6450});
  await openRunFromHistory(app, 'Half marathon');
  for (const [name, heading] of Object.entries({
    form: 'Running form',
    fatigue: 'Form under fatigue',
    efforts: 'Best efforts',
  })) {
    await scrollToCard(page, heading);
    await capture(`insights-${name}`, {isFullLength: false});
  }
  await pressButton(page, /^Contact time, \d+ ms/);
  await capture('insights-sheet');
});

test('every illustration, on a first short run', async ({app, page, capture}) => {
  test.slow();
  await app.addRun({title: 'First run', durationS: 600, sides: ['single']});
  await openRunFromHistory(app, 'First run');
  await scrollToCard(page, 'Form under fatigue');
  await capture('insights-fatigue-short', ONE_PICTURE);
  for (const [name, control] of Object.entries(METRIC_CONTROLS)) {
    await pressButton(page, control);
    await capture(`insights-sheet-${name}`, ONE_PICTURE);
    await pressButton(page, 'Close');
    await expect(page.getByRole('button', {name: 'Close'})).toBeHidden();
  }
});

test('trends', async ({app, page, capture}) => {
  await app.addTrainingHistory();
  await openTrends(app);
  await capture('trends-weeks');
  await page.getByRole('radio', {name: 'Monthly'}).click();
  await capture('trends-months', KM_ONLY);
});

test('trends with few runs', async ({app, page, capture}) => {
  await app.addRun({daysAgo: 100, contactLeftPct: 53});
  await openTrends(app);
  await capture('trends-too-few', KM_ONLY);
  await app.addRun({daysAgo: 108, contactLeftPct: 52.4});
  await app.addRun({daysAgo: 122, contactLeftPct: 52.8});
  await capture('trends-empty-period', KM_ONLY);
  await pressButton(page, 'Show earlier runs');
  await capture('trends-imbalance', KM_ONLY);
});

test('a metric whose earlier runs load or fail', async ({app, page, capture}) => {
  await app.addRun({title: 'Earlier run', daysAgo: 2, durationS: 600});
  await app.addRun({title: 'Tempo', durationS: 1200});
  await openRunFromHistory(app, 'Tempo');
  for (const [fault, name] of [
    ['hang', 'loading'],
    ['reject', 'error'],
  ] as const) {
    await breakFigures(page, fault);
    await pressButton(page, /^Contact time, \d+ ms/);
    await scrollToCard(page, 'Your usual');
    await capture(`insights-sheet-${name}`, {...KM_ONLY, isFullLength: false});
    await pressButton(page, 'Close');
  }
});

test('trends with runs that are still in the cloud', async ({app, page, capture}) => {
  await app.addTrainingHistory(1);
  const run = await app.addRun({daysAgo: 9, row: {isDownloaded: false, syncState: 'synced'}});
  await page.evaluate(stored => window.instep.core.summaryStore.removeSummaries([stored]), run);
  await openTrends(app);
  await page.getByText(/still in the cloud/).scrollIntoViewIfNeeded();
  await capture('trends-in-cloud', {...KM_ONLY, isFullLength: false});
});

test('trends that load or fail', async ({app, page, capture}) => {
  await app.addTrainingHistory(1);
  await breakFigures(page, 'hang');
  await openTrends(app);
  await capture('trends-loading', KM_ONLY);
  await breakFigures(page, 'reject');
  await page.getByRole('radio', {name: 'Runs'}).click();
  await openTrends(app);
  await expect(page.getByText('Your form trends couldn’t be read')).toBeVisible();
  await capture('trends-error', KM_ONLY);
});
