import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { useServices } from '../hooks/ui/useServices';
import { applyOpacity, OPACITY } from '../theme/colors';
import { BORDER_WIDTH, GLOW_RADIUS, RADIUS, SPACING } from '../theme/dimensions';
import { useTheme } from '../theme/Theme';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Home: House,
  Records: NotebookPen,
  Ranking: Trophy,
  Events: CalendarDays,
  Menu,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { platform } = useServices();
  const glowStyle = {
    backgroundColor: applyOpacity(colors.primary, OPACITY.tintFill),
    boxShadow: `0 0 ${GLOW_RADIUS}px ${applyOpacity(colors.primary, OPACITY.tintBorder)}`,
  };
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    marginBottom: Math.max(insets.bottom, SPACING.md),
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const label = t(`tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => {
              platform.playHaptic('selection');
              // `useScrollToTop` listens for this event.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name, route.params);
            }}
            style={styles.tab}
          >
            <View style={[styles.icon, isSelected && glowStyle]}>
              <Icon icon={TAB_ICONS[name]} color={color} size="lg" />
            </View>
            <AppText variant="tabLabel" color={color} numberOfLines={1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: SPACING.md,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH,
  },
  tab: {
    flexGrow: 1,
    minWidth: '18%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  icon: { borderRadius: RADIUS.round },
});
