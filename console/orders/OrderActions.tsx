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

/** The buttons are for the order as the agent last saw it, so that none changes under the pointer. */
export function OrderActions({ order }: { order: SimOrder }) {
  const { t } = useTranslation(['prospect', 'agentConsole']);
  const { run, busy, reason, clear } = useCall(moveSimOrder);
  const [seen, setSeen] =
    useState<Pick<SimOrder, 'status' | 'updatedAtMs'>>(order);
  const [cancelling, setCancelling] = useState(false);
  const [rejection, setRejection] = useState<Rejection>();
  const next = nextStepOf({ port: order.port, status: seen.status });
  const movedOn = !busy && order.updatedAtMs > seen.updatedAtMs;

  function goOnFrom(latest: typeof seen) {
    setSeen(latest);
    setCancelling(false);
    clear();
  }

  async function move(status: OrderStatus, cancelReason?: Rejection) {
    const reply = await run({ id: order.id, status, cancelReason });
    if (reply?.ok) {
      goOnFrom(reply.order);
    }
  }

  return (
    <>
      {next && !cancelling && (
        <>
          <Button
            label={t('queue.moveTo', { status: t(`statuses.${next}`) })}
            busy={busy}
            disabled={movedOn}
            onPress={() => move(next)}
          />
          <Button
            variant="danger"
            label={t('withdraw.start')}
            disabled={busy || movedOn}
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
            disabled={!rejection || movedOn}
            onPress={() => move('cancelled', rejection)}
          />
          <Button
            variant="link"
            label={t('withdraw.keep')}
            onPress={() => setCancelling(false)}
          />
        </>
      )}
      {movedOn ? (
        <Banner
          tone="caution"
          text={t('agentConsole:orderMovedOn', {
            status: t(`statuses.${order.status}`),
          })}
        >
          <Button
            variant="link"
            label={t('agentConsole:goOn')}
            onPress={() => goOnFrom(order)}
          />
        </Banner>
      ) : (
        reason && <Banner tone="bad" text={t(`reasons.${reason}`)} />
      )}
    </>
  );
}
