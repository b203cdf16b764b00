import { useTranslation } from 'react-i18next';
import { isMobile, type Product } from '@domain/line/product';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { formatMoney } from '../../i18n/format';

/** Home's card for a product's balance. */
export function MoneyCard({ product }: { product: Product }) {
  const { t } = useTranslation('billing');
  return (
    isMobile(product) && (
      <Card>
        <Fact label={t('balance')} value={formatMoney(product.balanceCents)} />
      </Card>
    )
  );
}
