import { create } from 'zustand';
import type { Contract, InputOf } from '@domain/contract';
import { callFunction, type Outcome } from '../services/firebase/callFunction';
import { expireSession } from './session';

export const useOnline = create(() => true);

/** Calls a function. Any answer proves that we are online, whatever NetInfo says. */
export async function call<C extends Contract>(
  contract: C,
  input: InputOf<C>,
): Promise<Outcome<C>> {
  const wasOnline = useOnline.getState();
  const outcome = await callFunction(contract, input);
  const { reason } = outcome as { reason?: string };
  if (!wasOnline && reason !== 'unreachable') {
    useOnline.setState(true);
  }
  if (reason === 'not_signed_in') {
    expireSession();
  }
  return outcome;
}
