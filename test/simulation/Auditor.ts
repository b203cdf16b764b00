import { ensureSame } from './ensure';
import { Meter } from './Meter';
import { sum } from './naiveReplay';
import { Tenure } from './Tenure';

function byExpiry(pieces: [untilMs: number, mb: number][]) {
  const totals = {};
  pieces.forEach(
    ([untilMs, mb]) => (totals[untilMs] = (totals[untilMs] ?? 0) + mb),
  );
  return Object.entries(totals).sort();
}

/** Keeps its own naive books, and holds the real ones against them. */
export class Auditor {
  meters = new Map<string, Meter>();
  renewals = 0;

  /** The number's present holder. */
  holder = (number: string) => this.meters.get(number)!.tenures.at(-1)!;

  open(terms, nowMs: number) {
    const meter = this.meters.get(terms.number) ?? new Meter();
    meter.tenures.at(-1)?.close(nowMs);
    meter.tenures.push(new Tenure(terms, nowMs, meter.tenures.length > 0));
    this.meters.set(terms.number, meter);
  }

  passTo(nowMs: number) {
    this.renewals += sum([...this.meters.keys()], number =>
      this.holder(number).renewUpTo(nowMs),
    );
  }

  /** @param real The line as of now, all of its journal, and what each holder has been billed and still owes. */
  check({ line, journal, debtCents }, nowMs: number) {
    const { number } = line;
    const holder = this.holder(number);
    const { held, heldMB, owedMB, overageMB } = holder.standing(nowMs);
    ensureSame(
      byExpiry(line.parts.map(part => [part.expiresAtMs, part.remainingMB])),
      byExpiry(held.map(pot => [pot.part.untilMs, pot.leftMB])),
      `the data of ${number}`,
    );
    ensureSame(
      [line.owedMB, line.cycle.overageMB, line.balanceCents],
      [owedMB, overageMB.at(-1), holder.balanceCents],
      `the owed data, overage and balance of ${number}`,
    );
    ensureSame(
      [
        journal.at(-1).seq,
        sum(journal, one => one.dataMB),
        sum(journal, one => one.balanceCents),
      ],
      [journal.length, heldMB, holder.balanceCents],
      `the length and sums of the journal of ${number}`,
    );
    for (const tenure of this.meters.get(number)!.tenures) {
      const { uid } = tenure.terms;
      const { overageMB: byCycle } =
        tenure === holder ? { overageMB } : tenure.standing(nowMs);
      ensureSame(
        sum(journal, one =>
          one.kind === 'overage' && one.uid === uid ? one.dataMB : 0,
        ),
        sum(byCycle, mb => mb),
        `all the overage of a holder of ${number}`,
      );
      const theirs = [...this.meters.values()]
        .flatMap(meter => meter.tenures)
        .filter(one => one.terms.uid === uid);
      ensureSame(
        debtCents[uid] ?? 0,
        sum(theirs, one => one.debtCents()),
        `the debt of a holder of ${number}`,
      );
    }
  }
}
