import { useTranslation } from 'react-i18next';
import { planStateOf } from '@domain/line/cycle';
import { metersOf } from '@domain/line/meters';
import { isMobile, isUnlimited, type Product } from '@domain/line/product';
import { renewalShortfallCents } from '@domain/plan/renewal';
import { dayOf, daysBetween } from '@domain/time';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDay, formatMoney } from '../../i18n/format';
import { go } from '../../navigation/go';
import { DataCard } from './DataCard';
import { MeterBar } from './MeterBar';
import { MovementsLink } from './MovementsLink';
import { PlanFacts } from './PlanFacts';
import { TrialOffer } from './TrialOffer';
import { UnpaidPlan } from './UnpaidPlan';
import { hasMovements } from './useMovements';

export function CycleUsage({ product }: { product: Product }) {
  const { t } = useTranslation('plan');
  const { renewsOn } = product.cycle;
  const state = planStateOf(product);
  const shortCents = state === 'unpaid' ? 0 : renewalShortfallCents(product);
  return (
    <>
      <UnpaidPlan product={product} />
      <Card>
        <Stack gap="none">
          <Text variant="title" role="heading">
            {product.plan.name}
          </Text>
          <Text variant="small" color="quiet">
            {t(`usage.next.${state}`, {
              count: daysBetween(dayOf(product.asOfMs), renewsOn),
              day: formatDay(renewsOn),
            })}
          </Text>
          {shortCents > 0 && (
            <Text variant="small" color="caution">
              {t('renew.shortAhead', { amount: formatMoney(shortCents) })}
            </Text>
          )}
        </Stack>
        <Stack gap="xl">
          {metersOf(product).map(meter => (
            <MeterBar key={meter.kind} meter={meter} product={product} />
          ))}
        </Stack>
      </Card>
      {hasMovements(product) && (
        <MovementsLink line={product.number} onPress={() => go('Movements')} />
      )}
      {isMobile(product) && !isUnlimited(product, 'dataMB') && (
        <DataCard parts={product.parts} />
      )}
      <TrialOffer product={product} />
      <PlanFacts product={product} />
    </>
  );
}
