import { stores, type Store } from '@domain/places/collections';
import bundledStores from '../../assets/places/stores.json';
import { useLiveList } from '../../hooks/useLive';

/** The carrier's stores once Firestore has given any; until then, the bundled ones. */
export function useStores(): Store[] {
  const { data } = useLiveList(stores(), { keep: true });
  return data?.length ? data : bundledStores;
}
