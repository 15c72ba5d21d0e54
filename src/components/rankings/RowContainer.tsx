import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { RankingRow } from '../../domain/rankings/ranking';
import { Touchable } from '../Touchable';

interface RowContainerProps {
  row: RankingRow;
  name: string;
  caption?: string;
  onPress?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Presents a row to screen readers as one element, which is a button when it has `onPress`. */
export function RowContainer({
  row,
  name,
  caption,
  onPress,
  ...viewProps
}: RowContainerProps): ReactNode {
  const { t } = useTranslation();
  const summary = t('rankings.rowLabel', { rank: row.rank, name, avgSteps: row.avgSteps });
  const label = caption === undefined ? summary : `${summary}, ${caption}`;

  if (onPress === undefined) {
    return <View accessible role="group" aria-label={label} {...viewProps} />;
  }
  return <Touchable label={label} onPress={() => onPress()} {...viewProps} />;
}
