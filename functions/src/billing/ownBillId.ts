import { createHash } from 'node:crypto';
import type { Day } from '@domain/time';

/** The id of a bill that the carrier did not name. Ids appear in links and so in logs, where a phone number must not. */
export function ownBillId(day: Day, ...distinctions: string[]) {
  const digest = createHash('sha256').update(distinctions.join(' '));
  const mark = digest.digest('hex').slice(0, 12).toUpperCase();
  return `${day.replaceAll('-', '')}-${mark}`;
}
