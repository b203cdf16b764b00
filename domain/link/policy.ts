import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time';
import { BYTES_PER_MB } from '../units';

export const linkPolicy = {
  mostRecords: 1000,
  mostBodyBytes: BYTES_PER_MB,
  /** For each instance. Past it a request gets 429. */
  mostRecordsUnderWay: 20_000,
  journalPage: 200,
  keyKeptMs: 30 * SECOND_MS,

  clockSkewMs: 5 * MINUTE_MS,
  longestSessionMs: 366 * DAY_MS,
  /** Less than a counter is kept, so that no repeat can find its counter gone. */
  oldestRecordMs: 90 * DAY_MS,
  countersKeptMs: 100 * DAY_MS,

  answerWithinMs: 15 * SECOND_MS,
  /** For how long a sender has an event to itself. */
  leaseMs: MINUTE_MS,
  firstRetryMs: SECOND_MS,
  longestRetryMs: 10 * MINUTE_MS,
  /** How far back `webhook replay` reaches. */
  eventsKeptMs: 30 * DAY_MS,

  /** So that a gift soon lifts the filter. */
  emptySessionSeconds: 300,
} as const;
