import type { z } from 'zod';

export type Schema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

/** Where one document lives and what it holds. */
export interface Doc<T> {
  path: string;
  schema: Schema<T>;
}

export interface Collection<T> extends Doc<T> {
  doc(id: string): Doc<T>;
}

/**
 * Declares a Firestore collection for both sides. Declarations live in each
 * feature's `collections.ts`, where the rules test finds them.
 */
export const collection = <T>(
  path: string,
  schema: Schema<T>,
): Collection<T> => ({
  path,
  schema,
  doc: id => ({ path: `${path}/${id}`, schema }),
});
