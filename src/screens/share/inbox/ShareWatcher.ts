import { useMemo } from 'react';
import { memberOf } from '@domain/account/access';
import { isStandingRun, otherPartyActedLast } from '@domain/share/story';
import { transferAt } from '@domain/share/transfer';
import { useNews } from '../../../hooks/useNews';
import { announce } from '../../../hooks/useNotices';
import { useNow } from '../../../hooks/useNow';
import { targetOf } from '../../../navigation/go';
import { useStops } from '../standing/useStops';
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

/** Raises a notice for each step that somebody else takes, a request that expires, and a standing gift's run. */
export function ShareWatcher() {
  const textOf = useNewsText();
  const { live, lineOf } = useOwnLines();
  const recent = useRecentAsOfNow();
  useNews(
    'transfers',
    live.data && recent,
    ({ id, role, status, returned }) =>
      `${id} ${role} ${status}${returned ? ' returned' : ''}`,
    transfer => {
      const { id, role, status, otherNumber } = transfer;
      const other = lineOf(otherNumber);
      const byOthers =
        otherPartyActedLast(transfer) && (!other || memberOf(other));
      if (byOthers || isStandingRun(transfer) || status === 'expired') {
        const target = targetOf('Transfer', { id, role });
        announce({ id, target, ...textOf(transfer) });
        // An open request has a row of its own.
        if (status !== 'pending') {
          markUnread(id);
        }
      }
    },
  );
  const stops = useStops();
  useNews(
    'standingGifts',
    stops,
    ({ key }) => key,
    ({ key: id, title, body }) =>
      announce({ id, title, body, target: targetOf('StandingGifts') }),
  );
  return null;
}
