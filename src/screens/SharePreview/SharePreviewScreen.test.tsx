import {fireEvent, screen} from '@testing-library/react-native';
import {createSampleData} from '../../../dev/sampleData/sampleData';
import {createTestCore, restartTestCore} from '../../../dev/testing/createTestCore';
import {actAndFlush, pressControl, renderApp} from '../../../dev/testing/renderApp';
import {config} from '../../config';
import {runEdited} from '../../core/runs/runs.slice';

/** One RSC pod gives the fewest cards, which keeps rendering and queries fast. */
const BASIC_RUN = {durationS: 600, sides: ['single'], profile: 'rsc'};

async function renderPreview(runOptions = {}) {
  const core = await createTestCore();
  const run = await createSampleData(core).addRun({...BASIC_RUN, ...runOptions});
  await renderApp(core, 'SharePreview', {runId: run.id});
  return {core, run, ...core.services};
}

function listDestinations(media) {
  return media.sentFiles.map(({destination}) => destination);
}

function editRun(core, run, changes) {
  return actAndFlush(() =>
    core.dispatch(runEdited({id: run.id, changes, wallTimeMs: run.updatedAt + 1})),
  );
}

afterEach(() => jest.restoreAllMocks());

test('the route is left out until it is switched on', async () => {
  await renderPreview();
  expect(screen.queryByLabelText('Outline of the route')).toBeNull();

  await pressControl('Include route', 'switch');

  expect(screen.getByLabelText('Outline of the route')).toBeTruthy();
});

test('a run without a route has no route switch', async () => {
  await renderPreview({mode: 'treadmill'});

  expect(screen.queryByRole('switch')).toBeNull();
});

test('the image includes the laps', async () => {
  await renderPreview({lapDistanceM: 1000});

  expect(screen.getByText('Lap 2')).toBeTruthy();
});

test('Save to album asks for permission, saves and confirms', async () => {
  const {media, permissions} = await renderPreview();
  permissions.statuses.photos = 'requestable';

  await pressControl('Save to album');

  expect(listDestinations(media)).toEqual(['album']);
  expect(screen.getByText('Saved to your album')).toBeTruthy();
});

test('a refused photo permission leads to Settings and saves nothing', async () => {
  const {media, permissions} = await renderPreview();
  permissions.statuses.photos = 'blocked';

  await pressControl('Save to album');
  await pressControl('Open Settings');

  expect(permissions.openedSettings).toEqual(['app']);
  expect(media.sentFiles).toEqual([]);
});

test('on iOS, Share to chat app opens the share sheet', async () => {
  const {media} = await renderPreview();
  media.sharing.installedChatApps = null;

  await pressControl('Share to chat app');

  expect(listDestinations(media)).toEqual(['shareSheet']);
});

test('without a chat app, the user can choose another app', async () => {
  const {media} = await renderPreview();
  media.sharing.installedChatApps = [];

  await pressControl('Share to chat app');
  expect(screen.getByText('No chat app found')).toBeTruthy();
  await pressControl('Choose another app');

  expect(listDestinations(media)).toEqual(['shareSheet']);
});

test('an image over the configured limit can be saved instead', async () => {
  jest.replaceProperty(config, 'chatAppImageLimitBytes', 100);
  const {media} = await renderPreview();

  await pressControl('Share to chat app');
  const dialogButton = screen.getAllByRole('button', {name: 'Save to album'})[0];
  await actAndFlush(() => fireEvent.press(dialogButton));

  expect(listDestinations(media)).toEqual(['album']);
});

test('a second action reuses the image', async () => {
  const {media} = await renderPreview();
  await pressControl('More');
  const captureView = jest.spyOn(media.viewCapture, 'captureView');

  await pressControl('More');

  expect(captureView).not.toHaveBeenCalled();
  expect(media.sentFiles).toHaveLength(2);
});

test('switching the route off replaces the image that showed it', async () => {
  const {media} = await renderPreview();
  await pressControl('Include route', 'switch');
  await pressControl('More');
  const [urlWithRoute] = media.store.listUrls();

  await pressControl('Include route', 'switch');
  await pressControl('More');

  expect(media.store.listUrls()).toEqual([expect.not.stringContaining(urlWithRoute)]);
});

test('Cancel during a slow store sends nothing and leaves no file', async () => {
  const {media, clock} = await renderPreview();
  media.store.delayMs = 5000;
  await pressControl('More');
  await actAndFlush(() => clock.advanceTime(1000));

  await pressControl('Cancel');
  await actAndFlush(() => clock.advanceTime(10_000));

  expect(media.sentFiles).toEqual([]);
  expect(media.files.listFileNames()).toEqual([]);
});

test('the second tap of a double tap does not cancel', async () => {
  const {media, clock} = await renderPreview();
  media.store.delayMs = 5000;
  await pressControl('More');

  await pressControl('Cancel');
  await actAndFlush(() => clock.advanceTime(10_000));

  expect(listDestinations(media)).toEqual(['shareSheet']);
});

test('a double tap on Save to album saves once', async () => {
  const {media} = await renderPreview();

  await pressControl('Save to album');
  await pressControl('Save to album');

  expect(listDestinations(media)).toEqual(['album']);
});

test('an image that outgrows the limit while the chat apps are listed is not sent', async () => {
  const {core, run, media} = await renderPreview();
  await pressControl('Share to chat app');
  await editRun(core, run, {title: 'Edited on another phone'});
  jest.replaceProperty(config, 'chatAppImageLimitBytes', 100);

  await pressControl('WhatsApp');

  expect(await screen.findByText(/^Image too large/)).toBeTruthy();
  expect(media.sentFiles).toEqual([]);
});

test('deleting the run while its image is created sends nothing and leaves no file', async () => {
  const {core, run, media, clock} = await renderPreview();
  media.store.delayMs = 5000;
  await pressControl('More');

  await editRun(core, run, {deleted: true});
  await actAndFlush(() => clock.advanceTime(10_000));

  expect(media.sentFiles).toEqual([]);
  expect(media.files.listFileNames()).toEqual([]);
});

test('leaving the screen while the image is created sends nothing', async () => {
  const {media, clock} = await renderPreview();
  media.store.delayMs = 5000;
  await pressControl('More');

  await pressControl('Back');
  await actAndFlush(() => clock.advanceTime(10_000));

  expect(media.sentFiles).toEqual([]);
});

test('the route cannot be switched while the image is created', async () => {
  const {media} = await renderPreview();
  media.store.delayMs = 5000;

  await pressControl('More');

  expect(screen.getByRole('switch', {name: 'Include route'})).toBeDisabled();
});

test('a failing store shows an error and leaves no file', async () => {
  const {media} = await renderPreview();
  media.store.isFailing = true;

  await pressControl('Save to album');

  expect(screen.getByText('The image wasn’t saved')).toBeTruthy();
  expect(media.files.listFileNames()).toEqual([]);
});

test('leaving the screen removes the image', async () => {
  const {media} = await renderPreview();
  await pressControl('Save to album');

  await pressControl('Back');

  expect(media.files.listFileNames()).toEqual([]);
});

test('an image that a crash left behind is removed at the next launch', async () => {
  const {core, media} = await renderPreview();
  await pressControl('Save to album');

  await actAndFlush(() => restartTestCore(core, {media}));

  expect(media.store.listUrls()).toEqual([]);
});
