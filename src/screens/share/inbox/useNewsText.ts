import { useTranslation } from 'react-i18next';
import { dataMoved, lastEventOf } from '@domain/share/story';
import type { Transfer } from '@domain/share/transfer';
import { useNow } from '../../../hooks/useNow';
import {
  formatData,
  formatLastMoment,
  formatMoment,
} from '../../../i18n/format';
import { formatGB, joinNotes } from '../formatShare';
import { useOwnLines } from '../useOwnLines';
import { usePeople } from '../usePeople';

/** Gives the function that words what last happened to a transfer, as it stands now. */
export function useNewsText() {
  const { t } = useTranslation('share');
  const nowMs = useNow();
  const personOf = usePeople();
  const { noteOf } = useOwnLines();

  function bodyOf(transfer: Transfer) {
    const { status, expiresAtMs, gift } = transfer;
    if (status === 'pending' && expiresAtMs) {
      return `${t('request.deadline')}: ${formatMoment(expiresAtMs)}`;
    }
    const part = gift.find(one => one.expiresAtMs > nowMs) ?? gift.at(-1);
    if (!dataMoved(transfer) || !part) {
      return formatMoment(transfer.changedAtMs);
    }
    const when = formatLastMoment(part.expiresAtMs);
    if (part.expiresAtMs <= nowMs) {
      return t('inbox.giftExpired', { when });
    }
    const amount = formatData(part.dataMB);
    return `${t(gift.length > 1 ? 'usable.part' : 'usable.receiver', { amount })}: ${when}`;
  }

  return (transfer: Transfer) => ({
    title: t(
      transfer.status === 'expired'
        ? `inbox.requestExpired.${transfer.role}`
        : `events.${lastEventOf(transfer)}`,
      { name: personOf(transfer).label, amount: formatGB(transfer.amountGB) },
    ),
    body: joinNotes(bodyOf(transfer), noteOf(transfer.line)),
  });
}
