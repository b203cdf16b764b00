import { useTranslation } from 'react-i18next';
import { givenNameOf, initialsOf } from '@domain/text';
import { LastUpdated } from '../../components/LastUpdated';
import { NoProduct } from '../../components/NoProduct';
import { ProductSwitcher } from '../../components/ProductSwitcher';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSelectedProduct, useUser } from '../../hooks/useAccount';
import { go } from '../../navigation/go';
import { MoneyCard } from '../billing/MoneyCard';
import { FamilyCard } from '../family/FamilyCard';
import { InboxCard } from '../share/inbox/InboxCard';
import { UnreadThreads } from '../support/UnreadThreads';
import { Alerts } from './Alerts';
import { PlanCard } from './PlanCard';
import { Shortcuts } from './Shortcuts';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const user = useUser().data;
  // A member whose line has no name goes by its number.
  const name = user && ('dni' in user ? givenNameOf(user.name) : user.name);
  const { live, choices, product } = useSelectedProduct();

  return (
    <Screen
      onRefresh={live.retry}
      action={
        <RoundButton
          label={t('account')}
          icon="user"
          initials={initialsOf(user?.name ?? '') || undefined}
          onPress={() => go('Settings')}
        />
      }
    >
      <LastUpdated live={live} />
      {!!name && (
        <Stack accessible gap="none">
          <Text color="quiet">{t('hello')}</Text>
          <Text variant="heading">{name}</Text>
        </Stack>
      )}
      <Alerts product={product} />
      <InboxCard />
      <UnreadThreads most={1} />
      {!product && <NoProduct live={live} />}
      {product && (
        <>
          <ProductSwitcher choices={choices} product={product} />
          <PlanCard product={product} />
          <Shortcuts product={product} />
          <FamilyCard />
          <MoneyCard product={product} />
        </>
      )}
    </Screen>
  );
}
