import { useTranslation } from 'react-i18next';
import { standingFailures } from '@domain/billing/standing';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useNow } from '../../hooks/useNow';
import { formatMoney } from '../../i18n/format';
import { go } from '../../navigation/go';
import { describePurchase } from './labels';
import { useSeenFailures } from './seenFailures';
import { usePayments } from './usePayments';

/** Payments that failed while the customer was not looking, each until they open it or pay again. */
export function FailedPayments() {
  const { t } = useTranslation(['billing', 'common']);
  const seen = useSeenFailures(({ ids }) => ids);
  return standingFailures(usePayments().data ?? [], useNow())
    .filter(({ id }) => !seen.includes(id))
    .map(({ id, target, amountCents }) => (
      <Banner
        key={id}
        tone="bad"
        text={t('alerts.failed', {
          ...describePurchase(target),
          amount: formatMoney(amountCents),
        })}
      >
        <Button
          variant="link"
          label={t('common:view')}
          spokenLabel={t('alerts.seeFailed')}
          onPress={() => go('Receipt', { id })}
        />
      </Banner>
    ));
}
