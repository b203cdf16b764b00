import {
  FieldPath,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import pMap from 'p-map';
import { isMember } from '@domain/account/access';
import type { Payment } from '@domain/billing/payment';
import { LineAudit } from '@domain/books/audit';
import { journal } from '@domain/books/collections';
import type { Entry } from '@domain/books/entry';
import { fromStored } from '@domain/collection';
import { lines, products } from '@domain/line/collections';
import type { Line } from '@domain/line/product';
import type { Activation } from '@domain/plan/collections';
import type { Transfer } from '@domain/share/transfer';
import { firestore } from '../core/admin';
import { parentOf, streamOf } from '../core/streamOf';
import { Tx } from '../core/transact';

const PAGE_SIZE = 500;

function open(doc: QueryDocumentSnapshot) {
  try {
    const line = fromStored(lines(), doc.data());
    return { line, audit: new LineAudit(line) };
  } catch {
    return null;
  }
}

/** A few range queries serve a whole run of neighbouring numbers. */
async function auditTogether(docs: QueryDocumentSnapshot[]) {
  const db = firestore();
  const opened = new Map(docs.map(doc => [doc.id, open(doc)]));
  const auditOf = (number: string) => opened.get(number)?.audit;
  const [first, last] = [docs[0]!.id, docs.at(-1)!.id];
  const about = (group: string, field: string) =>
    streamOf(
      db.collectionGroup(group).orderBy(field).startAt(first).endAt(last),
    );

  const entries = db
    .collectionGroup('journal')
    .orderBy(FieldPath.documentId())
    .where(FieldPath.documentId(), '>=', db.doc(journal(first).doc('0').path))
    .endAt(db.doc(journal(last).doc('~').path));
  for await (const doc of streamOf(entries)) {
    auditOf(parentOf(doc))?.addEntry(doc.data() as Entry);
  }
  for await (const doc of about('transfers', 'line')) {
    if (!isMember(parentOf(doc))) {
      auditOf(doc.get('line'))?.addTransfer(doc.data() as Transfer);
    }
  }
  for await (const doc of about('payments', 'target.line')) {
    auditOf(doc.get('target.line'))?.addPayment(doc.data() as Payment);
  }
  for await (const doc of about('activations', 'line')) {
    auditOf(doc.get('line'))?.addActivation(doc.data() as Activation);
  }

  const tx = new Tx();
  const copyOf = ({ owner, number }: Line) => products(owner.uid).doc(number);
  await tx.read(
    ...[...opened.values()].flatMap(one => (one ? copyOf(one.line) : [])),
  );
  return [...opened].map(([number, one]) => ({
    number,
    differences: one?.audit.differences(tx.known(copyOf(one.line))) ?? [
      'it cannot be read',
    ],
  }));
}

/** A line that changed while it was read can seem to differ, so a difference counts only if it stays. */
async function confirm(
  number: string,
  differences: string[],
  looks = 4,
): Promise<string[]> {
  if (differences.length === 0 || looks === 0) {
    return differences;
  }
  const doc = await firestore().doc(lines().doc(number).path).get();
  const [again] = await auditTogether([doc as QueryDocumentSnapshot]);
  const unchanged = (await doc.ref.get()).updateTime!.isEqual(doc.updateTime!);
  return unchanged
    ? again!.differences
    : confirm(
        number,
        differences.filter(one => again!.differences.includes(one)),
        looks - 1,
      );
}

/** Gives each line in turn, with its differences. */
export async function* auditLines() {
  let page = firestore().collection(lines().path).limit(PAGE_SIZE);
  for (
    let docs;
    (docs = (await page.get()).docs).length > 0;
    page = page.startAfter(docs.at(-1))
  ) {
    yield* await pMap(
      await auditTogether(docs),
      async ({ number, differences }) =>
        (await confirm(number, differences)).map(
          one => `Line ${number}: ${one}.`,
        ),
      { concurrency: 10 },
    );
  }
}
