import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isWithAgents } from '@domain/assistant/chat';
import { chatMessages } from '@domain/assistant/collections';
import { Awaiting } from '../../components/Awaiting';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { NoProduct } from '../../components/NoProduct';
import { ProductSwitcher } from '../../components/ProductSwitcher';
import { Screen } from '../../components/Screen';
import { useSelectedProduct } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/params';
import { useOnline } from '../../stores/connection';
import { space } from '../../theme/tokens';
import { explain } from '../../components/thread/explain';
import { MessageList } from '../../components/thread/MessageList';
import { AnswerButton } from './AnswerButton';
import { ChatBubble } from '../../components/thread/ChatBubble';
import { HandOffBanner } from './HandOffBanner';
import { QuestionBox } from './QuestionBox';
import { QuickQuestions } from './QuickQuestions';
import { RecentChats } from './RecentChats';
import { useChat } from './useChat';

export function AssistantScreen({ route }: ScreenProps<'Assistant'>) {
  const { t } = useTranslation('assistant');
  const online = useOnline();
  const { choices, product, live: products } = useSelectedProduct();
  const { live, chat, others, choose, draft, quick } = useChat(
    product?.number ?? '',
    route.params?.id,
  );
  const withAgents = chat && isWithAgents(chat);
  const handOff = () => quick.run(t('quick.agent'), true);

  if (!product) {
    return (
      <Screen title={t('title')}>
        <NoProduct live={products} />
      </Screen>
    );
  }
  const questions = (
    <QuickQuestions
      product={product}
      wrap={!chat}
      disabled={!online || quick.busy}
      onAsk={quick.run}
    />
  );
  return (
    <Screen
      title={t('title')}
      scroll={false}
      action={
        others.length > 0 && <RecentChats chats={others} onChoose={choose} />
      }
      footer={
        live.data && (
          <>
            {quick.reason && <Banner tone="bad" text={explain(quick.reason)} />}
            {withAgents ? <HandOffBanner chat={chat} /> : chat && questions}
            <QuestionBox draft={draft} />
          </>
        )
      }
    >
      {choices.length > 1 && !withAgents && (
        <View style={styles.switcher}>
          <ProductSwitcher choices={choices} product={product} />
        </View>
      )}
      {!live.data && <Awaiting live={live} />}
      <MessageList
        messages={chat ? chatMessages(chat.uid, chat.id) : null}
        opening={
          live.data &&
          !chat && (
            <>
              <EmptyState
                icon="message-circle"
                title={t('welcome')}
                hint={t('welcomeHint')}
              />
              {questions}
            </>
          )
        }
        renderMessage={message => (
          <ChatBubble message={message} reader="user">
            {message.sender === 'bot' && (
              <AnswerButton
                answer={message.answer}
                onHandOff={chat?.handedOff ? undefined : handOff}
              />
            )}
          </ChatBubble>
        )}
        closing={
          chat?.status === 'ended' && <Banner tone="quiet" text={t('ended')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: space.xl, paddingVertical: space.sm },
});
