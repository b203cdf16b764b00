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

/** The last thing that happened to a transfer, as this copy's owner would tell it. */
export const lastEventOf = ({ role, status }: Transfer) => EVENTS[role][status];

export const otherPartyActedLast = (transfer: Transfer) =>
  // A newer server's status has no event here.
  /^they/.test(lastEventOf(transfer));

/** How it began and, if it has, how it ended. */
export function timelineOf(transfer: Transfer) {
  const { kind, role, status, amountGB } = transfer;
  const first = kind === 'send' ? 'done' : 'pending';
  const began = {
    event: EVENTS[role][first],
    gb: transfer.requestedGB ?? amountGB,
    atMs: transfer.createdAtMs,
  };
  const ended = {
    event: lastEventOf(transfer),
    gb: amountGB,
    atMs: transfer.changedAtMs,
  };
  return status === first ? [began] : [began, ended];
}

export const dataMoved = ({ status }: Transfer) =>
  status === 'done' || status === 'accepted';

export const ownerBeganIt = ({ kind, role }: Transfer) =>
  role === (kind === 'send' ? 'giver' : 'receiver');
