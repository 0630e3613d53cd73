import type {LocationFix} from '../../src/domain/route/locationFix';
import {createDrift, createRandom, type Random} from './random';

const START = {lat: 47.3667, lon: 8.545};
const METERS_PER_DEGREE = 111_195;
const CORNER_COUNT = 9;
const SUBDIVISION_COUNT = 3;

interface Point {
  x: number;
  y: number;
}

/** A long, bent outline: out along one path and back along another. */
function createCorners(random: Random): Point[] {
  const bend = random.getBetween(0.7, 1.3);
  const rotationRad = random.getBetween(0, 2 * Math.PI);
  const [cos, sin] = [Math.cos(rotationRad), Math.sin(rotationRad)];
  const corners = Array.from({length: CORNER_COUNT}, (_, index) => {
    const angleRad = (2 * Math.PI * index) / CORNER_COUNT;
    const along = Math.cos(angleRad) * random.getBetween(0.8, 1.1);
    const across = Math.sin(angleRad) * random.getBetween(0.15, 0.55) + bend * along ** 2;
    return {x: along * cos - across * sin, y: along * sin + across * cos};
  });
  return [...corners, ...corners.slice(0, 1)];
}

/** Inserts a sideways-displaced point into each edge, as streets and paths bend. */
function subdividePath(path: Point[], random: Random): Point[] {
  return path.flatMap((from, index) => {
    const to = path[index + 1];
    if (!to) {
      return [from];
    }
    const [along, across] = [random.getBetween(0.35, 0.65), random.getBetween(-0.2, 0.2)];
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    return [from, {x: from.x + along * dx - across * dy, y: from.y + along * dy + across * dx}];
  });
}

function createLoopEdges(random: Random) {
  let path = createCorners(random);
  for (let count = 0; count < SUBDIVISION_COUNT; count++) {
    path = subdividePath(path, random);
  }
  let loopLength = 0;
  const edges = path.slice(1).map((to, index) => {
    const from = path[index] ?? to;
    const edge = {from, to, start: loopLength, length: Math.hypot(to.x - from.x, to.y - from.y)};
    loopLength += edge.length;
    return edge;
  });
  return {edges, loopLength};
}

/** An irregular closed loop of `lengthM`, which repeats for longer distances. */
export function createRoute(seed: number, lengthM: number) {
  const random = createRandom(seed);
  const {edges, loopLength} = createLoopEdges(random);
  const metersPerUnit = lengthM / loopLength;
  const sampleEastError = createDrift(random, 20);
  const sampleNorthError = createDrift(random, 20);

  /** The fix at `distanceM` along the loop. Call it once per second; `errorM` is the GPS noise. */
  function getFix(distanceM: number, errorM: number): LocationFix {
    const position = (distanceM % lengthM) / metersPerUnit;
    const edge = edges.find(({start, length}) => position <= start + length + 1e-9);
    if (!edge) {
      throw new RangeError(`distanceM=${distanceM} is not on a route of lengthM=${lengthM}`);
    }
    const fraction = (position - edge.start) / edge.length;
    const eastM = (edge.from.x + fraction * (edge.to.x - edge.from.x)) * metersPerUnit;
    const northM = (edge.from.y + fraction * (edge.to.y - edge.from.y)) * metersPerUnit;
    const metersPerDegreeLon = METERS_PER_DEGREE * Math.cos((START.lat * Math.PI) / 180);
    return {
      lat: START.lat + (northM + errorM * sampleNorthError(1)) / METERS_PER_DEGREE,
      lon: START.lon + (eastM + errorM * sampleEastError(1)) / metersPerDegreeLon,
      accuracyM: 4 + errorM * random.getBetween(0, 2),
    };
  }

  return {getFix};
}
