import type { Product } from '@domain/line/product';
import { isRunningLow } from '@domain/share/runningLow';
import { BillAlerts } from '../billing/BillAlerts';
import { UnpaidPlan } from '../plan/UnpaidPlan';
import { RunningLow } from '../share/low/RunningLow';
import { PendingCalls } from './PendingCalls';

/** What must be read before the rest of Home, gravest first. Each draws nothing while all is well. */
export function Alerts({ product }: { product: Product | undefined }) {
  return (
    <>
      <PendingCalls />
      <BillAlerts product={product} />
      <UnpaidPlan product={product} />
      {product && isRunningLow(product) && <RunningLow line={product} />}
    </>
  );
}
