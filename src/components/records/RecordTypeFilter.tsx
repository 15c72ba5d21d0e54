import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RECORD_TYPES, type RecordType } from '../../domain/records/healthRecord';
import { SPACING } from '../../theme/dimensions';
import { Chip } from '../ui/Chip';

interface RecordTypeFilterProps {
  /** Null selects every type. */
  value: RecordType | null;
  onChange: (type: RecordType | null) => void;
}

export function RecordTypeFilter({ value, onChange }: RecordTypeFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('records.type')} style={styles.chips}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs, rowGap: SPACING.sm },
});
