import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import { GB } from '../lines';
import { cycleAround, midnight } from './calendar';
import { MB, naiveReplay, sum } from './naiveReplay';

/** The auditor's model of one holder's time with one number: every fact, and its money. */
export class Tenure {
  parts = [];
  reports = [];
  cycleStarts = [];
  /** By day, charged or not. */
  usedBytes = new Map<number, number>();
  endMs = Infinity;
  isUnpaid = false;
  limits = {
    reserveGB: null,
    cycleCapGB: null,
    sendsTo: 'anyone',
    takesRequests: true,
  };
  standingGifts = new Map();
  name: string;
  trialMonthsLeft = null;
  /** What its cycles cost, by the first day of each bill. */
  services = new Map<number, { cents: number; state: string }>();
  unpaidTopUpsCents = 0;
  balanceCents: number;
  cycle: { fromMs: number; toMs: number };
  billedToMs: number;
  fromMs: number;
  terms;

  constructor(terms, nowMs: number, isHandover: boolean) {
    this.terms = terms;
    this.name = `${terms.number} ${terms.uid}`;
    this.fromMs = isHandover ? nowMs : 0;
    this.balanceCents = terms.balanceCents;
    this.cycle = cycleAround(nowMs, terms.anchorDay);
    this.billedToMs = isHandover ? midnight(nowMs) + DAY_MS : this.cycle.fromMs;
    const startMs = Math.max(this.cycle.fromMs, this.fromMs);
    this.cycleStarts.push(startMs);
    this.add(terms.gb * GB, startMs, this.cycle.toMs);
  }

  add(mb: number, fromMs: number, untilMs: number, gift = {}) {
    this.parts.push({ mb, fromMs, untilMs, shares: [], ...gift });
  }

  standing(nowMs: number) {
    const { pots, ...rest } = naiveReplay(this);
    const held = pots.filter(pot => pot.leftMB > 0 && pot.part.untilMs > nowMs);
    return { ...rest, held, heldMB: sum(held, pot => pot.leftMB) };
  }

  /** The share of a cycle's amount that falls on these days. */
  forDays(amount: number, fromMs: number, toMs = this.cycle.toMs) {
    const { cycle } = this;
    return Math.round((amount * (toMs - fromMs)) / (cycle.toMs - cycle.fromMs));
  }

  billTo(toMs: number) {
    if (!this.terms.isPrepaid && this.billedToMs < toMs) {
      const cents = this.forDays(this.terms.priceCents, this.billedToMs, toMs);
      this.services.set(this.billedToMs, { cents, state: 'owed' });
      this.billedToMs = toMs;
    }
  }

  /** False if a prepaid balance is short. */
  startPlan(atMs: number) {
    const { isPrepaid, priceCents, gb } = this.terms;
    const cents = isPrepaid ? this.forDays(priceCents, midnight(atMs)) : 0;
    this.isUnpaid = cents > 0 && cents > this.balanceCents;
    if (!this.isUnpaid) {
      this.balanceCents -= cents;
      this.add(this.forDays(gb * GB, midnight(atMs)), atMs, this.cycle.toMs);
    }
    return !this.isUnpaid;
  }

  startTrialMonth(atMs: number) {
    if (this.trialMonthsLeft > 0) {
      this.trialMonthsLeft--;
      this.add(10 * GB, atMs, this.cycle.toMs);
    }
  }

  /** Gives how many cycles started. */
  renewUpTo(nowMs: number) {
    let renewals = 0;
    for (let atMs; (atMs = this.cycle.toMs) <= nowMs; renewals++) {
      this.billTo(atMs);
      this.cycle = cycleAround(atMs, this.terms.anchorDay);
      this.cycleStarts.push(atMs);
      this.startPlan(atMs);
      this.startTrialMonth(atMs);
    }
    return renewals;
  }

  /** Marks `mb` of what it holds as gone, and gives the pieces. */
  share(id: string, mb: number, nowMs: number, ofGift?: string) {
    const pieces = [];
    for (const { part, leftMB } of this.standing(nowMs).held) {
      const pieceMB = Math.min(leftMB, mb - sum(pieces, piece => piece.mb));
      if (pieceMB > 0 && (!ofGift || part.gift === ofGift)) {
        part.shares.push({ id, atMs: nowMs, mb: pieceMB });
        pieces.push({ ...part, mb: pieceMB });
      }
    }
    return pieces;
  }

  /** Data lasts at least 48 hours, to the hour, the first time that it is given. */
  receive(id: string, pieces, nowMs: number, isUndoable: boolean) {
    const floorMs = Math.ceil(nowMs / HOUR_MS + 48) * HOUR_MS;
    const undoUntilMs = isUndoable
      ? Math.min(nowMs + 5 * MINUTE_MS, ...pieces.map(piece => piece.untilMs))
      : undefined;
    for (const { mb, untilMs, gift } of pieces) {
      const lastsToMs = gift ? untilMs : Math.max(untilMs, floorMs);
      this.add(mb, nowMs, lastsToMs, { gift: id, undoUntilMs });
    }
  }

  takeBack(id: string) {
    for (const part of this.parts) {
      part.shares = part.shares.filter(share => share.id !== id);
    }
  }

  adjust({ dayMs, amountCents = 0, dataMB = 0, untilMs }, nowMs: number) {
    const fromMs = Math.max(dayMs, this.fromMs);
    this.balanceCents += amountCents;
    if (dataMB > 0) {
      this.add(dataMB, fromMs, untilMs);
    } else if (dataMB < 0) {
      const span =
        fromMs < this.cycleStarts[0]
          ? { fromMs: nowMs, toMs: nowMs + 1 }
          : { fromMs, toMs: Math.min(dayMs + DAY_MS, nowMs + 1) };
      this.reports.push({ ...span, bytes: -dataMB * MB, isDebit: true });
    }
  }

  close(nowMs: number) {
    this.billTo(midnight(nowMs) + DAY_MS);
    this.endMs = nowMs;
    this.cycleStarts.push(nowMs);
    for (const part of this.parts) {
      part.untilMs = Math.min(part.untilMs, nowMs);
    }
  }

  /** On its bills, or waiting for one. */
  debtCents() {
    const owed = [...this.services.values()].filter(s => s.state === 'owed');
    return sum(owed, service => service.cents) + this.unpaidTopUpsCents;
  }
}
