import { useTranslation } from 'react-i18next';
import { isPrepaid, type Product } from '@domain/line/product';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { go } from '../../navigation/go';
import { useOnline } from '../../stores/connection';
import { AmountDue } from './AmountDue';
import { AmountRow } from './AmountRow';
import { PendingPurchases } from './PendingPurchases';
import { useOpenBills } from './useBills';

/** Home's card for what a product owes, and for its balance. */
export function MoneyCard({ product }: { product: Product }) {
  const { t } = useTranslation('billing');
  const online = useOnline();
  const live = useOpenBills();
  const openBills = live.data?.filter(bill => bill.number === product.number);
  const count = live.data?.filter(
    bill => bill.number !== product.number && bill.status === 'unpaid',
  ).length;
  const prepaid = isPrepaid(product);
  return (
    <Card>
      {!openBills && !prepaid && <Awaiting live={live} />}
      {openBills && (!prepaid || openBills.length > 0) && (
        <AmountDue openBills={openBills} />
      )}
      {(prepaid || product.balanceCents > 0) && (
        <AmountRow caption={t('balance')} amountCents={product.balanceCents}>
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
      <PendingPurchases line={product.number} />
    </Card>
  );
}
