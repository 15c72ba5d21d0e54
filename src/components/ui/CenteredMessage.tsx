import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/dimensions';
import { AppText } from './AppText';

interface CenteredMessageProps {
  title: string;
  titleVariant?: 'value' | 'heading';
  message: string;
  /** Lowers the font scale limit of `message`. */
  maxScale?: number;
}

export function CenteredMessage({
  title,
  titleVariant = 'value',
  message,
  maxScale,
}: CenteredMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant={titleVariant} align="center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center" maxScale={maxScale}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md } });
