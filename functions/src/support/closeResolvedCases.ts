import { caseAt, caseSchema } from '@domain/support/supportCase';
import { firestore } from '../core/admin';
import { forEachDoc } from '../core/forEachDoc';
import { transact } from '../core/transact';

/** Writes down what `caseAt` already tells every reader. */
export const closeResolvedCases = (nowMs: number) =>
  forEachDoc(
    firestore().collectionGroup('cases').where('closesAtMs', '<=', nowMs),
    ({ ref: { path } }) =>
      transact(async tx => {
        const doc = { path, schema: caseSchema };
        const [stored] = await tx.read(doc);
        if (stored) {
          tx.put(doc, caseAt(stored, nowMs));
        }
      }),
  );
