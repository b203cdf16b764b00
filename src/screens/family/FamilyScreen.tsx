import { useTranslation } from 'react-i18next';
import { byNeed } from '@domain/family/byNeed';
import { Card } from '../../components/Card';
import { LiveList } from '../../components/LiveList';
import { NoProduct } from '../../components/NoProduct';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMostToSpare } from '../share/useMostToSpare';
import { useOwnLines } from '../share/useOwnLines';
import { FamilyRow } from './FamilyRow';

export function FamilyScreen() {
  const { t } = useTranslation('family');
  const { live, lines } = useOwnLines();
  const giverFor = useMostToSpare();
  return (
    <Screen title={t('title')} scroll={false}>
      <LiveList
        live={{ ...live, data: live.data && byNeed(lines) }}
        keyOf={({ line }) => line.number}
        header={
          <Text variant="small" color="quiet">
            {t('hint')}
          </Text>
        }
        renderItem={need => (
          <Card compact>
            <FamilyRow need={need} giver={giverFor(need.line.number)} />
          </Card>
        )}
        empty={<NoProduct live={live} wanted="mobile" />}
      />
    </Screen>
  );
}
