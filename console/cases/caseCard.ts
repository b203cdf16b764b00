import {
  caseAt,
  TO_DO_STATUSES,
  type SupportCase,
} from '@domain/support/supportCase';
import { isAgentsTurn } from '@domain/support/thread';
import { statusBadge } from '../../src/components/thread/caseLooks';
import { i18n } from '../../src/i18n/i18n';
import { threadCard } from '../threadCard';

export const caseCard = (item: SupportCase, nowMs: number) => ({
  ...threadCard(
    item,
    i18n.t(`support:categories.${item.category}`),
    TO_DO_STATUSES.includes(item.status) && isAgentsTurn(item),
  ),
  badge: statusBadge(caseAt(item, nowMs).status, 'agent'),
});
