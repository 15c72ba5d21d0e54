import { FlashList } from '@shopify/flash-list';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { Entry } from '../../services/localStore/localData';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ListGroupItem } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';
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

  return (
    <Screen
      hasList
      footer={<Button variant="destructive" label={t('sessionEnd.erase')} onPress={onErase} />}
    >
      <FlashList
        data={rows}
        ListHeaderComponent={
          <EmptyState
            icon={Smartphone}
            color="warning"
            title={t('sessionEnd.transfer.title')}
            message={t('sessionEnd.unsentMessage')}
            action={{
              variant: 'secondary',
              icon: Share,
              label: t('sessionEnd.share'),
              onPress: shareEntries,
            }}
          />
        }
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
            <ListRow {...item} />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}
