import { createHash } from 'node:crypto';
import { rateWindows } from '@domain/account/collections';
import { firestore } from './admin';
import { defineJob } from './job';
import { transact, type Tx } from './transact';

export interface RateLimit {
  /** What is counted, such as `sign-in ${address}`. Stored only as a hash. */
  key: string;
  most: number;
  windowMs: number;
}

export const rateWindowDoc = ({ key }: RateLimit) =>
  rateWindows().doc(createHash('sha256').update(key).digest('hex'));

/** Counts one use against every limit, or against none if any is used up. */
export async function countUse(tx: Tx, limits: RateLimit[], nowMs: number) {
  const stored = await tx.read(...limits.map(rateWindowDoc));
  const windows = limits.map((limit, index) => {
    const window = stored[index];
    return window && window.endsAtMs > nowMs
      ? { limit, ...window }
      : { limit, count: 0, endsAtMs: nowMs + limit.windowMs };
  });
  if (windows.some(({ limit, count }) => count >= limit.most)) {
    return false;
  }
  for (const { limit, count, endsAtMs } of windows) {
    tx.put(rateWindowDoc(limit), { count: count + 1, endsAtMs });
  }
  return true;
}

export const withinLimits = (limits: RateLimit[], nowMs: number) =>
  transact(tx => countUse(tx, limits, nowMs));

export const dropEndedRateWindows = defineJob({
  among: () => firestore().collection(rateWindows().path),
  dueFrom: 'endsAtMs',
  visit: ({ id }, nowMs) =>
    transact(async tx => {
      const doc = rateWindows().doc(id);
      const [window] = await tx.read(doc);
      if (window && window.endsAtMs <= nowMs) {
        tx.remove(doc);
      }
    }),
});
