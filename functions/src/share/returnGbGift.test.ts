import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import { differences } from '../../../test/audit';
import { handOver, readLine, seedCustomer } from '../../../test/customers';
import { GB, NOW } from '../../../test/lines';
import { heldGB, historyOf, send, undo } from '../../../test/sharing';
import { spendData } from '../../../test/usage';
import { returnGbGift, setGbLimits } from '.';

const giveBack = (by, { id }, atMs = NOW + HOUR_MS) =>
  returnGbGift.invoke({ id }, by.at(atMs));

let ana, beto, gift;
beforeEach(async () => {
  [ana, beto] = await Promise.all(
    [15, 0].map(gb =>
      seedCustomer({ nowMs: NOW, products: [{ gb, anchorDay: 11 }] }),
    ),
  );
  gift = (await send(ana, beto, { gb: 3 })).transfer;
});

test('what is left goes back once, with the expiry that it has, past every limit', async () => {
  await spendData(beto.number, GB, NOW + MINUTE_MS);
  await setGbLimits.invoke(
    { line: beto.number, reserveGB: 5, sendsTo: 'nobody' },
    beto.at(),
  );
  const replies = await Promise.all([
    giveBack(beto, gift),
    giveBack(beto, gift),
  ]);

  expect(replies.map(({ transfer }) => transfer.returned.dataMB)).toEqual([
    2 * GB,
    2 * GB,
  ]);
  expect(await heldGB(ana, beto)).toEqual([14, 0]);
  expect((await readLine(ana.number)).parts.at(-1)).toMatchObject({
    kind: 'gift',
    expiresAtMs: gift.gift[0].expiresAtMs,
  });
  expect(await readLine(beto.number)).toMatchObject({
    cycle: { sentMB: 0 },
    sharing: { today: { sends: 0 } },
  });
  expect(await differences()).toEqual([]);
});

test('sending it again does not extend it', async () => {
  await giveBack(beto, gift, NOW + 47 * HOUR_MS);
  const again = await send(ana, beto, { gb: 3, atMs: NOW + 47 * HOUR_MS });
  expect(again.transfer.gift).toEqual(gift.gift);
});

test('it cannot be undone afterwards, returned by its sender, or returned once expired', async () => {
  expect((await giveBack(ana, gift)).reason).toBe('not_found');
  expect((await giveBack(beto, gift, NOW + 3 * DAY_MS)).reason).toBe(
    'nothing_to_return',
  );
  await giveBack(beto, gift, NOW);
  expect((await undo(ana, gift)).reason).toBe('undo_unavailable');
});

test("it never goes to the number's next holder", async () => {
  await handOver(ana.number, NOW + MINUTE_MS);
  expect((await giveBack(beto, gift)).reason).toBe('sender_gone');
});

test('an undo that finds the gift touched closes for good, and says why', async () => {
  await spendData(beto.number, 1, NOW);
  expect((await undo(ana, gift, { atMs: NOW + MINUTE_MS })).reason).toBe(
    'undo_unavailable',
  );
  expect(await historyOf(ana)).toMatchObject([
    { undoLost: true, undoUntilMs: NOW + MINUTE_MS },
  ]);
});
