import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectNewStamps } from '../../domain/course/courseProgress';
import { selectNewMilestones } from '../../domain/milestones/milestones';
import { useAccount } from '../../hooks/account/useAccount';
import { useCourseProgress } from '../../hooks/course/useCourseProgress';
import { useReachedMilestones } from '../../hooks/milestones/useReachedMilestones';
import { useSeenMilestones } from '../../hooks/milestones/useSeenMilestones';
import { useToast } from '../../hooks/ui/useToast';
import { dismissMilestones, dismissStamps } from '../../services/milestones';
import { NewStampCard } from '../course/NewStampCard';
import { Overlay } from '../ui/Overlay';
import { MilestoneCard } from './MilestoneCard';

/** Both cards use one `Overlay` instance: iOS cannot present a modal while it dismisses another. */
function NewMilestoneDialog(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { showError } = useToast();
  const { seenMilestoneIds, seenStampCount } = useSeenMilestones();
  const reachedMilestones = useReachedMilestones();
  const stamps = useCourseProgress()?.stamps ?? [];

  const [milestone, ...otherMilestones] = selectNewMilestones(reachedMilestones, seenMilestoneIds);
  if (milestone !== undefined) {
    const reachedIds = reachedMilestones.map(({ id }) => id);
    const closeCard = (): void => void dismissMilestones(account, reachedIds).catch(showError);
    return (
      <Overlay label={t('milestones.title')} justifyContent="center" onClose={closeCard}>
        <MilestoneCard
          milestone={milestone}
          otherMilestones={otherMilestones}
          onClose={closeCard}
        />
      </Overlay>
    );
  }

  const [stamp, ...otherStamps] = selectNewStamps(stamps, seenStampCount);
  if (stamp === undefined) return null;
  const closeCard = (): void => void dismissStamps(account, stamp.ordinal).catch(showError);
  return (
    <Overlay label={t('newStamp.label')} justifyContent="center" onClose={closeCard}>
      <NewStampCard stamp={stamp} otherStamps={otherStamps} onClose={closeCard} />
    </Overlay>
  );
}

/** While its screen is focused, presents all new milestones and then all new stamps. */
export function MilestonePresenter(): ReactNode {
  return useIsFocused() && <NewMilestoneDialog />;
}
