import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { GB } from '../lines';
import type { Auditor } from './Auditor';
import { midnight } from './calendar';
import { ensure } from './ensure';
import { sum } from './naiveReplay';

/**
 * Checks that each step of a transfer was allowed, and moves its data in the
 * auditor's books. It spells the rules' numbers out, so as not to share a mistake.
 */
export class Referee {
  transfers = new Map();
  counts = new Map<string, number>();
  auditor: Auditor;

  constructor(auditor: Auditor) {
    this.auditor = auditor;
  }

  count(key: unknown[], by = 1) {
    const total = (this.counts.get(key.join()) ?? 0) + by;
    this.counts.set(key.join(), total);
    return total;
  }

  /** Takes the giver's copy as the books now have it. One that has not changed moves nothing. */
  see(copy, nowMs: number) {
    const { id, status, returned } = copy;
    const known = this.transfers.get(id) ?? {
      giver: this.auditor.holder(copy.line),
      receiver: this.auditor.holder(copy.otherNumber),
      madeAtMs: nowMs,
    };
    this.transfers.set(id, known);
    if (status !== known.status) {
      const before = { done: undefined, pending: undefined, undone: 'done' };
      ensure(
        known.status === (status in before ? before[status] : 'pending'),
        'a transfer ends at most once',
      );
      known.status = status;
      this[status]?.(known, copy, nowMs);
    }
    if (returned && !known.isReturned) {
      known.isReturned = true;
      this.giveBack(known, copy, nowMs);
    }
  }

  pending({ giver, receiver }, _, nowMs: number) {
    ensure(giver.limits.takesRequests, 'a line can take no requests');
    ensure(
      this.count(['requests', receiver.name, midnight(nowMs)]) <= 10,
      'a line makes 10 requests a day',
    );
  }

  accepted(known, copy, nowMs: number) {
    ensure(
      nowMs < known.madeAtMs + 48 * HOUR_MS,
      'a request expires after 48 hours',
    );
    this.done(known, copy, nowMs);
  }

  done(known, { id, kind, amountGB, standing }, nowMs: number) {
    const { giver, receiver } = known;
    const { reserveGB, cycleCapGB, sendsTo } = giver.limits;
    const isFamily = giver.terms.uid === receiver.terms.uid;
    if (standing) {
      this.checkRun(known, standing, nowMs);
    }
    const pieces = giver.share(id, amountGB * GB, nowMs);
    receiver.receive(id, pieces, nowMs, kind === 'send');
    known.cycle = ['shared', giver.name, giver.cycle.fromMs];
    const keptMB = giver.standing(nowMs).heldMB;

    ensure(
      Math.min(giver.endMs, receiver.endMs) === Infinity,
      'a handover ends what was open',
    );
    ensure(
      sum(pieces, piece => piece.mb) === amountGB * GB,
      'a line gives only what it holds',
    );
    ensure(
      this.count(['sends', giver.name, midnight(nowMs)]) <= 10,
      'a line gives 10 times a day',
    );
    ensure(
      this.count(known.cycle, amountGB) <= (cycleCapGB ?? Infinity),
      "the holder's cap holds",
    );
    ensure(keptMB >= (reserveGB ?? 0) * GB, "the holder's reserve holds");
    ensure(
      sendsTo === 'anyone' || (sendsTo === 'account' && isFamily),
      'sendsTo holds',
    );
    ensure(
      standing !== 'when_low' || keptMB >= 500,
      'a top-up never leaves its sender low',
    );
  }

  checkRun({ giver, receiver }, when: string, nowMs: number) {
    const gift = giver.standingGifts.get(`${when} ${receiver.name}`);
    const timer = when === 'each_cycle' ? giver : receiver;
    const runs = this.count([
      when,
      giver.name,
      receiver.name,
      timer.cycle.fromMs,
    ]);
    ensure(gift, 'a standing gift ends when either number changes hands');
    ensure(
      runs <= (when === 'each_cycle' ? 1 : gift.timesACycle),
      'a standing gift runs so often a cycle',
    );
    ensure(
      when === 'each_cycle'
        ? gift.setAtMs < giver.cycle.fromMs
        : receiver.standing(nowMs).heldMB < 500,
      'a standing gift waits for its moment',
    );
  }

  undone(
    { giver, receiver, madeAtMs, cycle },
    { id, amountGB },
    nowMs: number,
  ) {
    const pieces = receiver.share(id, amountGB * GB, nowMs, id);
    giver.takeBack(id);
    this.count(cycle, -amountGB);
    ensure(
      sum(pieces, piece => piece.mb) === amountGB * GB,
      'only a whole gift is undone',
    );
    ensure(nowMs < madeAtMs + 5 * MINUTE_MS, 'undo lasts 5 minutes');
  }

  giveBack({ giver, receiver }, { id, returned }, nowMs: number) {
    const pieces = receiver.share(id, Infinity, nowMs, id);
    giver.receive(id, pieces, nowMs, false);
    ensure(
      sum(pieces, piece => piece.mb) === returned.dataMB,
      'all that is left of a gift goes back',
    );
    ensure(
      giver.endMs === Infinity,
      "a gift never goes back to a number's next holder",
    );
  }
}
