import { useState } from 'react';
import { findCustomers, type Match } from '@domain/desk/calls';
import { useCall } from '../../src/hooks/useAction';
import type { DeskParams } from '../links';

export function deskParamsOf({ by, uid, id }: Match): DeskParams {
  const queue =
    by === 'case' ? 'cases' : by === 'order' ? 'orders' : 'customers';
  return { queue, ...(uid && { uid }), id: id ?? ANY_LINE };
}

/** For a customer's page with no line chosen. */
export const ANY_LINE = 'any';

/** What was typed stays out of the address, and so out of the browser's history. */
export function useCustomerSearch(show: (params: DeskParams) => void) {
  const [typed, setTyped] = useState('');
  const [found, setFound] = useState<{ matches: Match[]; hasMore: boolean }>();
  const { run, busy, reason } = useCall(findCustomers);

  async function submit() {
    const reply = typed.trim() ? await run({ query: typed }) : null;
    if (reply?.ok) {
      const [only, ...others] = reply.matches;
      setFound(reply);
      show(
        only && others.length === 0
          ? deskParamsOf(only)
          : { queue: 'customers' },
      );
    }
  }

  return { typed, setTyped, submit, busy, reason, found };
}
export type CustomerSearch = ReturnType<typeof useCustomerSearch>;
