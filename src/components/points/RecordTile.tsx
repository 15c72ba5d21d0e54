import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDayRange } from '../../domain/dates';
import { RECORD_POINTS } from '../../domain/points/pointValues';
import type { RecordType } from '../../domain/records/healthRecord';
import { useTodayPoints } from '../../hooks/points/useTodayPoints';
import { useRecords } from '../../hooks/sync/useLocalData';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { describeRecord } from '../../i18n/describeRecord';
import { SPACING } from '../../theme/dimensions';
import { RECORD_TYPE_STYLES } from '../records/recordTypeStyles';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

/** Opens the form for `type`, and shows today's latest record and points of that type. */
export function RecordTile({ type }: { type: RecordType }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latestRecord = useRecords(getDayRange(useToday())).find((record) => record.type === type);
  const points = useTodayPoints(type);
  const { icon, color } = RECORD_TYPE_STYLES[type];

  function getDetailText(): string {
    if (latestRecord) return describeRecord(latestRecord, t).valueWithUnit;
    if (type === 'checkup' && points > 0) return t('recordTiles.earlierCheckup');
    return t(`recordTiles.hints.${type}`, { points: RECORD_POINTS[type] });
  }

  const title = t(`recordTypes.${type}`);
  const detail = getDetailText();
  const labelParts = [t('recordTiles.label', { type: title }), detail];
  if (points > 0) labelParts.push(t('units.pointGain', { points }));

  return (
    <Card
      tint={color}
      style={styles.tile}
      action={{
        label: labelParts.join(', '),
        onPress: () => navigation.navigate('AddRecord', { type }),
      }}
    >
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {detail}
        </AppText>
      </View>
      <View style={styles.icons}>
        <Icon icon={icon} color={color} size="lg" />
        {points > 0 ? (
          <Badge icon={Check} color="primary" label={`+${points}`} />
        ) : (
          <Icon icon={latestRecord ? Check : Plus} color="onSurfaceVariant" />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the text order matches the label while the icons are on top.
  tile: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SPACING.xxl,
  },
});
