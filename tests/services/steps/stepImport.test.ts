import { DAY_MS } from '../../../src/domain/dates';
import { createSignedInPhone } from '../../support/phone/TestPhone';
import { createTestRecord } from '../../support/records/testRecords';
import { setServerClock } from '../../support/server/serverClock';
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

it('earns for all 10 days since the last launch', async () => {
  const now = phone.clock.getTime();
  setServerClock(phone.clock);
  phone.clock.setTime(now - 10 * DAY_MS);
  await importSteps([100]);
  phone.clock.setTime(now);

  await importSteps(Array(10).fill(8000));

  expect(phone.account.user.get().pointsBalance).toBe(100);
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
