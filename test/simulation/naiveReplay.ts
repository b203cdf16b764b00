export const MB = 1024 * 1024;

export const sum = (list, of) => list.reduce((all, one) => all + of(one), 0);

/** Soonest expiry first. On a tie: own data, gifts, and last what a sender may undo. */
const tie = part => (part.gift ? (part.undoUntilMs ?? 1) : 0);
const soonestFirst = (a, b) => a.untilMs - b.untilMs || tie(a) - tie(b);

/**
 * Plays everything that one holder's line ever did, from the start, as
 * docs/books.md tells it. It shares no code with the books, and forgets nothing.
 */
export function naiveReplay({ parts, reports, cycleStarts }) {
  const pots = [...parts].sort(soonestFirst).map(part => ({
    part,
    leftMB: part.mb - sum(part.shares, share => share.mb),
  }));
  const claimedMB = new Map();
  const overageMB = cycleStarts.map(() => 0);
  let cycle = -1;
  let owedMB = 0;
  let bytesSoFar = 0;

  function takeFrom(pot, wantedMB) {
    const mb = wantedMB < pot.leftMB ? wantedMB : pot.leftMB;
    pot.leftMB -= mb;
    return mb;
  }

  function charge({ fromMs, toMs, bytes, isDebit }) {
    const chargedMB = Math.round(bytesSoFar / MB);
    bytesSoFar += bytes;
    let mb = Math.round(bytesSoFar / MB) - chargedMB;
    const valid = pots.filter(
      ({ part }) => part.fromMs < toMs && fromMs < part.untilMs,
    );
    valid.forEach(pot => (mb -= takeFrom(pot, mb)));
    if (isDebit || mb === 0) {
      return;
    }
    for (const share of valid.flatMap(pot => pot.part.shares)) {
      if (share.atMs >= fromMs) {
        const before = claimedMB.get(share) ?? 0;
        const claimMB = Math.min(mb, share.mb - before);
        claimedMB.set(share, before + claimMB);
        owedMB += claimMB;
        mb -= claimMB;
      }
    }
    overageMB[cycle] += mb;
  }

  function startCycle() {
    if (owedMB > 0) {
      overageMB[cycle] += owedMB;
      owedMB = 0;
    }
    cycle++;
  }

  [
    ...reports.map(report => ({
      when: [report.toMs, 0, report.fromMs, report.isDebit ? 1 : 0],
      play: () => charge(report),
    })),
    ...pots.map(pot => ({
      when: [pot.part.fromMs, 1, 0, 0],
      play: () => (owedMB -= takeFrom(pot, owedMB)),
    })),
    ...cycleStarts.map(atMs => ({ when: [atMs, 2, 0, 0], play: startCycle })),
  ]
    .sort(
      ({ when: a }, { when: b }) =>
        a[0] - b[0] || a[1] - b[1] || a[2] - b[2] || a[3] - b[3],
    )
    .forEach(event => event.play());

  return { pots, owedMB, overageMB };
}
