import { readPointEntries } from '../support/backend';
import { openRunningEvent, sendCheckInCode } from '../support/eventPhone';
import { expectText, press } from '../support/screens';

it('acceptance check 8: the correct code earns the points once, then shows "Already checked in"', async () => {
  const { phone } = await openRunningEvent();

  await press('Check in');
  await sendCheckInCode('WALK25');
  await expectText('You are checked in');
  await press('Done');
  await press('Enter the code again');
  await sendCheckInCode('WALK25');

  await expectText('Already checked in');
  expect(await readPointEntries(phone.server)).toMatchObject([{ reason: 'event', points: 20 }]);
});
