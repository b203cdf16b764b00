import { lines, products } from '@domain/line/collections';
import { DAY_MS } from '@domain/time';
import {
  newId,
  newNumber,
  readAll,
  readLine,
  seedCustomer,
} from '../../../test/customers';
import { at, GB, NOW } from '../../../test/lines';
import {
  ask,
  heldGB,
  historyOf,
  send,
  statusesOf,
  undo,
} from '../../../test/sharing';
import { firestore } from '../core/admin';
import { NOBODY } from '../core/handle';
import { settleCall } from '../once/settleCall';
import { previewGbSend, sendGb, setGbLimits } from '.';

const customer = (product = {}, name?) =>
  seedCustomer({ name, products: [{ anchorDay: 18, ...product }], nowMs: NOW });
const preview = (from, to, atMs = NOW) =>
  previewGbSend.invoke({ line: from.number, to, gb: 2 }, from.at(atMs));

let ana, beto;
beforeEach(async () => {
  [ana, beto] = await Promise.all([
    customer({ gb: 3 }, 'Ana Paz'),
    customer({ gb: 7 }, 'Roberto Giménez'),
  ]);
});

test('a send moves the data, and gives each party a copy', async () => {
  const { transfer } = await send(ana, beto, {
    to: `+54 9 ${beto.number}`,
    gb: 2,
  });

  expect(await heldGB(ana, beto)).toEqual([1, 9]);
  expect(await historyOf(ana)).toEqual([transfer]);
  expect(await historyOf(beto)).toMatchObject([
    {
      id: transfer.id,
      status: 'done',
      role: 'receiver',
      amountGB: 2,
      otherNumber: ana.number,
    },
  ]);
  expect(await readAll(products(beto.uid))).toMatchObject([
    { parts: (await readLine(beto.number)).parts },
  ]);
});

test('a customer can send between two of their own lines', async () => {
  const owner = await seedCustomer({
    products: [{}, { type: 'mobile_prepaid' }],
    nowMs: NOW,
  });
  const second = { number: owner.numbers[1] };
  await send(owner, second);
  expect(await heldGB(owner, second)).toEqual([14, 16]);
  expect(await statusesOf(owner)).toEqual(['done', 'done']);
});

test('a preview tells what Review shows, and moves nothing', async () => {
  expect(await preview(ana, `0${beto.number}`)).toEqual({
    ok: true,
    to: beto.number,
    initials: 'RG',
    gift: [{ dataMB: 2 * GB, expiresAtMs: at('2027-01-18 00:00') }],
    keptMB: GB,
    daysOfDataLeft: null,
    daysOfHistory: 0,
    expiresUnused: null,
    daysToRenewal: 8,
    runsOut: false,
    giftExpiresSoon: false,
    sendsLeftToday: 10,
  });
  expect(await heldGB(ana, beto)).toEqual([3, 7]);
});

test("neither party can read the other's name, DNI, account or remaining data", async () => {
  const replies = [
    await preview(ana, beto.number),
    await send(ana, beto),
    await ask(ana, beto),
  ];
  const readable = async reader =>
    JSON.stringify([
      await historyOf(reader),
      await readAll(products(reader.uid)),
    ]);

  expect(JSON.stringify(replies) + (await readable(ana))).not.toMatch(
    new RegExp(
      `Roberto|Giménez|${beto.uid}|"${beto.dni}"|:(${7 * GB}|${8 * GB})\\b`,
    ),
  );
  expect(await readable(beto)).not.toMatch(
    new RegExp(`Ana|Paz|${ana.uid}|"${ana.dni}"|:(${2 * GB}|${3 * GB})\\b`),
  );
});

test('each refusal names its cause and creates no transfer', async () => {
  const [landline, suspended] = await Promise.all([
    customer({ type: 'landline' }),
    customer({ status: 'suspended' }),
  ]);
  const cases = [
    ['not_enough_data', { gb: 5 }],
    ['invalid_input', { gb: 0 }],
    ['invalid_input', { gb: -1 }],
    ['invalid_input', { gb: 1.5 }],
    ['invalid_input', { gb: '1' }],
    ['invalid_input', { id: 'short' }],
    ['invalid_input', { line: 'a/b' }],
    ['invalid_number', { to: '*611' }],
    ['missing_area_code', { to: '15-5555-0142' }],
    ['not_a_customer', { to: newNumber() }],
    ['not_a_mobile_line', { to: landline.number }],
    ['line_suspended', { to: suspended.number }],
    ['same_line', { to: ana.number }],
    ['not_your_line', { line: beto.number, to: ana.number }],
  ];
  for (const [reason, input] of cases) {
    expect([input, await send(ana, beto, input)]).toEqual([
      input,
      { ok: false, reason },
    ]);
  }
  expect((await send(suspended, ana)).reason).toBe('line_suspended');
  expect(await statusesOf(ana, beto, suspended)).toEqual([]);
  expect(await heldGB(ana, beto)).toEqual([3, 7]);
});

