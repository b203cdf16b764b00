import type { Payment } from '../billing/payment';
import { totalMB } from '../line/allowance';
import { writtenTotalsOf } from '../line/post';
import type { Line, Product } from '../line/product';
import type { Activation } from '../plan/collections';
import { dataMoved } from '../share/story';
import type { Transfer } from '../share/transfer';
import { MB_PER_GB } from '../units';
import type { Entry } from './entry';

/** An entry that something else must account for, in words that are the same from either side. */
const claimOf = ({
  kind,
  ref,
  dataMB,
  balanceCents,
}: Pick<Entry, 'kind' | 'ref' | 'dataMB' | 'balanceCents'>) =>
  `${kind} ${ref} of ${dataMB} MB and ${balanceCents} centavos`;

const needsCause = ({ kind, ref }: Entry) =>
  ref !== null && /^(gift_.*|topup|package|trial|renewal)$/.test(kind);

type Step = Parameters<typeof claimOf>[0] & { atMs: number };

function stepsOfTransfer(transfer: Transfer): Step[] {
  const { id: ref, role, kind, status, changedAtMs, returned } = transfer;
  const [out, back, sign] =
    role === 'giver'
      ? (['gift_sent', 'gift_received', -1] as const)
      : (['gift_received', 'gift_sent', 1] as const);
  const step = (of: Step['kind'], dataMB: number, atMs = changedAtMs) => ({
    kind: of,
    ref,
    dataMB,
    balanceCents: 0,
    atMs,
  });
  const mb = sign * transfer.amountGB * MB_PER_GB;
  const movedAtMs =
    kind === 'send' ? transfer.createdAtMs : returned?.givenAtMs;
  return [
    ...(dataMoved(transfer) || status === 'undone'
      ? [step(out, mb, movedAtMs)]
      : []),
    ...(status === 'undone' ? [step('gift_undone', -mb)] : []),
    ...(returned ? [step(back, -sign * returned.dataMB)] : []),
  ];
}

function stepsOfPayment({
  id: ref,
  status,
  target,
  amountCents,
  changedAtMs: atMs,
}: Payment): Step[] {
  if (
    status !== 'succeeded' ||
    !('pack' in target || target.kind === 'topup')
  ) {
    return [];
  }
  return target.kind === 'topup'
    ? [{ kind: 'topup', ref, dataMB: 0, balanceCents: amountCents, atMs }]
    : [
        {
          kind: 'package',
          ref,
          dataMB: target.pack.dataMB,
          balanceCents: 0,
          atMs,
        },
      ];
}

function stepsOfActivation(activation: Activation): Step[] {
  const { kind, id: ref, dataMB, priceCents, createdAtMs: atMs } = activation;
  return 'paidWith' in activation && activation.paidWith === 'payment'
    ? []
    : [{ kind, ref, dataMB, balanceCents: 0 - priceCents, atMs }];
}

/** Checks one line. Give it the journal in order, and then whatever moved its data or money. */
export class LineAudit {
  private readonly found: string[] = [];
  private readonly unexplained = new Set<string>();
  private readonly sums = { seq: 0, dataMB: 0, balanceCents: 0 };
  private readonly expected;
  /** What format 1 did before this has no entries. */
  private openedAtMs = Infinity;

  constructor(private readonly line: Line) {
    // A format 1 line has yet to write even its opening.
    this.expected = writtenTotalsOf(line);
  }

  addEntry(entry: Entry) {
    const { sums } = this;
    // It was written after the line was read.
    if (
      entry.seq > this.expected.seq &&
      entry.recordedAtMs >= this.line.asOfMs
    ) {
      return;
    }
    if (entry.seq !== sums.seq + 1) {
      this.found.push(
        `its journal goes from entry ${sums.seq} to ${entry.seq}`,
      );
    }
    sums.seq = entry.seq;
    sums.dataMB += entry.dataMB;
    sums.balanceCents += entry.balanceCents;
    this.openedAtMs = Math.min(this.openedAtMs, entry.recordedAtMs);
    if (needsCause(entry)) {
      this.unexplained.add(claimOf(entry));
    }
  }

  private explain(steps: Step[]) {
    for (const step of steps) {
      if (
        !this.unexplained.delete(claimOf(step)) &&
        step.atMs >= this.openedAtMs
      ) {
        this.found.push(`its journal lacks ${claimOf(step)}`);
      }
    }
  }

  addTransfer = (transfer: Transfer) => this.explain(stepsOfTransfer(transfer));
  addPayment = (payment: Payment) => this.explain(stepsOfPayment(payment));
  addActivation = (activation: Activation) =>
    this.explain(stepsOfActivation(activation));

  /** @param copy The holder's. */
  differences(copy: Product | undefined) {
    const { line, sums, expected } = this;
    const heldMB = totalMB(line.parts);
    const copyAgrees =
      line.status === 'cancelled'
        ? !copy
        : copy &&
          totalMB(copy.parts) === heldMB &&
          copy.balanceCents === line.balanceCents;
    return [
      ...this.found,
      sums.seq !== expected.seq &&
        `its journal ends at entry ${sums.seq}, not ${expected.seq}`,
      sums.dataMB !== expected.dataMB &&
        `it holds ${heldMB} MB, and its journal adds up to ${sums.dataMB}`,
      sums.balanceCents !== expected.balanceCents &&
        `its balance is ${line.balanceCents} centavos, and its journal adds up to ${sums.balanceCents}`,
      !copyAgrees && "its holder's copy shows other data or another balance",
      ...[...this.unexplained].map(claim => `nothing accounts for ${claim}`),
    ].filter(difference => difference !== false);
  }
}

const FACTS = ['kind', 'status', 'amountGB', 'changedAtMs'] as const;

/** What is wrong with the holders' copies of one transfer, or null. */
export function halvesDiffer([a, b, ...more]: Transfer[]) {
  if (!a || !b || more.length > 0 || a.role === b.role) {
    return 'does not have one copy for each side';
  }
  // Each copy of a request has its expiry written down on its own turn.
  const [one, other] = [a, b].map(copy =>
    copy.status === 'expired'
      ? { ...copy, status: 'pending', changedAtMs: copy.createdAtMs }
      : copy,
  );
  const agree =
    FACTS.every(fact => one![fact] === other![fact]) &&
    a.line === b.otherNumber &&
    b.line === a.otherNumber &&
    a.returned?.dataMB === b.returned?.dataMB;
  return agree ? null : 'differs between its two sides';
}
