import { unpackPoints } from '@domain/places/packedPoints';
import type { Place } from '@domain/places/search';
import packed from '../../assets/places/towns.json';

/** Argentina's towns, the main ones first. */
export const towns: Place[] = unpackPoints(packed.points).map(
  (point, index) => ({
    ...point,
    name: packed.names[index]!,
    address: packed.provinces[packed.provinceIndexes[index]!]!,
  }),
);
