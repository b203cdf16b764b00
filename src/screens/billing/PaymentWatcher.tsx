import { useEffect } from 'react';
import { checkPayment } from '@domain/billing/calls';
import { payments } from '@domain/billing/collections';
import { PENDING_STATUSES } from '@domain/billing/payment';
import { SECOND_MS } from '@domain/time';
import { useLiveList } from '../../hooks/useLive';
import { call } from '../../stores/connection';
import { useUid } from '../../stores/session';

const FIRST_WAIT_MS = 2 * SECOND_MS;
const LONGEST_WAIT_MS = 15 * SECOND_MS;

function PaymentChecker({ id }: { id: string }) {
  useEffect(() => {
    let pending = true;
    let timer: ReturnType<typeof setTimeout>;
    function checkAfter(waitMs: number) {
      timer = setTimeout(async () => {
        await call(checkPayment, { id });
        if (pending) {
          checkAfter(Math.min(2 * waitMs, LONGEST_WAIT_MS));
        }
      }, waitMs);
    }
    checkAfter(FIRST_WAIT_MS);
    return () => {
      pending = false;
      clearTimeout(timer);
    };
  }, [id]);
  return null;
}

/** Has the server ask the gateway about each pending payment, whichever screen is open. */
export function PaymentWatcher() {
  const pending = useLiveList(payments(useUid()), {
    where: [['status', 'in', PENDING_STATUSES]],
    pageSize: 10,
  });
  return pending.data?.map(({ id }) => <PaymentChecker key={id} id={id} />);
}
