import { useState } from 'react';
import {
  quoteBill,
  quotePackage,
  quoteTopUp,
  type Quote,
} from '@domain/billing/quote';
import { catalogueId, packages } from '@domain/plan/collections';
import { refuse, succeed } from '@domain/result';
import { useSelectedProduct } from '../../hooks/useAccount';
import { useLinkedDoc } from '../../hooks/useLinkedDoc';
import type { BillingParams } from './feature';
import { useOpenBills } from './useBills';

type Params = NonNullable<BillingParams['Payment']>;

/** Its data is null when no package is named. */
export const usePackage = (id: string | undefined) =>
  useLinkedDoc(packages(), catalogueId, id);

function useCurrentQuote({ billId, line, packageId, amountCents }: Params) {
  const { live: products, product: selected } = useSelectedProduct();
  const openBills = useOpenBills();
  const pack = usePackage(packageId);
  const awaited = (line ? [products, pack] : [products, openBills]).find(
    ({ data }) => data === undefined,
  );

  function quoteForBill() {
    const open = openBills.data ?? [];
    const unpaid = open.filter(({ status }) => status === 'unpaid');
    const bill = billId
      ? open.find(({ id }) => id === billId)
      : (unpaid.find(({ number }) => number === selected?.number) ??
        unpaid[0] ??
        open[0]);
    return bill
      ? quoteBill(bill)
      : refuse(billId ? 'not_owed' : 'nothing_owed');
  }

  function quoteForLine() {
    const product = products.data?.find(({ number }) => number === line);
    return packageId
      ? quotePackage(product, pack.data)
      : quoteTopUp(product, Number(amountCents));
  }

  return { awaited, quote: line ? quoteForLine() : quoteForBill() };
}

/**
 * What the Payment screen is for. Once something is on offer it stays, at its
 * current price: paying a bill changes its status under the form.
 */
export function useQuote(params: Params) {
  const [offered, setOffered] = useState<Quote | null>(null);
  const { awaited, quote } = useCurrentQuote(
    offered?.target.kind === 'bill'
      ? { billId: offered.target.billId }
      : params,
  );
  if (!awaited && quote.ok && quote.amountCents !== offered?.amountCents) {
    setOffered(quote);
  }
  return { awaited, quote: offered ? succeed(offered) : quote };
}
