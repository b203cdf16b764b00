import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { writeCsv } from './writeCsv';

async function written(rows) {
  const output = new PassThrough();
  await writeCsv(['name', 'amount'], rows, output);
  return text(output.end());
}

test("users' text stays text in a spreadsheet, and numbers stay numbers", async () => {
  const rows = [
    { name: '=1+1', amount: -5 },
    { name: 'Ana;=1+1', amount: null },
    { name: '@Ana "A",\nB' },
  ];
  expect(await written(rows)).toBe(
    `name,amount\n'=1+1,-5\n"Ana;=1+1",\n"'@Ana ""A"",\nB",\n`,
  );
});

test('an export of nothing still has its header', async () => {
  expect(await written([])).toBe('name,amount\n');
});
