import type { Product } from '@domain/line/product';
import { BillAlerts } from '../billing/BillAlerts';
import { UnpaidPlan } from '../plan/UnpaidPlan';
import { PendingCalls } from './PendingCalls';

/** What must be read before the rest of Home, gravest first. Each draws nothing while all is well. */
export function Alerts({ product }: { product: Product | undefined }) {
  return (
    <>
      <PendingCalls />
      <BillAlerts product={product} />
      <UnpaidPlan product={product} />
    </>
  );
}
