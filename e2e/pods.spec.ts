import {runCalibrationLap} from './support/calibration';
import {expect, test} from './support/fixtures';

test('two pods are paired as left and right, and reconnect after a relaunch', async ({
  app,
  page,
}) => {
  await app.openAsGuest();
  await app.openTab('Device');
  await expect(page.getByText('Strong signal · -52 dBm')).toBeVisible();

  await page.getByRole('button', {name: 'Pair Instep 7C21'}).click();
  await page.getByRole('button', {name: 'Left shoe'}).click();
  await page.getByRole('button', {name: 'Pair Instep 9F04'}).click();
  await expect(page.getByText('Instep 9F04 paired')).toBeVisible();
  await app.relaunch();
  await app.openTab('Device');

  await expect(page.getByTestId('pod-left')).toContainText(/Instep 7C21.*Connected/);
  await expect(page.getByTestId('pod-right')).toContainText(/Instep 9F04.*Connected/);
});

test.describe('calibrating over 400 m', () => {
  test.beforeEach(async ({app, page}) => {
    await app.openAsGuest();
    await app.pairPods('single');
    await app.openTab('Device');
    await page.getByRole('button', {name: 'Calibrate'}).click();
  });

  test('a raw reading of 392 m saves the factor 1.0204 and shows its date', async ({app, page}) => {
    await runCalibrationLap(app, {left: 392});
    await expect(page.getByLabel('Measured, 392.0 m')).toBeVisible();
    await expect(page.getByLabel('New factor, 1.0204')).toBeVisible();

    await page.getByRole('button', {name: 'Save calibration'}).click();

    await expect(page.getByLabel(/^Factor · \d{1,2} [A-Z][a-z]{2}, 1\.0204$/)).toBeVisible();
  });

  test('a raw reading of 300 m is refused with the retry message', async ({app, page}) => {
    await runCalibrationLap(app, {left: 300});

    await expect(page.getByText('Check the pod is fixed firmly and retry')).toBeVisible();
    await expect(page.getByRole('button', {name: 'Save calibration'})).toBeHidden();
    await page.getByRole('button', {name: 'Back'}).click();
    await expect(page.getByLabel('Factor, 1.0000')).toBeVisible();
  });
});
