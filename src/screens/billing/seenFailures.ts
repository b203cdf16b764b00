import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { z } from 'zod';
import type { Payment } from '@domain/billing/payment';
import { createStored } from '../../stores/storedState';
import { PAYMENTS_PER_PAGE } from './usePayments';

// It outlasts an expired session, so that signing in again does not repeat them.
export const useSeenFailures = createStored(
  'outbox',
  'billing/seenFailures',
  z.object({ ids: z.array(z.string()) }),
  { ids: [] },
);

const markSeen = (id: string) =>
  useSeenFailures.save(({ ids }) => ({
    ids: [...new Set([id, ...ids])].slice(0, PAYMENTS_PER_PAGE),
  }));

/** A failure that the open screen tells needs no notice on Home. */
export function useTellsFailure(payment: Payment | null | undefined) {
  const id = useIsFocused() && payment?.status === 'failed' && payment.id;
  useEffect(() => {
    if (id) {
      markSeen(id);
    }
  }, [id]);
}
