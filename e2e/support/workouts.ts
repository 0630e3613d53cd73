import type {AppDriver} from './appDriver';

/** Opens Workouts from Home. */
export async function openWorkouts({page}: AppDriver) {
  await page.getByRole('button', {name: /^Workouts/}).click();
}
