import { createRecordInput, listTypesSharingTime } from './recordInput';

it.each([
  ['bp', ['bp', 'weight', 'diet']],
  ['weight', ['weight', 'diet']],
  ['checkup', ['checkup']],
])('with a pressure filled in, a time picked for %s applies to %j', (pickedType, expected) => {
  const input = createRecordInput({ systolic: 128, diastolic: 82 });
  expect(listTypesSharingTime(input, pickedType)).toEqual(expected);
});
