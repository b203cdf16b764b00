import { useTranslation } from 'react-i18next';
import { dataMoved, lastEventOf } from '@domain/share/story';
import type { Transfer } from '@domain/share/transfer';
import { formatLastMoment, formatMoment } from '../../../i18n/format';
import { formatGB } from '../formatShare';
import { usePeople } from '../usePeople';

/** Gives the function that words what the other party just did. */
export function useNewsText() {
  const { t } = useTranslation('share');
  const personOf = usePeople();

  function bodyOf(transfer: Transfer) {
    const { status, expiresAtMs, gift } = transfer;
    if (status === 'pending' && expiresAtMs) {
      return `${t('request.deadline')}: ${formatMoment(expiresAtMs)}`;
    }
    return dataMoved(transfer) && gift[0]
      ? `${t('usable.receiver')}: ${formatLastMoment(gift[0].expiresAtMs)}`
      : formatMoment(transfer.changedAtMs);
  }

  return (transfer: Transfer) => ({
    title: t(`events.${lastEventOf(transfer)}`, {
      name: personOf(transfer).label,
      amount: formatGB(transfer.amountGB),
    }),
    body: bodyOf(transfer),
  });
}
