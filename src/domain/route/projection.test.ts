import fc from 'fast-check';
import {createProjection, createRoutePath, getScaleBar, layOutMarkers} from './projection';

const VIEWPORT = {width: 300, height: 200, padding: 20};

/** The southwest and northeast corners of a square of about 1.1 km. */
function buildSquareDiagonal(lat, lon) {
  const eastLon = lon + 0.01 / Math.cos((lat * Math.PI) / 180);
  return [
    {lat: lat - 0.005, lon},
    {lat: lat + 0.005, lon: eastLon > 180 ? eastLon - 360 : eastLon},
  ];
}

describe('createProjection', () => {
  it.each([
    ['on the equator', 0, 10],
    ['in the Arctic', 78, 15],
    ['across the date line', -16.8, 179.995],
  ])('draws a square as a centered square, north up, %s', (_name, lat, lon) => {
    const segments = [buildSquareDiagonal(lat, lon)];

    const path = createRoutePath(segments, createProjection(segments, VIEWPORT));

    expect(path).toBe('M70.0 180.0L230.0 20.0');
  });

  it('keeps every coordinate inside the padding', () => {
    const offset = fc.double({min: -1, max: 1, noNaN: true});
    const offsets = fc.array(fc.tuple(offset, offset), {minLength: 1});
    fc.assert(
      fc.property(fc.integer({min: -85, max: 85}), offsets, (lat, pairs) => {
        const segment = pairs.map(([north, east]) => ({lat: lat + north, lon: east}));
        const {projectCoordinate} = createProjection([segment], VIEWPORT);
        return segment
          .map(projectCoordinate)
          .every(({x, y}) => x > 19.99 && x < 280.01 && y > 19.99 && y < 180.01);
      }),
    );
  });

  it('centers a route of one coordinate', () => {
    const coordinate = {lat: 48, lon: 11};

    const {projectCoordinate} = createProjection([[coordinate]], VIEWPORT);

    expect(projectCoordinate(coordinate)).toEqual({x: 150, y: 100});
  });

  it('returns null without coordinates', () => {
    expect(createProjection([[]], VIEWPORT)).toBeNull();
  });
});

it('breaks the path between segments', () => {
  const segments = [buildSquareDiagonal(0, 0), buildSquareDiagonal(0, 0.02)];

  const path = createRoutePath(segments, createProjection(segments, VIEWPORT));

  expect(path.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
});

it.each([
  [10, 'km', {value: 500, unit: 'm', length: 50}],
  [50, 'km', {value: 2, unit: 'km', length: 40}],
  [3.048, 'mi', {value: 500, unit: 'ft', length: 50}],
  [32.18688, 'mi', {value: 1, unit: 'mi', length: 50}],
])('picks a round scale bar at %d m per point in %s', (metersPerPoint, units, expected) => {
  expect(getScaleBar(metersPerPoint, 80, units)).toEqual({
    ...expected,
    length: expect.closeTo(expected.length),
  });
});

describe('layOutMarkers', () => {
  function listVisibleNumbers(longitudes) {
    const markers = longitudes.map((lon, index) => ({lat: 0, lon, number: index + 1}));
    const projection = createProjection([markers], VIEWPORT);
    return layOutMarkers(markers, projection, {occupied: [], minSpacing: 20}).map(
      ({number}) => number,
    );
  }

  it('shows every fifth marker of a marathon', () => {
    const longitudes = Array.from({length: 42}, (_, index) => index / 111);

    expect(listVisibleNumbers(longitudes)).toEqual([5, 10, 15, 20, 25, 30, 35, 40]);
  });

  it('drops a marker that would cover an earlier one', () => {
    expect(listVisibleNumbers([0, 0.01, 0])).toEqual([1, 2]);
  });
});
