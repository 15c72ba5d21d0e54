import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PointDay } from '../../domain/points/pointDays';
import { sumCappedPoints, sumPoints } from '../../domain/points/pointEntry';
import { DAILY_POINT_CAP, DEFERRED_DAILY_LIMIT } from '../../domain/points/pointValues';
import { useUser } from '../../hooks/account/useAccount';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { formatSignedPoints } from '../../i18n/describePointEntry';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { DayHeading } from '../sync/DayHeading';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { PointEntryRow } from './PointEntryRow';

interface PointDayCardProps {
  day: PointDay;
  /** The latest day also states the points that are deferred. */
  isLatest: boolean;
}

function CapNote(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.note}>
      {!isLargeText && <Icon icon={Info} color="onSurfaceVariant" />}
      <AppText variant="caption" color="onSurfaceVariant">
        {t('points.capReached', { cap: DAILY_POINT_CAP })}
      </AppText>
    </View>
  );
}

function DeferredPointsNote({ points }: { points: number }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <View accessible style={styles.note}>
      {!isLargeText && <Icon icon={Hourglass} color="checkup" />}
      <View style={styles.noteText}>
        <AppText variant="captionStrong">{t('points.deferredTitle', { points })}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('points.deferredMessage', { limit: DEFERRED_DAILY_LIMIT })}
        </AppText>
      </View>
    </View>
  );
}

export const PointDayCard = memo(function PointDayCard({
  day: { date, entries },
  isLatest,
}: PointDayCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { deferredPoints } = useUser();
  return (
    <>
      <DayHeading date={date}>
        <AppText variant="bodyStrong">{`${formatSignedPoints(sumPoints(entries), formatter)} ${t('units.points')}`}</AppText>
      </DayHeading>
      <ListGroup>
        {entries.map((entry) => (
          <PointEntryRow key={entry.id} entry={entry} />
        ))}
        {sumCappedPoints(entries) >= DAILY_POINT_CAP && <CapNote />}
        {isLatest && deferredPoints > 0 && <DeferredPointsNote points={deferredPoints} />}
      </ListGroup>
    </>
  );
});

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  noteText: { flex: 1 },
});
