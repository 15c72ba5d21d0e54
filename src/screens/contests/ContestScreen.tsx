import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContestEntryFooter } from '../../components/contests/ContestEntryFooter';
import { ContestRules } from '../../components/contests/ContestRules';
import { ContestStandings } from '../../components/contests/ContestStandings';
import { ContestSummary } from '../../components/contests/ContestSummary';
import { CachedCopyNotice } from '../../components/ui/CachedCopyNotice';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { Skeleton } from '../../components/ui/Skeleton';
import { StackHeader } from '../../components/ui/StackHeader';
import { getContestPhase } from '../../domain/contests/contest';
import { useAccount } from '../../hooks/account/useAccount';
import { useContest } from '../../hooks/contests/useContests';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import type { ScreenProps } from '../../navigation/routes';
import { invalidateGroup } from '../../services/groups/groupQueries';
import { invalidateRankings } from '../../services/rankings/rankingQueries';

export function ContestScreen({ route }: ScreenProps<'Contest'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const today = useToday();
  const query = useContest(route.params.contestId);
  const status = query.data;
  const [areRulesOpen, setAreRulesOpen] = useState(false);
  const title = t('contests.title');

  if (!status) {
    return (
      <Screen header={<StackHeader title={title} />}>
        <QueryView query={query} skeleton={<Skeleton blocks={['card', 'row', 'hero']} />}>
          {() => (
            <EmptyState
              illustration="ranking"
              title={t('contests.notFound.title')}
              message={t('contests.notFound.message')}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  if (getContestPhase(status.contest, today) === 'announced') {
    return (
      <Screen
        header={<StackHeader title={title} />}
        footer={<ContestEntryFooter status={status} />}
        onRefresh={() => Promise.all([query.refetch(), invalidateGroup(account)])}
      >
        <CachedCopyNotice query={query} />
        <ContestSummary status={status} />
        <ContestRules contest={status.contest} />
      </Screen>
    );
  }

  const rulesButton = (
    <IconButton
      icon={CircleQuestionMark}
      label={t('contests.rulesTitle')}
      onPress={() => setAreRulesOpen(true)}
    />
  );
  return (
    <Screen header={<StackHeader title={title} action={rulesButton} />} hasList>
      <ContestStandings status={status} onRefresh={() => invalidateRankings(account)} />
      {areRulesOpen && (
        <Sheet title={t('contests.rulesTitle')} onClose={() => setAreRulesOpen(false)}>
          <ContestRules contest={status.contest} />
        </Sheet>
      )}
    </Screen>
  );
}
