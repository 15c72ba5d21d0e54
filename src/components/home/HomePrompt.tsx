import { useEffect, type ReactNode } from 'react';
import { useAccount } from '../../hooks/account/useAccount';
import { useHomePrompt, useIsWelcomeDue } from '../../hooks/home/useHomePrompt';
import { useLastWeek } from '../../hooks/home/useLastWeek';
import { useToast } from '../../hooks/ui/useToast';
import { DISMISSED_SUMMARY_WEEK, markSummaryShown } from '../../services/home/promptSettings';
import { RecoveryCodeSuggestion } from '../transfer/RecoveryCodeSuggestion';
import { GoalPrompt } from './GoalPrompt';
import { WeeklySummaryCard } from './WeeklySummaryCard';
import { WelcomeCard } from './WelcomeCard';

function WeeklySummaryPrompt(): ReactNode {
  const account = useAccount();
  const { showError } = useToast();
  const week = useLastWeek();
  const startDate = week?.period.startDate;
  useEffect(() => {
    markSummaryShown(account).catch((error: unknown) =>
      account.platform.crashReporter.reportError(error),
    );
  }, [account, startDate]);
  if (week === null) return null;

  const dismissSummary = (): void =>
    void account.settings.set(DISMISSED_SUMMARY_WEEK, week.period.startDate).catch(showError);
  return <WeeklySummaryCard week={week} onDismiss={dismissSummary} />;
}

/** The only prompt that Home shows above the course and the tiles. */
export function WelcomePrompt(): ReactNode {
  return useIsWelcomeDue() && <WelcomeCard />;
}

/** Renders at most one prompt, and none while `WelcomePrompt` does. */
export function HomePrompt(): ReactNode {
  switch (useHomePrompt()) {
    case 'weeklySummary':
      return <WeeklySummaryPrompt />;
    case 'recoveryCode':
      return <RecoveryCodeSuggestion />;
    case 'goal':
      return <GoalPrompt />;
    default:
      return null;
  }
}
