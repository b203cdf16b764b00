import { z } from 'zod';

export const partSchema = z.object({
  kind: z.enum(['plan', 'package', 'trial', 'gift']),
  remainingMB: z.number().int(),
  expiresAtMs: z.number(),
  /** Set while the send that brought this gift can be undone. */
  undo: z.object({ id: z.string(), untilMs: z.number() }).optional(),
});
export type Part = z.infer<typeof partSchema>;

export const totalMB = (parts: readonly { remainingMB: number }[]) =>
  parts.reduce((sum, part) => sum + part.remainingMB, 0);

/** On a tie: the line's own data, then gifts, and last what a sender may still take back. */
const tieRank = (part: Part) =>
  part.kind === 'gift' ? (part.undo?.untilMs ?? 1) : 0;

/** What can be used at `nowMs`, in spending order, with like parts merged. */
export function partsAt(parts: readonly Part[], nowMs: number): Part[] {
  const merged = new Map<string, Part>();
  for (const { undo, ...part } of parts) {
    if (part.remainingMB > 0 && part.expiresAtMs > nowMs) {
      const open = undo && undo.untilMs > nowMs ? { undo } : null;
      const key = `${part.kind} ${part.expiresAtMs} ${open?.undo.id}`;
      const heldMB = merged.get(key)?.remainingMB ?? 0;
      merged.set(key, {
        ...part,
        ...open,
        remainingMB: heldMB + part.remainingMB,
      });
    }
  }
  return [...merged.values()].sort(
    (a, b) => a.expiresAtMs - b.expiresAtMs || tieRank(a) - tieRank(b),
  );
}

/** Splits the first `wantedMB` off parts that are in spending order. */
export function take(parts: readonly Part[], wantedMB: number) {
  const taken: Part[] = [];
  const left: Part[] = [];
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
  return { taken, left, shortMB };
}
