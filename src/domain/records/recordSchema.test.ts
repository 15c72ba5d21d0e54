import { createRecordInput } from './recordInput';
import { createRecordSchema } from './recordSchema';

const NOW = Date.parse('2027-01-31T12:00+09:00');
const READING = { systolic: '１２８', diastolic: '82', pulse: '' };

/** `changes` holds the typed values by record type. */
function validateInput(changes, { selectedType = 'weight', storedRecordedAt = undefined } = {}) {
  const input = createRecordInput();
  for (const [type, values] of Object.entries(changes)) Object.assign(input[type], values);
  return createRecordSchema(selectedType, { getNow: () => NOW, storedRecordedAt }).validateSync(
    input,
  );
}

function validateWeightTime(time, storedRecordedAt?) {
  const weight = { weightKg: '64.2', pickedTime: Date.parse(`${time}+09:00`) };
  return validateInput({ weight }, { storedRecordedAt });
}

it.each(['64,2', '６４．２', ' 64.2 '])('parses weight %j as 64.2', (weightKg) => {
  expect(validateInput({ weight: { weightKg } }).weight.weightKg).toBe(64.2);
});

it.each(['64.2.1', '1e2'])('refuses weight %j', (weightKg) => {
  expect(() => validateInput({ weight: { weightKg } })).toThrow('notNumber');
});

it('returns every filled type and no other', () => {
  expect(validateInput({ bp: { first: READING }, weight: { weightKg: '64.2' } })).toEqual({
    bp: {
      first: { systolic: 128, diastolic: 82, pulse: null },
      tookMedication: false,
      note: '',
      pickedTime: null,
    },
    weight: { weightKg: 64.2, pickedTime: null },
  });
});

it('omits the selected check-up when no kind is chosen', () => {
  const fields = validateInput({ bp: { first: READING } }, { selectedType: 'checkup' });
  expect(Object.keys(fields)).toEqual(['bp']);
});

it.each([
  ['bp', 'required'],
  ['weight', 'required'],
  ['diet', 'noDietItem'],
  ['checkup', 'notSelected'],
])('refuses an empty form on %s with %s', (selectedType, code) => {
  expect(() => validateInput({}, { selectedType })).toThrow(code);
});

it.each([
  { first: { ...READING, diastolic: '' } },
  { first: READING, second: { systolic: '', diastolic: '', pulse: '68' } },
  { second: READING },
  { tookMedication: true },
  { note: 'Dizzy' },
])('refuses a valid weight together with the incomplete pressure %j', (bp) => {
  expect(() => validateInput({ bp, weight: { weightKg: '64.2' } })).toThrow('required');
});

it('trims a note and counts its length in code points', () => {
  const note = '💊'.repeat(200);
  expect(validateInput({ bp: { first: READING, note: `\u3000${note}\n` } }).bp.note).toBe(note);
});

it('refuses a note of 201 characters', () => {
  expect(() => validateInput({ bp: { first: READING, note: 'あ'.repeat(201) } })).toThrow(
    'noteTooLong',
  );
});

it.each(['2027-01-01T00:00', '2027-01-31T12:00:59'])('accepts the time %s', (time) => {
  expect(() => validateWeightTime(time)).not.toThrow();
});

it.each([
  ['2026-12-31T23:59', 'dateTooOld'],
  ['2027-01-31T12:01', 'futureDate'],
])('refuses the time %s with %s', (time, code) => {
  expect(() => validateWeightTime(time)).toThrow(code);
});

it('accepts a check-up at any time of today', () => {
  const checkup = { checkupKind: 'dental', pickedTime: Date.parse('2027-01-31T23:59+09:00') };
  expect(() => validateInput({ checkup })).not.toThrow();
});

describe('a record older than 30 days', () => {
  const storedRecordedAt = Date.parse('2026-06-01T07:00+09:00');

  it('can be edited without a change of time', () => {
    expect(() => validateInput({ weight: { weightKg: '64' } }, { storedRecordedAt })).not.toThrow();
  });

  it('can be edited within its date', () => {
    expect(() => validateWeightTime('2026-06-01T21:00', storedRecordedAt)).not.toThrow();
  });

  it('cannot move to another old date', () => {
    expect(() => validateWeightTime('2026-06-02T07:00', storedRecordedAt)).toThrow('dateTooOld');
  });
});
