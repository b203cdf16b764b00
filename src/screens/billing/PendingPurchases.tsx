import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { formatMoney } from '../../i18n/format';
import { describePurchase } from './labels';
import { usePendingPayments } from './usePayments';

/** A line's top-ups and packages that await the gateway, so that nobody buys them twice. */
export function PendingPurchases({ line }: { line: string }) {
  const { t } = useTranslation('billing');
  return usePendingPayments()
    .filter(({ target }) => target.kind !== 'bill' && target.line === line)
    .map(({ id, target, amountCents }) => (
      <Banner
        key={id}
        tone="caution"
        icon="clock"
        text={t('awaitingConfirmation', {
          what: describePurchase(target).title,
          amount: formatMoney(amountCents),
        })}
      />
    ));
}
