import { readdirSync } from 'node:fs';
import { storeSchema } from '@domain/places/collections';
import { fullNameOf } from '@domain/places/search';
import { bundledTiles, tileName } from '@domain/places/tiles';
import stores from '../../src/assets/places/stores.json';
import { findTown } from '../../src/screens/places/towns';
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

test.each([
  ['CABA', 'Buenos Aires, Ciudad de Buenos Aires'],
  ['C.A.B.A.', 'Buenos Aires, Ciudad de Buenos Aires'],
  ['Capital Federal', 'Buenos Aires, Ciudad de Buenos Aires'],
  ['Ciudad Autónoma de Bs. As.', 'Buenos Aires, Ciudad de Buenos Aires'],
  ['villa crespo', 'Buenos Aires, Ciudad de Buenos Aires'],
  ['Palermo, CABA', 'Palermo, Ciudad de Buenos Aires'],
  ['La Matanza', 'Isidro Casanova, Buenos Aires'],
  ['Florencio Varela', 'San Juan Bautista, Buenos Aires'],
  ['Villa Nueva, Guaymallén', 'Villa Nueva, Mendoza'],
  ['Quilmes', 'Quilmes, Buenos Aires'],
  ['Avellaneda, Pcia. de Bs. As.', 'Avellaneda, Buenos Aires'],
  ['Córdoba capital', 'Córdoba, Córdoba'],
  ['Gral. Rodríguez', 'General Rodríguez, Buenos Aires'],
  ['Sgo. del Estero', 'Santiago del Estero, Santiago del Estero'],
  ['9 de Julio, bs as', 'Nueve de Julio, Buenos Aires'],
])('the first town for %j is %s', (query, town) => {
  expect(fullNameOf(findTown(query))).toBe(town);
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
