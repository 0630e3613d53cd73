import {EIGHT_HOUR_RUN, SAMPLE_WORKOUT} from '../../dev/sampleData/trainingPlan';
import {runEdited} from '../../src/core/runs/runs.slice';
import type {AppDriver} from '../support/appDriver';
import {expect, test} from '../support/fixtures';
import {chooseRunAction, openRunFromHistory, openSampleRun} from '../support/runDetail';

const KM_ONLY = {units: ['km' as const]};
const MODAL = {...KM_ONLY, isFullLength: false};

/** Opens a run of which only the row is stored. `prepare` runs before it is opened. */
async function openRunWithoutSummary(
  app: AppDriver,
  isDownloaded: boolean,
  prepare: () => unknown,
) {
  await app.openAsGuest();
  const run = await app.addRun({durationS: 1800, row: {isDownloaded, syncState: 'synced'}});
  await app.page.evaluate(stored => window.instep.core.summaryStore.removeSummaries([stored]), run);
  await prepare();
  await openRunFromHistory(app, run.title);
}

test('outdoor run', async ({app, page, capture}) => {
  await openSampleRun(app, {contactLeftPct: 54, notes: 'River path out, forest back.'});
  await capture('run-detail');
  await page.getByRole('button', {name: /^Contact time, Imbalance/}).scrollIntoViewIfNeeded();
  await capture('run-detail-balance', MODAL);
  await page.getByRole('img', {name: 'Pace over time'}).hover();
  await page.mouse.down();
  await page.mouse.move(280, 420, {steps: 5});
  await capture('run-detail-readout', {...MODAL, sizes: ['large']});
});

test('workout', async ({app, capture}) => {
  const sprint = {end: {type: 'time' as const, durationS: 30}, targetPace: null};
  const blocks = [...SAMPLE_WORKOUT.blocks, {repetitionCount: 20, work: sprint, recovery: sprint}];
  const workout = {...SAMPLE_WORKOUT, blocks};
  await openSampleRun(app, {title: 'Track intervals', mode: 'indoor', workout});
  await capture('run-detail-workout');
});

test('single pod', async ({app, capture}) => {
  await openSampleRun(app, {...EIGHT_HOUR_RUN, sides: ['single']});
  await capture('run-detail-single-pod', KM_ONLY);
});

test('RSC pod and failed sync', async ({app, capture}) => {
  await openSampleRun(app, {
    mode: 'indoor',
    sides: ['single'],
    profile: 'rsc',
    row: {syncState: 'failed'},
  });
  await capture('run-detail-rsc', KM_ONLY);
});

test('longest content', async ({app, page, capture}) => {
  await openSampleRun(app, {
    title: 'Forty-eight hours around the lake with the whole club, in rain and then in snow',
    notes: 'Ate at every lap and changed shoes twice. '.repeat(47),
    durationS: 48 * 3600 - 1,
    speedMps: 2.2,
    lapDistanceM: 1200,
  });
  await capture('run-detail-longest');
  await page.getByRole('button', {name: /Show all \d+ splits/}).click();
  await capture('run-detail-all-splits', MODAL);
});

test('actions, edit and delete', async ({app, page, capture}) => {
  await openSampleRun(app, {mode: 'treadmill', durationS: 1800});
  await page.getByRole('button', {name: 'More actions'}).click();
  await capture('run-detail-actions', MODAL);
  await page.getByRole('button', {name: 'Edit title and notes'}).click();
  await page.getByRole('textbox', {name: 'Notes'}).fill('New shoes. Left calf tight after 4 km.');
  await capture('run-detail-edit', MODAL);
  await page.getByRole('button', {name: 'Close'}).click();
  await capture('run-detail-discard', MODAL);
  await page.getByRole('button', {name: 'Discard'}).click();
  await chooseRunAction(app, 'Delete run');
  await expect(page.getByText('Delete this run?')).toBeVisible();
  await capture('run-detail-delete', MODAL);
});

test('treadmill correction', async ({app, page, capture}) => {
  await openSampleRun(app, {mode: 'treadmill', durationS: 1800});
  await page.getByRole('button', {name: 'Match the treadmill'}).click();
  const field = page.getByRole('textbox', {name: 'Treadmill distance'});
  await field.fill('9');
  await page.getByRole('button', {name: 'Save'}).click();
  await capture('run-detail-correction-refused', MODAL);
  await field.fill('6.1');
  await capture('run-detail-correction', {isFullLength: false});
  await page.getByRole('button', {name: 'Save'}).click();
  await capture('run-detail-corrected', MODAL);
});

test('downloading', async ({app, page, capture}) => {
  await openRunWithoutSummary(app, false, () =>
    page.evaluate(() => {
      window.instep.core.syncEngine.downloadRun = () => new Promise(() => {});
    }),
  );
  await capture('run-detail-downloading', KM_ONLY);
});

test('not downloaded', async ({app, capture}) => {
  await openRunWithoutSummary(app, false, () => app.setOnline(false));
  await capture('run-detail-offline', KM_ONLY);
  await app.setOnline(true);
  await capture('run-detail-download-failed', KM_ONLY);
});

test('unreadable', async ({app, page, capture}) => {
  await openRunWithoutSummary(app, true, () =>
    page.evaluate(() => {
      window.instep.services.storage.faults.areReadsFailing = true;
    }),
  );
  await capture('run-detail-unreadable', KM_ONLY);
});

test('deleted meanwhile', async ({app, page, capture}) => {
  const run = await openSampleRun(app, {durationS: 600});
  await page.evaluate(
    action => void window.instep.core.dispatch(action),
    runEdited({id: run.id, changes: {deleted: true}, wallTimeMs: run.updatedAt}),
  );
  await capture('run-detail-deleted', KM_ONLY);
});
