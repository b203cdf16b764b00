import { createIndexer, search } from './search';

const index = createIndexer<{ name: string; phones: string[] }>(p => p.phones)([
  { name: 'Zoe Ibáñez', phones: ['1144441512'] },
  { name: 'ángel Güemes', phones: ['3515550103'] },
  { name: 'María José', phones: ['1155550142'] },
  { name: 'Taller 24', phones: ['(02966) 15 42-7788', '+54 9 221 600-9000'] },
]);

const names = (query: string) => search(index, query).map(({ name }) => name);

test('no query gives everybody, sorted without regard to accents or case', () => {
  expect(names('  ')).toEqual([
    'ángel Güemes',
    'María José',
    'Taller 24',
    'Zoe Ibáñez',
  ]);
});

test.each(
  Object.entries({
    'María José': [
      'MARIA',
      'jose mar',
      'Mari\u0301a',
      '0142',
      '5555-0142',
      'maria 0142',
      '+54 9 11 5555',
      '5491155550142',
      '011 15 5555',
      '011155555',
      '0111555550142',
      '15-5555-0142',
      '1555550142',
    ],
    'ángel Güemes': ['Ángel', 'guemes', '0351', '0351 15 555-0103'],
    'Zoe Ibáñez': ['ibanez', '1512'],
    'Taller 24': ['taller 24', '2966427788', '221 600 9000'],
  }).flatMap(([name, queries]) => queries.map(query => [query, name])),
)('%j finds only %s', (query, name) => {
  expect(names(query)).toEqual([name]);
});

test.each(['maria 0103', '9999', '.*', '(', '5412'])(
  '%j finds nobody',
  query => {
    expect(names(query)).toEqual([]);
  },
);
