import {KM_ONLY} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {openWorkouts} from '../support/workouts';

test('Workouts and the editor', async ({app, page, capture}) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', {name}).last().click();
  await app.openAsGuest();
  await openWorkouts(app);
  await capture('workouts');
  await pressButton(/^Ladder/);
  await capture('workouts-preset', KM_ONLY);
  await pressButton('Close');

  await pressButton('New workout');
  await pressButton('Add a block');
  await page.getByRole('textbox', {name: 'Name'}).fill('Tuesday track session with the whole club');
  await pressButton(/^Run, 400 m/);
  await page.getByRole('switch', {name: 'Target pace'}).click();
  await capture('workout-step', KM_ONLY);
  await page.getByRole('textbox', {name: 'Distance'}).fill('5');
  await page.getByRole('textbox', {name: 'Slowest pace (min/km), minutes'}).fill('3');
  await pressButton('Done');
  await capture('workout-step-errors', KM_ONLY);
  await page.getByRole('textbox', {name: 'Distance'}).fill('1600');
  await page.getByRole('textbox', {name: 'Slowest pace (min/km), minutes'}).fill('5');
  await pressButton('Done');
  await capture('workout-editor');
  await pressButton('Back');
  await capture('workout-editor-discard', KM_ONLY);
  await pressButton('Keep editing');
  await pressButton('Save workout');
  await pressButton(/^Tuesday track/);
  await capture('workouts-own');
  await pressButton('Delete');
  await page.getByRole('button', {name: 'Delete workout'}).waitFor();
  await capture('workouts-delete', KM_ONLY);
});

test('Run settings', async ({app, page, capture}) => {
  await app.openAsGuest();
  await app.openTab('Profile');
  await page.getByRole('button', {name: /^Run settings/}).click();
  await capture('run-settings', KM_ONLY);
  await page.getByRole('button', {name: /^Cadence range/}).click();
  await capture('run-settings-cadence', KM_ONLY);
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: /^Pace range/}).click();
  await page.getByRole('heading', {name: 'Pace range'}).waitFor();
  await capture('run-settings-pace', KM_ONLY);
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('switch', {name: 'Voice'}).click();
  await page.getByRole('switch', {name: 'Vibration'}).click();
  await page.evaluate(() => window.instep.changeSettings({treadmillScale: 1.0314}));
  await capture('run-settings-changed');
});
