import { useState } from 'react';
import { requestGb, sendGb } from '@domain/share/calls';
import { useCallOnce } from '../../../hooks/useAction';
import { askToNotify } from '../../../hooks/useNotices';
import { useLeave } from '../../../navigation/useLeave';
import { useDraft, type Draft } from '../draft';
import { handOver } from '../transfer/useTransfer';

/** Turns the draft into a transfer, and moves on to its result. */
export function useConfirm() {
  const [draft] = useState(useDraft.getState().draft);
  const leave = useLeave();
  const sending = useCallOnce(sendGb);
  const asking = useCallOnce(requestGb);

  async function confirm({ kind, line, otherNumber, gb }: Draft) {
    // Were the app to restart now, it must not offer the same transfer again.
    useDraft.save({ draft: null });
    const reply = await (kind === 'send'
      ? sending.run({ line, to: otherNumber, gb })
      : asking.run({ line, from: otherNumber, gb }));
    if (reply?.ok) {
      useDraft.save({ lastMadeId: reply.transfer.id });
      leave.replace('Transfer', handOver(reply.transfer));
      if (kind === 'request') {
        askToNotify();
      }
    }
  }

  const { busy, unsure, reason } = draft?.kind === 'send' ? sending : asking;
  return { draft, confirm, busy, unsure, reason };
}
