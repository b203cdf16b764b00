import { useTranslation } from 'react-i18next';
import { dataMoved } from '@domain/share/story';
import { transferAt, type Transfer } from '@domain/share/transfer';
import { ListCard } from '../../../components/ListCard';
import { useNow } from '../../../hooks/useNow';
import { formatMoment } from '../../../i18n/format';
import { go } from '../../../navigation/go';
import { formatExpiry, formatGB, formatOwnLine } from '../formatShare';
import { handOver } from '../transfer/useTransfer';
import { badgeOf, iconOf } from '../transferLook';
import { usePeople } from '../usePeople';

const SIGNS = { giver: '−', receiver: '+' };

interface Props {
  stored: Transfer;
  showLine: boolean;
}

export function TransferRow({ stored, showLine }: Props) {
  const { t } = useTranslation('share');
  const nowMs = useNow();
  const transfer = transferAt(stored, nowMs);
  const { label: name } = usePeople()(transfer);
  const { role, status, amountGB, requestedGB, expiresAtMs } = transfer;
  const moved = dataMoved(transfer);
  const notes = [
    status === 'pending' && expiresAtMs
      ? formatExpiry(expiresAtMs, nowMs)
      : formatMoment(transfer.createdAtMs),
    requestedGB &&
      requestedGB !== amountGB &&
      t(`history.asked.${role}`, { amount: formatGB(requestedGB) }),
    showLine && formatOwnLine(transfer.line),
  ];
  return (
    <ListCard
      icon={iconOf(transfer)}
      title={t(`history.${moved ? 'send' : transfer.kind}.${role}`, { name })}
      subtitle={notes.filter(Boolean).join(' · ')}
      value={(moved ? SIGNS[role] : '') + formatGB(amountGB)}
      badge={badgeOf(transfer)}
      onPress={() => go('Transfer', handOver(stored))}
    />
  );
}
