import { RADIANS_PER_DEGREE, type Bounds, type Point } from './geometry';

/** Argentina, with a margin. */
export const MAPPED: Bounds = {
  south: -55.7,
  west: -78,
  north: -21,
  east: -51,
};

/** Tiles go as far as `sharpest`, and are stretched from there to `closest`. */
export const ZOOM = { widest: 3, sharpest: 6, closest: 10 } as const;

/** Twice the size at which a tile is shown. */
export const TILE_PIXELS = 512;

/** Up to this zoom a screen is wider than the country. */
const LAST_ZOOM_WITH_FLANKS = 4;

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Web Mercator, in tiles from the north-west corner of the world. */
export const project = ({ lat, lng }: Point, z: number) => ({
  x: (lng / 360 + 0.5) * 2 ** z,
  y:
    (0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)) *
    2 ** z,
});

export function bundledTiles() {
  const tiles: Tile[] = [];
  // MapKit may count double-size tiles one zoom lower.
  for (let z = ZOOM.widest - 1; z <= ZOOM.sharpest; z++) {
    const first = project({ lat: MAPPED.north, lng: MAPPED.west }, z);
    const last = project({ lat: MAPPED.south, lng: MAPPED.east }, z);
    const flank = z <= LAST_ZOOM_WITH_FLANKS ? 1 : 0;
    for (let x = Math.floor(first.x) - flank; x < last.x + flank; x++) {
      for (let y = Math.floor(first.y); y < last.y; y++) {
        tiles.push({ z, x, y });
      }
    }
  }
  return tiles;
}

export const tileName = (
  scheme: string,
  { z, x, y }: Record<keyof Tile, number | string>,
) => `${scheme}-${z}-${x}-${y}`;
