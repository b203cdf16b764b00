import type { StackScreenProps } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../src/components/RoundButton';
import { Screen } from '../src/components/Screen';
import { Tabs } from '../src/components/Tabs';
import { signOut } from '../src/stores/session';
import { CasePane } from './cases/CasePane';
import { CasesQueue } from './cases/CasesQueue';
import { ChatPane } from './chats/ChatPane';
import { ChatsQueue } from './chats/ChatsQueue';
import type { ConsoleParams } from './links';
import { OrderPane } from './orders/OrderPane';
import { OrdersQueue } from './orders/OrdersQueue';
import { useWaitingCounts } from './queues';
import { SplitView } from './SplitView';
import { useGrant } from './useGrant';

const QUEUES = ['cases', 'chats', 'orders'] as const;

const VIEWS = {
  cases: { Queue: CasesQueue, Pane: CasePane },
  chats: { Queue: ChatsQueue, Pane: ChatPane },
  orders: { Queue: OrdersQueue, Pane: OrderPane },
};

export function DeskScreen({
  route: { params = {} },
  navigation,
}: StackScreenProps<ConsoleParams, 'Desk'>) {
  const { t } = useTranslation('agentConsole');
  const { uid, id } = params;
  const queue = QUEUES.find(name => name === params.queue) ?? 'cases';
  useGrant();
  return (
    <Screen
      scroll={false}
      action={
        <RoundButton icon="log-out" label={t('signOut')} onPress={signOut} />
      }
    >
      <Tabs
        label={t('title')}
        value={queue}
        counts={useWaitingCounts()}
        onChange={chosen => navigation.replaceParams({ queue: chosen })}
        options={QUEUES.map(value => ({ value, label: t(`queues.${value}`) }))}
      />
      <SplitView
        {...VIEWS[queue]}
        open={id ? { uid, id } : null}
        onOpen={item => navigation.replaceParams({ queue, ...item })}
      />
    </Screen>
  );
}
