import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {actAndFlush, pressControl, renderApp} from '../../../dev/testing/renderApp';
import {editProfile} from '../../core/profile/profile.thunks';

async function renderProfile(profile = {}) {
  const core = await createTestCore();
  core.dispatch(editProfile(profile));
  await renderApp(core, 'Profile');
  return () => core.getState().profile;
}

async function saveMeasure(rowName, fieldLabel, text) {
  await pressControl(rowName);
  await actAndFlush(() => fireEvent.changeText(screen.getByLabelText(fieldLabel), text));
  await pressControl('Save');
}

test('choosing miles converts the weekly goal', async () => {
  await renderProfile();

  await pressControl('Miles', 'radio');

  expect(screen.getByText('12.4 mi')).toBeOnTheScreen();
});

test('a goal with a decimal comma is stored in meters', async () => {
  const getProfile = await renderProfile();

  await saveMeasure(/^Weekly goal/, 'Kilometers per week', ' 42,5 ');

  expect(getProfile().weeklyGoalM).toBe(42_500);
});

test('a weight in pounds is stored in kilograms', async () => {
  const getProfile = await renderProfile({units: 'mi'});

  await saveMeasure(/^Weight/, 'Weight in pounds', '150');

  expect(getProfile().weightKg).toBeCloseTo(68.04, 2);
});

test('a height out of range is refused beside the field', async () => {
  const getProfile = await renderProfile();

  await saveMeasure(/^Height/, 'Height in centimeters', '1.78');

  expect(screen.getByText('Enter a number from 100 to 250.')).toBeOnTheScreen();
  expect(getProfile().heightCm).toBeNull();
});

test('an emptied height is removed', async () => {
  const getProfile = await renderProfile({heightCm: 178});

  await saveMeasure(/^Height/, 'Height in centimeters', '');

  expect(getProfile().heightCm).toBeNull();
});

test('saving a rounded value unchanged keeps the stored one', async () => {
  const getProfile = await renderProfile({units: 'mi'});

  await saveMeasure(/^Weekly goal/, 'Miles per week', '12.4');

  expect(getProfile().weeklyGoalM).toBe(20_000);
});

describe('closing a sheet with typed text', () => {
  beforeEach(async () => {
    await renderProfile();
    await pressControl(/^Weekly goal/);
    await actAndFlush(() => fireEvent.changeText(screen.getByDisplayValue('20'), '35'));
    await pressControl('Close');
  });

  test('keeps the text after "Keep editing"', async () => {
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('35')).toBeOnTheScreen();
  });

  test('does not ask again for a tap that follows "Discard"', async () => {
    const closeButton = screen.getByRole('button', {name: 'Close', hidden: true});
    await pressControl('Discard');
    await actAndFlush(() => fireEvent.press(closeButton));
    await waitFor(() => expect(screen.queryByDisplayValue('35')).toBeNull());

    await pressControl(/^Weekly goal/);

    await screen.findByDisplayValue('20');
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('starts from the stored value after "Discard"', async () => {
    await pressControl('Discard');
    await waitFor(() => expect(screen.queryByDisplayValue('35')).toBeNull());

    await pressControl(/^Weekly goal/);

    expect(await screen.findByDisplayValue('20')).toBeOnTheScreen();
  });
});
