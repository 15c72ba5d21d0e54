import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventDetails } from '../../components/events/EventDetails';
import { EventFooter } from '../../components/events/EventFooter';
import { ShareEventButton } from '../../components/events/ShareEventButton';
import { CachedCopyNotice } from '../../components/ui/CachedCopyNotice';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { StackHeader } from '../../components/ui/StackHeader';
import { useEvent } from '../../hooks/events/useEvents';
import type { ScreenProps } from '../../navigation/routes';

export function EventScreen({ route, navigation }: ScreenProps<'Event'>): ReactNode {
  const { t } = useTranslation();
  const query = useEvent(route.params.eventId, route.params.month);
  const event = query.data;

  return (
    <Screen
      header={
        <StackHeader
          title={t('events.detailTitle')}
          action={event && <ShareEventButton event={event} />}
        />
      }
      footer={event && <EventFooter event={event} />}
      onRefresh={query.refetch}
    >
      <CachedCopyNotice query={query} />
      <QueryView query={query} skeleton={<Skeleton blocks={['card', 'row', 'card']} />}>
        {() =>
          event ? (
            <EventDetails event={event} />
          ) : (
            <EmptyState
              illustration="calendar"
              title={t('events.notFound.title')}
              message={t('events.notFound.message')}
              action={{
                label: t('events.notFound.action'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
