import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { Awaiting } from '../../components/Awaiting';
import { EmptyState } from '../../components/EmptyState';
import { brand } from '../../config/brand';
import type { Live } from '../../hooks/useLive';

interface Props {
  live: Live<Product[]>;
  wanted: 'any' | 'mobile';
}

/** Stands in while the products load, and when none suits the screen. */
export function NoProduct({ live, wanted }: Props) {
  const { t } = useTranslation('plan');
  return live.data ? (
    <EmptyState
      icon="smartphone"
      title={t(`noProduct.${wanted}`)}
      hint={t('noProduct.hint', { help: brand.helpNumbers.fromAnywhere })}
    />
  ) : (
    <Awaiting live={live} />
  );
}
