import { useState } from 'react';
import type { ReasonOf } from '@domain/contract';
import type { Product } from '@domain/line/product';
import { parseWholeGB } from '@domain/share/amount';
import { answerGbRequest, setGbLimits } from '@domain/share/calls';
import { checkGiving } from '@domain/share/limits';
import type { Transfer } from '@domain/share/transfer';
import { useCall } from '../../../hooks/useAction';
import { useLineBeforeCall } from '../useLineBeforeCall';
import { useSharing, type Sharing } from '../useSharing';
import { useTransferStep } from './useTransfer';

type Mistake =
  ReasonOf<typeof answerGbRequest> | 'whole_gb' | 'more_than_asked';

function check(
  line: Product | undefined,
  request: Transfer,
  gb: number | null,
  { rules, otherOf }: Sharing,
): Mistake | null {
  if (!line) {
    return 'not_your_line';
  }
  if (gb === null) {
    return 'whole_gb';
  }
  return gb > request.amountGB
    ? 'more_than_asked'
    : checkGiving(line, otherOf(request.otherNumber), gb, rules);
}

/** Accepting all or part of a request, declining it, or blocking who asked. */
export function useAnswer(request: Transfer) {
  const { id, amountGB, otherNumber } = request;
  const accepting = useTransferStep(answerGbRequest);
  const declining = useTransferStep(answerGbRequest);
  const blocking = useCall(setGbLimits);
  const line = useLineBeforeCall(request.line, accepting.busy);

  const sharing = useSharing();
  const [typed, setTyped] = useState<string>();
  const mostGB = Math.min(
    amountGB,
    line ? sharing.roomOf(line).shareableGB : 0,
  );
  const text = typed ?? String(Math.max(1, mostGB));
  const gb = parseWholeGB(text);

  return {
    line,
    gb,
    amount: { value: text, mostGB, onChangeText: setTyped },
    mistake: check(line, request, gb, sharing),
    canBlock: !sharing.otherOf(otherNumber).isInAccount,
    reason: accepting.reason ?? declining.reason ?? blocking.reason,
    accepting: accepting.busy,
    declining: declining.busy || blocking.busy,
    accept: () => accepting.run({ id, answer: 'accept', gb }),
    decline: () => declining.run({ id, answer: 'decline' }),
    // A block declines the request too.
    block: () => blocking.run({ line: request.line, block: otherNumber }),
  };
}
