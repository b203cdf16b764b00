import { useMemo } from 'react';
import { otherPartyActedLast } from '@domain/share/story';
import { transferAt } from '@domain/share/transfer';
import { useNews } from '../../../hooks/useNews';
import { announce } from '../../../hooks/useNotices';
import { useNow } from '../../../hooks/useNow';
import { targetOf } from '../../../navigation/go';
import { useOwnLines } from '../useOwnLines';
import { useRecentTransfers } from '../useRecentTransfers';
import { markUnread } from './unread';
import { useNewsText } from './useNewsText';

/** The recent transfers as of now. The list changes only with them, or when a deadline passes. */
function useRecentAsOfNow() {
  const nowMs = useNow();
  const recent = useRecentTransfers().data;
  const deadlines = recent?.map(({ expiresAtMs }) => expiresAtMs ?? 0) ?? [];
  const passedMs = Math.max(0, ...deadlines.filter(atMs => atMs <= nowMs));
  return useMemo(
    () => recent?.map(stored => transferAt(stored, passedMs)),
    [recent, passedMs],
  );
}

/** Raises a notice for each step that somebody else takes, and for a request that expires. */
export function ShareWatcher() {
  const textOf = useNewsText();
  const { live, lineOf } = useOwnLines();
  const recent = useRecentAsOfNow();
  useNews(
    'transfers',
    live.data && recent,
    ({ id, role, status }) => `${id} ${role} ${status}`,
    transfer => {
      const { id, role, status, otherNumber } = transfer;
      const byOthers = otherPartyActedLast(transfer) && !lineOf(otherNumber);
      if (byOthers || status === 'expired') {
        const target = targetOf('Transfer', { id, role });
        announce({ id, target, ...textOf(transfer) });
        // An open request has a row of its own.
        if (status !== 'pending') {
          markUnread(id);
        }
      }
    },
  );
  return null;
}
