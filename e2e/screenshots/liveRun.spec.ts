import {buildWorkout} from '../../dev/testing/builders';
import type {Workout} from '../../src/domain/workouts/workout';
import {KM_ONLY} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

const WORKOUT: Workout = {
  ...buildWorkout({fastestSPerKm: 240, slowestSPerKm: 260}),
  warmUp: {end: {type: 'lap'}, targetPace: null},
};

test.beforeEach(async ({app}) => {
  await app.openAsGuest();
  await app.pairPods();
  await app.freezeTime(3.36);
});

test('a treadmill run', async ({app, page, capture}) => {
  await app.startRun('treadmill');
  await app.fastForward(20);
  await app.holdStopButton();
  await capture('live-too-short', KM_ONLY);
  await page.getByRole('button', {name: 'Back to my run'}).click();
  await app.fastForward(614);
  await capture('live');
  await app.setPodInRange('right', false);
  await capture('live-reconnecting', KM_ONLY);
  await app.setPodInRange('right', true);
  await page.getByRole('tab', {name: 'Running form'}).click();
  await page.getByRole('button', {name: 'Lap', exact: true}).click();
  await capture('live-form-page', KM_ONLY);
  await app.fastForward(40);
  await page.getByRole('tab', {name: 'Lap figures'}).click();
  await page.getByRole('button', {name: 'Pause'}).click();
  await capture('live-paused-lap-page', KM_ONLY);
});

test('an outdoor run with faults', async ({app, page, capture}) => {
  await app.updateRunner({hasGpsSignal: false});
  await app.startRun('outdoor');
  await app.fastForward(2);
  await capture('live-finding-gps', KM_ONLY);
  await app.updateRunner({hasGpsSignal: true});
  await app.fastForward(900);
  await app.updateRunner({hasGpsSignal: false});
  await app.fastForward(8);
  await capture('live-location-lost');
  await page.evaluate(() => window.instep.services.bluetooth.setAdapterState('off'));
  await app.fastForward(8);
  await capture('live-bluetooth-off', KM_ONLY);
  await app.holdStopButton();
  await capture('live-distance-missing', KM_ONLY);
  await app.relaunch(1200);
  await capture('live-recovery', KM_ONLY);
});

test('a workout', async ({app, page, capture}) => {
  await page.evaluate(
    workout =>
      window.instep.core.recording.startRun({mode: 'outdoor', workout, isLocationUsed: true}),
    WORKOUT,
  );
  await app.fastForward(120);
  await capture('live-workout-warm-up', KM_ONLY);
  await app.updateRunner({speedMps: 4});
  await page.getByRole('button', {name: 'Next step'}).click();
  await app.fastForward(40);
  await capture('live-workout-step');
  await app.fastForward(1200);
  await page.getByRole('tab', {name: 'Route'}).click();
  await capture('live-workout-complete', KM_ONLY);
});

test('long figures and a failed save', async ({app, page, capture}) => {
  await app.updateRunner({speedMps: 1.3});
  await app.setPermission('location', 'blocked');
  await page.getByRole('button', {name: 'Start run'}).click();
  await page.getByRole('button', {name: 'Start with pod only'}).click();
  await app.fastForward(5);
  await app.relaunch(11 * 3600);
  await page.getByRole('button', {name: 'I kept running'}).click();
  await app.fastForward(10);
  await capture('live-long-figures');
  await page.evaluate(() => {
    window.instep.services.storage.faults.areWritesFailing = true;
  });
  await app.fastForward(6);
  await capture('live-write-failed', KM_ONLY);
  await app.holdStopButton();
  await capture('live-save-failed', KM_ONLY);
  await page.getByRole('button', {name: 'Discard run'}).click();
  await capture('live-save-failed-discard', KM_ONLY);
});

test('a run that reaches the duration limit', async ({app, page, capture}) => {
  await app.startRun('treadmill');
  await app.fastForward(60);
  await app.relaunch(48 * 3600 - 120);
  await page.getByRole('button', {name: 'I kept running'}).click();
  await app.fastForward(90);
  await expect(page.getByRole('dialog')).toContainText('48');
  await capture('live-duration-limit', KM_ONLY);
});

test.describe('a render error', () => {
  test.use({allowedConsolePattern: /TypeError/});

  test('during a run', async ({app, capture}) => {
    await app.startRun('treadmill');
    await app.page.evaluate(() => {
      const {dispatch, getState} = window.instep.core;
      const run = getState().recording.activeRun;
      // Only the screen reads `currentLap`.
      const payload = {...run, figures: {...run?.figures, currentLap: null}};
      dispatch({type: 'recording/activeRunUpdated', payload});
    });
    await capture('crash', KM_ONLY);
  });
});
