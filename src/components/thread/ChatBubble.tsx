import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChatMessage } from '@domain/assistant/chat';
import { Text } from '../Text';
import { Bubble, type Reader } from './Bubble';
import { productName } from './caseLooks';
import { sentencesOf } from './sentencesOf';

interface Props {
  message: ChatMessage;
  reader: Reader;
  /** The button under an answer. */
  children?: ReactNode;
}

export function ChatBubble({ message, reader, children }: Props) {
  const { t } = useTranslation('assistant');
  if (message.sender !== 'bot') {
    return <Bubble message={message} reader={reader} />;
  }
  const { answer } = message;
  return (
    <Bubble message={message} reader={reader}>
      {'product' in answer && (
        <Text variant="tag" color="quiet">
          {productName(answer.product)}
        </Text>
      )}
      {sentencesOf(answer, t).map(sentence => (
        <Text key={sentence} selectable>
          {sentence}
        </Text>
      ))}
      {children}
    </Bubble>
  );
}
