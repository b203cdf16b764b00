import { HOUR_MS, SECOND_MS } from '@domain/time';
import { editLine, readLine, seedCustomer } from '../../../test/customers';
import { NOW } from '../../../test/lines';
import {
  answer,
  ask,
  cancel,
  heldGB,
  historyOf,
  send,
  statusesOf,
  undo,
} from '../../../test/sharing';
import { transact } from '../core/transact';
import { expireRequests } from './closeRequests';
import { cutAllTies } from './cutTies';

const DEADLINE = NOW + 48 * HOUR_MS;
const customer = () => seedCustomer({ products: [{ gb: 5 }], nowMs: NOW });
const DECLINE = { answer: 'decline' };

let asker, asked, request;
beforeEach(async () => {
  [asker, asked] = await Promise.all([customer(), customer()]);
  request = (await ask(asker, asked, { gb: 3 })).transfer;
});

const ENDINGS = {
  accepted: () => answer(asked, request),
  'accepted in part': () => answer(asked, request, { gb: 1 }),
  declined: () => answer(asked, request, DECLINE),
  cancelled: () => cancel(asker, request),
};

test.each([
  ['accepted', 'accepted', [8, 2]],
  ['accepted in part', 'accepted', [6, 4]],
  ['declined', 'declined', [5, 5]],
  ['cancelled', 'cancelled', [5, 5]],
])(
  'a request that was %s repeats its result, and refuses any other ending',
  async (name, status, held) => {
    const first = await ENDINGS[name]();
    for (const [other, end] of Object.entries(ENDINGS)) {
      expect(await end()).toEqual(
        other === name ? first : { ok: false, reason: 'already_settled' },
      );
    }
    expect((await undo(asked, request)).reason).toBe('undo_unavailable');
    expect(await statusesOf(asker, asked)).toEqual([status, status]);
    expect(await heldGB(asker, asked)).toEqual(held);
    expect((await readLine(asked.number)).sharing.openRequests).toEqual([]);
  },
);

test('at 48:00:00 it cannot be accepted and at 47:59:59 it can, with no scheduled work', async () => {
  expect((await answer(asked, request, { atMs: DEADLINE })).reason).toBe(
    'request_expired',
  );
  expect((await cancel(asker, request, { atMs: DEADLINE })).reason).toBe(
    'request_expired',
  );
  const repeat = await ask(asker, asked, {
    id: request.id,
    gb: 3,
    atMs: DEADLINE,
  });
  expect(repeat.transfer.status).toBe('expired');

  expect(
    (await answer(asked, request, { atMs: DEADLINE - SECOND_MS })).ok,
  ).toBe(true);
});

test.each([
  ['the lines are idle', async () => {}],
  [
    'a later send has already dropped it from the lines',
    () => send(asker, asked, { atMs: DEADLINE }),
  ],
])(
  'scheduled work writes the expiry down once when %s',
  async (_, meanwhile) => {
    await expireRequests(DEADLINE - 1);
    expect(await statusesOf(asker, asked)).toEqual(['pending', 'pending']);

    await meanwhile();
    await expireRequests(DEADLINE + HOUR_MS);
    for (const party of [asker, asked]) {
      expect(await historyOf(party)).toContainEqual(
        expect.objectContaining({ status: 'expired', changedAtMs: DEADLINE }),
      );
    }
    expect(await expireRequests(DEADLINE + HOUR_MS)).toBe(0);
  },
);

test('accepting checks every rule again, and a refusal leaves the request open', async () => {
  await send(asked, asker, { gb: 4 });
  expect((await answer(asked, request)).reason).toBe('not_enough_data');
  await editLine(asker.number, line => ({ ...line, status: 'suspended' }));
  expect((await answer(asked, request, { gb: 1 })).reason).toBe(
    'line_suspended',
  );
  await editLine(asker.number, line => ({ ...line, status: 'active' }));
  expect((await answer(asked, request, { gb: 1 })).transfer.status).toBe(
    'accepted',
  );
});

test('only the one asked answers, and only the asker cancels', async () => {
  const third = await customer();
  const attempts = await Promise.all([
    answer(third, request),
    answer(third, request, DECLINE),
    cancel(third, request),
    answer(asker, request),
    cancel(asked, request),
  ]);
  expect(attempts).toEqual(Array(5).fill({ ok: false, reason: 'not_found' }));
  expect(await statusesOf(asker, asked, third)).toEqual(['pending', 'pending']);
});

test("a line's open requests can be cancelled both ways at once", async () => {
  await ask(asked, asker);
  await transact(tx => cutAllTies(tx, asked.number, NOW));
  expect(await statusesOf(asker, asked)).toEqual(Array(4).fill('cancelled'));
  expect((await readLine(asker.number)).sharing.openRequests).toEqual([]);
});
