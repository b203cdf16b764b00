import type { Line } from '@domain/line/product';
import { dayOf, HOUR_MS, MINUTE_MS } from '@domain/time';
import { GB } from '../lines';

function ensure(holds: boolean, rule: string) {
  if (!holds) {
    throw new Error(`broke the rule that ${rule}`);
  }
}

const sum = (list, of) => list.reduce((total, item) => total + of(item), 0);
const heldMB = (line: Line) => sum(line.parts, part => part.remainingMB);
const find = (lines: Line[], number) =>
  lines.find(line => line.number === number);

/** The change in MB of each kind and expiry, leaving out what did not change. */
function difference(before: Line[], after: Line[]) {
  const changes = {};
  for (const [lines, sign] of [
    [before, -1],
    [after, 1],
  ] as const) {
    for (const { kind, expiresAtMs, remainingMB } of lines.flatMap(
      line => line.parts,
    )) {
      const change = (changes[kind + expiresAtMs] ??= {
        kind,
        expiresAtMs,
        mb: 0,
      });
      change.mb += sign * remainingMB;
    }
  }
  return Object.keys(changes)
    .sort()
    .map(key => changes[key])
    .filter(change => change.mb !== 0);
}

/**
 * Keeps its own books of a simulation and checks the lines against them after
 * every step. It spells the rules' numbers out, so as not to share a mistake.
 */
export class Auditor {
  lines: Line[];
  ledger = { grantedMB: 0, usedMB: 0, expiredMB: 0, renewals: 0 };
  transfers = new Map();
  open = new Set<any>();
  counts = new Map<string, number>();
  trialMonths = new Map<string, number>();

  constructor(lines: Line[]) {
    this.lines = lines;
    this.ledger.grantedMB = sum(lines, heldMB);
  }

  count(key: string, by = 1) {
    this.counts.set(key, (this.counts.get(key) ?? 0) + by);
    return this.counts.get(key);
  }

  grantTrialMonth(number: string) {
    const months = this.trialMonths.get(number) ?? 0;
    this.trialMonths.set(number, months + 1);
    this.ledger.grantedMB += months < 3 ? 10 * GB : 0;
  }

  waited(lines: Line[], nowMs: number) {
    for (const { number, parts, cycle, plan } of this.lines) {
      this.ledger.expiredMB += sum(parts, part =>
        part.expiresAtMs <= nowMs ? part.remainingMB : 0,
      );
      if (cycle.renewsOn <= dayOf(nowMs)) {
        this.ledger.renewals++;
        this.ledger.grantedMB += plan.dataMB;
        if (this.trialMonths.has(number)) {
          this.grantTrialMonth(number);
        }
      }
    }
    this.balance(lines, nowMs);
  }

  edited(number: string, step, lines: Line[], nowMs: number) {
    if (step.kind === 'use') {
      this.ledger.usedMB += Math.min(step.mb, heldMB(find(this.lines, number)));
    } else if (step.kind === 'package') {
      this.ledger.grantedMB += step.dataMB;
    } else if (!this.trialMonths.has(number)) {
      this.grantTrialMonth(number);
    }
    this.balance(lines, nowMs);
  }

  called(
    { id, giver, receiver, reply, copies = [] },
    lines: Line[],
    nowMs: number,
  ) {
    const [copy, twin] = copies;
    ensure(
      copy?.status === twin?.status && copy?.amountGB === twin?.amountGB,
      'both copies agree',
    );
    const transfer = this.transfers.get(id) ?? {
      giver,
      receiver,
      madeAtMs: nowMs,
    };
    let movedGB = 0;
    if (copy?.status !== transfer.status) {
      ensure(reply.ok, 'a refusal changes no transfer');
      this.transfers.set(id, transfer);
      movedGB = this.advance(transfer, copy, lines, nowMs);
    }
    for (const line of lines) {
      const share =
        Number(line.number === receiver) - Number(line.number === giver);
      const gainedMB = heldMB(line) - heldMB(find(this.lines, line.number));
      ensure(
        gainedMB === share * movedGB * GB,
        'exactly the amount moves, once',
      );
    }
    this.balance(lines, nowMs);
  }

