import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { NoticeCard } from '../../components/notices/NoticeCard';
import { CachedCopyNotice } from '../../components/ui/CachedCopyNotice';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { Skeleton } from '../../components/ui/Skeleton';
import { StackHeader } from '../../components/ui/StackHeader';
import { useNoticeList } from '../../hooks/notices/useNotices';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';
import { getNoticeKey } from '../../services/notices/readState';
import { SPACING } from '../../theme/dimensions';

export function NoticesScreen(): ReactNode {
  const { t } = useTranslation();
  const { unread, read, query } = useNoticeList();
  const refreshControl = usePullToRefresh(query.refetch);
  const sections = [
    { key: 'unread', title: t('notices.unread'), data: unread },
    { key: 'read', title: t('notices.read'), data: read },
  ].filter(({ data }) => data.length > 0);

  return (
    <Screen
      header={<StackHeader title={t('notices.title')} />}
      hasList={sections.length > 0}
      onRefresh={query.refetch}
    >
      <CachedCopyNotice query={query} />
      <QueryView query={query} skeleton={<Skeleton blocks={['card', 'card']} />}>
        {() =>
          sections.length === 0 ? (
            <EmptyState
              illustration="mail"
              title={t('notices.empty.title')}
              message={t('notices.empty.message')}
            />
          ) : (
            <SectionList
              sections={sections}
              keyExtractor={getNoticeKey}
              renderSectionHeader={({ section }) => <SectionLabel>{section.title}</SectionLabel>}
              renderItem={({ item }) => <NoticeCard notice={item} />}
              stickySectionHeadersEnabled={false}
              refreshControl={refreshControl}
              tabIndex={0}
              contentContainerStyle={styles.list}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });
