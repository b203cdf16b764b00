import { useTranslation } from 'react-i18next';
import { billingPolicy } from '@domain/billing/policy';
import { Banner } from '../../components/Banner';
import { bindField } from '../../components/bindField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Fact } from '../../components/Fact';
import { Field } from '../../components/Field';
import { NeedsConnection } from '../../components/NeedsConnection';
import { NoProduct } from '../../components/NoProduct';
import { ProductSwitcher } from '../../components/ProductSwitcher';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatMoney } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/params';
import { useOnline } from '../../stores/connection';
import { AmountRow } from './AmountRow';
import { topUpRange } from './labels';
import { PendingPurchases } from './PendingPurchases';
import { useTopUpForm } from './useTopUpForm';

export function TopUpScreen({ route }: ScreenProps<'TopUp'>) {
  const { t } = useTranslation(['billing', 'common']);
  const online = useOnline();
  const { live, choices, product, form, amountCents, choose, shortfall } =
    useTopUpForm(route.params);
  if (!product) {
    return (
      <Screen title={t('topUp.title')}>
        <NoProduct live={live} wanted="mobile" />
      </Screen>
    );
  }

  const suspended = product.status === 'suspended';
  return (
    <Screen
      title={t('topUp.title')}
      footer={
        <>
          <NeedsConnection />
          <Button
            label={t('common:continue')}
            disabled={!online || suspended}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ProductSwitcher choices={choices} product={product} />
      <PendingPurchases line={product.number} />
      {suspended && (
        <Banner tone="caution" text={t('reasons.line_suspended')} />
      )}
      {shortfall && (
        <Banner
          tone="brand"
          text={t('topUp.forPackage', {
            amount: formatMoney(shortfall.neededCents),
            name: shortfall.pack.name,
          })}
        />
      )}
      <Text variant="title" role="heading">
        {t('topUp.howMuch')}
      </Text>
      <Chips
        inPairs
        label={t('topUp.howMuch')}
        value={amountCents}
        onChange={choose}
        options={billingPolicy.topUp.presetsCents.map(value => ({
          value,
          label: formatMoney(value),
        }))}
      />
      <Field
        {...bindField(form, 'amount')}
        label={t('topUp.amount')}
        hint={t('topUp.range', topUpRange())}
        inputMode="decimal"
        maxLength={24}
        onSubmitEditing={form.submitForm}
      />
      <Card>
        <AmountRow caption={t('balance')} amountCents={product.balanceCents} />
        {amountCents !== null && (
          <Fact
            label={t('topUp.balanceAfter')}
            value={formatMoney(product.balanceCents + amountCents)}
          />
        )}
      </Card>
    </Screen>
  );
}
