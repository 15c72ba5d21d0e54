import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { RECORD_TYPES, type RecordType } from '../../domain/records/healthRecord';
import { SCREEN_GUTTER, SPACING } from '../../theme/dimensions';
import { Chip } from '../ui/Chip';

interface RecordTypeFilterProps {
  /** Null selects every type. */
  value: RecordType | null;
  onChange: (type: RecordType | null) => void;
}

export function RecordTypeFilter({ value, onChange }: RecordTypeFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('records.type')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('records.allTypes')}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {RECORD_TYPES.map((type) => (
        <Chip
          key={type}
          label={t(`records.shortTypes.${type}`)}
          accessibilityLabel={t(`recordTypes.${type}`)}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
});
