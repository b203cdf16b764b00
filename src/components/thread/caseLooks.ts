import { formatPhone } from '@domain/identity/phone';
import type { CaseCategory, CaseStatus } from '@domain/support/supportCase';
import type { ProductRef } from '@domain/support/thread';
import type { BadgeProps } from '../Badge';
import type { IconName } from '../Icon';
import { i18n } from '../../i18n/i18n';
import type { Tone } from '../../theme/palettes';

export const CATEGORY_ICONS: Record<CaseCategory, IconName> = {
  no_service: 'wifi-off',
  slow_connection: 'activity',
  calls: 'phone-missed',
  billing: 'file-text',
  equipment: 'hard-drive',
  share_gb: 'repeat',
  cancel_service: 'x-circle',
  other: 'help-circle',
};

const STATUS_TONES: Record<CaseStatus, Tone> = {
  open: 'brand',
  in_progress: 'brand',
  waiting_user: 'caution',
  resolved: 'good',
  closed: 'quiet',
};

/** "Waiting for you" to a customer is "Waiting for customer" to an agent. */
export const statusBadge = (
  status: CaseStatus,
  reader: 'user' | 'agent',
): BadgeProps => ({
  label:
    status === 'waiting_user' && reader === 'agent'
      ? i18n.t('waitingForCustomer', { ns: 'agentConsole' })
      : i18n.t(`statuses.${status}`, { ns: 'support' }),
  tone: STATUS_TONES[status],
});

export const productName = ({ type, number }: ProductRef) =>
  `${i18n.t(`productTypes.${type}`)} · ${formatPhone(number)}`;
