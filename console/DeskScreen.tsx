import type { StackScreenProps } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../src/components/RoundButton';
import { Screen } from '../src/components/Screen';
import { Tabs } from '../src/components/Tabs';
import { signOut } from '../src/stores/session';
import type { ConsoleParams } from './links';
import { OrdersQueue } from './orders/OrdersQueue';

const QUEUES = ['cases', 'chats', 'orders'] as const;

export function DeskScreen({
  route: { params },
  navigation,
}: StackScreenProps<ConsoleParams, 'Desk'>) {
  const { t } = useTranslation('agentConsole');
  const queue = QUEUES.find(name => name === params?.queue) ?? 'cases';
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
        onChange={chosen => navigation.replaceParams({ queue: chosen })}
        options={QUEUES.map(value => ({ value, label: t(`queues.${value}`) }))}
      />
      {queue === 'orders' && <OrdersQueue />}
    </Screen>
  );
}
