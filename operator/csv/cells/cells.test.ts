import * as cells from '.';

const CELLS = {
  ...cells,
  signedPesos: cells.signed(cells.pesosCell),
  signedData: cells.signed(cells.dataCell),
  allowance: cells.orUnlimited(cells.countCell),
};
const read = (cell: string, text: string) =>
  cells.asArgument(CELLS[cell])(text);

test.each([
  ['dniCell', '9876543.0', '9876543'],
  ['dniCell', '9.876.543,0', '9876543'],
  ['dniCell', '30.123.000', '30123000'],
  ['dniCell', '30,123,000', '30123000'],
  ['numberCell', "'011 15 5555-0142", '1155550142'],
  ['numberCell', '1155550142,00', '1155550142'],
  ['numberCell', 'fib-0042', 'FIB-0042'],
  ['numberCell', '000123', '123'],
  ['countCell', '1.048.576', 1_048_576],
  ['countCell', '300 min', 300],
  ['allowance', 'Ilimitados', 'unlimited'],
  ['dataCell', '412.5', 413],
  ['dataCell', '1.280,37', 1280],
  ['dataCell', '1,5 GB', 1536],
  ['dataCell', '500MB', 500],
  ['dataCell', '1.280E+03', 1280],
  ['pesosCell', '2,499050E+04', 2_499_050],
  ['pesosCell', '18450.5000', 1_845_050],
  ['signedPesos', '-1.250', -125_000],
  ['signedPesos', '$ −1.250,50', -125_050],
  ['signedPesos', '($ 1.250)', -125_000],
  ['signedPesos', '1.250,00-', -125_000],
  ['signedPesos', '$ 1.250.-', 125_000],
  ['signedData', '+2 GB', 2048],
  ['dayCell', '5-Ago-26', '2026-08-05'],
  ['dayCell', '18 de marzo de 2025', '2025-03-18'],
  ['dayCell', 'Jan 5, 2027', '2027-01-05'],
  ['dayCell', '20270105', '2027-01-05'],
  ['dayCell', '46392.75', '2027-01-05'],
  ['dayCell', '29/2/2024', '2024-02-29'],
  ['dayCell', '5/1/2027 9:50:00 p. m.', '2027-01-05'],
  ['dayCell', '2027-01-05 00:00:00-03', '2027-01-05'],
  ['dayCell', '2027-01-06T02:59:59.000Z', '2027-01-05'],
  ['textCell', 'Ana\0', 'Ana'],
])('%s reads %j', (cell, text, value) => {
  expect(read(cell, text)).toBe(value);
});

test.each([
  ['numberCell', '5,49116E+12', 'shortened by a spreadsheet'],
  ['numberCell', '../users', 'not a phone number'],
  ['countCell', '1,500', 'thousands or decimals'],
  ['countCell', '0.500', 'not a whole number'],
  ['countCell', '12,5', 'not a whole number'],
  ['countCell', '99999999999', 'not a whole number'],
  ['dataCell', '300 Mbps', 'not an amount of data'],
  ['dataCell', '1.280.37', 'not an amount of data'],
  ['signedPesos', '--5', 'not a clear amount'],
  ['dayCell', '29/2/2025', 'not a date'],
  ['dayCell', '5/0/2025', 'not a date'],
  ['dayCell', '2027', 'not a date'],
  ['dayCell', '2026-01-05T00:00:00Z', 'write the day alone'],
  ['textCell', 'PeÃ±a', 'damaged accents'],
  ['textCell', 'Pe¤a', 'damaged accents'],
])('%s refuses %j', (cell, text, cause) => {
  expect(() => read(cell, text)).toThrow(cause);
});

test('a small allowance needs a unit, in its cell or its header', () => {
  const under = (heading: string, text: string) =>
    cells.planDataCell.read(text, { heading });
  expect(under('Datos', '10').reason).toContain('MB or GB');
  expect(under('Datos', '10240').value).toBe(10240);
  expect(under('Gigas', '10').value).toBe(10240);
  expect(under('dataMB', '10').value).toBe(10);
});
