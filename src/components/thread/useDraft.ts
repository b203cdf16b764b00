import { nanoid } from 'nanoid';
import { z } from 'zod';
import type { Result } from '@domain/result';
import { draftSchema, type Draft } from '@domain/support/calls';
import { checkMessage } from '@domain/support/thread';
import { useAction } from '../../hooks/useAction';
import { createStored } from '../../stores/storedState';
import type { SupportReason } from './explain';

const useDrafts = createStored(
  'outbox',
  'drafts',
  z.record(draftSchema.optional()),
  {},
);

/**
 * What is being typed in one thread. It is kept on the device until the server
 * has it, and keeps its id until it is edited, so that a retry cannot double it.
 */
export function useDraft(
  threadKey: string,
  post: (draft: Draft) => Promise<Result<object, SupportReason>>,
) {
  const draft = useDrafts(drafts => drafts[threadKey]);
  const store = (text: string) =>
    useDrafts.save({ [threadKey]: text ? { id: nanoid(), text } : undefined });

  const sending = useAction(async (sent: Draft) => {
    const checked = checkMessage(sent.text);
    const reply = checked.ok ? await post(sent) : checked;
    const typed = useDrafts.getState()[threadKey]?.text;
    if (reply.ok && typed?.startsWith(sent.text)) {
      // What was typed while it travelled starts the next message.
      store(typed.slice(sent.text.length).trimStart());
    }
    return reply;
  });

  return {
    text: draft?.text ?? '',
    busy: sending.busy,
    reason: sending.reason,
    type(text: string) {
      sending.clear();
      store(text);
    },
    send: () => draft && sending.run(draft),
  };
}

export type DraftState = ReturnType<typeof useDraft>;
