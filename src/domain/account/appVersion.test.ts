import { isUpdateRequired } from './appVersion';

it.each([
  ['1.9.1', true],
  ['1.10.0', true],
  ['2.0', true],
  ['1.9.0', false],
  ['1.9', false],
  ['1.8.12', false],
  ['latest', false],
  ['', false],
  [null, false],
  [undefined, false],
])('for app version 1.9.0 and minimumVersion %p returns %s', (minimumVersion, expected) => {
  expect(isUpdateRequired('1.9.0', minimumVersion)).toBe(expected);
});
