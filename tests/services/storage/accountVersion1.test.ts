import { Timestamp } from 'firebase-admin/firestore';
import { signInWithCustomToken } from 'firebase/auth';
import { handleComputeRankings } from '../../../functions/src/rankings/computeRankings';
import { HOUR_MS } from '../../../src/domain/dates';
import { getPeriod } from '../../../src/domain/periods';
import { startBenefitPrefetch } from '../../../src/services/benefits/benefitPrefetch';
import { getShopsQuery, getTiersQuery } from '../../../src/services/benefits/benefitQueries';
import { CHECKED_IN_EVENT_IDS } from '../../../src/services/events/checkIns';
import { getEventsQuery } from '../../../src/services/events/eventsQuery';
import { getGroupMembersQuery, getGroupQuery } from '../../../src/services/groups/groupQueries';
import {
  selectPointEntries,
  selectRecords,
  selectSteps,
} from '../../../src/services/storage/localDataSelectors';
import { parseJapanTime } from '../../support/parseJapanTime';
import { network } from '../../support/phone/network';
import { restartOfflineWithStorage } from '../../support/phone/startWithStorage';
import { TestPhone } from '../../support/phone/TestPhone';
import { createTestContext } from '../../support/server/contexts';
import { setServerClock } from '../../support/server/serverClock';
import { waitUntil } from '../../support/waitUntil';
// A dump of what the app and the functions of version 1 wrote. Never edit it: add a migration.
import fixture from './fixtures/accountVersion1.json';

const USER_ID = 'version1-owner';
const UPGRADE_TIME = parseJapanTime('2025-01-15T09:05');
const WEEK = getPeriod('week', '2025-01-15');

let phone: TestPhone;

function reviveTimestamp(_key, value) {
  return value?.timestampMs === undefined ? value : Timestamp.fromMillis(value.timestampMs);
}

async function storeDocuments({ firestore }) {
  await firestore.recursiveDelete(firestore.doc(`users/${USER_ID}`));
  const documents = JSON.parse(JSON.stringify(fixture.documents), reviveTimestamp);
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(documents)) batch.set(firestore.doc(path), data);
  await batch.commit();
}

function readHistory({ account }: TestPhone) {
  const data = account.localStore.getData();
  const pointEntries = selectPointEntries(data, WEEK);
  return {
    steps: [...selectSteps(data, WEEK).values()].map(({ steps }) => steps),
    records: selectRecords(data, WEEK).map((record) => record.systolic ?? record.checkupKind),
    points: pointEntries.map(({ reason, points }) => `${reason} ${points}`).sort(),
    unsentEntryCount: data.outbox.length,
  };
}

beforeEach(async () => {
  phone = new TestPhone();
  setServerClock(phone.clock);
  await phone.startApp();
  const token = await createTestContext().auth.createCustomToken(USER_ID);
  await signInWithCustomToken(phone.services.backend.auth, token);
  await restartOfflineWithStorage(phone, fixture.plainStorage, UPGRADE_TIME);
});

describe('offline', () => {
  it('shows the history with the unsent entries', () => {
    expect(readHistory(phone)).toEqual({
      steps: [9000, 8200],
      records: [130, 'dental'],
      points: ['bp 3', 'checkup 27', 'event 20', 'steps 10'],
      unsentEntryCount: 2,
    });
  });

  it('keeps the check-ins', () => {
    expect(phone.account.settings.get(CHECKED_IN_EVENT_IDS)).toEqual(['morning-walk']);
  });

  it('restores the cached tiers, shops, events and group', () => {
    const { account } = phone;
    startBenefitPrefetch(account);

    const cachedData = [
      getTiersQuery(account),
      getShopsQuery(account),
      getEventsQuery(account, '2025-01'),
      getGroupQuery(account, account.user.get().groupId),
    ].map(({ queryKey }) => account.queryClient.getQueryData(queryKey));

    expect(cachedData).toMatchObject([
      [{ name: 'Bronze' }],
      { shops: [{ name: 'Bakery' }] },
      { events: [{ title: 'Morning walk' }, { title: 'River walk' }] },
      { name: 'Walkers', memberCount: 2 },
    ]);
  });

  it('schedules the morning, evening and event reminders', async () => {
    phone.notifications.permission = 'granted';
    phone.lifecycle.enterForeground();

    await waitUntil(() => {
      const triggers = [...phone.notifications.scheduled.values()].map(({ trigger }) => trigger);
      expect(triggers).toEqual(
        expect.arrayContaining([
          { type: 'daily', hour: 6, minute: 30 },
          { type: 'daily', hour: 21, minute: 0 },
          { type: 'once', time: parseJapanTime('2025-01-17T18:00') },
        ]),
      );
    });
  });
});

describe('after the first sync', () => {
  beforeEach(async () => {
    await storeDocuments(createTestContext());
    network.setConnected(true);
    await phone.account.sync.syncAllEntries();
  });

  async function fetchRankingRows() {
    const input = { rankingId: `individual_week_${WEEK.startDate}`, pageIndex: 0 };
    return (await phone.account.backend.callFunction('getRanking', input)).ranking.rows;
  }

  it('has the profile, the points and their yearly total', () => {
    expect(phone.account.user.get()).toMatchObject({
      nickname: 'はる',
      dailyStepGoal: 7000,
      recoveryCodeStatus: 'active',
      pointsBalance: 60,
      pointsByFiscalYear: { 2024: 60 },
      deferredPoints: 33,
    });
  });

  it('has the group and the published rank in the overview', () => {
    expect(phone.account.overview.get()).toMatchObject({
      group: { name: 'Walkers' },
      weekRanks: { [WEEK.startDate]: { rank: 1, rowCount: 2 } },
    });
  });

  it('lists the group’s members', async () => {
    const { account } = phone;
    const query = getGroupMembersQuery(account, account.user.get().groupId);
    expect((await account.queryClient.fetchQuery(query)).members).toMatchObject([
      { label: 'はる', rank: 1, status: 'ranked' },
      { label: null, rank: 2, status: 'ranked' },
    ]);
  });

  it('serves the published ranking without the id of its anonymous row', async () => {
    expect(await fetchRankingRows()).toMatchObject([
      { targetId: USER_ID, label: 'はる', avgSteps: 3000 },
      { targetId: null, label: null, avgSteps: 1000 },
    ]);
  });

  it('ranks the stored and the uploaded steps in the next run', async () => {
    phone.clock.advanceTime(HOUR_MS);
    await handleComputeRankings(createTestContext());
    expect(await fetchRankingRows()).toMatchObject([{ avgSteps: 5733 }, { avgSteps: 1000 }]);
  });

  it.each(['transfer', 'recovery'])('restores everything with the %s code', async (kind) => {
    const newPhone = new TestPhone();
    newPhone.clock.setTime(UPGRADE_TIME);
    await newPhone.startApp();

    const { [kind]: code, pin } = fixture.codes;
    await newPhone.services.session.restoreAccount({ code, pin });
    await newPhone.account.refresh();

    expect(readHistory(newPhone)).toEqual({
      steps: [9000, 8200],
      records: [130, 'dental'],
      points: ['bp 3', 'checkup 17', 'event 20', 'steps 10', 'steps 10'],
      unsentEntryCount: 0,
    });
  });
});
