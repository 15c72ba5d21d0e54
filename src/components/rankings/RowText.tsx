import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type Insets, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../ui/Touchable';

interface RowTextProps {
  rank: number | null;
  /** What `children` show, in order, so that voice control finds the row by its visible text. */
  texts: (string | undefined)[];
  onPress?: () => void;
  /** Extends the touch area over the row's rank and avatar. */
  hitSlop?: Insets;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The text of a row as one accessible element, which is a button when it has `onPress`. */
export function RowText({ rank, texts, onPress, ...viewProps }: RowTextProps): ReactNode {
  const { t } = useTranslation();
  const label = [rank && t('rankings.spokenRank', { rank }), ...texts].filter(Boolean).join(', ');
  const props = { ...viewProps, accessibilityHint: t('rankings.metric') };

  if (onPress === undefined) return <View accessible role="group" aria-label={label} {...props} />;
  return <Touchable label={label} onPress={() => onPress()} {...props} />;
}
