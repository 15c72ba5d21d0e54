import { readUser } from '../../support/account/testUsers';
import { TestResident } from '../../support/points/TestResident';

let resident: TestResident;

beforeEach(async () => {
  resident = await TestResident.create('2027-01-08T12:00');
});

describe('stepTotals', () => {
  async function readStepTotals() {
    return (await readUser(resident.context)).stepTotals;
  }

  it('has the current periods at 0 after a sync without steps', async () => {
    await resident.awardPoints();
    expect(await readStepTotals()).toEqual({ 'week_2027-01-04': 0, 'month_2027-01-01': 0 });
  });

  it('sums each week and month', async () => {
    await resident.syncSteps(1000, 0);
    await resident.syncSteps(200, -5);
    await resident.syncSteps(30, -8);
    expect(await readStepTotals()).toEqual({
      'week_2027-01-04': 1000,
      'week_2026-12-28': 230,
      'month_2027-01-01': 1200,
      'month_2026-12-01': 30,
    });
  });

  it('replaces the value of a day', async () => {
    await resident.syncSteps(4000);
    await resident.syncSteps(6000);
    expect(await readStepTotals()).toMatchObject({ 'week_2027-01-04': 6000 });
  });

  it.each([
    [9000, 'manual'],
    [100_001, 'health'],
  ])('omits %d steps from source %s', async (steps, source) => {
    await resident.syncSteps(steps, 0, source);
    expect(await readStepTotals()).toMatchObject({ 'week_2027-01-04': 0 });
  });

  it('drops a period before the previous one', async () => {
    await resident.syncSteps(4000);
    resident.advanceDays(14);
    await resident.awardPoints();
    expect(await readStepTotals()).toEqual({ 'week_2027-01-18': 0, 'month_2027-01-01': 4000 });
  });
});

it('drops a day from rankedStepsByDate after 106 days', async () => {
  await resident.syncSteps(4000);
  resident.advanceDays(106);

  await resident.syncSteps(6000);

  expect((await readUser(resident.context)).rankedStepsByDate).toEqual({ '2027-04-24': 6000 });
});
