import { useTranslation } from 'react-i18next';
import { formatPhone } from '@domain/identity/phone';
import { balanceAfterCents, packageEndMs } from '@domain/plan/packages';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { NeedsConnection } from '../../components/NeedsConnection';
import { Sheet } from '../../components/Sheet';
import { useNow } from '../../hooks/useNow';
import { formatData, formatLastMoment, formatMoney } from '../../i18n/format';
import { useOnline } from '../../stores/connection';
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
  const endsAtMs = activation?.endsAtMs ?? packageEndMs(pack, nowMs);
  const leftCents = balanceAfterCents(line, pack);
  return (
    <Sheet
      title={pack.name}
      closeLabel={t(purchase.placed ? 'common:close' : 'common:cancel')}
      onClose={purchase.close}
    >
      <Fact label={t('packages.line')} value={formatPhone(line.number)} />
      <Fact label={t('packages.data')} value={formatData(pack.dataMB)} />
      <Fact label={t('packages.until')} value={formatLastMoment(endsAtMs)} />
      <Fact label={t('packages.price')} value={formatMoney(pack.priceCents)} />
      {leftCents < 0 ? (
        <Banner
          tone="caution"
          text={t('packages.short', {
            balance: formatMoney(line.balanceCents),
            missing: formatMoney(-leftCents),
          })}
        />
      ) : (
        <Fact
          label={t('packages.balanceLeft')}
          value={formatMoney(leftCents)}
        />
      )}
      {activation ? (
        <Banner tone="good" text={t('packages.activated')} />
      ) : (
        <NextStep order={order} purchase={purchase} short={leftCents < 0} />
      )}
    </Sheet>
  );
}

function NextStep({ order, purchase, short }: Props & { short: boolean }) {
  const { t } = useTranslation(['plan', 'common']);
  const online = useOnline();
  const { reason, unsure, busy } = purchase.call;
  const price = formatMoney(order.pack.priceCents);
  return (
    <>
      {reason && <Banner tone="bad" text={t(`reasons.${reason}`)} />}
      {unsure && <Banner tone="caution" text={t('common:pending.unsure')} />}
      <NeedsConnection />
      <Button
        label={short ? t('packages.topUp') : t('packages.confirm', { price })}
        busy={busy}
        disabled={!online}
        onPress={() => (short ? purchase.topUp : purchase.confirm)(order)}
      />
    </>
  );
}
