import {expect, test} from './support/fixtures';

const LOCATION_BANNER = 'Location lost, distance from pod continues';

test('a guest’s treadmill run is in History as local, and Sync asks to sign in', async ({
  app,
  page,
}) => {
  await app.openAsGuest();
  await page.getByRole('button', {name: 'Start run'}).click();
  await page.getByRole('button', {name: 'Pair Instep 7C21'}).click();
  await page.getByRole('button', {name: 'I have one pod'}).click();
  await expect(page.getByText('Connected').filter({visible: true}).first()).toBeVisible();
  await app.freezeTime(4);
  await app.openTab('Home');

  await page.getByRole('radio', {name: 'Treadmill'}).click();
  await page.getByRole('button', {name: 'Start run'}).click();
  await app.fastForward(100);
  await app.holdStopButton();
  await page.getByRole('button', {name: 'Back'}).click();
  await app.openTab('History');

  await expect(page.getByRole('button', {name: /0\.40 km.*Treadmill, Local/})).toBeVisible();
  await page.getByRole('button', {name: 'Sync now'}).click();
  await expect(page.getByRole('heading', {name: 'Sign in to sync'})).toBeVisible();
});

test.describe('with two pods at 4 m/s', () => {
  test.beforeEach(async ({app}) => {
    await app.openAsGuest();
    await app.pairPods();
    await app.freezeTime(4);
  });

  test('the pace tile follows a speed change within a second', async ({app, page}) => {
    const pace = page.getByTestId('live-pace');
    await app.startRun();
    await app.fastForward(10);
    await expect(pace).toHaveText('4:10');

    await app.updateRunner({speedMps: 5});

    await app.fastForward(1);
    await expect(pace).toHaveText('3:51');
    await app.fastForward(2);
    await expect(pace).toHaveText('3:20');
  });

  test('a location banner shows while fixes are missing, and distance keeps rising', async ({
    app,
    page,
  }) => {
    await app.startRun('outdoor');
    await app.fastForward(10);

    await app.updateRunner({hasGpsSignal: false});
    await app.fastForward(10);
    await expect(page.getByText(LOCATION_BANNER)).toBeVisible();
    await expect(page.getByTestId('live-distance')).toHaveText('0.08');
    await app.fastForward(10);
    await expect(page.getByTestId('live-distance')).toHaveText('0.12');

    await app.updateRunner({hasGpsSignal: true});
    await app.fastForward(2);
    await expect(page.getByText(LOCATION_BANNER)).toBeHidden();
  });

  test('a swipe shows the running form page', async ({app, page}) => {
    await app.startRun();
    await page.getByTestId('live-distance').hover();

    await page.mouse.down();
    await page.mouse.move(30, 420, {steps: 6});
    await page.mouse.up();

    await expect(page.getByRole('tab', {name: 'Running form', selected: true})).toBeVisible();
    await expect(page.getByTestId('live-balance')).toBeInViewport({ratio: 1});
  });

  test('a finished run survives a restart', async ({app, page}) => {
    await app.startRun();
    await app.fastForward(100);
    await app.holdStopButton();
    await expect(page.getByRole('button', {name: 'Back'})).toBeVisible();

    await app.relaunch();
    await app.openTab('History');

    await expect(page.getByRole('button', {name: /0\.40 km.*1:40/})).toBeVisible();
  });

  test('a reload in the middle of a run loses no time or distance', async ({app, page}) => {
    await app.startRun();
    await app.fastForward(100);

    await app.relaunch(40);
    await app.fastForward(10);

    await expect(page.getByTestId('live-time')).toHaveText('2:30');
    await expect(page.getByTestId('live-distance')).toHaveText('0.60');
  });
});
