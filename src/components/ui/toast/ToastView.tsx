import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coins from 'lucide-react-native/icons/coins';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { useMountTransition } from '../../../hooks/ui/useMountTransition';
import type { Toast } from '../../../hooks/ui/useToast';
import type { ColorToken } from '../../../theme/colors';
import { SCREEN_GUTTER, SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { FIXED_TEXT_MAX_SCALE } from '../../../theme/typography';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

const TONE_STYLES: Record<
  Toast['tone'],
  { color: ColorToken; tint: ColorToken; icon: LucideIcon }
> = {
  success: { color: 'primary', tint: 'primary', icon: CircleCheck },
  points: { color: 'points', tint: 'primary', icon: Coins },
  info: { color: 'info', tint: 'info', icon: Info },
  error: { color: 'error', tint: 'error', icon: CircleAlert },
};

interface ToastViewProps {
  toast: Toast;
  onDismiss: () => void;
}

export function ToastView({
  toast: { tone, message, action },
  onDismiss,
}: ToastViewProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const { progress } = useMountTransition();
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SPACING.md, 0] });
  const { color, tint, icon } = TONE_STYLES[tone];
  const actionButton = action && (
    <Button
      variant="text"
      label={action.label}
      maxScale={FIXED_TEXT_MAX_SCALE}
      onPress={() => {
        onDismiss();
        action.onPress();
      }}
    />
  );

  return (
    <Animated.View
      role="alert"
      style={[styles.container, { opacity: progress, transform: [{ translateY }] }]}
    >
      <Card tint={tint} style={styles.card}>
        <View style={styles.row}>
          {!isNarrowWindow && (
            <View style={styles.icon}>
              <Icon icon={icon} color={color} size="lg" />
            </View>
          )}
          <AppText variant="bodyStrong" maxScale={FIXED_TEXT_MAX_SCALE} style={styles.message}>
            {message}
          </AppText>
          {!isLargeText && actionButton}
          <IconButton
            icon={X}
            color="onSurfaceVariant"
            label={t('common.close')}
            onPress={onDismiss}
          />
        </View>
        {isLargeText && <View style={styles.row}>{actionButton}</View>}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.xs },
  card: { gap: 0, padding: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { paddingLeft: SPACING.md },
  message: { flex: 1, paddingVertical: SPACING.sm, paddingLeft: SPACING.md },
});
