import {getAdminFirestore} from '../dev/emulators/adminClient';
import {COLD_START_TIMEOUT_MS, openSignedIn} from './support/account';
import type {AppDriver} from './support/appDriver';
import {expect, test} from './support/fixtures';
import {chooseRunAction, openRunFromHistory} from './support/runDetail';

const FIREBASE = {tag: '@firebase'};

function getRunsRef(userId: string) {
  return getAdminFirestore().collection(`users/${userId}/runs`);
}

function getRunRow({page}: AppDriver, syncLabel: string) {
  return page.getByRole('button', {name: new RegExp(`, ${syncLabel}$`)});
}

async function addSyncedRun(app: AppDriver) {
  const run = await app.addRun({title: 'River loop', durationS: 900});
  await app.openTab('History');
  await expect(getRunRow(app, 'Synced')).toBeVisible();
  return run;
}

test('a run finished offline is local, and synced once online', FIREBASE, async ({app, page}) => {
  const {userId} = await openSignedIn(app);
  await app.pairPods();
  await app.freezeTime(4);
  await app.setOnline(false);
  await app.startRun('treadmill');
  await app.fastForward(90);
  await app.holdStopButton();
  await page.getByRole('button', {name: 'Back'}).click();
  await app.openTab('History');
  await expect(getRunRow(app, 'Local')).toBeVisible();
  expect(await getRunsRef(userId).listDocuments()).toEqual([]);

  await app.setOnline(true);

  await expect(getRunRow(app, 'Synced')).toBeVisible({timeout: 30_000});
  const {docs} = await getRunsRef(userId).get();
  expect(docs.map(snapshot => snapshot.data())).toMatchObject([
    {mode: 'treadmill', durationS: 90, distanceM: expect.closeTo(360, 0), deleted: false},
  ]);
});

test('a deleted run leaves History and then the server', FIREBASE, async ({app, page}) => {
  const {userId} = await openSignedIn(app);
  const run = await addSyncedRun(app);
  expect((await getRunsRef(userId).doc(run.id).collection('chunks').get()).size).toBe(3);
  await openRunFromHistory(app, 'River loop');

  await chooseRunAction(app, 'Delete run');
  await page.getByRole('button', {name: 'Delete', exact: true}).click();

  await expect(page.getByRole('heading', {name: 'No runs yet'})).toBeVisible();
  // `listDocuments` also lists an absent run document that still has subdocuments.
  await expect
    .poll(async () => (await getRunsRef(userId).listDocuments()).length, {
      timeout: COLD_START_TIMEOUT_MS,
    })
    .toBe(0);
});

test('a run appears on a second phone', FIREBASE, async ({app, createSecondApp}) => {
  const {userId, email} = await openSignedIn(app);
  const run = await addSyncedRun(app);
  const secondApp = await createSecondApp();

  await openSignedIn(secondApp, email);
  await openRunFromHistory(secondApp, 'River loop');

  await expect(secondApp.page.getByRole('heading', {name: 'Balance'})).toBeVisible();
  await expect
    .poll(async () => (await secondApp.getState()).runs.entities)
    .toEqual({[run.id]: {...run, syncState: 'synced'}});
  expect((await getRunsRef(userId).doc(run.id).get()).get('title')).toBe('River loop');
});
