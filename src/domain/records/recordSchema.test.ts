import { EMPTY_RECORD_VALUES } from './healthRecord';
import {
  createRecordSchema,
  isCompleteInteger,
  RECORD_BOUNDS,
  toRecordInput,
} from './recordSchema';

const NOW = Date.parse('2027-01-31T12:00+09:00');

function validateInput(type, fields, storedRecordedAt?) {
  const input = { ...toRecordInput(EMPTY_RECORD_VALUES, NOW), weightKg: '64.2', ...fields };
  return createRecordSchema(type, { getNow: () => NOW, storedRecordedAt }).validateSync(input);
}

it.each(['64,2', '６４．２', ' 64.2 '])('parses weight %j as 64.2', (weightKg) => {
  expect(validateInput('weight', { weightKg }).weightKg).toBe(64.2);
});

it.each(['64.2.1', '1e2'])('refuses weight %j', (weightKg) => {
  expect(() => validateInput('weight', { weightKg })).toThrow('notNumber');
});

it('returns only the values of the selected type', () => {
  expect(validateInput('bp', { systolic: '１２８', diastolic: '82' })).toEqual({
    systolic: 128,
    diastolic: 82,
    pulse: null,
    recordedAt: NOW,
  });
});

it.each(['2027-01-01T00:00+09:00', '2027-01-31T12:00+09:00'])('accepts the time %s', (time) => {
  expect(() => validateInput('weight', { recordedAt: Date.parse(time) })).not.toThrow();
});

it.each([
  ['2026-12-31T23:59+09:00', 'dateTooOld'],
  ['2027-01-31T12:01+09:00', 'futureDate'],
])('refuses the time %s with %s', (time, code) => {
  expect(() => validateInput('weight', { recordedAt: Date.parse(time) })).toThrow(code);
});

describe('a record older than 30 days', () => {
  const storedRecordedAt = Date.parse('2026-06-01T07:00+09:00');

  it('can be edited within its date', () => {
    const recordedAt = Date.parse('2026-06-01T21:00+09:00');
    expect(() => validateInput('weight', { recordedAt }, storedRecordedAt)).not.toThrow();
  });

  it('cannot move to another old date', () => {
    const recordedAt = Date.parse('2026-06-02T07:00+09:00');
    expect(() => validateInput('weight', { recordedAt }, storedRecordedAt)).toThrow('dateTooOld');
  });
});

it.each([
  ['systolic', '12', false],
  ['systolic', '128', true],
  ['systolic', '95', true],
  ['systolic', '300', false],
  ['diastolic', '10', false],
  ['diastolic', '102', true],
  ['diastolic', '８２', true],
])('%s %j is complete: %s', (name, text, expected) => {
  expect(isCompleteInteger(text, RECORD_BOUNDS[name])).toBe(expected);
});
