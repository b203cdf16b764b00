import { AsyncLocalStorage } from 'node:async_hooks';
import type { Doc } from '@domain/collection';

export class SessionEndedError extends Error {}

/**
 * A token outlives its session by up to an hour. So that no handler can forget
 * to ask, and none pays a round trip for it, each `Tx` of a call adds `doc` to
 * its first read.
 */
export interface SessionCheck<T = unknown> {
  doc: Doc<T>;
  isOpen(stored: T): boolean;
  passed?: boolean;
  /** From then on the call finishes what it began. It may itself have ended the session. */
  committed?: boolean;
}

/** That of the call under way. */
export const sessionChecks = new AsyncLocalStorage<SessionCheck>();

export function judgeSession(check: SessionCheck, stored: unknown) {
  check.passed = Boolean(stored) && check.isOpen(stored);
  if (!check.passed) {
    throw new SessionEndedError();
  }
}
