import { FlashList } from '@shopify/flash-list';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';
import type { Entry } from '../../services/storage/localData';
import { SPACING } from '../../theme/dimensions';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListGroupItem } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { describeUnsentEntry } from './describeUnsentEntry';

interface UnsentEntriesNoticeProps {
  entries: Entry[];
  onErase: () => void;
}

/** A whole screen, which lists the entries that a transfer left on the old phone. */
export function UnsentEntriesNotice({ entries, onErase }: UnsentEntriesNoticeProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { sharing } = useServices().platform;
  const { showError } = useToast();
  const rows = entries.map((entry) => describeUnsentEntry(entry, t, formatter));

  function shareEntries(): void {
    const lines = rows.map(({ title, subtitle }) => `${subtitle}: ${title}`);
    sharing.shareText(lines.join('\n')).catch(showError);
  }

  // The buttons scroll with the list, so that no entry is erased before it has been on screen.
  const buttons = (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        icon={Share}
        label={t('sessionEnd.share')}
        onPress={shareEntries}
      />
      <Button variant="destructive" label={t('sessionEnd.erase')} onPress={onErase} />
    </View>
  );

  return (
    <Screen hasList>
      <FlashList
        data={rows}
        ListHeaderComponent={
          <EmptyState
            illustration="transfer"
            title={t('sessionEnd.transfer.title')}
            message={t('sessionEnd.unsentMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
            <ListRow {...item} />
          </ListGroupItem>
        )}
        ListFooterComponent={buttons}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.md, paddingVertical: SPACING.lg } });
