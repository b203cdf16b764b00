import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import type { Zone } from '@domain/places/geometry';
import {
  bundledTiles,
  project,
  TILE_PIXELS,
  tileName,
  type Tile,
} from '@domain/places/tiles';
import { mapColors } from '../../src/theme/mapColors';
import type { Land } from './openData';
import { requireFetched } from './scratchPackages';

const FOLDER = 'src/assets/map/tiles';
const PALETTE_SIZE = 12;

function pathOf(zones: Zone[], tile: Tile) {
  const overlaps = (values: number[]) =>
    values.some(value => value > 0) &&
    values.some(value => value < TILE_PIXELS);
  return zones
    .flat()
    .map(outline =>
      outline
        .map(point => project(point, tile.z))
        .map(({ x, y }) => ({
          x: (x - tile.x) * TILE_PIXELS,
          y: (y - tile.y) * TILE_PIXELS,
        })),
    )
    .filter(
      pixels =>
        overlaps(pixels.map(p => p.x)) && overlaps(pixels.map(p => p.y)),
    )
    .map(pixels => pixels.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`))
    .map(corners => `M${corners.join(' ')}Z`)
    .join('');
}

/** Tiles hold no text, which would grow with them when they are stretched. */
export async function drawTiles(land: Land) {
  const { initWasm, Resvg } = requireFetched('@resvg/resvg-wasm');
  const png = requireFetched('upng-js');
  await initWasm(
    readFileSync(requireFetched.resolve('@resvg/resvg-wasm/index_bg.wasm')),
  );
  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER, { recursive: true });

  for (const tile of bundledTiles()) {
    const abroad = pathOf(land.abroad, tile);
    const argentina = pathOf(land.argentina, tile);
    for (const [scheme, colors] of Object.entries(mapColors)) {
      const { pixels } = new Resvg(
        `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_PIXELS}" height="${TILE_PIXELS}">
          <rect width="100%" height="100%" fill="${colors.water}"/>
          <path d="${abroad}" fill="${colors.abroad}" stroke="${colors.abroad}"/>
          <path d="${argentina}" fill="${colors.land}" stroke="${colors.border}" stroke-linejoin="round"/>
        </svg>`,
      ).render();
      writeFileSync(
        `${FOLDER}/${tileName(scheme, tile)}.png`,
        Buffer.from(
          png.encode([pixels.buffer], TILE_PIXELS, TILE_PIXELS, PALETTE_SIZE),
        ),
      );
    }
  }
}
