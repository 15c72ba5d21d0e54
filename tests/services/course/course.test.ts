import { municipalities } from '../../../dev/seed/municipalities.json';
import { listPassedWaypoints } from '../../../src/domain/course/route';
import { createWalkTotals } from '../../../src/domain/course/walkTotals';
import { DAY_MS, toDateKey } from '../../../src/domain/dates';
import { updateUser } from '../../../src/services/account/userDocument';
import { COURSE_CHECKPOINT } from '../../../src/services/course/CourseCheckpoint';
import { selectWalkTotals } from '../../../src/services/course/selectWalkTotals';
import { createUserRoute } from '../../../src/services/course/userRoute';
import { dismissStamps } from '../../../src/services/milestones';
import { createEstablishedPhone } from '../../support/phone/establishedPhone';
import { dropRequests, isFirestoreWrite, network } from '../../support/phone/network';
import { createSignedInPhone, TestPhone } from '../../support/phone/TestPhone';
import { storeDailySteps } from '../../support/steps/storedSteps';
import { issueTestCode } from '../../support/transfer/transferCodes';
import { createPhoneSignedUpDaysAgo } from '../../support/course/coursePhone';

function getRoute({ account }) {
  return createUserRoute(account.config.course, account.user.get());
}

function getTotals(phone) {
  const { localStore, settings, user } = phone.account;
  const route = getRoute(phone);
  const checkpoint =
    settings.get(COURSE_CHECKPOINT) ?? createWalkTotals(toDateKey(user.get().createdAt), route);
  return selectWalkTotals(localStore.getData(), checkpoint, phone.getDate(), route);
}

async function advanceDays(phone, dayCount) {
  phone.clock.advanceTime(dayCount * DAY_MS);
  await phone.account.refresh();
}

async function transferToNewPhone(oldPhone) {
  const phone = new TestPhone();
  await phone.startApp();
  await phone.services.session.restoreAccount(await issueTestCode(oldPhone.server));
  await phone.account.refresh();
  return phone;
}

it.each(municipalities)(
  'passes at least 8 waypoints from $nameEn in 30 days of 3,500 steps',
  async ({ id }) => {
    const phone = await createPhoneSignedUpDaysAgo(29, { municipalityId: id, heightCm: 150 });
    for (let dayOffset = -29; dayOffset <= 0; dayOffset++) {
      phone.healthStore.stepsByDate[phone.getDate(dayOffset)] = 3500;
    }

    await phone.account.refresh();

    const passedWaypoints = listPassedWaypoints(getRoute(phone), 0, getTotals(phone).distanceKm);
    expect(getRoute(phone).start.municipalityId).toBe(id);
    expect(passedWaypoints.length).toBeGreaterThanOrEqual(8);
  },
);

it('follows a step count that the health store lowers', async () => {
  const phone = await createSignedInPhone();
  phone.healthStore.stepsByDate = { [phone.getDate()]: 9000 };
  await phone.account.refresh();

  phone.healthStore.stepsByDate = { [phone.getDate()]: 4000 };
  await phone.account.refresh();

  expect(getTotals(phone).distanceKm).toBeCloseTo(3.06);
});

it('keeps the start after a change of municipality and a transfer', async () => {
  const oldPhone = await createSignedInPhone({ municipalityId: '35204' });
  await updateUser(oldPhone.account, { municipalityId: '35201' });

  const phone = await transferToNewPhone(oldPhone);

  expect(getRoute(phone).start.municipalityId).toBe('35204');
});

it('transfers the count of stamps that were dismissed offline', async () => {
  const oldPhone = await createSignedInPhone();
  network.setConnected(false);
  await dismissStamps(oldPhone.account, 3);
  network.setConnected(true);
  await oldPhone.account.refresh();

  const phone = await transferToNewPhone(oldPhone);

  expect(phone.account.user.get().seenStampCount).toBe(3);
});

describe('an account that is older than the retained months', () => {
  let phone;

  beforeEach(async () => {
    phone = await createEstablishedPhone();
    for (const dayOffset of [-801, -790, -500, -300, -150, -40]) {
      await storeDailySteps(phone.server, phone.getDate(dayOffset), 20_000);
    }
  });

  it('counts every day since sign-up', async () => {
    await phone.account.refresh();

    expect(getTotals(phone).steps).toBe(100_000);
  });

  it('dates a stamp that was reached in an evicted month', async () => {
    await phone.account.refresh();

    expect(getTotals(phone).firstStampDates['35211']).toBe(phone.getDate(-500));
  });

  it('has its totals after an offline restart', async () => {
    await phone.account.refresh();
    network.setConnected(false);

    await phone.startApp();

    expect(getTotals(phone).steps).toBe(100_000);
  });

  it('has its totals after 150 days offline', async () => {
    await phone.account.refresh();
    network.setConnected(false);

    await advanceDays(phone, 150);
    await phone.startApp();

    expect(getTotals(phone).steps).toBe(100_000);
  });

  it('restores the totals from the checkpoint, without reading evicted days', async () => {
    await phone.account.refresh();
    await storeDailySteps(phone.server, phone.getDate(-790), 1);

    const newPhone = await transferToNewPhone(phone);

    expect(getTotals(newPhone).steps).toBe(100_000);
  });

  it('sends no request while the checkpoint is current', async () => {
    await phone.account.refresh();
    const requestCount = network.requests.length;

    await phone.account.courseCheckpoint.update();

    expect(network.requests).toHaveLength(requestCount);
  });

  it('counts no day twice when the checkpoint advances', async () => {
    await phone.account.refresh();

    await advanceDays(phone, 50);

    expect(phone.account.settings.get(COURSE_CHECKPOINT).steps).toBe(80_000);
    expect(getTotals(phone).steps).toBe(100_000);
  });

  it('does not advance the checkpoint while the clock is a year ahead', async () => {
    await phone.account.refresh();
    const checkpoint = phone.account.settings.get(COURSE_CHECKPOINT);

    await advanceDays(phone, 365);

    expect(phone.account.settings.get(COURSE_CHECKPOINT)).toEqual(checkpoint);
  });

  describe('after the checkpoint upload fails', () => {
    beforeEach(async () => {
      dropRequests(isFirestoreWrite);
      await phone.account.refresh();
      network.interceptor = null;
    });

    it('returns no partial totals', () => {
      expect(getTotals(phone)).toBeNull();
    });

    it('completes the totals at the next refresh', async () => {
      await phone.account.refresh();

      expect(getTotals(phone).steps).toBe(100_000);
    });
  });
});
