import { EMPTY_HISTORY } from './localData';
import { enqueueEntry, rebaseOutbox } from './outbox';

const DATE = '2027-01-08';

function createStepsEntry(source, steps, revision?) {
  return { kind: 'steps', id: DATE, revision, value: { date: DATE, source, steps } };
}

function createStepsHistory(source, steps, revision) {
  return { ...EMPTY_HISTORY, steps: [{ date: DATE, source, steps, revision }] };
}

describe('enqueueEntry at time 1000', () => {
  function getNextRevision(data) {
    return enqueueEntry(data, createStepsEntry('manual', 100), 1000)[0].revision;
  }

  it.each([
    [undefined, 1000],
    [500, 1000],
    [1000, 1001],
    [9000, 9001],
  ])('follows the uploaded revision %s with %d', (revision, expected) => {
    const months = { '2027-01': createStepsHistory('manual', 0, revision) };
    expect(getNextRevision({ months, outbox: [] })).toBe(expected);
  });

  it('follows the queued revision 9000 with 9001', () => {
    const outbox = [createStepsEntry('manual', 50, 9000)];
    expect(getNextRevision({ months: {}, outbox })).toBe(9001);
  });
});

describe('rebaseOutbox', () => {
  function listRebasedRevisions(entry, history) {
    return rebaseOutbox([entry], history, DATE).map(({ revision }) => revision);
  }

  it.each([
    [{ revision: 999, updatedAt: 5000 }, [1000]],
    [{ revision: 1000, updatedAt: 1000 }, [1001]],
    [{ revision: 1001, updatedAt: 0 }, []],
    [{ updatedAt: 1000 }, [1000]],
    [{ updatedAt: 1001 }, []],
  ])('against a stored record with %j, turns revision 1000 into %j', (storedFields, expected) => {
    const history = { ...EMPTY_HISTORY, records: [{ id: 'record', ...storedFields }] };
    const entry = { kind: 'record', revision: 1000, value: { id: 'record', updatedAt: 1000 } };
    expect(listRebasedRevisions(entry, history)).toEqual(expected);
  });

  it.each([
    ['health', 9000, 'health', [2001]],
    ['health', 3000, 'health', []],
    ['health', 3000, 'manual', [2001]],
    ['manual', 9000, 'manual', []],
  ])(
    'turns a queued %s day of %d steps against a later %s day of 8200 into %j',
    (source, steps, storedSource, expected) => {
      const history = createStepsHistory(storedSource, 8200, 2000);
      expect(listRebasedRevisions(createStepsEntry(source, steps, 1000), history)).toEqual(
        expected,
      );
    },
  );
});
