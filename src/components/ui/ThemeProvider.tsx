import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { useServices } from '../../hooks/ui/useServices';
import { COLORS } from '../../theme/colors';
import { ThemeContext, type Theme } from '../../theme/Theme';

/** The window width, divided by the font scale, that side-by-side layouts need. */
const MIN_ROW_LAYOUT_WIDTH = 290;

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { theme: themePreference, language, textScale: inAppScale } = usePreferences();
  const { width, fontScale } = useWindowDimensions();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const isMotionReduced = useIsMotionReduced();
  const { platform } = useServices();
  useEffect(() => platform.setColorScheme(themePreference), [platform, themePreference]);

  const colorScheme = themePreference === 'system' ? systemScheme : themePreference;
  const textScale = inAppScale * fontScale;
  const isLargeText = width / textScale < MIN_ROW_LAYOUT_WIDTH;
  const theme = useMemo<Theme>(
    () => ({
      colorScheme,
      colors: COLORS[colorScheme],
      language,
      textScale,
      isLargeText,
      isMotionReduced,
    }),
    [colorScheme, language, textScale, isLargeText, isMotionReduced],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      {children}
    </ThemeContext>
  );
}
