import type {AppDriver} from './appDriver';

export async function openTrends(app: AppDriver) {
  await app.openTab('History');
  await app.page.getByRole('radio', {name: 'Trends'}).click();
}
