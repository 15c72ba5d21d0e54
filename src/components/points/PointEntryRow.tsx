import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDayRange } from '../../domain/dates';
import type { PointEntry } from '../../domain/points/pointEntry';
import { useUser } from '../../hooks/account/useAccount';
import { usePastEvent } from '../../hooks/events/useEvents';
import { useSteps } from '../../hooks/sync/useLocalData';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { describePointEntry, formatSignedPoints } from '../../i18n/describePointEntry';
import { useTheme } from '../../theme/Theme';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Quantity } from '../ui/Quantity';
import { POINT_REASON_STYLES } from './pointReasonStyles';

/** With large text, the points move below the title, which needs the full width. */
function EntryRow({ entry }: { entry: PointEntry }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useTheme();
  const { date, reason, points } = entry;
  const claims = useUser().checkupClaims;
  const stepCount = useSteps(getDayRange(date)).get(date)?.steps ?? 0;
  const amount = formatSignedPoints(points, formatter);
  const amountColor = points < 0 ? 'onSurface' : 'points';
  return (
    <View accessible>
      <ListRow
        {...describePointEntry(entry, { t, language: formatter.language, claims, stepCount })}
        leading={<IconTile {...(POINT_REASON_STYLES[reason] ?? POINT_REASON_STYLES.adjustment)} />}
        highlight={isLargeText ? `${amount} ${t('units.points')}` : undefined}
        highlightColor={amountColor}
        trailing={!isLargeText && <Quantity variant="heading" color={amountColor} value={amount} />}
      />
    </View>
  );
}

/** Version 1.0.0 of the functions stored an event's entry without its title. */
function UntitledEventRow({ entry, eventId }: { entry: PointEntry; eventId: string }): ReactNode {
  const event = usePastEvent(eventId);
  return <EntryRow entry={{ ...entry, title: event?.title, titleEn: event?.titleEn }} />;
}

export function PointEntryRow({ entry }: { entry: PointEntry }): ReactNode {
  const { reason, refId, title } = entry;
  if (reason === 'event' && refId !== null && title === undefined) {
    return <UntitledEventRow entry={entry} eventId={refId} />;
  }
  return <EntryRow entry={entry} />;
}
