import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { selectNewMilestones } from '../../domain/milestones/milestones';
import { useAccount, useSetting, useUser } from '../../hooks/account/useAccount';
import { useReachedMilestones } from '../../hooks/milestones/useReachedMilestones';
import { useToast } from '../../hooks/ui/useToast';
import {
  DISMISSED_MILESTONE_IDS,
  dismissMilestones,
  uploadDismissedMilestones,
} from '../../services/milestones';
import { MilestoneDialog } from './MilestoneDialog';

/** Opens one dialog for all new milestones, while its screen is focused. */
export function MilestonePresenter(): ReactNode {
  const account = useAccount();
  const { showError } = useToast();
  const isFocused = useIsFocused();
  const { seenMilestoneIds } = useUser();
  const dismissedIds = useSetting(DISMISSED_MILESTONE_IDS);
  const reachedMilestones = useReachedMilestones();

  useEffect(() => {
    void uploadDismissedMilestones(account);
    return account.device.subscribeToActivation(() => void uploadDismissedMilestones(account));
  }, [account]);

  const seenIds = [...seenMilestoneIds, ...dismissedIds];
  const [milestone, ...otherMilestones] = selectNewMilestones(reachedMilestones, seenIds);
  if (!isFocused || milestone === undefined) return null;

  const reachedIds = reachedMilestones.map(({ id }) => id);
  return (
    <MilestoneDialog
      milestone={milestone}
      otherMilestones={otherMilestones}
      onClose={() => void dismissMilestones(account, reachedIds).catch(showError)}
    />
  );
}
