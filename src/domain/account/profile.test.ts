import { createProfileSchema } from './profile';

it.each([
  ['', 'required'],
  ['は\u202Eる', 'invalidCharacters'],
  ['死\uFE0Fね', 'nameNotAllowed'],
  ['spam.com', 'nameNotAllowed'],
])('refuses the nickname %j with %s', (nickname, expectedCode) => {
  const schema = createProfileSchema(0);
  expect(() => schema.validateSyncAt('nickname', { nickname })).toThrow(expectedCode);
});
