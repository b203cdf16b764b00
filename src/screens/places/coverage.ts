import { isInZone, type Point } from '@domain/places/geometry';
import { unpackPoints } from '@domain/places/packedPoints';
import packed from '../../assets/places/coverage.json';

const zones = packed.zones.map(zone => zone.map(unpackPoints));

export const coverage = {
  zones,
  sample: packed.sample,
  reaches: (point: Point) => zones.some(zone => isInZone(point, zone)),
};
