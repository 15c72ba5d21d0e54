import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/dimensions';
import type { IllustrationName } from '../../theme/illustrations';
import { useTheme } from '../../theme/Theme';
import { Button, type ButtonProps } from './Button';
import { CenteredMessage } from './CenteredMessage';
import { Illustration } from './Illustration';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  const paddingHorizontal = useTheme().isLargeText ? 0 : SPACING.lg;
  return (
    <View style={[styles.container, { paddingHorizontal }]}>
      <Illustration name={illustration} />
      <CenteredMessage title={title} message={message} />
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  action: { alignSelf: 'center', minWidth: '70%', maxWidth: '100%', paddingTop: SPACING.sm },
});
