import type { Collection } from '@domain/collection';
import { callId } from '@domain/contract';
import { customerUid } from '@domain/support/calls';
import { useLinkedDoc } from '../../hooks/useLinkedDoc';

/** One case or chat, by ids from a browser's address. Its data is null if they name none. */
export const useThread = <T>(
  threadsOf: (uid: string) => Collection<T>,
  uid: string,
  id: string,
) =>
  useLinkedDoc(
    customerUid.safeParse(uid).success ? threadsOf(uid) : null,
    callId,
    id,
  );
