import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CachedCopyNotice } from '../../components/ui/CachedCopyNotice';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { StackHeader } from '../../components/ui/StackHeader';
import { getContestTitle } from '../../domain/contests/contest';
import { useContestList } from '../../hooks/contests/useContests';
import { useFormatter } from '../../hooks/ui/useFormatter';
import type { ScreenProps } from '../../navigation/routes';

export function PastContestsScreen({ navigation }: ScreenProps<'PastContests'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = useContestList();
  return (
    <Screen header={<StackHeader title={t('contests.pastTitle')} />} onRefresh={query.refetch}>
      <CachedCopyNotice query={query} />
      <QueryView query={query} skeleton={<Skeleton blocks={['row', 'row', 'row']} />}>
        {({ past }) => (
          <ListGroup>
            {past.map((contest) => (
              <ListRow
                key={contest.id}
                leading={<IconTile icon={Trophy} color="purple" />}
                title={getContestTitle(contest, formatter.language)}
                subtitle={formatter.formatDateRangeWithYear(contest)}
                onPress={() => navigation.navigate('Contest', { contestId: contest.id })}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </Screen>
  );
}
