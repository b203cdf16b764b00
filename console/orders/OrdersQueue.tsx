import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { simOrders } from '@domain/prospect/collections';
import { Chips } from '../../src/components/Chips';
import { EmptyState } from '../../src/components/EmptyState';
import { ListCard } from '../../src/components/ListCard';
import { LiveList } from '../../src/components/LiveList';
import { useLiveList } from '../../src/hooks/useLive';
import { formatMoment } from '../../src/i18n/format';
import { orderBadge } from '../../src/components/orderBadge';
import { OrderSheet } from './OrderSheet';

const FILTERS = ['open', 'closed'] as const;

/** Open orders with the longest wait first, or closed ones with the latest first. */
export function OrdersQueue() {
  const { t } = useTranslation('prospect');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const [chosenId, choose] = useState<string | null>(null);
  const open = filter === 'open';
  const orders = useLiveList(simOrders(), {
    where: [['open', '==', open]],
    orderBy: open ? ['createdAtMs', 'asc'] : ['updatedAtMs', 'desc'],
    pageSize: 30,
  });

  return (
    <>
      <LiveList
        live={orders}
        header={
          <Chips
            label={t('queue.show')}
            value={filter}
            onChange={setFilter}
            options={FILTERS.map(value => ({
              value,
              label: t(`queue.filters.${value}`),
            }))}
          />
        }
        keyOf={order => order.id}
        renderItem={order => (
          <ListCard
            icon={order.port ? 'repeat' : 'package'}
            title={order.fullName}
            subtitle={[
              t(order.port ? 'kinds.port' : 'kinds.new'),
              formatMoment(order.createdAtMs),
            ].join(' · ')}
            badge={orderBadge(order.status)}
            onPress={() => choose(order.id)}
          />
        )}
        empty={<EmptyState icon="inbox" title={t(`queue.empty.${filter}`)} />}
      />
      {chosenId && <OrderSheet id={chosenId} onClose={() => choose(null)} />}
    </>
  );
}
