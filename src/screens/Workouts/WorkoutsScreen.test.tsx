import {screen} from '@testing-library/react-native';
import {buildWorkout} from '../../../dev/testing/builders';
import {createRunnerCore} from '../../../dev/testing/createRunnerCore';
import {actAndFlush, pressControl, renderApp} from '../../../dev/testing/renderApp';
import {selectVisibleWorkouts} from '../../core/workouts/workouts.selectors';
import {saveWorkout} from '../../core/workouts/workouts.thunks';

async function openOwnWorkout(sides) {
  const core = await createRunnerCore(sides);
  core.dispatch(saveWorkout(buildWorkout()));
  await renderApp(core, 'Workouts');
  await pressControl(/^2 × 400 m/);
  return core;
}

test('a workout is deleted after a confirmation', async () => {
  const core = await openOwnWorkout();
  await pressControl('Delete');

  await pressControl('Delete workout');

  expect(selectVisibleWorkouts(core.getState())).toEqual([]);
});

test('the second tap of a double tap on Start does not pause the run', async () => {
  const core = await openOwnWorkout();
  await pressControl('Start workout');

  await pressControl('Pause');

  expect(core.getState().recording.activeRun.phase).toBe('recording');
});

test('a workout can be started with one of two pods', async () => {
  const core = await openOwnWorkout();
  await actAndFlush(() => core.simulator.setInRange('right', false));
  await pressControl('Start workout');

  await pressControl('Start with one pod');

  expect(await screen.findByText('Run 1 of 2')).toBeOnTheScreen();
});

test('starting a workout without a paired pod leads to Device', async () => {
  await openOwnWorkout([]);

  await pressControl('Start workout');

  expect(screen.getByRole('heading', {name: 'Pods nearby'})).toBeOnTheScreen();
});
