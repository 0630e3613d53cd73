import {fireEvent, screen} from '@testing-library/react-native';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {actAndFlush, pressControl, renderApp} from '../../../dev/testing/renderApp';

async function openRunSettings() {
  const core = await createTestCore();
  await renderApp(core, 'RunSettings');
  return {getSettings: () => core.getState().settings};
}

async function saveLowestCadence(text) {
  await pressControl(/^Cadence range/);
  await actAndFlush(() => fireEvent.changeText(screen.getByLabelText('Lowest cadence'), text));
  await pressControl('Save');
}

test('auto-pause can be switched on', async () => {
  const {getSettings} = await openRunSettings();

  await pressControl('Auto-pause', 'switch');

  expect(getSettings().isAutoPauseEnabled).toBe(true);
});

test('saving a cadence range switches its alert on', async () => {
  const {getSettings} = await openRunSettings();

  await saveLowestCadence(' 170 ');

  expect(getSettings().cues.cadenceAlert).toEqual({minSpm: 170, maxSpm: 190});
});

test('a reversed cadence range is refused with its cause', async () => {
  await openRunSettings();

  await saveLowestCadence('200');

  expect(screen.getByText('The highest cadence must be above the lowest.')).toBeOnTheScreen();
});
