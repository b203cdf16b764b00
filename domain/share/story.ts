import { MB_PER_GB } from '../units';
import type { Transfer } from './transfer';

const EVENTS = {
  giver: {
    done: 'youSent',
    undone: 'youUndid',
    pending: 'theyAsked',
    accepted: 'youAccepted',
    declined: 'youDeclined',
    cancelled: 'theyCancelled',
    expired: 'expired',
  },
  receiver: {
    done: 'theySent',
    undone: 'theyUndid',
    pending: 'youAsked',
    accepted: 'theyAccepted',
    declined: 'theyDeclined',
    cancelled: 'youCancelled',
    expired: 'expired',
  },
} as const;

const RETURNS = { giver: 'theyReturned', receiver: 'youReturned' } as const;

/** What has happened to a transfer, in order, as this copy's owner would tell it. */
export function timelineOf(transfer: Transfer) {
  const { kind, role, status, amountGB, changedAtMs, returned } = transfer;
  const first = kind === 'send' ? 'done' : 'pending';
  const began = {
    event: EVENTS[role][first],
    dataMB: (transfer.requestedGB ?? amountGB) * MB_PER_GB,
    atMs: transfer.createdAtMs,
  };
  const ended = {
    event: EVENTS[role][status],
    dataMB: amountGB * MB_PER_GB,
    atMs: returned?.givenAtMs ?? changedAtMs,
  };
  return [
    began,
    ...(status === first ? [] : [ended]),
    ...(returned
      ? [{ event: RETURNS[role], dataMB: returned.dataMB, atMs: changedAtMs }]
      : []),
  ];
}

export const lastStepOf = (transfer: Transfer) => timelineOf(transfer).at(-1)!;

export const otherPartyActedLast = (transfer: Transfer) =>
  // A newer server's status has no event here.
  /^they/.test(lastStepOf(transfer).event);

export const dataMoved = ({ status }: Transfer) =>
  status === 'done' || status === 'accepted';

export const ownerBeganIt = ({ kind, role }: Transfer) =>
  role === (kind === 'send' ? 'giver' : 'receiver');

/** A send that a standing gift made for this copy's owner, who was not there to see it. */
export const isStandingRun = (transfer: Transfer) =>
  Boolean(transfer.standing) && lastStepOf(transfer).event === 'youSent';
