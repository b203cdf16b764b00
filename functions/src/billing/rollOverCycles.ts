import { lines } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import { firestore } from '../core/admin';
import { defineJob } from '../core/job';
import { transact } from '../core/transact';
import { putLine } from '../line/lineStore';
import { billClosedCycles } from './billClosedCycles';

/** Writes down the renewals that `lineAt` already tells every reader, and bills them. */
export const rollOverCycles = defineJob({
  among: () => firestore().collection(lines().path),
  dueFrom: 'dueAtMs',
  visit: ({ id }, nowMs) =>
    transact(async tx => {
      const [stored] = await tx.read(lines().doc(id));
      if (stored && (stored.dueAtMs ?? Infinity) <= nowMs) {
        putLine(tx, await billClosedCycles(tx, lineAt(stored, nowMs)));
      }
    }),
});
