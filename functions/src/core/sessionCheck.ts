import { AsyncLocalStorage } from 'node:async_hooks';
import { mustUpdate } from '@domain/carrier/appVersion';
import type { CarrierSettings } from '@domain/carrier/settings';
import type { Doc } from '@domain/collection';

export class CallerRefusedError extends Error {
  constructor(readonly reason: 'not_signed_in' | 'update_required') {
    super(reason);
  }
}

/**
 * A token outlives its session by up to an hour. So that no handler can forget
 * to ask, and none pays a round trip for it, each `Tx` of a call adds `doc` to
 * its first read.
 */
export interface SessionCheck<T = unknown> {
  doc: Doc<T>;
  isOpen(stored: T): boolean;
  /** Given if `minAppVersion` applies to the call. */
  app?: { version: unknown };
  passed?: boolean;
  /** From then on the call finishes what it began. It may itself have ended the session. */
  committed?: boolean;
}

/** That of the call under way. */
export const sessionChecks = new AsyncLocalStorage<SessionCheck | undefined>();

export function judgeSession(
  check: SessionCheck,
  stored: unknown,
  settings: CarrierSettings,
) {
  if (!stored || !check.isOpen(stored)) {
    throw new CallerRefusedError('not_signed_in');
  }
  if (check.app && mustUpdate(check.app.version, settings)) {
    throw new CallerRefusedError('update_required');
  }
  check.passed = true;
}
