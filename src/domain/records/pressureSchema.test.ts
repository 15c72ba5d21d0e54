import {
  isCompleteInteger,
  isSwappedPressure,
  parseBloodPressure,
  READING_BOUNDS,
  readingSchema,
} from './pressureSchema';

function listErrorCodes(input) {
  return readingSchema.validate(input, { abortEarly: false }).then(
    () => [],
    ({ errors }) => errors,
  );
}

describe.each([
  ['128', '82', [], false],
  ['82', '128', ['systolicNotAboveDiastolic'], true],
  ['95', '165', ['systolicNotAboveDiastolic'], true],
  ['５８', '１１２', ['systolicNotAboveDiastolic'], true],
  ['90', '90', ['systolicNotAboveDiastolic'], false],
  ['12', '82', ['outOfRange'], false],
  ['128', '', ['required'], false],
])('%s/%s', (systolic, diastolic, expectedCodes, isSwapped) => {
  it(`has the errors [${expectedCodes}]`, async () => {
    expect(await listErrorCodes({ systolic, diastolic, pulse: '' })).toEqual(expectedCodes);
  });

  it(`is swapped: ${isSwapped}`, () => {
    expect(isSwappedPressure({ systolic, diastolic })).toBe(isSwapped);
  });
});

it('does not parse swapped values as a pressure', () => {
  expect(parseBloodPressure({ systolic: '82', diastolic: '128' })).toBeNull();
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
  expect(isCompleteInteger(text, READING_BOUNDS[name])).toBe(expected);
});
