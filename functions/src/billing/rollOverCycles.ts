import { lines } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import { firestore } from '../core/admin';
import { forEachDoc } from '../core/forEachDoc';
import { transact } from '../core/transact';
import { putLine } from '../line/lineStore';
import { billClosedCycles } from './billClosedCycles';

/** Writes down the renewals that `lineAt` already tells every reader, and bills them. */
export const rollOverCycles = (nowMs: number) =>
  forEachDoc(
    firestore().collection(lines().path).where('dueAtMs', '<=', nowMs),
    ({ id }) =>
      transact(async tx => {
        const [stored] = await tx.read(lines().doc(id));
        if (stored && stored.dueAtMs <= nowMs) {
          putLine(tx, await billClosedCycles(tx, lineAt(stored, nowMs)));
        }
      }),
  );

export { billClosedCycles };
