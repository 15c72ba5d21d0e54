import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../src/domain/dates';
import { isFirestoreWrite, network, replyWithError } from '../../support/phone/network';
import { expectText, launchApp, pressControl, waitForSync } from '../../support/phone/screens';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { savePendingWeight } from '../../support/records/phoneRecords';

const CLOCK_WARNING = 'Your phone’s clock is wrong';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

it.each([
  [-365, true],
  [0, false],
  [3, true],
])('with a clock that is off by %d days, warns: %s', async (dayCount, expected) => {
  phone.clock.setTime(Date.now() + dayCount * DAY_MS);
  await launchApp(phone);
  await waitForSync();
  expect(screen.queryByText(CLOCK_WARNING) !== null).toBe(expected);
});

it('warns that points end when an entry has waited offline for 22 days', async () => {
  await savePendingWeight(phone);
  network.setConnected(false);
  phone.clock.setTime(Date.now() + 22 * DAY_MS);

  await launchApp(phone);

  await expectText(/They earn no points once they are over 30 days old\.$/);
});

it('says that a damaged outbox lost entries', async () => {
  phone.plainStorage.items.set(`users/${phone.server.userId}/outbox`, '{"formatVersion":1,"va');
  await launchApp(phone);
  await expectText('Some unsent entries could not be read');
});

it('uploads a refused entry through Retry in the status line', async () => {
  await savePendingWeight(phone);
  replyWithError(isFirestoreWrite, 403, 'PERMISSION_DENIED');
  await launchApp(phone);
  await expectText(/^1 entry was not uploaded/);
  network.interceptor = null;

  await pressControl('Retry');

  await expectText(/^Uploaded at/);
});
