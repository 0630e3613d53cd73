import {randomUUID} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {createSignedInClient, getAdminFirestore} from '../../../dev/emulators/testClients';

let client;

beforeAll(async () => {
  client = await createSignedInClient();
});

function buildReport(overrides = {}) {
  return {
    id: randomUUID(),
    userId: client.userId,
    category: 'device',
    text: 'The left pod drops out on hills.',
    runId: null,
    hasScreenshot: false,
    platform: 'ios',
    osVersion: '26.1',
    deviceModel: 'iPhone 15',
    appVersion: '1.0.0',
    buildNumber: '1',
    firmwareVersions: 'left 1.4.2',
    createdAt: Date.UTC(2027, 0, 9),
    ...overrides,
  };
}

async function readDocument({id}) {
  return (await getAdminFirestore().doc(`feedback/${id}`).get()).data();
}

test('stores a report with both of its times', async () => {
  const report = buildReport();

  await client.feedbackApi.sendFeedback(report);

  const {id, ...expectedFields} = report;
  expect(await readDocument(report)).toEqual({
    ...expectedFields,
    createdAt: Timestamp.fromMillis(report.createdAt),
    receivedAt: expect.any(Timestamp),
  });
});

test('stores a text of 1,000 emoji', async () => {
  const report = buildReport({text: '🏃'.repeat(1000)});

  await client.feedbackApi.sendFeedback(report);

  expect((await readDocument(report)).text).toBe(report.text);
});

test('resolves for a repeated report and leaves the first unchanged', async () => {
  const report = buildReport();
  await client.feedbackApi.sendFeedback(report);
  const firstDocument = await readDocument(report);

  await client.feedbackApi.sendFeedback(report);

  expect(await readDocument(report)).toEqual(firstDocument);
});

test('rejects a report that the rules refuse', async () => {
  const report = buildReport({userId: 'another-user'});

  await expect(client.feedbackApi.sendFeedback(report)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
