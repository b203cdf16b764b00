import type { Live } from '../hooks/useLive';
import { Awaiting } from './Awaiting';
import { LastUpdated } from './LastUpdated';
import { List, type ListProps } from './List';

interface Props<Item> extends Pick<
  ListProps<Item>,
  'keyOf' | 'renderItem' | 'empty' | 'header'
> {
  live: Live<Item[]>;
}

/** A `List` of live data, with its loading, error and offline states, and paging. */
export function LiveList<Item>({ live, header, empty, ...list }: Props<Item>) {
  return (
    <List
      {...list}
      items={live.data ?? []}
      header={
        <>
          <LastUpdated live={live} />
          {header}
        </>
      }
      empty={live.data ? empty : <Awaiting live={live} />}
      footer={live.hasMore ? <Awaiting live={live} /> : null}
      onEndReached={live.loadMore}
    />
  );
}
