import { useTranslation } from 'react-i18next';
import { isMobile } from '@domain/line/product';
import { NeedsConnection } from '../../../components/NeedsConnection';
import { NoProduct } from '../../../components/NoProduct';
import { ProductSwitcher } from '../../../components/ProductSwitcher';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { useSelectedProduct } from '../../../hooks/useAccount';
import { BlockedNumbers } from './BlockedNumbers';
import { CarrierLimits } from './CarrierLimits';
import { OwnLimits } from './OwnLimits';

export function LimitsScreen() {
  const { t } = useTranslation('share');
  const { live, choices, product: line } = useSelectedProduct(isMobile);
  return (
    <Screen title={t('limits.title')}>
      <NeedsConnection />
      {!line && <NoProduct live={live} wanted="mobile" />}
      {choices.length > 1 && (
        <ProductSwitcher choices={choices} product={line} />
      )}
      {line && (
        <Stack key={line.number} gap="lg">
          <OwnLimits line={line} />
          <BlockedNumbers line={line} />
          <CarrierLimits line={line} />
        </Stack>
      )}
    </Screen>
  );
}
