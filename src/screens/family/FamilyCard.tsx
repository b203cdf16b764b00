import { useTranslation } from 'react-i18next';
import { byNeed } from '@domain/family/byNeed';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { go } from '../../navigation/go';
import { useMostToSpare } from '../share/useMostToSpare';
import { useOwnLines } from '../share/useOwnLines';
import { FamilyRow } from './FamilyRow';

const MOST_ROWS = 4;

/** For the holder of several mobile lines: who is lowest. */
export function FamilyCard() {
  const { t } = useTranslation('family');
  const { lines } = useOwnLines();
  const giverFor = useMostToSpare();
  const fits = lines.length <= MOST_ROWS;
  return (
    lines.length > 1 && (
      <Card title={t('title')}>
        {byNeed(lines)
          .slice(0, fits ? MOST_ROWS : MOST_ROWS - 1)
          .map(need => (
            <FamilyRow
              key={need.line.number}
              need={need}
              giver={giverFor(need.line.number)}
            />
          ))}
        {!fits && (
          <Button
            variant="link"
            label={t('seeAll', { count: lines.length })}
            onPress={() => go('Family')}
          />
        )}
      </Card>
    )
  );
}
