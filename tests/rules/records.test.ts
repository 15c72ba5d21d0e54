import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../src/domain/dates';
import { createRecordInput } from '../../src/domain/records/recordInput';
import { createRecordSchema } from '../../src/domain/records/recordSchema';
import {
  createDiet,
  DENTAL_CHECKUP,
  WEIGHT,
  createTestRecord,
} from '../support/records/testRecords';
import { isDeleteAllowed, isSetAllowed, seedUser } from '../support/rules';

const RECORD_ID = randomUUID();
const RECORD_PATH = `users/owner/records/${RECORD_ID}`;

function isWriteAllowed(fields, actor = 'owner') {
  const record = createTestRecord(Date.now(), { id: RECORD_ID, userId: 'owner', ...fields });
  const times = { recordedAt: new Date(record.recordedAt), updatedAt: new Date(record.updatedAt) };
  return isSetAllowed(actor, RECORD_PATH, { ...record, ...times });
}

function createWeight(weightKg) {
  return { type: 'weight', weightKg };
}

function createBloodPressure(systolic, diastolic, pulse = null) {
  return { type: 'bp', systolic, diastolic, pulse };
}

describe.each([
  [createWeight(19.9), false],
  [createWeight(20), true],
  [createWeight(300), true],
  [createWeight(300.1), false],
  [createWeight(null), false],
  [createBloodPressure(59, 40), false],
  [createBloodPressure(60, 40), true],
  [createBloodPressure(260, 80), true],
  [createBloodPressure(261, 80), false],
  [createBloodPressure(120.5, 80), false],
  [createBloodPressure(120, 29), false],
  [createBloodPressure(120, 30), true],
  [createBloodPressure(200, 160), true],
  [createBloodPressure(200, 161), false],
  [createBloodPressure(120, null), false],
  [createBloodPressure(90, 90), false],
  [createBloodPressure(91, 90), true],
  [createBloodPressure(120, 80, 29), false],
  [createBloodPressure(120, 80, 30), true],
  [createBloodPressure(120, 80, 220), true],
  [createBloodPressure(120, 80, 221), false],
  [createDiet(), false],
  [createDiet('vegetables'), true],
  [createDiet('vegetables', 'breakfast', 'lessSalt'), true],
  [createDiet('cake'), false],
  [DENTAL_CHECKUP, true],
  [{ type: 'checkup', checkupKind: 'eye' }, false],
  [{ type: 'checkup', checkupKind: null }, false],
])('%j', (fields, expected) => {
  it(`is valid in the schema: ${expected}`, () => {
    const schema = createRecordSchema(fields.type, { getNow: Date.now });
    expect(schema.isValidSync(createRecordInput(fields))).toBe(expected);
  });

  it(`is allowed by the rules: ${expected}`, async () => {
    expect(await isWriteAllowed(fields)).toBe(expected);
  });
});

it.each(['otherUser', 'signedOut'])('denies a write by %s', async (actor) => {
  expect(await isWriteAllowed(WEIGHT, actor)).toBe(false);
});

it.each([{ tokenVersion: 1 }, { deleted: true }])(
  'denies a write when the user has %j',
  async (fields) => {
    await seedUser('owner', fields);
    expect(await isWriteAllowed(WEIGHT)).toBe(false);
  },
);

it.each([
  [-400 * DAY_MS, true],
  [23 * HOUR_MS, true],
  [25 * HOUR_MS, false],
])('a recordedAt %d ms from now is allowed: %s', async (offsetMs, expected) => {
  expect(await isWriteAllowed({ ...WEIGHT, recordedAt: Date.now() + offsetMs })).toBe(expected);
});

it('allows the deletion of a record that is dated too far ahead', async () => {
  const recordedAt = Date.now() + 365 * DAY_MS;
  expect(await isWriteAllowed({ type: 'weight', deleted: true, recordedAt })).toBe(true);
});

it.each([
  { id: 'another-id' },
  { userId: 'otherUser' },
  { type: 'sleep' },
  { weightKg: '64.2' },
  { systolic: 120 },
  { deleted: true },
  { points: 50 },
])('denies a weight with %j', async (fields) => {
  expect(await isWriteAllowed({ ...WEIGHT, ...fields })).toBe(false);
});

it.each([
  ['a note of 200 code points', { note: '💊'.repeat(200) }, true],
  ['a note with a line break', { note: '頭痛\nめまい' }, true],
  ['a note of 201 characters', { note: 'あ'.repeat(201) }, false],
  ['a note that is a number', { note: 5 }, false],
  ['tookMedication true', { tookMedication: true }, true],
  ['tookMedication as a string', { tookMedication: 'yes' }, false],
  ['utcOffsetMinutes -720', { utcOffsetMinutes: -720 }, true],
  ['utcOffsetMinutes 840', { utcOffsetMinutes: 840 }, true],
  ['utcOffsetMinutes -721', { utcOffsetMinutes: -721 }, false],
  ['utcOffsetMinutes 841', { utcOffsetMinutes: 841 }, false],
  ['utcOffsetMinutes 540.5', { utcOffsetMinutes: 540.5 }, false],
])('validates a reading with %s', async (_, fields, expected) => {
  expect(await isWriteAllowed({ ...createBloodPressure(128, 82), ...fields })).toBe(expected);
});

it.each([{ note: '頭痛' }, { tookMedication: true }])(
  'denies a deleted record with %j',
  async (fields) => {
    expect(await isWriteAllowed({ type: 'bp', deleted: true, ...fields })).toBe(false);
  },
);

describe('a stored record', () => {
  beforeEach(() => isWriteAllowed(WEIGHT));

  it('can be marked deleted without its values', async () => {
    expect(await isWriteAllowed({ type: 'weight', deleted: true })).toBe(true);
  });

  it('cannot be edited by another user', async () => {
    expect(await isWriteAllowed(createWeight(70), 'otherUser')).toBe(false);
  });

  it('cannot change its type', async () => {
    expect(await isWriteAllowed(DENTAL_CHECKUP)).toBe(false);
  });

  it('cannot be removed', async () => {
    expect(await isDeleteAllowed('owner', RECORD_PATH)).toBe(false);
  });
});
