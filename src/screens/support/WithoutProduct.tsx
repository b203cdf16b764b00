import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../components/Awaiting';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { brand } from '../../config/brand';
import type { Live } from '../../hooks/useLive';

interface Props {
  title: string;
  live: Live<unknown>;
}

/** Stands in for a screen about a product, while they load or if there is none. */
export function WithoutProduct({ title, live }: Props) {
  const { t } = useTranslation('home');
  return (
    <Screen title={title}>
      {live.data ? (
        <EmptyState
          icon="phone-call"
          title={t('noProducts')}
          hint={t('noProductsHint', { help: brand.helpNumbers.fromAnywhere })}
        />
      ) : (
        <Awaiting live={live} />
      )}
    </Screen>
  );
}
