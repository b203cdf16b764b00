import { useTranslation } from 'react-i18next';
import { meterKindsOf } from '@domain/line/meters';
import { isUnlimited, type Product, type Usage } from '@domain/line/product';
import { Fact } from '../../components/Fact';
import { formatMeter } from './formatMeter';

interface Props {
  product: Product;
  amounts: Usage;
}

/** A row for each thing that a plan, or a share of it, includes. */
export function Allowances({ product, amounts }: Props) {
  const { t } = useTranslation(['plan', 'home']);
  return meterKindsOf(product).map(kind => {
    const measure = kind === 'data' ? 'dataMB' : kind;
    const none = isUnlimited(product, measure) ? 'unlimited' : 'notIncluded';
    const amount = amounts[measure];
    return (
      <Fact
        key={kind}
        label={t(`home:meters.${kind}`)}
        value={amount > 0 ? formatMeter(kind, amount) : t(`usage.${none}`)}
      />
    );
  });
}
