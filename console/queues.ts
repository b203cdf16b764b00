import { AGENT_CHAT_STATUSES, chatSchema } from '@domain/assistant/chat';
import { collection } from '@domain/collection';
import { simOrders } from '@domain/prospect/collections';
import { caseSchema, TO_DO_STATUSES } from '@domain/support/supportCase';
import { isAgentsTurn } from '@domain/support/thread';
import { useLiveList, type Live } from '../src/hooks/useLive';

const PAGE_SIZE = 100;

export type Filter = 'toDo' | 'waiting' | 'done';

const CASE_STATUSES = {
  toDo: TO_DO_STATUSES,
  waiting: ['waiting_user'],
  done: ['resolved', 'closed'],
};

/** Whoever has waited longest comes first; of what is done, the latest. */
const directionOf = (filter: Filter) => (filter === 'done' ? 'desc' : 'asc');

export const useCases = (filter: Filter) =>
  useLiveList(collection('cases', caseSchema), {
    group: true,
    where: [['status', 'in', CASE_STATUSES[filter]]],
    orderBy: ['updatedAtMs', directionOf(filter)],
    pageSize: PAGE_SIZE,
  });

export const useChats = (filter: Filter) =>
  useLiveList(collection('chats', chatSchema), {
    group: true,
    where: [
      // The status implies it, but the rules accept only a query that says it.
      ['handedOff', '==', true],
      ['status', 'in', filter === 'done' ? ['ended'] : AGENT_CHAT_STATUSES],
    ],
    orderBy: ['updatedAtMs', directionOf(filter)],
    pageSize: PAGE_SIZE,
  });

export const useOrders = (filter: Filter) =>
  useLiveList(simOrders(), {
    where: [['open', '==', filter !== 'done']],
    orderBy: [
      filter === 'done' ? 'updatedAtMs' : 'createdAtMs',
      directionOf(filter),
    ],
    pageSize: PAGE_SIZE,
  });

function countOf<T>({ data, hasMore }: Live<T[]>, waits: (one: T) => boolean) {
  const count = data?.filter(waits).length;
  return count || hasMore ? `${count}${hasMore ? '+' : ''}` : undefined;
}

/** How many in each queue wait for an agent. It shares the queues' own listeners. */
export const useWaitingCounts = () => ({
  cases: countOf(useCases('toDo'), isAgentsTurn),
  chats: countOf(useChats('toDo'), isAgentsTurn),
  orders: countOf(useOrders('toDo'), order => order.open),
});
