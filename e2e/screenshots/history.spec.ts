import {test} from '../support/fixtures';

test('empty', async ({app, page, capture}) => {
  await app.openAsGuest();
  await app.openTab('History');
  await capture('history-empty', {units: ['km']});
  await page.getByRole('button', {name: 'Sync now'}).click();
  await capture('history-sign-in-prompt', {units: ['km']});
});

test('runs', async ({app, capture}) => {
  await app.openAsGuest();
  await app.addTrainingHistory(4);
  await app.addRun({title: 'Evening run', mode: 'indoor', daysAgo: 0, row: {syncState: 'syncing'}});
  await app.addRun({title: 'Hill repeats', daysAgo: 2, row: {syncState: 'failed'}});
  await app.addEightHourRun({
    title: 'Lakeside ultra with the whole club, in rain and snow',
    daysAgo: 5,
    row: {syncState: 'synced'},
  });
  await app.openTab('History');
  await capture('history');
});
