import type { z } from 'zod';

/**
 * Makes the function that keeps, of a wider value, only the schema's fields.
 * It is for what the server has itself worked out: parsing would check it all
 * again, at many times the cost.
 */
export function fieldsOf<Schema extends z.AnyZodObject>({ shape }: Schema) {
  const fields = Object.keys(shape);
  return (wider: z.infer<Schema>) => {
    const kept: Record<string, unknown> = {};
    for (const field of fields) {
      if (wider[field] !== undefined) {
        kept[field] = wider[field];
      }
    }
    return kept as z.infer<Schema>;
  };
}
