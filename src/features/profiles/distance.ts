import type { Coordinates } from '../../platform/geolocation';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

function computeHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** The great-circle distance. */
export function computeDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeScale =
    Math.cos(from.latitude * RADIANS_PER_DEGREE) * Math.cos(to.latitude * RADIANS_PER_DEGREE);
  const haversine =
    computeHaversine(to.latitude - from.latitude) +
    latitudeScale * computeHaversine(to.longitude - from.longitude);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
