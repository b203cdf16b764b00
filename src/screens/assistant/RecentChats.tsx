import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Chat } from '@domain/assistant/chat';
import { ListCard } from '../../components/ListCard';
import { RoundButton } from '../../components/RoundButton';
import { Sheet } from '../../components/Sheet';
import { formatMoment } from '../../i18n/format';

interface Props {
  chats: readonly Chat[];
  onChoose(id: string): void;
}

/** The top bar's way back to what an agent, or the assistant, said before. */
export function RecentChats({ chats, onChoose }: Props) {
  const { t } = useTranslation('assistant');
  const [shown, setShown] = useState(false);
  return (
    <>
      <RoundButton
        icon="clock"
        tone="quiet"
        label={t('recent')}
        onPress={() => setShown(true)}
      />
      {shown && (
        <Sheet title={t('recent')} onClose={() => setShown(false)}>
          {chats.map(chat => (
            <ListCard
              key={chat.id}
              icon={chat.handedOff ? 'headphones' : 'message-circle'}
              title={chat.preview}
              subtitle={formatMoment(chat.updatedAtMs)}
              onPress={() => {
                setShown(false);
                onChoose(chat.id);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
