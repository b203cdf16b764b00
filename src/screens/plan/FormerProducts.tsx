import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { FormerProductCard } from './FormerProductCard';
import { useFormerProducts } from './useFormerProducts';

/** The way to the history of what has left the switcher. */
export function FormerProducts() {
  const { t } = useTranslation('plan');
  const products = useFormerProducts().data ?? [];
  return (
    products.length > 0 && (
      <Stack gap="sm">
        <Text variant="label" color="quiet" role="heading">
          {t('former.heading')}
        </Text>
        {products.map(product => (
          <FormerProductCard
            key={product.number}
            product={product}
            onPress={() => go('FormerProduct', { line: product.number })}
          />
        ))}
      </Stack>
    )
  );
}
