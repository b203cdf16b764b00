import { transfers } from '@domain/share/collections';
import type { Transfer } from '@domain/share/transfer';
import { tidy } from '@domain/text';
import { useLiveList, type Live } from '../../../hooks/useLive';
import { useSettled } from '../../../hooks/useSettled';
import { useUid } from '../../../stores/session';
import { useRecentTransfers } from '../useRecentTransfers';
import {
  historyQuery,
  isIn,
  oneRowEach,
  type HistoryView,
} from './historyQuery';
import { useByReference } from './useByReference';
import { useNumbersMatching } from './useNumbersMatching';

// Firestore allows 100 clauses, and counts each of the others once for every number.
const MOST_NUMBERS = 20;

function usePages(view: HistoryView): Live<Transfer[]> {
  const uid = useUid();
  const nobody = view.numbers?.length === 0;
  const live = useLiveList(nobody ? null : transfers(uid), {
    ...historyQuery(view),
    keep: !view.numbers && !view.month,
  });
  return nobody ? { ...live, data: [] } : live;
}

/** Until the server answers, as when offline, it picks from the rows that the device has. */
export function useHistory(chosen: HistoryView, typed: string) {
  const query = useSettled(tidy(typed));
  const known = [usePages({}), useRecentTransfers()].find(live => live.data);
  const rows = known?.data ?? [];
  const numbers = useNumbersMatching(query, rows);
  const view = { ...chosen, numbers: numbers?.slice(0, MOST_NUMBERS) };
  const pages = usePages(view);
  const referenced = useByReference(query, rows);

  const picked = rows
    .filter(isIn(view))
    .sort((a, b) => b.createdAtMs - a.createdAtMs);
  let live = pages;
  if (referenced && (referenced.data?.length || pages.data?.length === 0)) {
    live = referenced;
  } else if (!pages.data && known && picked.length > 0) {
    live = { ...pages, data: picked, updatedAtMs: known.updatedAtMs };
  }
  return {
    live: { ...live, data: live.data && oneRowEach(live.data) },
    query,
    tooManyPeople: (numbers?.length ?? 0) > MOST_NUMBERS,
  };
}
