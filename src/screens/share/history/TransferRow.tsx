import { useTranslation } from 'react-i18next';
import { dataMoved } from '@domain/share/story';
import { transferAt, type Transfer } from '@domain/share/transfer';
import { ListCard } from '../../../components/ListCard';
import { useIsActivating } from '../../../hooks/useActivating';
import { useNow } from '../../../hooks/useNow';
import { formatData, formatMoment } from '../../../i18n/format';
import { go } from '../../../navigation/go';
import { formatExpiry, formatGB, joinNotes } from '../formatShare';
import { handOver } from '../transfer/useTransfer';
import { badgeOf, iconOf } from '../transferLook';
import { useOwnLines } from '../useOwnLines';
import { usePeople } from '../usePeople';

const SIGNS = { giver: '−', receiver: '+' };

export function TransferRow({ stored }: { stored: Transfer }) {
  const { t } = useTranslation('shareHistory');
  const nowMs = useNow();
  const personOf = usePeople();
  const { lineOf, noteOf } = useOwnLines();
  const transfer = transferAt(stored, nowMs);
  const { role, status, line, amountGB, requestedGB, expiresAtMs } = transfer;
  const moved = dataMoved(transfer);
  const activating = useIsActivating()(transfer);
  const kind = moved ? 'send' : transfer.kind;
  const name = personOf(transfer).label;
  const amount = formatGB(amountGB);
  const notes = joinNotes(
    status === 'pending' && expiresAtMs
      ? formatExpiry(expiresAtMs, nowMs)
      : formatMoment(transfer.createdAtMs),
    !!requestedGB &&
      requestedGB !== amountGB &&
      t(`asked.${role}`, { amount: formatGB(requestedGB) }),
    transfer.standing && t('standing'),
    transfer.returned &&
      t('returned', { amount: formatData(transfer.returned.dataMB) }),
  );
  const open = () => go('Transfer', handOver(stored));

  if (lineOf(transfer.otherNumber)) {
    const own = personOf({ otherNumber: line }).label;
    const [giver, receiver] = role === 'giver' ? [own, name] : [name, own];
    return (
      <ListCard
        icon={moved ? 'repeat' : iconOf(transfer)}
        title={t(`within.${kind}`, { giver, receiver })}
        subtitle={notes}
        value={amount}
        badge={
          moved && !activating
            ? { tone: 'brand', label: t('within.done') }
            : badgeOf(transfer, activating)
        }
        onPress={open}
      />
    );
  }
  return (
    <ListCard
      icon={iconOf(transfer)}
      title={t(`${kind}.${role}`, { name })}
      subtitle={joinNotes(notes, noteOf(line))}
      value={moved ? `${SIGNS[role] ?? ''}${amount}` : amount}
      badge={badgeOf(transfer, activating)}
      onPress={open}
    />
  );
}
