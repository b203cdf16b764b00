import {
  asArgument,
  choiceCell,
  countCell,
  dayCell,
  dniCell,
  numberCell,
  optional,
  orEmpty,
  pesosCell,
  textCell,
} from './cells';
import { readCsv } from './readCsv';

const COLUMNS = {
  name: textCell,
  price: pesosCell,
  data_mb: orEmpty(countCell),
  due_date: dayCell,
  status: optional(choiceCell(['paid'])),
};
const read = (text: string) =>
  readCsv(text, COLUMNS).map(row => ({ ...row, row: undefined }));

const CLEAN = `name,price,data_mb,due_date,status
"Peña, Inés",18450.50,15360,2026-02-03,paid
Ana,900,,2026-12-31,
`;

test('reads a clean file', () => {
  expect(readCsv(CLEAN, COLUMNS)).toEqual([
    {
      row: 2,
      name: 'Peña, Inés',
      price: 1_845_050,
      data_mb: 15360,
      due_date: '2026-02-03',
      status: 'paid',
    },
    {
      row: 3,
      name: 'Ana',
      price: 90_000,
      data_mb: null,
      due_date: '2026-12-31',
      status: null,
    },
  ]);
});

test.each(
  Object.entries({
    'an Argentine spreadsheet':
      'sep=;\r\nPadrón "enero, 2026;;;;\r\n;;;;\r\nNAME;Price;Data MB;Due date;STATUS;\r\n' +
      'Peña, Inés; $\u00a018.450,50 ;15.360;3/2/2026;PAID;\r\n;;;;\r\n\r\nAna;900,00;;31/12/26 00:00\r\n',
    'tabs and old Mac line ends':
      'name\tprice\tdata_mb\tdue_date\tstatus\rPeña, Inés\t18,450.50\t15360.0\t2026/2/3\tpaid\rAna\t900\t\t31-12-2026\t',
    'other column order, padding and decomposed accents':
      'status, due_date, data_mb, price, name\n' +
      'paid, 2026-02-03, 15 360, 18450.5, "Peña, Inés" \n, 2026-12-31, , 900, Ana'.normalize(
        'NFD',
      ),
  }),
)('reads %s like a clean file', (_, text) => {
  expect(read(text)).toEqual(read(CLEAN));
});

test('names the row, column and cause of each problem, as a spreadsheet numbers them', () => {
  const text = `Title

name,price,data_mb,due_date
"Two
lines",1,1,2026-01-01

,-5,1.500,02/30/2026
Ana,18450,50,1,2026-01-01
Ana,900
"Ana,900,1,2026-01-01
`;
  expect(() => read(text)).toThrow(
    [
      'row 6, column name: is empty',
      'row 6, column price: "-5" is not a clear amount of pesos: write it as 18450 or 18450.50',
      'row 6, column data_mb: "1.500" could be thousands or decimals: write a whole number without "."',
      'row 6, column due_date: "02/30/2026" is not a date: write day/month/year, or year-month-day',
      'row 7, column 5: "2026-01-01" is beyond the last column: put quotes around a value that holds the separator',
      'row 8, column data_mb: is missing: the row has too few cells',
      'row 8, column due_date: is missing: the row has too few cells',
      'row 9, column 1: has a stray quote',
    ].join('\n'),
  );
});

test.each([
  ['', 'no header row'],
  ['Ana,900,1,2026-01-01', 'no header row'],
  ['name,price,data_mb', 'column due_date: is missing from the header'],
  ['name,price,data_mb,due_date,Price', 'column price: is in the header twice'],
])('refuses the header %j', (text, message) => {
  expect(() => read(text)).toThrow(message);
});

const CELLS = { countCell, dayCell, dniCell, numberCell, textCell };

test.each([
  ['dniCell', '9876543.0', '9876543'],
  ['dniCell', '9.876.543,0', '9876543'],
  ['dniCell', '30.123.000', '30123000'],
  ['numberCell', '011 15 5555-0142', '1155550142'],
  ['numberCell', '1155550142,00', '1155550142'],
  ['numberCell', 'fib-0042', 'FIB-0042'],
  ['numberCell', '000123', '123'],
  ['countCell', '1.048.576', 1_048_576],
  ['dayCell', '5-Ago-26', '2026-08-05'],
  ['dayCell', '18 de marzo de 2025', '2025-03-18'],
  ['textCell', 'Ana\0', 'Ana'],
  ['dayCell', '29/2/2024', '2024-02-29'],
])('%s reads %j', (cell, text, value) => {
  expect(asArgument(CELLS[cell])(text)).toBe(value);
});

test.each([
  ['numberCell', '5,49116E+12', 'shortened by a spreadsheet'],
  ['numberCell', '../users', 'not a phone number'],
  ['countCell', '1,500', 'thousands or decimals'],
  ['countCell', '0.500', 'not a whole number'],
  ['countCell', '12,5', 'not a whole number'],
  ['countCell', '99999999999', 'not a whole number'],
  ['dayCell', '29/2/2025', 'not a date'],
  ['dayCell', '46023', 'not a date'],
  ['dayCell', '2026-01-05T00:00:00Z', 'not a date'],
  ['textCell', 'PeÃ±a', 'damaged accents'],
])('%s refuses %j', (cell, text, cause) => {
  expect(() => asArgument(CELLS[cell])(text)).toThrow(cause);
});
