import { accountOf } from '@domain/account/access';
import { namedLines, type NamedLine } from '@domain/family/collections';
import { products } from '@domain/line/collections';
import { isMobile } from '@domain/line/product';
import { useUid } from '../stores/session';
import { useIsHolder, useUser } from './useAccount';
import { useContactNames } from './useContacts';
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

/** What a member knows of the account's holder. Null for the holder. */
export function useMembership() {
  const { data } = useUser();
  return data && 'holderName' in data ? data : null;
}

/** Gives the name that the account or the customer's contacts have for a number of ten digits. */
export function useNames() {
  const lines = useAccountLines();
  const member = useMembership();
  const contactNameOf = useContactNames();
  return (number: string) =>
    lines.find(line => line.number === number)?.name ??
    contactNameOf(number) ??
    (number === member?.holderLine ? member.holderName : undefined);
}
