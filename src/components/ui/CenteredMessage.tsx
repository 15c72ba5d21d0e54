import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from './AppText';

interface CenteredMessageProps {
  title: string;
  titleVariant?: 'value' | 'heading';
  message: string;
}

export function CenteredMessage({
  title,
  titleVariant = 'value',
  message,
}: CenteredMessageProps): ReactNode {
  const { isLargeText } = useTheme();
  // Japanese texts break their lines by phrase. Large text wraps earlier, which leaves fragments.
  const formatLines = (text: string): string => (isLargeText ? text.replaceAll('\n', '') : text);
  return (
    <View style={styles.container}>
      <AppText role="heading" variant={titleVariant} align="center">
        {formatLines(title)}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {formatLines(message)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md } });
