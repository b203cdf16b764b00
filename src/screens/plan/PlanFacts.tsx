import { useTranslation } from 'react-i18next';
import { metersOf, type Meter } from '@domain/line/meters';
import { isPrepaid, type Product } from '@domain/line/product';
import { addDays } from '@domain/time';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Stack } from '../../components/Stack';
import { formatDay, formatMoney } from '../../i18n/format';
import { formatMeter } from './formatMeter';

/** What the plan itself includes, without packages, gifts or the trial. */
export function PlanFacts({ product }: { product: Product }) {
  const { t } = useTranslation(['plan', 'home', 'common']);
  const { plan, nextPlan, cycle } = product;

  function allowanceOf({ kind, limit }: Meter) {
    const amount = plan[kind === 'data' ? 'dataMB' : kind];
    if (amount > 0) {
      return formatMeter(kind, amount);
    }
    return t(limit ? 'usage.notIncluded' : 'usage.unlimited');
  }

  return (
    <Card title={t('facts.title')}>
      <Stack gap="xs">
        <Fact
          label={t('facts.service')}
          value={t(`common:productTypes.${product.type}`)}
        />
        {metersOf({ ...product, trial: null }).map(meter => (
          <Fact
            key={meter.kind}
            label={t(`home:meters.${meter.kind}`)}
            value={allowanceOf(meter)}
          />
        ))}
        {isPrepaid(product) ? (
          <Fact
            label={t('balance')}
            value={formatMoney(product.balanceCents)}
          />
        ) : (
          <Fact label={t('facts.price')} value={formatMoney(plan.priceCents)} />
        )}
        <Fact
          label={t('facts.cycle')}
          value={t('facts.days', {
            from: formatDay(cycle.startsOn),
            to: formatDay(addDays(cycle.renewsOn, -1)),
          })}
        />
      </Stack>
      {nextPlan && (
        <Banner
          tone="brand"
          text={t(isPrepaid(product) ? 'facts.next' : 'facts.nextBilled', {
            day: formatDay(cycle.renewsOn),
            name: nextPlan.name,
            price: formatMoney(nextPlan.priceCents),
          })}
        />
      )}
    </Card>
  );
}
