import type {RoutePoint} from '../samples/samples';
import type {Coordinate} from '../summary/summary';

const MAX_POINT_COUNT = 240;

interface LivePoint extends Coordinate {
  segmentNumber: number;
}

function groupIntoSegments(points: LivePoint[]) {
  const segments: Coordinate[][] = [];
  points.forEach(({lat, lon, segmentNumber}, index) => {
    if (segmentNumber !== points[index - 1]?.segmentNumber) {
      segments.push([]);
    }
    segments[segments.length - 1]?.push({lat, lon});
  });
  return segments;
}

/** The route for the live map. It keeps every Nth point, and doubles N whenever it is full. */
export function createLiveRoute() {
  let points: LivePoint[] = [];
  let latestPoint: LivePoint | null = null;
  let pointCount = 0;
  let samplingInterval = 1;
  let segments: Coordinate[][] | null = [];

  function addPoint({lat, lon, isSegmentStart}: RoutePoint) {
    const segmentNumber = (latestPoint?.segmentNumber ?? 0) + Number(isSegmentStart);
    latestPoint = {lat, lon, segmentNumber};
    if (pointCount++ % samplingInterval === 0) {
      points.push(latestPoint);
    }
    if (points.length > MAX_POINT_COUNT) {
      points = points.filter((_, index) => index % 2 === 0);
      samplingInterval *= 2;
    }
    segments = null;
  }

  /** Returns the same array until a point is added. */
  function getSegments() {
    const isLatestKept = points[points.length - 1] === latestPoint;
    segments ??= groupIntoSegments(
      latestPoint && !isLatestKept ? [...points, latestPoint] : points,
    );
    return segments;
  }

  return {addPoint, getSegments};
}
