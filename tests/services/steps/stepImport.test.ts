import { DAY_MS } from '../../../src/domain/dates';
import { createEstablishedPhone } from '../../support/phone/establishedPhone';
import { reinstallApp } from '../../support/phone/reinstallApp';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { createTestRecord } from '../../support/records/testRecords';
import { readDailySteps } from '../../support/steps/storedSteps';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

function importSteps(stepsByDayOffset) {
  phone.healthStore.stepsByDate = Object.fromEntries(
    stepsByDayOffset.map((steps, index) => [phone.getDate(-index), steps]),
  );
  return phone.account.refresh();
}

it('replaces the value of a day instead of adding to it', async () => {
  await importSteps([4000]);
  await importSteps([4500]);
  expect(await readDailySteps(phone.server)).toMatchObject([{ steps: 4500 }]);
});

it('keeps 8,200 steps when the next read is empty', async () => {
  await importSteps([8200]);
  await importSteps([]);
  expect(await readDailySteps(phone.server)).toMatchObject([{ steps: 8200 }]);
});

it('keeps 8,200 steps when the next read throws', async () => {
  await importSteps([8200]);
  phone.healthStore.shouldFailReads = true;
  await importSteps([10]);
  expect(await readDailySteps(phone.server)).toMatchObject([{ steps: 8200 }]);
});

describe('on an established account', () => {
  beforeEach(async () => {
    phone = await createEstablishedPhone();
  });

  it('earns for all 10 days since the last launch', async () => {
    await importSteps(Array(10).fill(8000));
    expect(phone.account.user.get().pointsBalance).toBe(100);
  });

  it('reads 19 days back when access is granted later on the same day', async () => {
    phone.healthStore.access = 'denied';
    await importSteps([]);
    phone.healthStore.access = 'granted';

    await importSteps([...Array(19).fill(0), 8000]);

    expect(await readDailySteps(phone.server)).toMatchObject([{ date: phone.getDate(-19) }]);
  });

  it('earns for a day that a watch delivers nine days late', async () => {
    phone.clock.setTime(Date.now() - DAY_MS);
    await importSteps([100]);
    phone.clock.setTime(Date.now());

    await importSteps([0, 100, ...Array(7).fill(0), 9000]);

    expect(phone.account.user.get().pointsBalance).toBe(10);
  });

  it('reads only 7 days after the day’s first read', async () => {
    await importSteps([100]);
    const healthRead = jest.spyOn(phone.healthStore, 'readDailySteps');

    await importSteps([200]);

    expect(healthRead.mock.calls).toEqual([
      [{ startDate: phone.getDate(-6), endDate: phone.getDate() }],
    ]);
  });

  it('reports noData when only days before the last 7 have steps', async () => {
    await importSteps([...Array(7).fill(0), 8000]);
    expect(phone.account.steps.store.getState().healthStatus).toBe('noData');
  });
});

it('earns for 8,200 measured steps that replace 10,000 typed ones after a restore', async () => {
  await phone.account.steps.saveManualSteps(phone.getDate(), 10_000);
  await phone.account.sync.syncAllEntries();
  phone.healthStore.stepsByDate = { [phone.getDate()]: 8200 };

  await reinstallApp(phone);

  expect(phone.account.user.get().pointsBalance).toBe(10);
});

it('replaces a manual value with a health value', async () => {
  await phone.account.steps.saveManualSteps(phone.getDate(), 9000);
  await importSteps([50]);
  expect(await readDailySteps(phone.server)).toMatchObject([{ steps: 50, source: 'health' }]);
});

it('calculates kcal from the latest weight on or before each day', async () => {
  const value = createTestRecord(phone.clock.getTime(), { type: 'weight', weightKg: 80 });
  await phone.account.localStore.saveEntries([{ kind: 'record', value }]);

  await importSteps([10_000, 10_000]);

  const days = await readDailySteps(phone.server);
  expect(days.map(({ kcal }) => Math.round(kcal))).toEqual([482, 643]);
});

it('does not read the health store in the background', async () => {
  phone.lifecycle.enterBackground();
  await importSteps([4000]);
  expect(await readDailySteps(phone.server)).toEqual([]);
});
