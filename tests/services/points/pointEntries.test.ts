import { handleAwardPoints } from '../../../functions/src/points/awardPoints';
import { DAY_MS, getDayRange, getDayStart } from '../../../src/domain/dates';
import { toDeletedRecord } from '../../../src/domain/records/healthRecord';
import { selectPointEntries } from '../../../src/services/storage/localDataSelectors';
import { readUser } from '../../support/account/testUsers';
import { createEstablishedPhone } from '../../support/phone/establishedPhone';
import { dropRequests, isCallTo, network } from '../../support/phone/network';
import { reinstallApp } from '../../support/phone/reinstallApp';
import { readPointEntries } from '../../support/points/readPointEntries';
import { storePointEntry } from '../../support/points/TestResident';
import { uploadRecord } from '../../support/records/phoneRecords';
import { storeRecord } from '../../support/records/storedRecords';
import { DENTAL_CHECKUP, WEIGHT } from '../../support/records/testRecords';
import { storeDailySteps } from '../../support/steps/storedSteps';

let phone;

beforeEach(async () => {
  phone = await createEstablishedPhone();
  await phone.account.sync.syncAllEntries();
});

it('receives the points that a call with a lost reply paid on the previous day', async () => {
  const previousDayContext = { ...phone.server, now: phone.clock.getTime() - DAY_MS };
  await storeRecord(previousDayContext, DENTAL_CHECKUP);
  await handleAwardPoints(previousDayContext, { dates: [], confirmedRevision: 0 });

  await phone.account.sync.syncAllEntries();

  const entries = selectPointEntries(
    phone.account.localStore.getData(),
    getDayRange(phone.getDate(-1)),
  );
  expect(entries).toMatchObject([{ reason: 'checkup', points: 30 }]);
});

it('receives an adjustment that staff made on an earlier day', async () => {
  const date = phone.getDate(-3);
  const earlierContext = { ...phone.server, now: getDayStart(date) };
  await storePointEntry(earlierContext, { reason: 'adjustment', points: 20, title: 'Fair' });

  await phone.account.sync.syncAllEntries();

  const entries = selectPointEntries(phone.account.localStore.getData(), getDayRange(date));
  expect(entries).toMatchObject([{ points: 20, title: 'Fair' }]);
});

it('pays a record that was dated after the date of the server once that date has passed', async () => {
  await uploadRecord(phone, WEIGHT, 1);
  const laterContext = { ...phone.server, now: phone.clock.getTime() + 3 * DAY_MS };
  network.interceptor = async (request, send) => {
    if (!isCallTo('awardPoints')(request)) return send();
    const result = await handleAwardPoints(laterContext, JSON.parse(request.body).data);
    return Response.json({ result });
  };

  await phone.account.sync.syncAllEntries();

  expect(phone.account.user.get().pointsBalance).toBe(2);
});

describe('after a reinstall between an upload and its awardPoints call', () => {
  it('pays the steps', async () => {
    await storeDailySteps(phone.server, phone.getDate(-2), 8200);
    await reinstallApp(phone);
    expect(phone.account.user.get().pointsBalance).toBe(10);
  });

  it('ranks steps that earn no points', async () => {
    await storeDailySteps(phone.server, phone.getDate(-2), 3000);
    await reinstallApp(phone);
    expect((await readUser(phone.server)).rankedStepsByDate).toEqual({ [phone.getDate(-2)]: 3000 });
  });

  it.each([
    [WEIGHT, 2],
    [DENTAL_CHECKUP, 30],
  ])('pays %j %d points', async (fields, expected) => {
    await storeRecord(phone.server, { ...fields, recordedAt: phone.clock.getTime() - 2 * DAY_MS });
    await reinstallApp(phone);
    expect(phone.account.user.get().pointsBalance).toBe(expected);
  });

  it('pays a check-up that is older than 30 days', async () => {
    const recordedAt = phone.clock.getTime() - 500 * DAY_MS;
    await storeRecord(phone.server, { ...DENTAL_CHECKUP, recordedAt });
    await reinstallApp(phone);
    expect(phone.account.user.get().pointsBalance).toBe(30);
  });

  it('moves the points of a record whose date was edited', async () => {
    const record = await uploadRecord(phone, WEIGHT, -2);
    await storeRecord(phone.server, { ...record, recordedAt: record.recordedAt - DAY_MS });
    await reinstallApp(phone);
    expect(await readPointEntries(phone.server)).toMatchObject([{ date: phone.getDate(-3) }]);
  });

  it.each([WEIGHT, DENTAL_CHECKUP])('removes the points of a deleted %j', async (fields) => {
    const record = await uploadRecord(phone, fields, -2);
    await storeRecord(phone.server, toDeletedRecord(record, phone.clock.getTime()));
    await reinstallApp(phone);
    expect(phone.account.user.get().pointsBalance).toBe(0);
  });

  it('pays when the app restarts between the download and the call', async () => {
    await storeDailySteps(phone.server, phone.getDate(-2), 8200);
    dropRequests(isCallTo('awardPoints'));
    await reinstallApp(phone);
    network.interceptor = null;

    await phone.startApp();
    await phone.account.sync.syncAllEntries();

    expect(phone.account.user.get().pointsBalance).toBe(10);
  });

  it('does not request the date again once it is settled', async () => {
    await storeDailySteps(phone.server, phone.getDate(-2), 8200);
    await reinstallApp(phone);

    await phone.account.sync.syncAllEntries();

    const lastCall = network.requests.findLast(isCallTo('awardPoints'));
    expect(JSON.parse(lastCall.body).data).toMatchObject({ dates: [], confirmedRevision: 1 });
  });
});
