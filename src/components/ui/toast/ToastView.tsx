import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coins from 'lucide-react-native/icons/coins';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Toast } from '../../../hooks/ui/useToast';
import { applyOpacity, OPACITY, type ColorToken } from '../../../theme/colors';
import { RADIUS, SPACING } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/Theme';
import { FIXED_TEXT_MAX_SCALE } from '../../../theme/typography';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

const TONE_STYLES: Record<Toast['tone'], { color: ColorToken; icon: LucideIcon }> = {
  success: { color: 'primary', icon: CircleCheck },
  points: { color: 'points', icon: Coins },
  info: { color: 'info', icon: Info },
  error: { color: 'error', icon: CircleAlert },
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
  const { colors, isLargeText } = useTheme();
  const top = useSafeAreaInsets().top + SPACING.xs;
  const { color, icon } = TONE_STYLES[tone];
  const boxShadow = `0 ${SPACING.sm}px ${SPACING.xl}px ${applyOpacity(colors.scrim, OPACITY.shadow)}`;
  const actionButton = action && (
    <Button
      variant="secondary"
      label={action.label}
      onPress={() => {
        onDismiss();
        action.onPress();
      }}
    />
  );

  return (
    <View role="alert" style={[styles.container, { top, boxShadow }]}>
      <Card tint={color} style={styles.card}>
        <View style={styles.row}>
          {!isLargeText && (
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
        {isLargeText && actionButton}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    borderRadius: RADIUS.card,
  },
  card: { gap: 0, padding: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { paddingLeft: SPACING.md },
  message: { flex: 1, paddingVertical: SPACING.sm, paddingLeft: SPACING.md },
});
