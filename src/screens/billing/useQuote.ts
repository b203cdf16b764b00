import { useState } from 'react';
import {
  quoteBill,
  quotePackage,
  quoteTopUp,
  type Quote,
} from '@domain/billing/quote';
import { catalogueId, packages } from '@domain/plan/collections';
import { refuse } from '@domain/result';
import { useSelectedProduct } from '../../hooks/useAccount';
import { useLinkedDoc } from '../../hooks/useLinkedDoc';
import type { BillingParams } from './params';
import { useOpenBills } from './useBills';

type Params = NonNullable<BillingParams['Payment']>;

export interface Offer extends Quote {
  /** The price before it changed on screen. */
  earlierCents?: number;
}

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
  const [offer, setOffer] = useState<Offer | null>(null);
  const { awaited, quote } = useCurrentQuote(
    offer?.target.kind === 'bill' ? { billId: offer.target.billId } : params,
  );
  if (!awaited && quote.ok && quote.amountCents !== offer?.amountCents) {
    setOffer({ ...quote, earlierCents: offer?.amountCents });
  }
  return { awaited, offer, refusal: quote.ok ? null : quote.reason };
}
export type QuoteRefusal = ReturnType<typeof useQuote>['refusal'];
