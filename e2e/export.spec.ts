import {expect, test} from './support/fixtures';
import {openExportSheet, readSentFile} from './support/share';

test('a run is exported through the share sheet as a FIT file that Garmin reads', async ({app}) => {
  const {Decoder, Stream} = await import('@garmin/fitsdk');
  await app.openAsGuest();
  await app.addRun({title: 'Tempo', durationS: 600, speedMps: 4, isNoisy: false});
  await openExportSheet(app, 'Tempo');

  await app.page.getByRole('button', {name: /^FIT/}).click();

  const file = await readSentFile(app);
  const {messages, errors} = new Decoder(Stream.fromBuffer(file.bytes)).read();
  expect(file.destination).toBe('shareSheet');
  expect(file.fileName).toMatch(/ Tempo\.fit$/);
  expect(errors).toEqual([]);
  expect(messages.sessionMesgs).toMatchObject([{totalDistance: 2400, totalTimerTime: 600}]);
});
