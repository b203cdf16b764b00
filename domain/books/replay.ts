import { sumOf } from '../sum';
import { BYTES_PER_MB } from '../units';
import {
  periodAt,
  spendingOrder,
  unsharedMB,
  type Grant,
  type Ledger,
  type Period,
  type Report,
} from './ledger';

const owedIn = ({ incurredMB, settledMB }: Period) => incurredMB - settledMB;

/** Takes up to `wantedMB` from a grant, and gives what it took. */
function draw(grant: Grant, wantedMB: number) {
  const mb = wantedMB && Math.min(wantedMB, unsharedMB(grant));
  grant.mb -= mb;
  return mb;
}

function charge(report: Report, mb: number, grants: Grant[], period: Period) {
  const valid = grants.filter(
    grant => grant.fromMs < report.toMs && grant.expiresAtMs > report.fromMs,
  );
  let shortMB = mb;
  for (const grant of valid) {
    shortMB -= draw(grant, shortMB);
  }
  if (shortMB === 0 || report.kind === 'debit') {
    period.lapsedMB += shortMB;
    return;
  }
  for (const share of valid.flatMap(grant => grant.shares)) {
    if (share.atMs >= report.fromMs) {
      const owedMB = Math.min(shortMB, share.mb - (share.owedMB ?? 0));
      share.owedMB = (share.owedMB ?? 0) + owedMB;
      period.incurredMB += owedMB;
      shortMB -= owedMB;
    }
  }
  period.overageMB += shortMB;
}

/**
 * The ledger with all that happened before `untilMs` folded in. It depends on
 * the facts alone, and not on the order in which they became known.
 */
function replay(ledger: Ledger, untilMs: number): Ledger {
  const grants = ledger.grants.map(grant => ({
    ...grant,
    shares: grant.shares.map(share => ({ ...share })),
  }));
  const periods = ledger.periods.map(period => ({ ...period }));
  const inOrder = [...grants].sort(spendingOrder);
  let { carryBytes } = ledger;

  function chargeReport(report: Report) {
    const mb = Math.floor((carryBytes + report.bytes) / BYTES_PER_MB + 0.5);
    carryBytes += report.bytes - mb * BYTES_PER_MB;
    charge(report, mb, inOrder, periodAt({ periods }, report.fromMs)!);
  }
  function collectOwed(grant: Grant) {
    for (const period of periods) {
      period.settledMB += draw(grant, owedIn(period));
    }
  }
  function endOwing() {
    for (const period of periods) {
      period.overageMB += owedIn(period);
      period.settledMB = period.incurredMB;
    }
  }

  const isDue = ({ fromMs }: Grant | Period) =>
    fromMs >= ledger.settledToMs && fromMs < untilMs;
  const steps = <T>(
    facts: T[],
    timeOf: (fact: T) => number,
    play: (fact: T) => void,
  ) => facts.map(fact => ({ atMs: timeOf(fact), play: () => play(fact) }));
  // The sort is stable, so a renewal's data pays what its eve left owing before the rest becomes overage.
  [
    ...steps(
      ledger.reports.filter(r => r.toMs <= untilMs),
      r => r.toMs,
      chargeReport,
    ),
    ...steps(inOrder.filter(isDue), grant => grant.fromMs, collectOwed),
    ...steps(periods.filter(isDue), period => period.fromMs, endOwing),
  ]
    .sort((a, b) => a.atMs - b.atMs)
    .forEach(step => step.play());

  return {
    ...ledger,
    settledToMs: untilMs,
    carryBytes,
    grants,
    periods,
    reports: ledger.reports.filter(report => report.toMs > untilMs),
  };
}

/** A ledger never changes, and each posting asks again for the one that the last posting made. */
const replayed = new WeakMap<Ledger, Ledger>();

/** What the facts come to at `atMs`. */
export function standingOf(ledger: Ledger, atMs: number) {
  if (!replayed.has(ledger)) {
    replayed.set(ledger, replay(ledger, Infinity));
  }
  const { grants, periods } = replayed.get(ledger)!;
  const left = ledger.grants
    .map((grant, index) => ({ grant, remainingMB: unsharedMB(grants[index]!) }))
    .filter(({ remainingMB }) => remainingMB > 0);
  const held = left
    .filter(({ grant }) => grant.expiresAtMs > atMs)
    .sort((a, b) => spendingOrder(a.grant, b.grant));
  const heldMB = sumOf(held, one => one.remainingMB);
  return {
    /** In spending order. */
    held,
    heldMB,
    expiredMB: sumOf(left, one => one.remainingMB) - heldMB,
    owedMB: sumOf(periods, owedIn),
    periods,
  };
}
export type Standing = ReturnType<typeof standingOf>;

/** Forgets what no report from `horizonMs` (a midnight) on can depend on, so that a ledger does not grow with age. */
export function settledTo(ledger: Ledger, horizonMs: number): Ledger {
  if (horizonMs <= ledger.settledToMs) {
    return ledger;
  }
  const { grants, periods, ...rest } = replay(ledger, horizonMs);
  const repeatsTheLast = (period: Period, index: number) =>
    period.metered === periods[index - 1]?.metered &&
    (periods[index + 1]?.fromMs ?? Infinity) < horizonMs;
  return {
    ...rest,
    periods: periods.filter((period, index) => !repeatsTheLast(period, index)),
    grants: grants.flatMap(grant => {
      const shares = grant.shares.filter(({ atMs }) => atMs >= horizonMs);
      const mb = unsharedMB(grant) + sumOf(shares, share => share.mb);
      return mb > 0 && grant.expiresAtMs > horizonMs
        ? { ...grant, mb, shares }
        : [];
    }),
  };
}
