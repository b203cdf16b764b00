import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { NeedsConnection } from '../../components/NeedsConnection';
import { formatMoney } from '../../i18n/format';
import type { plan } from '../../i18n/messages/plan';
import { useOnline } from '../../stores/connection';

/** Something that a prepaid line is about to pay for from its balance. */
interface Sale {
  line: Product;
  priceCents: number;
}

export function BalanceAfter({ line: { balanceCents }, priceCents }: Sale) {
  const { t } = useTranslation('plan');
  return balanceCents < priceCents ? (
    <Banner
      tone="caution"
      text={t('packages.short', {
        balance: formatMoney(balanceCents),
        missing: formatMoney(priceCents - balanceCents),
      })}
    />
  ) : (
    <Fact
      label={t('packages.balanceLeft')}
      value={formatMoney(balanceCents - priceCents)}
    />
  );
}

interface Props extends Sale {
  call: {
    reason: keyof typeof plan.es.reasons | null;
    unsure: boolean;
    busy: boolean;
  };
  label: string;
  onSpend(): void;
  onTopUp(): void;
}

/** Confirms the sale or, while the balance is short, leads to a top-up. */
export function SpendButton({ line, priceCents, call, ...props }: Props) {
  const { t } = useTranslation(['plan', 'common']);
  const online = useOnline();
  const { reason, unsure, busy } = call;
  const short = line.balanceCents < priceCents;
  return (
    <>
      {reason && <Banner tone="bad" text={t(`reasons.${reason}`)} />}
      {unsure && <Banner tone="caution" text={t('common:pending.unsure')} />}
      <NeedsConnection />
      <Button
        label={short ? t('packages.topUp') : props.label}
        busy={busy}
        disabled={!online}
        onPress={short ? props.onTopUp : props.onSpend}
      />
    </>
  );
}
