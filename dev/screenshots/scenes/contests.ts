import type { ListContestsResult } from '../../../src/domain/api/contests';
import { getContestTitle } from '../../../src/domain/contests/contest';
import type { ContestStatus } from '../../../src/domain/contests/contestStatus';
import { addDays, toDateKey } from '../../../src/domain/dates';
import { listResidentIds } from '../../seed/seedCommunity';
import { DEMO_CONTESTS } from '../../seed/seedContests';
import { seedGroup } from '../../seed/seedGroup';
import { DEMO_RESIDENT_ID } from '../../seed/testLogins';
import type { PreviewPhone } from '../PreviewPhone';
import type { Scene } from '../Scene';
import { openGroupScreen } from './openScreens';
import { PINNED_ROW_LABEL, waitForPinnedRow } from './pinnedRow';

const [RUNNING_CONTEST, OPEN_CONTEST, FINAL_CONTEST] = DEMO_CONTESTS;
type DemoContest = (typeof DEMO_CONTESTS)[number];

function openContest(phone: PreviewPhone, contest: DemoContest): Promise<void> {
  return phone.pressControl(getContestTitle(contest, phone.variant.language));
}

/** Returns the status of `contest`, moved so that it ends `endOffsetDays` after today. */
function createStatus(
  contest: DemoContest,
  endOffsetDays: number,
  fields: Pick<ContestStatus, 'participation' | 'ownRank'>,
): ContestStatus {
  const endDate = addDays(toDateKey(Date.now()), endOffsetDays);
  const startDate = addDays(endDate, 1 - contest.dayCount);
  const rules = { startDate, maxMemberCount: 25, dailyStepCap: 10_000 };
  return { contest: { ...contest, ...rules, endDate }, teamSize: 2, teamCount: 2000, ...fields };
}

export const showRunningContest: Scene = async (phone, capture) => {
  const { t } = phone;
  await phone.signIn(DEMO_RESIDENT_ID);
  await openGroupScreen(phone);
  await openContest(phone, RUNNING_CONTEST);
  await waitForPinnedRow(phone);
  await capture('contest');
  await phone.pressControl(t('contests.rulesTitle'));
  await capture('contest-rules');
  await phone.pressControl(t('common.close'));
  await phone.pressControl(PINNED_ROW_LABEL);
  await phone.waitForText(t('rankings.ownName', { name: 'はる' }));
  await capture('contest-team');
};

export const showContestEntry: Scene = async (phone, capture) => {
  const { t } = phone;
  const ownerUserId = await phone.signInAsNewResident();
  const residentIds = listResidentIds(ownerUserId, 2);
  await seedGroup(phone.server, { name: '総務課', residentIds, ownerUserId });
  await phone.signIn(ownerUserId);
  await openGroupScreen(phone);
  await openContest(phone, OPEN_CONTEST);
  await phone.waitForText(t('contests.entryTitle'));
  await capture('contest-announced');
  await phone.pressControl(t('contests.enter'));
  await phone.pressControl(t('contests.withdraw.action'));
  await capture('contest-withdrawal');
};

export const showContestStates: Scene = async (phone, capture) => {
  const { t } = phone;
  const nextHigher = { rank: 1233, avgSteps: 5294 };
  const ownRank = { targetId: 'team', label: '総務課', rank: 1234, avgSteps: 5210, nextHigher };
  const current = [
    createStatus(RUNNING_CONTEST, -2, { participation: 'joinedLate', ownRank }),
    createStatus(OPEN_CONTEST, 0, { participation: 'dropped', ownRank: null }),
  ];
  const past = [createStatus(FINAL_CONTEST, -22, { participation: 'none', ownRank }).contest];
  const result: ListContestsResult = { current, past };
  await phone.page.route('**/listContests', (route) => route.fulfill({ json: { result } }));

  await phone.signIn(DEMO_RESIDENT_ID);
  await openGroupScreen(phone);
  await phone.waitForText(t('contests.pastTitle'));
  await phone.waitForText(t('rankings.metric'));
  await capture('contest-states');
  await phone.pressControl(t('contests.pastTitle'));
  await capture('contest-past');
  await openContest(phone, FINAL_CONTEST);
  await phone.waitForText(t('contests.phases.final'));
  await capture('contest-final');
};
