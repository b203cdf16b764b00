import type { z } from 'zod';
import type { Schema } from './collection';

/** True if the only fault is a word that the schema does not list. */
function isUnknownWord(issue: z.ZodIssue, data: unknown): boolean {
  const value = issue.path.reduce<unknown>(
    (inner, step) => (inner as Record<string, unknown> | null)?.[step],
    data,
  );
  return (
    typeof value === 'string' &&
    (issue.code === 'invalid_enum_value' ||
      issue.code === 'invalid_union_discriminator')
  );
}

/**
 * Parses what a newer server may have written. A kind or status that this
 * version does not know passes as it is; any other fault throws.
 */
export function parseTolerantly<T>(schema: Schema<T>, data: unknown): T {
  const parsed = schema.safeParse(data);
  if (parsed.success) {
    return parsed.data;
  }
  if (parsed.error.issues.every(issue => isUnknownWord(issue, data))) {
    return data as T;
  }
  throw parsed.error;
}
