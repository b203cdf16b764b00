import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';

const PAGE_SIZE = 200;

/**
 * Visits every match of a query, a page at a time, and gives their number.
 * One failing document holds up no other: the first failure is thrown at the end.
 */
export async function forEachDoc(
  query: Query,
  visit: (doc: QueryDocumentSnapshot) => Promise<unknown>,
  { concurrency = 10 } = {},
): Promise<number> {
  const failures: unknown[] = [];
  let visited = 0;
  let page = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await page.get();
    await pMap(docs, doc => visit(doc).catch(error => failures.push(error)), {
      concurrency,
    });
    visited += docs.length;
    if (docs.length < PAGE_SIZE) {
      break;
    }
    page = page.startAfter(docs.at(-1));
  }
  if (failures.length > 0) {
    throw failures[0];
  }
  return visited;
}
