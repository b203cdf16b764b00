import { useTranslation } from 'react-i18next';
import type { Bill } from '@domain/billing/bill';
import { Button } from '../../components/Button';
import { go } from '../../navigation/go';
import { useOnline } from '../../stores/connection';

/** A banner's link to pay an overdue bill. */
export function PayOverdue({ bill }: { bill: Bill }) {
  const { t } = useTranslation('billing');
  return (
    <Button
      variant="link"
      label={t('pay')}
      spokenLabel={t('alerts.payOverdue')}
      disabled={!useOnline()}
      onPress={() => go('Payment', { billId: bill.id })}
    />
  );
}
