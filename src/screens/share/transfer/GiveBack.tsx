import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { returnGbGift } from '@domain/share/calls';
import { returnableMB } from '@domain/share/giveBack';
import { checkLine } from '@domain/share/limits';
import type { Transfer } from '@domain/share/transfer';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { NeedsConnection } from '../../../components/NeedsConnection';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { formatData } from '../../../i18n/format';
import { useOnline } from '../../../stores/connection';
import { useLineBeforeCall } from '../useLineBeforeCall';
import { usePeople } from '../usePeople';
import { useSharing } from '../useSharing';
import { useTransferStep } from './useTransfer';

/** For the recipient of a gift, while they hold any of it. */
export function GiveBack({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation('share');
  const online = useOnline();
  const { rules } = useSharing();
  const [asking, setAsking] = useState(false);
  const step = useTransferStep(returnGbGift);
  const line = useLineBeforeCall(transfer.line, step.busy);
  const name = usePeople()(transfer).label;
  const heldMB =
    line && !checkLine(line, rules) ? returnableMB(line, transfer) : 0;
  const amount = formatData(heldMB);

  function close() {
    step.clear();
    setAsking(false);
  }

  return (
    heldMB > 0 && (
      <>
        <Button
          variant="secondary"
          icon="corner-up-left"
          label={t('giveBack.action')}
          onPress={() => setAsking(true)}
        />
        {asking && (
          <Sheet title={t('giveBack.title', { amount, name })} onClose={close}>
            <Text color="quiet">{t('giveBack.about')}</Text>
            <NeedsConnection />
            {step.reason && (
              <Banner tone="bad" text={t(`reasons.${step.reason}`)} />
            )}
            <Button
              label={t('giveBack.confirm', { amount })}
              busy={step.busy}
              disabled={!online}
              onPress={() => step.run({ id: transfer.id })}
            />
          </Sheet>
        )}
      </>
    )
  );
}
