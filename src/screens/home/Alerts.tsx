import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { Banner } from '../../components/Banner';
import { brand } from '../../config/brand';
import { PendingCalls } from './PendingCalls';

/** What must be read before the rest of Home, gravest first. Each draws nothing while all is well. */
export function Alerts({ product }: { product: Product | undefined }) {
  const { t } = useTranslation('home');
  const help = brand.helpNumbers.fromAnywhere;
  return (
    <>
      <PendingCalls />
      {product?.status === 'suspended' && (
        <Banner tone="caution" text={t('suspended', { help })} />
      )}
    </>
  );
}
