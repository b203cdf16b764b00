import {
  collection,
  collectionGroup,
  doc,
  endAt,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type FirestoreError,
  type Query,
  type QueryDocumentSnapshot,
  type WhereFilterOp,
} from 'firebase/firestore';
import { firestore } from './firestore';

export interface ListQuery<Field extends string = string> {
  where?: [Field, WhereFilterOp, unknown][];
  orderBy?: [Field, 'asc' | 'desc'];
  /** Without one, the whole list is read. */
  pageSize?: number;
  /** Reads the collections of this name under every customer: an agents' queue. */
  group?: boolean;
}

export interface Observer {
  /** Called only with what the server has confirmed. */
  onData(data: unknown, hasMore: boolean): void;
  onDisconnected(): void;
  onError(denied: boolean): void;
}

export interface Watch {
  stop(): void;
  loadMore?(): void;
}

// Offline, the SDK reports an empty snapshot from its cache. Listening to
// metadata tells that from a real one.
const WITH_METADATA = { includeMetadataChanges: true };

const failTo = (observer: Observer) => (error: FirestoreError) =>
  observer.onError(error.code === 'permission-denied');

export const watchDoc = (path: string, observer: Observer): Watch => ({
  stop: onSnapshot(
    doc(firestore, path),
    WITH_METADATA,
    snapshot =>
      snapshot.metadata.fromCache
        ? observer.onDisconnected()
        : observer.onData(snapshot.data() ?? null, false),
    failTo(observer),
  ),
});

interface Page {
  from: Query;
  docs: QueryDocumentSnapshot[] | null;
  stop(): void;
}

/**
 * Every page has a listener. Before the next page is added, the last one is
 * pinned to its final document, so new rows can open no gap between them.
 */
export function watchList(
  path: string,
  { pageSize, ...clauses }: ListQuery,
  observer: Observer,
): Watch {
  const pages: Page[] = [];
  const lastPageIsFull = () =>
    pageSize !== undefined && pages.at(-1)?.docs?.length === pageSize;

  function listen(page: Page, range: Query) {
    let confirmed = false;
    page.stop();
    page.stop = onSnapshot(
      range,
      WITH_METADATA,
      snapshot => {
        if (!snapshot.metadata.fromCache) {
          confirmed = true;
          page.docs = snapshot.docs;
          observer.onData(
            pages.flatMap(({ docs }) => docs ?? []).map(row => row.data()),
            lastPageIsFull() || !pages.at(-1)?.docs,
          );
        } else if (confirmed) {
          observer.onDisconnected();
        }
      },
      failTo(observer),
    );
  }

  function addPage(from: Query) {
    const page: Page = { from, docs: null, stop() {} };
    pages.push(page);
    listen(page, pageSize ? query(from, limit(pageSize)) : from);
  }

  const whole = query(
    (clauses.group ? collectionGroup : collection)(firestore, path),
    ...(clauses.where ?? []).map(clause => where(...clause)),
    ...(clauses.orderBy ? [orderBy(...clauses.orderBy)] : []),
  );
  addPage(whole);

  return {
    stop: () => pages.forEach(page => page.stop()),
    loadMore() {
      const page = pages.at(-1);
      if (page?.docs && lastPageIsFull()) {
        const cursor = page.docs.at(-1);
        listen(page, query(page.from, endAt(cursor)));
        addPage(query(whole, startAfter(cursor)));
      }
    },
  };
}