test('a token is not enough: it needs the role', async () => {
  const input = { id: newId(), line: ana.number, to: beto.number, gb: 1 };
  for (const caller of [NOBODY, { ...ana.at().caller, role: undefined }]) {
    expect((await sendGb.invoke(input, { ...ana.at(), caller })).reason).toBe(
      'not_signed_in',
    );
  }
});

test('a send just after midnight sees the new cycle, with no scheduled work', async () => {
  const midnight = at('2027-01-18 00:00');
  await send(ana, beto, { gb: 3 });
  expect((await send(ana, beto, { atMs: midnight - 1 })).reason).toBe(
    'not_enough_data',
  );
  expect((await send(ana, beto, { atMs: midnight })).ok).toBe(true);
  expect(await heldGB(ana, beto)).toEqual([2, 8]);
});

test("only a line's owner sets its limits, which then bind sends", async () => {
  const edit = { line: ana.number, reserveGB: 2 };
  expect((await setGbLimits.invoke(edit, beto.at())).reason).toBe(
    'not_your_line',
  );
  await setGbLimits.invoke(edit, ana.at());
  expect((await send(ana, beto, { gb: 2 })).reason).toBe('own_limit');
});

test('a line can look up 50 different numbers a day, by any call', async () => {
  await firestore()
    .doc(lines().doc(ana.number).path)
    .update({ 'checked.numbers': Array.from({ length: 47 }, newNumber) });
  await preview(ana, beto.number);
  await send(ana, { number: newNumber() });
  expect((await ask(ana, { number: newNumber() })).reason).toBe(
    'not_a_customer',
  );

  expect((await preview(ana, newNumber())).reason).toBe('rate_limited');
  expect((await send(ana, beto)).ok).toBe(true);
  expect((await preview(ana, newNumber(), NOW + DAY_MS)).reason).toBe(
    'not_a_customer',
  );
});

test('only the sender can undo, and a repeat returns the same result', async () => {
  const { transfer } = await send(ana, beto);
  expect((await undo(beto, transfer)).reason).toBe('not_found');
  const undone = await undo(ana, transfer);

  expect(await undo(ana, transfer, { atMs: NOW + DAY_MS })).toEqual(undone);
  expect(await statusesOf(ana, beto)).toEqual(['undone', 'undone']);
  expect(await heldGB(ana, beto)).toEqual([3, 7]);
});

describe('an id', () => {
  test('sent again returns the transfer as it now stands, however the number is spelled', async () => {
    const { transfer } = await send(ana, beto);
    await undo(ana, transfer);
    const again = await send(ana, beto, {
      id: transfer.id,
      to: `0${beto.number}`,
    });
    expect(again.transfer).toMatchObject({ id: transfer.id, status: 'undone' });
    expect(await heldGB(ana, beto)).toEqual([3, 7]);
  });

  test('conflicts with other fields, another call or another customer', async () => {
    const { id } = (await send(ana, beto)).transfer;
    const clashes = await Promise.all([
      send(ana, beto, { id, gb: 2 }),
      ask(ana, beto, { id, gb: 1 }),
      send(beto, ana, { id }),
      settleCall.invoke({ id }, beto.at()),
    ]);
    expect(clashes).toEqual(
      Array(4).fill({ ok: false, reason: 'id_conflict' }),
    );
  });

  test('is not used up by a refusal', async () => {
    const id = newId();
    await send(ana, beto, { id, gb: 5 });
    expect((await send(ana, beto, { id })).ok).toBe(true);
  });

  test('is settled as its result, or voided so that a late call does nothing', async () => {
    const { transfer } = await send(ana, beto);
    expect(await settleCall.invoke({ id: transfer.id }, ana.at())).toEqual({
      ok: true,
      outcome: 'done',
      transfer,
    });

    const id = newId();
    expect((await settleCall.invoke({ id }, ana.at())).outcome).toBe('voided');
    expect((await send(ana, beto, { id })).reason).toBe('id_conflict');
    expect(await heldGB(ana)).toEqual([2]);
  });
});
