import type { Query } from 'firebase-admin/firestore';
import { isMember } from '@domain/account/access';
import { halvesDiffer } from '@domain/books/audit';
import type { Transfer } from '@domain/share/transfer';
import { firestore } from '../core/admin';
import { parentOf, streamOf } from '../core/streamOf';

/** The holders' copies of each transfer, which are neighbours when sorted by id. */
async function* copiesOf(query: Query) {
  let copies: Transfer[] = [];
  for await (const doc of streamOf(query)) {
    if (copies[0] && copies[0].id !== doc.get('id')) {
      yield copies;
      copies = [];
    }
    if (!isMember(parentOf(doc))) {
      copies.push(doc.data() as Transfer);
    }
  }
  if (copies.length > 0) {
    yield copies;
  }
}

/** Gives each transfer in turn, with its differences. */
export async function* auditTransfers() {
  const all = firestore().collectionGroup('transfers');
  for await (const copies of copiesOf(all.orderBy('id'))) {
    const [{ id, line, otherNumber }] = copies as [Transfer];
    // A step may have fallen between two pages.
    const difference =
      halvesDiffer(copies) &&
      halvesDiffer(
        (await copiesOf(all.where('id', '==', id)).next()).value ?? [],
      );
    yield difference
      ? [`Transfer ${id} between ${line} and ${otherNumber} ${difference}.`]
      : [];
  }
}
