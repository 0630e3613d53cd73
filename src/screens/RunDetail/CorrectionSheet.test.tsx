import {fireEvent, screen} from '@testing-library/react-native';
import {openRunDetail} from '../../../dev/testing/openRunDetail';
import {actAndFlush, pressControl} from '../../../dev/testing/renderApp';

async function typeDistance(text) {
  const context = await openRunDetail();
  await pressControl(/^Match the treadmill/);
  await actAndFlush(() => fireEvent.changeText(screen.getByLabelText('Treadmill distance'), text));
  return context;
}

it('is not offered for an indoor run', async () => {
  await openRunDetail({mode: 'indoor'});

  expect(screen.queryByText('Match the treadmill')).toBeNull();
});

it('previews the change and the new pace', async () => {
  await typeDistance('2.5');

  expect(screen.getByText('+4.2%, for an average pace of 4:00 /km')).toBeOnTheScreen();
});

it('reads the distance in the unit of the treadmill', async () => {
  const {getRun} = await typeDistance('1.5');
  await pressControl('Miles', 'radio');

  await pressControl('Save');

  expect(getRun().distanceM).toBeCloseTo(2414.016, 1);
});

it('names the range for a distance outside it', async () => {
  await typeDistance('3');

  await pressControl('Save');

  expect(screen.getByText(/Enter 2.04 to 2.76 km/)).toBeOnTheScreen();
});

it('keeps the exact scale when only the remember switch changes', async () => {
  const {core} = await typeDistance('2.4444');
  await pressControl('Save');
  await pressControl(/^Corrected by/);
  await pressControl('Use for later treadmill runs', 'switch');

  await pressControl('Save');

  expect(core.getState().settings.treadmillScale).toBeCloseTo(1.0185, 6);
});

it('asks before discarding a typed distance', async () => {
  await typeDistance('2.5');

  await pressControl('Close');

  expect(await screen.findByRole('button', {name: 'Discard'})).toBeOnTheScreen();
});

it('shows a failed save', async () => {
  const {core} = await typeDistance('2.5');
  core.services.storage.faults.areWritesFailing = true;

  await pressControl('Save');

  expect(screen.getByText(/^Couldn’t save the correction/)).toBeOnTheScreen();
});
