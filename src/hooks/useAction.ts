import { useRef, useState } from 'react';
import type { Contract, InputOf } from '@domain/contract';
import type { Refusal } from '@domain/result';
import { call } from '../stores/connection';
import {
  callOnce,
  isUnsettled,
  usePendingCalls,
  type OnceInput,
} from '../stores/pendingCalls';

type ReasonIn<Reply> = Reply extends Refusal<infer Reason> ? Reason : never;

/**
 * The state of a button that does something refusable. `run` gives null, and
 * does nothing, while an earlier run is under way.
 */
export function useAction<
  Args extends unknown[],
  Reply extends { ok: true } | Refusal<string>,
>(action: (...args: Args) => Promise<Reply>) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [reason, setReason] = useState<ReasonIn<Reply> | null>(null);

  async function run(...args: Args): Promise<Reply | null> {
    if (running.current) {
      return null;
    }
    running.current = true;
    setBusy(true);
    setReason(null);
    try {
      const reply = await action(...args);
      setReason(reply.ok ? null : (reply.reason as ReasonIn<Reply>));
      return reply;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, reason, clear: () => setReason(null) };
}

/** For calls that are safe to repeat. */
export const useCall = <C extends Contract>(contract: C) =>
  useAction((input: InputOf<C>) => call(contract, input));

/** For calls that move money or data. It stays busy while any such call is unsettled. */
export function useCallOnce<C extends Contract>(contract: C) {
  const action = useAction((input: OnceInput<C>) => callOnce(contract, input));
  const pending = usePendingCalls(({ calls }) =>
    calls.find(other => other.name === contract.name && isUnsettled(other)),
  );
  return {
    ...action,
    busy: action.busy || pending !== undefined,
    /** The reply was lost, and the app is finding out what happened. */
    unsure: pending?.state === 'unsure',
  };
}
