import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { collection } from '@domain/collection';
import {
  caseAt,
  caseSchema,
  type CaseStatus,
} from '@domain/support/supportCase';
import { Chips } from '../../src/components/Chips';
import { useLiveList } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { statusBadge } from '../../src/components/thread/caseLooks';
import type { QueueProps } from '../SplitView';
import { QUEUE_PAGE_SIZE, ThreadQueue } from '../ThreadQueue';

const FILTERS = ['toDo', 'waiting', 'done'] as const;
type Filter = (typeof FILTERS)[number];

const STATUSES: Record<Filter, CaseStatus[]> = {
  toDo: ['open', 'in_progress'],
  waiting: ['waiting_user'],
  done: ['resolved', 'closed'],
};

export function CasesQueue(props: QueueProps) {
  const { t } = useTranslation(['agentConsole', 'support']);
  const nowMs = useNow();
  const [filter, setFilter] = useState<Filter>('toDo');
  const live = useLiveList(collection('cases', caseSchema), {
    group: true,
    where: [['status', 'in', STATUSES[filter]]],
    // Whoever has waited longest comes first.
    orderBy: ['updatedAtMs', filter === 'done' ? 'desc' : 'asc'],
    pageSize: QUEUE_PAGE_SIZE,
  });
  return (
    <ThreadQueue
      {...props}
      live={live}
      topicOf={item => t(`support:categories.${item.category}`)}
      badgeOf={item => statusBadge(caseAt(item, nowMs).status, 'agent')}
      header={
        <Chips
          label={t('filter')}
          value={filter}
          onChange={setFilter}
          options={FILTERS.map(value => ({
            value,
            label: t(`filters.${value}`),
          }))}
        />
      }
    />
  );
}
