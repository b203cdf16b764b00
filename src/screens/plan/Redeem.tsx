import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { redeemBenefit } from '@domain/plan/calls';
import { redemptions, type Benefit } from '@domain/plan/collections';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useCall } from '../../hooks/useAction';
import { useLiveDoc } from '../../hooks/useLive';
import { useOnline } from '../../stores/connection';
import { useUid } from '../../stores/session';
import { BenefitCode } from './BenefitCode';

/** The Redeem button, and from then on the customer's own code. */
export function Redeem({ benefit }: { benefit: Benefit }) {
  const { t } = useTranslation('plan');
  const online = useOnline();
  const doc = redemptions(useUid()).doc(benefit.id);
  const stored = useLiveDoc(doc, { keep: true }).data;
  const { run, busy, reason } = useCall(redeemBenefit);
  const [repliedCode, setRepliedCode] = useState<string>();

  async function redeem() {
    const reply = await run({ benefitId: benefit.id });
    if (reply?.ok) {
      setRepliedCode(reply.redemption.code);
    }
  }

  const code = stored?.code ?? repliedCode;
  if (code) {
    return <BenefitCode label={t('benefits.ownCode')} code={code} />;
  }
  const label = t(online ? 'benefits.redeem' : 'benefits.connectToRedeem');
  return (
    <>
      {reason && <Banner tone="bad" text={t(`reasons.${reason}`)} />}
      <Button
        variant="secondary"
        label={label}
        spokenLabel={`${label}: ${benefit.title}`}
        busy={busy}
        disabled={!online}
        onPress={redeem}
      />
    </>
  );
}
