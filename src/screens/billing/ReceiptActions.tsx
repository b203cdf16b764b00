import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Payment } from '@domain/billing/payment';
import { Button } from '../../components/Button';
import { useLeave } from '../../navigation/useLeave';

function paramsToRepeat({ target, amountCents }: Payment) {
  switch (target.kind) {
    case 'bill':
      return { billId: target.billId };
    case 'topup':
      return { line: target.line, amountCents: String(amountCents) };
    case 'package':
      return { line: target.line, packageId: target.packageId };
  }
}

interface Props {
  payment: Payment;
  forPackageId?: string;
}

export function ReceiptActions({ payment, forPackageId }: Props) {
  const { t } = useTranslation(['billing', 'common']);
  const leave = useLeave();
  const navigation = useNavigation();
  const failed = payment.status === 'failed';
  const packageId = payment.status === 'succeeded' && forPackageId;
  return (
    <>
      {failed && (
        <Button
          label={t('receipt.tryAgain')}
          onPress={() =>
            leave.replace('Payment', {
              ...paramsToRepeat(payment),
              ...(forPackageId && { forPackageId }),
            })
          }
        />
      )}
      {!!packageId && (
        <Button
          label={t('receipt.backToPackage')}
          onPress={() =>
            navigation.dispatch(StackActions.popTo('Packages', { packageId }))
          }
        />
      )}
      <Button
        variant={failed || packageId ? 'link' : 'primary'}
        label={t('common:done')}
        onPress={leave.toStart}
      />
    </>
  );
}
