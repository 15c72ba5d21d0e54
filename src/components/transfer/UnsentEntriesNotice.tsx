import { FlashList } from '@shopify/flash-list';
import type { TFunction } from 'i18next';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getRecordDate } from '../../domain/records/healthRecord';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { describeRecord } from '../../i18n/describeRecord';
import type { Formatter } from '../../i18n/Formatter';
import type { Entry } from '../../services/localStore/localData';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ListGroupItem } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';

function describeEntry(
  { kind, value }: Entry,
  t: TFunction,
  formatter: Formatter,
): { title: string; subtitle: string } {
  const date = formatter.formatDate(
    kind === 'steps' ? value.date : getRecordDate(value),
    'yearMonthDay',
  );
  if (kind === 'steps')
    return { title: t('units.stepCount', { count: value.steps }), subtitle: date };

  const { title, valueWithUnit } = describeRecord(value, t);
  return { title: valueWithUnit, subtitle: `${date} · ${title}` };
}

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
  const rows = entries.map((entry) => describeEntry(entry, t, formatter));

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
