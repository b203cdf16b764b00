import { fold, givenNameOf, initialsOf, tidy } from './text';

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

test('tidying drops a stray joiner, but not the one that holds an emoji together', () => {
  expect(tidy('\u200dAna\u200d 👩\u200d🔧')).toBe('Ana 👩\u200d🔧');
});
