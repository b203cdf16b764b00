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

const cos = (degrees: number) => Math.cos(degrees * RADIANS_PER_DEGREE);
const haversine = (degrees: number) => (1 - cos(degrees)) / 2;

export function distanceKm(a: Point, b: Point) {
  const chord =
    haversine(b.lat - a.lat) +
    cos(a.lat) * cos(b.lat) * haversine(b.lng - a.lng);
  const radians = 2 * Math.asin(Math.min(1, Math.sqrt(chord)));
  return (radians / RADIANS_PER_DEGREE) * KM_PER_DEGREE;
}

export const offset = (from: Point, eastKm: number, northKm: number) => ({
  lat: from.lat + northKm / KM_PER_DEGREE,
  lng: from.lng + eastKm / (KM_PER_DEGREE * cos(from.lat)),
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

/** A ray from inside a zone crosses its outlines an odd number of times. */
export function isInZone({ lat, lng }: Point, zone: Zone) {
  let crossings = 0;
  for (const outline of zone) {
    outline.forEach((a, index) => {
      const b = outline[(index + 1) % outline.length] ?? a;
      const spansLatitude = a.lat > lat !== b.lat > lat;
      if (
        spansLatitude &&
        lng < a.lng + ((b.lng - a.lng) * (lat - a.lat)) / (b.lat - a.lat)
      ) {
        crossings++;
      }
    });
  }
  return crossings % 2 === 1;
}
