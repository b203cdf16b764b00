import { inflateSync } from 'node:zlib';
import { users } from '@domain/account/collections';
import { seedBill } from '../../../../test/bills';
import { seedCustomer } from '../../../../test/customers';
import { firestore } from '../../core/admin';
import { followLink } from './billPdf';
import { billPdfLink } from './billPdfLink';
import { renderBill } from './renderBill';

// It requires an ES module, which Node can load and Jest cannot.
jest.mock('pdfkit', () =>
  process.getBuiltinModule('module').createRequire(__filename)('pdfkit'),
);

async function linkToBill() {
  const customer = await seedCustomer();
  const bill = await seedBill(customer);
  const link = await billPdfLink.invoke({ billId: bill.id }, customer.at());
  return { customer, bill, ...link, token: link.path.split('token=')[1] };
}

test('a link opens its bill until it expires', async () => {
  const { bill, token, expiresAtMs } = await linkToBill();
  expect((await followLink(token, expiresAtMs - 1)).bill).toEqual(bill);
  expect(await followLink(token, expiresAtMs)).toBeNull();
});

test('an altered link is refused', async () => {
  const { token, expiresAtMs } = await linkToBill();
  const other = await linkToBill();
  const [header, body, signature] = token.split('.');
  const grant = JSON.parse(Buffer.from(body, 'base64url').toString());
  const extended = Buffer.from(
    JSON.stringify({ ...grant, expiresAtMs: expiresAtMs + 1 }),
  ).toString('base64url');

  for (const altered of [
    `${header}.${extended}.${signature}`,
    `${Buffer.from('{"alg":"none"}').toString('base64url')}.${extended}.`,
    `${header}.${other.token.split('.')[1]}.${signature}`,
    `${token}A`,
    token.slice(0, -1),
    body,
    '',
  ]) {
    expect(await followLink(altered, expiresAtMs - 1)).toBeNull();
  }
});

test("there is no link to somebody else's bill", async () => {
  const { bill } = await linkToBill();
  const other = await seedCustomer();
  const reply = await billPdfLink.invoke({ billId: bill.id }, other.at());
  expect(reply).toEqual({ ok: false, reason: 'not_found' });
});

test('a link ends with the session that asked for it', async () => {
  const { customer, token, expiresAtMs } = await linkToBill();
  await firestore()
    .doc(users().doc(customer.uid).path)
    .update({ sessionsFromMs: customer.at().nowMs + 1 });
  expect(await followLink(token, expiresAtMs - 1)).toBeNull();
});

/** The characters for which a PDF embeds a glyph, from its fonts' maps to Unicode. */
function charactersIn(pdf) {
  const maps = [
    ...pdf.toString('latin1').matchAll(/\nstream\n(.*?)\nendstream/gs),
  ]
    .map(([, stream]) => inflateSync(Buffer.from(stream, 'latin1')).toString())
    .filter(stream => stream.includes('begincmap'));
  return [...maps.join().matchAll(/[< ]([0-9a-f]{4})(?=[ >])/g)].map(
    ([, hex]) => String.fromCharCode(parseInt(hex, 16)),
  );
}

test('every letter of a name has its glyph, and a long bill runs over pages', async () => {
  const name =
    "Ñandú O'Higgins-Müller Łukasz Nguyễn Şahin Дарья Ỹvytu 陈伟 たろう 김민준 דוד";
  const topUp = { line: '1155550101', amountCents: 10_000, atMs: 0 };
  const { bill } = await linkToBill();
  const pdf = await renderBill(
    { ...bill, topUps: Array(40).fill(topUp) },
    { name: name.normalize('NFD'), dni: '30111222' },
  );

  expect(charactersIn(pdf)).toEqual(expect.arrayContaining([...name]));
  expect(pdf.toString('latin1')).toContain('/Count 2');
});

test('a right-to-left name is drawn from its last letter, also after a Latin one', async () => {
  const { bill } = await linkToBill();
  const pdf = await renderBill(bill, { name: 'Levi שרה לוי', dni: '30111222' });

  // A font's glyphs are embedded in the order in which they are first drawn.
  expect(charactersIn(pdf).join('')).toContain(
    [...'שרה לוי'].reverse().join(''),
  );
});
