import { memberOf } from '@domain/account/access';
import { lateUsage } from '@domain/books/collections';
import { usageSince } from '@domain/family/memberCopies';
import { usageMonths, type UsageMonth } from '@domain/line/collections';
import type { Line } from '@domain/line/product';
import {
  lineForReports,
  spanOf,
  withUsage,
  type UsageReport,
} from '@domain/line/usage';
import {
  monthDocOf,
  stretchesOf,
  type UsageBook,
} from '@domain/line/usageBook';
import { dayOf } from '@domain/time';
import type { Tx } from '../core/transact';
import { putLine } from './lineStore';

export interface LineReports {
  /** As `tx` read it. */
  line: Line;
  reports: UsageReport[];
}

const monthDocsOf = ({ line, reports }: LineReports) =>
  reports.flatMap(report =>
    stretchesOf(line, spanOf(line, report)).map(one => monthDocOf(line, one)),
  );

function putMembersMonth(tx: Tx, line: Line, path: string, month: UsageMonth) {
  const member = memberOf(line);
  const id = `${month.number}_${month.month}`;
  // Late usage can be an earlier holder's.
  if (member && path === usageMonths(line.owner.uid).doc(id).path) {
    const copy = usageSince(member.sinceMs, month);
    tx.put(usageMonths(member.uid).doc(id), copy);
  }
}

function record(
  tx: Tx,
  { line, reports }: LineReports,
  docs: ReturnType<typeof monthDocsOf>,
) {
  const months = Object.fromEntries(docs.map(doc => [doc.path, tx.known(doc)]));
  let book: UsageBook = { line, months, late: [] };
  const outcomes = reports.map(report => {
    const recorded = withUsage(book, report);
    book = recorded.book;
    return recorded.outcome;
  });
  if (book.months === months) {
    return outcomes;
  }

  const { number, asOfMs } = putLine(tx, book.line);
  for (const doc of docs) {
    const month = book.months[doc.path];
    if (month && month !== months[doc.path]) {
      tx.put(doc, month);
      putMembersMonth(tx, line, doc.path, month);
    }
  }
  book.late.forEach((late, index) => {
    const id = `${number}_${asOfMs}_${index}`;
    tx.put(lateUsage().doc(id), {
      ...late,
      id,
      number,
      recordedAtMs: asOfMs,
      recordedOn: dayOf(asOfMs),
    });
  });
  return outcomes;
}

/** Records each line's reports in order, with one read for them all, and gives their outcomes. A line is listed once. */
export async function recordUsage(tx: Tx, batch: LineReports[], nowMs: number) {
  const opened = batch.map(one => ({
    ...one,
    line: lineForReports(one.line, nowMs),
  }));
  const docs = opened.map(monthDocsOf);
  await tx.read(...new Map(docs.flat().map(doc => [doc.path, doc])).values());
  return opened.map((one, index) => record(tx, one, docs[index]!));
}
