import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canWithdraw, type Tracking } from '@domain/prospect/order';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../stores/connection';
import { refreshOrder, withdrawOrder } from '../../stores/simOrders';

export function WithdrawOrder({ order }: { order: Tracking }) {
  const { t } = useTranslation('prospect');
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const { run, busy, reason } = useAction(withdrawOrder);

  async function withdraw() {
    setAsking(false);
    const reply = await run(order.id);
    if (reply && !reply.ok) {
      refreshOrder(order.id);
    }
  }

  return (
    <>
      {reason && order.status !== 'cancelled' && (
        <Banner tone="bad" text={t(`reasons.${reason}`)} />
      )}
      {canWithdraw(order) && (
        <Button
          variant="danger"
          label={t('withdraw.start')}
          busy={busy}
          disabled={!online}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <Sheet
          title={t('withdraw.question')}
          closeLabel={t('withdraw.keep')}
          onClose={() => setAsking(false)}
        >
          <Button
            variant="danger"
            label={t('withdraw.confirm')}
            onPress={withdraw}
          />
        </Sheet>
      )}
    </>
  );
}
