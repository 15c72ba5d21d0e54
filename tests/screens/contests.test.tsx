import { screen } from '@testing-library/react-native';
import { seedContest } from '../../dev/seed/seedContests';
import { getContestsCollection } from '../../functions/src/contests/contestDocuments';
import { handleJoinGroup } from '../../functions/src/groups/joinGroup';
import { handleComputeRankings } from '../../functions/src/rankings/computeRankings';
import { DAY_MS } from '../../src/domain/dates';
import { createTestUser } from '../support/account/testUsers';
import { TEST_CONTEST } from '../support/contests/testContest';
import { createTestGroup } from '../support/groups/testGroups';
import { openMenuRow } from '../support/menu/openMenuRow';
import { expectButton, expectText, launchApp, pressControl } from '../support/phone/screens';
import { createPhoneInUnusedWeek, openRankingTab } from '../support/rankings/rankingScreens';
import { syncSteps } from '../support/steps/syncSteps';

let phone;
let mika;

/** Stores a contest of 3 days that starts tomorrow. */
function storeContest(groups = []) {
  const range = { startDate: phone.getDate(1), endDate: phone.getDate(3) };
  const contest = { ...TEST_CONTEST, ...range, id: phone.server.userId };
  const groupIds = groups.map(({ groupId }) => groupId);
  return seedContest(phone.server, contest, groupIds);
}

function advanceDays(dayCount) {
  phone.clock.setTime(phone.clock.getTime() + dayCount * DAY_MS);
}

async function openContest() {
  await openMenuRow(phone, /^Group,/);
  await pressControl(/^Autumn Cup/);
}

beforeEach(async () => {
  phone = await createPhoneInUnusedWeek();
  mika = await createTestUser(phone.server, { nickname: 'Mika' });
  await phone.server.firestore.recursiveDelete(getContestsCollection(phone.server.firestore));
});

describe('an announced contest', () => {
  it('opens from the group ranking with its rules, for a resident without a group', async () => {
    await storeContest();
    await openRankingTab(phone);
    await pressControl('Group', 'radio');
    await pressControl('Autumn Cup');
    await expectText('Form a group of 2 to 3 with colleagues or friends.');
  });

  it('shows as entered on the Group screen after the owner enters', async () => {
    await createTestGroup(phone.server, [mika]);
    await storeContest();
    await openContest();
    await pressControl('Enter the contest');
    await expectText('Your group has entered');
    await pressControl('Back');
    await expectButton(/^Autumn Cup, Entered/);
  });

  it('is open again after the owner withdraws', async () => {
    await storeContest([await createTestGroup(phone.server, [mika])]);
    await openContest();
    await pressControl('Withdraw the entry');
    await pressControl('Withdraw');
    await expectButton('Enter the contest');
  });

  it('disables the entry of a group that is too small, and says why', async () => {
    await createTestGroup(phone.server);
    await storeContest();
    await openContest();
    await expectText('A team needs 2 to 3 members. Your group has 1.');
    expect(screen.getByRole('button', { name: 'Enter the contest' })).toBeDisabled();
  });
});

describe('with a team in second place', () => {
  beforeEach(async () => {
    const rival = await createTestUser(phone.server);
    await storeContest([
      await createTestGroup(phone.server, [mika]),
      await createTestGroup(rival, [await createTestUser(phone.server)], 'Rivals'),
    ]);
    advanceDays(1);
    const { now } = phone.server;
    await syncSteps({ ...mika, now }, { [phone.getDate()]: 12_000 });
    await syncSteps({ ...rival, now }, { [phone.getDate()]: 30_000 });
    await handleComputeRankings(phone.server);
  });

  it("Home's group row leads to the rank, the gap and the days left", async () => {
    await launchApp(phone);
    await pressControl('Morning Walkers, No. 2 in the contest · 2 days left');
    await expectButton(
      'Autumn Cup, 2 days left, 2 of 2 teams, 100 more steps a day each to reach no. 1',
    );
  });

  it("the pinned row opens the members' averages", async () => {
    await openContest();
    await pressControl(/^Rank 2, Morning Walkers/);
    await expectButton('Rank 1, Mika, 12,000');
  });

  it('says after the last day that late steps still count', async () => {
    advanceDays(3);
    await openContest();
    await expectText(/^Steps that arrive by .+ still count/);
  });

  it('opens the final result from the past contests', async () => {
    advanceDays(40);
    await openMenuRow(phone, /^Group,/);
    await pressControl('Past contests');
    await pressControl(/^Autumn Cup/);
    await expectButton('Rank 1, Rivals, 6,100');
  });
});

it('tells a team that was too small at the start why it was dropped', async () => {
  await storeContest([await createTestGroup(phone.server)]);
  advanceDays(1);
  await handleComputeRankings(phone.server);
  await openMenuRow(phone, /^Group,/);
  await expectText('Your team is not ranked: it needed 2 to 3 members at the start, and had 1.');
});

it('tells a member who joined after the start that their steps do not count', async () => {
  const group = await createTestGroup(mika, [await createTestUser(phone.server)]);
  await storeContest([group]);
  advanceDays(1);
  await handleJoinGroup(phone.server, group);
  await handleComputeRankings(phone.server);
  await openMenuRow(phone, /^Group,/);
  await expectText(/^You joined the group after the start/);
});
