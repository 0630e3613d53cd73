import type {Coordinate} from '../summary/summary';

const EARTH_RADIUS_M = 6_371_000;
/** Along a meridian. */
export const METERS_PER_DEGREE = toRadians(EARTH_RADIUS_M);

export function toRadians(degrees: number) {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance, which also holds across the date line. */
export function getDistanceM(from: Coordinate, to: Coordinate) {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
