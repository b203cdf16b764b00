import type { Collection, Schema } from '@domain/collection';
import { useLiveDoc, type Live } from './useLive';

/** A document whose id comes from a link. Its data is null if the id names none. */
export function useLinkedDoc<T>(
  collection: Collection<T> | null,
  idSchema: Schema<string>,
  linked: string | undefined,
): Live<T | null> {
  const id = idSchema.safeParse(linked).data;
  const doc = collection && id ? collection.doc(id) : null;
  const live = useLiveDoc(doc);
  return doc ? live : { ...live, data: null };
}
