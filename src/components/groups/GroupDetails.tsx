import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../domain/groups/group';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { getGroupMembersQuery, invalidateGroup } from '../../services/groups/groupQueries';
import { invalidateRankings } from '../../services/rankings/rankingQueries';
import { ContestCards } from '../contests/ContestCards';
import { RankedList } from '../rankings/RankedList';
import { useRankingRows } from '../rankings/useRankingRows';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { CachedCopyNotice } from '../ui/CachedCopyNotice';
import { QueryView } from '../ui/QueryView';
import { SectionLabel } from '../ui/SectionLabel';
import { Skeleton } from '../ui/Skeleton';
import { GroupSummaryCard } from './GroupSummaryCard';
import { JoinCodeCard } from './JoinCodeCard';

export function GroupDetails({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const account = useAccount();
  const membersQuery = useQuery(getGroupMembersQuery(account, group.id));
  const canRemoveMembers = group.ownerUserId === useUser().id;
  const { getRowProps, sheet } = useRankingRows('individual', { canRemoveMembers });

  const header = (
    <>
      <CachedCopyNotice query={membersQuery} />
      <GroupSummaryCard group={group} />
      {group.isNameHidden && (
        <Banner
          title={t('groups.nameHiddenTitle')}
          message={t('publicNames.hiddenByStaff', { contactEmail: account.config.contactEmail })}
        />
      )}
      <ContestCards />
      <JoinCodeCard group={group} />
      <SectionLabel>{t('groups.members')}</SectionLabel>
    </>
  );
  const footer = (
    <QueryView query={membersQuery} skeleton={<Skeleton blocks={['row', 'row', 'row']} />}>
      {({ computedAt }) => (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('rankings.metricWithTime', { time: formatter.formatTimestamp(computedAt) })}
        </AppText>
      )}
    </QueryView>
  );

  return (
    <>
      <RankedList
        rows={membersQuery.data?.members ?? []}
        getRowProps={(row) => ({
          ...getRowProps(row),
          caption: row.targetId === group.ownerUserId ? t('groups.owner') : undefined,
        })}
        header={header}
        footer={footer}
        onRefresh={() => Promise.all([invalidateGroup(account), invalidateRankings(account)])}
      />
      {sheet}
    </>
  );
}
