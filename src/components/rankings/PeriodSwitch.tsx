import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PeriodType } from '../../domain/periods';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { Chip } from '../ui/Chip';

interface PeriodSwitchProps {
  periodType: PeriodType;
  isPrevious: boolean;
  onChange: (isPrevious: boolean) => void;
  /** Describes the period that is shown. */
  children: ReactNode;
}

/** Switches between the current and the previous period. */
export function PeriodSwitch({
  periodType,
  isPrevious,
  onChange,
  children,
}: PeriodSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      <View style={!isLargeText && styles.description}>{children}</View>
      <Chip
        label={t(`rankings.${isPrevious ? 'currentPeriods' : 'previousPeriods'}.${periodType}`)}
        icon={isPrevious ? undefined : ChevronLeft}
        iconColor="onSurfaceVariant"
        trailingIcon={isPrevious ? ChevronRight : undefined}
        onPress={() => onChange(!isPrevious)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stack: { gap: SPACING.sm },
  description: { flex: 1, paddingLeft: SPACING.xs },
});
