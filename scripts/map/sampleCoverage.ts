import {
  distanceKm,
  offset,
  type Point,
  type Zone,
} from '@domain/places/geometry';
import { zonesOf } from './geoJson';
import { requireFetched } from './scratchPackages';

const MAIN_TOWN_KM = 45;
const TOWN_KM = 24;
const TOWNS_IN_A_CLUSTER = 4;

const circle = (centre: Point, radiusKm: number, corners: number) => [
  Array.from({ length: corners }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / corners;
    const { lat, lng } = offset(
      centre,
      radiusKm * Math.cos(angle),
      radiusKm * Math.sin(angle),
    );
    return [lng, lat];
  }),
];

/** Invented: the surroundings of the main towns, and of towns that lie close together. */
export function sampleCoverage(main: Point[], others: Point[]): Zone[] {
  const clustered = others.filter(
    town =>
      others.filter(other => distanceKm(town, other) < TOWN_KM).length >=
      TOWNS_IN_A_CLUSTER,
  );
  const { union } = requireFetched(
    'polygon-clipping/dist/polygon-clipping.umd.js',
  );
  return zonesOf({
    type: 'MultiPolygon',
    coordinates: union(
      main.map(town => circle(town, MAIN_TOWN_KM, 24)),
      clustered.map(town => circle(town, TOWN_KM, 14)),
    ),
  });
}
