import { randomUUID } from 'node:crypto';
import { contacts } from '@domain/contacts/collections';
import { DAY_MS, dayOf, HOUR_MS, wallClock } from '@domain/time';
import { CENTS_PER_PESO } from '@domain/units';
import { pay } from '../../functions/src/billing/pay';
import { auth } from '../../functions/src/core/admin';
import { transact } from '../../functions/src/core/transact';
import { orderSim } from '../../functions/src/prospect';
import { runDue } from '../../functions/src/schedule/runDue';
import { answerCase, openCase } from '../../functions/src/support';
import { grantAgent } from '../../functions/src/support/agentAccounts';
import { importBills } from '../../operator/billing/importBills';
import { importCatalogue } from '../../operator/catalogue/importCatalogue';
import { importProducts } from '../../operator/customers/importProducts';
import { importUsage } from '../../operator/customers/importUsage';
import { accountForSignIn } from '../../operator/customers/passwordLink';
import { readText } from '../../operator/readText';
import { act } from './act';
import {
  AGENT_EMAIL,
  CUSTOMERS,
  DEMO_PASSWORD,
  firstNumberOf,
  type DemoCustomer,
} from './customers';
import { loadFamily, loadStandingGift } from './family';
import { billIdOf, billsFile, productsFile, usageFile } from './files';
import { loadShareHistory } from './shareHistory';

const { lucia, tomas, marta, sofia, raul, diego } = CUSTOMERS;

/** Before the first thing that a customer does, so that calls can be made in the past. */
const OPENED_DAYS_AGO = 45;

const PAID_IN_APP = billIdOf(lucia.products[0], 2);

const SIM_ORDER = {
  id: 'K7M2Q9XD4T6B8RWC',
  fullName: 'Julieta Acosta',
  dni: '38920108',
  address: 'Av. Colón 1234, Córdoba',
  port: true,
  portNumber: '3515550108',
  donorCarrier: 'Otra compañía',
};

async function setPassword({ dni }: DemoCustomer) {
  const { uid } = await accountForSignIn(dni);
  await auth().updateUser(uid, { password: DEMO_PASSWORD });
}

async function addContacts(
  { dni }: DemoCustomer,
  phones: Record<string, string>,
  nowMs: number,
) {
  const { uid } = await accountForSignIn(dni);
  await transact(async tx => {
    for (const [name, phone] of Object.entries(phones)) {
      const id = randomUUID();
      tx.put(contacts(uid).doc(id), {
        id,
        userId: uid,
        name,
        phone,
        updatedAt: nowMs,
        deleted: false,
        syncedAt: new Date(nowMs),
      });
    }
  });
}

const loadContacts = (nowMs: number) =>
  Promise.all([
    addContacts(
      lucia,
      {
        Mamá: firstNumberOf(marta),
        Tomás: firstNumberOf(tomas),
        Sofi: firstNumberOf(sofia),
        'Diego Sosa': firstNumberOf(diego),
        'Tío Raúl': raul.products[1].number,
        'Carla (otra compañía)': '1155550199',
      },
      nowMs,
    ),
    addContacts(
      tomas,
      { Lucía: firstNumberOf(lucia), Mamá: firstNumberOf(marta) },
      nowMs,
    ),
  ]);

async function loadPayments(nowMs: number) {
  const method = {
    kind: 'card',
    number: '4242424242424242',
    expiry: wallClock(nowMs).add(2, 'year').format('MM/YY'),
    cvv: '123',
    holder: lucia.name,
  };
  const bill = {
    id: randomUUID(),
    target: { kind: 'bill', billId: PAID_IN_APP },
    amountCents: lucia.products[0].terms.price * CENTS_PER_PESO,
    method,
  };
  await act(lucia, pay, bill, nowMs - 38 * DAY_MS);
  const topUp = {
    id: randomUUID(),
    target: { kind: 'topup', line: firstNumberOf(tomas) },
    amountCents: 2000 * CENTS_PER_PESO,
    method,
  };
  await act(tomas, pay, topUp, nowMs - 35 * DAY_MS);
}

async function loadSupport(nowMs: number) {
  const agent = await grantAgent(AGENT_EMAIL, DEMO_PASSWORD);
  if (!agent.ok) {
    throw new Error(`The demo's agent was refused: ${agent.reason}`);
  }
  const report = {
    id: randomUUID(),
    line: firstNumberOf(raul),
    category: 'slow_connection',
    description: 'Hace unos días que internet anda muy lento a la noche.',
  };
  await act(raul, openCase, report, nowMs - 5 * HOUR_MS);
  const answer = {
    id: randomUUID(),
    uid: (await accountForSignIn(raul.dni)).uid,
    caseId: report.id,
    text: 'Hola, Raúl. Ya estamos revisando tu zona. ¿Te pasa también por cable, o solo por wifi?',
  };
  await act({ agentUid: agent.uid }, answerCase, answer, nowMs - 4 * HOUR_MS);
}

/** Fills an empty project through the operator's imports and the app's own calls. */
export async function loadDemo(nowMs: number) {
  const today = dayOf(nowMs);
  await importCatalogue(await readText('operator/catalogue/sample.json'));
  await importProducts(productsFile(today), nowMs - OPENED_DAYS_AGO * DAY_MS);
  await Promise.all(Object.values(CUSTOMERS).map(setPassword));
  await importBills(billsFile(today, PAID_IN_APP), nowMs);
  // A line's clock only moves forward, so these go oldest first.
  await loadFamily(nowMs);
  await loadPayments(nowMs);
  await loadShareHistory(nowMs);
  await importUsage(usageFile(today), nowMs);
  await loadStandingGift(nowMs);
  await loadContacts(nowMs);
  await loadSupport(nowMs);
  await act(null, orderSim, SIM_ORDER, nowMs - 2 * HOUR_MS);
  await runDue(nowMs);
}
