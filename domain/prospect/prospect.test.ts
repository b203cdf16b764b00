import { readOrderForm } from './orderForm';
import { formatReference, parseReference } from './reference';

const FORM = {
  fullName: '  Ana   Pérez ',
  dni: '30.123.456',
  address: 'Ruta 8 s/n,\nPilar',
  port: true,
  portNumber: '0351 15 555-0103',
  donorCarrier: ' Claro',
};

test('a form as people type it gives clean terms', () => {
  expect(readOrderForm(FORM)).toEqual({
    problems: [],
    terms: {
      fullName: 'Ana Pérez',
      dni: '30123456',
      address: 'Ruta 8 s/n, Pilar',
      port: true,
      portNumber: '3515550103',
      donorCarrier: 'Claro',
    },
  });
});

test('turning porting off drops what was typed for it', () => {
  expect(readOrderForm({ ...FORM, port: false })).toMatchObject({
    problems: [],
    terms: { portNumber: null, donorCarrier: null },
  });
});

test.each([
  ['fullName', 'Ana', 'name_incomplete'],
  ['dni', '1234', 'invalid_dni'],
  ['address', 'Mitre 300', 'address_incomplete'],
  ['portNumber', ' ', 'port_number_required'],
  ['portNumber', '5555-0103', 'missing_area_code'],
  ['portNumber', 'none', 'invalid_number'],
  ['donorCarrier', ' ', 'donor_required'],
])('%s %j is %s', (field, value, reason) => {
  expect(readOrderForm({ ...FORM, [field]: value }).problems).toEqual([
    { field, reason },
  ]);
});

test.each([
  [formatReference('0123ABCD4567WXYZ'), '0123ABCD4567WXYZ'],
  [' ol23 abcd 4567–wxyz\n', '0123ABCD4567WXYZ'],
  ['0123-ABCD-4567', null],
  ['../0123ABCD4567W', null],
])('the reference %j reads as %j', (typed, reference) => {
  expect(parseReference(typed)).toBe(reference);
});
