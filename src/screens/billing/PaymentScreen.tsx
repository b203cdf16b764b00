import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/params';
import { useLeave } from '../../navigation/useLeave';
import type { BillingParams } from './params';
import { topUpRange } from './labels';
import { PaymentForm } from './PaymentForm';
import { useQuote } from './useQuote';

function Checkout(params: NonNullable<BillingParams['Payment']>) {
  const { t } = useTranslation('billing');
  const leave = useLeave();
  const { awaited, offer, refusal } = useQuote(params);
  if (!awaited && offer) {
    return (
      <PaymentForm
        quote={offer}
        refusal={refusal}
        forPackageId={params.forPackageId}
      />
    );
  }
  return (
    <Screen title={t('payment.title')}>
      {awaited && <Awaiting live={awaited} />}
      {!awaited && refusal && (
        <EmptyState icon="info" title={t(`reasons.${refusal}`, topUpRange())}>
          {!params.line && (
            <Button
              variant="secondary"
              label={t('history.title')}
              onPress={() => leave.replace('Payments')}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}

/** A link can change the params of an open screen, which must then start afresh. */
export const PaymentScreen = ({ route }: ScreenProps<'Payment'>) => (
  <Checkout {...route.params} key={JSON.stringify(route.params)} />
);
