import { useState } from 'react';
import type { ReasonOf } from '@domain/contract';
import type { Product } from '@domain/line/product';
import { parseWholeGB } from '@domain/share/amount';
import { answerGbRequest, setGbLimits } from '@domain/share/calls';
import { checkGiving, headroomOf } from '@domain/share/limits';
import type { Transfer } from '@domain/share/transfer';
import { useCall } from '../../../hooks/useAction';
import { useLineBeforeCall } from '../useLineBeforeCall';
import { useTransferStep } from './useTransfer';

type Mistake =
  ReasonOf<typeof answerGbRequest> | 'whole_gb' | 'more_than_asked';

function check(
  line: Product | undefined,
  request: Transfer,
  gb: number | null,
): Mistake | null {
  if (!line) {
    return 'not_your_line';
  }
  if (gb === null) {
    return 'whole_gb';
  }
  return gb > request.amountGB
    ? 'more_than_asked'
    : checkGiving(line, request.otherNumber, gb);
}

/** Accepting all or part of a request, declining it, or blocking who asked. */
export function useAnswer(request: Transfer) {
  const { id, amountGB, otherNumber } = request;
  const accepting = useTransferStep(answerGbRequest);
  const declining = useTransferStep(answerGbRequest);
  const blocking = useCall(setGbLimits);
  const line = useLineBeforeCall(request.line, accepting.busy);

  const [typed, setTyped] = useState<string>();
  const mostGB = Math.min(amountGB, line ? headroomOf(line).shareableGB : 0);
  const text = typed ?? String(Math.max(1, mostGB));
  const gb = parseWholeGB(text);
  const decline = () => declining.run({ id, answer: 'decline' });

  return {
    line,
    gb,
    amount: { value: text, mostGB, onChangeText: setTyped },
    mistake: check(line, request, gb),
    reason: accepting.reason ?? declining.reason ?? blocking.reason,
    accepting: accepting.busy,
    declining: declining.busy || blocking.busy,
    accept: () => accepting.run({ id, answer: 'accept', gb }),
    decline,
    async block() {
      const edit = { line: request.line, block: otherNumber };
      if ((await blocking.run(edit))?.ok) {
        await decline();
      }
    },
  };
}
