import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

export function NoMatches() {
  const { t } = useTranslation('contacts');
  return (
    <EmptyState
      icon="search"
      tone="quiet"
      title={t('search.none')}
      hint={t('search.noneHint')}
    />
  );
}
