import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { planOfferOf } from '@domain/line/renewal';
import { renewPlan } from '@domain/plan/calls';
import { dayOf, daysBetween, startOfDayMs } from '@domain/time';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCallOnce } from '../../hooks/useAction';
import { formatLastMoment, formatLine, formatMoney } from '../../i18n/format';
import { go } from '../../navigation/go';
import { Allowances } from './Allowances';
import { BalanceAfter, SpendButton } from './spendBalance';

/** What the rest of an unpaid prepaid plan's cycle costs and gives. */
export function RenewalOffer({ line }: { line: Product }) {
  const { t } = useTranslation('plan');
  const call = useCallOnce(renewPlan);
  const { number, plan, cycle } = line;
  const offer = planOfferOf(line);
  const sale = { line, priceCents: offer.priceCents };
  const price = formatMoney(offer.priceCents);
  return (
    <Screen
      title={t('renew.title')}
      footer={
        <>
          <BalanceAfter {...sale} />
          <SpendButton
            {...sale}
            call={call}
            label={t('renew.confirm', { price })}
            onSpend={() => call.run({ line: number })}
            onTopUp={() => go('TopUp', { line: number })}
          />
        </>
      }
    >
      <Card title={plan.name}>
        <Text variant="small" color="quiet">
          {t('renew.share', {
            count: daysBetween(dayOf(line.asOfMs), cycle.renewsOn),
            price: formatMoney(plan.priceCents),
          })}
        </Text>
        <Stack gap="xs">
          <Fact label={t('packages.line')} value={formatLine(line)} />
          <Allowances product={line} amounts={offer} />
          <Fact
            label={t('packages.until')}
            value={formatLastMoment(startOfDayMs(cycle.renewsOn))}
          />
          <Fact label={t('packages.price')} value={price} />
        </Stack>
      </Card>
    </Screen>
  );
}
