import { z } from 'zod';
import { collection } from '../collection';

const auditRecordSchema = z.object({
  atMs: z.number(),
  agent: z.string(),
  action: z.enum([
    'search',
    'look_up',
    'end_sessions',
    'bar_sharing',
    'allow_sharing',
    'goodwill',
  ]),
  dni: z.string().optional(),
  number: z.string().optional(),
  /** What was searched for, or the GB given. */
  detail: z.string().optional(),
  reason: z.string().optional(),
});
export type AuditRecord = z.infer<typeof auditRecordSchema>;

/** What each agent looked at and did. Append-only, and server only. */
export const auditLog = () => collection('auditLog', auditRecordSchema);

/** By agent: what they gave on their latest day of giving. Server only. */
export const goodwillDays = () =>
  collection('goodwillDays', z.object({ day: z.string(), gb: z.number() }));
