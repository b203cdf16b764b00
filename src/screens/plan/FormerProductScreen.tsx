import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../components/Awaiting';
import { EmptyState } from '../../components/EmptyState';
import { LastUpdated } from '../../components/LastUpdated';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { go } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/params';
import { FormerProductCard } from './FormerProductCard';
import { MovementsLink } from './MovementsLink';
import { UsageHistory } from './UsageHistory';
import { useFormerProducts } from './useFormerProducts';
import { useUsageMonths } from './useUsageMonths';

/** What a holder keeps of a product that was cancelled or handed over. */
export function FormerProductScreen({ route }: ScreenProps<'FormerProduct'>) {
  const { t } = useTranslation('plan');
  const { line } = route.params;
  const live = useFormerProducts();
  const product = live.data?.find(({ number }) => number === line);
  const months = useUsageMonths(product);
  return (
    <Screen title={t('former.title')}>
      <LastUpdated live={months} />
      {!live.data && <Awaiting live={live} />}
      {live.data && !product && (
        <EmptyState icon="smartphone" title={t('reasons.not_found')} />
      )}
      {product && (
        <>
          <FormerProductCard product={product} />
          <ListCard
            icon="file-text"
            title={t('former.bills')}
            subtitle={t('former.billsHint')}
            onPress={() => go('Bills')}
          />
          {product.type !== 'landline' && (
            <MovementsLink
              line={line}
              onPress={() => go('Movements', { line })}
            />
          )}
          <UsageHistory product={product} months={months} />
        </>
      )}
    </Screen>
  );
}
