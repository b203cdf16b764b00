import { useTranslation } from 'react-i18next';
import { leaveChat } from '@domain/assistant/calls';
import type { Chat } from '@domain/assistant/chat';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useCall } from '../../hooks/useAction';
import { explain } from '../../components/thread/explain';

/** Says that messages now go to an agent, with the way back to the assistant. */
export function HandOffBanner({ chat }: { chat: Chat }) {
  const { t } = useTranslation('assistant');
  const { run, busy, reason } = useCall(leaveChat);
  const state = t(chat.status === 'waiting' ? 'waiting' : 'withAgent');
  return (
    <Banner
      tone={reason ? 'bad' : 'brand'}
      icon="headphones"
      text={reason ? explain(reason) : state}
    >
      <Button
        variant="link"
        label={t('leave')}
        spokenLabel={t('leaveSpoken')}
        busy={busy}
        onPress={() => run({ chatId: chat.id })}
      />
    </Banner>
  );
}
