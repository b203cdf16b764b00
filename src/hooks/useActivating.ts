import { movements } from '@domain/books/collections';
import { useUid } from '../stores/session';
import { useCarrierSettings } from './useCarrierSettings';
import { useLiveList } from './useLive';

/** Gives the function that tells whether the carrier's network has yet to take some new data. */
export function useIsActivating() {
  const { linked } = useCarrierSettings();
  return ({ usableAtMs }: { usableAtMs?: number | null }) =>
    linked && usableAtMs === null;
}

/** The same for the package of a call or a payment. Until that is known, it may be. */
export function usePackageActivating(id: string | undefined) {
  const { linked } = useCarrierSettings();
  const isActivating = useIsActivating();
  const uid = useUid();
  const { data } = useLiveList(linked && id ? movements(uid) : null, {
    where: [['ref', '==', id]],
  });
  return Boolean(linked && id) && (data?.some(isActivating) ?? true);
}
