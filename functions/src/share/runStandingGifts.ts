import { createHash } from 'node:crypto';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { lines } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import type { StandingGift } from '@domain/line/sharing';
import { pairAt, type Pair } from '@domain/share/change';
import { giftRuns } from '@domain/share/collections';
import { standingFrom, withStandingGift } from '@domain/share/standingGifts';
import {
  dueGiftOf,
  runNameOf,
  runStanding,
  withRunCounted,
} from '@domain/share/standingRuns';
import { firestore } from '../core/admin';
import { defineJob } from '../core/job';
import { logFailure } from '../core/logFailure';
import { RUNTIME } from '../core/runtime';
import { transact, type Tx } from '../core/transact';
import { putLine } from '../line/lineStore';
import { once } from '../once/once';
import { commitChange, copyDocOf } from './commitChange';

const putPair = (tx: Tx, pair: Pair) =>
  Object.values(pair).forEach(line => putLine(tx, line));

async function run(tx: Tx, due: StandingGift, nowMs: number) {
  const [giver, receiver] = await tx.read(
    lines().doc(due.line),
    lines().doc(due.to),
  );
  const pair = pairAt({ giver: giver!, receiver: receiver! }, nowMs);
  const gift = standingFrom(pair.giver).find(({ id }) => id === due.id);
  if (!gift) {
    // It ended between the two reads. The commit will lose, and start over.
    return;
  }
  const id = createHash('sha256')
    .update(runNameOf(pair, gift))
    .digest('hex')
    .slice(0, 32)
    .toUpperCase();
  const call = once(id, 'transfer', ['standing'], {
    caller: pair.giver.owner,
    nowMs,
  });
  const [earlier] = await tx.read(call.doc);
  if (earlier) {
    // As for a gift that was ended and set again under its id.
    putPair(tx, withStandingGift(pair, withRunCounted(pair, gift)));
    return;
  }
  const result = runStanding(pair, gift, id, tx.settings.sharing);
  if (result.ok) {
    call.record(tx, copyDocOf(commitChange(tx, result.change).giver));
  } else {
    putPair(tx, result.pair);
  }
}

/** Runs the standing gifts that a line sets off, each in a commit of its own. */
export async function runGiftsOf(number: string, nowMs: number) {
  const ranOne = await transact(async tx => {
    const [stored] = await tx.read(lines().doc(number));
    // Writing the line also moves its next run on.
    const due = dueGiftOf(putLine(tx, lineAt(stored!, nowMs)));
    if (due) {
      await run(tx, due, nowMs);
    }
    return Boolean(due);
  });
  if (ranOne) {
    await runGiftsOf(number, nowMs);
  }
}

export const runStandingGifts = defineJob({
  among: () => firestore().collection(giftRuns().path),
  dueFrom: 'dueAtMs',
  visit: ({ id }, nowMs) => runGiftsOf(id, nowMs),
});

/** A line that has just run low does not wait for the schedule, which catches what this misses. */
export const standingGiftDue = onDocumentWritten(
  { ...RUNTIME, document: giftRuns().doc('{number}').path },
  async ({ data, params }) => {
    if (data?.after.get('dueAtMs') <= Date.now()) {
      await runGiftsOf(params.number!, Date.now()).catch(error =>
        logFailure('standingGiftDue', error),
      );
    }
  },
);
