import { number, object, ref, string, type InferType } from 'yup';
import { countDays, isDateKey, type DateKey, type DateRange } from '../dates';
import { MAX_GROUP_MEMBER_COUNT } from '../groups/group';
import { getLocalizedName, type Language } from '../language';
import { getLastUploadDate } from '../periods';
import { DAILY_STEP_LIMIT } from '../steps/dailySteps';

export const MAX_CONTEST_DAY_COUNT = 92;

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

/** `counting` is the time after `endDate` in which late uploads still count. */
export type ContestPhase = 'announced' | 'running' | 'counting' | 'final';

export function getContestPhase(contest: DateRange, today: DateKey): ContestPhase {
  if (today < contest.startDate) return 'announced';
  if (today <= contest.endDate) return 'running';
  return today <= getLastUploadDate(contest) ? 'counting' : 'final';
}

export function isTeamSizeAllowed(contest: Contest, memberCount: number): boolean {
  return memberCount >= contest.minMemberCount && memberCount <= contest.maxMemberCount;
}

export function getContestTitle(
  { title, titleEn }: Pick<Contest, 'title' | 'titleEn'>,
  language: Language,
): string {
  return getLocalizedName({ name: title, nameEn: titleEn }, language);
}
