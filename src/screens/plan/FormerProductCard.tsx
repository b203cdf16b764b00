import { useTranslation } from 'react-i18next';
import { formatPhone } from '@domain/identity/phone';
import type { FormerProduct } from '@domain/plan/collections';
import { dayOf } from '@domain/time';
import { ListCard } from '../../components/ListCard';
import { PRODUCT_ICONS } from '../../components/ProductSwitcher';
import { formatDay } from '../../i18n/format';

interface Props {
  product: FormerProduct;
  onPress?(): void;
}

export function FormerProductCard({ product, onPress }: Props) {
  const { t } = useTranslation('plan');
  return (
    <ListCard
      icon={PRODUCT_ICONS[product.type]}
      tone="quiet"
      title={formatPhone(product.number)}
      subtitle={t('former.until', {
        plan: product.planName,
        day: formatDay(dayOf(product.endedAtMs)),
      })}
      onPress={onPress}
    />
  );
}
