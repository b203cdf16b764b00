import { DAY_MS } from '@domain/time';
import { newNumber, seedCustomer } from '../../../test/customers';
import {
  answer,
  ask,
  heldGB,
  send,
  statusesOf,
  undo,
} from '../../../test/sharing';
import { previewGbRequest, setGbLimits } from '.';
import { saveSetting } from '../carrier/carrierSettings';

const some = (length: number) =>
  Promise.all(Array.from({ length }, () => seedCustomer()));
const block = (by, other) =>
  setGbLimits.invoke({ line: by.number, block: other.number }, by.at());
const familyOfTwo = () => seedCustomer({ products: [{}, {}] });

test("a block stops gifts too, and declines that number's open request", async () => {
  const [ana, pest] = await some(2);
  await ask(pest, ana);
  await block(ana, pest);
  expect(await statusesOf(ana, pest)).toEqual(['declined', 'declined']);
  expect((await send(pest, ana)).reason).toBe('recipient_full');
});

test('with 20 strangers asking, the account and those it has shared with still get through', async () => {
  const ana = await familyOfTwo();
  const [givenTo, giver, undoer, late, ...strangers] = await some(24);
  await send(ana, givenTo);
  await send(giver, ana);
  await undo(undoer, (await send(undoer, ana)).transfer);
  await Promise.all(strangers.map(stranger => ask(stranger, ana)));

  const replies = await Promise.all([
    ask(late, ana),
    ask(undoer, ana),
    ask(givenTo, ana),
    ask(giver, ana),
    ask(ana, ana, { line: ana.numbers[1] }),
  ]);
  expect(replies.map(({ reason }) => reason)).toEqual([
    'recipient_full',
    'recipient_full',
    undefined,
    undefined,
    undefined,
  ]);
});

test("with a line full of strangers' gifts, the account's and one that it asked for still fit", async () => {
  await saveSetting('sharing.heldGifts', 2);
  const ana = await familyOfTwo();
  const [stranger, asked] = await some(2);
  await send(stranger, ana);
  await send(stranger, ana);
  expect((await send(stranger, ana)).reason).toBe('recipient_full');
  expect((await send(ana, ana, { line: ana.numbers[1] })).ok).toBe(true);
  expect((await answer(asked, (await ask(ana, asked)).transfer)).ok).toBe(true);
  await saveSetting('sharing.heldGifts', 100);
});

test('a declined asker waits a day, unless on the same account', async () => {
  const [ana, beto] = [await familyOfTwo(), await seedCustomer()];
  const within = { line: ana.numbers[1] };
  await answer(ana, (await ask(beto, ana)).transfer, { answer: 'decline' });
  await answer(ana, (await ask(ana, ana, within)).transfer, {
    answer: 'decline',
  });
  expect((await ask(beto, ana)).reason).toBe('recently_declined');
  expect((await ask(ana, ana, within)).ok).toBe(true);
  expect((await ask(beto, ana, { atMs: Date.now() + DAY_MS })).ok).toBe(true);
});

test('a request is refused at its preview, which makes nothing', async () => {
  const [ana, beto] = await some(2);
  const preview = from =>
    previewGbRequest.invoke({ line: ana.number, from, gb: 1 }, ana.at());
  expect((await preview(newNumber())).reason).toBe('not_a_customer');
  expect(await preview(beto.number)).toEqual({
    ok: true,
    from: beto.number,
    initials: 'LF',
  });
  expect(await statusesOf(ana, beto)).toEqual([]);
});

test('limits can be changed 30 times a minute', async () => {
  const ana = await seedCustomer();
  const reasons = [];
  for (let reserveGB = 1; reserveGB <= 31; reserveGB++) {
    reasons.push(
      (await setGbLimits.invoke({ line: ana.number, reserveGB }, ana.at()))
        .reason,
    );
  }
  expect(reasons).toEqual([...Array(30), 'rate_limited']);
});

test('100 senders to one line at once are none of them busy, and one ended session spoils no other', async () => {
  const [hot, ...senders] = await some(101);
  const ended = {
    ...senders[50],
    at: () => ({
      ...senders[50].at(),
      caller: { ...senders[50].at().caller, signedInAtMs: -1 },
    }),
  };
  const replies = await Promise.all(
    senders.with(50, ended).map(sender => send(sender, hot)),
  );
  expect(replies.flatMap(({ reason }) => reason ?? [])).toEqual([
    'not_signed_in',
  ]);
  expect(await heldGB(hot)).toEqual([15 + 99]);
});
