import { useTranslation } from 'react-i18next';
import type { OwnRank } from '../../domain/rankings/ownRank';

/** States how many daily steps separate `ownRank` from the next rank. */
export function useGapMessage(ownRank: OwnRank | null | undefined): string | undefined {
  const { t } = useTranslation();
  if (!ownRank) return undefined;
  if (ownRank.nextHigher === null) return t('rankings.leader');

  const { rank, avgSteps } = ownRank.nextHigher;
  return t('rankings.gap', { rank, count: avgSteps - ownRank.avgSteps });
}
