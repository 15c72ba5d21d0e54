import { fireEvent, screen } from '@testing-library/react-native';
import { OperationMeter } from '../../../benchmarks/support/OperationMeter';
import { resetPrefecture, setSystemTime } from '../../../benchmarks/support/scenarios';
import { seedHistory } from '../../../benchmarks/support/seedHistory';
import { generateSteps } from '../../../dev/seed/generateSteps';
import { DEMO_RESIDENT_ID } from '../../../dev/seed/testLogins';
import { getUserRef } from '../../../functions/src/firestore/collections';
import { readOverview } from '../../../functions/src/home/readOverview';
import { handleComputeRankings } from '../../../functions/src/rankings/computeRankings';
import { getTrailingRange, listDates } from '../../../src/domain/dates';
import { readUser } from '../account/testUsers';
import { createTestContext, TEST_PROJECT_ID } from '../server/contexts';
import { network } from './network';
import { eraseLocalData } from './reinstallApp';
import { fillField, launchApp } from './screens';
import { createSignedInPhone, type TestPhone } from './TestPhone';

const POLLING = { interval: 10 };
const ALL_STAMPS_COUNT = 10_000;

/** The measurements of `measureDailyUse` that belong to the resident. */
export const DAILY_OPERATIONS = [
  'launch at 8:00',
  'save blood pressure',
  'save weight',
  'launch at 13:00',
  'launch at 19:00',
  'Ranking tab',
];
export const CACHE_RELOAD = 'reload the caches that all syncs share';

/** Unlike `pressControl`, runs no accessibility check, which would dominate the measured time. */
export async function pressLabel(label) {
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
}

/** A resident of the demo prefecture whose screens a benchmark operates and measures. */
export class MeasuredPhone {
  readonly meter = new OperationMeter(network);
  readonly phone: TestPhone;
  private app;

  private constructor(phone: TestPhone) {
    this.phone = phone;
  }

  /** The phone has a week of steps in its health store, and downloads its history. */
  static async create({ startDate, historyDayCount }) {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    await resetPrefecture(TEST_PROJECT_ID, startDate);
    const phone = await createSignedInPhone();
    const { server } = phone;
    await seedHistory(server, historyDayCount);
    // With every milestone and stamp seen, no dialog covers Home.
    const { seenMilestoneIds } = await readUser({ ...server, userId: DEMO_RESIDENT_ID });
    const seenFields = { seenMilestoneIds, seenStampCount: ALL_STAMPS_COUNT };
    await getUserRef(server.firestore, server.userId).update(seenFields);
    for (const date of listDates(getTrailingRange(phone.getDate(-1), 7))) {
      phone.healthStore.stepsByDate[date] = generateSteps(DEMO_RESIDENT_ID, date);
    }
    await eraseLocalData(phone);

    const measuredPhone = new MeasuredPhone(phone);
    await measuredPhone.measureLaunch(startDate, 7, 'first download');
    return measuredPhone;
  }

  async measureLaunch(date, hour, name = `launch at ${hour}:00`) {
    this.app?.unmount();
    setSystemTime(date, hour);
    this.phone.clock.setTime(Date.now());
    await this.measureCacheReload();
    await this.meter.measureAction(name, async () => {
      this.app = await launchApp(this.phone);
      await screen.findByText('Last 7 days', {}, POLLING);
    });
  }

  measurePress(name, label) {
    return this.meter.measureAction(name, () => pressLabel(label));
  }

  measureSave(subject) {
    return this.meter.measureAction(`save ${subject}`, async () => {
      await pressLabel(/^Save/);
      await screen.findByLabelText('Home', {}, POLLING);
    });
  }

  /** Each of the later launches reaches a step threshold, which is the most expensive case. */
  async measureDailyUse(date) {
    const { stepsByDate } = this.phone.healthStore;
    stepsByDate[date] = 1500;
    await this.measureLaunch(date, 8);
    await pressLabel(/^Log: Blood pressure/);
    await fillField('Systolic (upper)', '128');
    await fillField('Diastolic (lower)', '82');
    await this.measureSave('blood pressure');
    await pressLabel('Home');
    await pressLabel(/^Log: Weight/);
    await fillField('Your weight', `64.${date.at(-1)}`);
    await this.measureSave('weight');

    stepsByDate[date] = 5200;
    await this.measureLaunch(date, 13);
    await handleComputeRankings(this.phone.server);
    stepsByDate[date] = 8300;
    await this.measureLaunch(date, 19);
    await this.measurePress('Ranking tab', 'Ranking');
    stepsByDate[date] = 8900;
  }

  async stopMeasuring() {
    this.app.unmount();
    await this.phone.killApp();
    network.interceptor = null;
  }

  /** In a whole prefecture, another resident's sync has just loaded what residents have in common. */
  private async measureCacheReload() {
    const caller = { ...createTestContext(), userId: DEMO_RESIDENT_ID, tokenVersion: 0 };
    const user = await readUser(caller);
    await this.meter.measureAction(CACHE_RELOAD, () => readOverview({ ...caller, user }));
  }
}
