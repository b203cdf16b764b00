import { useTranslation } from 'react-i18next';
import { packageEndMs } from '@domain/plan/packages';
import { Banner } from '../../components/Banner';
import { Fact } from '../../components/Fact';
import { Sheet } from '../../components/Sheet';
import { usePackageActivating } from '../../hooks/useActivating';
import { useNow } from '../../hooks/useNow';
import {
  formatData,
  formatLastMoment,
  formatLine,
  formatMoney,
} from '../../i18n/format';
import { BalanceAfter, SpendButton } from './spendBalance';
import type { Order, Purchase } from './usePurchase';

interface Props {
  order: Order;
  purchase: Purchase;
}

/** Confirms a package against a prepaid balance, and then serves as its receipt. */
export function PurchaseSheet({ order, purchase }: Props) {
  const { t } = useTranslation(['plan', 'common']);
  const nowMs = useNow();
  const { line, pack } = order;
  const { activation } = purchase;
  const activating = usePackageActivating(activation?.id);
  const endsAtMs = activation?.endsAtMs ?? packageEndMs(pack, nowMs);
  const sale = { line, priceCents: pack.priceCents };
  const price = formatMoney(pack.priceCents);
  return (
    <Sheet
      title={pack.name}
      closeLabel={t(purchase.placed ? 'common:close' : 'common:cancel')}
      onClose={purchase.close}
    >
      <Fact label={t('packages.line')} value={formatLine(line)} />
      <Fact label={t('packages.data')} value={formatData(pack.dataMB)} />
      <Fact label={t('packages.until')} value={formatLastMoment(endsAtMs)} />
      <Fact label={t('packages.price')} value={price} />
      <BalanceAfter {...sale} />
      {activation ? (
        <Banner
          tone={activating ? 'caution' : 'good'}
          icon={activating ? 'clock' : undefined}
          text={t(
            activating ? 'common:activating.package' : 'packages.activated',
          )}
        />
      ) : (
        <SpendButton
          {...sale}
          call={purchase.call}
          label={t('packages.confirm', { price })}
          onSpend={() => purchase.confirm(order)}
          onTopUp={() => purchase.topUp(order)}
        />
      )}
    </Sheet>
  );
}
