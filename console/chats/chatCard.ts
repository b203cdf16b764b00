import type { Chat } from '@domain/assistant/chat';
import { isAgentsTurn } from '@domain/support/thread';
import { i18n } from '../../src/i18n/i18n';
import { threadCard } from '../threadCard';

const TONES = {
  needsReply: 'caution',
  answered: 'good',
  ended: 'quiet',
  neverAnswered: 'bad',
} as const;

function stateOf(chat: Chat) {
  if (chat.status === 'ended') {
    return chat.agentRepliedAtMs === null ? 'neverAnswered' : 'ended';
  }
  return isAgentsTurn(chat) ? 'needsReply' : 'answered';
}

export function chatCard(chat: Chat) {
  const state = stateOf(chat);
  return {
    ...threadCard(chat, chat.planName),
    badge: { label: i18n.t(`agentConsole:${state}`), tone: TONES[state] },
  };
}
