import { useTranslation } from 'react-i18next';
import { totalCents } from '@domain/billing/bill';
import { suspensionOf } from '@domain/billing/standing';
import type { Product } from '@domain/line/product';
import { Banner } from '../../components/Banner';
import { brand } from '../../config/brand';
import { useNow } from '../../hooks/useNow';
import { formatMoney } from '../../i18n/format';
import { PayOverdue } from './PayOverdue';
import { useOpenBills } from './useBills';
import { usePayments } from './usePayments';

/** Says that a product is suspended, what it owes, and what happens next. */
export function Suspension({ product }: { product: Product | undefined }) {
  const { t } = useTranslation('billing');
  const nowMs = useNow();
  const records = {
    openBills: useOpenBills().data ?? [],
    payments: usePayments().data ?? [],
  };
  if (product?.status !== 'suspended') {
    return null;
  }
  const { debt, owed } = suspensionOf(product.number, records, nowMs);
  return (
    <Banner
      tone={debt === 'owed' ? 'bad' : 'caution'}
      text={t(`alerts.suspended.${debt}`, {
        amount: formatMoney(totalCents(owed)),
        help: brand.helpNumbers.fromAnywhere,
      })}
    >
      {owed[0] && <PayOverdue bill={owed[0]} />}
    </Banner>
  );
}
