import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../domain/dates';
import { getGreetingPeriod } from '../../domain/home/calendar';
import { useUser } from '../../hooks/account/useAccount';
import { useNow, useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useScaledWindowWidth } from '../../hooks/ui/useScaledWindowWidth';
import { SCREEN_GUTTER, SPACING } from '../../theme/dimensions';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { NoticeBell } from '../notices/NoticeBell';
import { AppText } from '../ui/AppText';
import { BalanceButton } from './BalanceButton';

/** Below this scaled window width, the greeting has its own row and the date is smaller. */
const MIN_FULL_HEADER_WIDTH = 375;
/** A longer greeting would wrap beside the buttons, so it also has its own row. */
const MAX_INLINE_GREETING_LENGTHS = { ja: 12, en: 20 };

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const isCompact = useScaledWindowWidth() < MIN_FULL_HEADER_WIDTH;
  const { nickname } = useUser();
  const greetingText = t(`home.greetings.${getGreetingPeriod(useNow(MINUTE_MS))}`, { nickname });
  const isGreetingInline =
    !isCompact && greetingText.length <= MAX_INLINE_GREETING_LENGTHS[formatter.language];
  const greeting = (
    <AppText variant="caption" color="onSurfaceVariant" maxScale={FIXED_TEXT_MAX_SCALE}>
      {greetingText}
    </AppText>
  );

  return (
    <View style={styles.header}>
      {!isGreetingInline && greeting}
      <View style={styles.row}>
        <View style={styles.title}>
          {isGreetingInline && greeting}
          <View
            accessible
            role="heading"
            aria-label={formatter.formatDate(today, 'monthDayWeekday')}
            style={styles.date}
          >
            <AppText variant={isCompact ? 'heading' : 'title'} maxScale={1}>
              {formatter.formatDate(today, 'monthDay')}
            </AppText>
            <AppText variant="bodyStrong" maxScale={1}>
              {t('home.weekday', { weekday: formatter.formatDate(today, 'weekday') })}
            </AppText>
          </View>
        </View>
        <NoticeBell />
        <BalanceButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  date: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
});
