import { formatReference } from '@domain/prospect/reference';
import { DAY_MS } from '@domain/time';
import { exportAudit } from '../../../operator/agents/exportAudit';
import { seedAgent } from '../../../test/agents';
import { seedBill, topUpOrder } from '../../../test/bills';
import { newId, seedCustomer } from '../../../test/customers';
import { seedMember } from '../../../test/family';
import { rowsWritten } from '../../../test/operatorIo';
import { orderInput, visitor } from '../../../test/prospects';
import { heldGB, send } from '../../../test/sharing';
import { openCaseAs } from '../../../test/support';
import {
  endCustomerSessions,
  findCustomers,
  giveGoodwill,
  lookUpCustomer,
  orderSim,
  pay,
  setSharingBar,
} from '..';
import { indexNames } from './indexNames';

let agent, ana, beto;
beforeEach(async () => {
  [agent, ana, beto] = await Promise.all([
    seedAgent(),
    seedCustomer({ products: [{}, {}] }),
    seedCustomer(),
  ]);
});

const find = async (query: string) =>
  (await findCustomers.invoke({ query }, agent.at())).matches;

const logged = async () =>
  (await rowsWritten(output => exportAudit(undefined, output))).filter(
    row => row.agent === agent.email,
  );

test('one search takes a number, a DNI, a case, an order, a transfer or a payment, as people say them', async () => {
  const { transfer } = await send(ana, beto);
  const { payment } = await pay.invoke(
    topUpOrder(ana.number, 50_000),
    ana.at(),
  );
  const { supportCase } = await openCaseAs(ana, {
    category: 'share_gb',
    transferId: transfer.id,
  });
  const { order } = await orderSim.invoke(orderInput(), visitor());

  expect(supportCase.transfer).toMatchObject({
    id: transfer.id,
    otherNumber: beto.number,
  });
  expect(
    (await openCaseAs(await seedCustomer(), { transferId: transfer.id }))
      .reason,
  ).toBe('not_found');
  expect(await find(`+54 9 ${ana.numbers[1]}`)).toMatchObject([
    { by: 'number', uid: ana.uid, id: ana.numbers[1] },
  ]);
  expect(await find(ana.dni.replace(/(..)(...)/, '$1.$2.'))).toMatchObject([
    { by: 'dni', uid: ana.uid },
  ]);
  expect(await find(supportCase.reference)).toMatchObject([
    { by: 'case', id: supportCase.id },
  ]);
  expect(await find(formatReference(order.id).toLowerCase())).toMatchObject([
    { by: 'order', id: order.id },
  ]);
  expect(
    (await find(transfer.id.slice(0, 8).toUpperCase()))
      .map(({ uid }) => uid)
      .sort(),
  ).toEqual([ana.uid, beto.uid].sort());
  expect(await find(`#${payment.id.slice(0, 8)}`)).toMatchObject([
    { by: 'payment', uid: ana.uid },
  ]);
  expect(await find('../users/x')).toEqual([]);
});

test('a name is found in any order, case and accents, once format 1 has been indexed', async () => {
  const { uid } = await seedCustomer({ name: 'Ñáñez, José María' });
  await seedCustomer({ name: 'José Luis Ñáñez' });
  await indexNames();
  expect(await find('maria JOSE nanez')).toMatchObject([{ by: 'name', uid }]);
  expect(await find('ñañez')).toHaveLength(2);
});

test("a customer's page has the line's movements and the whole family's records", async () => {
  const member = await seedMember(ana);
  await Promise.all([
    send(member, beto, { gb: 4 }),
    seedBill(ana),
    openCaseAs(member),
    openCaseAs(ana),
  ]);
  const page = await lookUpCustomer.invoke(
    { uid: member.uid, line: member.number },
    agent.at(),
  );
  expect(page).toMatchObject({
    holder: { dni: ana.dni },
    lines: [{}, {}],
    movements: [
      { kind: 'gift_sent', dataMB: -4096, otherNumber: beto.number },
      { kind: 'opening' },
    ],
    transfers: [{ amountGB: 4 }],
    bills: [{}],
    cases: [{}, {}],
  });
});

test("goodwill happens once under its id, up to the agent's ceiling for the day", async () => {
  const give = (gb, id = newId(), atMs?) =>
    giveGoodwill.invoke(
      { id, line: ana.number, gb, reason: 'Outage' },
      agent.at(atMs),
    );
  const id = newId();
  await Promise.all([give(12, id), give(12, id)]);
  const racing = await Promise.all([give(8), give(8)]);
  expect(racing.map(({ reason }) => reason).sort()).toEqual([
    'goodwill_ceiling',
    undefined,
  ]);
  expect(await heldGB(ana)).toEqual([35]);
  expect((await give(20, newId(), Date.now() + DAY_MS)).ok).toBe(true);
});

test('every look and action is recorded with its reason, which a spreadsheet will not run', async () => {
  const at = (ms: number) => agent.at(Date.now() + ms);
  expect(
    (
      await setSharingBar.invoke(
        { line: ana.number, barred: true, reason: ' ' },
        at(0),
      )
    ).reason,
  ).toBe('invalid_input');
  await find(ana.number);
  await lookUpCustomer.invoke({ uid: ana.uid }, at(1));
  await setSharingBar.invoke(
    { line: ana.number, barred: true, reason: '=1+1' },
    at(2),
  );
  expect((await send(ana, beto)).reason).toBe('sharing_unavailable');
  await endCustomerSessions.invoke(
    { uid: ana.uid, reason: 'Stolen phone' },
    at(3),
  );
  expect((await send(ana, beto)).reason).toBe('not_signed_in');

  expect(await logged()).toMatchObject([
    { action: 'search', detail: ana.number },
    { action: 'look_up', dni: ana.dni },
    { action: 'bar_sharing', number: ana.number, reason: "'=1+1" },
    { action: 'end_sessions', reason: 'Stolen phone' },
  ]);
});
