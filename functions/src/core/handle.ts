import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import type { z } from 'zod';
import type { Contract, ReplyOf } from '@domain/contract';
import { refuse } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import { logFailure } from './logFailure';
import { refusingDeepInput } from './refusingDeepInput';
import { RUNTIME } from './runtime';
import { BusyError } from './transact';

export interface Caller {
  uid: string;
  role: unknown;
  signedInAtMs: number;
}

export interface Context {
  caller: Caller;
  /** The caller's network address, for rate limits. */
  address: string;
  nowMs: number;
}

export const NOBODY: Caller = { uid: '', role: null, signedInAtMs: 0 };

/** A token outlives its account by up to an hour, so calls check this in the read they already make. */
export const sessionIsOpen = (
  account: { sessionsFromMs: number },
  caller: Caller,
) => caller.signedInAtMs >= account.sessionsFromMs;

function contextOf({ auth, rawRequest }: CallableRequest): Context {
  // Google's front end appends the real address; earlier entries are the caller's word.
  const forwarded = rawRequest.get('x-forwarded-for')?.split(',').at(-1);
  return {
    caller: auth
      ? {
          uid: auth.uid,
          role: auth.token.role,
          signedInAtMs: auth.token.auth_time * SECOND_MS,
        }
      : NOBODY,
    address: forwarded?.trim() ?? rawRequest.ip ?? 'local',
    nowMs: Date.now(),
  };
}

/**
 * A callable function that keeps its contract: `run` sees only a caller with
 * the right role and valid input. `invoke` is the same call without HTTP.
 */
export function handle<C extends Contract>(
  contract: C,
  run: (input: z.output<C['input']>, context: Context) => Promise<ReplyOf<C>>,
  options: CallableOptions = {},
) {
  async function invoke(data: unknown, context: Context): Promise<ReplyOf<C>> {
    const { access } = contract;
    if (access !== 'anyone' && context.caller.role !== access) {
      return refuse('not_signed_in');
    }
    const input = contract.input.safeParse(data);
    if (!input.success) {
      return refuse('invalid_input');
    }
    try {
      return await run(input.data, context);
    } catch (error) {
      if (error instanceof BusyError) {
        return refuse('busy');
      }
      throw error;
    }
  }

  const callable = onCall({ ...RUNTIME, ...options }, request =>
    invoke(request.data, contextOf(request)).catch(error => {
      logFailure(contract.name, error);
      throw new HttpsError('internal', 'internal');
    }),
  );
  return Object.assign(refusingDeepInput(callable), { invoke });
}
