import type { z } from 'zod';

export type Schema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

/** For a collection whose shape has changed. A document with no `format` field has format 1. */
export interface Format<T> {
  /** Gives today's shape from each format that was ever stored, starting with format 1. */
  readers: ((stored: never) => T)[];
  /** Gives the last of those formats, where it is not the value itself. */
  write?(value: T): object;
}

/** Where one document lives and what it holds. */
export interface Doc<T> {
  path: string;
  schema: Schema<T>;
  format?: Format<T>;
  keptUntilMs?(value: T): number | null;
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
  format?: Format<NoInfer<T>>,
): Collection<T> => ({
  path,
  schema,
  format,
  doc: id => ({ path: `${path}/${id}`, schema, format }),
});

/**
 * Has Firestore delete each document some time after `keptUntilMs`, or never
 * while that is null. The collection needs a TTL on `deleteAt` in firestore.indexes.json.
 */
export const expiring = <T>(
  all: Collection<T>,
  keptUntilMs: (value: T) => number | null,
): Collection<T> => ({
  ...all,
  keptUntilMs,
  doc: id => ({ ...all.doc(id), keptUntilMs }),
});

const withoutExpiry = ({
  deleteAt: _,
  ...fields
}: {
  format?: number;
  deleteAt?: unknown;
}) => fields;

/** The one place where stored documents are upgraded. A later release's format only adds to the last one known. */
export function fromStored<T>(
  { format }: Pick<Doc<T>, 'format'>,
  stored: object,
): T {
  const kept = withoutExpiry(stored);
  if (!format) {
    return kept as T;
  }
  const { format: number = 1, ...fields } = kept;
  const read = format.readers[number - 1] ?? format.readers.at(-1)!;
  return read(fields as never);
}

export function toStored<T extends object>(doc: Doc<T>, value: T): object {
  const { format } = doc;
  const fields = format
    ? { format: format.readers.length, ...(format.write?.(value) ?? value) }
    : value;
  if (!doc.keptUntilMs) {
    return fields;
  }
  const untilMs = doc.keptUntilMs(value);
  return { deleteAt: untilMs === null ? null : new Date(untilMs), ...fields };
}
