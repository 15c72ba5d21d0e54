import { Timestamp } from 'firebase-admin/firestore';
import {
  getContestsCollection,
  getTeamsCollection,
} from '../../functions/src/contests/contestDocuments';
import { writeInBatches } from '../../functions/src/firestore/writeInBatches';
import type { ServerContext } from '../../functions/src/runtime/serverContext';
import type { Contest } from '../../src/domain/contests/contest';
import { addDays, DAY_MS, getDayStart, toDateKey } from '../../src/domain/dates';
import { SEEDED_DAY_COUNT } from './generateResident';

/** The first is running, the second is open for entry, and the third is final. */
export const DEMO_CONTESTS = [
  {
    id: 'running',
    title: 'やまぐちチーム対抗戦',
    titleEn: 'Yamaguchi Team Challenge',
    description:
      '職場や仲間と、2か月間の平均歩数を競います。上位のチームには県産品をお贈りします。',
    descriptionEn: 'Two months of walking with colleagues or friends. Top teams win local produce.',
    startOffsetDays: 1 - SEEDED_DAY_COUNT,
    dayCount: 61,
    minMemberCount: 5,
  },
  {
    id: 'open',
    title: '職場対抗ウォーキング',
    titleEn: 'Workplace Walking Cup',
    description: '昼休みや通勤の歩数を持ち寄って、県内の職場ナンバーワンをめざしましょう。',
    descriptionEn: 'Pool your lunchtime and commuting steps to become the top workplace.',
    startOffsetDays: 14,
    dayCount: 30,
    minMemberCount: 3,
  },
  {
    id: 'final',
    title: 'おためし2週間チャレンジ',
    titleEn: 'Two-Week Warm-Up',
    description: 'はじめての方も気軽に参加できる、2週間の対抗戦です。',
    descriptionEn: 'A short contest for first-timers.',
    startOffsetDays: 1 - SEEDED_DAY_COUNT,
    dayCount: 14,
    minMemberCount: 3,
  },
] as const;

/** Stores `contest` with an entry for each of `groupIds`. */
export async function seedContest(
  { firestore }: ServerContext,
  { id, ...contest }: Contest,
  groupIds: string[],
): Promise<void> {
  await getContestsCollection(firestore).doc(id).set(contest);
  const enteredAt = Timestamp.fromMillis(getDayStart(contest.startDate) - DAY_MS);
  await writeInBatches(firestore, groupIds, (batch, groupId) =>
    batch.set(getTeamsCollection(firestore, id).doc(groupId), { groupId, enteredAt }),
  );
}

/** Enters `groupIds` in the contests that have started. */
export async function seedContests(context: ServerContext, groupIds: string[]): Promise<void> {
  for (const { startOffsetDays, dayCount, ...fields } of DEMO_CONTESTS) {
    const startDate = addDays(toDateKey(context.now), startOffsetDays);
    const endDate = addDays(startDate, dayCount - 1);
    const contest = { ...fields, startDate, endDate, maxMemberCount: 25, dailyStepCap: 10_000 };
    await seedContest(context, contest, startOffsetDays > 0 ? [] : groupIds);
  }
}
