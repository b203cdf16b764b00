import { caseAt, caseSchema } from '@domain/support/supportCase';
import { firestore } from '../core/admin';
import { defineJob } from '../core/job';
import { transact } from '../core/transact';

/** Writes down what `caseAt` already tells every reader. */
export const closeResolvedCases = defineJob({
  among: () => firestore().collectionGroup('cases'),
  dueFrom: 'closesAtMs',
  visit: ({ path }, nowMs) =>
    transact(async tx => {
      const doc = { path, schema: caseSchema };
      const [stored] = await tx.read(doc);
      if (stored) {
        tx.put(doc, caseAt(stored, nowMs));
      }
    }),
});
