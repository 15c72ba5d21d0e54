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
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Quantity } from '../ui/Quantity';
import { POINT_REASON_STYLES } from './pointReasonStyles';

function EntryRow({ entry }: { entry: PointEntry }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { date, reason, points } = entry;
  const claims = useUser().checkupClaims;
  const stepCount = useSteps(getDayRange(date)).get(date)?.steps ?? 0;
  return (
    <View accessible>
      <ListRow
        {...describePointEntry(entry, { t, language: formatter.language, claims, stepCount })}
        leading={<IconTile {...(POINT_REASON_STYLES[reason] ?? POINT_REASON_STYLES.adjustment)} />}
        trailing={
          <Quantity
            variant="heading"
            color={points < 0 ? 'onSurface' : 'points'}
            value={formatSignedPoints(points, formatter)}
          />
        }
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
