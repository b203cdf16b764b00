import type { SharingRules } from '../carrier/settings';
import { totalMB } from '../line/allowance';
import { addData, shareData } from '../line/holdings';
import { inService, type Product } from '../line/product';
import { refuse } from '../result';
import { changed, repeated, type Pair } from './change';
import { checkLine } from './limits';
import { dataMoved } from './story';
import type { Transfer } from './transfer';

/** What the receiver of a transfer could give back of it. */
export const returnableMB = (receiver: Product, transfer: Transfer) =>
  transfer.role === 'receiver' && dataMoved(transfer) && !transfer.returned
    ? totalMB(receiver.parts.filter(part => part.ref === transfer.id))
    : 0;

/**
 * `transfer` is the receiver's copy. What is left of the gift goes back with
 * the expiry that it has, and counts toward no limit or total.
 *
 * @param giverIsSame The number's holder is still the one who gave it.
 */
export function giveBack(
  { giver, receiver }: Pair,
  transfer: Transfer,
  { giverIsSame }: { giverIsSame: boolean },
  rules: SharingRules,
) {
  if (transfer.returned) {
    return repeated;
  }
  const dataMB = returnableMB(receiver, transfer);
  if (dataMB === 0) {
    return refuse('nothing_to_return');
  }
  if (!giverIsSame || !inService(giver)) {
    return refuse('sender_gone');
  }
  const reason = checkLine(receiver, rules) ?? checkLine(giver, rules);
  if (reason) {
    return refuse(reason);
  }
  const { id: ref, changedAtMs: givenAtMs } = transfer;
  const { line: emptied, taken } = shareData(
    receiver,
    { kind: 'gift_sent', ref, returned: true, otherNumber: giver.number },
    dataMB,
    grant => grant.ref === ref,
  );
  const refilled = addData(
    giver,
    {
      kind: 'gift_received',
      ref,
      returned: true,
      otherNumber: receiver.number,
    },
    taken,
  );
  return changed(
    { giver: refilled, receiver: emptied },
    { ...transfer, changedAtMs: giver.asOfMs, returned: { dataMB, givenAtMs } },
  );
}
