import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useContactAction } from '../../components/menu/useContactAction';
import { describeUnsentEntry } from '../../components/transfer/describeUnsentEntry';
import { SessionEndActions } from '../../components/transfer/SessionEndActions';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroupItem } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { useLocalData } from '../../hooks/sync/useLocalData';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useFormatter } from '../../hooks/ui/useFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/dimensions';

/** Says why the account has closed, and lists the entries that exist only on this phone. */
export function SessionEndedScreen({ route }: ScreenProps<'SessionEnded'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const contactAction = useContactAction();
  const { cause } = route.params;
  const rows = useLocalData().outbox.map((entry) => describeUnsentEntry(entry, t, formatter));
  const title = t(`sessionEnd.${cause}.title`);
  useAnnouncement(title);

  const header = (
    <>
      <EmptyState
        illustration={cause === 'deleted' || cause === 'missing' ? 'records' : 'transfer'}
        title={title}
        message={t(`sessionEnd.${cause}.message`)}
        action={contactAction}
      />
      {rows.length > 0 && (
        <View style={styles.notice}>
          <Banner title={t('sessionEnd.unsentTitle')} message={t('sessionEnd.unsentMessage')} />
        </View>
      )}
    </>
  );

  return (
    <Screen hasList>
      <FlatList
        data={rows}
        contentContainerStyle={styles.fill}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.fill}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
            <ListRow {...item} />
          </ListGroupItem>
        )}
        // The buttons scroll with the list, so that no entry is erased before it has been on screen.
        ListFooterComponent={
          <SessionEndActions
            cause={cause}
            unsentLines={rows.map((row) => `${row.subtitle}: ${row.title}`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 }, notice: { paddingBottom: SPACING.md } });
