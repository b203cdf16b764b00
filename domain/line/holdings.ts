import type { Cause } from '../books/entry';
import { withGrants, type Grant, type Ledger } from '../books/ledger';
import { standingOf } from '../books/replay';
import { sumOf } from '../sum';
import { datedData, partsOf, take, type Part } from './allowance';
import { post, presentLedger } from './post';
import type { Booked } from './product';

export const asGrants = (
  parts: readonly Part[],
  terms: Pick<Grant, 'fromMs' | 'undoUntilMs'>,
) =>
  parts.map(({ remainingMB, ...part }) => ({
    ...part,
    mb: remainingMB,
    ...terms,
  }));

export const editingGrants =
  (edit: (grant: Grant) => Grant) => (ledger: Ledger) => ({
    ...ledger,
    grants: ledger.grants.map(edit),
  });

/** The line with more data, valid from now unless `terms` say otherwise. What it owes comes out first. */
export const addData = <L extends Booked>(
  line: L,
  cause: Cause,
  parts: readonly Part[],
  terms?: Partial<Pick<Grant, 'fromMs' | 'undoUntilMs'>>,
) =>
  post(
    line,
    { ...cause, parts: datedData(parts.filter(part => part.remainingMB > 0)) },
    {
      edit: ledger =>
        withGrants(ledger, asGrants(parts, { fromMs: line.asOfMs, ...terms })),
    },
  );

/**
 * Takes up to `mb` for another line, soonest expiry first, and gives the parts
 * as they were.
 */
export function shareData<L extends Booked>(
  line: L,
  cause: Cause & { ref: string },
  mb: number,
  mayGo: (grant: Pick<Grant, 'kind' | 'ref'>) => boolean,
) {
  const { held } = standingOf(presentLedger(line), line.asOfMs);
  const { taken } = take(
    held.filter(({ grant }) => mayGo(grant)),
    mb,
  );
  const takenMB = new Map(taken.map(one => [one.grant, one.remainingMB]));
  const share = { ref: cause.ref, atMs: line.asOfMs };
  const edit = editingGrants(grant => {
    const fromGrantMB = takenMB.get(grant);
    return fromGrantMB
      ? { ...grant, shares: [...grant.shares, { ...share, mb: fromGrantMB }] }
      : grant;
  });
  const parts = partsOf(taken);
  return {
    line: post(line, { ...cause, parts: datedData(parts) }, { edit }),
    taken: parts,
  };
}

/** What the line shared under a transfer's id, as it was. */
export const sharedUnder = (line: Booked, ref: string) =>
  partsOf(
    presentLedger(line)
      .grants.map(grant => ({
        grant,
        remainingMB: sumOf(grant.shares, one => (one.ref === ref ? one.mb : 0)),
      }))
      .filter(({ remainingMB }) => remainingMB > 0),
  );

/** Puts back what was shared under `cause.ref`, as if it had never left. */
export const unshareData = <L extends Booked>(
  line: L,
  cause: Cause & { ref: string },
) =>
  post(
    line,
    { ...cause, parts: datedData(sharedUnder(line, cause.ref)) },
    {
      edit: editingGrants(grant => ({
        ...grant,
        shares: grant.shares.filter(share => share.ref !== cause.ref),
      })),
    },
  );

export const withTopUp = <L extends Booked>(
  line: L,
  paymentId: string,
  amountCents: number,
) => post(line, { kind: 'topup', ref: paymentId, balanceCents: amountCents });
