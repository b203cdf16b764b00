import { z } from 'zod';
import { GRANT_KINDS } from '../books/ledger';
import type { Standing } from '../books/replay';
import { sumOf } from '../sum';

export const partSchema = z.object({
  kind: z.enum(GRANT_KINDS),
  remainingMB: z.number().int(),
  expiresAtMs: z.number(),
  /** The transfer that brought a gift. */
  ref: z.string().optional(),
});
export type Part = z.infer<typeof partSchema>;

type Sized = Pick<Part, 'remainingMB'>;

export const totalMB = (parts: readonly Sized[]) =>
  sumOf(parts, part => part.remainingMB);

/** Makes one of the parts that differ only in size. */
export function merged(parts: readonly Part[]): Part[] {
  const byTerms = new Map<string, Part>();
  for (const part of parts) {
    const terms = `${part.kind} ${part.expiresAtMs} ${part.ref}`;
    const earlierMB = byTerms.get(terms)?.remainingMB ?? 0;
    byTerms.set(terms, { ...part, remainingMB: earlierMB + part.remainingMB });
  }
  return [...byTerms.values()];
}

export const partsOf = (held: Standing['held']) =>
  merged(
    held.map(({ grant: { kind, expiresAtMs, ref }, remainingMB }) => ({
      kind,
      remainingMB,
      expiresAtMs,
      ...(ref && { ref }),
    })),
  );

/** Parts as transfers and the journal tell of them. */
export const datedData = (parts: readonly Part[]) =>
  parts.map(({ remainingMB, expiresAtMs }) => ({
    dataMB: remainingMB,
    expiresAtMs,
  }));

/** Splits the first `wantedMB` off parts that are in spending order. */
export function take<P extends Sized>(parts: readonly P[], wantedMB: number) {
  const taken: P[] = [];
  const left: P[] = [];
  let shortMB = wantedMB;
  for (const part of parts) {
    const takenMB = Math.min(shortMB, part.remainingMB);
    shortMB -= takenMB;
    if (takenMB > 0) {
      taken.push({ ...part, remainingMB: takenMB });
    }
    if (takenMB < part.remainingMB) {
      left.push({ ...part, remainingMB: part.remainingMB - takenMB });
    }
  }
  return { taken, left };
}
