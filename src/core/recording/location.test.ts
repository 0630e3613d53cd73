import {replayTrace} from '../../../dev/replay/replayTrace';
import {startScriptedRun} from '../../../dev/testing/scriptedRun';
import {buildFix, buildPause, buildPodEvents, buildTrace} from '../../../dev/testing/traceBuilders';

function buildFixes(fromS, toS) {
  return Array.from({length: toS - fromS + 1}, (_, index) =>
    buildFix(fromS + index, 4 * (fromS + index)),
  );
}

async function recordRoute(...events) {
  const {samples} = await replayTrace(buildTrace([buildPodEvents(), ...events], {mode: 'outdoor'}));
  return samples.route;
}

const getTimes = route => route.map(point => point.tS);

test('location is lost after 5 s without a fix, until the next one', async () => {
  const phone = await startScriptedRun([buildPodEvents(), buildFixes(1, 10), buildFixes(20, 30)], {
    mode: 'outdoor',
  });
  const statuses = [];

  for (const timeS of [0.5, 15, 15.1, 20]) {
    await phone.playUntil(timeS);
    statuses.push(phone.getCore().getState().recording.gpsStatus);
  }

  expect(statuses).toEqual(['searching', 'ready', 'lost', 'ready']);
});

test.each([
  {mode: 'treadmill', isLocationUsed: true},
  {mode: 'outdoor', isLocationUsed: false},
])('location is not watched with %j', async options => {
  const phone = await startScriptedRun([buildPodEvents()], options);

  expect(phone.getCore().services.location.isWatching()).toBe(false);
});

test('location is released at Stop', async () => {
  const {getCore} = await startScriptedRun([buildPodEvents()], {mode: 'outdoor'});

  await getCore().recording.finishRun();

  expect(getCore().services.location.isWatching()).toBe(false);
});

test('a cached first fix is dropped, even when it is repeated', async () => {
  const cachedFixes = [1, 2, 3].map(timeS => buildFix(timeS, -5000));

  expect(getTimes(await recordRoute(cachedFixes, buildFixes(4, 7)))).toEqual([4, 5, 6, 7]);
});

test('a fix at an impossible speed is dropped', async () => {
  expect(getTimes(await recordRoute(buildFixes(1, 3), buildFix(4, 900), buildFixes(5, 6)))).toEqual(
    [1, 2, 3, 5, 6],
  );
});

test('a cached fix that is repeated until the real ones are within reach is dropped', async () => {
  const cachedFixes = [1, 10, 20, 29].map(timeS => buildFix(timeS, -100));

  expect(getTimes(await recordRoute(cachedFixes, buildFixes(30, 32)))).toEqual([30, 31, 32]);
});

test('an outlier that ends a gap is dropped', async () => {
  const route = await recordRoute(buildFixes(1, 3), buildFix(60, -400), buildFixes(61, 62));

  expect(getTimes(route)).toEqual([1, 2, 3, 61, 62]);
});

test('a cluster of outliers is dropped even when it comes within reach', async () => {
  const cluster = Array.from({length: 12}, (_, index) => buildFix(4 + index, -80 + index));

  const route = await recordRoute(buildFixes(1, 3), cluster, buildFixes(16, 17));

  expect(getTimes(route)).toEqual([1, 2, 3, 16, 17]);
});

test('a fix that ends a gap is kept when Stop follows', async () => {
  expect(getTimes(await recordRoute(buildFixes(1, 3), buildFixes(99, 99)))).toEqual([1, 2, 3, 99]);
});

test('a fix less accurate than 50 m is dropped', async () => {
  expect(
    getTimes(await recordRoute(buildFixes(1, 3), buildFix(4, 16, 51), buildFix(5, 20, 50))),
  ).toEqual([1, 2, 3, 5]);
});

test('the line breaks at a pause', async () => {
  const route = await recordRoute(buildFixes(1, 30), buildPause(10.5, 20.5));

  expect(getTimes(route.filter(point => point.isSegmentStart))).toEqual([1, 11]);
});

test('the live route stays small and ends at the latest fix', async () => {
  const fixes = buildFixes(1, 2000);
  const phone = await startScriptedRun([buildPodEvents(), fixes], {mode: 'outdoor'});

  await phone.playUntil(2000);

  const [segment] = phone.getActiveRun().route;
  expect(segment).toHaveLength(126);
  expect(segment.at(-1).lat).toBe(fixes.at(-1).lat);
});
