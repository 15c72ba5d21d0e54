import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../domain/dates';
import type { OwnRank, RankingScope } from '../../domain/rankings/ranking';
import { useToday } from '../ui/useDeviceStatus';

/** States the daily steps that separate `ownRank` from the next rank in a ranking of `range`. */
export function useGapMessage(
  ownRank: OwnRank | null | undefined,
  scope: RankingScope,
  range: DateRange,
): string | undefined {
  const { t } = useTranslation();
  const hasEnded = range.endDate < useToday();
  if (!ownRank) return undefined;
  if (ownRank.nextHigher === null) return t('rankings.leader');

  const { rank, avgSteps } = ownRank.nextHigher;
  const values = { rank, count: avgSteps - ownRank.avgSteps };
  if (hasEnded) return t('rankings.finalGap', values);
  return t(scope === 'group' ? 'rankings.memberGap' : 'rankings.gap', values);
}
