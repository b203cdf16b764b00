import { Card } from '../../components/Card';
import { AmountDue } from './AmountDue';
import { useOpenBills } from './useBills';

/** Home's card for a customer whose products have all gone, and whose bills have not. */
export function LeftToPay() {
  const openBills = useOpenBills().data ?? [];
  return (
    openBills.length > 0 && (
      <Card>
        <AmountDue openBills={openBills} namesService />
      </Card>
    )
  );
}
