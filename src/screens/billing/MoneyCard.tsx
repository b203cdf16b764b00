import { useTranslation } from 'react-i18next';
import { totalCents } from '@domain/billing/bill';
import { isPrepaid, type Product } from '@domain/line/product';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { useIsHolder } from '../../hooks/useAccount';
import { formatMoney } from '../../i18n/format';
import { go } from '../../navigation/go';
import { useOnline } from '../../stores/connection';
import { AmountDue } from './AmountDue';
import { AmountRow } from './AmountRow';
import { PendingPurchases } from './PendingPurchases';
import { useOpenBills, useWaitingTopUps } from './useBills';

/** Home's card for what a product owes, and for its balance. */
export function MoneyCard({ product }: { product: Product }) {
  const { t } = useTranslation('billing');
  const online = useOnline();
  const live = useOpenBills();
  const { number, balanceCents } = product;
  const openBills = live.data?.filter(bill => bill.number === number);
  const count = live.data?.filter(
    bill => bill.number !== number && bill.status === 'unpaid',
  ).length;
  const waiting = useWaitingTopUps().filter(({ line }) => line === number);
  const prepaid = isPrepaid(product);
  const isHolder = useIsHolder();
  if (!isHolder && !prepaid && balanceCents === 0) {
    return <PendingPurchases line={number} />;
  }
  return (
    <Card>
      {!openBills && !prepaid && <Awaiting live={live} />}
      {isHolder && openBills && (!prepaid || openBills.length > 0) && (
        <AmountDue openBills={openBills} />
      )}
      {waiting.length > 0 && (
        <Fact
          label={t('waiting.total')}
          value={formatMoney(totalCents(waiting))}
        />
      )}
      {(prepaid || balanceCents !== 0) && (
        <AmountRow
          caption={t(balanceCents < 0 ? 'negativeBalance' : 'balance')}
          urgent={balanceCents < 0}
          amountCents={balanceCents}
        >
          <Button
            variant={prepaid ? 'primary' : 'secondary'}
            label={t('topUp.action')}
            spokenLabel={t('topUp.thisLine')}
            disabled={!online}
            onPress={() => go('TopUp')}
          />
        </AmountRow>
      )}
      {!!count && (
        <Button
          variant="link"
          label={t('otherBills', { count })}
          onPress={() => go('Bills')}
        />
      )}
      <PendingPurchases line={number} />
    </Card>
  );
}
