import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupMember } from '../../domain/api/groups';
import type { Group } from '../../domain/groups/group';
import { PERIOD_TYPES, type PeriodType } from '../../domain/periods';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { getGroupMembersQuery, invalidateGroup } from '../../services/groups/groupQueries';
import { invalidateRankings } from '../../services/rankings/rankingQueries';
import { ContestCards } from '../contests/ContestCards';
import { useContactAction } from '../menu/useContactAction';
import { RankedList } from '../rankings/RankedList';
import { RankingCaption } from '../rankings/RankingCaption';
import { useRankingRows } from '../rankings/useRankingRows';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CachedCopyNotice } from '../ui/CachedCopyNotice';
import { ChipSelect } from '../ui/form/ChipSelect';
import { HeaderRow } from '../ui/HeaderRow';
import { QueryView } from '../ui/QueryView';
import { Skeleton } from '../ui/Skeleton';
import { GroupHeading } from './GroupHeading';

const RELATIVE_PERIODS_BY_TYPE = { week: 'thisWeek', month: 'thisMonth' } as const;

export function GroupDetails({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const contactAction = useContactAction();
  const [periodType, setPeriodType] = useState<PeriodType>('week');
  const membersQuery = useQuery(getGroupMembersQuery(account, group.id, periodType));
  const members = membersQuery.data?.members;
  const canRemoveMembers = group.ownerUserId === useUser().id;
  const { getRowProps, sheet } = useRankingRows('individual', { canRemoveMembers });
  const periodOptions = PERIOD_TYPES.map((value) => ({
    value,
    label: t(`rankings.periods.${RELATIVE_PERIODS_BY_TYPE[value]}`),
  }));
  const sectionLabels = {
    ranked: undefined,
    unsynced: t(`groups.unsyncedMembers.${periodType}`),
    excluded: t('groups.excludedMembers'),
  };

  const header = (
    <>
      <CachedCopyNotice query={membersQuery} />
      {/* `group` is fetched separately, so its `memberCount` can differ from the list's length. */}
      <GroupHeading group={group} memberCount={members?.length ?? group.memberCount} />
      {group.isNameHidden && (
        <Banner title={t('groups.nameHiddenTitle')} message={t('publicNames.hiddenByStaff')}>
          <Button {...contactAction} />
        </Banner>
      )}
      <ContestCards />
      <HeaderRow>
        <AppText role="heading" variant="heading">
          {t('groups.members')}
        </AppText>
        <ChipSelect
          label={t('rankings.periodLabel')}
          options={periodOptions}
          value={periodType}
          onChange={setPeriodType}
        />
      </HeaderRow>
      <QueryView query={membersQuery} skeleton={<Skeleton blocks={['row', 'row', 'row']} />}>
        {({ computedAt }) => <RankingCaption computedAt={computedAt} />}
      </QueryView>
    </>
  );

  return (
    <>
      <RankedList<GroupMember>
        rows={members ?? []}
        getRowProps={(member) => ({
          ...getRowProps(member),
          caption: member.targetId === group.ownerUserId ? t('groups.owner') : undefined,
          status:
            member.status === 'ranked' ? undefined : t(`groups.memberStatus.${member.status}`),
        })}
        getSectionLabel={({ status }) => sectionLabels[status]}
        header={header}
        onRefresh={() => Promise.all([invalidateGroup(account), invalidateRankings(account)])}
      />
      {sheet}
    </>
  );
}
