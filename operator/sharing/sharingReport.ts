import { isMember } from '@domain/account/access';
import { dataMoved } from '@domain/share/story';
import { transferAt, type Transfer } from '@domain/share/transfer';
import { dayOf, spanOfDay, startOfDayMs, type Day } from '@domain/time';
import { MB_PER_GB } from '@domain/units';
import { firestore } from '../../functions/src/core/admin';
import { parentOf, streamOf } from '../../functions/src/core/streamOf';

const TOP_RECIPIENTS = 20;

/** Over both days and those between. A request counts on the day it was made, and data on the day it moved. */
export async function sharingReport(since: Day, until: Day, nowMs: number) {
  const isWithin = (atMs: number) =>
    atMs >= startOfDayMs(since) && atMs < spanOfDay(until).toMs;
  const days = new Map<
    Day,
    { gb: number; transfers: number; returnedGB: number }
  >();
  const dayAt = (atMs: number) =>
    days.get(dayOf(atMs)) ??
    days
      .set(dayOf(atMs), { gb: 0, transfers: 0, returnedGB: 0 })
      .get(dayOf(atMs))!;
  const requests = {
    pending: 0,
    accepted: 0,
    declined: 0,
    cancelled: 0,
    expired: 0,
  };
  const recipients = new Map<string, { senders: Set<string>; gb: number }>();

  function add(transfer: Transfer) {
    const {
      kind,
      status,
      amountGB,
      createdAtMs,
      changedAtMs,
      returned,
      otherNumber: to,
    } = transfer;
    if (kind === 'request' && isWithin(createdAtMs)) {
      requests[status as keyof typeof requests]++;
    }
    const movedAtMs = returned?.givenAtMs ?? changedAtMs;
    if (dataMoved(transfer) && isWithin(movedAtMs)) {
      dayAt(movedAtMs).gb += amountGB;
      dayAt(movedAtMs).transfers++;
      const { senders = new Set<string>(), gb = 0 } = recipients.get(to) ?? {};
      recipients.set(to, {
        senders: senders.add(transfer.line),
        gb: gb + amountGB,
      });
    }
    if (returned && isWithin(changedAtMs)) {
      dayAt(changedAtMs).returnedGB += returned.dataMB / MB_PER_GB;
    }
  }

  const changed = firestore()
    .collectionGroup('transfers')
    .where('role', '==', 'giver')
    .where('changedAtMs', '>=', startOfDayMs(since))
    .orderBy('changedAtMs');
  for await (const doc of streamOf(changed)) {
    if (!isMember(parentOf(doc))) {
      add(transferAt(doc.data() as Transfer, nowMs));
    }
  }

  return {
    since,
    until,
    days: [...days]
      .sort(([a], [b]) => a.localeCompare(b))
      .map(([day, totals]) => ({ day, ...totals })),
    requests,
    topRecipients: [...recipients]
      .map(([number, { senders, gb }]) => ({
        number,
        senders: senders.size,
        gb,
      }))
      .sort((a, b) => b.senders - a.senders || b.gb - a.gb)
      .slice(0, TOP_RECIPIENTS),
  };
}
