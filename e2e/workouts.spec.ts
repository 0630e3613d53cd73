import {expect, test} from './support/fixtures';
import {openWorkouts} from './support/workouts';

test('a 3 × 400 m workout ends in a lap table with its three repetitions', async ({app, page}) => {
  await app.openAsGuest();
  await app.pairPods();
  await app.freezeTime(4);
  await openWorkouts(app);
  await page.getByRole('button', {name: /^3 × 400 m/}).click();
  await page.getByRole('dialog').getByRole('radio', {name: 'Indoor'}).click();
  await page.getByRole('button', {name: 'Start workout'}).click();

  await app.fastForward(20);
  await page.getByRole('button', {name: 'Next step'}).click();
  await expect(page.getByText('Run 1 of 3', {exact: true})).toBeVisible();
  await app.fastForward(3 * (100 + 90) + 10);
  await app.holdStopButton();

  for (const number of [1, 2, 3]) {
    await expect(
      page.getByRole('group', {name: `Rep ${number}, 1:40, 400 m, 4:10 /km`}).first(),
    ).toBeVisible();
  }
});
