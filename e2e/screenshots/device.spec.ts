import type {AdapterState} from '../../src/services/bluetooth/bluetooth';
import type {AppDriver} from '../support/appDriver';
import {KM_ONLY} from '../support/captureScreen';
import {test} from '../support/fixtures';

function setAdapterState({page}: AppDriver, state: AdapterState) {
  return page.evaluate(value => window.instep.services.bluetooth.setAdapterState(value), state);
}

test.beforeEach(async ({app}) => {
  await app.openAsGuest();
  await app.freezeTime();
});

test('scanning', async ({app, page, capture}) => {
  for (const key of ['left', 'right', 'rsc'] as const) {
    await app.setPodInRange(key, false);
  }
  await app.openTab('Device');
  await capture('device-scanning', KM_ONLY);
  await app.fastForward(15);
  await capture('device-none-found', KM_ONLY);
  await page.getByRole('button', {name: 'Scan again'}).click();
  await page.evaluate(() => window.instep.services.bluetooth.failScan('locationOff'));
  await capture('device-location-off', KM_ONLY);
  await page.getByRole('button', {name: 'Scan again'}).click();
  await page.evaluate(() => window.instep.services.bluetooth.failScan('failed'));
  await capture('device-scan-failed', KM_ONLY);
  await setAdapterState(app, 'unsupported');
  await capture('device-unsupported', KM_ONLY);
});

test('pairing', async ({app, page, capture}) => {
  await app.openTab('Device');
  await capture('device-nearby', KM_ONLY);
  await page.getByRole('button', {name: 'Pair Instep 7C21'}).click();
  await capture('device-side-sheet', KM_ONLY);
  await app.setPodInRange('left', false);
  await page.getByRole('button', {name: 'Left shoe'}).click();
  await capture('device-pairing', KM_ONLY);
  await app.fastForward(10);
  await capture('device-pairing-failed', KM_ONLY);
});

test('one pod', async ({app, page, capture}) => {
  await page.evaluate(() => window.instep.pairPod('left'));
  await app.openTab('Device');
  await capture('device-one-pod', KM_ONLY);
  await page.evaluate(() => {
    const {services, core} = window.instep;
    for (const {id} of core.getState().pods.paired) {
      services.bluetooth.sendMeasurement(id, new Uint8Array(3));
    }
  });
  await capture('device-unreadable-packets', KM_ONLY);
  await page.getByRole('button', {name: 'Unpair Instep 7C21'}).click();
  await capture('device-unpair', KM_ONLY);
});

test('two pods', async ({app, page, capture}) => {
  await app.updatePod('right', {isMoving: false});
  await app.pairPods('both');
  await app.openTab('Device');
  await capture('device-two-pods', KM_ONLY);
  await page.evaluate(() => window.instep.simulator.setBattery('left', 9));
  await app.setPodInRange('right', false);
  await capture('device-pod-problems', KM_ONLY);
  await setAdapterState(app, 'off');
  await capture('device-bluetooth-off', KM_ONLY);
});

test('pods in use', async ({app, page, capture}) => {
  await app.pairPods('both');
  await app.openTab('Device');
  await page.evaluate(() => window.instep.core.calibration.startCalibration());
  await capture('device-in-use', KM_ONLY);
});

test('RSC pod', async ({app, page, capture}) => {
  await app.pairPods('rsc');
  await app.openTab('Device');
  await capture('device-rsc', KM_ONLY);
  await page.getByRole('button', {name: 'Pair Instep 7C21'}).click();
  await capture('device-second-pod-sheet', KM_ONLY);
});

test('permission', async ({app, page, capture}) => {
  await app.setPermission('bluetooth', 'requestable');
  await app.openTab('Device');
  await capture('device-permission', KM_ONLY);
  await app.setPermission('bluetooth', 'blocked');
  await page.getByRole('button', {name: 'Continue'}).click();
  await capture('device-permission-denied', KM_ONLY);
});
