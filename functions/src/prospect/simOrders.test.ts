import { simOrders } from '@domain/prospect/collections';
import { prospectPolicy } from '@domain/prospect/policy';
import { agents } from '@domain/support/collections';
import { seedAgent } from '../../../test/agents';
import { newDni, readAll, seedCustomer } from '../../../test/customers';
import { newReference, orderInput, visitor } from '../../../test/prospects';
import { rateWindowDoc } from '../core/rateLimit';
import { transact } from '../core/transact';
import {
  cancelSimOrder,
  findSimOrder,
  moveSimOrder,
  orderSim,
  setOfferSubscription,
} from '.';

let agent;
beforeAll(async () => {
  agent = await seedAgent();
});

const outcome = reply => reply.reason ?? reply.order.status;
const order = async input => outcome(await orderSim.invoke(input, visitor()));
const cancel = async ({ id }) =>
  outcome(await cancelSimOrder.invoke({ id }, visitor()));
const move = async ({ id }, status, cancelReason?) =>
  outcome(await moveSimOrder.invoke({ id, status, cancelReason }, agent.at()));
const find = ({ id }) => findSimOrder.invoke({ id }, visitor());
const ordersOf = async ({ dni }) =>
  (await readAll(simOrders())).filter(stored => stored.dni === dni);

async function placed(fields = {}) {
  const input = orderInput(fields);
  expect(await order(input)).toBe('received');
  return input;
}

describe('ordering', () => {
  test.each([
    ['donor_required', { donorCarrier: null }],
    ['port_number_required', { portNumber: undefined }],
    ['invalid_input', { address: 'Calle larga '.repeat(20) }],
    ['invalid_input', { id: 'short' }],
  ])('%s makes no order', async (reason, fields) => {
    const input = orderInput(fields);
    expect(await order(input)).toBe(reason);
    expect(await ordersOf(input)).toEqual([]);
  });

  test.each([true, false])(
    'a double submit makes one order (porting: %s)',
    async port => {
      const input = orderInput({ port });
      const replies = await Promise.all([input, input, input].map(order));
      expect(replies).toEqual(['received', 'received', 'received']);
      expect(await ordersOf(input)).toHaveLength(1);
    },
  );

  test('a reference cannot be used to rewrite its order', async () => {
    const input = await placed();
    const address = 'Mitre 300, Bariloche';
    expect(await order({ ...input, address })).toBe('id_conflict');
    expect(await ordersOf(input)).toMatchObject([{ address: input.address }]);
  });

  test('a number that is already ours cannot be ported', async () => {
    const portNumber = `+54 9 ${(await seedCustomer()).number}`;
    expect(await order(orderInput({ portNumber }))).toBe('already_ours');
  });

  test('of racing orders for one number, one wins', async () => {
    const { portNumber } = orderInput();
    const rivals = [1, 2, 3].map(() => orderInput({ portNumber }));
    expect((await Promise.all(rivals.map(order))).sort()).toEqual([
      'porting_in_progress',
      'porting_in_progress',
      'received',
    ]);
  });

  test("cancelling frees the number, and cancelling again does not free the next order's", async () => {
    const first = await placed();
    const { portNumber } = first;
    await cancel(first);
    await placed({ portNumber });
    expect(await cancel(first)).toBe('cancelled');
    expect(await order(orderInput({ portNumber }))).toBe('porting_in_progress');
  });
});

describe('following an order', () => {
  test('its reference shows no personal data', async () => {
    const input = await placed();
    expect((await find(input)).order).toEqual({
      id: input.id,
      port: true,
      portLastDigits: input.portNumber.slice(-4),
      status: 'received',
      cancelReason: null,
      createdAtMs: expect.any(Number),
      updatedAtMs: expect.any(Number),
    });
    expect(outcome(await find(orderInput()))).toBe('not_found');
  });

  test('it moves one step at a time, and a repeated step changes nothing', async () => {
    const input = await placed();
    expect(await move(input, 'delivered')).toBe('order_moved_on');
    for (const step of ['shipped', 'shipped', 'delivered', 'ported']) {
      expect(await move(input, step)).toBe(step);
    }
    expect(await move(input, 'cancelled', 'debt')).toBe('order_moved_on');
  });

  test('without porting, it ends on delivery', async () => {
    const input = await placed({ port: false });
    await move(input, 'shipped');
    await move(input, 'delivered');
    expect(await move(input, 'ported')).toBe('order_moved_on');
    expect(await ordersOf(input)).toMatchObject([{ open: false }]);
  });

  test('when cancelling races shipping, only one happens', async () => {
    const input = await placed();
    const replies = await Promise.all([cancel(input), move(input, 'shipped')]);
    expect(replies.filter(reply => reply !== 'order_moved_on')).toEqual([
      outcome(await find(input)),
    ]);
  });

  test('once shipped, only an agent cancels it, and with a reason', async () => {
    const input = await placed();
    await move(input, 'shipped');
    expect(await cancel(input)).toBe('order_moved_on');
    expect(await move(input, 'cancelled')).toBe('invalid_input');
    await move(input, 'cancelled', 'dni_mismatch');
    expect((await find(input)).order.cancelReason).toBe('dni_mismatch');
  });

  test('visitors, customers and revoked agents cannot move it', async () => {
    const { id } = await placed();
    const revoked = await seedAgent();
    await transact(async tx => tx.remove(agents().doc(revoked.uid)));
    for (const caller of [
      visitor(),
      (await seedCustomer()).at(),
      revoked.at(),
    ]) {
      const reply = await moveSimOrder.invoke(
        { id, status: 'shipped' },
        caller,
      );
      expect(outcome(reply)).toBe('not_signed_in');
    }
  });
});

describe('rate limits', () => {
  test('one DNI orders only so often, from however many addresses', async () => {
    const dni = newDni();
    for (let count = 0; count < prospectPolicy.ordersPerDni.most; count++) {
      await placed({ dni });
    }
    expect(await order(orderInput({ dni }))).toBe('rate_limited');
  });

  const phone = '1155550142';
  test.each([
    ['order', 'ordersPerCaller', orderSim, orderInput()],
    ['find order', 'lookUpsPerCaller', findSimOrder, { id: newReference() }],
    ['find order', 'lookUpsPerCaller', cancelSimOrder, { id: newReference() }],
    [
      'opt in',
      'optInsPerCaller',
      setOfferSubscription,
      { phone, optedIn: true },
    ],
    [
      'opt out',
      'optOutsPerCaller',
      setOfferSubscription,
      { phone, optedIn: false },
    ],
  ])('one address can %s up to %s', async (act, limit, handler, input) => {
    const caller = visitor();
    const rate = {
      key: `${act} from ${caller.address}`,
      ...prospectPolicy[limit],
    };
    await transact(async tx =>
      tx.put(rateWindowDoc(rate), {
        count: rate.most - 1,
        endsAtMs: caller.nowMs + 1,
      }),
    );
    expect((await handler.invoke(input, caller)).reason).not.toBe(
      'rate_limited',
    );
    expect((await handler.invoke(input, caller)).reason).toBe('rate_limited');
  });
});
