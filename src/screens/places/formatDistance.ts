import { distanceKm, type Point } from '@domain/places/geometry';
import { formatNumber } from '../../i18n/format';

/** "2,4 km" in a straight line, or nothing when we do not know where the user is. */
export function formatDistance(here: Point | null | undefined, to: Point) {
  if (!here) {
    return undefined;
  }
  const km = distanceKm(here, to);
  return `${formatNumber(km, km < 10 ? 1 : 0)}\u00a0km`;
}
