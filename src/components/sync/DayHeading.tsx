import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateKey } from '../../domain/dates';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { HeaderRow } from '../ui/HeaderRow';

interface DayHeadingProps {
  date: DateKey;
  /** The date that is named "Today". Defaults to the date in Japan. */
  today?: DateKey;
  /** Badges at the trailing edge. */
  children?: ReactNode;
}

/** The line above one day of a `HistoryList`. */
export function DayHeading({ date, today, children }: DayHeadingProps): ReactNode {
  const formatter = useFormatter();
  return (
    <View style={styles.heading}>
      <HeaderRow>
        <AppText role="heading" variant="bodyStrong">
          {formatter.formatRelativeDate(date, 'monthDayWeekday', today)}
        </AppText>
        <View style={styles.badges}>{children}</View>
      </HeaderRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
  },
});
