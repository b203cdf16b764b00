import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { Banner } from '../../components/Banner';
import { formatData } from '../../i18n/format';

export function OwedData({ product: { owedMB } }: { product: Product }) {
  const { t } = useTranslation('plan');
  return (
    owedMB > 0 && (
      <Banner
        tone="caution"
        text={t('usage.owed', { amount: formatData(owedMB) })}
      />
    )
  );
}
