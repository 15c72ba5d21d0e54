import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getNextStepAward, MAX_STEP_POINTS } from '../../domain/points/stepPoints';
import type { StepReading } from '../../domain/steps/dailySteps';
import { useTodayPoints } from '../../hooks/points/useTodayPoints';
import { Badge } from '../ui/Badge';

/** States how many steps remain to the next points. */
export function StepAwardBadge({ day }: { day: StepReading }): ReactNode {
  const { t } = useTranslation();
  const paidPoints = useTodayPoints('steps');
  if (day.source === 'manual') {
    return <Badge icon={Pencil} color="onSurfaceVariant" label={t('home.manualSteps')} />;
  }

  const award = getNextStepAward(day.steps, paidPoints);
  if (award === null) {
    const label = t('home.maxAward', { points: MAX_STEP_POINTS });
    return <Badge icon={Check} color="primary" label={label} />;
  }
  const label = t('home.nextAward', {
    count: award.remainingSteps,
    points: award.additionalPoints,
  });
  return <Badge icon={Sparkles} color="primary" label={label} />;
}
