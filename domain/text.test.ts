import { fold, givenNameOf, initialsOf } from './text';

test.each([
  ['Lucía del Valle Fernández', 'Lucía', 'LF'],
  ['FERNÁNDEZ, Lucía', 'Lucía', 'LF'],
  ["  ángel  D'Amico ", 'ángel', 'ÁD'],
  ['Mamá ❤️', 'Mamá', 'M'],
])('%j is greeted as %s, with initials %s', (name, given, initials) => {
  expect([givenNameOf(name), initialsOf(name)]).toEqual([given, initials]);
});

test('searching ignores accents, case and stray spaces', () => {
  expect(fold(' CÓRDOBA\u00a0 Capital')).toBe('cordoba capital');
});
