import { Queue } from '../Queue';
import { useOrders } from '../queues';
import type { QueueProps } from '../SplitView';
import { orderCard } from './orderCard';

export const OrdersQueue = (props: QueueProps) => (
  <Queue
    {...props}
    filters={['toDo', 'done']}
    useItems={useOrders}
    cardOf={orderCard}
  />
);
