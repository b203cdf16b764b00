import { getDistance, isPointInPolygon } from 'geolib';

export interface Point {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** An outline, followed by the outlines of its holes. */
export type Zone = Point[][];

const KM_PER_DEGREE = 111.195;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export const distanceKm = (a: Point, b: Point) => getDistance(a, b) / 1000;

export const offset = (from: Point, eastKm: number, northKm: number) => ({
  lat: from.lat + northKm / KM_PER_DEGREE,
  lng:
    from.lng +
    eastKm / (KM_PER_DEGREE * Math.cos(from.lat * RADIANS_PER_DEGREE)),
});

export function boundsAround(centre: Point, radiusKm: number): Bounds {
  const { lat: south, lng: west } = offset(centre, -radiusKm, -radiusKm);
  const { lat: north, lng: east } = offset(centre, radiusKm, radiusKm);
  return { south, west, north, east };
}

export const isWithin = ({ lat, lng }: Point, bounds: Bounds) =>
  lat >= bounds.south &&
  lat <= bounds.north &&
  lng >= bounds.west &&
  lng <= bounds.east;

export const isInZone = (point: Point, [outline = [], ...holes]: Zone) =>
  isPointInPolygon(point, outline) &&
  !holes.some(hole => isPointInPolygon(point, hole));
