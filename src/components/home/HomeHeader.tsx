import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MINUTE_MS } from '../../domain/dates';
import { getGreetingPeriod } from '../../domain/home/calendar';
import { useUser } from '../../hooks/account/useAccount';
import { useNow, useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useScaledWindowWidth } from '../../hooks/ui/useScaledWindowWidth';
import { SCREEN_GUTTER, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { NoticeBell } from '../notices/NoticeBell';
import { AppText } from '../ui/AppText';
import { BalanceButton } from './BalanceButton';

/** In a narrower window, the greeting has its own row and the date is smaller. */
const MIN_FULL_HEADER_WIDTH = 375;
/** A longer greeting would wrap beside the buttons, so it also has its own row. */
const MAX_INLINE_GREETING_LENGTHS = { ja: 12, en: 18 };

function DateHeading(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { isLargeText } = useTheme();
  const isFullSize = useWindowDimensions().width >= MIN_FULL_HEADER_WIDTH || isLargeText;
  // Beside the buttons, the date has no width to scale into.
  const maxScale = isLargeText ? undefined : 1;
  return (
    <View
      accessible
      role="heading"
      aria-label={formatter.formatDate(today, 'monthDayWeekday')}
      style={styles.date}
    >
      <AppText variant={isFullSize ? 'title' : 'value'} maxScale={maxScale}>
        {formatter.formatDate(today, 'monthDay')}
      </AppText>
      <AppText variant="bodyStrong" maxScale={maxScale}>
        {t('home.weekday', { weekday: formatter.formatDate(today, 'weekday') })}
      </AppText>
    </View>
  );
}

/** With large text it has three rows and no gutters, and belongs in the scrolling content. */
export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, language } = useTheme();
  const { nickname } = useUser();
  const greetingText = t(`home.greetings.${getGreetingPeriod(useNow(MINUTE_MS))}`, { nickname });
  const isGreetingInline =
    useScaledWindowWidth() >= MIN_FULL_HEADER_WIDTH &&
    greetingText.length <= MAX_INLINE_GREETING_LENGTHS[language];
  const greeting = (
    <AppText variant="caption" color="onSurfaceVariant">
      {greetingText}
    </AppText>
  );

  if (isLargeText) {
    return (
      <View style={styles.stackedHeader}>
        {greeting}
        <DateHeading />
        <View style={styles.row}>
          <NoticeBell />
          <View style={styles.fill}>
            <BalanceButton />
          </View>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.header}>
      {!isGreetingInline && greeting}
      <View style={styles.row}>
        <View style={styles.fill}>
          {isGreetingInline && greeting}
          <DateHeading />
        </View>
        <NoticeBell />
        <BalanceButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  stackedHeader: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  date: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
});
