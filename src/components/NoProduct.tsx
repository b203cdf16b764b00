import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { Awaiting } from './Awaiting';
import { EmptyState } from './EmptyState';
import { brand } from '../config/brand';
import type { Live } from '../hooks/useLive';

interface Props {
  live: Live<Product[]>;
  wanted?: 'any' | 'mobile';
}

/** Stands in while the products load, and when none suits the screen. */
export function NoProduct({ live, wanted = 'any' }: Props) {
  const { t } = useTranslation();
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
