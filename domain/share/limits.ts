import { totalMB } from '../line/allowance';
import { isMobile, type Product } from '../line/product';
import { wholeGB } from '../units';
import { sharePolicy } from './policy';
import type { TransferRole } from '../line/sharing';

// Each check gives the reason to refuse, or null. Lines come through `lineAt`.

export const openRequestsAs = (line: Product, role: TransferRole) =>
  line.sharing.openRequests.filter(request => request.role === role);

/** What is left of each limit. */
export function headroomOf(line: Product) {
  const { settings, today } = line.sharing;
  const heldGB = wholeGB(totalMB(line.parts));
  const aboveReserveGB = heldGB - (settings.reserveGB ?? 0);
  const belowCapGB =
    settings.cycleCapGB === null
      ? null
      : Math.max(0, settings.cycleCapGB - wholeGB(line.cycle.sentMB));
  return {
    heldGB,
    belowCapGB,
    shareableGB: Math.max(0, Math.min(aboveReserveGB, belowCapGB ?? heldGB)),
    sends: sharePolicy.sendsPerDay - today.sends,
    requests: sharePolicy.requestsPerDay - today.requests,
    openRequests:
      sharePolicy.openOutgoingRequests -
      openRequestsAs(line, 'receiver').length,
    incomingRequests:
      sharePolicy.openIncomingRequests - openRequestsAs(line, 'giver').length,
    gifts:
      sharePolicy.heldGifts - line.parts.filter(p => p.kind === 'gift').length,
  };
}

export function checkLine(line: Product) {
  if (!isMobile(line)) {
    return 'not_a_mobile_line';
  }
  return line.status === 'active' ? null : 'line_suspended';
}

const checkOwnSide = (line: Product, otherNumber: string) =>
  checkLine(line) ?? (line.number === otherNumber ? 'same_line' : null);

function checkAmount(giver: Product, gb: number) {
  const headroom = headroomOf(giver);
  if (gb > headroom.heldGB) {
    return 'not_enough_data';
  }
  if (gb > headroom.shareableGB) {
    return 'own_limit';
  }
  return headroom.sends > 0 ? null : 'daily_limit';
}

/** The giver's half of a send, which the app can check before it asks the server. */
export const checkGiving = (giver: Product, to: string, gb: number) =>
  checkOwnSide(giver, to) ?? checkAmount(giver, gb);

function checkRequestCount(asker: Product, from: string) {
  const headroom = headroomOf(asker);
  if (openRequestsAs(asker, 'receiver').some(r => r.otherNumber === from)) {
    return 'already_requested';
  }
  if (headroom.openRequests <= 0) {
    return 'too_many_open_requests';
  }
  return headroom.requests > 0 ? null : 'daily_limit';
}

/** The asker's half of a request, which the app can check before it asks the server. */
export const checkAsking = (asker: Product, from: string) =>
  checkOwnSide(asker, from) ?? checkRequestCount(asker, from);

/** Says nothing of the asked line's data, and does not tell a block from "no requests". */
export function checkInbox(asked: Product, askerNumber: string) {
  const { takesRequests, blocked } = asked.sharing.settings;
  if (!takesRequests || blocked.includes(askerNumber)) {
    return 'requests_not_accepted';
  }
  return headroomOf(asked).incomingRequests > 0 ? null : 'recipient_full';
}
