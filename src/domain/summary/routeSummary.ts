import {createProjection, type Point, type Projection} from '../route/projection';
import type {RoutePoint} from '../samples/samples';
import {METERS_PER_UNIT} from '../units';
import type {Coordinate, RouteSummary} from './summary';
import {getTimeAtDistance, type Timeline} from './timeline';

/** Not counting the ends of segments, which are always kept. */
export const MAX_ROUTE_POINT_COUNT = 500;
/** Longer routes are thinned evenly first, which bounds the cost of the simplification. */
const MAX_CANDIDATE_COUNT = 4000;
/** Deviations are measured in a drawing of this size, which is finer than any screen's. */
const VIEWPORT = {width: 1000, height: 1000, padding: 0};
const MIN_DEVIATION = 0.5;
/** A marker is left out if no fix is this close in time to the moment it was reached. */
const MAX_MARKER_OFFSET_S = 15;

interface Vertex extends Point {
  point: RoutePoint;
  /** The largest Douglas–Peucker tolerance at which this vertex is kept. */
  deviation: number;
}

function splitIntoSegments(route: RoutePoint[]) {
  const segments: RoutePoint[][] = [];
  let segment: RoutePoint[] = [];
  for (const point of route) {
    if (point.isSegmentStart || segments.length === 0) {
      segment = [];
      segments.push(segment);
    }
    segment.push(point);
  }
  return segments;
}

/** Measures to the line segment, not the infinite line, so an out-and-back keeps its turn. */
function getDeviation(vertex: Vertex, start: Vertex, end: Vertex) {
  const chordX = end.x - start.x;
  const chordY = end.y - start.y;
  const offsetX = vertex.x - start.x;
  const offsetY = vertex.y - start.y;
  const projection = (offsetX * chordX + offsetY * chordY) / (chordX * chordX + chordY * chordY);
  const fraction = Math.max(0, Math.min(1, projection || 0));
  return Math.hypot(offsetX - fraction * chordX, offsetY - fraction * chordY);
}

/** Runs Douglas–Peucker once and records each vertex's `deviation`. */
function rankVertices(vertices: Vertex[]) {
  const getVertex = (index: number) => vertices[index] as Vertex;
  const lastIndex = vertices.length - 1;
  getVertex(0).deviation = Infinity;
  getVertex(lastIndex).deviation = Infinity;
  const ranges = [{startIndex: 0, endIndex: lastIndex}];
  for (let range = ranges.pop(); range; range = ranges.pop()) {
    const {startIndex, endIndex} = range;
    const [start, end] = [getVertex(startIndex), getVertex(endIndex)];
    let farthestIndex = startIndex;
    let maxDeviation = MIN_DEVIATION;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const deviation = getDeviation(getVertex(index), start, end);
      if (deviation > maxDeviation) {
        farthestIndex = index;
        maxDeviation = deviation;
      }
    }
    if (farthestIndex !== startIndex) {
      const deviation = Math.min(maxDeviation, start.deviation, end.deviation);
      getVertex(farthestIndex).deviation = deviation;
      ranges.push({startIndex, endIndex: farthestIndex}, {startIndex: farthestIndex, endIndex});
    }
  }
  return vertices;
}

function roundCoordinate({lat, lon}: Coordinate): Coordinate {
  return {lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6))};
}

function simplifyRoute(route: RoutePoint[], projection: Projection) {
  const step = Math.ceil(route.length / MAX_CANDIDATE_COUNT);
  const segments = splitIntoSegments(route).map(segment =>
    rankVertices(
      segment
        .filter((_, index) => index % step === 0 || index === segment.length - 1)
        .map(point => ({...projection.projectCoordinate(point), point, deviation: 0})),
    ),
  );
  const deviations = segments
    .flatMap(vertices => vertices.slice(1, -1).map(({deviation}) => deviation))
    .sort((first, second) => second - first);
  const tolerance = deviations[MAX_ROUTE_POINT_COUNT] ?? 0;
  return segments.map(vertices =>
    vertices
      .filter(({deviation}) => deviation > tolerance)
      .map(({point}) => roundCoordinate(point)),
  );
}

function buildMarkers(route: RoutePoint[], timeline: Timeline, spacingM: number) {
  const markers: RouteSummary['markers']['km'] = [];
  let index = 0;
  for (let number = 1; number * spacingM <= timeline.totalDistanceM; number++) {
    const timeS = getTimeAtDistance(timeline, number * spacingM);
    while ((route[index + 1]?.tS ?? Infinity) <= timeS) {
      index++;
    }
    const point = route
      .slice(index, index + 2)
      .find(({tS}) => Math.abs(tS - timeS) <= MAX_MARKER_OFFSET_S);
    if (point) {
      markers.push({...roundCoordinate(point), number});
    }
  }
  return markers;
}

/** Null for fewer than two points, which draw no line. */
export function buildRouteSummary(route: RoutePoint[], timeline: Timeline): RouteSummary | null {
  const projection = createProjection([route], VIEWPORT);
  if (!projection || route.length < 2) {
    return null;
  }
  return {
    segments: simplifyRoute(route, projection),
    markers: {
      km: buildMarkers(route, timeline, METERS_PER_UNIT.km),
      mi: buildMarkers(route, timeline, METERS_PER_UNIT.mi),
    },
  };
}
