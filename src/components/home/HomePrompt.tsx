import type { ReactNode } from 'react';
import { useUser } from '../../hooks/account/useAccount';
import { useStepGoal } from '../../hooks/steps/useStepGoal';
import { GoalMenuRow } from '../steps/GoalMenuRow';
import { RecoveryCodeSuggestion } from '../transfer/RecoveryCodeSuggestion';
import { ListGroup } from '../ui/ListGroup';
import { WeeklySummary } from './WeeklySummary';

export function HomePrompt(): ReactNode {
  const hasChosenGoal = useUser().dailyStepGoal !== null;
  return (
    <>
      <WeeklySummary goal={useStepGoal()} />
      <RecoveryCodeSuggestion />
      {!hasChosenGoal && (
        <ListGroup>
          <GoalMenuRow />
        </ListGroup>
      )}
    </>
  );
}
