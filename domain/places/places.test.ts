import fc from 'fast-check';
import { distanceKm, isInZone, isWithin } from './geometry';
import { labelsIn } from './labels';
import { packPoints, unpackPoints } from './packedPoints';
import { searchOver } from './search';
import { MAPPED } from './tiles';
import { viewOfNearest } from './views';

const place = (name, address, lat, lng) => ({ name, address, lat, lng });
const cordoba = place('Córdoba', 'Córdoba', -31.4135, -64.181);
const buenosAires = place('Buenos Aires', 'CABA', -34.6037, -58.3816);
const PLACES = [
  buenosAires,
  cordoba,
  place('Zárate', 'Buenos Aires', -34.1, -59.02),
  place('Ñorquinco', 'Río Negro', -41.85, -70.9),
  place('Alta Gracia', 'Córdoba', -31.65, -64.43),
  place('Corrientes', 'Corrientes', -27.47, -58.83),
];

const names = places => places.map(({ name }) => name);

const anywhere = fc.record({
  lat: fc.double({ min: -55, max: -22, noNaN: true }),
  lng: fc.double({ min: -73, max: -54, noNaN: true }),
});

describe('search', () => {
  test('without a location, the list goes by name whatever the accents', () => {
    expect(names(searchOver(PLACES, null)(''))).toEqual([
      'Alta Gracia',
      'Buenos Aires',
      'Córdoba',
      'Corrientes',
      'Ñorquinco',
      'Zárate',
    ]);
  });

  test('with one, the nearest come first', () => {
    expect(names(searchOver(PLACES, buenosAires)('')).slice(0, 2)).toEqual([
      'Buenos Aires',
      'Zárate',
    ]);
  });

  test.each([
    ['cordoba', ['Córdoba', 'Alta Gracia']],
    ['  CÓRD', ['Córdoba', 'Alta Gracia']],
    ['gracia, cordoba', ['Alta Gracia']],
    ['norquinco', ['Ñorquinco']],
    ['doba', []],
    ['(alta', ['Alta Gracia']],
  ])('%j finds %j', (query, found) => {
    expect(names(searchOver(PLACES, null)(query))).toEqual(found);
  });
});

test('Córdoba is 646 km from Buenos Aires', () => {
  expect(distanceKm(buenosAires, cordoba)).toBeCloseTo(646, -0.5);
});

test('a hole in a zone is outside it', () => {
  const square = half =>
    unpackPoints([-half, -half, -half, half, half, half, half, -half]);
  const zone = [square(3000), square(1000)];
  const inside = lng => isInZone({ lat: 0, lng }, zone);
  expect([-4, -2, 0, 2, 4].filter(inside)).toEqual([-2, 2]);
});

test('packing moves a point by under 100 m', () => {
  fc.assert(
    fc.property(anywhere, point => {
      const [unpacked] = unpackPoints(packPoints([point]));
      expect(distanceKm(point, unpacked)).toBeLessThan(0.1);
    }),
    { seed: 7 },
  );
});

test('the first view holds the user and the nearest store', () => {
  fc.assert(
    fc.property(anywhere, anywhere, (here, store) => {
      const view = viewOfNearest([store], here);
      expect(isWithin(here, view) && isWithin(store, view)).toBe(true);
    }),
    { seed: 7 },
  );
});

test('a user abroad sees the whole country', () => {
  expect(viewOfNearest(PLACES, { lat: 40.4, lng: -3.7 })).toBe(MAPPED);
});

test('a town gives its label up to an earlier one beside it', () => {
  expect(names(labelsIn(MAPPED, PLACES))).toEqual([
    'Buenos Aires',
    'Ñorquinco',
    'Corrientes',
  ]);
});
