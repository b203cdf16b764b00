import { Queue } from '../Queue';
import { useChats } from '../queues';
import type { QueueProps } from '../SplitView';
import { chatCard } from './chatCard';

export const ChatsQueue = (props: QueueProps) => (
  <Queue
    {...props}
    filters={['toDo', 'done']}
    useItems={useChats}
    cardOf={chatCard}
  />
);
