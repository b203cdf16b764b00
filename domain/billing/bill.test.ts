import { billStatusAt, ivaIncludedCents } from './bill';

test.each([
  ['unpaid', '2030-03-15T23:59:59.999-03:00', 'unpaid'],
  ['unpaid', '2030-03-16T00:00:00-03:00', 'overdue'],
  ['pending', '2030-03-16T00:00:00-03:00', 'pending'],
  ['paid', '2030-03-16T00:00:00-03:00', 'paid'],
])(
  'a bill stored as %s and due on the 15th is, at %s, %s',
  (status, at, is) => {
    expect(billStatusAt({ status, dueOn: '2030-03-15' }, Date.parse(at))).toBe(
      is,
    );
  },
);

test('IVA is a part of the amount, not added to it', () => {
  expect(ivaIncludedCents({ amountCents: 12_100 })).toBe(2100);
  expect(ivaIncludedCents({ amountCents: 1_845_000 })).toBe(320_207);
});
