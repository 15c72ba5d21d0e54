import { number, object, ref, string, type InferType } from 'yup';
import { addDays, countDays, isDateKey, isInRange, type DateKey, type DateRange } from '../dates';
import { MAX_GROUP_MEMBER_COUNT } from '../groups/group';
import { getLocalizedName, type Language } from '../language';
import { getLastUploadDate, LATE_UPLOAD_DAY_COUNT } from '../periods';
import { DAILY_STEP_LIMIT } from '../steps/dailySteps';

export const MAX_CONTEST_DAY_COUNT = 92;
/** How long daily counts and past memberships are kept. The last 7 days cover a failing job. */
export const CONTEST_HISTORY_DAY_COUNT = MAX_CONTEST_DAY_COUNT + LATE_UPLOAD_DAY_COUNT + 7;
/** How long a final result is listed among the current contests. */
const RECENT_RESULT_DAY_COUNT = 14;

const dateKeySchema = string().required().test('dateKey', isDateKey);

export const contestSchema = object({
  id: string().required(),
  title: string().required(),
  titleEn: string().nullable(),
  description: string().nullable(),
  descriptionEn: string().nullable(),
  startDate: dateKeySchema,
  endDate: dateKeySchema
    .test('notBeforeStart', (endDate, { parent }) => !(endDate < parent.startDate))
    .test(
      'maxDayCount',
      (endDate, { parent }) =>
        !(countDays({ startDate: parent.startDate, endDate }) > MAX_CONTEST_DAY_COUNT),
    ),
  minMemberCount: number().required().integer().min(1),
  maxMemberCount: number()
    .required()
    .integer()
    .min(ref('minMemberCount'))
    .max(MAX_GROUP_MEMBER_COUNT),
  dailyStepCap: number().required().integer().min(1).max(DAILY_STEP_LIMIT),
});

export type Contest = InferType<typeof contestSchema>;

/** In display order. `counting` is the time after `endDate` in which late uploads still count. */
const CONTEST_PHASES = ['running', 'counting', 'announced', 'final'] as const;
type ContestPhase = (typeof CONTEST_PHASES)[number];

export function getContestPhase(contest: DateRange, today: DateKey): ContestPhase {
  if (today < contest.startDate) return 'announced';
  if (today <= contest.endDate) return 'running';
  return today <= getLastUploadDate(contest) ? 'counting' : 'final';
}

export function getLastEntryDate({ startDate }: DateRange): DateKey {
  return addDays(startDate, -1);
}

/** Counts the days after `today`, so it is 0 on the last day. */
export function countRemainingDays({ endDate }: DateRange, today: DateKey): number {
  return countDays({ startDate: today, endDate }) - 1;
}

/** Returns the contests that are not final or became final recently, in display order. */
export function selectCurrentContests(contests: Contest[], today: DateKey): Contest[] {
  const getPhaseIndex = (contest: Contest): number =>
    CONTEST_PHASES.indexOf(getContestPhase(contest, today));
  return contests
    .filter((contest) => today <= addDays(getLastUploadDate(contest), RECENT_RESULT_DAY_COUNT))
    .sort(
      (first, second) =>
        getPhaseIndex(first) - getPhaseIndex(second) ||
        first.startDate.localeCompare(second.startDate),
    );
}

export function isTeamSizeAllowed(contest: Contest, memberCount: number): boolean {
  return memberCount >= contest.minMemberCount && memberCount <= contest.maxMemberCount;
}

export function sumCappedSteps(contest: Contest, stepsByDate: Record<DateKey, number>): number {
  return Object.entries(stepsByDate)
    .filter(([date]) => isInRange(date, contest))
    .reduce((sum, [, steps]) => sum + Math.min(steps, contest.dailyStepCap), 0);
}

export function getContestTitle(
  { title, titleEn }: Pick<Contest, 'title' | 'titleEn'>,
  language: Language,
): string {
  return getLocalizedName({ name: title, nameEn: titleEn }, language);
}
