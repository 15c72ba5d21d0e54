import type { TFunction } from 'i18next';
import Award from 'lucide-react-native/icons/award';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { getLocalizedName, type Language } from '../../domain/language';
import type { Milestone } from '../../domain/milestones/milestones';

export const MILESTONE_STYLES = {
  tier: { icon: Award, color: 'points' },
  bloodPressureDays: { icon: HeartPulse, color: 'bloodPressure' },
  firstGoalDay: { icon: Flag, color: 'primary' },
} as const;

export function describeMilestone(
  milestone: Milestone,
  t: TFunction,
  language: Language,
): { title: string; message: string } {
  switch (milestone.kind) {
    case 'tier':
      return {
        title: t('milestones.tier.title', { name: getLocalizedName(milestone.tier, language) }),
        message: t('milestones.tier.message', { points: milestone.tier.minPoints }),
      };
    case 'bloodPressureDays':
      return {
        title: t('milestones.bloodPressureDays.title', { days: milestone.dayCount }),
        message: t('milestones.bloodPressureDays.message'),
      };
    case 'firstGoalDay':
      return {
        title: t('milestones.firstGoalDay.title'),
        message: t('milestones.firstGoalDay.message'),
      };
  }
}
