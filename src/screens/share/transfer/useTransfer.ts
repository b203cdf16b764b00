import { z } from 'zod';
import type { InputOf } from '@domain/contract';
import type * as calls from '@domain/share/calls';
import { transfers } from '@domain/share/collections';
import { ownerBeganIt, timelineOf } from '@domain/share/story';
import {
  transferAt,
  transferSchema,
  type Transfer,
} from '@domain/share/transfer';
import { SECOND_MS } from '@domain/time';
import { useAction } from '../../../hooks/useAction';
import { useLiveList } from '../../../hooks/useLive';
import { useNow } from '../../../hooks/useNow';
import { call } from '../../../stores/connection';
import { useUid } from '../../../stores/session';
import { createStored } from '../../../stores/storedState';
import type { ShareParams } from '../params';
import { useRecentTransfers } from '../useRecentTransfers';

const useHandedOver = createStored(
  'copy',
  'share/opened',
  z.object({ copies: z.array(transferSchema) }),
  { copies: [] },
);

/** The params of a transfer's screen, which can then draw it at once, offline too. */
export function handOver(transfer: Transfer): ShareParams['Transfer'] {
  useHandedOver.save({ copies: [transfer] });
  return { id: transfer.id, role: transfer.role };
}

/** The latest that any source knows of a transfer. A transfer only ever moves forward. */
export function useTransfer({ id, role }: ShareParams['Transfer']) {
  const nowMs = useNow(SECOND_MS);
  const live = useLiveList(transfers(useUid()), { where: [['id', '==', id]] });
  const [latest] = [
    ...(live.data ?? []),
    ...(useRecentTransfers().data ?? []),
    ...useHandedOver(state => state.copies),
  ]
    .filter(copy => copy.id === id && (!role || copy.role === role))
    .sort(
      (a, b) =>
        Number(ownerBeganIt(b)) - Number(ownerBeganIt(a)) ||
        timelineOf(b).length - timelineOf(a).length,
    );
  return { live, nowMs, transfer: latest && transferAt(latest, nowMs) };
}

type Step = (typeof calls)[
  'answerGbRequest' | 'cancelGbRequest' | 'undoGbSend' | 'returnGbGift'];

/** A later step of a transfer. Its reply shows without waiting for the listener. */
export const useTransferStep = (contract: Step) =>
  useAction(async (input: InputOf<Step>) => {
    const reply = await call(contract, input);
    if (reply.ok) {
      handOver(reply.transfer);
    }
    return reply;
  });
