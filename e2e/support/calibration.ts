import {expect} from '@playwright/test';
import type {SimulatedPodKey} from '../../dev/simulator/simulator';
import type {AppDriver} from './appDriver';

const LAP_M = 400;
const SPEED_MPS = 4;

export async function startCalibration(app: AppDriver) {
  await app.freezeTime(SPEED_MPS);
  await app.page.getByRole('button', {name: 'Start', exact: true}).click();
  await expect(app.page.getByText('Run to your finish line')).toBeVisible();
}

export async function stopCalibration(app: AppDriver) {
  await app.page.getByRole('button', {name: 'Stop', exact: true}).click();
  // The first second brings the pods' last packets; in the next the review accepts taps.
  await app.fastForward(1);
  await app.fastForward(1);
}

/** From the Calibration screen: runs 400 m, which each pod reads as its `rawDistancesM` entry. */
export async function runCalibrationLap(
  app: AppDriver,
  rawDistancesM: Partial<Record<SimulatedPodKey, number>>,
) {
  for (const [key, rawDistanceM] of Object.entries(rawDistancesM)) {
    await app.updatePod(key as SimulatedPodKey, {
      distanceErrorPct: (rawDistanceM / LAP_M - 1) * 100,
    });
  }
  await startCalibration(app);
  await app.fastForward(LAP_M / SPEED_MPS);
  await stopCalibration(app);
}
