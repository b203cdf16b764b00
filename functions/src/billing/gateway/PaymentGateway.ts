import type { Card } from '@domain/billing/card';
import type { ChargeState } from '@domain/billing/payment';

export type FundingSource = ({ kind: 'card' } & Card) | { kind: 'wallet' };

/** The charge as it now stands, or null if there is none. It rejects if the gateway cannot tell. */
type Answer = Promise<ChargeState | null>;

/** Where a payment vendor plugs in. Every method takes our payment's id, and is safe to repeat. */
export interface PaymentGateway {
  /** Holds the money. A second call, or one after `void`, holds nothing. */
  authorise(id: string, amountCents: number, source: FundingSource): Answer;
  capture(id: string): Answer;
  /** Releases a hold or reverses a capture, also one that has yet to arrive. */
  void(id: string): Answer;
  lookUp(id: string): Answer;
}
