import { getsBills } from '@domain/billing/billBook';
import { billOwners } from '@domain/billing/collections';
import type { BillRecord } from '@domain/imports/billRecord';
import {
  decideImportedBill,
  type BillOutcome,
} from '@domain/imports/importedBill';
import { refused, unknownNumber, type Verdict } from '@domain/imports/verdict';
import { handedOverOn } from '@domain/line/closeLine';
import { lines } from '@domain/line/collections';
import { billStrandedTopUps } from '../billing/billTopUps';
import { openBillBook, readBillBooks } from '../billing/openBillBook';
import { undoPayment } from '../billing/undoPayment';
import type { Tx } from '../core/transact';
import type { Import } from './Import';
import { inBatches } from './inBatches';

const WRITES_PER_BILL = 4;

// The id's owner is read in the commit that takes it, so that two imports cannot both find it free.
const docsOf = ({ id, number }: BillRecord) =>
  [lines().doc(number), billOwners().doc(id)] as const;

/** Whose bill it is: a bill stays with its customer when the number moves on. */
async function findCustomer(tx: Tx, record: BillRecord) {
  const { number, periodEnd } = record;
  const [line, known] = await tx.read(...docsOf(record));
  if (!line) {
    return unknownNumber(number);
  }
  if (known && known.number !== number) {
    return refused('id_taken', 'id', `is already a bill of ${known.number}`);
  }
  const handoverDay = handedOverOn(line);
  if (!known && handoverDay && periodEnd < handoverDay) {
    const cause = `is before ${handoverDay}, when the number went to its present holder`;
    return refused('before_handover', 'periodEnd', cause);
  }
  return { line, uid: (known ?? line.owner).uid, number, wanted: [record] };
}

async function applyBill(tx: Tx, record: BillRecord, nowMs: number) {
  const found = await findCustomer(tx, record);
  if ('reason' in found) {
    return found;
  }
  const { line, uid, number } = found;
  const opened = await openBillBook(tx, found);
  const { verdict, book, undone } = decideImportedBill(
    opened.book,
    record,
    line.type,
  );
  if (book) {
    opened.save(book);
    if (undone) {
      const how = record.status === 'void' ? 'void' : 'reversed';
      await undoPayment(tx, { uid, bill: undone, how }, nowMs);
    }
    if (line.owner.uid !== uid || !getsBills(line)) {
      const productType = opened.book.bills[0]?.productType ?? line.type;
      await billStrandedTopUps(tx, { uid, number, productType }, nowMs);
    }
  }
  return verdict;
}

/** One product's records. Voids go first, so that a reissue may come before the row that frees its period. */
async function applyInTurn(tx: Tx, records: BillRecord[], nowMs: number) {
  const verdicts: Verdict<BillOutcome>[] = [];
  const rank = ({ status }: BillRecord) => (status === 'void' ? 0 : 1);
  const turns = [...records.entries()].sort(
    ([, a], [, b]) => rank(a) - rank(b),
  );
  for (const [at, record] of turns) {
    verdicts[at] = await applyBill(tx, record, nowMs);
  }
  return verdicts;
}

/** Three round trips for the batch, after which `tx` answers each record's reads. */
async function readAhead(tx: Tx, records: BillRecord[]) {
  await tx.read(...records.flatMap(docsOf));
  const found = await Promise.all(records.map(one => findCustomer(tx, one)));
  await readBillBooks(
    tx,
    found.flatMap(one => ('reason' in one ? [] : one)),
  );
}

export const applyBills: Import<BillRecord, BillOutcome> = (records, run) =>
  inBatches(records, run, {
    keyOf: ({ number }) => number,
    writesOf: group => group.length * WRITES_PER_BILL,
    async work(tx, groups) {
      await readAhead(tx, groups.flat());
      const verdicts = [];
      // A customer's products share their waiting top-ups, so they take turns.
      for (const group of groups) {
        verdicts.push(await applyInTurn(tx, group, run.nowMs));
      }
      return verdicts;
    },
  });
