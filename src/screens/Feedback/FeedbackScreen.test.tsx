import {fireEvent, screen} from '@testing-library/react-native';
import {buildRun} from '../../../dev/testing/builders';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {actAndFlush, pressControl, renderApp} from '../../../dev/testing/renderApp';
import {createSignedInTestCore} from '../../../dev/testing/signInTestUser';
import {runsAdded} from '../../core/runs/runs.slice';

const TEXT = 'The left pod drops out on hills.';

async function openFeedbackWithText(text = TEXT, createCore = createSignedInTestCore) {
  const core = await createCore();
  core.dispatch(runsAdded([buildRun({id: 'run-1', userId: null, title: 'Hill repeats'})]));
  await renderApp(core, 'Feedback');
  await actAndFlush(() => fireEvent.changeText(screen.getByLabelText('Your message'), text));
  return core.services;
}

test('sends the chosen category and linked run', async () => {
  const {feedbackApi} = await openFeedbackWithText();
  await pressControl('Device', 'radio');
  await pressControl(/^Link a run/);
  await pressControl(/^Hill repeats/);

  await pressControl('Send feedback');

  expect(feedbackApi.getReports()).toMatchObject([
    {category: 'device', runId: 'run-1', text: TEXT},
  ]);
});

test('two presses in one frame send one report', async () => {
  const {feedbackApi} = await openFeedbackWithText();
  const button = screen.getByRole('button', {name: 'Send feedback'});

  await actAndFlush(() => [fireEvent.press(button), fireEvent.press(button)]);

  expect(feedbackApi.getReports()).toHaveLength(1);
});

test.each([
  ['9 characters between spaces', '   123456789   ', 'Write at least 10 characters.'],
  ['1,002 characters', 'a'.repeat(1002), 'That’s 2 characters over the limit of 1,000.'],
])('refuses %s', async (_, text, expectedMessage) => {
  const {feedbackApi} = await openFeedbackWithText(text);

  await pressControl('Send feedback');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(feedbackApi.getReports()).toEqual([]);
});

test('refuses a screenshot over 10 MB', async () => {
  const {media} = await openFeedbackWithText();
  media.imagePicker.nextImageByteCount = 11_000_000;

  await pressControl(/^Add a screenshot/);

  expect(screen.getByText('That image is over 10 MB. Choose a smaller one.')).toBeOnTheScreen();
});

test('keeps the text when the screenshot cannot be stored', async () => {
  const {media} = await openFeedbackWithText();
  await pressControl(/^Add a screenshot/);
  media.store.isFailing = true;

  await pressControl('Send feedback');

  expect(screen.getByText(/The screenshot couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue(TEXT);
});

test("shows a guest's feedback as queued, with a sign-in prompt", async () => {
  await openFeedbackWithText(TEXT, createTestCore);

  await pressControl('Send feedback');

  expect(screen.getByText('Queued')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeEnabled();
});

test('Try again sends an item that failed', async () => {
  const {feedbackApi} = await openFeedbackWithText();
  feedbackApi.faults.isUnreachable = true;
  await pressControl('Send feedback');
  feedbackApi.faults.isUnreachable = false;

  await pressControl('Try again');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('asks before leaving with typed text', async () => {
  await openFeedbackWithText();

  await pressControl('Back');
  await pressControl('Discard');

  expect(screen.queryByLabelText('Your message')).toBeNull();
});
