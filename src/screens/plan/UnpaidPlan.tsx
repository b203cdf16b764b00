import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { mayRenew } from '@domain/plan/renewal';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { go } from '../../navigation/go';

/** Offers to renew a prepaid plan whose balance was short. */
export function UnpaidPlan({ product }: { product: Product | undefined }) {
  const { t } = useTranslation('plan');
  return (
    product &&
    mayRenew(product) && (
      <Banner tone="caution" text={t('renew.unpaid')}>
        <Button
          variant="link"
          label={t('renew.action')}
          spokenLabel={t('renew.title')}
          onPress={() => go('RenewPlan', { line: product.number })}
        />
      </Banner>
    )
  );
}
