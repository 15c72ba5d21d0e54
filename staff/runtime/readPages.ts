import type { DocumentData, Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 1000;

/** Yields the results of `query` a page at a time, so that memory does not grow with them. */
export async function* readPages<Document extends DocumentData>(
  query: Query<Document, Document>,
): AsyncGenerator<Document[]> {
  let pageQuery = query.limit(PAGE_SIZE);
  while (true) {
    const { docs } = await pageQuery.get();
    yield docs.map((snapshot) => snapshot.data());
    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
