import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getGreetingPeriod } from '../../domain/home/calendar';
import { toWallClockTime } from '../../domain/records/recordTime';
import { useUser } from '../../hooks/account/useAccount';
import { useCurrentRecordTime } from '../../hooks/records/useCurrentRecordTime';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useScaledWindowWidth } from '../../hooks/ui/useScaledWindowWidth';
import { SCREEN_GUTTER, SPACING } from '../../theme/dimensions';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { NoticeBell } from '../notices/NoticeBell';
import { AppText } from '../ui/AppText';
import { BalanceButton } from './BalanceButton';

/** Below this scaled window width, the greeting has its own row and the date is smaller. */
const MIN_FULL_HEADER_WIDTH = 375;

function Greeting(): ReactNode {
  const { t } = useTranslation();
  const { nickname } = useUser();
  const period = getGreetingPeriod(toWallClockTime(useCurrentRecordTime()));
  return (
    <AppText variant="caption" color="onSurfaceVariant" maxScale={FIXED_TEXT_MAX_SCALE}>
      {t(`home.greetings.${period}`, { nickname })}
    </AppText>
  );
}

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const isCompact = useScaledWindowWidth() < MIN_FULL_HEADER_WIDTH;

  return (
    <View style={styles.header}>
      {isCompact && <Greeting />}
      <View style={styles.row}>
        <View style={styles.title}>
          {!isCompact && <Greeting />}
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
