import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Columns } from './Columns';
import { Icon } from './Icon';

interface BannerProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  /** `warning` colours only the icon, because an amber tint turns olive or brown. */
  color?: ColorToken;
  /** Up to two buttons. */
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  icon = TriangleAlert,
  color = 'warning',
  children,
}: BannerProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Card tint={color === 'warning' ? undefined : color}>
      <View style={isLargeText ? styles.stack : styles.row}>
        <Icon icon={icon} color={color} size="lg" />
        <View style={!isLargeText && styles.text}>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">{message}</AppText>
        </View>
      </View>
      {children && <Columns>{children}</Columns>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  stack: { gap: SPACING.xs },
  text: { flex: 1 },
});
