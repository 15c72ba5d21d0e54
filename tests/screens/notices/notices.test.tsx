import { screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '../../../src/domain/dates';
import { createPhoneWithIsolatedEvents } from '../../support/events/eventPhone';
import { openMenuRow } from '../../support/menu/openMenuRow';
import { storeNotice } from '../../support/notices/storeNotice';
import { network } from '../../support/phone/network';
import { expectButton, expectText, launchApp, pressControl } from '../../support/phone/screens';
import { pullToRefreshList } from '../../support/phone/scrolling';
import { waitUntil } from '../../support/waitUntil';

const BANNER_LABEL = 'Important notice, Typhoon warning';

let phone;
let staff;

async function launchWithNotice(fields = {}) {
  await storeNotice(staff, fields);
  await launchApp(phone);
}

beforeEach(async () => {
  ({ phone, staff } = await createPhoneWithIsolatedEvents());
});

it('lists a notice under Unread when the bell is first opened', async () => {
  await launchWithNotice();
  await pressControl('Notices, 1 unread');
  await expectText('Unread');
});

it('lists an opened notice under Read after an offline restart', async () => {
  await launchWithNotice();
  await pressControl('Notices, 1 unread');
  await waitUntil(() =>
    expect(phone.plainStorage.items.get('queryCache/notices')).toContain('Typhoon'),
  );
  network.setConnected(false);

  await launchApp(phone);
  await pressControl('Notices');

  await expectText('Read');
});

it('opens the link of a notice', async () => {
  await launchWithNotice({ url: 'https://example.jp/' });
  await pressControl('Notices, 1 unread');
  await pressControl('Open the website');
  expect(phone.links.openUrl).toHaveBeenCalledWith('https://example.jp/');
});

it('shows a new notice after a pull to refresh of the empty list', async () => {
  await openMenuRow(phone, /^Notices, From/);
  await expectText('No notices');
  await storeNotice(staff);
  pullToRefreshList();
  await expectText('The walk is cancelled.');
});

describe('the banner of an urgent notice', () => {
  beforeEach(() => launchWithNotice({ isUrgent: true, endsAt: new Date(staff.now + HOUR_MS) }));

  it('is removed once the notice is opened', async () => {
    await pressControl(BANNER_LABEL);
    await pressControl('Back');
    await expectButton('Notices');
    expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull();
  });

  it('is removed offline after endsAt', async () => {
    await expectButton(BANNER_LABEL);
    network.setConnected(false);
    phone.clock.advanceTime(2 * HOUR_MS);
    await waitFor(() => expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull());
  });
});
