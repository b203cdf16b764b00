import type { Collection } from '@domain/collection';
import { useLiveDoc, type Live } from './useLive';

// A slash would name another document, and Firestore reserves `.`, `..` and `__x__`.
const DOCUMENT_ID = /^(?!__.*__$)[\w-][\w .-]{0,127}$/;

/** A document whose id comes from a link. Its data is null if the id names none. */
export function useLinkedDoc<T>(
  collection: Collection<T> | null,
  id = '',
): Live<T | null> {
  const doc = collection && DOCUMENT_ID.test(id) ? collection.doc(id) : null;
  const live = useLiveDoc(doc);
  return doc ? live : { ...live, data: null };
}
