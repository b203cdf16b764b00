import { accountOf } from '@domain/account/access';
import { namedLines, type NamedLine } from '@domain/family/collections';
import { products } from '@domain/line/collections';
import { isMobile } from '@domain/line/product';
import { useUid } from '../stores/session';
import { useIsHolder, useUser } from './useAccount';
import { useLiveList } from './useLive';

/** Every mobile line of the account, by name and number: a member's own is among them. */
export function useAccountLines(): NamedLine[] {
  const uid = useUid();
  const own = useLiveList(products(uid), { keep: true });
  const listed = useLiveList(
    useIsHolder() ? null : namedLines(accountOf(uid)),
    { keep: true },
  );
  return listed.data ?? own.data?.filter(isMobile) ?? [];
}

/** For a member, the given name of the account's holder. */
export function useHolderName() {
  const { data } = useUser();
  return data && 'holderName' in data ? data.holderName : null;
}
