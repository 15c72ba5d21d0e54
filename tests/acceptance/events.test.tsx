import { openRunningEvent, sendCheckInCode } from '../support/events/eventScreens';
import { expectText, pressControl } from '../support/phone/screens';
import { readPointEntries } from '../support/points/readPointEntries';

it('acceptance check 8: the correct code earns the points once, then shows "Already checked in"', async () => {
  const { phone } = await openRunningEvent();

  await pressControl('Check in');
  await sendCheckInCode('WALK25');
  await expectText('You are checked in');
  await pressControl('Done');
  await pressControl('Enter the code again');
  await sendCheckInCode('WALK25');

  await expectText('Already checked in');
  expect(await readPointEntries(phone.server)).toMatchObject([{ reason: 'event', points: 20 }]);
});
