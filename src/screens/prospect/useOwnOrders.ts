import { nextStepOf } from '@domain/prospect/order';
import { refreshOrder, useSimOrders } from '../../stores/simOrders';
import { useAskAgain } from './useAskAgain';

function refresh() {
  const { orders, unconfirmedId } = useSimOrders.getState();
  orders.filter(nextStepOf).forEach(({ id }) => refreshOrder(id));
  if (unconfirmedId) {
    refreshOrder(unconfirmedId);
  }
}

/** This device's orders, including one whose reply never came. */
export function useOwnOrders() {
  useAskAgain(refresh);
  return { orders: useSimOrders(state => state.orders), refresh };
}
