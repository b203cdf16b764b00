import iconv from 'iconv-lite';
import { savedFile } from '../../test/operatorIo';
import { importBills } from '../billing/importBills';
import { importAdjustments } from '../customers/importAdjustments';
import { importProducts } from '../customers/importProducts';
import { importUsage } from '../customers/importUsage';
import { showProduct } from '../customers/showProduct';

const NOW = Date.parse('2027-01-07T12:00-03:00');
const PRODUCTS =
  'dni,name,type,number,plan,price,data_mb,minutes,sms,cycle_start';
const USAGE = 'number,date,data_mb,minutes,sms';

const load = (run, content) => run(savedFile('file.csv', content), NOW);
const show = (number: string) => showProduct(number, NOW);

const productsFile = (dni: string, name: string, number: string) =>
  `${PRODUCTS}\r\n${dni},${name},mobile_postpaid,${number},Plan 15 GB,18450,15360,1000,500,2026-12-01\r\n`;

let lastLine = 940;
/** Loads each file for a new 15 GB line, whose number stands for `#`. */
async function shownAfter(run, ...files: string[]) {
  const number = `1155550${++lastLine}`;
  await load(importProducts, productsFile(`35000${lastLine}`, 'Irene', number));
  for (const file of files) {
    await load(run, file.replaceAll('#', number));
  }
  return show(number);
}

describe('products', () => {
  test.each([
    ['windows-1252', ';', '921'],
    ['utf-16', '\t', '922'],
  ])('in %s', async (encoding, separator, id) => {
    const text = productsFile(`35000${id}`, 'Inés Muñoz', `1155550${id}`);
    await load(
      importProducts,
      iconv.encode(text.replaceAll(',', separator), encoding),
    );
    expect((await show(`1155550${id}`)).holder.name).toBe('Inés Muñoz');
  });

  test('with a CUIL, quotes in a name, and a formula that keeps a zero', async () => {
    const name = 'José "Pepe" Ledesma';
    await load(
      importProducts,
      productsFile('20-35000926-5', name, '"=""01155550924"""'),
    );
    expect((await show('1155550924')).holder).toMatchObject({
      dni: '35000926',
      name,
    });
  });

  test('in Spanish, with a company among the holders', async () => {
    await load(
      importProducts,
      `DNI / CUIT;Nombre;Tipo;Número;Plan;Precio;Datos;Minutos;SMS;Inicio de ciclo;Estado
35.000.931;Irene Quiroga;Prepago;11 5555-0931;Básico;0;2 GB;100;100;1/12/2026;Activo
30-71000932-1;Ferretería del Puerto SRL;Pospago;11 5555-0932;Plan 10 GB;18.450,00;10 GB;ilimitado;ilimitado;1/12/2026;Suspendido`,
    );
    expect(await show('1155550931')).toMatchObject({
      holder: { dni: '35000931' },
      type: 'mobile_prepaid',
      status: 'active',
      remainingMB: 2048,
      cycle: { startsOn: '2027-01-01' },
    });
    expect(await show('1155550932')).toMatchObject({
      holder: { dni: '30710009321' },
      type: 'mobile_postpaid',
      status: 'suspended',
      plan: { priceCents: 1_845_000, dataMB: 10240 },
      unlimited: ['minutes', 'sms'],
    });
  });
});

describe('usage', () => {
  test.each([
    [
      'in Spanish',
      'Número;Fecha;Datos (MB);Minutos;SMS\r\n#;5/1/2027;1.280;12;0',
      { '2027-01-05': 1280 },
    ],
    ['with a serial date', `${USAGE}\n#,46392,100,0,0`, { '2027-01-05': 100 }],
    [
      'with decimal MB',
      `${USAGE}\n#,2027-01-05,412.37,12,0`,
      { '2027-01-05': 412 },
    ],
    [
      'with times, and dates that would be in the future if the month came first',
      `${USAGE}
#,4/1/2027 0:00,4,0,0
#,5/1/2027 9:50,5,0,0
#,2027-01-06T00:00:00-03:00,6,0,0
#,2027-01-03 23:59:59,3,0,0`,
      { '2027-01-03': 3, '2027-01-04': 4, '2027-01-05': 5, '2027-01-06': 6 },
    ],
  ])('%s', async (_, file, days) => {
    expect((await shownAfter(importUsage, file)).recentMB).toEqual(days);
  });

  test('with a day that is past either way asks which', async () => {
    await expect(
      shownAfter(importUsage, `${USAGE}\n#,12/1/2026,1,0,0`),
    ).rejects.toThrow('add --dates day-first or --dates month-first');
  });

  test('with a typo, and then corrected', async () => {
    const files = [15000, 150].map(mb => `${USAGE}\n#,2027-01-05,${mb},0,0`);
    expect(await shownAfter(importUsage, ...files)).toMatchObject({
      remainingMB: 15210,
      cycle: { usedMB: 150 },
    });
  });
});

test('bills with a totals row', async () => {
  const file = `id,number,period_start,period_end,amount,due_date,status
0009-00000010,#,2026-12-01,2026-12-31,18450,2027-01-15,
Total,,,,18450,,`;
  expect((await shownAfter(importBills, file)).bills).toMatchObject([
    { id: '0009-00000010', amountCents: 1_845_000 },
  ]);
});

test("adjustments in Spanish, with an accountant's signs and a totals row", async () => {
  const file = `Operación;Línea;Fecha;Importe;Datos;Vencimiento;Concepto
77;#;5/1/2027 18:02;$ 3.000,00;;;Recarga
78;#;6/1/2027;(185,50);;;Llamadas
79;#;6/1/2027;;1,5 GB;12/1/2027;Pack
TOTAL;;;2.814,50;;;`;
  expect(await shownAfter(importAdjustments, file)).toMatchObject({
    balanceCents: 281_450,
    remainingMB: 15360 + 1536,
  });
});
