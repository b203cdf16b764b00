import { CommonActions, useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid';
import { useState } from 'react';
import { askAssistant } from '@domain/assistant/calls';
import { currentChat, isErased } from '@domain/assistant/chat';
import { chats } from '@domain/assistant/collections';
import type { Draft } from '@domain/support/calls';
import { useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useLiveList } from '../../hooks/useLive';
import { askToNotify } from '../../hooks/useNotices';
import { useNow } from '../../hooks/useNow';
import { call } from '../../stores/connection';
import { useUid } from '../../stores/session';
import { useDraft } from '../../components/thread/useDraft';
import { useReading } from '../support/useReading';

const RECENT_CHATS = 10;

/**
 * The chat on screen, and the ways to write in it. Writing after it has ended,
 * or with none on screen, starts another.
 */
export function useChat(line: string, chosenId: string | undefined) {
  const navigation = useNavigation();
  const choose = (id: string | undefined) =>
    navigation.dispatch(CommonActions.setParams({ id }));
  const nowMs = useNow();
  const live = useLiveList(chats(useUid()), {
    orderBy: ['updatedAtMs', 'desc'],
    pageSize: RECENT_CHATS,
  });
  const user = useUser().data;
  const recent = live.data?.filter(one => !isErased(one, user)) ?? [];
  const current = currentChat(recent, nowMs);
  const chat = recent.find(({ id }) => id === chosenId) ?? current;
  useReading('chat', chat);

  // Held until the listener has it, so that two quick questions start one chat.
  const [nextId, setNextId] = useState(() => nanoid());
  if (recent.some(({ id }) => id === nextId)) {
    setNextId(nanoid());
  }

  async function post(message: Draft, handOff = false) {
    const open = [chat, current].find(one => one && one.status !== 'ended');
    const chatId = open?.id ?? nextId;
    const reply = await call(askAssistant, {
      ...message,
      chatId,
      line,
      handOff,
    });
    if (reply.ok && chosenId && chosenId !== chatId) {
      choose(undefined);
    }
    if (reply.ok && handOff) {
      askToNotify();
    }
    return reply;
  }

  return {
    live,
    chat,
    others: recent.filter(other => other !== chat),
    choose,
    draft: useDraft('assistant', post),
    /** Sends a ready-made text, leaving the draft alone. */
    quick: useAction((text: string, handOff: boolean) =>
      post({ id: nanoid(), text }, handOff),
    ),
  };
}
