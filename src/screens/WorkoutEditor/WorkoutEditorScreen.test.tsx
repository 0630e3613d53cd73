import {fireEvent, screen} from '@testing-library/react-native';
import {buildWorkout} from '../../../dev/testing/builders';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {actAndFlush, pressControl, renderApp} from '../../../dev/testing/renderApp';
import {selectVisibleWorkouts} from '../../core/workouts/workouts.selectors';
import {saveWorkout} from '../../core/workouts/workouts.thunks';

async function openEditor(workoutId) {
  const core = await createTestCore();
  core.dispatch(saveWorkout(buildWorkout()));
  await renderApp(core, 'WorkoutEditor', {workoutId});
  return {listWorkouts: () => selectVisibleWorkouts(core.getState())};
}

test('an edit replaces the workout', async () => {
  const {listWorkouts} = await openEditor('workout-1');
  await pressControl(/^Run, 400 m/);
  await actAndFlush(() => fireEvent.changeText(screen.getByDisplayValue('400'), '1,600'));
  await pressControl('Done');

  await pressControl('Save workout');

  expect(listWorkouts().map(({blocks}) => blocks[0].work.end)).toEqual([
    {type: 'distance', distanceM: 1600},
  ]);
});

test('an edited preset is saved as a copy, named after its plan', async () => {
  const {listWorkouts} = await openEditor('long1000');
  await pressControl('More repetitions');

  await pressControl('Save workout');

  expect(
    listWorkouts()
      .map(({name}) => name)
      .sort(),
  ).toEqual(['2 × 400 m', '6 × 1 km']);
});

test('leaving with unsaved changes asks first', async () => {
  await openEditor('workout-1');
  await pressControl('Add a block');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('closing an edited step asks first', async () => {
  await openEditor('workout-1');
  await pressControl(/^Run, 400 m/);
  await actAndFlush(() => fireEvent.changeText(screen.getByDisplayValue('400'), '800'));

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a double tap on Remove removes one block', async () => {
  await openEditor('workout-1');
  await pressControl('Add a block');
  await pressControl('Add a block');

  await pressControl('Remove block 1');
  await pressControl('Remove block 1');

  expect(screen.getAllByRole('heading', {name: /^Block/})).toHaveLength(2);
});
