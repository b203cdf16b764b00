import { create } from 'zustand';
import { isCustomers, type Contract, type InputOf } from '@domain/contract';
import { refuse, type Refusal } from '@domain/result';
import { callFunction, type Outcome } from '../services/firebase/callFunction';
import { askFor } from './confirmation';
import { checkIdle } from './idle';
import { expireSession } from './session';

export const useOnline = create(() => true);

export const useBackendAnswers = create(() => true);

/**
 * Calls a function, once an idle customer has confirmed who they are. Any
 * answer proves that we are online, whatever NetInfo says.
 */
export async function call<C extends Contract>(
  contract: C,
  input: InputOf<C>,
): Promise<Outcome<C> | Refusal<'not_confirmed'>> {
  const guarded = isCustomers(contract) && !contract.harmless;
  if (guarded && checkIdle() && !(await askFor('presence'))) {
    return refuse('not_confirmed');
  }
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
