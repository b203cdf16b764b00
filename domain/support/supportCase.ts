import { z } from 'zod';
import { refuse, succeed } from '../result';
import { transferSchema } from '../share/transfer';
import { DAY_MS } from '../time';
import { supportPolicy } from './policy';
import { appendWritten, threadSchema, type Written } from './thread';

export const CASE_CATEGORIES = [
  'no_service',
  'slow_connection',
  'calls',
  'billing',
  'share_gb',
  'equipment',
  'cancel_service',
  'other',
] as const;
export type CaseCategory = (typeof CASE_CATEGORIES)[number];

/** An agent cannot close a case: that would take away the customer's days to reopen it. */
export const AGENT_STATUSES = [
  'in_progress',
  'waiting_user',
  'resolved',
] as const;

export const caseSchema = threadSchema.extend({
  /** Digits that a customer can read out on the phone. */
  reference: z.string(),
  category: z.enum(CASE_CATEGORIES),
  description: z.string(),
  hasPhoto: z.boolean(),
  /** The transfer that it is about, as it stood then. */
  transfer: transferSchema.optional(),
  /** Read it through `caseAt`. */
  status: z.enum(['open', ...AGENT_STATUSES, 'closed']),
  /** Set while the case is resolved. */
  closesAtMs: z.number().nullable(),
});
export type SupportCase = z.infer<typeof caseSchema>;
export type CaseStatus = SupportCase['status'];

export const caseAt = (stored: SupportCase, nowMs: number): SupportCase =>
  stored.closesAtMs !== null && stored.closesAtMs <= nowMs
    ? { ...stored, status: 'closed', closesAtMs: null }
    : stored;

function withStatus(stored: SupportCase, status: CaseStatus, nowMs: number) {
  if (caseAt(stored, nowMs).status === 'closed') {
    return refuse('case_closed');
  }
  const closesAtMs =
    status === 'resolved'
      ? (stored.closesAtMs ?? nowMs + supportPolicy.reopenDays * DAY_MS)
      : null;
  return succeed({ thread: { ...stored, status, closesAtMs } });
}

/** The statuses of a case that is the agents' to move on. */
export const TO_DO_STATUSES: CaseStatus[] = ['open', 'in_progress'];

/** An agent's change of status. One that passes the turn to the customer is news to them. */
export function moveCase(
  stored: SupportCase,
  status: CaseStatus,
  nowMs: number,
) {
  const isNews = status !== stored.status && !TO_DO_STATUSES.includes(status);
  const news = isNews && { updatedAtMs: nowMs, unreadAtMs: nowMs };
  return withStatus({ ...stored, ...news }, status, nowMs);
}

const STATUS_AFTER: Record<
  Written['sender'],
  Partial<Record<CaseStatus, CaseStatus>>
> = {
  user: { waiting_user: 'in_progress', resolved: 'open' },
  agent: { open: 'in_progress' },
};

export function writeInCase(
  stored: SupportCase,
  written: Written,
  nowMs: number,
) {
  const status = STATUS_AFTER[written.sender][stored.status] ?? stored.status;
  const moved = withStatus(stored, status, nowMs);
  const queued = TO_DO_STATUSES.includes(stored.status);
  return moved.ok
    ? succeed(appendWritten(moved.thread, written, nowMs, queued))
    : moved;
}
