import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { Card } from '../../../components/Card';
import { CardRow } from '../../../components/CardRow';
import { useIsHolder } from '../../../hooks/useAccount';
import { go } from '../../../navigation/go';
import { useStandingGifts } from '../standing/useStandingGifts';

export function MoreWays({ line }: { line: Product }) {
  const { t } = useTranslation(['standing', 'movements']);
  const count = useStandingGifts().length;
  const isHolder = useIsHolder();
  return (
    <Card compact>
      {(isHolder || count > 0) && (
        <CardRow
          icon="calendar"
          title={t('title')}
          subtitle={t('count', { count })}
          onPress={() => go('StandingGifts')}
        />
      )}
      <CardRow
        icon="list"
        title={t('movements:title')}
        subtitle={t('movements:about')}
        onPress={() => go('Movements', { line: line.number })}
      />
    </Card>
  );
}
