import { useTranslation } from 'react-i18next';
import type { Product, ProductType } from '@domain/line/product';
import { selectProduct } from '../hooks/useAccount';
import { formatLine } from '../i18n/format';
import { Chips } from './Chips';
import type { IconName } from './Icon';

export const PRODUCT_ICONS: Record<ProductType, IconName> = {
  mobile_postpaid: 'smartphone',
  mobile_prepaid: 'smartphone',
  fibre: 'wifi',
  broadband: 'globe',
  landline: 'phone',
};

interface Props {
  choices: readonly Product[];
  product: Product | undefined;
  /** Without it, the choice holds across screens. */
  onChange?(number: string): void;
}

/** Takes what `useSelectedProduct` gives. */
export function ProductSwitcher({
  choices,
  product,
  onChange = selectProduct,
}: Props) {
  const { t } = useTranslation();

  function labelOf(choice: Product) {
    const { type, number } = choice;
    if (type !== 'fibre' && type !== 'broadband') {
      return formatLine(choice);
    }
    const name = t(`productTypes.${type}`);
    const hasTwin = choices.filter(other => other.type === type).length > 1;
    return hasTwin ? `${name} ${number}` : name;
  }

  return (
    <Chips
      scroll
      label={t('products')}
      value={product?.number}
      onChange={onChange}
      options={choices.map(choice => ({
        value: choice.number,
        label: labelOf(choice),
        icon: PRODUCT_ICONS[choice.type],
      }))}
    />
  );
}
