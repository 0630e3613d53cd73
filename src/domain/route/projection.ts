import type {Coordinate} from '../summary/summary';
import {METERS_PER_UNIT, type Units} from '../units';
import {METERS_PER_DEGREE, toRadians} from './geodesy';

export interface Point {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
  /** Kept free of the route on every side. */
  padding: number;
}

export interface Projection {
  metersPerPoint: number;
  projectCoordinate(coordinate: Coordinate): Point;
}

export interface ScaleBar {
  value: number;
  unit: Units | 'm' | 'ft';
  /** In points; also the spacing of the distance grid. */
  length: number;
}

const METERS_PER_FOOT = 0.3048;
/** Keeps the position noise of a runner who has barely moved from filling the viewport. */
const MIN_EXTENT_M = 100;

/** The signed difference in degrees, measured the shorter way around the globe. */
function getLongitudeOffset(lon: number, originLon: number) {
  return ((lon - originLon + 540) % 360) - 180;
}

/**
 * An equirectangular projection about the route's middle latitude, north up, that centers the
 * route in `viewport`. Returns null for a route without coordinates.
 */
export function createProjection(segments: Coordinate[][], viewport: Viewport): Projection | null {
  const coordinates = segments.flat();
  const originLon = coordinates[0]?.lon;
  if (originLon === undefined) {
    return null;
  }
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const {lat, lon} of coordinates) {
    const lonOffset = getLongitudeOffset(lon, originLon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lonOffset);
    east = Math.max(east, lonOffset);
  }
  const centerLat = (south + north) / 2;
  const centerLonOffset = (west + east) / 2;
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(toRadians(centerLat));
  const {width, height, padding} = viewport;
  const metersPerPoint = Math.max(
    Math.max(MIN_EXTENT_M, (east - west) * metersPerLonDegree) / Math.max(1, width - 2 * padding),
    Math.max(MIN_EXTENT_M, (north - south) * METERS_PER_DEGREE) / Math.max(1, height - 2 * padding),
  );

  return {
    metersPerPoint,
    projectCoordinate({lat, lon}) {
      const eastM = (getLongitudeOffset(lon, originLon) - centerLonOffset) * metersPerLonDegree;
      const northM = (lat - centerLat) * METERS_PER_DEGREE;
      return {x: width / 2 + eastM / metersPerPoint, y: height / 2 - northM / metersPerPoint};
    },
  };
}

/** SVG path data with one subpath per segment, without points that are too close to be seen. */
export function createRoutePath(segments: Coordinate[][], projection: Projection) {
  const commands: string[] = [];
  for (const segment of segments) {
    let previous: Point | null = null;
    for (const [index, coordinate] of segment.entries()) {
      const point = projection.projectCoordinate(coordinate);
      if (!previous || index === segment.length - 1 || getPointDistance(previous, point) >= 1) {
        commands.push(`${previous ? 'L' : 'M'}${point.x.toFixed(1)} ${point.y.toFixed(1)}`);
        previous = point;
      }
    }
  }
  return commands.join('');
}

function getPointDistance(first: Point, second: Point) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** The largest 1, 2 or 5 × 10ⁿ that does not exceed `value`. */
function floorToRoundNumber(value: number) {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find(factor => factor * magnitude <= value) ?? 1);
}

/** The longest round distance that fits in `maxLength` points. */
export function getScaleBar(metersPerPoint: number, maxLength: number, units: Units): ScaleBar {
  const maxDistanceM = metersPerPoint * maxLength;
  const shortUnit = units === 'km' ? 'm' : 'ft';
  const unit = maxDistanceM >= METERS_PER_UNIT[units] ? units : shortUnit;
  const metersPerUnit = {...METERS_PER_UNIT, m: 1, ft: METERS_PER_FOOT}[unit];
  const value = floorToRoundNumber(maxDistanceM / metersPerUnit);
  return {value, unit, length: (value * metersPerUnit) / metersPerPoint};
}

const MARKER_STEPS = [1, 2, 5, 10, 20, 50, 100];
const MAX_MARKER_COUNT = 12;

/**
 * Keeps every 1st, 2nd, 5th… distance marker, then drops those within `minSpacing` points of an
 * earlier marker or of an `occupied` point, as on laps of one loop.
 */
export function layOutMarkers(
  markers: (Coordinate & {number: number})[],
  projection: Projection,
  {occupied, minSpacing}: {occupied: Point[]; minSpacing: number},
) {
  const lastNumber = markers.at(-1)?.number ?? 0;
  const step = MARKER_STEPS.find(value => lastNumber / value <= MAX_MARKER_COUNT) ?? lastNumber;
  const visibleMarkers: (Point & {number: number})[] = [];
  for (const marker of markers.filter(({number}) => number % step === 0)) {
    const point = projection.projectCoordinate(marker);
    const neighbors = [...occupied, ...visibleMarkers];
    if (neighbors.every(neighbor => getPointDistance(neighbor, point) >= minSpacing)) {
      visibleMarkers.push({...point, number: marker.number});
    }
  }
  return visibleMarkers;
}
