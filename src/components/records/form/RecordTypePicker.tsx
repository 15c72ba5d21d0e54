import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RECORD_TYPES, type RecordType } from '../../../domain/records/healthRecord';
import { useServices } from '../../../hooks/ui/useServices';
import { applyOpacity, OPACITY } from '../../../theme/colors';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { RECORD_TYPE_STYLES } from '../recordTypeStyles';

const STATUS_STYLES = {
  filled: { icon: CircleCheck, color: 'primary' },
  invalid: { icon: CircleAlert, color: 'error' },
} as const;

interface RecordTypePickerProps {
  value: RecordType;
  filledTypes: RecordType[];
  /** The filled types that would block the save. */
  invalidTypes: RecordType[];
  onChange: (type: RecordType) => void;
}

export function RecordTypePicker({
  value,
  filledTypes,
  invalidTypes,
  onChange,
}: RecordTypePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const { platform } = useServices();
  return (
    <View role="radiogroup" aria-label={t('records.type')} style={styles.tiles}>
      {RECORD_TYPES.map((type) => {
        const { icon, color } = RECORD_TYPE_STYLES[type];
        const isSelected = type === value;
        const isFilled = filledTypes.includes(type);
        const status = invalidTypes.includes(type) ? 'invalid' : 'filled';
        // The selected type is invalid while its digits are still being typed.
        const showsStatus = isFilled && !(isSelected && status === 'invalid');
        const surfaceStyle = isSelected
          ? {
              backgroundColor: applyOpacity(colors[color], OPACITY.tintFill),
              borderColor: colors[color],
            }
          : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
        return (
          <Touchable
            key={type}
            role="radio"
            label={t(`recordTypes.${type}`)}
            aria-checked={isSelected}
            accessibilityHint={showsStatus ? t(`recordForm.typeStatuses.${status}`) : undefined}
            onPress={() => {
              platform.playHaptic('selection');
              onChange(type);
            }}
            style={[styles.tile, isLargeText && styles.wideTile, surfaceStyle]}
          >
            <Icon
              icon={icon}
              color={isSelected || isFilled ? color : 'onSurfaceVariant'}
              size="lg"
              // With large text, a status in the corner would cover the label.
              {...(showsStatus && isLargeText && STATUS_STYLES[status])}
            />
            <AppText variant="captionStrong" maxScale={1.5}>
              {t(`records.shortTypes.${type}`)}
            </AppText>
            {showsStatus && !isLargeText && (
              <View style={styles.status}>
                <Icon {...STATUS_STYLES[status]} size="sm" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
  },
  status: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  wideTile: { flexBasis: '40%', flexDirection: 'row' },
});
