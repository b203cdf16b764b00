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
  ['address', 'San Martín', 'address_incomplete'],
  ['address', 'San Martín 300', 'address_incomplete'],
  ['address', 'San Martín, Mendoza', 'address_incomplete'],
  ['address', 'Av. 9 de Julio, Salta', 'address_incomplete'],
  ['address', 'Calle 7, La Plata', 'address_incomplete'],
  ['address', 'San Martín 300, piso 2 depto. B', 'address_incomplete'],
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
  'san martin 300 mendoza',
  '9 de Julio 1450, Salta',
  'Mitre 20, 25 de Mayo',
  'Calle 7 nº 1234 e/ 57 y 58, La Plata',
  '7 1234 La Plata',
  'Ruta 8 km 52, Pilar',
  'Rosario, Córdoba 1200',
  'Av. Corrientes 1234 5° B, CABA',
  'Barrio Unimev, manzana 4 casa 12, Guaymallén',
])('%j is a whole address', address => {
  expect(readOrderForm({ ...FORM, address }).problems).toEqual([]);
});

test.each([
  [formatReference('0123ABCD4567WXYZ'), '0123ABCD4567WXYZ'],
  [' ol23 abcd 4567–wxyz\n', '0123ABCD4567WXYZ'],
  ['0123-ABCD-4567', null],
  ['../0123ABCD4567W', null],
])('the reference %j reads as %j', (typed, reference) => {
  expect(parseReference(typed)).toBe(reference);
});
