import { readdirSync } from 'node:fs';
import { storeSchema } from '@domain/places/collections';
import { bundledTiles, tileName } from '@domain/places/tiles';
import stores from '../../src/assets/places/stores.json';
import { packCoverage } from './bundledData';
import { zonesOf } from './geoJson';

const OUTLINE = [
  [-64, -31],
  [-63, -31, 450],
  [-63, -32],
  [-64, -31],
];

const polygon = outline => ({ type: 'Polygon', coordinates: [outline] });
const pack = geoJson => packCoverage(zonesOf(geoJson), { sample: false });

test('the committed tiles are exactly those that the map asks for', () => {
  const wanted = ['dark', 'light'].flatMap(scheme =>
    bundledTiles().map(tile => `${tileName(scheme, tile)}.png`),
  );
  const files = readdirSync('src/assets/map/tiles');
  expect(files.filter(file => file.endsWith('.png')).sort()).toEqual(
    wanted.sort(),
  );
});

test('the bundled stores are complete', () => {
  expect(storeSchema.array().parse(stores)).toEqual(stores);
});

test("a carrier's GeoJSON becomes the overlay", () => {
  const features = [
    polygon(OUTLINE),
    null,
    { type: 'MultiPolygon', coordinates: [[OUTLINE]] },
  ].map(geometry => ({ type: 'Feature', geometry }));
  const zone = [[-31e3, -64e3, -31e3, -63e3, -32e3, -63e3, -31e3, -64e3]];

  expect(pack({ type: 'FeatureCollection', features })).toEqual({
    sample: false,
    zones: [zone, zone],
  });
});

test.each([
  ['off the map', polygon(OUTLINE.map(([lng, lat]) => [lat, lng]))],
  ['only polygons', { type: 'Point', coordinates: [-64, -31] }],
  ['no polygon', { type: 'FeatureCollection', features: [] }],
  ['Simplify it', polygon(Array(20_001).fill([-64, -31]))],
])('a bad overlay is refused with "%s"', (message, geoJson) => {
  expect(() => pack(geoJson)).toThrow(message);
});
