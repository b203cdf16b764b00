import { useTranslation } from 'react-i18next';
import { Awaiting } from '../Awaiting';
import { EmptyState } from '../EmptyState';
import type { Live } from '../../hooks/useLive';

/** Stands in for a case or a chat that is still loading, or does not exist. */
export function MissingThread({ live }: { live: Live<unknown> }) {
  const { t } = useTranslation('support');
  return live.data === null ? (
    <EmptyState icon="search" title={t('missing')} hint={t('missingHint')} />
  ) : (
    <Awaiting live={live} />
  );
}
