import { writeFileSync } from 'node:fs';
import { isWithin, type Zone } from '@domain/places/geometry';
import { packPoints } from '@domain/places/packedPoints';
import type { Place } from '@domain/places/search';
import { MAPPED } from '@domain/places/tiles';

const MOST_CORNERS = 20_000;

export function packCoverage(zones: Zone[], { sample }: { sample: boolean }) {
  const corners = zones.flat(2);
  if (corners.length === 0) {
    throw new Error('The file holds no polygon.');
  }
  if (corners.length > MOST_CORNERS) {
    throw new Error(
      `The overlay has ${corners.length} corners. Simplify it to ${MOST_CORNERS} or fewer.`,
    );
  }
  const stray = corners.find(corner => !isWithin(corner, MAPPED));
  if (stray) {
    throw new Error(
      `[${stray.lng}, ${stray.lat}] is off the map. Positions are [longitude, latitude] in WGS 84 degrees.`,
    );
  }
  return { sample, zones: zones.map(zone => zone.map(packPoints)) };
}

export function packTowns(towns: Place[]) {
  const provinces = [...new Set(towns.map(town => town.address))];
  return {
    provinces,
    names: towns.map(town => town.name),
    districts: towns.map(town => town.district ?? ''),
    provinceIndexes: towns.map(town => provinces.indexOf(town.address)),
    points: packPoints(towns),
  };
}

export const writeBundled = (name: 'coverage' | 'towns', data: object) =>
  writeFileSync(`src/assets/places/${name}.json`, `${JSON.stringify(data)}\n`);
