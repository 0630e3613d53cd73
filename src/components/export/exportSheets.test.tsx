import {screen} from '@testing-library/react-native';
import {createSampleData} from '../../../dev/sampleData/sampleData';
import {buildRun, buildSamples} from '../../../dev/testing/builders';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {pressControl, renderComponent} from '../../../dev/testing/renderApp';
import {ExportAllSheet} from './ExportAllSheet';
import {ExportSheet} from './ExportSheet';

/** The run has no route, whatever its mode. */
async function renderSheet(Sheet, runOverrides = {}) {
  const core = await createTestCore();
  const row = buildRun(runOverrides);
  const run = await createSampleData(core).importRun(row, buildSamples(row));
  const onClose = jest.fn();
  await renderComponent(core, <Sheet run={run} runCount={1} isVisible onClose={onClose} />);
  return {media: core.services.media, onClose};
}

test('a format opens the share sheet and then closes the export sheet', async () => {
  const {media, onClose} = await renderSheet(ExportSheet);

  await pressControl(/^CSV/);

  expect(media.sentFiles).toMatchObject([{destination: 'shareSheet', mimeType: 'text/csv'}]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a treadmill run is not offered as GPX', async () => {
  await renderSheet(ExportSheet, {mode: 'treadmill'});

  expect(screen.queryByText('GPX')).toBeNull();
});

test('an outdoor run without a route says why GPX is unavailable', async () => {
  await renderSheet(ExportSheet, {mode: 'outdoor'});

  expect(screen.getByRole('button', {name: 'GPX, This run has no route'})).toBeDisabled();
});

test('a run that cannot be downloaded says so', async () => {
  await renderSheet(ExportSheet, {isDownloaded: false});

  await pressControl(/^FIT/);

  expect(screen.getByText('This run isn’t on your phone yet')).toBeTruthy();
});

test('a complete archive goes straight to the share sheet', async () => {
  const {media} = await renderSheet(ExportAllSheet);

  await pressControl(/^FIT/);

  expect(media.sentFiles).toMatchObject([{fileName: 'Instep runs 2027-01-09.zip'}]);
});

test('an archive with missing runs is shared only after the user agrees', async () => {
  const {media} = await renderSheet(ExportAllSheet, {isDownloaded: false});
  await pressControl(/^FIT/);
  expect(screen.getByText('1 run couldn’t be downloaded')).toBeTruthy();
  expect(media.sentFiles).toEqual([]);

  await pressControl('Export anyway');

  expect(media.sentFiles).toMatchObject([{mimeType: 'application/zip'}]);
});

test('closing the sheet removes an archive with missing runs', async () => {
  const {media} = await renderSheet(ExportAllSheet, {isDownloaded: false});
  await pressControl(/^FIT/);

  await pressControl('Close');

  expect(media.files.listFileNames()).toEqual([]);
});
