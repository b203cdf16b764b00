import * as calls from '@domain/once/calls';
import { callRecords } from '@domain/once/collections';
import { refuse, succeed } from '@domain/result';
import { handle } from '../core/handle';
import { transact } from '../core/transact';
import { readMade } from './readMade';

export const settleCall = handle(
  calls.settleCall,
  ({ id }, { caller, nowMs }) =>
    transact(async tx => {
      const doc = callRecords().doc(id);
      const [record] = await tx.read(doc);
      if (!record) {
        tx.put(doc, { uid: caller.uid, atMs: nowMs, made: null });
      } else if (record.uid !== caller.uid) {
        return refuse('id_conflict');
      }
      return record?.made
        ? succeed({
            outcome: 'done' as const,
            [record.made.kind]: await readMade(tx, record.made, nowMs),
          })
        : succeed({ outcome: 'voided' as const });
    }),
);
