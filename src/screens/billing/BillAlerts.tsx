import { useTranslation } from 'react-i18next';
import { billStatusAt, totalCents } from '@domain/billing/bill';
import type { Product } from '@domain/line/product';
import { Banner } from '../../components/Banner';
import { useNow } from '../../hooks/useNow';
import { formatMoney } from '../../i18n/format';
import { FailedPayments } from './FailedPayments';
import { serviceLabel } from './labels';
import { LeftToPay } from './LeftToPay';
import { PayOverdue } from './PayOverdue';
import { Suspension } from './Suspension';
import { useOpenBills } from './useBills';

/** Home's notices about money: failed payments, the open product's suspension, and whatever else is overdue. */
export function BillAlerts({ product }: { product: Product | undefined }) {
  const { t } = useTranslation('billing');
  const nowMs = useNow();
  const suspended = product?.status === 'suspended' && product.number;
  const overdue = (useOpenBills().data ?? []).filter(
    bill =>
      billStatusAt(bill, nowMs) === 'overdue' && bill.number !== suspended,
  );
  const [oldest] = overdue;
  return (
    <>
      <FailedPayments />
      <Suspension product={product} />
      {oldest && (
        <Banner
          tone="bad"
          text={t('alerts.overdue', {
            count: overdue.length,
            amount: formatMoney(totalCents(overdue)),
            service: serviceLabel(oldest.productType, oldest.number),
          })}
        >
          <PayOverdue bill={oldest} />
        </Banner>
      )}
      {!product && <LeftToPay />}
    </>
  );
}
