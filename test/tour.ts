import { orderSim, pay, setStandingGift } from '../functions/src';
import { transact } from '../functions/src/core/transact';
import { leaveHolder } from '../functions/src/line/leaveHolder';
import { seedBill, topUpOrder } from './bills';
import { seedBenefit, seedPackage } from './catalogue';
import { seedContacts } from './contacts';
import { newId, seedCustomer } from './customers';
import { orderInput, seedDevice, visitor } from './prospects';
import { ask, send } from './sharing';
import { openCaseAs } from './support';

/** A customer with something on every screen, and the params of each route that needs any. */
export async function seedTour() {
  const [customer, friend] = await Promise.all([
    seedCustomer({
      name: 'Maximiliano Etchegaray',
      products: [{}, { type: 'mobile_prepaid' }, { type: 'landline' }, {}],
    }),
    seedCustomer(),
  ]);
  const [bill, paid, asked, opened, device, ordered] = await Promise.all([
    seedBill(customer),
    pay.invoke(topUpOrder(customer.number, 50_000), customer.at()),
    ask(friend, customer),
    openCaseAs(customer),
    seedDevice({ releasedOn: '2020-01-01' }),
    orderSim.invoke(orderInput(), visitor()),
    send(customer, friend),
    seedContacts(customer.uid, [
      { name: 'María de los Ángeles Fernández', phone: friend.number },
    ]),
    seedPackage(),
    seedBenefit(),
  ]);
  const former = customer.numbers.pop();
  await Promise.all([
    transact(tx => leaveHolder(tx, former, Date.now())),
    setStandingGift.invoke(
      {
        id: newId(),
        line: customer.number,
        to: friend.number,
        gb: 2,
        when: 'each_cycle',
      },
      customer.at(),
    ),
  ]);
  return {
    customer,
    params: {
      FamilyLine: { line: customer.numbers[1] },
      FormerProduct: { line: former },
      RenewPlan: { line: customer.numbers[1] },
      BillDetail: { id: bill.id },
      Receipt: { id: paid.payment.id },
      Transfer: { id: asked.transfer.id },
      CaseDetail: { id: opened.supportCase.id },
      DeviceDetail: { id: device.id },
      OrderStatus: { id: ordered.order.id },
      TownCoverage: { town: 'Córdoba, Córdoba' },
    },
  };
}
