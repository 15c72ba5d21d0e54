import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SeriesName } from '../../../domain/records/chartSeries';
import { useTheme } from '../../../theme/Theme';
import { LegendItem } from './LegendItem';

interface SeriesFigureProps {
  name: SeriesName;
  label: string;
  /** The formatted figure. */
  children: ReactNode;
}

/** One figure of a chart's headline. Its label is also the legend of its series. */
export function SeriesFigure({ name, label, children }: SeriesFigureProps): ReactNode {
  const width = useTheme().isLargeText ? '100%' : '50%';
  return (
    <View accessible style={{ width }}>
      <LegendItem name={name} label={label} />
      {children}
    </View>
  );
}
