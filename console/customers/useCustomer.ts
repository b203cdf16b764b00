import { useEffect, useState } from 'react';
import type { OutputOf, ReasonOf } from '@domain/contract';
import { lookUpCustomer } from '@domain/desk/calls';
import { deskPolicy } from '@domain/desk/policy';
import { call } from '../../src/stores/connection';

export type Customer = OutputOf<typeof lookUpCustomer>;
type Reason = ReasonOf<typeof lookUpCustomer> | 'unreachable' | 'not_confirmed';

/** A customer's page. Each look is recorded, so it is read when asked for and does not follow changes. */
export function useCustomer(uid: string, line: string | null) {
  const [asked, setAsked] = useState({
    movementRows: deskPolicy.movementRows as number,
  });
  const [customer, setCustomer] = useState<Customer>();
  const [reason, setReason] = useState<Reason | null>(null);

  useEffect(() => {
    let isLatest = true;
    call(lookUpCustomer, { uid, line, ...asked }).then(reply => {
      if (isLatest) {
        setReason(reply.ok ? null : reply.reason);
        setCustomer(before => (reply.ok ? reply : before));
      }
    });
    return () => {
      isLatest = false;
    };
  }, [uid, line, asked]);

  const moreRows = Math.min(
    4 * asked.movementRows,
    deskPolicy.mostMovementRows,
  );
  const hasMore =
    customer?.movements.length === asked.movementRows &&
    moreRows > asked.movementRows;
  return {
    customer,
    reason,
    reload: () => setAsked({ ...asked }),
    showMore: hasMore ? () => setAsked({ movementRows: moreRows }) : null,
  };
}
