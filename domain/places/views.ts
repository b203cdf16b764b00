import { boundsAround, distanceKm, isWithin, type Point } from './geometry';
import { MAPPED } from './tiles';

const SURROUNDINGS_KM = 60;
const ROOM_FOR_PIN = 1.2;
const LEAST_RADIUS_KM = 25;

/** The surroundings of a point, or the country when the point is unknown or abroad. */
export const viewAround = (point?: Point | null, radiusKm = SURROUNDINGS_KM) =>
  point && isWithin(point, MAPPED) ? boundsAround(point, radiusKm) : MAPPED;

/** Wide enough to show both the user and the nearest of `places`. */
export function viewOfNearest(places: readonly Point[], here?: Point | null) {
  if (!here || places.length === 0) {
    return viewAround(here);
  }
  const nearestKm = Math.min(...places.map(place => distanceKm(here, place)));
  return viewAround(here, Math.max(nearestKm * ROOM_FOR_PIN, LEAST_RADIUS_KM));
}
