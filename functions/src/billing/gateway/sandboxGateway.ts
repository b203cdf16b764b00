import { sandboxCharges } from '@domain/billing/collections';
import type { ChargeState } from '@domain/billing/payment';
import { transact } from '../../core/transact';
import type { FundingSource, PaymentGateway } from './PaymentGateway';

interface Script {
  state: ChargeState;
  timesOut?: boolean;
}

const TEST_CARDS: Record<string, Script> = {
  '4242424242424242': { state: 'authorised' },
  '4000056655665556': { state: 'authorised' },
  '4000000000009995': { state: 'insufficient_funds' },
  '4000000000000119': { state: 'authorised', timesOut: true },
  '4000000000000341': { state: 'declined', timesOut: true },
};

const scriptFor = (source: FundingSource): Script =>
  source.kind === 'wallet'
    ? { state: 'pending' }
    : (TEST_CARDS[source.number] ?? { state: 'declined' });

/** Moves a charge on. One that does not exist yet is opened as `opening`. */
const move = (
  id: string,
  moves: Partial<Record<ChargeState, ChargeState>>,
  opening?: { state: ChargeState; amountCents: number },
) =>
  transact(async tx => {
    const doc = sandboxCharges().doc(id);
    const [stored] = await tx.read(doc);
    const charge = stored
      ? { ...stored, state: moves[stored.state] ?? stored.state }
      : opening;
    if (charge && charge.state !== stored?.state) {
      tx.put(doc, charge);
    }
    return charge?.state ?? null;
  });

/** Moves no money. It keeps a record of its own, as a real gateway would. */
export const sandboxGateway: PaymentGateway = {
  async authorise(id, amountCents, source) {
    const { state, timesOut } = scriptFor(source);
    const answer = await move(id, {}, { state, amountCents });
    if (timesOut) {
      throw new Error('The sandbox gateway timed out');
    }
    return answer;
  },
  capture: id => move(id, { authorised: 'captured' }),
  void: id =>
    move(
      id,
      { pending: 'voided', authorised: 'voided', captured: 'voided' },
      { state: 'voided', amountCents: 0 },
    ),
  // By the time anybody asks, a wallet's owner has approved.
  lookUp: id => move(id, { pending: 'authorised' }),
};
