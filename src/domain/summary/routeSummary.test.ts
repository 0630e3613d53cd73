import {buildRouteSummary, MAX_ROUTE_POINT_COUNT} from './routeSummary';
import {buildTimeline} from './timeline';

function buildRoute(pointCount, getPoint) {
  return Array.from({length: pointCount}, (_, tS) => ({
    tS,
    lat: 50,
    lon: 8,
    accuracyM: 5,
    isSegmentStart: false,
    ...getPoint(tS),
  }));
}

function summarizeRoute(route, durationS = route.length) {
  return buildRouteSummary(route, buildTimeline(new Float64Array(durationS).fill(4), durationS, 1));
}

function listLatitudes({segments}) {
  return segments.map(segment => segment.map(({lat}) => lat));
}

it('keeps the turn of an out-and-back and drops the points on its straights', () => {
  const route = buildRoute(201, tS => ({lat: 50.01 - Math.abs(tS - 100) / 10_000}));

  expect(listLatitudes(summarizeRoute(route))).toEqual([[50, 50.01, 50]]);
});

it('keeps the break at a pause', () => {
  const route = buildRoute(20, tS => ({lat: 50 + tS / 1000, isSegmentStart: tS === 10}));

  expect(listLatitudes(summarizeRoute(route))).toEqual([
    [50, 50.009],
    [50.01, 50.019],
  ]);
});

it('bounds the point count of many laps', () => {
  const route = buildRoute(10_000, tS => ({
    lat: 50 + Math.sin(tS / 16) / 2000,
    lon: 8 + Math.cos(tS / 16) / 1000,
  }));

  expect(summarizeRoute(route).segments[0].length).toBeLessThanOrEqual(MAX_ROUTE_POINT_COUNT + 2);
});

it('marks each kilometer at the fix of its moment, unless location was lost', () => {
  const route = buildRoute(800, tS => ({lat: 50 + tS / 10_000})).filter(
    ({tS}) => tS < 400 || tS > 600,
  );

  expect(summarizeRoute(route, 800).markers.km).toEqual([
    {number: 1, lat: 50.025, lon: 8},
    {number: 3, lat: 50.075, lon: 8},
  ]);
});

it('is null for a single fix', () => {
  expect(summarizeRoute(buildRoute(1, () => ({})))).toBeNull();
});
