import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Returns the data of every top-level document and every document in its subcollections, by path. */
export async function dumpFirestore(firestore: Firestore) {
  const dataByPath: Record<string, object> = {};

  async function readCollections(parent: Firestore | DocumentReference) {
    const collections = await parent.listCollections();
    for (const collection of collections) {
      (await collection.get()).forEach(
        (document) => (dataByPath[document.ref.path] = document.data()),
      );
    }
    return collections;
  }

  for (const collection of await readCollections(firestore)) {
    // Unlike a query, this lists a missing document that still has subcollections.
    for (const document of await collection.listDocuments()) await readCollections(document);
  }
  return dataByPath;
}

/** Returns the path of each document whose path or JSON data matches `pattern`. */
export async function listMatchingPaths({ firestore }, pattern: RegExp) {
  return Object.entries(await dumpFirestore(firestore))
    .filter((document) => pattern.test(JSON.stringify(document)))
    .map(([path]) => path);
}
