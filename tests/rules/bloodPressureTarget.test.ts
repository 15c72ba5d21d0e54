import { isUserUpdateAllowed } from '../support/rules';

it.each([
  ['owner', true],
  ['otherUser', false],
  ['signedOut', false],
])('an update by %s is allowed: %s', async (actor, expected) => {
  const bloodPressureTarget = { systolic: 125, diastolic: 75 };
  expect(await isUserUpdateAllowed({ bloodPressureTarget }, actor)).toBe(expected);
});

it.each([
  [null, true],
  [{ systolic: 60, diastolic: 30 }, true],
  [{ systolic: 260, diastolic: 160 }, true],
  [{ systolic: 59, diastolic: 30 }, false],
  [{ systolic: 261, diastolic: 80 }, false],
  [{ systolic: 125, diastolic: 29 }, false],
  [{ systolic: 200, diastolic: 161 }, false],
  [{ systolic: 90, diastolic: 90 }, false],
  [{ systolic: 125.5, diastolic: 75 }, false],
  [{ systolic: 125 }, false],
  [{ systolic: 125, diastolic: 75, pulse: 60 }, false],
  ['125/75', false],
])('the target %j is allowed: %s', async (bloodPressureTarget, expected) => {
  expect(await isUserUpdateAllowed({ bloodPressureTarget })).toBe(expected);
});