  /** Checks a transfer's change of status, and gives the GB that it should have moved. */
  advance(transfer, { status, amountGB }, lines: Line[], nowMs: number) {
    const from = { done: null, pending: null, undone: 'done' };
    ensure(
      (transfer.status ?? null) === (status in from ? from[status] : 'pending'),
      'a transfer ends at most once',
    );
    transfer.status = status;

    if (status === 'pending') {
      this.open.add(transfer);
      ensure(
        this.count(`requests ${transfer.receiver} ${dayOf(nowMs)}`) <= 10,
        'a line makes 10 requests a day',
      );
      ensure(
        find(lines, transfer.giver).sharing.settings.takesRequests,
        'a line can take no requests',
      );
    } else if (!(status in from)) {
      ensure(this.open.delete(transfer), 'a request expires after 48 hours');
    }
    if (status === 'done' || status === 'accepted') {
      this.checkGiving(transfer, amountGB, lines, nowMs);
      return amountGB;
    }
    if (status === 'undone') {
      const returned = difference(
        [find(lines, transfer.giver)],
        [find(this.lines, transfer.giver)],
      );
      ensure(
        JSON.stringify(returned) === transfer.taken,
        'undone data returns as it was',
      );
      ensure(nowMs < transfer.madeAtMs + 5 * MINUTE_MS, 'undo lasts 5 minutes');
      this.count(transfer.cycle, -amountGB);
      return -amountGB;
    }
    return 0;
  }

  checkGiving(transfer, gb: number, lines: Line[], nowMs: number) {
    const giver = find(lines, transfer.giver);
    const { reserveGB, cycleCapGB } = giver.sharing.settings;
    transfer.taken = JSON.stringify(
      difference([find(this.lines, giver.number)], [giver]),
    );
    transfer.cycle = `shared ${giver.number} ${giver.cycle.startsOn}`;
    ensure(
      this.count(`sends ${giver.number} ${dayOf(nowMs)}`) <= 10,
      'a line gives 10 times a day',
    );
    ensure(
      this.count(transfer.cycle, gb) <= (cycleCapGB ?? Infinity),
      "the owner's cap holds",
    );
    ensure(heldMB(giver) >= (reserveGB ?? 0) * GB, "the owner's reserve holds");

    // Across all lines, data that was already a gift must stay at its expiry.
    // Only a line's own data may leave one, to become a gift.
    for (const { kind, expiresAtMs, mb } of difference(this.lines, lines)) {
      ensure((kind === 'gift') === mb > 0, 'no MB is extended twice');
      ensure(
        mb < 0 || expiresAtMs >= nowMs + 48 * HOUR_MS,
        'a first gift lasts 48 hours',
      );
    }
  }

  balance(lines: Line[], nowMs: number) {
    this.lines = lines;
    const { grantedMB, usedMB, expiredMB } = this.ledger;
    ensure(
      sum(lines, heldMB) + usedMB + expiredMB === grantedMB,
      'every MB is held, used or expired',
    );
    for (const request of this.open) {
      if (nowMs >= request.madeAtMs + 48 * HOUR_MS) {
        this.open.delete(request);
      }
    }
    ensure(
      sum(lines, line => line.sharing.openRequests.length) ===
        2 * this.open.size,
      'both lines list exactly the open requests',
    );
    for (const { parts, cycle, sharing } of lines) {
      const asked = sharing.openRequests
        .filter(r => r.role === 'receiver')
        .map(r => r.otherNumber);
      ensure(asked.length <= 5, 'a line has 5 open requests');
      ensure(
        asked.every((number, index) => asked.indexOf(number) === index),
        'one request is open to a number',
      );
      ensure(
        parts.every(part => part.remainingMB > 0) &&
          cycle.sentMB >= 0 &&
          cycle.receivedMB >= 0,
        'nothing is negative',
      );
    }
  }
}
