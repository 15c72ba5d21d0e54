import { useTranslation } from 'react-i18next';
import { getContestPhase } from '../../domain/contests/contest';
import type { ContestStatus } from '../../domain/contests/contestStatus';
import { useUser } from '../account/useAccount';
import { useRowName } from '../publicNames/useRowName';
import { useToday } from '../ui/useDeviceStatus';
import { useFormatter } from '../ui/useFormatter';

/** Says whether the resident's steps count. Undefined when they count for their current group. */
export function useParticipationMessage(status: ContestStatus): string | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { groupId } = useUser();
  const getRowName = useRowName('group');
  const { contest, participation, teamSize, ownRank } = status;
  const isOpen = getContestPhase(contest, useToday()) === 'announced';
  const bounds = { min: contest.minMemberCount, max: contest.maxMemberCount };

  switch (participation) {
    case 'none':
      if (!isOpen) return t('contests.participation.closed');
      return t(`contests.participation.${groupId === null ? 'noGroup' : 'notEntered'}`, bounds);
    case 'entered':
      if (!isOpen) return t('contests.participation.awaitingRun');
      return t('contests.participation.entered', {
        date: formatter.formatDate(contest.startDate, 'monthDay'),
      });
    case 'dropped':
      return t('contests.participation.dropped', { ...bounds, teamSize });
    case 'joinedLate':
    case 'excluded':
      return t(`contests.participation.${participation}`);
    case 'member':
      if (ownRank === null) return t('contests.participation.awaitingRun');
      if (ownRank.targetId === groupId) return undefined;
      return t('contests.participation.formerGroup', { name: getRowName(ownRank) });
  }
}
