import {Timestamp} from 'firebase-admin/firestore';
import {setLogLevel} from 'firebase/firestore/lite';
import {createSignedInClient, getAdminFirestore} from '../../../dev/emulators/testClients';
import {buildRun} from '../../../dev/testing/builders';
import {MAX_NOTES_LENGTH, MAX_RUN_DURATION_S, MAX_TITLE_LENGTH} from '../../domain/runs/run';
import {ServerUnavailableError} from './sync';
import {PAGE_SIZE} from './sync.api';
import {runCodec} from './syncDocuments';

let syncApi;
let userId;
let runsRef;

beforeEach(async () => {
  ({syncApi, userId} = await createSignedInClient());
  runsRef = getAdminFirestore().collection(`users/${userId}/runs`);
});

afterEach(() => jest.restoreAllMocks());
afterAll(() => getAdminFirestore().terminate());

test('pages through documents that share one server timestamp', async () => {
  const tombstonesRef = getAdminFirestore().collection(`users/${userId}/tombstones`);
  const runIds = Array.from({length: PAGE_SIZE + 1}, (_, index) => `run-${1000 + index}`);
  const batch = getAdminFirestore().batch();
  runIds.forEach(id => batch.set(tombstonesRef.doc(id), {syncedAt: new Timestamp(5, 123_456_000)}));
  await batch.commit();

  const firstPage = await syncApi.listTombstones(userId, null);
  const secondPage = await syncApi.listTombstones(userId, firstPage.cursor);

  expect([...firstPage.deletedIds, ...secondPage.deletedIds]).toEqual(runIds);
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
});

test('leaves out a run whose syncedAt is not a timestamp', async () => {
  await runsRef.doc('run-1').set({...runCodec.encodeRow(buildRun()), syncedAt: 'yesterday'});

  expect(await syncApi.listRunChanges(userId, null)).toMatchObject({rows: [], cursor: null});
});

test("keeps a phone's own fields out of the run document", async () => {
  await syncApi.writeRun(userId, buildRun({userId}), null);

  const fieldNames = Object.keys((await runsRef.doc('run-1').get()).data());
  expect(fieldNames.filter(name => /^(id|userId|syncState|isDownloaded)$/.test(name))).toEqual([]);
});

test('writes a 48-hour run with 2,000 laps and pauses', async () => {
  const times = Array.from({length: 2000}, (_, index) => (index + 1) * 86.4);
  const run = buildRun({
    durationS: MAX_RUN_DURATION_S,
    laps: times.map(endS => ({endS, step: null})),
    pauses: times.map(atS => ({atS, durationS: 5})),
  });

  await syncApi.writeRun(userId, run, null);

  expect((await syncApi.listRunChanges(userId, null)).rows[0].laps).toEqual(run.laps);
});

test.each([
  ['emoji', '🏃'],
  ['CJK text', '跑'],
])('writes a title and notes of %s at their length limits', async (_, character) => {
  const title = character.repeat(MAX_TITLE_LENGTH / character.length);
  const notes = character.repeat(MAX_NOTES_LENGTH / character.length);

  await syncApi.writeRun(userId, buildRun({title, notes}), null);

  expect((await runsRef.doc('run-1').get()).data()).toMatchObject({title, notes});
});

test('does not write a run that a pull would skip', async () => {
  const run = buildRun({pauses: [{atS: 10, durationS: NaN}]});

  await expect(syncApi.writeRun(userId, run, null)).rejects.toThrow(
    'Row fails its document schema',
  );
});

test('writes a title that was cut inside an emoji', async () => {
  await syncApi.writeRun(userId, buildRun({title: '🏃🏃'.slice(0, 3)}), null);

  expect((await runsRef.doc('run-1').get()).get('title')).toBe('🏃');
});

test('writes a run whose summary is too large for a document, without it', async () => {
  await syncApi.writeRun(userId, buildRun(), 'x'.repeat(1_100_000));

  expect((await runsRef.doc('run-1').get()).exists).toBe(true);
  expect(await syncApi.readSummaryText(userId, 'run-1')).toBeNull();
});

test('accepts a repeated delete', async () => {
  await syncApi.deleteRun(userId, 'run-1');

  await expect(syncApi.deleteRun(userId, 'run-1')).resolves.toBeUndefined();
});

test('reports a refusal by its code only', async () => {
  await expect(syncApi.listRunChanges('another-user', null)).rejects.toThrow(
    /^Firestore request failed with code permission-denied$/,
  );
});

test('reports a network error as an unavailable server', async () => {
  setLogLevel('silent');
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

  await expect(syncApi.readProfile(userId)).rejects.toBeInstanceOf(ServerUnavailableError);
});
