import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { useMovements } from './useMovements';

interface Props {
  line: string;
  onPress(): void;
}

export function MovementsLink({ line, onPress }: Props) {
  const { t } = useTranslation('movements');
  // Read before they are opened, so that they are there offline too.
  useMovements(line);
  return (
    <ListCard
      icon="list"
      title={t('title')}
      subtitle={t('about')}
      onPress={onPress}
    />
  );
}
