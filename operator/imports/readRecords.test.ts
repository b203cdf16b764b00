import { truncateSync } from 'node:fs';
import { utils, write } from '@e965/xlsx';
import iconv from 'iconv-lite';
import { z } from 'zod';
import { captureNotes, savedFile } from '../../test/operatorIo';
import {
  choiceCell,
  dataCell,
  dayCell,
  optional,
  orEmpty,
  pesosCell,
  textCell,
} from '../csv/cells';
import { readRecords } from './readRecords';

const LAYOUT = {
  record: z.any(),
  cells: {
    name: textCell,
    priceCents: pesosCell,
    dataMB: orEmpty(dataCell),
    dueDate: dayCell,
    status: optional(choiceCell(['paid'])),
  },
  thingOf: ({ name }) => name,
  keyOf: ({ dueDate }) => dueDate,
};

async function partsOf(source, options?) {
  const spool = await readRecords(source, LAYOUT, '2027-01-07', options);
  const parts = [...spool.parts()].map(part => [...part]);
  spool.close();
  return parts;
}

const read = async (source, options?) =>
  (await partsOf(source, options))
    .flat()
    .sort(([a], [b]) => a - b)
    .map(([, record]) => record);

const HEADER = 'name,price,data_mb,due_date';
const CLEAN = `${HEADER},status
"D’Peña, Inés",18450.50,15360,2026-02-03,paid
Ana,900,,2026-12-31,
`;
const RECORDS = [
  {
    name: 'D’Peña, Inés',
    priceCents: 1_845_050,
    dataMB: 15360,
    dueDate: '2026-02-03',
    status: 'paid',
  },
  { name: 'Ana', priceCents: 90_000, dueDate: '2026-12-31' },
];

let notes;
beforeEach(() => {
  notes = captureNotes();
});

test.each(
  Object.entries({
    'a clean file': CLEAN,
    'an Argentine spreadsheet':
      'sep=;\r\nPadrón "enero, 2026;;;;\r\n;;;;\r\nNAME;Price;Data MB;Due date;STATUS;\r\n' +
      'D’Peña, Inés; $\u00a018.450,50 ;15.360;3/2/2026;PAID;\r\n;;;;\r\n\r\nAna;900,00;;31/12/26 00:00\r\n',
    'Spanish headers and values, with a unit in the header':
      'RAZON SOCIAL,Precio ($),Datos (GB),Fecha de vencimiento,Estado\n' +
      '"D’Peña, Inés",18450.50,15,3/2/2026,Pagada\nAna,900,,2026-12-31,',
    'tabs and old Mac line ends':
      'name\tprice\tdata_mb\tdue_date\tstatus\rD’Peña, Inés\t18,450.50\t15,360\t2026/2/3\tpaid\rAna\t900\t\t31-12-2026\t',
    'other column order, padding and decomposed accents':
      'status, due_date, data_mb, price, name\n' +
      'paid, 2026-02-03, 15 360, 18450.5, "D’Peña, Inés" \n, 2026-12-31, , 900, Ana'.normalize(
        'NFD',
      ),
    'a report, with rules, its header on each page, and totals': CLEAN.replace(
      'Ana,900,,2026-12-31,',
      `Subtotal,18450.50,,,\n---,---\n${HEADER},status\n="Ana","=""900""",,46387,\nTOTAL GENERAL,19350.50,15360,,`,
    ),
    'a month-first file, as its last row shows': CLEAN.replace(
      '2026-02-03',
      '2/3/2026',
    ).replace('2026-12-31', '12/31/2026'),
  }),
)('reads %s', async (_, text) => {
  expect(await read(text)).toEqual(RECORDS);
});

test.each([
  ['utf-8', false],
  ['utf-8', true],
  ['windows-1252', false],
  ['utf-16le', true],
  ['utf-16be', true],
])(
  'reads %s (mark: %s), however late its first accent',
  async (name, addBOM) => {
    const text = CLEAN.replace('\n', `\n${`${' '.repeat(999)}\n`.repeat(300)}`);
    const file = savedFile('a.csv', iconv.encode(text, name, { addBOM }));
    expect(await read(file)).toEqual(RECORDS);
  },
);

