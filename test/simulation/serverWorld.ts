import { memberOf } from '@domain/account/access';
import { totalCents } from '@domain/billing/bill';
import { bills, charges } from '@domain/billing/collections';
import { journal, movements } from '@domain/books/collections';
import { movementSchema } from '@domain/books/movement';
import { products } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import { isPrepaid, productSchema } from '@domain/line/product';
import { refuse, succeed } from '@domain/result';
import * as functions from '../../functions/src';
import { rollOverCycles } from '../../functions/src/billing/rollOverCycles';
import { firestore } from '../../functions/src/core/admin';
import { applyAdjustments } from '../../functions/src/imports/applyAdjustments';
import { applyBills } from '../../functions/src/imports/applyBills';
import { applyProducts } from '../../functions/src/imports/applyProducts';
import { applySessions } from '../../functions/src/imports/applySessions';
import { applyUsage } from '../../functions/src/imports/applyUsage';
import { runStandingGifts } from '../../functions/src/share/runStandingGifts';
import { card, topUpOrder } from '../bills';
import { seedPackage } from '../catalogue';
import { readAll, readDoc, readLine } from '../customers';
import { dniOf, isBillFor, newsOf, productRecordOf } from './productRecordOf';

const MEMBERS_CALLS = [
  'sendGb',
  'requestGb',
  'answerGbRequest',
  'undoGbSend',
  'returnGbGift',
  'activateTrial',
];

const transfers = () => firestore().collectionGroup('transfers');

async function imported(apply, record, nowMs: number) {
  const [verdict] = await apply([record], { nowMs });
  return verdict.reason ? refuse(verdict.reason) : succeed({});
}

async function debtOf(uid: string) {
  const [all, [ledger]] = await Promise.all([
    readAll(bills(uid)),
    readAll(charges(uid)),
  ]);
  return totalCents([
    ...(ledger?.waiting ?? []),
    ...all.filter(bill => bill.status === 'unpaid'),
  ]);
}

/** The handlers, imports and scheduled work on the emulator. A line's member makes the calls that a member may. */
export function serverWorld() {
  const dnis = new Map();
  const holders = new Map();

  const CALLS = {
    total: ({ number }, total, { nowMs }) =>
      imported(applyUsage, { number, ...total }, nowMs),
    session: ({ number }, { id, fromMs, toMs, bytes }, { nowMs }) =>
      imported(
        applySessions,
        {
          id,
          number,
          from: new Date(fromMs).toISOString(),
          to: new Date(toMs).toISOString(),
          dataBytes: bytes,
        },
        nowMs,
      ),
    adjust: (_, record, { nowMs }) => imported(applyAdjustments, record, nowMs),
    async bill({ number }, news, { nowMs }) {
      const bill = (await readAll(bills(news.uid))).find(
        isBillFor(number, news.periodStart),
      );
      return imported(applyBills, newsOf(bill, news), nowMs);
    },
    topUp: ({ number }, { amountCents, onBill }, context) =>
      functions.pay.invoke(
        topUpOrder(
          number,
          amountCents,
          onBill ? { kind: 'next_bill' } : card(),
        ),
        context,
      ),
    async package(line, item, context) {
      const { id, priceCents } = await seedPackage(item);
      const bought = { line: line.number, packageId: id };
      return isPrepaid(line)
        ? functions.activatePackage.invoke(
            { ...bought, id, priceCents },
            context,
          )
        : functions.pay.invoke(
            {
              id,
              target: { kind: 'package', ...bought },
              amountCents: priceCents,
              method: card(),
            },
            context,
          );
    },
  };

  return {
    async open(terms, nowMs) {
      const { number } = terms;
      const record = {
        ...productRecordOf(terms),
        previousDni: dnis.get(number),
      };
      expect(await imported(applyProducts, record, nowMs)).toEqual({
        ok: true,
      });
      const { uid } = (await readLine(number)).owner;
      dnis.set(number, dniOf(terms.account));
      holders.set(number, [...(holders.get(number) ?? []), uid]);
      return uid;
    },
    async call(name, number, input, nowMs) {
      const line = await readLine(number);
      const uid =
        (MEMBERS_CALLS.includes(name) && memberOf(line)?.uid) || line.owner.uid;
      const context = {
        caller: { uid, role: 'customer', signedInAtMs: nowMs + 1000 },
        address: uid,
        nowMs,
      };
      return (
        CALLS[name]?.(line, input, context) ??
        functions[name].invoke(input, context)
      );
    },
    async copies(id) {
      const { docs } = await transfers().where('id', '==', id).get();
      return ['giver', 'receiver'].map(role =>
        docs.find(doc => doc.get('role') === role)?.data(),
      );
    },
    async runDue(nowMs) {
      await rollOverCycles(nowMs);
      if ((await runStandingGifts(nowMs)) === 0) {
        return [];
      }
      const { docs } = await transfers()
        .where('role', '==', 'giver')
        .where('changedAtMs', '>=', nowMs)
        .get();
      const runs = docs
        .sort((a, b) =>
          a.createTime.valueOf().localeCompare(b.createTime.valueOf()),
        )
        .map(doc => doc.data())
        .map(({ id, line, otherNumber, standing }) => [
          id,
          { id, giver: line, receiver: otherNumber, when: standing },
        ]);
      return [...new Map(runs).values()];
    },
    async read(number, nowMs) {
      const [stored, written, ...debts] = await Promise.all([
        readLine(number),
        readAll(journal(number)),
        ...holders.get(number).map(async uid => [uid, await debtOf(uid)]),
      ]);
      // The server copies these by their fields, without parsing them.
      const { uid } = stored.owner;
      const [copy, rows] = await Promise.all([
        readDoc(products(uid).doc(number)),
        readAll(movements(uid)),
      ]);
      expect(copy).toEqual(productSchema.parse(stored));
      expect(rows).toEqual(rows.map(row => movementSchema.parse(row)));
      const line = lineAt(stored, nowMs);
      return {
        line,
        journal: [...written, ...line.books.unwritten],
        debtCents: Object.fromEntries(debts),
      };
    },
  };
}
