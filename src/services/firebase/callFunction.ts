import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import { z } from 'zod';
import {
  REGION,
  type Contract,
  type InputOf,
  type ReplyOf,
} from '@domain/contract';
import { parseTolerantly } from '@domain/parseTolerantly';
import { refuse, succeed, type Refusal } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import { APP_VERSION } from '../../config/appVersion';
import { emulators } from '../../config/backend';
import { app } from './app';

const TIMEOUT_MS = 20 * SECOND_MS;

const functions = getFunctions(app, REGION);
if (emulators) {
  connectFunctionsEmulator(
    functions,
    emulators.host,
    emulators.ports.functions,
  );
}

/** After `unreachable` the call may or may not have taken effect. */
export type Outcome<C extends Contract> = ReplyOf<C> | Refusal<'unreachable'>;

// Any reason passes: one that this version does not know gets a general sentence.
const refusalSchema = z.object({ ok: z.literal(false), reason: z.string() });

const readReply = ({ output }: Contract, data: unknown) =>
  (data as { ok?: unknown }).ok === true
    ? succeed(parseTolerantly(output, data))
    : refusalSchema.parse(data);

export async function callFunction<C extends Contract>(
  contract: C,
  input: InputOf<C>,
): Promise<Outcome<C>> {
  try {
    const { data } = await httpsCallable(functions, contract.name, {
      timeout: TIMEOUT_MS,
    })({ ...input, appVersion: APP_VERSION });
    return readReply(contract, data);
  } catch {
    // The SDK reports a lost connection and a crashed function alike.
    return refuse('unreachable');
  }
}
