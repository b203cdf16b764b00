import { useTranslation } from 'react-i18next';
import { byDay } from '@domain/books/movement';
import { dayOf } from '@domain/time';
import { EmptyState } from '../../components/EmptyState';
import { LiveList } from '../../components/LiveList';
import { MovementDay } from '../../components/movements/MovementDay';
import { NoProduct } from '../../components/NoProduct';
import { ProductSwitcher } from '../../components/ProductSwitcher';
import { Screen } from '../../components/Screen';
import { useSelectedProduct } from '../../hooks/useAccount';
import { useNames } from '../../hooks/useFamily';
import { go } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/params';
import { FormerProductCard } from './FormerProductCard';
import { LineFunds } from './LineFunds';
import { OwedData } from './OwedData';
import { useFormerProducts } from './useFormerProducts';
import { hasMovements, useMovements } from './useMovements';

export function MovementsScreen({ route }: ScreenProps<'Movements'>) {
  const { t } = useTranslation('movements');
  const line = route.params?.line;
  const { choices, product, ...products } = useSelectedProduct(choice =>
    line ? choice.number === line : hasMovements(choice),
  );
  const former = useFormerProducts().data?.find(one => one.number === line);
  const number = (product ?? former)?.number;
  const live = useMovements(number);
  const nameOf = useNames();
  if (!number) {
    return (
      <Screen title={t('title')}>
        <NoProduct live={products.live} wanted="mobile" />
      </Screen>
    );
  }

  return (
    <Screen title={t('title')} scroll={false}>
      <LiveList
        live={{ ...live, data: live.data && byDay(live.data) }}
        keyOf={([{ atMs }]) => dayOf(atMs)}
        header={
          <>
            {former && <FormerProductCard product={former} />}
            {product && (
              <>
                <ProductSwitcher choices={choices} product={product} />
                <LineFunds line={product} />
                <OwedData product={product} />
              </>
            )}
          </>
        }
        renderItem={day => (
          <MovementDay
            movements={day}
            nameOf={nameOf}
            onOpenGift={id => go('Transfer', { id })}
          />
        )}
        empty={
          <EmptyState icon="list" title={t('empty')} hint={t('emptyHint')} />
        }
      />
    </Screen>
  );
}
