import { findFieldOverride } from '../../../dev/emulators/indexFile';

const DOCUMENT_ID_FIELD = '__name__';
const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL'];
const ARRAY_OPERATORS = ['ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

function listFilters(filter) {
  if (!filter) return [];
  if (filter.compositeFilter) return filter.compositeFilter.filters.flatMap(listFilters);
  const { field, op } = filter.fieldFilter ?? filter.unaryFilter;
  return [{ path: field.fieldPath, operator: op }];
}

/** Returns the index fields that a query matches by value, and those that it scans in order. */
function getRequiredFields({ where, orderBy = [] }, summedPaths) {
  const matchedFields = [];
  const scannedFields = orderBy.map(({ field, direction }) => ({
    path: field.fieldPath,
    mode: direction,
  }));
  function addScannedField(path) {
    if (!scannedFields.some((field) => field.path === path))
      scannedFields.push({ path, mode: 'ASCENDING' });
  }

  // Every index ends with the document id, in the direction of the field before it.
  const [previousField, lastField] = [scannedFields.at(-2), scannedFields.at(-1)];
  if (
    lastField?.path === DOCUMENT_ID_FIELD &&
    lastField.mode === (previousField?.mode ?? 'ASCENDING')
  ) {
    scannedFields.pop();
  }
  for (const { path, operator } of listFilters(where)) {
    if (EQUALITY_OPERATORS.includes(operator)) matchedFields.push({ path, mode: 'ASCENDING' });
    else if (ARRAY_OPERATORS.includes(operator)) matchedFields.push({ path, mode: 'CONTAINS' });
    else addScannedField(path);
  }
  summedPaths.forEach(addScannedField);
  return { matchedFields, scannedFields };
}

function hasMode({ order, arrayConfig }, mode) {
  return (order ?? arrayConfig) === mode;
}

function isSameField(indexField, { path, mode }) {
  return indexField.fieldPath === path && hasMode(indexField, mode);
}

/** Decides whether `indexFile` serves a `StructuredQuery` of the Firestore API. */
export function isQueryIndexed(indexFile, structuredQuery, summedPaths = []) {
  const [{ collectionId, allDescendants }] = structuredQuery.from;
  const scope = allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION';
  const { matchedFields, scannedFields } = getRequiredFields(structuredQuery, summedPaths);
  const fields = [...matchedFields, ...scannedFields];

  function hasSingleFieldIndex({ path, mode }) {
    const override = findFieldOverride(indexFile, collectionId, path);
    if (override === undefined) return scope === 'COLLECTION' && path !== DOCUMENT_ID_FIELD;
    return override.indexes.some((index) => index.queryScope === scope && hasMode(index, mode));
  }

  function isMatchingComposite(index) {
    const prefix = index.fields.slice(0, matchedFields.length);
    return (
      index.collectionGroup === collectionId &&
      index.queryScope === scope &&
      index.fields.length === fields.length &&
      matchedFields.every((field) => prefix.some((indexField) => isSameField(indexField, field))) &&
      scannedFields.every((field, offset) =>
        isSameField(index.fields[prefix.length + offset], field),
      )
    );
  }

  // Firestore merges single-field indexes only for filters that match by value.
  const canUseSingleFieldIndexes = scannedFields.length === 0 || fields.length === 1;
  return (
    (canUseSingleFieldIndexes && fields.every(hasSingleFieldIndex)) ||
    indexFile.indexes.some(isMatchingComposite)
  );
}