test('a name keeps its quotes', async () => {
  const names = ['José "Pepe" Ledesma', '"Pepe" Ledesma'];
  const rows = names.map(name => `${name},1,1,2026-01-01`);
  expect(await read([HEADER, ...rows].join('\n'))).toMatchObject(
    names.map(name => ({ name })),
  );
});

describe('a workbook', () => {
  const ROWS = [
    ['Padrón'],
    [],
    [...HEADER.split(','), 'status'],
    ['D’Peña, Inés', 18450.499999, 15360.125, new Date(2026, 1, 3), 'paid'],
    ['Ana', 900, null, new Date(2026, 11, 31, 23, 30)],
  ];
  function workbook(sheets: object, bookType = 'xlsx') {
    const book = utils.book_new();
    for (const [name, rows] of Object.entries(sheets)) {
      utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
    }
    return savedFile(
      `a.${bookType}`,
      write(book, { type: 'buffer', bookType }),
    );
  }

  test.each(['xlsx', 'xls', 'ods'])(
    'in %s is read from the sheet that has the columns',
    async type => {
      const sheets = { Notas: [['name', 'x']], Enero: ROWS };
      expect(await read(workbook(sheets, type))).toEqual(RECORDS);
    },
  );

  test('is refused for an error in a cell, two likely sheets, or damage', async () => {
    const broken = [...ROWS, ['Luz', 1, { t: 'e', v: 0x17 }, '2026-01-01']];
    await expect(read(workbook({ broken }))).rejects.toThrow(
      'row 6, column data_mb: "#REF!" is a spreadsheet\'s error',
    );
    await expect(
      read(workbook({ Enero: ROWS, Febrero: ROWS })),
    ).rejects.toThrow('The sheets "Enero" and "Febrero" both');
    const cut = workbook({ ROWS });
    truncateSync(cut.path, 500);
    await expect(read(cut)).rejects.toThrow('is damaged');
  });
});

describe('a date that reads both ways', () => {
  const file = (price: string) =>
    `${HEADER}\nAna,1,1,4/1/2027\nLuz,${price},1,5/1/2027`;
  const dayIn = async (...args) => (await read(...args))[0].dueDate;

  test('is refused once, when nothing in the file tells', async () => {
    await expect(read(file('1'))).rejects.toThrow(
      /^row 2, column due_date: "4\/1\/2027" .*--dates month-first\nNothing/,
    );
  });

  test('follows --dates, or a decimal comma', async () => {
    expect(await dayIn(file('1'), { dates: 'day-first' })).toBe('2027-01-04');
    expect(await dayIn(file('"1,50"'))).toBe('2027-01-04');
    expect(await dayIn(file('"1,50"'), { dates: 'month-first' })).toBe(
      '2027-04-01',
    );
  });

  test('is not read both ways in one file', async () => {
    await expect(
      read(`${HEADER}\nAna,1,1,1/13/2027\nLuz,1,1,13/1/2027`),
    ).rejects.toThrow('"1/13/2027" is not a date when read day-first');
  });
});

test('only its own column makes a decimal of 412.375', async () => {
  const file = (data: string) =>
    `${HEADER}\nAna,1.50,412.375,2026-01-01\nLuz,1,${data},2026-01-01`;
  await expect(read(file('7'))).rejects.toThrow('thousands or decimals');
  for (const text of [file('1280.500'), file('0.5').replaceAll(',', ';')]) {
    expect((await read(text))[0].dataMB).toBe(412);
  }
});

test('--column names a column, or leaves one out', async () => {
  const text =
    'Abonado,Nombre,price,Cupo GB,due_date,Estado\nAna,x,1,2,2026-01-01,Salta';
  const column = { name: 'abonado', data_mb: 'Cupo GB', status: '' };
  expect(await read(text, { column })).toEqual([
    { name: 'Ana', priceCents: 100, dataMB: 2048, dueDate: '2026-01-01' },
  ]);
  expect(notes()).toEqual([
    'Columns that are not imported: "Nombre", "Estado"',
  ]);
  await expect(read(text, { column: { nome: 'Abonado' } })).rejects.toThrow(
    '--column: "nome" is not one of name, price',
  );
});

