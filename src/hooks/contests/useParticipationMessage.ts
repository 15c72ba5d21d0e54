import { useTranslation } from 'react-i18next';
import { getContestPhase, getLastEntryDate } from '../../domain/contests/contest';
import type { ContestStatus } from '../../domain/contests/contestStatus';
import { useUser } from '../account/useAccount';
import { useRowName } from '../publicNames/useRowName';
import { useToday } from '../ui/useDeviceStatus';
import { useFormatter } from '../ui/useFormatter';

/** Says whether the resident's steps count. Undefined when there is nothing to explain. */
export function useParticipationMessage(status: ContestStatus): string | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { groupId } = useUser();
  const getRowName = useRowName('group');
  const { contest, participation, teamSize, ownRank } = status;
  const phase = getContestPhase(contest, useToday());
  const bounds = { min: contest.minMemberCount, max: contest.maxMemberCount };

  switch (participation) {
    case 'none':
      if (phase === 'running') return t('contests.participation.closed');
      if (phase !== 'announced') return undefined;
      if (groupId === null) return t('contests.participation.noGroup', bounds);
      return t('contests.participation.notEntered', {
        date: formatter.formatDate(getLastEntryDate(contest), 'monthDay'),
      });
    case 'entered':
      if (phase !== 'announced') return t('contests.participation.awaitingRun');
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
