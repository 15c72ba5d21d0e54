import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDayRange } from '../../domain/dates';
import { sumCappedPoints } from '../../domain/points/pointEntry';
import { DAILY_POINT_CAP, RECORD_POINTS } from '../../domain/points/pointValues';
import type { RecordType } from '../../domain/records/healthRecord';
import { DAY_PARTS, getDayPart } from '../../domain/records/recordTime';
import { useTodayPoints } from '../../hooks/points/useTodayPoints';
import { useRecordedDayParts } from '../../hooks/records/useRecordedDayParts';
import { usePointEntries, useRecords } from '../../hooks/sync/useLocalData';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useTypography } from '../../hooks/ui/useTypography';
import { describeRecord } from '../../i18n/describeRecord';
import { applyOpacity, OPACITY } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { RECORD_TYPE_STYLES } from '../records/recordTypeStyles';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

function EarnedPoints({ points }: { points: number }): ReactNode {
  const backgroundColor = applyOpacity(useTheme().colors.primary, OPACITY.tintFill);
  return (
    <View style={[styles.earnedPoints, { backgroundColor }]}>
      <Icon icon={Check} color="primary" size="sm" />
      <AppText variant="captionStrong" color="primary" maxScale={FIXED_TEXT_MAX_SCALE}>
        {`+${points}`}
      </AppText>
    </View>
  );
}

/** Opens the form for `type`, and shows today's latest record and points of that type. */
export function RecordTile({ type }: { type: RecordType }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const todayRange = getDayRange(useToday());
  const latestRecord = useRecords(todayRange).find((record) => record.type === type);
  const points = useTodayPoints(type);
  const isCapReached = sumCappedPoints(usePointEntries(todayRange)) >= DAILY_POINT_CAP;
  const recordedDayParts = useRecordedDayParts();
  const { isLargeText, language } = useTheme();
  // "Blood pressure" fills the title row, whereas each Japanese title has two characters.
  const isStatusBesideTitle = language === 'ja';
  const { lineHeight } = useTypography('bodyStrong');
  const iconSize = isLargeText ? 'lg' : 'md';
  const { icon, color } = RECORD_TYPE_STYLES[type];

  function getDetailText(): string {
    // An evening reading after midnight has today's date, but must not be shown as the morning's.
    const isLatestInDayPart = latestRecord !== undefined && getDayPart(latestRecord) !== null;
    if (type === 'bp' && (recordedDayParts.length > 0 || isLatestInDayPart)) {
      const [morning, evening] = DAY_PARTS.map((dayPart) =>
        t(recordedDayParts.includes(dayPart) ? 'home.dayPartDone' : 'home.dayPartMissing'),
      );
      return t('home.dayParts', { morning, evening });
    }
    if (latestRecord) return describeRecord(latestRecord, t).valueWithUnit;
    if (type === 'checkup' && points > 0) return t('recordTiles.earlierCheckup');
    // A check-up still earns at the cap, as deferred points.
    if (isCapReached) return t(type === 'checkup' ? 'home.capReachedCheckup' : 'home.capReached');
    return t(`recordTiles.hints.${type}`, { points: RECORD_POINTS[type] });
  }

  const title = t(type === 'checkup' ? 'home.checkupTile' : `recordTypes.${type}`);
  const detail = getDetailText();
  const labelParts = [t('recordTiles.label', { type: title }), detail];
  if (points > 0) labelParts.push(t('units.pointGain', { points }));
  const status =
    points > 0 ? (
      <EarnedPoints points={points} />
    ) : (
      <Icon icon={latestRecord ? Check : Plus} color="onSurfaceVariant" size={iconSize} />
    );

  return (
    <Card
      tint={color}
      style={[styles.tile, isLargeText && styles.wideTile]}
      action={{
        label: labelParts.join(', '),
        onPress: () => navigation.navigate('AddRecord', { type }),
      }}
    >
      <View style={styles.row}>
        <Icon icon={icon} color={color} size={iconSize} />
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={styles.detailRow}>
        <AppText variant="caption" color="onSurfaceVariant" style={styles.detail}>
          {detail}
        </AppText>
        {!isStatusBesideTitle && status}
      </View>
      {/* It follows the detail in the tree, as it does in the label. */}
      {isStatusBesideTitle && (
        <View style={[styles.titleStatus, { height: lineHeight }]}>{status}</View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.md, paddingRight: SPACING.sm },
  wideTile: { paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: SPACING.sm },
  titleStatus: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.sm,
    justifyContent: 'center',
  },
  detailRow: { flexDirection: 'row', alignItems: 'flex-start' },
  detail: { flex: 1 },
  earnedPoints: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SPACING.xl,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
