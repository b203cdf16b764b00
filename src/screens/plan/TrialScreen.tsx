import { useTranslation } from 'react-i18next';
import { isMobile } from '@domain/line/product';
import { checkTrial } from '@domain/plan/trial';
import { LastUpdated } from '../../components/LastUpdated';
import { NoProduct } from '../../components/NoProduct';
import { ProductSwitcher } from '../../components/ProductSwitcher';
import { Screen } from '../../components/Screen';
import { useSelectedProduct } from '../../hooks/useAccount';
import { useCarrierSettings } from '../../hooks/useCarrierSettings';
import { ActivateTrial } from './ActivateTrial';
import { TrialStatus } from './TrialStatus';
import { TrialTerms } from './TrialTerms';

export function TrialScreen() {
  const { t } = useTranslation('plan');
  const { live, choices, product } = useSelectedProduct(isMobile);
  const settings = useCarrierSettings();
  const eligible = product && !checkTrial(product, settings);
  return (
    <Screen
      title={t('trial.title')}
      footer={
        eligible && <ActivateTrial key={product.number} line={product.number} />
      }
    >
      <LastUpdated live={live} />
      {product ? (
        <>
          <ProductSwitcher choices={choices} product={product} />
          {product.trial?.status !== 'ended' && <TrialTerms />}
          <TrialStatus line={product} />
        </>
      ) : (
        <NoProduct live={live} wanted="mobile" />
      )}
    </Screen>
  );
}
