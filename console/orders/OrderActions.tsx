import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { moveSimOrder } from '@domain/prospect/calls';
import {
  REJECTIONS,
  type OrderStatus,
  type Rejection,
  type SimOrder,
} from '@domain/prospect/collections';
import { nextStepOf } from '@domain/prospect/order';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Chips } from '../../src/components/Chips';
import { Text } from '../../src/components/Text';
import { useCall } from '../../src/hooks/useAction';

interface Props {
  order: SimOrder;
  onMoved(): void;
}

export function OrderActions({ order, onMoved }: Props) {
  const { t } = useTranslation('prospect');
  const { run, busy, reason } = useCall(moveSimOrder);
  const [cancelling, setCancelling] = useState(false);
  const [rejection, setRejection] = useState<Rejection>();
  const next = nextStepOf(order);

  async function move(status: OrderStatus, cancelReason?: Rejection) {
    if ((await run({ id: order.id, status, cancelReason }))?.ok) {
      onMoved();
    }
  }

  return (
    <>
      {reason && <Banner tone="bad" text={t(`reasons.${reason}`)} />}
      {next && !cancelling && (
        <>
          <Button
            label={t('queue.moveTo', { status: t(`statuses.${next}`) })}
            busy={busy}
            onPress={() => move(next)}
          />
          <Button
            variant="danger"
            label={t('withdraw.start')}
            disabled={busy}
            onPress={() => setCancelling(true)}
          />
        </>
      )}
      {next && cancelling && (
        <>
          <Text variant="label">{t('queue.why')}</Text>
          <Chips
            label={t('queue.reason')}
            value={rejection}
            onChange={setRejection}
            options={REJECTIONS.map(value => ({
              value,
              label: t(`queue.cancelReasons.${value}`),
            }))}
          />
          <Button
            variant="danger"
            label={t('withdraw.confirm')}
            busy={busy}
            disabled={!rejection}
            onPress={() => move('cancelled', rejection)}
          />
        </>
      )}
    </>
  );
}
