import { sharingAt } from './sharing';
import { dayOf } from '../time';
import { partsAt, type Part } from './allowance';
import { renew } from './cycle';
import type { Product } from './product';

/** The line as it stands at `nowMs`, however long ago it was last written. */
export function lineAt<L extends Product>(stored: L, nowMs: number): L {
  const today = dayOf(nowMs);
  let line = stored;
  while (line.cycle.renewsOn <= today) {
    line = renew(line);
  }
  return {
    ...line,
    parts: partsAt(line.parts, nowMs),
    sharing: sharingAt(line.sharing, nowMs),
  };
}

export const withParts = <L extends Product>(
  line: L,
  added: readonly Part[],
  nowMs: number,
): L => ({ ...line, parts: partsAt([...line.parts, ...added], nowMs) });
