import { isWithin, type Bounds, type Point } from './geometry';

const LABELS_ACROSS = 3;
const LABELS_DOWN = 7;

/** A view this tall names only the first places. */
const WIDE = { degrees: 10, places: 30 };

/** The places that a map of `view` has room to name. Earlier ones win. */
export function labelsIn<T extends Point>(view: Bounds, places: readonly T[]) {
  const lngGap = (view.east - view.west) / LABELS_ACROSS;
  const latGap = (view.north - view.south) / LABELS_DOWN;
  const clearOfEdges = {
    south: view.south + latGap / 2,
    west: view.west + lngGap / 2,
    north: view.north,
    east: view.east - lngGap / 2,
  };
  const wide = view.north - view.south > WIDE.degrees;
  const labels: T[] = [];
  for (const place of wide ? places.slice(0, WIDE.places) : places) {
    const crowds = (other: Point) =>
      Math.abs(other.lng - place.lng) < lngGap &&
      Math.abs(other.lat - place.lat) < latGap;
    if (isWithin(place, clearOfEdges) && !labels.some(crowds)) {
      labels.push(place);
    }
  }
  return labels;
}
