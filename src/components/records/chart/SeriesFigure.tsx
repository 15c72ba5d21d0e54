import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SeriesName } from '../../../domain/records/chartSeries';
import { SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { Quantity } from '../../ui/Quantity';
import { LegendItem } from './LegendItem';

interface SeriesFigureProps {
  name: SeriesName;
  label: string;
  /** Null shows a dash. */
  value: string | null;
  unit?: string;
  /** Follows the label. */
  mark?: ReactNode;
}

/** One figure of a chart's headline. Its label is also the legend of its series. */
export function SeriesFigure({ name, label, value, unit, mark }: SeriesFigureProps): ReactNode {
  const width = useTheme().isLargeText ? '100%' : '50%';
  return (
    <View accessible style={[styles.figure, { width }]}>
      <View style={styles.label}>
        <LegendItem name={name} label={label} />
        {mark}
      </View>
      <Quantity variant="title" value={value ?? undefined} unit={unit} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { justifyContent: 'space-between' },
  label: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
