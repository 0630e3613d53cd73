import {fireEvent, screen} from '@testing-library/react-native';
import {openRunDetail} from '../../../dev/testing/openRunDetail';
import {actAndFlush, pressControl} from '../../../dev/testing/renderApp';
import {editRun} from '../../core/runs/runs.thunks';

async function editFields(fields) {
  const context = await openRunDetail();
  await pressControl('Add notes');
  for (const [label, text] of Object.entries(fields)) {
    await actAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
  }
  return context;
}

it('saves trimmed text in any script', async () => {
  const {getRun} = await editFields({Title: '  朝ラン   🏃 ', Notes: '{{count}} $t(x)\n<b>\n'});

  await pressControl('Save');

  expect(getRun()).toMatchObject({title: '朝ラン 🏃', notes: '{{count}} $t(x)\n<b>'});
});

it('refuses a blank title', async () => {
  await editFields({Title: '   '});

  await pressControl('Save');

  expect(screen.getByText('Give this run a title.')).toBeOnTheScreen();
});

it('counts characters against the limit', async () => {
  await editFields({Notes: 'Windy'});

  expect(screen.getByText('5 / 2000')).toBeOnTheScreen();
});

it('asks before discarding typed text, and keeps it', async () => {
  await editFields({Notes: 'Windy'});
  await pressControl('Close');

  await pressControl('Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Windy');
});

it('keeps typed text when the run changes meanwhile', async () => {
  const {core, runId} = await editFields({Notes: 'Windy'});

  await actAndFlush(() => core.dispatch(editRun(runId, {notes: 'From another phone'})));

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Windy');
});

it('stays open with the text when the write fails', async () => {
  const {core} = await editFields({Notes: 'Windy'});
  core.services.storage.faults.areWritesFailing = true;

  await pressControl('Save');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Windy');
});
