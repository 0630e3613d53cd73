import {runCalibrationLap, startCalibration, stopCalibration} from '../support/calibration';
import {KM_ONLY} from '../support/captureScreen';
import {test} from '../support/fixtures';

test.beforeEach(async ({app, page}) => {
  await app.openAsGuest();
  await app.pairPods('both');
  await app.openTab('Device');
  await page.getByRole('button', {name: 'Calibrate'}).click();
});

test('setup', async ({app, page, capture}) => {
  await capture('calibration-setup', KM_ONLY);
  await page.getByRole('radio', {name: 'Custom'}).click();
  await page.getByLabel('Distance in meters').fill('1,600');
  await page.getByRole('button', {name: 'Start', exact: true}).click();
  await app.setPodInRange('right', false);
  await capture('calibration-custom', KM_ONLY);
});

test('measuring', async ({app, page, capture}) => {
  await startCalibration(app);
  await app.fastForward(62);
  await capture('calibration-running', KM_ONLY);
  await page.getByRole('button', {name: 'Back'}).click();
  await capture('calibration-leave', KM_ONLY);
  await page.getByRole('button', {name: 'Keep calibrating'}).click();
  await app.setPodInRange('right', false);
  await app.fastForward(38);
  await capture('calibration-dropout', KM_ONLY);
  await stopCalibration(app);
  await capture('calibration-stopping', KM_ONLY);
  await app.setPodInRange('right', true);
  await app.fastForward(1);
  await capture('calibration-interrupted', KM_ONLY);
});

test('saving', async ({app, page, capture}) => {
  await runCalibrationLap(app, {left: 392, right: 403});
  await capture('calibration-review', KM_ONLY);
  await page.getByRole('button', {name: 'Save calibration'}).click();
  await capture('calibration-saved', KM_ONLY);
  await page.getByRole('button', {name: 'Reset to 1.0'}).click();
  await capture('calibration-reset', KM_ONLY);
});

test('refusal', async ({app, page, capture}) => {
  await runCalibrationLap(app, {left: 300, right: 398});
  await capture('calibration-refused', KM_ONLY);
  await page.getByRole('button', {name: 'I ran a different distance'}).click();
  await capture('calibration-correction', KM_ONLY);
});
