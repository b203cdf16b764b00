import { useTranslation } from 'react-i18next';
import type { TransferRole } from '@domain/line/sharing';
import type { GiftPart } from '@domain/share/transfer';
import { Fact } from '../../components/Fact';
import { useNow } from '../../hooks/useNow';
import { formatData, formatLastMoment } from '../../i18n/format';

interface Props {
  gift: readonly GiftPart[];
  role: TransferRole;
}

/** Until when shared data can be used, part by part if they differ. */
export function GiftFacts({ gift, role }: Props) {
  const { t } = useTranslation('share');
  const nowMs = useNow();
  return gift.map(({ dataMB, expiresAtMs }) => (
    <Fact
      key={expiresAtMs}
      label={
        gift.length > 1
          ? t('usable.part', { amount: formatData(dataMB) })
          : t(`usable.${expiresAtMs > nowMs ? role : 'past'}`)
      }
      value={formatLastMoment(expiresAtMs)}
    />
  ));
}
