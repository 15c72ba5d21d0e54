import { v1 } from 'firebase-admin/firestore';
import indexFile from '../../../firestore.indexes.json';
import { isQueryIndexed } from '../audits/isQueryIndexed';

/** The emulator ignores indexes, so each query that a test runs is checked against the file. */
const unindexedQueries = new Set<string>();

/** `request` is the body of a `runQuery` or `runAggregationQuery` call. */
export function checkQueryRequest(request) {
  const { structuredQuery, aggregations = [] } = request.structuredAggregationQuery ?? request;
  // A recursive delete scans document ids across all collections, which needs no index.
  if (!structuredQuery.from[0].collectionId) return;

  const summedPaths = aggregations.flatMap(({ sum }) => sum?.field.fieldPath ?? []);
  if (!isQueryIndexed(indexFile, structuredQuery, summedPaths)) {
    unindexedQueries.add(JSON.stringify(structuredQuery));
  }
}

for (const methodName of ['runQuery', 'runAggregationQuery']) {
  const method = v1.FirestoreClient.prototype[methodName];
  v1.FirestoreClient.prototype[methodName] = function (request, options) {
    checkQueryRequest(request);
    return method.call(this, request, options);
  };
}

afterEach(() => {
  const queries = [...unindexedQueries].join('\n');
  unindexedQueries.clear();
  if (queries !== '') throw new Error(`firestore.indexes.json has no index for:\n${queries}`);
});
