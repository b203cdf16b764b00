import { z } from 'zod';
import { collection } from '../collection';
import type { TransferRole } from '../line/sharing';
import { transferSchema } from './transfer';

/** By `{id}.{role}`: both parties may be lines of one customer. */
export function transfers(uid: string) {
  const copies = collection(`users/${uid}/transfers`, transferSchema);
  return {
    ...copies,
    copy: (id: string, role: TransferRole) => copies.doc(`${id}.${role}`),
  };
}

const giftRunSchema = z.object({ dueAtMs: z.number() });

/** By number: when the line may next set a standing gift off. Server only. */
export const giftRuns = () => collection('giftRuns', giftRunSchema);
