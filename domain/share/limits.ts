import type { SharingRules } from '../carrier/settings';
import { totalMB, type Part } from '../line/allowance';
import { isMobile, isUnlimited, type Product } from '../line/product';
import type { TransferRole } from '../line/sharing';
import { wholeGB } from '../units';

// Each check gives the reason to refuse, or null. Lines come through `lineAt`.
// The app makes these checks too, before it asks the server.

/** All that a line's owner knows of the other party. */
export interface Other {
  number: string;
  isInAccount: boolean;
}

export const openRequestsAs = (line: Product, role: TransferRole) =>
  line.sharing.openRequests.filter(request => request.role === role);

export const mayBeShared =
  (rules: SharingRules) => (part: Pick<Part, 'kind'>) =>
    rules.trialData || part.kind !== 'trial';

/** What is left of each limit. */
export function headroomOf(line: Product, rules: SharingRules) {
  const { settings, today } = line.sharing;
  const left = (most: number, used: number) => Math.max(0, most - used);
  const heldGB = wholeGB(totalMB(line.parts.filter(mayBeShared(rules))));
  const aboveReserveGB = left(
    wholeGB(totalMB(line.parts)),
    settings.reserveGB ?? 0,
  );
  const belowCapGB =
    settings.cycleCapGB === null
      ? null
      : left(settings.cycleCapGB, wholeGB(line.cycle.sentMB));
  const openAs = (role: TransferRole) => openRequestsAs(line, role).length;
  const gifts = line.parts.filter(part => part.kind === 'gift');
  return {
    heldGB,
    aboveReserveGB,
    belowCapGB,
    shareableGB:
      settings.sendsTo === 'nobody'
        ? 0
        : Math.min(heldGB, aboveReserveGB, belowCapGB ?? heldGB),
    sends: left(rules.sendsPerDay, today.sends),
    requests: left(rules.requestsPerDay, today.requests),
    openRequests: left(rules.openOutgoingRequests, openAs('receiver')),
    incomingRequests: left(rules.openIncomingRequests, openAs('giver')),
    gifts: left(rules.heldGifts, gifts.length),
  };
}

export function checkLine(line: Product, rules: SharingRules) {
  if (!isMobile(line)) {
    return 'not_a_mobile_line';
  }
  if (!rules.enabled || line.sharing.barred) {
    return 'sharing_unavailable';
  }
  return line.status === 'active' ? null : 'line_suspended';
}

export const checkOwnSide = (
  line: Product,
  other: Other,
  rules: SharingRules,
) =>
  checkLine(line, rules) ?? (line.number === other.number ? 'same_line' : null);

export const maySendTo = ({ sharing: { settings } }: Product, to: Other) =>
  settings.sendsTo === 'anyone' ||
  (settings.sendsTo === 'account' && to.isInAccount);

/** Which of the holder's limits a send would pass. */
export function ownLimitOn(
  giver: Product,
  to: Other,
  gb: number,
  rules: SharingRules,
) {
  const { aboveReserveGB, belowCapGB } = headroomOf(giver, rules);
  if (!maySendTo(giver, to)) {
    return giver.sharing.settings.sendsTo === 'nobody' ? 'nobody' : 'account';
  }
  if (gb > (belowCapGB ?? gb)) {
    return 'cap';
  }
  return gb > aboveReserveGB ? 'reserve' : null;
}

function checkAmount(
  giver: Product,
  to: Other,
  gb: number,
  rules: SharingRules,
) {
  const headroom = headroomOf(giver, rules);
  if (gb > headroom.heldGB) {
    return 'not_enough_data';
  }
  if (ownLimitOn(giver, to, gb, rules)) {
    return 'own_limit';
  }
  return headroom.sends > 0 ? null : 'daily_limit';
}

/** The giver's half of a send. */
export const checkGiving = (
  giver: Product,
  to: Other,
  gb: number,
  rules: SharingRules,
) => checkOwnSide(giver, to, rules) ?? checkAmount(giver, to, gb, rules);

function checkRequest(
  asker: Product,
  from: Other,
  gb: number,
  rules: SharingRules,
) {
  const headroom = headroomOf(asker, rules);
  if (gb > rules.largestRequestGB) {
    return 'invalid_input';
  }
  if (isUnlimited(asker, 'dataMB')) {
    return 'unlimited_line';
  }
  if (
    openRequestsAs(asker, 'receiver').some(r => r.otherNumber === from.number)
  ) {
    return 'already_requested';
  }
  if (asker.sharing.declinedBy.some(({ number }) => number === from.number)) {
    return 'recently_declined';
  }
  if (headroom.openRequests === 0) {
    return 'too_many_open_requests';
  }
  return headroom.requests > 0 ? null : 'daily_limit';
}

/** The asker's half of a request. */
export const checkAsking = (
  asker: Product,
  from: Other,
  gb: number,
  rules: SharingRules,
) => checkOwnSide(asker, from, rules) ?? checkRequest(asker, from, gb, rules);
