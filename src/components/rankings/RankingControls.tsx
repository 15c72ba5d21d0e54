import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RANKING_SCOPES } from '../../domain/rankings/ranking';
import { RELATIVE_PERIODS, type RankingSelection } from '../../domain/rankings/rankingSelection';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { ChipSelect } from '../ui/form/ChipSelect';
import { SegmentedControl } from '../ui/form/SegmentedControl';

interface ControlProps {
  selection: RankingSelection;
  onChange: (changes: Partial<RankingSelection>) => void;
}

export function PeriodSelect({ selection, onChange }: ControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipSelect
      label={t('rankings.periodLabel')}
      options={RELATIVE_PERIODS.map((value) => ({ value, label: t(`rankings.periods.${value}`) }))}
      value={selection.relativePeriod}
      onChange={(relativePeriod) => onChange({ relativePeriod })}
    />
  );
}

/** The scope control. With large text it is a chip, and is joined by the header's period chip. */
export function RankingControls({ selection, onChange }: ControlProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const ScopeControl = isLargeText ? ChipSelect : SegmentedControl;
  return (
    <View style={isLargeText && styles.chips}>
      <ScopeControl
        label={t('rankings.scopeLabel')}
        options={RANKING_SCOPES.map((value) => ({ value, label: t(`rankings.scopes.${value}`) }))}
        value={selection.scope}
        onChange={(scope) => onChange({ scope })}
      />
      {isLargeText && <PeriodSelect selection={selection} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
