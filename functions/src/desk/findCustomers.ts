import type { Query } from 'firebase-admin/firestore';
import { accountOf } from '@domain/account/access';
import { logins, users } from '@domain/account/collections';
import * as calls from '@domain/desk/calls';
import type { Match } from '@domain/desk/calls';
import { searchKeyOf, wordsOf } from '@domain/desk/nameKeys';
import { deskPolicy } from '@domain/desk/policy';
import { parseDni } from '@domain/identity/dni';
import { parseProductNumber } from '@domain/identity/productNumber';
import { lines } from '@domain/line/collections';
import { simOrders } from '@domain/prospect/collections';
import { parseReference } from '@domain/prospect/reference';
import { refuse, succeed } from '@domain/result';
import { tidy } from '@domain/text';
import { firestore } from '../core/admin';
import { handle } from '../core/handle';
import { parentOf } from '../core/streamOf';
import { transact, Tx } from '../core/transact';
import { recordLook } from './record';

const { mostMatches } = deskPolicy;
/** A name's third word is checked here, among those that have the other two. */
const MOST_NAMESAKES = 200;

type Lead = Pick<Match, 'by' | 'id'> & { uid: string };

const first = async (query: Query, most: number = mostMatches) =>
  (await query.limit(most).get()).docs;

async function byIdentifier(tx: Tx, typed: string) {
  const number = parseProductNumber(typed);
  const dni = parseDni(typed);
  const code = parseReference(typed);
  const [[line, mobile], [account], [order]] = await Promise.all([
    number ? tx.read(lines().doc(number), logins().doc(number)) : [],
    dni ? tx.read(logins().doc(dni)) : [],
    code ? tx.read(simOrders().doc(code)) : [],
  ]);
  const leads: (Lead | undefined)[] = [
    line && { by: 'number', uid: line.owner.uid, id: line.number },
    account && { by: 'dni', uid: account.uid, id: null },
    // A holder's codes may go to another carrier's line.
    mobile && { by: 'number', uid: mobile.uid, id: null },
  ];
  return { leads: leads.filter(lead => lead !== undefined), order };
}

async function byName(typed: string): Promise<Lead[]> {
  const key = /\d/.test(typed) ? '' : searchKeyOf(typed);
  if (!key) {
    return [];
  }
  const named = firestore()
    .collection(users().path)
    .where('nameKeys', 'array-contains', key);
  const words = wordsOf(typed);
  return (
    await first(
      named.select('name'),
      words.length > 2 ? MOST_NAMESAKES : mostMatches + 1,
    )
  )
    .filter(doc => words.every(word => wordsOf(doc.get('name')).includes(word)))
    .map(({ id }) => ({ by: 'name', uid: id, id: null }));
}

async function byReference(typed: string): Promise<Lead[]> {
  const reference = typed.replace(/[\s#]/g, '');
  if (!/^[\w-]{8,64}$/.test(reference)) {
    return [];
  }
  const all = (group: string) => firestore().collectionGroup(group);
  // A reference is the start of an id, shown in capitals.
  const startingWith = async (
    group: string,
    by: Lead['by'],
    lineField: string,
  ) => {
    const spellings = new Set([
      reference,
      reference.toUpperCase(),
      reference.toLowerCase(),
    ]);
    const found = await Promise.all(
      [...spellings].map(start =>
        first(
          all(group).where('id', '>=', start).where('id', '<', `${start}~`),
        ),
      ),
    );
    return found.flat().map(doc => ({
      by,
      uid: accountOf(parentOf(doc)),
      id: doc.get(lineField),
    }));
  };
  const [cases, ...others] = await Promise.all([
    first(all('cases').where('reference', '==', reference)),
    startingWith('transfers', 'transfer', 'line'),
    startingWith('payments', 'payment', 'target.line'),
  ]);
  return [
    ...cases.map((doc): Lead => ({
      by: 'case',
      uid: parentOf(doc),
      id: doc.id,
    })),
    ...others.flat(),
  ];
}

/** Tries the text as everything that it could be. */
export const findCustomers = handle(
  calls.findCustomers,
  async ({ query }, context) => {
    const typed = tidy(query);
    if (
      !(await transact(tx =>
        recordLook(tx, context, { action: 'search', detail: typed }),
      ))
    ) {
      return refuse('rate_limited');
    }
    const tx = new Tx();
    const [{ leads: direct, order }, ...others] = await Promise.all([
      byIdentifier(tx, typed),
      byReference(typed),
      byName(typed),
    ]);
    const leads = [...direct, ...others.flat()].filter(
      (lead, at, all) => all.findIndex(({ uid }) => uid === lead.uid) === at,
    );
    const shown = leads.slice(0, mostMatches);
    const holders = await tx.read(
      ...shown.map(({ uid }) => users().doc(accountOf(uid))),
    );
    const matches: Match[] = shown.flatMap((lead, at) => {
      const holder = holders[at];
      return holder ? { ...lead, name: holder.name, dni: holder.dni } : [];
    });
    if (order) {
      matches.push({
        by: 'order',
        uid: null,
        id: order.id,
        name: order.fullName,
        dni: order.dni,
      });
    }
    return succeed({ matches, hasMore: leads.length > mostMatches });
  },
);
