import { useTranslation } from 'react-i18next';
import { planStateOf } from '@domain/line/cycle';
import { isPrepaid, type Product } from '@domain/line/product';
import { addDays } from '@domain/time';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Stack } from '../../components/Stack';
import { formatDay, formatMoney } from '../../i18n/format';
import { Allowances } from './Allowances';

/** What the plan itself includes, without packages, gifts or the trial. */
export function PlanFacts({ product }: { product: Product }) {
  const { t } = useTranslation(['plan', 'common']);
  const { plan, nextPlan, cycle } = product;
  return (
    <Card title={t('facts.title')}>
      <Stack gap="xs">
        <Fact
          label={t('facts.service')}
          value={t(`common:productTypes.${product.type}`)}
        />
        <Allowances product={product} amounts={plan} />
        {plan.priceCents > 0 && (
          <Fact label={t('facts.price')} value={formatMoney(plan.priceCents)} />
        )}
        {isPrepaid(product) && (
          <Fact
            label={t('balance')}
            value={formatMoney(product.balanceCents)}
          />
        )}
        {planStateOf(product) !== 'upcoming' && (
          <Fact
            label={t('facts.cycle')}
            value={t('facts.days', {
              from: formatDay(cycle.startsOn),
              to: formatDay(addDays(cycle.renewsOn, -1)),
            })}
          />
        )}
      </Stack>
      {nextPlan && (
        <Banner
          tone="brand"
          text={t(nextPlan.priceCents > 0 ? 'facts.nextBilled' : 'facts.next', {
            day: formatDay(cycle.renewsOn),
            name: nextPlan.name,
            price: formatMoney(nextPlan.priceCents),
          })}
        />
      )}
    </Card>
  );
}
