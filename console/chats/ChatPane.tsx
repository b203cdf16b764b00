import { useTranslation } from 'react-i18next';
import { answerChat, endChat } from '@domain/assistant/calls';
import { chatMessages, chats } from '@domain/assistant/collections';
import { Button } from '../../src/components/Button';
import { useCall } from '../../src/hooks/useAction';
import { ChatBubble } from '../../src/components/thread/ChatBubble';
import { MessageList } from '../../src/components/thread/MessageList';
import { MissingThread } from '../../src/components/thread/MissingThread';
import { useDraft } from '../../src/components/thread/useDraft';
import { useThread } from '../../src/components/thread/useThread';
import { call } from '../../src/stores/connection';
import type { ItemKey } from '../SplitView';
import { ThreadPane } from '../ThreadPane';

export function ChatPane({ uid = '', id: chatId }: ItemKey) {
  const { t } = useTranslation('agentConsole');
  const live = useThread(chats, uid, chatId);
  const ending = useCall(endChat);
  const draft = useDraft(`${uid}/chats/${chatId}`, sent =>
    call(answerChat, { ...sent, uid, chatId }),
  );
  if (!live.data) {
    return <MissingThread live={live} />;
  }
  const ended = live.data.status === 'ended';
  return (
    <ThreadPane
      thread={live.data}
      refusal={ending.reason}
      control={
        !ended && (
          <Button
            variant="secondary"
            label={t('endChat')}
            busy={ending.busy}
            onPress={() => ending.run({ uid, chatId })}
          />
        )
      }
      draft={draft}
      enterSends
      over={ended && t('chatEnded')}
    >
      <MessageList
        messages={chatMessages(uid, chatId)}
        renderMessage={message => (
          <ChatBubble message={message} reader="agent" />
        )}
      />
    </ThreadPane>
  );
}
