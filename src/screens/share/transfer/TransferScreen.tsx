import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../../components/Awaiting';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import type { ScreenProps } from '../../../navigation/params';
import { useMarkRead } from '../inbox/unread';
import { RequestAnswer } from './RequestAnswer';
import { TransferDetail } from './TransferDetail';
import { useTransfer } from './useTransfer';

/** One transfer, live: the result of making it, the place to answer it, and its page in History. */
export function TransferScreen({ route }: ScreenProps<'Transfer'>) {
  const { t } = useTranslation('share');
  const { live, transfer, nowMs } = useTransfer(route.params);
  useMarkRead(route.params.id);

  if (!transfer) {
    return (
      <Screen title={t('title')}>
        {live.data ? (
          <EmptyState icon="search" title={t('reasons.not_found')} />
        ) : (
          <Awaiting live={live} />
        )}
      </Screen>
    );
  }
  return transfer.status === 'pending' && transfer.role === 'giver' ? (
    <RequestAnswer key={transfer.id} request={transfer} />
  ) : (
    <TransferDetail key={transfer.id} transfer={transfer} nowMs={nowMs} />
  );
}
