import { useCallback, useState } from 'react';
import { parseReference } from '@domain/prospect/reference';
import { useOnline } from '../../stores/connection';
import { refreshOrder, useSimOrders } from '../../stores/simOrders';
import { useAskAgain } from './useAskAgain';

export function useTrackedOrder(reference = '') {
  const id = parseReference(reference);
  const online = useOnline();
  const order = useSimOrders(({ orders }) => orders.find(o => o.id === id));
  const [reason, setReason] = useState<string | null>(null);

  const refresh = useCallback(async () => {
    if (id) {
      setReason(null);
      const reply = await refreshOrder(id);
      setReason(reply.ok ? null : reply.reason);
    }
  }, [id]);
  useAskAgain(refresh);

  return {
    order,
    missing: !id || reason === 'not_found',
    failed: !online || reason !== null,
    refresh,
  };
}
