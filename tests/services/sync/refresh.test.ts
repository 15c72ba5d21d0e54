import { getDayRange } from '../../../src/domain/dates';
import { selectSteps } from '../../../src/services/storage/localDataSelectors';
import { isCallTo, network, stallRequests } from '../../support/phone/network';
import { reinstallApp } from '../../support/phone/reinstallApp';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { storeDailySteps } from '../../support/steps/storedSteps';
import { waitUntil } from '../../support/waitUntil';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  phone.healthStore.stepsByDate = { [phone.getDate()]: 8200, [phone.getDate(-1)]: 5200 };
  await phone.account.refresh();
  network.requests = [];
});

function getTodaySteps() {
  const today = phone.getDate();
  return selectSteps(phone.account.localStore.getData(), getDayRange(today)).get(today).steps;
}

it('makes one request at a launch with unchanged steps', async () => {
  await phone.startApp();
  await phone.account.refresh();

  const dataRequests = network.requests.filter(({ url }) => !url.includes('identitytoolkit'));
  expect(dataRequests.map(isCallTo('awardPoints'))).toEqual([true]);
});

it('calls awardPoints once at a launch that downloads the history', async () => {
  await reinstallApp(phone);
  expect(network.requests.filter(isCallTo('awardPoints'))).toHaveLength(1);
});

it('stores only the time of a sync that changes nothing', async () => {
  const setItem = jest.spyOn(phone.plainStorage, 'setItem');
  phone.clock.advanceTime(1);

  await phone.account.refresh();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([`users/${phone.server.userId}/settings`]);
});

it('reads the health store while an earlier sync gets no reply', async () => {
  stallRequests(isCallTo('awardPoints'));
  void phone.account.refresh();
  await waitUntil(() => expect(network.requests).not.toEqual([]));
  phone.healthStore.stepsByDate[phone.getDate()] = 9000;

  void phone.account.refresh();

  await waitUntil(() => expect(getTodaySteps()).toBe(9000));
});

it.each([
  ['31 February', () => `${phone.getDate().slice(0, 4)}-02-31`],
  ['next week', () => phone.getDate(7)],
])('syncs after a reinstall when steps are stored for %s', async (_name, getDate) => {
  await storeDailySteps(phone.server, getDate(), 8200);
  await reinstallApp(phone);
  expect(phone.account.sync.store.getState().failureReason).toBeNull();
});
