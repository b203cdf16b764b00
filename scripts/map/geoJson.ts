import { z } from 'zod';
import type { Zone } from '@domain/places/geometry';

const point = z
  .tuple([z.number(), z.number()])
  .rest(z.number())
  .transform(([lng, lat]) => ({ lat, lng }));

const zone = point.array().min(4).array().min(1);

const geoJsonSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: zone }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: zone.array() }),
  z.object({ type: z.literal('Feature'), geometry: z.unknown() }),
  z.object({
    type: z.literal('FeatureCollection'),
    features: z.unknown().array(),
  }),
  z.object({
    type: z.literal('GeometryCollection'),
    geometries: z.unknown().array(),
  }),
]);

export function zonesOf(geoJson: unknown): Zone[] {
  const { data } = geoJsonSchema.safeParse(geoJson);
  switch (data?.type) {
    case 'Polygon':
      return [data.coordinates];
    case 'MultiPolygon':
      return data.coordinates;
    case 'Feature':
      return data.geometry === null ? [] : zonesOf(data.geometry);
    case 'FeatureCollection':
      return data.features.flatMap(zonesOf);
    case 'GeometryCollection':
      return data.geometries.flatMap(zonesOf);
    default:
      throw new Error('Expected GeoJSON that holds only polygons.');
  }
}
