import { dayOf, type Day } from '../time';
import type { Ledger, Report } from './ledger';

/** Live sessions report every few minutes, and a line's document must stay small. */
const MOST_UNJOINED_REPORTS = 120;

/** Joins neighbours that no fact falls between, which a replay charges alike. */
function joined(reports: Report[], { grants, periods }: Ledger) {
  const facts = [
    ...periods.map(period => period.fromMs),
    ...grants.flatMap(grant => [
      grant.fromMs,
      grant.expiresAtMs,
      ...grant.shares.map(share => share.atMs + 1),
    ]),
  ];
  const factsUpTo = (atMs: number) => facts.filter(ms => ms <= atMs).length;
  const runs: Report[] = [];
  let lastKey = '';
  for (const report of reports) {
    const { kind, fromMs, toMs } = report;
    const key = [
      kind,
      dayOf(fromMs),
      factsUpTo(fromMs),
      factsUpTo(toMs - 1),
    ].join();
    const run = key === lastKey ? runs.pop() : undefined;
    runs.push(
      run
        ? {
            ...report,
            fromMs: Math.min(fromMs, run.fromMs),
            bytes: report.bytes + run.bytes,
          }
        : report,
    );
    lastKey = key;
  }
  return runs;
}

export function withReport(ledger: Ledger, report: Report): Ledger {
  const reports = [...ledger.reports, report].sort(
    (a, b) =>
      a.toMs - b.toMs ||
      a.fromMs - b.fromMs ||
      Number(a.kind === 'debit') - Number(b.kind === 'debit'),
  );
  const isCrowded =
    reports.length > MOST_UNJOINED_REPORTS + 2 * ledger.grants.length;
  return { ...ledger, reports: isCrowded ? joined(reports, ledger) : reports };
}

/** Takes back some of a day's usage, the latest first. */
export function withLessUsed(ledger: Ledger, day: Day, bytes: number): Ledger {
  let leftBytes = bytes;
  const lowered = [...ledger.reports].reverse().map(report => {
    const holdsDay = report.kind
      ? report.kind === 'opening'
      : dayOf(report.fromMs) === day;
    const backBytes = holdsDay ? Math.min(leftBytes, report.bytes) : 0;
    leftBytes -= backBytes;
    return { ...report, bytes: report.bytes - backBytes };
  });
  return { ...ledger, reports: lowered.filter(r => r.bytes > 0).reverse() };
}
