import { useState } from 'react';
import { requestGb, sendGb, setStandingGift } from '@domain/share/calls';
import { showFailure } from '../../../components/Toasts';
import { useCallOnce } from '../../../hooks/useAction';
import { askToNotify } from '../../../hooks/useNotices';
import { i18n } from '../../../i18n/i18n';
import { useLeave } from '../../../navigation/useLeave';
import { call } from '../../../stores/connection';
import { newCallId } from '../../../stores/pendingCalls';
import { useDraft, type Draft } from '../draft';
import { handOver } from '../transfer/useTransfer';

/** The send's own screen shows the standing gift, so only a failure needs telling. */
async function repeatMonthly(gift: { line: string; to: string; gb: number }) {
  const reply = await call(setStandingGift, {
    ...gift,
    id: newCallId(),
    when: 'each_cycle',
  });
  if (!reply.ok) {
    showFailure(
      i18n.t('standing:notRepeated', {
        why: i18n.t(`standing:reasons.${reply.reason}`),
      }),
    );
  }
}

/** Turns the draft into a transfer, and moves on to its result. */
export function useConfirm() {
  const [draft] = useState(useDraft.getState().draft);
  const [repeats, setRepeats] = useState(false);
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
      if (repeats && kind === 'send') {
        repeatMonthly({ line, to: otherNumber, gb });
      }
      leave.replace('Transfer', handOver(reply.transfer));
      if (kind === 'request') {
        askToNotify();
      }
    }
  }

  const { busy, unsure, reason } = draft?.kind === 'send' ? sending : asking;
  return { draft, repeats, setRepeats, confirm, busy, unsure, reason };
}
