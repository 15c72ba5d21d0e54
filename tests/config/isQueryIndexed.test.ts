import indexFile from '../../firestore.indexes.json';
import { isQueryIndexed } from '../support/audits/isQueryIndexed';

function createQuery(
  collectionId,
  operatorsByField,
  directionsByField = {},
  allDescendants = false,
) {
  const filters = Object.entries(operatorsByField).map(([fieldPath, op]) => ({
    fieldFilter: { field: { fieldPath }, op },
  }));
  return {
    from: [{ collectionId, allDescendants }],
    where: { compositeFilter: { filters } },
    orderBy: Object.entries(directionsByField).map(([fieldPath, direction]) => ({
      field: { fieldPath },
      direction,
    })),
  };
}

const WEIGHT_FILTERS = { type: 'EQUAL', deleted: 'EQUAL' };

it.each([
  ['a range on one field', createQuery('points', { date: 'LESS_THAN' })],
  ['two equalities', createQuery('points', { date: 'EQUAL', refId: 'EQUAL' })],
  ['any field of a collection without a wildcard', createQuery('groups', { joinCode: 'EQUAL' })],
  ['a declared composite', createQuery('records', WEIGHT_FILTERS, { recordedAt: 'DESCENDING' })],
])('accepts %s', (_, query) => {
  expect(isQueryIndexed(indexFile, query)).toBe(true);
});

it.each([
  ['an equality with a range', createQuery('points', { reason: 'EQUAL', date: 'LESS_THAN' })],
  ['the opposite direction', createQuery('records', WEIGHT_FILTERS, { recordedAt: 'ASCENDING' })],
  ['an exempted field', createQuery('pages', { rows: 'ARRAY_CONTAINS' })],
  ['a field that the wildcard exempts', createQuery('dailySteps', { steps: 'GREATER_THAN' })],
  ['an undeclared collection group', createQuery('points', { date: 'EQUAL' }, {}, true)],
  ['descending document ids', createQuery('points', {}, { __name__: 'DESCENDING' })],
])('rejects %s', (_, query) => {
  expect(isQueryIndexed(indexFile, query)).toBe(false);
});

it('rejects a sum over a field that the index lacks', () => {
  const query = createQuery('points', { date: 'LESS_THAN' });
  expect(isQueryIndexed(indexFile, query, ['points'])).toBe(false);
});
