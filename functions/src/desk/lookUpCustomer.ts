import type { Query } from 'firebase-admin/firestore';
import { accountOf } from '@domain/account/access';
import { users } from '@domain/account/collections';
import { chats } from '@domain/assistant/collections';
import { bills, payments } from '@domain/billing/collections';
import { movements } from '@domain/books/collections';
import { fromStored, type Collection } from '@domain/collection';
import * as calls from '@domain/desk/calls';
import { goodwillDays } from '@domain/desk/collections';
import { deskPolicy } from '@domain/desk/policy';
import { products } from '@domain/line/collections';
import { productAt } from '@domain/line/lineAt';
import { PRODUCT_TYPES } from '@domain/line/product';
import { refuse, succeed } from '@domain/result';
import { transfers } from '@domain/share/collections';
import { cases } from '@domain/support/collections';
import { peopleOf } from '../account/peopleOf';
import { firestore } from '../core/admin';
import { handle } from '../core/handle';
import { transact } from '../core/transact';
import { catchUp } from '../line/readJournal';
import { goodwillLeftGB } from './giveGoodwill';
import { recordLook } from './record';

const { rows } = deskPolicy;

async function list<T>(
  all: Collection<T>,
  narrow: (query: Query) => Query = query => query,
) {
  const { docs } = await narrow(firestore().collection(all.path)).get();
  return docs.map(doc => fromStored(all, doc.data()));
}

const latest =
  (field: string, most: number = rows) =>
  (query: Query) =>
    query.orderBy(field, 'desc').limit(most);

/** The holder's and the members' together. */
async function everyones<T extends { createdAtMs: number }>(
  people: string[],
  collectionOf: (uid: string) => Collection<T>,
  narrow = latest('createdAtMs'),
) {
  const lists = await Promise.all(
    people.map(uid => list(collectionOf(uid), narrow)),
  );
  return lists
    .flat()
    .sort((a, b) => b.createdAtMs - a.createdAtMs)
    .slice(0, rows);
}

async function ofLine(
  uid: string,
  line: string,
  movementRows: number,
  nowMs: number,
) {
  await catchUp(line, nowMs);
  return Promise.all([
    list(movements(uid), query =>
      latest('atMs', movementRows)(query.where('number', '==', line)),
    ),
    list(transfers(uid), query =>
      latest('createdAtMs')(query.where('line', '==', line)),
    ),
  ]);
}

export const lookUpCustomer = handle(
  calls.lookUpCustomer,
  async (input, context) => {
    const { caller, nowMs } = context;
    const uid = accountOf(input.uid);
    const opened = await transact(async tx => {
      const [holder, given] = await tx.read(
        users().doc(uid),
        goodwillDays().doc(caller.uid),
      );
      if (!holder) {
        return refuse('not_found');
      }
      const deed = {
        dni: holder.dni,
        ...(input.line && { number: input.line }),
      };
      return (await recordLook(tx, context, { action: 'look_up', ...deed }))
        ? succeed({ holder, leftGB: goodwillLeftGB(given, tx.settings, nowMs) })
        : refuse('rate_limited');
    });
    if (!opened.ok) {
      return opened;
    }

    const [owned, people] = await Promise.all([
      list(products(uid)),
      peopleOf(uid),
    ]);
    const lines = owned
      .map(product => productAt(product, nowMs))
      .sort(
        (a, b) => PRODUCT_TYPES.indexOf(a.type) - PRODUCT_TYPES.indexOf(b.type),
      );
    const line = input.line ?? lines[0]?.number ?? null;
    const [[moved, shared], billed, paid, opens, talks] = await Promise.all([
      line
        ? ofLine(
            uid,
            line,
            input.movementRows ?? deskPolicy.movementRows,
            nowMs,
          )
        : [[], []],
      list(bills(uid), latest('dueOn')),
      everyones(people, payments),
      everyones(people, cases),
      // What a customer asked the Assistant alone stays theirs.
      everyones(people, chats, query =>
        latest('createdAtMs')(query.where('handedOff', '==', true)),
      ),
    ]);
    const { name, dni, mobile, email } = opened.holder;
    return succeed({
      uid,
      holder: { name, dni, mobile, email },
      lines,
      line,
      movements: moved,
      transfers: shared,
      bills: billed,
      payments: paid,
      cases: opens,
      chats: talks,
      goodwillLeftGB: opened.leftGB,
    });
  },
);
