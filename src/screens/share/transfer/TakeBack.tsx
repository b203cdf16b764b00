import { useTranslation } from 'react-i18next';
import { cancelGbRequest, undoGbSend } from '@domain/share/calls';
import { undoIsOpen, type Transfer } from '@domain/share/transfer';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { NeedsConnection } from '../../../components/NeedsConnection';
import { useOnline } from '../../../stores/connection';
import { formatCountdown } from '../formatShare';
import { UndoClosed } from './UndoClosed';
import { useTransferStep } from './useTransfer';

interface Props {
  transfer: Transfer;
  nowMs: number;
}

/** Undo for a send and Cancel for a request, while they can be done. */
export function TakeBack({ transfer, nowMs }: Props) {
  const { t } = useTranslation('share');
  const online = useOnline();
  const { id, kind, status, undoUntilMs } = transfer;
  const step = useTransferStep(kind === 'send' ? undoGbSend : cancelGbRequest);

  if (
    step.reason === 'undo_unavailable' ||
    (status !== 'pending' && !undoIsOpen(transfer, nowMs))
  ) {
    // A refusal while time is left can only be for the data. The stored copy soon says so too.
    const lost = transfer.undoLost ?? undoIsOpen(transfer, nowMs);
    return (
      <UndoClosed
        transfer={transfer}
        cause={lost ? 'used' : 'time'}
        nowMs={nowMs}
      />
    );
  }
  return (
    <>
      <NeedsConnection />
      {step.reason && <Banner tone="bad" text={t(`reasons.${step.reason}`)} />}
      <Button
        variant="secondary"
        icon={undoUntilMs ? 'rotate-ccw' : 'x'}
        label={
          undoUntilMs
            ? t('detail.undo', { left: formatCountdown(undoUntilMs - nowMs) })
            : t('request.cancel')
        }
        busy={step.busy}
        disabled={!online}
        onPress={() => step.run({ id })}
      />
    </>
  );
}
