import type { Collection } from '@domain/collection';
import { callId } from '@domain/contract';
import { customerUid } from '@domain/support/calls';
import { useLiveDoc, type Live } from '../../hooks/useLive';

/** One case or chat, by ids from a browser's address. Its data is null if they name none. */
export function useThread<T>(
  threadsOf: (uid: string) => Collection<T>,
  uid: string,
  id: string,
): Live<T | null> {
  const wellFormed =
    customerUid.safeParse(uid).success && callId.safeParse(id).success;
  const live = useLiveDoc(wellFormed ? threadsOf(uid).doc(id) : null);
  return wellFormed ? live : { ...live, data: null };
}
