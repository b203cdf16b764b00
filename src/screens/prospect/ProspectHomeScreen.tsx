import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Gradient } from '../../components/Gradient';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { brand } from '../../config/brand';
import { formatMoment } from '../../i18n/format';
import { go } from '../../navigation/go';
import { useTiles } from '../../navigation/useRoutes';
import { radius, space } from '../../theme/tokens';
import { orderBadge } from '../../components/orderBadge';
import { useOwnOrders } from './useOwnOrders';

export function ProspectHomeScreen() {
  const { t } = useTranslation('prospect');
  const tiles = useTiles('prospect');
  const { orders, refresh } = useOwnOrders();
  return (
    <Screen onRefresh={refresh}>
      <Gradient style={styles.hero}>
        <Text variant="heading" color="onGradient" role="heading">
          {t('home.headline', { brand: brand.name })}
        </Text>
        <Text color="onGradient">{t('home.pitch')}</Text>
      </Gradient>
      {orders.length > 0 && (
        <Stack>
          <Text variant="label" color="quiet" role="heading">
            {t('home.orders')}
          </Text>
          {orders.map(({ id, port, status, createdAtMs }) => (
            <ListCard
              key={id}
              icon="package"
              title={t(port ? 'kinds.port' : 'kinds.new')}
              subtitle={formatMoment(createdAtMs)}
              badge={orderBadge(status)}
              onPress={() => go('OrderStatus', { id })}
            />
          ))}
        </Stack>
      )}
      <Stack>
        <Text variant="label" color="quiet" role="heading">
          {t('home.choices')}
        </Text>
        {tiles.map(({ name, icon, label, open }) => (
          <ListCard key={name} icon={icon} title={label} onPress={open} />
        ))}
      </Stack>
      <Button
        variant="link"
        icon="search"
        label={t('find.title')}
        onPress={() => go('FindOrder')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.xs, padding: space.xl, borderRadius: radius.card },
});
