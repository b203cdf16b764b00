import { useTranslation } from 'react-i18next';
import { transfers } from '@domain/share/collections';
import { isStandingRun, otherPartyActedLast } from '@domain/share/story';
import { transferAt, type Transfer } from '@domain/share/transfer';
import { CardRow } from '../../../components/CardRow';
import { FieldButton } from '../../../components/FieldButton';
import { useLiveList } from '../../../hooks/useLive';
import { useNow } from '../../../hooks/useNow';
import { go } from '../../../navigation/go';
import { useUid } from '../../../stores/session';
import { handOver } from '../transfer/useTransfer';
import { badgeOf, iconOf } from '../transferLook';
import { useRecentTransfers } from '../useRecentTransfers';
import { markRead } from './unread';
import { useNewsText } from './useNewsText';

/** It costs a read only once the transfer has dropped out of the recent ones. */
function useCopyToTell(id: string): Transfer | undefined {
  const uid = useUid();
  const recent = useRecentTransfers().data?.filter(copy => copy.id === id);
  const older = useLiveList(recent?.length === 0 ? transfers(uid) : null, {
    where: [['id', '==', id]],
  });
  const copies = older.data ?? recent;
  return (
    copies?.find(isStandingRun) ??
    copies?.find(otherPartyActedLast) ??
    copies?.[0]
  );
}

/** What last happened to a transfer, until it is opened or dismissed. */
export function NewsRow({ id }: { id: string }) {
  const { t } = useTranslation('share');
  const nowMs = useNow();
  const textOf = useNewsText();
  const copy = useCopyToTell(id);
  const dismiss = (
    <FieldButton icon="x" label={t('dismiss')} onPress={() => markRead(id)} />
  );

  if (!copy) {
    return (
      <CardRow
        icon="bell"
        title={t('inbox.older')}
        onPress={() => go('Transfer', { id })}
      >
        {dismiss}
      </CardRow>
    );
  }
  const transfer = transferAt(copy, nowMs);
  const { title, body } = textOf(transfer);
  return (
    <CardRow
      icon={iconOf(transfer)}
      tone={badgeOf(transfer).tone}
      title={title}
      subtitle={body}
      onPress={() => go('Transfer', handOver(copy))}
    >
      {dismiss}
    </CardRow>
  );
}
