import { otherPartyActedLast } from '@domain/share/story';
import { transferAt } from '@domain/share/transfer';
import { useProducts } from '../../../hooks/useAccount';
import { useNews } from '../../../hooks/useNews';
import { announce } from '../../../hooks/useNotices';
import { targetOf } from '../../../navigation/go';
import { serverNowMs } from '../../../stores/clock';
import { useRecentTransfers } from '../useRecentTransfers';
import { markUnread } from './unread';
import { useNewsText } from './useNewsText';

/** Raises a notice for each gift, request, answer or undo by another customer. */
export function ShareWatcher() {
  const textOf = useNewsText();
  const ownNumbers = useProducts().data?.map(product => product.number);
  const recent = useRecentTransfers().data;
  useNews(
    'transfers',
    ownNumbers && recent,
    ({ id, role, status }) => `${id} ${role} ${status}`,
    stored => {
      const transfer = transferAt(stored, serverNowMs());
      const { id, role, status, otherNumber } = transfer;
      if (otherPartyActedLast(transfer) && !ownNumbers?.includes(otherNumber)) {
        const target = targetOf('Transfer', { id, role });
        announce({ id, target, ...textOf(transfer) });
        // An open request has a card of its own.
        if (status !== 'pending') {
          markUnread(id);
        }
      }
    },
  );
  return null;
}
