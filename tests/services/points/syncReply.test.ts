import { getUserRef } from '../../../functions/src/firestore/collections';
import { updateUser } from '../../../src/services/account/userDocument';
import { createGroup } from '../../../src/services/groups/groupActions';
import { settleDates } from '../../../src/services/sync/settleDates';
import { isCallTo, network } from '../../support/phone/network';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { uploadRecord } from '../../support/records/phoneRecords';
import { DENTAL_CHECKUP } from '../../support/records/testRecords';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

it('stores every field of the user', async () => {
  const fields = { nickname: 'Aki', dailyStepGoal: 7000, isAnonymous: true };
  await getUserRef(phone.server.firestore, phone.server.userId).update(fields);

  await phone.account.sync.syncAllEntries();

  expect(phone.account.user.get()).toMatchObject(fields);
});

it('does not revert a field that was saved after the reply was computed', async () => {
  await getUserRef(phone.server.firestore, phone.server.userId).update({ isAnonymous: true });
  network.interceptor = async (request, send) => {
    const response = await send();
    if (isCallTo('awardPoints')(request)) await updateUser(phone.account, { nickname: 'Aki' });
    return response;
  };

  await phone.account.sync.syncAllEntries();

  expect(phone.account.user.get()).toMatchObject({ nickname: 'Aki', isAnonymous: true });
});

describe('when checkupClaims is unchanged', () => {
  let callFunction;

  beforeEach(async () => {
    await uploadRecord(phone, DENTAL_CHECKUP);
    callFunction = jest.spyOn(phone.account.backend, 'callFunction');
    await phone.account.sync.syncAllEntries();
  });

  it('omits it from the reply', async () => {
    expect(await callFunction.mock.results[0].value).not.toHaveProperty('checkupClaims');
  });

  it('keeps the stored copy', () => {
    expect(Object.values(phone.account.user.get().checkupClaims)).toMatchObject([
      { remainingPoints: 20 },
    ]);
  });
});

it('keeps the overview across a restart', async () => {
  await createGroup(phone.account, 'Walkers');
  await phone.account.sync.syncAllEntries();

  await phone.startApp();

  expect(phone.account.overview.get().group).toMatchObject({ name: 'Walkers' });
});

it('omits an impossible date from the call', async () => {
  await settleDates(phone.account, ['2025-02-28', '2025-02-31']);
  const { body } = network.requests.findLast(isCallTo('awardPoints'));
  expect(JSON.parse(body).data.dates).toEqual(['2025-02-28']);
});
