import {expect, test} from './support/fixtures';

const TRACE_EVENTS = [
  {atMs: 0, type: 'pair', podId: 'pod', side: 'single', profile: 'rsc', calibrationFactor: 1},
  {atMs: 0, type: 'start', mode: 'indoor'},
  {atMs: 1000, type: 'packet', podId: 'pod', hex: '000004aa'},
  {atMs: 2000, type: 'stop'},
];

function createTraceFile(text) {
  return {name: 'field-report.jsonl', mimeType: 'text/plain', buffer: Buffer.from(text)};
}

test.describe('the control panel', () => {
  // The panel polls the inbox, which is not running without the emulators.
  test.use({viewport: {width: 1440, height: 960}, allowedConsolePattern: /REFUSED.*\/messages/});

  test('turns a trace into a stored run', async ({page}) => {
    const text = TRACE_EVENTS.map(event => JSON.stringify(event)).join('\n');
    await page.goto('/');

    await page.getByLabel('Load trace').setInputFiles(createTraceFile(text));

    await expect(page.getByText('Stored runs').locator('+ output')).toHaveText('1');
  });

  test('names the invalid line of a trace', async ({page}) => {
    await page.goto('/');

    await page.getByLabel('Load trace').setInputFiles(createTraceFile('{"type": "jump"}'));

    await expect(page.getByRole('alert')).toHaveText('Line 1: type "jump" is unknown');
  });
});

test('a simulated pod keeps counting while the app is killed', async ({app, page}) => {
  const readCounterM = () =>
    page.evaluate(() => window.instep.simulator.getState().pods.left.totalDistanceM);
  await app.open();
  await app.freezeTime(4);
  const initialCounterM = await readCounterM();

  await app.relaunch(100);

  expect(await readCounterM()).toBeCloseTo(initialCounterM + 400, 6);
});
