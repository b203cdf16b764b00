import { lines } from '@domain/line/collections';
import { inService, isMobile } from '@domain/line/product';
import { refuse, succeed } from '@domain/result';
import { withSharing } from '@domain/share/change';
import type { Tx } from '../core/transact';
import { putLine } from '../line/lineStore';

/** Stops a line's sharing, both ways, or allows it again. */
export async function setBarred(tx: Tx, number: string, barred: boolean) {
  const line = inService((await tx.read(lines().doc(number)))[0]);
  if (!line || !isMobile(line)) {
    return refuse(line ? 'not_a_mobile_line' : 'not_found');
  }
  return succeed({ line: putLine(tx, withSharing(line, { barred })) });
}
