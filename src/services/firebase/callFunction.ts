import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import { z } from 'zod';
import {
  COMMON_REASONS,
  REGION,
  type Contract,
  type InputOf,
  type ReplyOf,
} from '@domain/contract';
import { refuse, type Refusal } from '@domain/result';
import { SECOND_MS } from '@domain/time';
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

const replySchema = ({ output, reasons }: Contract) =>
  z.union([
    z.object({ ok: z.literal(true) }).and(output),
    z.object({
      ok: z.literal(false),
      reason: z.enum([...COMMON_REASONS, ...reasons]),
    }),
  ]);

export async function callFunction<C extends Contract>(
  contract: C,
  input: InputOf<C>,
): Promise<Outcome<C>> {
  try {
    const { data } = await httpsCallable(functions, contract.name, {
      timeout: TIMEOUT_MS,
    })(input);
    return replySchema(contract).parse(data);
  } catch {
    // The SDK reports a lost connection and a crashed function alike.
    return refuse('unreachable');
  }
}
