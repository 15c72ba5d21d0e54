import { mergeSeenMilestones, type SeenMilestones } from '../../domain/milestones/milestones';
import { DISMISSED_MILESTONE_IDS, DISMISSED_STAMP_COUNT } from '../../services/milestones';
import { useSetting, useUser } from '../account/useAccount';

/** Includes the dismissals on this phone that are not uploaded yet. */
export function useSeenMilestones(): Required<SeenMilestones> {
  return mergeSeenMilestones(useUser(), {
    seenMilestoneIds: useSetting(DISMISSED_MILESTONE_IDS),
    seenStampCount: useSetting(DISMISSED_STAMP_COUNT),
  });
}
