import { z } from 'zod';
import { transferAt, type Transfer } from '@domain/share/transfer';
import type { Tx } from '../core/transact';

/** What a recorded call made, as it stands at `nowMs`. */
export async function readMade(
  tx: Tx,
  { kind, path }: { kind: string; path: string },
  nowMs: number,
): Promise<unknown> {
  const [thing] = await tx.read({ path, schema: z.unknown() });
  return kind === 'transfer' ? transferAt(thing as Transfer, nowMs) : thing;
}
