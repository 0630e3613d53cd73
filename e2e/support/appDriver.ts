import {expect, type Page} from '@playwright/test';
import type {} from '../../dev/preview/createPreview';
import type {SampleRunOptions} from '../../dev/sampleData/sampleData';
import type {PodSettings, RunnerSettings, SimulatedPodKey} from '../../dev/simulator/simulator';
import type {RunMode} from '../../src/domain/runs/run';
import type {Units} from '../../src/domain/units';
import type {TabRoutes} from '../../src/navigation/routes';
import type {PermissionName, PermissionStatus} from '../../src/services/permissions/permissions';

/** Common steps on the preview's app page. Anything else is reachable through `window.instep`. */
export function createAppDriver(page: Page) {
  async function waitForLaunch() {
    await page.waitForFunction(
      () => (window.instep?.core.getState().app.launchStatus ?? 'loading') !== 'loading',
    );
  }

  /** Opens a fresh install, on Welcome. */
  async function open() {
    const fontScale = process.env.SCREENSHOT_FONT_SCALE;
    await page.goto(fontScale ? `/app.html?fontScale=${fontScale}` : '/app.html');
    await waitForLaunch();
  }

  const fastForward = (durationS: number) =>
    page.evaluate(seconds => window.instep.fastForward(seconds), durationS);

  return {
    page,
    open,
    waitForLaunch,
    /** Advances simulated time by exactly `durationS`, with every packet, fix and timer. */
    fastForward,
    async openAsGuest() {
      await open();
      await page.getByRole('button', {name: 'Continue as guest'}).click();
      await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
    },
    openTab: (name: keyof TabRoutes) => page.getByRole('tab', {name}).click(),
    /** Pairs without the Device screen. `single` is the left Gait pod worn alone. */
    async pairPods(pods: 'both' | 'single' | 'rsc' = 'both') {
      await page.evaluate(async choice => {
        const {pairPod} = window.instep;
        if (choice === 'both') {
          await pairPod('left');
          await pairPod('right');
        } else {
          await pairPod(choice === 'rsc' ? 'rsc' : 'left', 'single');
        }
      }, pods);
      await fastForward(1);
    },
    /** Starts a run from Home. */
    async startRun(runMode: RunMode = 'treadmill') {
      await page.evaluate(mode => window.instep.changeSettings({runMode: mode}), runMode);
      await page.getByRole('button', {name: 'Start run'}).click();
      await page.waitForFunction(() => window.instep.core.getState().recording.activeRun);
    },
    /** Holds the stop button until the run ends or a question appears. */
    async holdStopButton() {
      const button = page.getByRole('button', {name: /hold to stop/i});
      await button.hover();
      await page.mouse.down();
      await expect(async () => {
        const isAsking = await page.locator('[aria-modal="true"]').isVisible();
        expect(isAsking || !(await button.isVisible())).toBe(true);
      }).toPass({intervals: [100]});
      await page.mouse.up();
    },
    /** Stops real time and removes noise, so that only `fastForward` moves exact figures. */
    async freezeTime(speedMps = 4) {
      await page.evaluate(async speed => {
        await window.instep.services.clock.setTimeScale(0);
        window.instep.simulator.updateRunner({speedMps: speed, isNoisy: false});
      }, speedMps);
      await fastForward(1);
    },
    updateRunner: (changes: Partial<RunnerSettings>) =>
      page.evaluate(values => window.instep.simulator.updateRunner(values), changes),
    updatePod: (key: SimulatedPodKey, changes: Partial<PodSettings>) =>
      page.evaluate(pod => window.instep.simulator.updatePod(pod.key, pod.changes), {key, changes}),
    setPodInRange: (key: SimulatedPodKey, isInRange: boolean) =>
      page.evaluate(pod => window.instep.simulator.setInRange(pod.key, pod.isInRange), {
        key,
        isInRange,
      }),
    setOnline: (isOnline: boolean) =>
      page.evaluate(value => window.instep.services.network.setOnline(value), isOnline),
    setPermission: (name: PermissionName, status: PermissionStatus) =>
      page.evaluate(
        statuses => void Object.assign(window.instep.services.permissions.statuses, statuses),
        {[name]: status},
      ),
    setUnits: (units: Units) =>
      page.evaluate(value => window.instep.editProfile({units: value}), units),
    /** Kills the app with no further write, and launches it `downtimeS` later. */
    async relaunch(downtimeS = 0) {
      await page.evaluate(seconds => window.instep.killApp(seconds), downtimeS);
      await page.reload();
      await waitForLaunch();
    },
    addRun: (options: SampleRunOptions = {}) =>
      page.evaluate(values => window.instep.sampleData.addRun(values), options),
    addEightHourRun: (options: SampleRunOptions = {}) =>
      page.evaluate(values => window.instep.sampleData.addEightHourRun(values), options),
    addTrainingHistory: (weekCount?: number) =>
      page.evaluate(count => window.instep.sampleData.addTrainingHistory(count), weekCount),
    addManyRuns: (runCount: number) =>
      page.evaluate(count => window.instep.sampleData.addManyRuns(count), runCount),
    getState: () => page.evaluate(() => window.instep.core.getState()),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
