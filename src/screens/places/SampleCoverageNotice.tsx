import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { coverage } from './coverage';

export function SampleCoverageNotice() {
  const { t } = useTranslation('places');
  return (
    coverage.sample && <Banner tone="caution" text={t('coverage.sample')} />
  );
}
