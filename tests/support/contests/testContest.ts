/** 61 days. */
export const TEST_CONTEST = {
  id: 'autumn',
  title: '秋のチーム対抗戦',
  titleEn: 'Autumn Cup',
  startDate: '2026-10-01',
  endDate: '2026-11-30',
  minMemberCount: 2,
  maxMemberCount: 3,
  dailyStepCap: 12_200,
};
