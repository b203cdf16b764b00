import { useTranslation } from 'react-i18next';
import { isPastDue, totalCents, type Bill } from '@domain/billing/bill';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { formatDay, formatMoney } from '../../i18n/format';
import { go } from '../../navigation/go';
import { useOnline } from '../../stores/connection';
import { AmountRow } from './AmountRow';
import { billBadge, serviceLabel } from './labels';
import { NothingDue } from './NothingDue';

interface Props {
  openBills: Bill[];
  namesService?: boolean;
}

/** The bill to pay next, and the total when there are more. */
export function AmountDue({ openBills, namesService }: Props) {
  const { t } = useTranslation('billing');
  const online = useOnline();
  const nowMs = useNow();
  const unpaid = openBills.filter(({ status }) => status === 'unpaid');
  const bill = unpaid[0] ?? openBills[0];
  if (!bill) {
    return <NothingDue />;
  }

  const late = isPastDue(bill, nowMs);
  return (
    <>
      {namesService && (
        <Text variant="label">
          {t('nextToPay', {
            service: serviceLabel(bill.productType, bill.number),
          })}
        </Text>
      )}
      <AmountRow
        caption={t(late ? 'wasDueOn' : 'dueOn', { day: formatDay(bill.dueOn) })}
        urgent={late}
        amountCents={bill.amountCents}
      >
        {bill.status === 'unpaid' ? (
          <Button
            label={t('pay')}
            disabled={!online}
            onPress={() => go('Payment', { billId: bill.id })}
          />
        ) : (
          <Badge {...billBadge(bill, nowMs)} />
        )}
      </AmountRow>
      {unpaid.length > 1 && (
        <Fact
          label={t('totalOf', { bills: unpaid.length })}
          value={formatMoney(totalCents(unpaid))}
        />
      )}
    </>
  );
}
