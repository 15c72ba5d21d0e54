import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RecordPoints } from '../../../domain/points/recordPoints';
import { isBloodPressureRecord } from '../../../domain/records/bloodPressure';
import { useEntryText } from '../../../hooks/records/useEntryText';
import { describeRecord } from '../../../i18n/describeRecord';
import type { LocalRecord } from '../../../services/storage/localDataSelectors';
import { SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { HeaderRow } from '../../ui/HeaderRow';
import { IconTile } from '../../ui/IconTile';
import { Quantity } from '../../ui/Quantity';
import { Touchable } from '../../ui/Touchable';
import { PressureValue } from '../PressureValue';
import type { IconStyle } from '../recordTypeStyles';

/** The badge moves below the text when it would leave less than this, at a text scale of 1. */
const MIN_TEXT_WIDTH = 130;

const SYNC_BADGE_STYLES = {
  pending: { icon: CloudOff, color: 'warning' },
  failed: { icon: CloudAlert, color: 'error' },
} as const;

/** Wraps between `parts`, and never inside one. */
function DetailLine({ parts }: { parts: string[] }): ReactNode {
  return (
    <View style={styles.details}>
      {parts.map((part, index) => (
        <AppText key={part} variant="caption" color="onSurfaceVariant">
          {index < parts.length - 1 ? `${part} ·` : part}
        </AppText>
      ))}
    </View>
  );
}

interface EntryButtonProps {
  record: LocalRecord;
  points: RecordPoints;
  /** Makes the entry a full-width row. Without it, the entry fits a morning or evening column. */
  iconStyle?: IconStyle;
}

/** One record of a day card. It opens the record's editor. */
export function EntryButton({ record, points, iconStyle }: EntryButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText, textScale } = useTheme();
  const { label, details, deferredText, stateText } = useEntryText(record, points);
  const { value, unit } = describeRecord(record, t);

  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('EditRecord', { record })}
      style={[styles.entry, iconStyle ? styles.rowEntry : styles.columnEntry]}
    >
      {iconStyle && !isLargeText && <IconTile {...iconStyle} />}
      <View style={styles.content}>
        <HeaderRow>
          <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * textScale }]}>
            {isBloodPressureRecord(record) ? (
              <PressureValue pressure={record} variant="heading" />
            ) : (
              <Quantity variant="heading" value={value} unit={unit} />
            )}
            <DetailLine parts={details} />
            {Boolean(record.note) && (
              <AppText variant="caption" numberOfLines={3}>
                {record.note}
              </AppText>
            )}
            {deferredText !== null && (
              <AppText variant="caption" color="points">
                {deferredText}
              </AppText>
            )}
          </View>
          {record.syncState !== 'uploaded' && (
            <Badge label={stateText} {...SYNC_BADGE_STYLES[record.syncState]} />
          )}
        </HeaderRow>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rowEntry: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  columnEntry: { paddingVertical: SPACING.xs },
  content: { flex: 1 },
  text: { flexGrow: 1, maxWidth: '100%' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
