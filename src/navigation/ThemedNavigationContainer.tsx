import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from '../theme/Theme';

export function ThemedNavigationContainer(props: NavigationContainerProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );
  return <NavigationContainer {...props} theme={navigationTheme} />;
}
