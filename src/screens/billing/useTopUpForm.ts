import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { parseTopUp, topUpToAfford } from '@domain/billing/topUp';
import { isMobile } from '@domain/line/product';
import { CENTS_PER_PESO } from '@domain/units';
import { useSelectedProduct } from '../../hooks/useAccount';
import { formatNumber } from '../../i18n/format';
import { go } from '../../navigation/go';
import type { BillingParams } from './params';
import { topUpRange } from './labels';
import { usePackage } from './useQuote';

const asTyped = (cents: number) =>
  formatNumber(cents / CENTS_PER_PESO, cents % CENTS_PER_PESO ? 2 : 0);

export function useTopUpForm({ line, packageId }: BillingParams['TopUp'] = {}) {
  const { t } = useTranslation('billing');
  const selection = useSelectedProduct(
    choice => isMobile(choice) && (!line || choice.number === line),
  );
  const { product } = selection;
  const pack = usePackage(packageId).data;
  const neededCents =
    pack && product ? topUpToAfford(pack.priceCents, product) : 0;

  const form = useFormik({
    initialValues: { amount: neededCents ? asTyped(neededCents) : '' },
    enableReinitialize: true,
    validate({ amount }) {
      const parsed = parseTopUp(amount);
      return parsed.ok
        ? {}
        : { amount: t(`topUp.faults.${parsed.reason}`, topUpRange()) };
    },
    async onSubmit({ amount }) {
      const parsed = parseTopUp(amount);
      if (parsed.ok && product) {
        go('Payment', {
          line: product.number,
          amountCents: String(parsed.cents),
          ...(pack && { forPackageId: pack.id }),
        });
      }
    },
  });

  const typed = parseTopUp(form.values.amount);
  return {
    ...selection,
    form,
    amountCents: typed.ok ? typed.cents : null,
    choose: (cents: number) => form.setFieldValue('amount', asTyped(cents)),
    shortfall: pack && neededCents > 0 ? { pack, neededCents } : null,
  };
}
