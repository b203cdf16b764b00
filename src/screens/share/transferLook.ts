import { dataMoved } from '@domain/share/story';
import type { Transfer } from '@domain/share/transfer';
import type { BadgeProps } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import { i18n } from '../../i18n/i18n';
import type { Tone } from '../../theme/palettes';

const TONES: Record<Transfer['status'], Tone> = {
  done: 'good',
  accepted: 'good',
  pending: 'caution',
  declined: 'bad',
  undone: 'quiet',
  cancelled: 'quiet',
  expired: 'quiet',
};

export function badgeOf(transfer: Transfer, activating = false): BadgeProps {
  const { status, role, returned } = transfer;
  if (activating && dataMoved(transfer)) {
    return { tone: 'caution', label: i18n.t('activating.label') };
  }
  return returned
    ? { tone: 'brand', label: i18n.t('share:status.returned') }
    : {
        tone: TONES[status],
        label: i18n.t(`share:status.${status === 'done' ? role : status}`),
      };
}

export function iconOf(transfer: Transfer): IconName {
  if (transfer.returned) {
    return 'corner-up-left';
  }
  if (dataMoved(transfer)) {
    return transfer.role === 'giver' ? 'arrow-up-right' : 'arrow-down-left';
  }
  if (transfer.status === 'undone') {
    return 'rotate-ccw';
  }
  return transfer.status === 'pending' ? 'clock' : 'slash';
}
