import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isMobile, isPrepaid } from '@domain/line/product';
import { packages } from '@domain/plan/collections';
import { checkPackage, isOfferedTo } from '@domain/plan/packages';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { LiveList } from '../../components/LiveList';
import { NeedsConnection } from '../../components/NeedsConnection';
import { NoProduct } from '../../components/NoProduct';
import { ProductSwitcher } from '../../components/ProductSwitcher';
import { Screen } from '../../components/Screen';
import { useSelectedProduct } from '../../hooks/useAccount';
import { useLiveList } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/params';
import { useOnline } from '../../stores/connection';
import { LineFunds } from './LineFunds';
import { PackageCard } from './PackageCard';
import { PurchaseSheet } from './PurchaseSheet';
import { TrialOffer } from './TrialOffer';
import { usePurchase } from './usePurchase';

export function PackagesScreen({ route }: ScreenProps<'Packages'>) {
  const { t } = useTranslation('plan');
  const online = useOnline();
  const focused = useIsFocused();
  const { live, choices, product } = useSelectedProduct(isMobile);
  const catalogue = useLiveList(packages(), {
    orderBy: ['priceCents', 'asc'],
    keep: true,
  });
  const purchase = usePurchase();

  if (!product) {
    return (
      <Screen title={t('packages.title')}>
        <NoProduct live={live} wanted="mobile" />
      </Screen>
    );
  }

  const offered = catalogue.data?.filter(pack => isOfferedTo(product, pack));
  const packageId = route.params?.packageId;
  const chosen = purchase.activation
    ? purchase.placed?.pack
    : offered?.find(({ id }) => id === packageId);
  return (
    <Screen title={t('packages.title')} scroll={false}>
      <LiveList
        live={{ ...catalogue, data: offered }}
        keyOf={pack => pack.id}
        header={
          <>
            <ProductSwitcher choices={choices} product={product} />
            <LineFunds line={product} />
            <TrialOffer product={product} />
            <NeedsConnection />
            {packageId !== undefined && catalogue.live && !chosen && (
              <Banner tone="caution" text={t('reasons.package_unavailable')} />
            )}
            {product.status === 'suspended' && (
              <Banner tone="caution" text={t('reasons.line_suspended')} />
            )}
          </>
        }
        renderItem={pack => (
          <PackageCard
            pack={pack}
            disabled={!online || checkPackage(product, pack) !== null}
            onActivate={() => purchase.choose({ line: product, pack })}
          />
        )}
        empty={
          <EmptyState
            icon="package"
            title={t('packages.empty')}
            hint={t('packages.emptyHint')}
          />
        }
      />
      {focused && chosen && isPrepaid(product) && (
        <PurchaseSheet
          order={purchase.placed ?? { line: product, pack: chosen }}
          purchase={purchase}
        />
      )}
    </Screen>
  );
}
