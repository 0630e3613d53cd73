import {flushPromises, SIMULATED_START_TIME_MS} from '../../../dev/standIns/simulatedClock';
import {createTestCore, restartTestCore} from '../../../dev/testing/createTestCore';
import {pairTestPod} from '../../../dev/testing/pairTestPod';
import {createSignedInTestCore, signInTestUser} from '../../../dev/testing/signInTestUser';
import {signOut} from '../account/signOut.thunks';
import {REQUEST_TIMEOUT_MS} from '../sync/syncSession';
import {selectQueuedFeedback, selectSentFeedback} from './feedback.selectors';
import {feedbackRetryRequested} from './feedback.slice';
import {submitFeedback} from './feedback.thunks';

const TEXT = 'The left pod drops out on hills.';

async function submitDraft(core, overrides = {}) {
  const draft = {category: 'device', text: TEXT, screenshotUri: null, runId: null, ...overrides};
  await core.dispatch(submitFeedback(draft));
  await flushPromises();
}

async function pickScreenshot({services}) {
  return (await services.media.imagePicker.pickImage()).uri;
}

const listQueuedTexts = core => selectQueuedFeedback(core.getState()).map(({text}) => text);
const listReceivedTexts = core => core.services.feedbackApi.getReports().map(({text}) => text);

test('sends the text with the app, phone and firmware versions', async () => {
  const core = await createSignedInTestCore();
  await pairTestPod(core, {side: 'left', firmware: '2.0.1'});

  await submitDraft(core, {text: `  ${TEXT}\n`, runId: 'run-1'});

  expect(core.services.feedbackApi.getReports()).toEqual([
    {
      id: expect.any(String),
      userId: core.userId,
      category: 'device',
      text: TEXT,
      runId: 'run-1',
      hasScreenshot: false,
      createdAt: expect.closeTo(SIMULATED_START_TIME_MS, -4),
      platform: 'android',
      osVersion: '16',
      deviceModel: 'Simulated phone',
      appVersion: '1.0.0',
      buildNumber: '1',
      firmwareVersions: 'left 2.0.1',
    },
  ]);
});

test('queues while offline and sends on reconnecting', async () => {
  const core = await createSignedInTestCore();
  core.services.network.setOnline(false);
  await submitDraft(core);
  expect([listQueuedTexts(core), listReceivedTexts(core)]).toEqual([[TEXT], []]);

  core.services.network.setOnline(true);
  await flushPromises();

  expect([listQueuedTexts(core), listReceivedTexts(core)]).toEqual([[], [TEXT]]);
});

test('sends the queue after a restart', async () => {
  const core = await createSignedInTestCore();
  core.services.network.setOnline(false);
  await submitDraft(core);

  expect(listReceivedTexts(await restartTestCore(core))).toEqual([TEXT]);
});

test("keeps a guest's feedback queued until a sign-in", async () => {
  const core = await createTestCore();
  await submitDraft(core);
  expect(listReceivedTexts(core)).toEqual([]);

  const userId = await signInTestUser(core);

  expect(core.services.feedbackApi.getReports()).toMatchObject([{userId, text: TEXT}]);
});

test('resends under the same ID when a reply is lost', async () => {
  const core = await createSignedInTestCore();
  core.services.feedbackApi.faults.isReplyLost = true;
  await submitDraft(core);
  core.services.feedbackApi.faults.isReplyLost = false;

  await core.services.clock.advanceTime(REQUEST_TIMEOUT_MS + 5000);

  expect([listQueuedTexts(core), listReceivedTexts(core)]).toEqual([[], [TEXT]]);
});

test('stops retrying after the backoff, until a retry is requested', async () => {
  const core = await createSignedInTestCore();
  const {clock, feedbackApi} = core.services;
  feedbackApi.faults.isUnreachable = true;
  await submitDraft(core);
  await clock.advanceTime(335_000);
  feedbackApi.faults.isUnreachable = false;
  await clock.advanceTime(3_600_000);
  expect(selectQueuedFeedback(core.getState())).toMatchObject([{hasFailed: true}]);

  core.dispatch(feedbackRetryRequested());
  await flushPromises();

  expect(listReceivedTexts(core)).toEqual([TEXT]);
});

test('a refused item does not block the next one', async () => {
  const core = await createSignedInTestCore();
  core.services.feedbackApi.faults.refusedText = 'A refused message';
  await submitDraft(core, {text: 'A refused message'});

  await submitDraft(core);

  expect(listReceivedTexts(core)).toEqual([TEXT]);
});

test("holds one account's queue, hidden, while another is signed in", async () => {
  const core = await createSignedInTestCore('first@example.com');
  core.services.network.setOnline(false);
  await submitDraft(core);
  await core.dispatch(signOut());
  core.services.network.setOnline(true);

  await signInTestUser(core, 'second@example.com');
  expect([listQueuedTexts(core), listReceivedTexts(core)]).toEqual([[], []]);

  await core.dispatch(signOut());
  await signInTestUser(core, 'first@example.com');
  expect(core.services.feedbackApi.getReports()).toMatchObject([{userId: core.userId}]);
});

test('copies the screenshot to the media store and sends only that it exists', async () => {
  const core = await createSignedInTestCore();

  await submitDraft(core, {screenshotUri: await pickScreenshot(core)});

  const [{screenshotLocal}] = selectSentFeedback(core.getState());
  expect(core.services.media.store.listUrls()).toEqual([screenshotLocal]);
  expect(core.services.feedbackApi.getReports()).toMatchObject([{hasScreenshot: true}]);
});

test('queues nothing when the screenshot cannot be stored', async () => {
  const core = await createTestCore();
  core.services.media.store.isFailing = true;

  await expect(submitDraft(core, {screenshotUri: await pickScreenshot(core)})).rejects.toThrow();

  expect(listQueuedTexts(core)).toEqual([]);
});

test('keeps the five newest sent items and removes older screenshots', async () => {
  const core = await createSignedInTestCore();
  await submitDraft(core, {screenshotUri: await pickScreenshot(core)});

  for (let itemIndex = 0; itemIndex < 5; itemIndex++) {
    await submitDraft(core);
  }

  expect(selectSentFeedback(core.getState())).toHaveLength(5);
  expect(core.services.media.store.listUrls()).toEqual([]);
});
