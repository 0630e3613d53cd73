import {expect} from '@playwright/test';
import type {SampleRunOptions} from '../../dev/sampleData/sampleData';
import type {AppDriver} from './appDriver';

export async function openRunFromHistory(app: AppDriver, title: string) {
  await app.openTab('History');
  await app.page.getByRole('button', {name: title}).first().click();
  await expect(app.page.getByRole('button', {name: 'More actions'})).toBeVisible();
}

/** Opens a fresh install as a guest, on Run Detail for a generated run. */
export async function openSampleRun(app: AppDriver, options: SampleRunOptions = {}) {
  await app.openAsGuest();
  const run = await app.addRun(options);
  await openRunFromHistory(app, run.title);
  return run;
}

export async function chooseRunAction({page}: AppDriver, name: string) {
  await page.getByRole('button', {name: 'More actions'}).click();
  await page.getByRole('button', {name}).click();
}
