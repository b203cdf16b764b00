import type { SimOrder } from '@domain/prospect/collections';
import { orderBadge } from '../../src/components/orderBadge';
import { formatMoment } from '../../src/i18n/format';
import { i18n } from '../../src/i18n/i18n';

export const orderCard = ({ port, fullName, createdAtMs, status }: SimOrder) =>
  ({
    icon: port ? 'repeat' : 'package',
    title: fullName,
    subtitle: [
      i18n.t(port ? 'prospect:kinds.port' : 'prospect:kinds.new'),
      formatMoment(createdAtMs),
    ].join(' · '),
    badge: orderBadge(status),
  }) as const;
