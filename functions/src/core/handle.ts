import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import type { z } from 'zod';
import { isMember } from '@domain/account/access';
import { people, type Person } from '@domain/account/collections';
import { sessionIsOpen } from '@domain/account/session';
import {
  isCustomers,
  isHoldersOnly,
  type Contract,
  type ReplyOf,
} from '@domain/contract';
import { refuse } from '@domain/result';
import { agents } from '@domain/support/collections';
import { SECOND_MS } from '@domain/time';
import { logFailure } from './logFailure';
import { refusingDeepInput } from './refusingDeepInput';
import { RUNTIME } from './runtime';
import {
  sessionChecks,
  CallerRefusedError,
  type SessionCheck,
} from './sessionCheck';
import { BusyError, Tx } from './transact';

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

/** An agent's session lasts for as long as their grant. */
const sessionCheckOf = (caller: Caller): SessionCheck =>
  caller.role === 'agent'
    ? { doc: agents().doc(caller.uid), isOpen: () => true }
    : {
        doc: people().doc(caller.uid),
        isOpen: (person: Person) => sessionIsOpen(person, caller),
      };

/** Throws, before `work` has committed or replied, if the caller's session has ended or their app is too old. */
function inSession<R>(check: SessionCheck, work: () => Promise<R>) {
  return sessionChecks.run(check, async () => {
    const reply = await work();
    if (!check.passed) {
      await new Tx().read();
    }
    return reply;
  });
}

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
 * the right role and valid input, and gets past its first `tx.read` only in an
 * open session. `invoke` is the same call without HTTP.
 */
export function handle<C extends Contract>(
  contract: C,
  run: (input: z.output<C['input']>, context: Context) => Promise<ReplyOf<C>>,
  options: CallableOptions = {},
) {
  async function invoke(data: unknown, context: Context): Promise<ReplyOf<C>> {
    const { caller } = context;
    const role = isCustomers(contract) ? 'customer' : contract.access;
    if (role !== 'anyone' && caller.role !== role) {
      return refuse('not_signed_in');
    }
    const input = contract.input.safeParse(data);
    if (!input.success) {
      return refuse('invalid_input');
    }
    const answer = async () =>
      isMember(caller.uid) && isHoldersOnly(contract, input.data)
        ? refuse('holder_only')
        : run(input.data, context);
    const check = sessionCheckOf(caller);
    if (role === 'customer' && !contract.anyVersion) {
      check.app = { version: (data as { appVersion?: unknown }).appVersion };
    }
    try {
      return await (role === 'anyone' ? answer() : inSession(check, answer));
    } catch (error) {
      if (error instanceof CallerRefusedError) {
        return refuse(error.reason);
      }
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
