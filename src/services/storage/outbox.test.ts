import { EMPTY_HISTORY } from './localData';
import { isSuperseded } from './outbox';

it.each([
  [999, true],
  [1000, false],
  [1001, false],
])('a record queued at %d is superseded by one uploaded at 1000: %s', (updatedAt, expected) => {
  const history = { ...EMPTY_HISTORY, records: [{ id: 'record', updatedAt: 1000 }] };
  const entry = { kind: 'record', value: { id: 'record', updatedAt } };
  expect(isSuperseded(entry, history, null)).toBe(expected);
});
