import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 1000;

/** Every match of a query, in pages: one stream would time out on a large collection, or behind a slow reader. */
export async function* streamOf(
  query: Query,
): AsyncGenerator<QueryDocumentSnapshot> {
  let page = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await page.get();
    yield* docs;
    if (docs.length < PAGE_SIZE) {
      return;
    }
    page = page.startAfter(docs.at(-1));
  }
}

/** The id of the customer or line that a document is under. */
export const parentOf = ({ ref }: QueryDocumentSnapshot) =>
  ref.parent.parent?.id ?? '';
