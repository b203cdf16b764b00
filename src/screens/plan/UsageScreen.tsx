import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '../../components/LastUpdated';
import { NoProduct } from '../../components/NoProduct';
import { ProductSwitcher } from '../../components/ProductSwitcher';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useSelectedProduct } from '../../hooks/useAccount';
import { CycleUsage } from './CycleUsage';
import { FormerProducts } from './FormerProducts';
import { UsageHistory } from './UsageHistory';
import { useUsageMonths } from './useUsageMonths';

const VIEWS = ['cycle', 'history'] as const;
type UsageView = (typeof VIEWS)[number];

export function UsageScreen() {
  const { t } = useTranslation('plan');
  const [view, setView] = useState<UsageView>('cycle');
  const { live, choices, product } = useSelectedProduct();
  // Read before its tab is opened, so that the history is there offline too.
  const months = useUsageMonths(product);
  const shown = view === 'cycle' ? live : months;

  return (
    <Screen title={t('usage.title')} onRefresh={shown.retry}>
      <LastUpdated live={shown} />
      {product ? (
        <>
          <ProductSwitcher choices={choices} product={product} />
          <Tabs<UsageView>
            label={t('usage.period')}
            value={view}
            onChange={setView}
            options={VIEWS.map(value => ({
              value,
              label: t(`usage.views.${value}`),
            }))}
          />
          {view === 'cycle' ? (
            <CycleUsage product={product} />
          ) : (
            <UsageHistory product={product} months={months} />
          )}
        </>
      ) : (
        <NoProduct live={live} />
      )}
      <FormerProducts />
    </Screen>
  );
}
