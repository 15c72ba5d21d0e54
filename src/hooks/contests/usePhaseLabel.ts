import { useTranslation } from 'react-i18next';
import { countRemainingDays, getContestPhase } from '../../domain/contests/contest';
import type { Participation } from '../../domain/contests/contestStatus';
import type { DateRange } from '../../domain/dates';
import { useToday } from '../ui/useDeviceStatus';

/** Returns a function that gives a contest's phase in a few words, such as "25 days left". */
export function usePhaseLabel(): (contest: DateRange, participation?: Participation) => string {
  const { t } = useTranslation();
  const today = useToday();
  return (contest, participation) => {
    const phase = getContestPhase(contest, today);
    if (phase === 'announced' && participation === 'entered') return t('contests.phases.entered');
    if (phase !== 'running') return t(`contests.phases.${phase}`);
    const count = countRemainingDays(contest, today);
    return count === 0 ? t('contests.phases.lastDay') : t('contests.phases.running', { count });
  };
}
