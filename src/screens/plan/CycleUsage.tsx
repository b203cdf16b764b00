import { useTranslation } from 'react-i18next';
import { metersOf } from '@domain/line/meters';
import { isMobile, type Product } from '@domain/line/product';
import { dayOf, daysBetween } from '@domain/time';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../i18n/format';
import { DataCard } from './DataCard';
import { MeterBar } from './MeterBar';
import { PlanFacts } from './PlanFacts';
import { TrialOffer } from './TrialOffer';

export function CycleUsage({ product }: { product: Product }) {
  const { t } = useTranslation('plan');
  const { cycle } = product;
  const daysToRenewal = daysBetween(dayOf(useNow()), cycle.renewsOn);
  return (
    <>
      <Card>
        <Stack gap="none">
          <Text variant="title" role="heading">
            {product.plan.name}
          </Text>
          <Text variant="small" color="quiet">
            {t('usage.renews', {
              count: daysToRenewal,
              day: formatDay(cycle.renewsOn),
            })}
          </Text>
        </Stack>
        <Stack gap="xl">
          {metersOf(product).map(meter => (
            <MeterBar key={meter.kind} meter={meter} cycle={cycle} />
          ))}
        </Stack>
      </Card>
      {isMobile(product) && <DataCard parts={product.parts} />}
      <TrialOffer product={product} />
      <PlanFacts product={product} />
    </>
  );
}
