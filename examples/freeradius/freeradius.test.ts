import { movements } from '@domain/books/collections';
import { totalMB } from '@domain/line/allowance';
import { usageMonths } from '@domain/line/collections';
import {
  addDays,
  DAY_MS,
  dayOf,
  dayOfMonth,
  HOUR_MS,
  startOfDayMs,
} from '@domain/time';
import { saveSetting } from '../../functions/src/carrier/carrierSettings';
import { createApiKey } from '../../functions/src/link/apiKeys';
import { differences } from '../../test/audit';
import {
  newId,
  newNumber,
  readAll,
  readLine,
  seedCustomer,
} from '../../test/customers';
import { GB } from '../../test/lines';
import { startRadius } from '../../test/radius';
import { answer, ask } from '../../test/sharing';

const MB = 2 ** 20;

let radius;
beforeAll(async () => {
  radius = await startRadius((await createApiKey(newId(), Date.now())).key);
  // The emulator's first answer can take longer than the example waits.
  await report({ number: newNumber() }, 'warm-up', 1, {}, 12);
});
afterAll(() => radius?.stop());
afterEach(() => (radius.valve.state = 'open'));

const authorize = ({ number }) =>
  radius.send('auth', {
    'User-Name': 'apn',
    'User-Password': 'secret',
    'Calling-Station-Id': `549${number}`,
  });

function report(
  { number },
  session: string,
  mb: number,
  fields = {},
  waitSeconds?,
) {
  const bytes = mb * MB;
  const upBytes = Math.min(bytes, 1000);
  const packet = {
    'Acct-Status-Type': 'Interim-Update',
    'Acct-Session-Id': session,
    'NAS-Identifier': 'pgw-1',
    'Calling-Station-Id': `549${number}`,
    'Acct-Session-Time': 1,
    'Acct-Input-Octets': upBytes,
    'Acct-Output-Octets': (bytes - upBytes) % 2 ** 32,
    'Acct-Output-Gigawords': Math.floor((bytes - upBytes) / 2 ** 32),
  };
  return radius.send('acct', { ...packet, ...fields }, waitSeconds);
}

const heldMB = async ({ number }) => totalMB((await readLine(number)).parts);
const STOP = { 'Acct-Status-Type': 'Stop' };

test('a line runs out and is rejected, is given 1 GB and is accepted, and uses the gift', async () => {
  const [child, parent] = await Promise.all([
    seedCustomer({ products: [{ gb: 1 }] }),
    seedCustomer(),
  ]);
  expect(await authorize(child)).toMatchObject({
    type: 'Access-Accept',
    'Mikrotik-Total-Limit': `${GB * MB}`,
  });

  expect(
    (await report(child, 'a', 0, { 'Acct-Status-Type': 'Start' })).type,
  ).toBe('Accounting-Response');
  await report(child, 'a', 400);
  await report(child, 'a', GB, STOP);
  expect((await authorize(child)).type).toBe('Access-Reject');

  const { transfer } = await ask(child, parent, { gb: 1, atMs: Date.now() });
  await answer(parent, transfer, { atMs: Date.now() });
  const admitted = await authorize(child);
  expect(admitted).toMatchObject({
    type: 'Access-Accept',
    'Mikrotik-Total-Limit': `${GB * MB}`,
  });
  expect(Number(admitted['Session-Timeout'])).toBe(3600);

  await report(child, 'b', 300);
  expect((await readLine(child.number)).parts).toMatchObject([
    { kind: 'gift', remainingMB: GB - 300 },
  ]);
  const rows = await readAll(movements(child.uid));
  const sumOf = kind =>
    rows.reduce((mb, row) => mb + (row.kind === kind ? row.dataMB : 0), 0);
  expect([sumOf('gift_received'), sumOf('usage'), sumOf('overage')]).toEqual([
    GB,
    -GB - 300,
    0,
  ]);
});

test('counters past 4 GB, with a lost Start and a repeated Stop', async () => {
  const line = await seedCustomer();
  expect(await authorize(line)).toMatchObject({
    'Mikrotik-Total-Limit-Gigawords': '3',
    'Mikrotik-Total-Limit': `${3 * GB * MB}`,
  });
  await report(line, 'big', 5 * GB);
  await report(line, 'big', 9 * GB, STOP);
  await report(line, 'big', 9 * GB, { ...STOP, 'Acct-Delay-Time': 5 });
  await report(line, 'big', 9 * GB, STOP);
  expect(await heldMB(line)).toBe(6 * GB);
});

test.each(['Event-Timestamp', 'Acct-Delay-Time'])(
  'a session across a renewal, timed by %s, is split between the cycles',
  async attribute => {
    const renewedOn = addDays(dayOf(Date.now()), -1);
    const line = await seedCustomer({
      nowMs: Date.now() - 5 * DAY_MS,
      products: [{ anchorDay: dayOfMonth(renewedOn) }],
    });
    const endSeconds = (startOfDayMs(renewedOn) + HOUR_MS) / 1000;
    await report(line, 'night', 400, {
      ...STOP,
      'Acct-Session-Time': 4 * 3600,
      [attribute]:
        attribute === 'Event-Timestamp'
          ? endSeconds
          : Math.round(Date.now() / 1000 - endSeconds),
    });
    const days = Object.assign(
      {},
      ...(await readAll(usageMonths(line.uid))).map(month => month.days),
    );
    expect([
      days[addDays(renewedOn, -1)].dataMB,
      days[renewedOn].dataMB,
    ]).toEqual([300, 100]);
    expect(await heldMB(line)).toBe(15 * GB - 100);
  },
);

test.each(['cut', 'hanging', 'unavailable', 'wrong key', 'reply lost'])(
  'with the backend %s, lines are admitted for a while and no byte is lost',
  async state => {
    const line = await seedCustomer();
    await report(line, 'outage', 100);
    radius.valve.state = state;
    expect(await authorize(line)).toMatchObject({
      type: 'Access-Accept',
      'Session-Timeout': '300',
    });
    expect((await report(line, 'outage', 700, STOP, 1)).type).toBeUndefined();

    radius.valve.state = 'open';
    expect((await report(line, 'outage', 700, STOP)).type).toBe(
      'Accounting-Response',
    );
    expect(await heldMB(line)).toBe(15 * GB - 700);
  },
);

test('an unknown or suspended line is rejected, and unlimited fibre is known by its user name', async () => {
  const suspended = await seedCustomer({ products: [{ status: 'suspended' }] });
  const fibre = await seedCustomer({
    products: [{ type: 'fibre', number: `FIB-${newNumber()}` }],
  });
  expect((await authorize({ number: newNumber() })).type).toBe('Access-Reject');
  expect((await authorize(suspended)).type).toBe('Access-Reject');
  const reply = await radius.send('auth', {
    'User-Name': `${fibre.number}@home`,
    'Calling-Station-Id': 'AA-BB-CC-00-11-22',
  });
  expect(reply.type).toBe('Access-Accept');
  expect(reply).not.toHaveProperty('Mikrotik-Total-Limit');
});

test('an empty line can be admitted under a filter', async () => {
  const empty = await seedCustomer({
    products: [{ gb: 0, type: 'mobile_prepaid' }],
  });
  await saveSetting('radius.whenEmpty.mobile_prepaid', 'restrict');
  expect(await authorize(empty)).toMatchObject({
    type: 'Access-Accept',
    'Filter-Id': 'app-only',
    'Session-Timeout': '300',
  });
});

test('the books are whole afterwards', async () => {
  expect(await differences()).toEqual([]);
});