test('names the row, column and cause of each problem, as a spreadsheet numbers them', async () => {
  const text = `Title

${HEADER}
"Two
lines",1,1,2026-01-01

,-5,1.500,30/30/2026
Ana,18450,50,1,2026-01-01
Ana,900
Two lines,2,1,2026-01-01
Total Austral SA,x,1,2026-01-01
`;
  await expect(read(text)).rejects.toThrow(
    [
      'row 6, column name: is empty',
      'row 6, column price: "-5" is not a clear amount of pesos: write it as 18450 or 18450.50',
      'row 6, column data_mb: "1.500" could be thousands or decimals: write a whole number without "."',
      'row 6, column due_date: "30/30/2026" is not a date: write day/month/year, or year-month-day',
      'row 7, column 5: "2026-01-01" is beyond the last column: put quotes around a value that holds the separator',
      'row 8, column data_mb: is missing: the row has too few cells',
      'row 8, column due_date: is missing: the row has too few cells',
      'row 9, column price: differs from row 4, which is also for Two lines',
      'row 10, column price: "x" is not a clear amount',
    ].join('\n'),
  );
});

test.each([
  ['nothing', '', 'no header row'],
  ['no header', 'Ana,900,1,2026-01-01', 'no header row'],
  [
    'a column missing',
    'name,price,data_mb',
    'column due_date: is missing from the header',
  ],
  ['a column twice', `${HEADER},Price`, 'column price: is in the header twice'],
  [
    'two likely columns',
    'name,Precio,Abono,data_mb,due_date',
    'could be "Precio" or "Abono"',
  ],
  [
    'an open quote',
    `${HEADER}\n"Ana,1,1,2026-01-01\n`,
    'row 2: has a quote that is never closed',
  ],
  [
    'an open quote that a later row would close',
    `${HEADER}\n"Ana,1,1,2026-01-01\n"Luz",1,1,2026-01-01`,
    'row 2: has a quote',
  ],
  ['2,000 columns', HEADER + ',x'.repeat(2000), 'over 1000 columns'],
  [
    'a million columns',
    HEADER + ',x'.repeat(1e6),
    'row 1: has a quote that is never closed, or over 100000 characters',
  ],
  ['a row of a million commas', `${HEADER}\n${','.repeat(1e6)}`, 'row 2: '],
])('refuses a file with %s, in a few words', async (_, text, cause) => {
  const { message } = await read(text).catch(error => error);
  expect(message).toContain(cause);
  expect(message.length).toBeLessThan(200);
});

test('stops reading after 1,000 problems', async () => {
  const { message } = await read(
    HEADER + '\nAna,x,1,2026-01-01'.repeat(5000),
  ).catch(error => error);
  expect(message.split('\n').slice(999)).toEqual([
    expect.stringMatching(/^row 1001,/),
    'and more',
    'Nothing was imported.',
  ]);
});

test('refuses a file that is missing, not text or too large', async () => {
  await expect(read({ path: 'none.csv' })).rejects.toThrow('does not exist');
  await expect(read({ path: 'docs' })).rejects.toThrow('not a file');
  await expect(read({ path: 'docs/images/app.png' })).rejects.toThrow(
    'not a text file',
  );
  const file = savedFile('a.csv', CLEAN);
  truncateSync(file.path, 501 * 2 ** 20);
  await expect(read(file)).rejects.toThrow('over 500 MB');
});

test('a file too long to hold comes back whole, in small parts that keep each key together', async () => {
  const rows = Array.from(
    { length: 45_000 },
    (_, at) => `Peña ${at},1,${at},${45_000 + (at % 900)}`,
  );
  const parts = await partsOf([HEADER, ...rows, rows[0]].join('\n'));
  const keys = parts.flatMap(part => [
    ...new Set(part.map(([, { dueDate }]) => dueDate)),
  ]);

  expect(keys).toHaveLength(900);
  expect(Math.max(...parts.map(part => part.length))).toBeLessThan(5000);
  expect(
    parts.flat().filter(([row, { name }]) => name === `Peña ${row - 2}`),
  ).toHaveLength(45_000);
});
