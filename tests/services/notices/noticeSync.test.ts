import { MINUTE_MS } from '../../../src/domain/dates';
import { getNoticesQuery } from '../../../src/services/notices/noticesQuery';
import { createPhoneWithIsolatedEvents } from '../../support/events/eventPhone';
import { storeNotice } from '../../support/notices/storeNotice';
import { dropRequests, isCallTo, network, waitForIdleNetwork } from '../../support/phone/network';

let phone;
let staff;

async function syncAccount() {
  await phone.account.sync.syncAllEntries();
  await waitForIdleNetwork();
}

function getCachedNotices() {
  return phone.services.queryClient.getQueryData(getNoticesQuery(phone.account).queryKey).notices;
}

function countNoticeRequests() {
  return network.requests.filter(isCallTo('listNotices')).length;
}

beforeEach(async () => {
  ({ phone, staff } = await createPhoneWithIsolatedEvents());
});

it('does not call listNotices while there is no notice', async () => {
  await syncAccount();
  expect(countNoticeRequests()).toBe(0);
});

it('keeps an empty offline copy while there is no notice', async () => {
  await syncAccount();
  expect(getCachedNotices()).toEqual([]);
});

it('calls listNotices once for three syncs with the same notice', async () => {
  await storeNotice(staff);
  for (let index = 0; index < 3; index += 1) await syncAccount();
  expect(countNoticeRequests()).toBe(1);
});

it('fetches a notice at a sync five minutes after it was written', async () => {
  await syncAccount();
  await storeNotice(staff);
  phone.clock.advanceTime(5 * MINUTE_MS);
  await syncAccount();
  expect(getCachedNotices()).toMatchObject([{ title: 'Typhoon warning' }]);
});

it('repeats a failed listNotices call at the next sync', async () => {
  await storeNotice(staff);
  dropRequests(isCallTo('listNotices'));
  await syncAccount();
  network.interceptor = null;
  await syncAccount();
  expect(getCachedNotices()).toHaveLength(1);
});

it('removes a notice that staff deleted', async () => {
  await storeNotice(staff, { id: 'typhoon' });
  await syncAccount();
  await staff.firestore.doc('notices/typhoon').delete();
  phone.clock.advanceTime(5 * MINUTE_MS);
  await syncAccount();
  expect(getCachedNotices()).toEqual([]);
});
