import { MIN_COHORT_SIZE } from '../../src/domain/rankings/cohorts';

export const SMALL_COUNT_MARK = `${MIN_COHORT_SIZE}人未満`;
export const COMPLEMENT_MARK = '秘匿';

/**
 * Returns the mark that replaces each figure, or null for a figure that may be shown.
 * `residentCounts` add up to a published total. If the small ones together are still small,
 * subtraction would reveal them, so the smallest other figure is suppressed too.
 */
export function listSuppressionMarks(residentCounts: number[]): (string | null)[] {
  const isSmall = (count: number): boolean => count < MIN_COHORT_SIZE;
  const suppressedCount = residentCounts.filter(isSmall).reduce((total, count) => total + count, 0);
  const complementIndex =
    suppressedCount > 0 && isSmall(suppressedCount)
      ? residentCounts.indexOf(Math.min(...residentCounts.filter((count) => !isSmall(count))))
      : -1;

  return residentCounts.map((count, index) => {
    if (isSmall(count)) return SMALL_COUNT_MARK;
    return index === complementIndex ? COMPLEMENT_MARK : null;
  });
}
