import { transfers } from '@domain/share/collections';
import type { Transfer } from '@domain/share/transfer';
import { useLiveList, type Live } from '../../../hooks/useLive';
import { useUid } from '../../../stores/session';

function useIdsStartingWith(prefix: string | undefined) {
  const uid = useUid();
  return useLiveList(prefix ? transfers(uid) : null, {
    where: [
      ['id', '>=', prefix],
      ['id', '<', `${prefix}~`],
    ],
    pageSize: 20,
  });
}

/** The transfers whose reference was typed, or null if the text cannot be one. */
export function useByReference(
  query: string,
  known: readonly Transfer[],
): Live<Transfer[]> | null {
  const upper = /^[\w-]{8,64}$/
    .exec(query.replace(/[\s#]/g, ''))?.[0]
    .toUpperCase();
  // A reference is shown in capitals, whatever the case of its id.
  const lower = upper?.toLowerCase();
  const capitals = useIdsStartingWith(upper);
  const small = useIdsStartingWith(lower);
  if (!upper) {
    return null;
  }
  if (capitals.data && small.data) {
    return {
      ...capitals,
      data: [...new Set([...capitals.data, ...small.data])],
    };
  }
  const held = known.filter(({ id }) => id.toUpperCase().startsWith(upper));
  return { ...capitals, data: held.length > 0 ? held : undefined };
}
