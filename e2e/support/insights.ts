import type {AppDriver} from './appDriver';

export async function openTrends(app: AppDriver) {
  await app.openTab('History');
  await app.page.getByRole('radio', {name: 'Trends'}).click();
}

/** Opens the newest run that has this title. */
export async function openRunByTitle(app: AppDriver, title: string) {
  await app.openTab('History');
  await app.page.getByRole('button', {name: title}).first().click();
}
