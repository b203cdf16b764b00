import type { OrderStatus } from '@domain/prospect/collections';
import type { BadgeProps } from './Badge';
import { i18n } from '../i18n/i18n';
import type { Tone } from '../theme/palettes';

const TONES: Record<OrderStatus, Tone> = {
  received: 'caution',
  shipped: 'brand',
  delivered: 'good',
  ported: 'good',
  cancelled: 'bad',
};

export const orderBadge = (status: OrderStatus): BadgeProps => ({
  tone: TONES[status],
  label: i18n.t(`prospect:statuses.${status}`),
});
