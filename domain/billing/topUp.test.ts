import fc from 'fast-check';
import { parsePesos } from './money';
import { parseTopUp, topUpToAfford } from './topUp';

// Model-labelled.
test.each([
  ['1000', 100000],
  ['1.000', 100000],
  ['$ 1000', 100000],
  ['$1.000', 100000],
  ['1.000,50', 100050],
  ['1000,5', 100050],
  ['1000.50', 100050],
  ['1 000', 100000],
  ['ARS 2.000', 200000],
  ['$ 1.000.-', 100000],
  ['$\u00a018.450,00', 1845000],
  ['1.024,10', 102410],
  ['100', 10000],
  ['50.000', 5000000],
  ['99,99', 'amount_out_of_range'],
  ['50.000,01', 'amount_out_of_range'],
  ['1.000.000', 'amount_out_of_range'],
  ['1,000', 100000],
  ['1,000.50', 100050],
  ['1.00.0', 'invalid_input'],
  ['1000,505', 'invalid_input'],
  ['-500', 'invalid_input'],
  ['1e3', 'invalid_input'],
  ['', 'invalid_input'],
  ['500 pesos', 50000],
  ['500,-', 50000],
  ['500,', 50000],
  ['0,500', 'invalid_input'],
  ['1.000.50', 'invalid_input'],
  ['10 00', 'invalid_input'],
])('a top-up typed as %j is %s', (input, expected) => {
  const parsed = parseTopUp(input);
  expect(parsed.ok ? parsed.cents : parsed.reason).toBe(expected);
});

test('any amount reads back from the way either language prints it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e13 }),
      fc.constantFrom('es-AR', 'en-US'),
      (cents, locale) => {
        const printed = (cents / 100).toLocaleString(locale, {
          style: 'currency',
          currency: 'ARS',
        });
        expect(parsePesos(printed)).toEqual({ ok: true, cents });
      },
    ),
    { seed: 1 },
  );
});

test.each([
  [250_000, 100_050, 149_950],
  [250_000, 249_000, 10_000],
  [250_000, 250_000, 0],
])(
  'a price of %i with a balance of %i needs a top-up of %i',
  (priceCents, balanceCents, needed) => {
    expect(topUpToAfford(priceCents, { balanceCents })).toBe(needed);
  },
);
