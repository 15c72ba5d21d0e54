import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDayRange } from '../../domain/dates';
import { getRecordPoints } from '../../domain/points/recordPoints';
import { getRecordDate } from '../../domain/records/healthRecord';
import { useUser } from '../../hooks/account/useAccount';
import { usePointEntries } from '../../hooks/sync/useLocalData';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { describeRecord } from '../../i18n/describeRecord';
import type { LocalRecord } from '../../services/storage/localDataSelectors';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { Quantity } from '../ui/Quantity';
import { Touchable } from '../ui/Touchable';
import { RECORD_TYPE_STYLES } from './recordTypeStyles';

const SYNC_BADGE_STYLES = {
  pending: { icon: CloudUpload, color: 'onSurfaceVariant' },
  failed: { icon: CloudAlert, color: 'error' },
} as const;

/** Wraps between `parts`, because Japanese text would otherwise break inside a word. */
function DetailLine({ parts }: { parts: string[] }): ReactNode {
  return (
    <View style={styles.details}>
      {parts.map((part, index) => (
        <AppText key={index} variant="caption" color="onSurfaceVariant">
          {index < parts.length - 1 ? `${part} ·` : part}
        </AppText>
      ))}
    </View>
  );
}

interface RecordRowProps {
  record: LocalRecord;
  onPress: () => void;
}

export function RecordRow({ record, onPress }: RecordRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const formatter = useFormatter();
  const { type, pulse, syncState, failureReason } = record;
  const { title, value, unit, valueWithUnit } = describeRecord(record, t);
  const { paidPoints, deferredPoints } = getRecordPoints(record, {
    dayEntries: usePointEntries(getDayRange(getRecordDate(record))),
    claims: useUser().checkupClaims,
  });

  const pulseText = pulse === null ? null : t('records.pulse', { pulse });
  const timeText = type === 'checkup' ? null : formatter.formatTime(record.recordedAt);
  const stateText = t(`records.syncStates.${syncState}`);
  const pointsText = paidPoints > 0 ? t('units.pointGain', { points: paidPoints }) : null;
  const deferredText =
    deferredPoints > 0 ? t('records.deferredPoints', { points: deferredPoints }) : null;
  const failureText =
    syncState === 'failed' && failureReason ? t(`failure.${failureReason}`) : null;
  const details = [pulseText ?? title, timeText, syncState === 'uploaded' ? stateText : null];
  // Voice control needs the label to contain the visible text in its order.
  const labelParts = [
    details.includes(title) ? null : title,
    valueWithUnit,
    ...details,
    deferredText,
    details.includes(stateText) ? null : stateText,
    pointsText,
    failureText,
  ];
  const label = labelParts.filter((part) => part !== null).join(', ');

  return (
    <Touchable label={label} onPress={onPress} style={styles.container}>
      <View style={isLargeText ? styles.stack : styles.row}>
        {!isLargeText && <IconTile {...RECORD_TYPE_STYLES[type]} />}
        <View style={isLargeText ? styles.stackedText : styles.text}>
          <Quantity variant="heading" value={value} unit={unit} />
          <DetailLine parts={details.filter((part) => part !== null)} />
          {deferredText !== null && (
            <AppText variant="caption" color="points">
              {deferredText}
            </AppText>
          )}
        </View>
        <View style={isLargeText ? styles.stack : styles.badges}>
          {syncState !== 'uploaded' && (
            <Badge label={stateText} {...SYNC_BADGE_STYLES[syncState]} />
          )}
          {pointsText !== null && <Badge label={pointsText} color="points" />}
        </View>
      </View>
      {failureText !== null && (
        <AppText variant="caption" color="error">
          {failureText}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stack: { alignItems: 'flex-start', gap: SPACING.xs, maxWidth: '100%' },
  text: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  stackedText: { alignSelf: 'stretch' },
  badges: { alignItems: 'flex-end', gap: SPACING.xs },
});
