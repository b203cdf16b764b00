import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { Banner } from '../../components/Banner';
import { formatData } from '../../i18n/format';
import { Forecast } from './Forecast';
import { OwedData } from './OwedData';

/** What the data's figures do not say by themselves. */
export function DataNotes({ product }: { product: Product }) {
  const { t } = useTranslation('plan');
  const { overageMB } = product.cycle;
  return (
    <>
      <OwedData product={product} />
      {overageMB > 0 && (
        <Banner
          tone="caution"
          text={t('usage.overage', { amount: formatData(overageMB) })}
        />
      )}
      <Forecast product={product} />
    </>
  );
}
