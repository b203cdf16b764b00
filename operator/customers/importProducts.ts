import { logins, users } from '@domain/account/collections';
import { lines } from '@domain/line/collections';
import type { Tx } from '../../functions/src/core/transact';
import { commitInBatches } from '../batches';
import { tally } from '../tally';
import { readProducts, type Holder } from './readProducts';
import { releaseMobiles } from './releaseMobiles';
import { mobileChoices, saveAccount } from './saveAccount';
import { saveLine } from './saveLine';

const OUTCOMES = ['created', 'updated', 'moved', 'unchanged'] as const;

/** Two round trips for the batch; each holder's reads are then answered by `tx`. */
async function readAhead(tx: Tx, batch: Holder[], mobiles: string[]) {
  const [accounts] = await Promise.all([
    tx.read(...batch.map(({ dni }) => logins().doc(dni))),
    tx.read(
      ...mobiles.map(logins().doc),
      ...batch.flatMap(({ rows }) => rows.map(row => lines().doc(row.number))),
    ),
  ]);
  await tx.read(
    ...accounts.flatMap(login => (login ? users().doc(login.uid) : [])),
  );
}

/** Loads a products file, and counts what became of its products. */
export async function importProducts(text: string, nowMs: number) {
  const holders = readProducts(text);
  await releaseMobiles(holders);

  const stated = new Set(holders.map(({ mobile }) => mobile));
  const choicesOf = (holder: Holder) => mobileChoices(holder, stated);
  async function work(tx: Tx, batch: Holder[]) {
    await readAhead(tx, batch, batch.flatMap(choicesOf));
    const outcomes: (typeof OUTCOMES)[number][] = [];
    for (const holder of batch) {
      const account = await saveAccount(tx, holder, choicesOf(holder), nowMs);
      for (const row of holder.rows) {
        const outcome = await saveLine(tx, row, account.owner, nowMs);
        outcomes.push(
          outcome === 'unchanged' && account.isChanged ? 'updated' : outcome,
        );
      }
    }
    return outcomes;
  }

  return tally(
    OUTCOMES,
    await commitInBatches(holders, {
      progress: 'customers imported',
      writesOf: ({ rows }) => 3 + 2 * rows.length,
      work,
    }),
  );
}
