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
import { CustomerPane } from './customers/CustomerPane';
import { Matches } from './customers/Matches';
import { SearchBar } from './customers/SearchBar';
import { useCustomerSearch } from './customers/useCustomerSearch';
import type { ConsoleParams, DeskParams } from './links';
import { OrderPane } from './orders/OrderPane';
import { OrdersQueue } from './orders/OrdersQueue';
import { useWaitingCounts } from './queues';
import { SplitView } from './SplitView';
import { useGrant } from './useGrant';

const QUEUES = ['cases', 'chats', 'orders', 'customers'] as const;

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
  const show = (shown: DeskParams) => navigation.replaceParams(shown);
  const search = useCustomerSearch(show);
  useGrant();
  return (
    <Screen
      scroll={false}
      action={
        <RoundButton icon="log-out" label={t('signOut')} onPress={signOut} />
      }
    >
      <SearchBar search={search} />
      <Tabs
        label={t('title')}
        value={queue}
        counts={useWaitingCounts()}
        onChange={chosen => show({ queue: chosen })}
        options={QUEUES.map(value => ({ value, label: t(`queues.${value}`) }))}
      />
      {queue !== 'customers' ? (
        <SplitView
          {...VIEWS[queue]}
          open={id ? { uid, id } : null}
          onOpen={item => show({ queue, ...item })}
        />
      ) : uid && id ? (
        <CustomerPane key={uid} uid={uid} line={id} onOpen={show} />
      ) : (
        <Matches found={search.found} onOpen={show} />
      )}
    </Screen>
  );
}
