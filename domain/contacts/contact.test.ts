import fc from 'fast-check';
import {
  contactsByPhone,
  deletionOf,
  mergeContacts,
  parseContactName,
  parseContactPhone,
} from './contact';

const ana = {
  id: 'a',
  name: 'Ana',
  phone: '1155550142',
  updatedAt: 10,
  deleted: false,
};

test.each([
  ['11 5555-0142', '1155550142'],
  ['+54 9 11 5555-0142', '1155550142'],
  ['(0351) 15 555-0103', '3515550103'],
  ['\u202a+54 9 11 5555\u20110142\u202c', '1155550142'],
  [' 15-5555-0142 ', '15-5555-0142'],
  ['4555-0142', '4555-0142'],
])('the number %j is stored as %j', (typed, phone) => {
  expect(parseContactPhone(typed)).toEqual({ ok: true, phone });
});

test.each(['Ana', '*611', '+34 612 345 678', `15${'-'.repeat(30)}55550142`])(
  'the number %j is refused',
  typed => {
    expect(parseContactPhone(typed)).toEqual({
      ok: false,
      reason: 'invalid_number',
    });
  },
);

test.each([
  ['  Mª   José\n', { ok: true, name: 'Mª José' }],
  ['a'.repeat(80), { ok: true, name: 'a'.repeat(80) }],
  ['a'.repeat(81), { ok: false, reason: 'name_too_long' }],
  [' \u200b ', { ok: false, reason: 'missing_name' }],
])('the name %j gives %j', (typed, result) => {
  expect(parseContactName(typed)).toEqual(result);
});

test.each([
  [9, []],
  [10, []],
  [11, ['Ana']],
])('after a deletion at 10, an edit at %i leaves %j', (updatedAt, names) => {
  const versions = [
    { ...deletionOf('a'), updatedAt: 10 },
    { ...ana, updatedAt },
  ];
  expect(mergeContacts([], versions).map(c => c.name)).toEqual(names);
});

test('versions end alike in whatever order they arrive', () => {
  const version = fc.record({
    id: fc.constantFrom('a', 'b'),
    name: fc.constantFrom('Ana', 'Beto'),
    phone: fc.constantFrom('1155550142', '3515550103'),
    updatedAt: fc.nat(3),
    deleted: fc.boolean(),
  });
  const twoOrders = fc
    .array(version)
    .chain(all =>
      fc.tuple(
        fc.constant(all),
        fc.shuffledSubarray(all, { minLength: all.length }),
      ),
    );
  fc.assert(
    fc.property(twoOrders, ([first, second]) => {
      expect(new Set(mergeContacts([], first))).toEqual(
        new Set(mergeContacts([], second)),
      );
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('a number that two contacts share goes by the one edited last', () => {
  const later = { ...ana, id: 'b', name: 'Anita', updatedAt: 11 };
  expect(contactsByPhone([later, ana]).get(ana.phone)).toBe(later);
  expect(contactsByPhone([ana, later]).get(ana.phone)).toBe(later);
});
