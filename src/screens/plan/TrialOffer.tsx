import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { checkTrial } from '@domain/plan/trial';
import { ListCard } from '../../components/ListCard';
import { useCarrierSettings } from '../../hooks/useCarrierSettings';
import { go } from '../../navigation/go';
import { trialFigures } from './trialFigures';

/** A way to the free trial, for a line that can still start it. */
export function TrialOffer({ product }: { product: Product }) {
  const { t } = useTranslation('plan');
  return checkTrial(product, useCarrierSettings()) ? null : (
    <ListCard
      icon="zap"
      tone="good"
      title={t('trial.title')}
      subtitle={t('trial.summary', trialFigures())}
      onPress={() => go('Trial')}
    />
  );
}
