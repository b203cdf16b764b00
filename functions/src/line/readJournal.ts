import { FieldPath } from 'firebase-admin/firestore';
import { journal } from '@domain/books/collections';
import type { Entry } from '@domain/books/entry';
import { seqId } from '@domain/books/movement';
import { lines } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import { firestore } from '../core/admin';
import { transact } from '../core/transact';
import { putLine } from './lineStore';

/** Writes down what time has done to a line, so that its journal is whole as of now. False if there is no such line. */
export const catchUp = (number: string, nowMs: number) =>
  transact(async tx => {
    const [stored] = await tx.read(lines().doc(number));
    const line = stored && lineAt(stored, nowMs);
    if (line?.books.unwritten.length) {
      putLine(tx, line);
    }
    return Boolean(line);
  });

export async function readJournal(
  number: string,
  afterSeq: number,
  most: number,
) {
  const { docs } = await firestore()
    .collection(journal(number).path)
    .orderBy(FieldPath.documentId())
    .startAfter(seqId(afterSeq))
    .limit(most + 1)
    .get();
  return {
    entries: docs.slice(0, most).map(doc => doc.data() as Entry),
    hasMore: docs.length > most,
  };
}
