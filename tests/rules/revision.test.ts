import { serverTimestamp, Timestamp } from 'firebase/firestore/lite';
import { createRecordDocument } from '../../src/domain/records/recordDocument';
import { calculateDailySteps } from '../../src/domain/steps/dailySteps';
import { createTestRecord, WEIGHT } from '../support/records/testRecords';
import { isSetAllowed, seedDocument } from '../support/rules';

const READING = { date: '2025-01-08', steps: 8200, source: 'health' } as const;
const STEPS_DOCUMENT = {
  ...calculateDailySteps(READING, { heightCm: 170, weightKg: null }),
  userId: 'owner',
  uploadedAt: serverTimestamp(),
};
const RECORD_DOCUMENT = createRecordDocument(createTestRecord(0, WEIGHT), 'owner', Timestamp);

describe.each([
  ['dailySteps', READING.date, STEPS_DOCUMENT],
  ['records', RECORD_DOCUMENT.id, RECORD_DOCUMENT],
])('in %s', (collectionName, id, document) => {
  const path = `users/owner/${collectionName}/${id}`;

  it.each([
    [{ revision: 999 }, { revision: 1000 }, false],
    [{ revision: 1000 }, { revision: 1000 }, true],
    [{ revision: 1001 }, { revision: 1000 }, true],
    [{}, { revision: 1000 }, false],
    [{ revision: 1 }, {}, true],
    [{}, {}, true],
  ])('writing %j over %j is allowed: %s', async (fields, storedFields, expected) => {
    await seedDocument(path, { ...document, ...storedFields });
    expect(await isSetAllowed('owner', path, { ...document, ...fields })).toBe(expected);
  });

  it.each([-1, 1.5, '1', null])('denies creating a document with revision %j', async (revision) => {
    expect(await isSetAllowed('owner', path, { ...document, revision })).toBe(false);
  });
});
