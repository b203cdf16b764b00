import { useTranslation } from 'react-i18next';
import { useOnline } from '../stores/connection';
import { Banner } from './Banner';

/** Goes beside a button that is disabled offline, to give the reason. */
export function NeedsConnection() {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Banner tone="caution" icon="wifi-off" text={t('needsConnection')} />
  );
}
