import {
  cardFaults,
  cardSummary,
  formatCardNumber,
  formatExpiry,
} from './card';

const NOW_MS = Date.parse('2030-03-31T23:59:00-03:00');
const VISA = {
  number: '4242 4242 4242 4242',
  expiry: '03/30',
  cvv: '123',
  holder: 'Ana Núñez',
};

test.each([
  [{}, []],
  [{ number: '4242-4242-4242-4242\u00a0', expiry: '3/2030' }, []],
  [{ number: '4242 4242 4242 4241' }, ['number']],
  [{ number: '4242 4242 4242 4242x' }, ['number']],
  [{ number: '3782 822463 10005' }, ['cvv']],
  [{ number: '3782 822463 10005', cvv: '1234' }, []],
  [{ number: '5895 6200 0000 0019' }, []],
  [{ number: '5895 6200 0000 001' }, ['number']],
  [{ number: '4029 1800 0000 0001' }, ['number']],
  [{ expiry: '02/30' }, ['expired']],
  [{ expiry: '13/30' }, ['expiry']],
  [{ expiry: '03/203' }, ['expiry']],
  [{ holder: ' ' }, ['holder']],
])('a card with %j has the faults %j', (change, faults) => {
  const found = cardFaults({ ...VISA, ...change }, NOW_MS);
  expect(found.map(([, fault]) => fault)).toEqual(faults);
});

test('only the brand and last four digits are kept', () => {
  expect(cardSummary(VISA)).toEqual({ brand: 'Visa', last4: '4242' });
});

test.each([
  ['5896 5700 0000 0008', 'Cabal'],
  ['6042 0100 0000 0003', 'Cabal'],
  ['5895 6200 0000 0002', 'Naranja'],
])('%s is named as the Argentine card %s', (number, brand) => {
  expect(cardSummary({ ...VISA, number }).brand).toBe(brand);
});

test('a number is grouped as its card prints it', () => {
  expect(formatCardNumber('42424')).toBe('4242 4');
  expect(formatCardNumber('378282246310005')).toBe('3782 822463 10005');
});

test.each(['0329', '329', '3/29', '03/2029', '032029', '03 - 29'])(
  'an expiry of %s is the same pasted or typed key by key',
  keys => {
    expect(formatExpiry(keys)).toBe('03/29');
    expect(
      [...keys].reduce((shown, key) => formatExpiry(shown + key), ''),
    ).toBe('03/29');
  },
);

test.each([
  ['2029-03', '03/29'],
  ['1/29', '01/29'],
  ['03/', '03'],
])('an expiry of %s shows as %s', (input, shown) => {
  expect(formatExpiry(input)).toBe(shown);
});
