import { useNow } from '../../src/hooks/useNow';
import { Queue } from '../Queue';
import { useCases } from '../queues';
import type { QueueProps } from '../SplitView';
import { caseCard } from './caseCard';

export function CasesQueue(props: QueueProps) {
  const nowMs = useNow();
  return (
    <Queue
      {...props}
      filters={['toDo', 'waiting', 'done']}
      useItems={useCases}
      cardOf={item => caseCard(item, nowMs)}
    />
  );
}
