import { useTranslation } from 'react-i18next';
import { dataMoved, lastStepOf } from '@domain/share/story';
import type { Transfer } from '@domain/share/transfer';
import { useIsActivating } from '../../../hooks/useActivating';
import { useNow } from '../../../hooks/useNow';
import {
  formatData,
  formatLastMoment,
  formatMoment,
} from '../../../i18n/format';
import { joinNotes } from '../formatShare';
import { useOwnLines } from '../useOwnLines';
import { usePeople } from '../usePeople';

/** Gives the function that words what last happened to a transfer, as it stands now. */
export function useNewsText() {
  const { t } = useTranslation('share');
  const nowMs = useNow();
  const personOf = usePeople();
  const isActivating = useIsActivating();
  const { noteOf } = useOwnLines();

  function bodyOf(transfer: Transfer) {
    const { status, expiresAtMs, gift } = transfer;
    if (status === 'pending' && expiresAtMs) {
      return `${t('request.deadline')}: ${formatMoment(expiresAtMs)}`;
    }
    if (dataMoved(transfer) && isActivating(transfer)) {
      return t('activating.waiting');
    }
    const part = gift.find(one => one.expiresAtMs > nowMs) ?? gift.at(-1);
    if (!dataMoved(transfer) || transfer.returned || !part) {
      return formatMoment(transfer.changedAtMs);
    }
    const when = formatLastMoment(part.expiresAtMs);
    if (part.expiresAtMs <= nowMs) {
      return t('inbox.giftExpired', { when });
    }
    const amount = formatData(part.dataMB);
    return `${t(gift.length > 1 ? 'usable.part' : `usable.${transfer.role}`, { amount })}: ${when}`;
  }

  return (transfer: Transfer) => {
    const { status, role, line, standing } = transfer;
    const { event, dataMB } = lastStepOf(transfer);
    return {
      title: t(
        status === 'expired'
          ? `inbox.requestExpired.${role}`
          : `events.${event}`,
        {
          name: personOf(transfer).label,
          amount: formatData(dataMB),
        },
      ),
      body: joinNotes(
        standing && t('detail.standing'),
        bodyOf(transfer),
        noteOf(line),
      ),
    };
  };
}
